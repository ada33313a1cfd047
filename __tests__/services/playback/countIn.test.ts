import { aMark, aSequence, aStep } from '@/tests/builders';
import { playing } from '@/tests/player';

const at100 = { tempo: [aMark({ start: 100, pulse: '1/4' })] };
const pickup = (metre) => aStep(metre, { ...at100, pickup: true });

async function countedIn(steps, countInBars = 1) {
  const player = await playing(aSequence(steps), { settings: { countInBars } });
  player.advanceToEnd();
  return player;
}

test('before a pickup it counts the first full bar, and stops where the pickup enters', async () => {
  const player = await countedIn([pickup('1/8'), aStep('3/4')]);
  expect(player.times()).toEqual([0, 0.6, 1.2, 1.5, 1.8, 2.4, 3]);
  expect(player.voices().slice(0, 5)).toEqual([
    'countInStrong',
    'countIn',
    'countIn',
    'click',
    'highStrong',
  ]);
});

test.each([
  ['a pickup on the beat', '1/4', '4/4', 1, 3],
  ['two bars', '1/4', '4/4', 2, 7],
  ['a bar more where one click would be left', '1/4', '2/4', 1, 3],
  ['a pickup as long as a bar', '2/4', '2/4', 1, 2],
])('counts %s', async (_, short, full, bars, clicks) => {
  const player = await countedIn([pickup(short), aStep(full)], bars);
  expect(player.voices().findIndex((voice) => !voice.startsWith('countIn'))).toBe(clicks);
  expect(new Set(player.gaps())).toEqual(new Set([0.6]));
});

test('stresses the groups', async () => {
  const gains = (await countedIn([aStep('2+2+3/8', at100)])).clock.heard.map(({ gain }) => gain);
  expect(gains.slice(0, 7)).toEqual([1, 0.3, 0.6, 0.3, 0.6, 0.3, 0.3]);
});
