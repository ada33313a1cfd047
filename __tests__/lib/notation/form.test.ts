import { stepsOf } from '@/lib/model/sequence';
import { metreOf, problemWith, sectionsOf } from '@/tests/passages';

/** "Verse x2: 4/4x3 3/4@1", where @ gives the passes of an ending. */
function outline({ name = '', plays, steps }) {
  const bars = steps.map(
    (step) =>
      metreOf(step) +
      (step.repeats > 1 ? `x${step.repeats}` : '') +
      (step.onPasses ? `@${step.onPasses}` : ''),
  );
  return `${name} x${plays}: ${bars.join(' ')}`.trim();
}

test.each([
  ['(7/8 11/8)x4', ['x4: 7/8 11/8']],
  ['|: 7/8 4/4 :|', ['x2: 7/8 4/4']],
  ['2/4 |: 7/8 4/4 :| x3 3/4', ['x1: 2/4', 'x3: 7/8 4/4', 'x1: 3/4']],
  ['(3/4)x4 (3/4x2)x4', ['x1: 3/4x4', 'x4: 3/4x2']],
  ['2/4 (3/4 4/4) 5/4', ['x1: 2/4 3/4 4/4 5/4']],
  ['(7/8x2)cue |: 4/4 :| until cue', ['xcue: 7/8x2', 'xcue: 4/4']],

  ['|: 4/4x3 |1 3/4 :|2 5/4', ['x2: 4/4x3 3/4@1 5/4@2']],
  ['|: 4/4 |1 3/4 2/4 :|2 5/4 6/4 7/4', ['x2: 4/4 3/4@1 2/4@1 5/4@2 6/4@2', 'x1: 7/4']],
  ['|: 4/4 |1 3/4 2/4 :|2 5/4 Coda: 6/4', ['x2: 4/4 3/4@1 2/4@1 5/4@2', 'Coda x1: 6/4']],
  ['|: 4/4 | 1.-3. 3/4 :| 4. 5/4', ['x4: 4/4 3/4@1,2,3 5/4@4']],
  ['|: 4/4 |1 3/4 :|2 5/4 6/4 :|3 7/4', ['x3: 4/4 3/4@1 5/4@2 6/4@2 7/4@3']],
  ['|: 4/4 |1,3 3/4 :|2,4 5/4 :| 2/4', ['x4: 4/4 3/4@1,3 5/4@2,4', 'x1: 2/4']],
  ['|: 4/4 |1 3/4 :| 5/4', ['x2: 4/4 3/4@1', 'x1: 5/4']],
  ['|: 4/4 |1 3/4 :|2 5/4 |: 2/4 :|', ['x2: 4/4 3/4@1 5/4@2', 'x2: 2/4']],
  ['(4/4 |1 3/4 |2 5/4)cue', ['xcue: 4/4 3/4@1 5/4@2']],

  ['Verse: 4/4x8 Chorus 2: (3/4 2/4)x2', ['Verse x1: 4/4x8', 'Chorus 2 x2: 3/4 2/4']],
  ['12 bar blues: 4/4x12 String solo: 3/4', ['12 bar blues x1: 4/4x12', 'String solo x1: 3/4']],
  ['C: C Coda: |:C:|', ['C x1: 4/4', 'Coda x2: 4/4']],
  ['C x4 2nd verse: 3/4\nC part: 2/4', ['x1: 4/4x4', '2nd verse x1: 3/4', 'C part x1: 2/4']],
  ['(7/8)cue Solo/Break: 4/4, Cue 3: 3/4', ['xcue: 7/8', 'Solo/Break x1: 4/4', 'Cue 3 x1: 3/4']],
  ['भाग २: 4/4 SAX – 👩‍🎤: 3/4', ['भाग २ x1: 4/4', 'SAX – 👩‍🎤 x1: 3/4']],

  ['((2/4 3/4)x2 5/4)x3', ['x3: 2/4 3/4 2/4 3/4 5/4']],
  ['(((2/4 3/4)x2 4/4)x2)cue', ['xcue: 2/4 3/4 2/4 3/4 4/4 2/4 3/4 2/4 3/4 4/4']],
  ['|: |: 4/4 |1 3/4 :|2 5/4 :|', ['x2: 4/4 3/4 4/4 5/4']],
  ['|: 1/4 |1 |: 2/4 |1 3/4 :|2 4/4 :|2 5/4', ['x2: 1/4 2/4@1 3/4@1 2/4@1 4/4@1 5/4@2']],
  ['(A: 4/4 B: |: 3/4 :|)x2 2/4', ['A x1: 4/4', 'B x2: 3/4', 'A x1: 4/4', 'B x2: 3/4', 'x1: 2/4']],
  ['(4/4 (7/8)cue)x2', ['x1: 4/4', 'xcue: 7/8', 'x1: 4/4', 'xcue: 7/8']],
])('%j has the sections %j', (text, sections) => {
  expect(sectionsOf(text).map(outline)).toEqual(sections);
});

test('a bar that is written out twice has its label and number once', () => {
  const steps = stepsOf({ sections: sectionsOf('(([A] bar 9 2/4 3/4)x2)x2') });
  expect(steps.filter(({ label, barNumber }) => label || barNumber)).toEqual([steps[0]]);
});

test.each([
  ['4/4 (7/8 11/8', '“(” (bar 2) is never closed; write (7/8 11/8)x4.'],
  ['4/4\n|: 7/8)x2', '“|:” (line 2, bar 2) is never closed; write |: 7/8 4/4 :|.'],
  ['7/8 11/8)x4', '“)x4” (bar 3) closes nothing'],
  ['4/4 :|', '“:|” (bar 2) closes nothing'],
  ['4/4 |1 3/4', '“1” (bar 2) is an ending outside a repeat; write |: 4/4 |1 3/4 :|2 5/4.'],
  ['|: 4/4 :|2 3/4', '“2” (bar 2) is an ending outside a repeat'],
  ['()x4', '“(” (bar 1) has no bar after it'],
  ['|: 4/4 |1 3/4 :|2', '“2” (bar 3) has no bar after it'],
  ['|: 4/4 |1 3/4 :|3 5/4', 'needs one ending for each pass'],
  ['(4/4 |1 3/4 |2 5/4)x3', 'has endings for 2 passes, but a count of 3'],
  ['(2/4 3/4)x100', '“)x100” (bar 3) needs a whole repeat count from 1 to 99'],
  ['((((4/4)x2)x2)x2)x2', 'brackets nest up to 3 deep'],
  ['((7/8)cue 4/4)cue', 'waits for a cue, so it must be one section'],
])('%j is refused: %s', (text, problem) => {
  expect(problemWith(text)).toMatch(problem);
});
