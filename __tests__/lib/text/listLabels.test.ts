import { stepsOf } from '@/lib/model/sequence';
import { passesLabel, sectionLabels, stepLabels } from '@/lib/text/listLabels';
import { sequenceProgram } from '@/lib/timing/program';
import { aBeat, aGrid, aLink, aMark, aPattern, aSection, aSequence, aStep } from '@/tests/builders';

function rowsOf(contents, patterns = []) {
  const sequence = aSequence(contents);
  const program = sequenceProgram(sequence, (id) => patterns.find((pattern) => pattern.id === id));
  return stepsOf(sequence).map((step) => stepLabels(step, program));
}

const marked = (mark, fields) => aStep('4/4', { tempo: [aMark(mark)], ...fields });
const modulation = (old, next) => marked({ start: { old: { value: old }, new: { value: next } } });

test('a tempo is stressed where its mark stands, and each later row shows its share of a ramp', () => {
  const steps = [
    marked({ start: 120, to: 60 }, { repeats: 4 }),
    aStep('3/4'),
    marked({ start: 92.5, pulse: '3/8' }),
    aStep('6/8'),
  ];
  expect(rowsOf(steps)).toMatchObject([
    { title: '4/4', tempo: '♩ = 120 → 60', marked: true },
    { title: '3/4', tempo: '♩ = 69 → 60', marked: false },
    { tempo: '♩. = 92.5', marked: true },
    { tempo: '♩. = 92.5', marked: false },
  ]);
});

test('a mark within a step says where it stands', () => {
  const [row] = rowsOf([marked({ bar: 2, beat: 1.5, start: 90 }, { repeats: 4, barNumber: 12 })]);
  expect(row.tempo).toBe('♩ = 90 at bar 14, beat 2.5');
});

test('a relative mark shows its words or notes and its result, and says when that is clamped', () => {
  const steps = [
    marked({ start: 120 }),
    modulation('3/8', '1/4'),
    modulation('1/32', '1/4'),
    marked({ start: 'tempoPrimo' }),
  ];
  expect(rowsOf(steps).slice(1)).toMatchObject([
    { tempo: '♩. = ♩ (♩ = 80)', remarks: '' },
    { tempo: expect.stringContaining('(♩ = 400)'), remarks: 'limited to 400' },
    { tempo: 'Tempo I (♩ = 120)' },
  ]);
});

test("rows have the score's numbers and marks, and a pickup has no number", () => {
  const steps = [
    aStep('1/8', { pickup: true }),
    aStep('3/4', { repeats: 3 }),
    aStep('3/4', { label: 'A' }),
    aStep('3/4', { barNumber: 142 }),
  ];
  expect(rowsOf(steps)).toMatchObject([
    { barNumber: undefined, remarks: 'pickup' },
    { barNumber: 1 },
    { barNumber: 4, label: 'A' },
    { barNumber: 142 },
  ]);
});

test('a fermata shows, and says so if it waits', () => {
  const held = (hold) => aStep(aGrid('1/4', { beats: [aBeat({ hold })] }));
  expect(rowsOf([held(undefined), held(2), held('cue')])).toMatchObject([
    { fermata: false },
    { fermata: true, remarks: '' },
    { fermata: true, remarks: 'waits for Go' },
  ]);
});

test("a link shows its pattern's name and tempo, or that it cannot be read", () => {
  const seven = aPattern({ name: 'Seven', ramp: [60, 100] });
  expect(rowsOf([aLink(seven), aLink(aPattern())], [seven])).toMatchObject([
    { title: 'Seven', linked: true, tempo: '60 → 100 BPM', marked: false },
    { title: 'Unreadable pattern', remarks: 'Kept, and skipped in play' },
  ]);
});

test('a link shows the new name of a renamed pattern', () => {
  const [pattern, name] = [aPattern(), 'Waltz'];
  const sequence = aSequence([aLink(pattern)]);
  const before = sequenceProgram(sequence, () => pattern);
  const after = sequenceProgram(sequence, () => ({ ...pattern, name }), before);
  expect(stepLabels(stepsOf(sequence)[0], after).title).toBe(name);
});

test('a step in rubato shows its first mark, and counts the others', () => {
  const tempo = [66, 70, 64, 58].map((start, beat) => aMark({ start, beat }));
  expect(rowsOf([aStep('4/4', { tempo })])[0].tempo).toBe('♩ = 66 · 3 more marks');
});

test('an ending names its passes, and says when its section stops short of them', () => {
  const endings = [[1, 2], [3], [4]].map((onPasses) => aStep('4/4', { onPasses }));
  const remarks = rowsOf([aSection(endings, { plays: 3 })]).map((row) => row.remarks);
  expect(remarks).toEqual(['passes 1–2', 'pass 3', 'pass 4 · not played']);
  expect(passesLabel([7, 1, 2, 3, 5, 8])).toBe('passes 1–3, 5, 7–8');
});

test('the endings of a section that waits are named by the cue', () => {
  const endings = [[1], [2]].map((onPasses) => aStep('4/4', { onPasses }));
  const remarks = rowsOf([aSection(endings, { plays: 'cue' })]).map((row) => row.remarks);
  expect(remarks).toEqual(['before Go', 'after Go']);
});

test('a heading counts the passes in play, and speaks for its steps when folded', () => {
  const verse = aSection([aStep('4/4', { repeats: 8 })], { name: 'Verse', plays: 4 });
  const vamp = aSection([aStep()], { plays: 'cue' });
  const underWay = {
    status: 'Playing',
    position: { sectionId: verse.id, pass: 4, passes: 4 },
    nextStep: { sectionId: vamp.id },
  };
  const headings = (folded, state) =>
    [verse, vamp].map((section, index) =>
      sectionLabels({ section, number: index + 1, folded }, state),
    );

  expect(headings(false)).toMatchObject([
    { title: 'Verse', remarks: '4 times' },
    { title: 'Section 2', remarks: 'until Go' },
  ]);
  expect(headings(true, underWay)).toMatchObject([
    { remarks: 'Playing · pass 4 of 4 · 8 bars', current: true },
    { remarks: 'Next · until Go · 1 bar', current: false },
  ]);
});
