import * as fc from 'fast-check';

import { withStepSplit } from '@/lib/editing/bars';
import { withPlays, withSectionJoined, withSectionSplit } from '@/lib/editing/sections';
import { aMark, aSection, aSequence, aStep } from '@/tests/builders';
import { opened, playing } from '@/tests/player';

/** Each letter is a bar of one second, and digits after it are the passes on which it plays. */
function section(letters, plays = 1) {
  const steps = [...letters.matchAll(/([A-Z])(\d*)/g)].map(([, id, passes]) =>
    aStep('2/4', { id, onPasses: passes ? [...passes].map(Number) : undefined }),
  );
  return aSection(steps, { plays });
}

const heardToEnd = (player) => player.gridsHeardToEnd().join('');

async function heardAfter(time, edit, sections) {
  const player = await playing(aSequence(sections));
  player.advance(time);
  edit(player);
  return heardToEnd(player);
}

test.each([
  ['a section repeats', [section('AB', 2), section('C')], 'ABABC'],
  ['endings take their passes', [section('A B12 C3', 3), section('D')], 'ABABACD'],
  [
    'an empty section is passed over',
    [section(''), section('A'), section('', 99), section('B')],
    'AB',
  ],
  ['a pass on which nothing plays is passed over', [section('A2', 3), section('B')], 'AB'],
  ['an empty section does not wait for Go', [section('A'), section('', 'cue'), section('B')], 'AB'],
])('%s', async (_, sections, heard) => {
  expect(heardToEnd(await playing(aSequence(sections)))).toBe(heard);
});

test('a loop in which nothing ever plays does not start', async () => {
  const player = await playing(aSequence([section('A3', 2)], { loop: true }));
  expect(player.state().status).toBe('idle');
});

test('the pass and the bars ahead are shown as they will be played', async () => {
  const player = await playing(aSequence([section('A B1 C2', 2), section('D')]));
  player.advance(1.2);
  expect(player.state().barsAhead.map(({ barNumber }) => barNumber)).toEqual([1, 3, 4]);
  player.advance(1);
  expect(player.state()).toMatchObject({
    position: { pass: 2, passes: 2 },
    nextStep: { stepId: 'C' },
  });
});

test('a first step that waits for a later pass can be started from, and is not the top', async () => {
  const player = opened(aSequence([section('A2B', 2)]));
  player.practice.startFrom({ stepId: 'A', repeat: 0 });
  await player.play();
  expect(heardToEnd(player)).toBe('AB');
  player.practice.startFrom(undefined);
  expect(player.state().position).toMatchObject({ stepId: 'B', pass: 1 });
});

test('what comes next follows a count that is changed during a long count-in', async () => {
  const slow = aStep('4/4', { id: 'A', tempo: [aMark({ start: 40 })] });
  const player = await playing(aSequence([aSection([slow], { plays: 2 }), section('B')]), {
    settings: { countInBars: 2 },
  });
  player.changeSection(0, { plays: 1 });
  expect(player.state().nextStep.stepId).toBe('B');
});

describe('in play', () => {
  test.each([
    [
      'a section dragged above the playing one follows its last pass',
      0.5,
      (p) => p.moveSection(1, 0),
      'ABABCABABD',
    ],
    [
      'the playing section, dragged to the end, gives way to those not yet played',
      0.5,
      (p) => p.moveSection(0, 2),
      'ABABCDABAB',
    ],
    ['a step dragged above the playing one plays next', 0.5, (p) => p.moveStep(1, 0), 'ABABACD'],
    [
      'the playing step, dragged into another section, goes on from there',
      0.5,
      (p) => p.moveStep(0, 0, 2),
      'AD',
    ],
    [
      'a step dragged into the playing section plays on this pass',
      2.5,
      (p) => p.moveStep(3, 1),
      'ABADBC',
    ],
    [
      'a count is read when its section starts',
      1.5,
      (p) => [0, 1].map((at) => p.changeSection(at, { plays: 3 })),
      'ABABCCCD',
    ],
    ['a split keeps the pass', 3.5, (p) => p.editSequence(withSectionSplit, 'B'), 'ABABCD'],
    [
      'a join keeps the pass',
      2.5,
      (p) => p.editSequence(withSectionJoined, p.sequence().sections[1].id),
      'ABABCD',
    ],
  ])('%s', async (_, time, edit, heard) => {
    expect(await heardAfter(time, edit, [section('AB', 2), section('C'), section('D')])).toBe(
      heard,
    );
  });

  test('splitting a step or a section that has played does not send the music back', async () => {
    const splitSection = (player) => player.editSequence(withSectionSplit, 'B');
    const sections = [section('AB'), section('C'), section('D')];
    expect(await heardAfter(2.5, splitSection, sections)).toBe('ABCD');

    const splitStep = (player) =>
      player.editSequence(withStepSplit, { stepId: 'A', repeat: 1 }, 'X');
    const {
      steps: [first, ...others],
      ...whole
    } = section('ABC');
    const repeated = { ...whole, steps: [{ ...first, repeats: 2 }, ...others] };
    expect(await heardAfter(2.5, splitStep, [repeated])).toBe('AABC');
  });

  test('a section whose count was changed still leaves by its last ending', async () => {
    const edit = (player) => player.editSequence(withPlays, player.sequence().sections[0].id, 4);
    expect(await heardAfter(1.5, edit, [section('A B1 C2', 2)])).toBe('ABAC');
  });
});

test('going to a bar goes to its first playing', async () => {
  const player = opened(aSequence([section('A B C1 D2', 2)]));
  player.startFromBar(2);
  await player.play();
  expect(heardToEnd(player)).toBe('BCABD');
  player.startFromBar(4);
  expect(player.state().position.pass).toBe(2);
});

test.each([
  ['the whole section takes its repeats', 1, 5, 'ABCABDEA'],
  ['part of it takes none', 1, 2, 'ABABABAB'],
  ['part of it goes on by the last ending', 2, 5, 'BDEBDEBD'],
  ['part of it takes the ending that it stops in', 2, 3, 'BCBCBCBC'],
])('a looped range that holds %s', async (_, from, to, heard) => {
  const player = opened(aSequence([section('A B C1 D2', 2), section('EF')]));
  player.loopBars(from, to);
  await player.play();
  player.advance(7.5);
  expect(player.gridsHeard().join('')).toBe(heard);
});

test('a piece with steady tempos plays the same as its repeats written out', () => {
  const anyBar = fc.record({
    metre: fc.constantFrom('1/4', '3/8', '2+3/16'),
    repeats: fc.integer({ min: 1, max: 2 }),
    mark: fc.option(
      fc.record({
        start: fc.integer({ min: 100, max: 400 }),
        pulse: fc.constantFrom('1/4', '1/8', '3/8'),
      }),
      { nil: undefined, freq: 2 },
    ),
  });
  const anyBars = (minLength) => fc.array(anyBar, { minLength, maxLength: 2 });
  const anyPart = fc.record({
    body: anyBars(1),
    first: anyBars(0),
    last: anyBars(0),
    plays: fc.integer({ min: 2, max: 4 }),
  });
  const stepOf = ({ metre, repeats, mark }, onPasses) =>
    aStep(metre, { repeats, onPasses, tempo: mark && [aMark(mark)] });

  const withRepeats = ({ body, first, last, plays }) =>
    aSection(
      [
        ...body.map((bar) => stepOf(bar)),
        ...first.map((bar) => stepOf(bar, [1, 2, 3].slice(0, plays - 1))),
        ...last.map((bar) => stepOf(bar, [plays])),
      ],
      { plays },
    );

  function writtenOut(parts) {
    let mark = { start: 120, pulse: '1/4' };
    return parts.flatMap(({ body, first, last, plays }) => {
      const opening = mark;
      return Array.from({ length: plays }, (_, pass) => {
        mark = opening;
        return [...body, ...(pass + 1 < plays ? first : last)].map((bar) =>
          stepOf({ ...bar, mark: (mark = bar.mark ?? mark) }),
        );
      }).flat();
    });
  }

  async function clicksOf(contents) {
    const player = await playing(aSequence(contents));
    while (player.state().status !== 'idle') player.clock.advance(60);
    return [player.times(), player.voices()];
  }

  return fc.assert(
    fc.asyncProperty(fc.array(anyPart, { minLength: 1, maxLength: 3 }), async (parts) => {
      expect(await clicksOf(parts.map(withRepeats))).toEqual(await clicksOf(writtenOut(parts)));
    }),
  );
});
