import * as fc from 'fast-check';
import * as v from 'valibot';

import { retypedAs, withBarsChanged, withRepeats } from '@/lib/editing/bars';
import { withInserted, withStepDuplicated } from '@/lib/editing/insert';
import { withSectionMoved, withStepMoved } from '@/lib/editing/move';
import { markPointOf } from '@/lib/editing/points';
import { reachOf, withReach } from '@/lib/editing/reach';
import { withoutPattern, withoutSection, withoutStep } from '@/lib/editing/remove';
import {
  withPasses,
  withPlays,
  withSectionDuplicated,
  withSectionJoined,
  withSectionSplit,
} from '@/lib/editing/sections';
import { times } from '@/lib/lists';
import { sequenceSchema, shortSequence, stepsOf } from '@/lib/model/sequence';
import { readPassage } from '@/lib/notation/passage';
import { stepById } from '@/lib/timing/program';
import { tempoOn } from '@/lib/timing/tempo';
import { aGrid, aMark, aSection, aSequence, aStep } from '@/tests/builders';
import { context, PATTERNS, programOf } from '@/tests/letters';
import { opened } from '@/tests/player';

const { constant, constantFrom, integer, nat, record } = fc;
const sometimes = (value, oneIn) =>
  fc.oneof({ arbitrary: constant(undefined), weight: oneIn - 1 }, value);
const anyBpm = constantFrom(60, 90, 120, 144);
const MODULATION = { old: { value: '3/8' }, new: { value: '1/4' } };

const anyMark = (place) =>
  record({
    start: fc.oneof(anyBpm, constantFrom(undefined, undefined, 'aTempo', 'tempoPrimo', MODULATION)),
    pulse: constantFrom(undefined, undefined, '1/4', '1/8', 'own'),
    to: sometimes(anyBpm, 3),
    curveType: constantFrom('linear', 'easeIn'),
  }).map((fields) => aMark({ ...place, ...fields }));

const anyMarks = fc
  .tuple(
    sometimes(anyMark({}), 3),
    sometimes(anyMark({ beat: 2.5 }), 8),
    sometimes(anyMark({ bar: 1 }), 8),
  )
  .map((marks) => marks.filter(Boolean));

const anyStep = record({
  bar: constantFrom('4/4', '3/4', '2+2+3/8', '5/16', ...Object.values(PATTERNS)),
  repeats: integer({ min: 1, max: 3 }),
  marks: anyMarks,
  ownTempo: fc.boolean(),
  onPasses: sometimes(constantFrom([1], [2], [1, 2], [3]), 4),
});

function built({ bar, repeats, marks, ownTempo, onPasses }) {
  const fitting = marks.filter(({ at }) => at.bar < repeats);
  const tempo = fitting.length > 0 ? fitting : bar.id && ownTempo ? 'pattern' : undefined;
  return aStep(bar.id ? { patternId: bar.id } : bar, { repeats, tempo, onPasses });
}

const anySections = (most) =>
  fc
    .array(
      record({
        plays: constantFrom(1, 1, 2, 3, 'cue'),
        steps: fc.array(anyStep, { maxLength: most + 1 }),
      }),
      {
        minLength: 1,
        maxLength: most,
      },
    )
    .map((sections) =>
      sections.map(({ plays, steps }) =>
        aSection(
          steps.map((step) => built(plays === 1 ? { ...step, onPasses: undefined } : step)),
          { plays },
        ),
      ),
    );

/** Each is given a step and a section of the piece, a number, and new sections. */
const EDITS = {
  remove: (piece, { step }) => withoutStep(piece, step.id, context),
  duplicate: (piece, { step }) => withStepDuplicated(piece, step.id, context),
  insert: (piece, { step, number, added }) =>
    withInserted(
      piece,
      added,
      ['end', { before: step.id }, { after: step.id }][number % 3],
      context,
    ),
  move: (piece, { step, section, number }) =>
    withStepMoved(piece, step.id, { sectionId: section.id, index: number }, context),
  repeats: (piece, { step, number }) => withRepeats(piece, step.id, number, context),
  retype: (piece, { step }) =>
    withBarsChanged(piece, [step.id], retypedAs([aGrid('2/8')]), context),
  passes: (piece, { step, number }) => withPasses(piece, step.id, [[1], [2]][number], context),
  deletePattern: (piece) => withoutPattern(piece, PATTERNS.R.id, context),
  removeSection: (piece, { section }) => withoutSection(piece, section.id, context),
  duplicateSection: (piece, { section }) => withSectionDuplicated(piece, section.id, context),
  moveSection: (piece, { section, number }) => withSectionMoved(piece, section.id, number, context),
  split: (piece, { step }) => withSectionSplit(piece, step.id, context),
  join: (piece, { section }) => withSectionJoined(piece, section.id, context),
  plays: (piece, { section, number }) => withPlays(piece, section.id, number || 'cue', context),
};

const anyEdit = record({
  name: fc.noBias(constantFrom(...Object.keys(EDITS))),
  stepAt: nat(50),
  sectionAt: nat(50),
  number: nat(4),
  added: anySections(2),
});

/** By step, what a musician reads at each half beat. */
function reading(sequence) {
  const entries = programOf(sequence).steps.items.map((step) => {
    const halves = 2 * step.beats;
    const moments = times(halves * step.repeats, (half) => {
      const { bpm, pulse, stretch } = tempoOn(step, Math.floor(half / halves), (half % halves) / 2);
      const { start, ramp } = stretch.mark ?? {};
      const carried = step.atPatternTempo && sequence.carryTempo;
      return {
        tempo: stretch.ramp.from === stretch.ramp.to ? `${pulse} = ${bpm.toFixed(6)}` : 'gradual',
        pulse,
        steady: !ramp && !carried,
        relative: start !== undefined && typeof start !== 'number',
      };
    });
    return [step.id, { written: step.written, moments }];
  });
  return new Map(entries);
}

function expectKept(key, before, after, counts) {
  const valuesOf = ({ moments }) =>
    moments.filter((_, index) => counts(before.moments[index])).map((moment) => moment[key]);
  expect(valuesOf(after).join()).toBe(valuesOf(before).join());
}

function expectOnlyWhatWasMeant(name, { step, section }, piece, edited) {
  const [before, after] = [reading(piece), reading(edited)];
  const leaves = {
    remove: (written) => written === step,
    removeSection: (written) => section.steps.includes(written),
    deletePattern: ({ bar }) => bar[0].patternId === PATTERNS.R.id,
  }[name];
  for (const [id, old] of before) {
    const now = after.get(id);
    expect(now === undefined).toBe(leaves?.(old.written) ?? false);
    if (!now || (id === step.id && ['move', 'repeats', 'retype'].includes(name))) continue;
    expect(now.written.bar).toBe(old.written.bar);
    expect(now.written.tempo === 'pattern').toBe(old.written.tempo === 'pattern');
    expectKept('tempo', old, now, ({ steady, relative }) => steady && !relative);
    expectKept('pulse', old, now, ({ relative }) => !relative);
  }
  const keepsItsTempos = {
    moveSection: section,
    duplicateSection: edited.sections[piece.sections.indexOf(section) + 1],
  }[name];
  keepsItsTempos?.steps.forEach(({ id }, index) =>
    expectKept('tempo', before.get(section.steps[index].id), after.get(id), ({ steady }) => steady),
  );
}

test("an edit changes no other bar's steady tempo, pulse, metre or accents, and Undo takes it back", () => {
  const edits = fc.array(anyEdit, { minLength: 4, maxLength: 4 });
  fc.assert(
    fc.property(anySections(4), fc.boolean(), edits, (sections, carryTempo, wanted) => {
      const { drafts, ref, sequence, editSequence } = opened(aSequence(sections, { carryTempo }));
      const first = sequence();
      for (const { name, stepAt, sectionAt, ...rest } of wanted) {
        const [piece, steps] = [sequence(), stepsOf(sequence())];
        if (steps.length === 0) break;
        const section = piece.sections[sectionAt % piece.sections.length];
        const given = { ...rest, section, step: steps[stepAt % steps.length] };
        editSequence((draft) => EDITS[name](draft, given));
        expectOnlyWhatWasMeant(name, given, piece, sequence());
        v.assert(sequenceSchema, shortSequence(sequence()));
      }
      while (drafts.sequence.canUndo(ref.id)) drafts.sequence.undo(ref.id);
      expect(sequence()).toBe(first);
    }),
  );
});

test('a mark holds until whichever bar is chosen for it', () => {
  fc.assert(
    fc.property(anySections(4), nat(), nat(), (sections, markAt, barAt) => {
      const piece = aSequence(sections);
      const spans = programOf(piece).steps.items.flatMap((step) => step.spans);
      const points = spans.flatMap(({ stretch }) => markPointOf(stretch) ?? []);
      fc.pre(points.length > 0);
      const point = points[markAt % points.length];
      const { bars } = reachOf(programOf(piece), point);
      const last = bars[barAt % bars.length];
      expect(reachOf(programOf(withReach(piece, point, last, context)), point).last).toEqual(last);
    }),
  );
});

test('a passage is previewed at the tempos that it has once it is added', () => {
  const marks = ['', '', '>70', 'a tempo', 'Tempo I', 'e3=e', '100 bpm', 'q=60>90'];
  const anyText = fc
    .array(constantFrom(...marks), { minLength: 1, maxLength: 3 })
    .map((chosen) => chosen.map((mark) => `${mark} 5/8`).join(' '));
  fc.assert(
    fc.property(anySections(3), fc.boolean(), anyText, nat(), (sections, carryTempo, text, at) => {
      const piece = aSequence(sections, { carryTempo });
      const places = [
        'end',
        ...stepsOf(piece).flatMap(({ id }) => [{ before: id }, { after: id }]),
      ];
      const place = places[at % places.length];
      const { value: passage } = readPassage(text, {
        ...context,
        program: programOf(piece),
        place,
      });
      fc.pre(passage !== undefined);
      const temposIn = (program) =>
        stepsOf(passage)
          .map(({ id }) => tempoOn(stepById(program, id), 0, 1))
          .map(({ bpm, pulse }) => `${pulse} = ${bpm.toFixed(6)}`);
      const added = withInserted(piece, passage.sections, place, context);
      expect(temposIn(passage.program)).toEqual(temposIn(programOf(added)));
    }),
  );
});
