import * as fc from 'fast-check';

import { beatsOf } from '@/lib/sharing/take';
import { barNumbered, numberOfBar } from '@/lib/timing/barNumbers';
import { pieceDuration } from '@/lib/timing/length';
import { AS_WRITTEN } from '@/lib/timing/practice';
import { sequenceProgram } from '@/lib/timing/program';
import { closingTempo, openingTempo } from '@/lib/timing/tempo';
import { anyRecords } from '@/tests/arbitraries';
import { aBeat, aGrid, aLink, aMark, aPattern, aSection, aSequence, aStep } from '@/tests/builders';

const accelerando = aPattern({ ramp: [60, 100] });
const programOf = (contents, fields) =>
  sequenceProgram(aSequence(contents, fields), (id) =>
    id === accelerando.id ? accelerando : undefined,
  );

describe('with a step that cannot be played', () => {
  const steps = [accelerando, { id: 'unreadable' }, accelerando].map((pattern) =>
    aLink(pattern, { repeats: 2 }),
  );
  const program = programOf(steps, { carryTempo: true });

  test('it still counts, as it does in the editor', () => {
    expect(program).toMatchObject({ stepCount: 3, barCount: 6 });
  });

  test('the others know the tempos that they will really open and close on', () => {
    expect(program.steps.items.map((step) => openingTempo(step).bpm)).toEqual([60, 100]);
    expect(program.steps.items.map((step) => closingTempo(step).bpm)).toEqual([100, 140]);
  });
});

describe('bar numbers', () => {
  const program = programOf([
    aSection(
      [aStep('1/4', { id: 'pickup', pickup: true }), aStep('4/4', { id: 'A', repeats: 2 })],
      { plays: 3 },
    ),
    aSection([
      aStep('4/4', { id: 'B' }),
      aStep('4/4', { id: 'C', barNumber: 142, repeats: 2 }),
      aStep('4/4', { id: 'D' }),
      aStep('4/4', { id: 'E', barNumber: 2 }),
    ]),
  ]);
  const bar = (stepId, repeat = 0) => ({ stepId, repeat });

  test('count repeats but not passes or pickups, and go on from a stated number', () => {
    const numbers = program.steps.items.map(({ id }) => numberOfBar(program, bar(id)));
    expect(numbers).toEqual([undefined, 1, 3, 142, 144, 2]);
  });

  test.each([
    [143, bar('C', 1)],
    [0, bar('A')],
    [20, bar('B')],
    [130, bar('C')],
    [999, bar('D')],
  ])('bar %d, or the nearest, is %j', (number, found) => {
    expect(barNumbered(program, number)).toEqual(found);
  });

  test('a number that occurs twice is the next from here', () => {
    expect(barNumbered(program, 2, bar('A'))).toEqual(bar('A', 1));
    expect(barNumbered(program, 2, bar('B'))).toEqual(bar('E'));
  });
});

describe("a piece's length", () => {
  const at60 = { tempo: [aMark({ start: 60, pulse: '1/4' })] };

  test('counts repeats, passes, endings and fermatas', () => {
    const held = aGrid('2/4', { beats: [aBeat(), aBeat({ hold: 3 })] });
    const steps = [
      aStep('4/4', { ...at60, repeats: 2 }),
      aStep('3/4', { onPasses: [1, 2] }),
      aStep(held, { onPasses: [3] }),
    ];
    expect(pieceDuration(programOf([aSection(steps, { plays: 3 })]))).toBe(3 * 8 + 2 * 3 + 4);
  });

  test('follows an edit to the tempo that an unchanged step is under', () => {
    const unchanged = aStep('3/4');
    const lengthAt = (start) =>
      pieceDuration(programOf([aStep('1/4', { tempo: [aMark({ start })] }), unchanged]));
    expect([60, 120].map(lengthAt)).toEqual([4, 2]);
  });

  test('follows a ramp through the passes', () => {
    const step = aStep('2/4', { tempo: [aMark({ start: 60, pulse: '1/4', to: 120 })] });
    const length = pieceDuration(programOf([aSection([step], { plays: 2 })]));
    expect(length).toBeCloseTo(60 / 60 + 60 / 75 + 60 / 90 + 60 / 105, 9);
  });

  test('follows a carry from a step that plays on some passes only', () => {
    const steps = [aStep('1/4', at60), aLink(accelerando, { onPasses: [1] }), aLink(accelerando)];
    const program = programOf([aSection(steps, { plays: 2 })], { carryTempo: true });
    const [from60, from100] = [60, 100].map(
      (start) => 60 / start + 60 / (start + 10) + 60 / (start + 20) + 60 / (start + 30),
    );
    expect(pieceDuration(program)).toBeCloseTo(1 + from60 + from100 + (1 + from60), 9);
  });

  test('is how long any piece plays', () => {
    const few = (count) => (count % 3) + 1;
    const shortened = ({ plays, steps, id }) => ({
      id,
      plays: plays === 'cue' ? 1 : few(plays),
      steps: steps.map((step) => ({
        ...step,
        repeats: few(step.repeats),
        onPasses:
          step.repeats % 2 ? step.onPasses && [...new Set(step.onPasses.map(few))] : undefined,
      })),
    });
    fc.assert(
      fc.property(anyRecords, (records) => {
        const { sections, carryTempo } = records.at(-1);
        const piece = { sections: sections.map(shortened), carryTempo, loop: false };
        const program = sequenceProgram(piece, (id) => records.find((one) => one.id === id));
        const run = beatsOf({ program, practice: AS_WRITTEN, soundByAccent: {}, countInBars: 0 });
        const end = [...run].at(-1)?.end ?? 0;
        expect(pieceDuration(program)).toBeCloseTo(end, 6);
      }),
    );
  });
});
