import fc from 'fast-check';

import { withSpread } from '@/lib/model/gridEdits';
import { aPattern } from '@/tests/builders';
import { fakeClock } from '@/tests/fakes/fakeClock';
import { playing } from '@/tests/player';

const everyAccent = ['strong', 'normal', 'none', 'muted'].map((accent) => ({ accent }));

async function sensed(pattern, settings) {
  const player = await playing(pattern, { settings });
  const flashed = [];
  player.flashes.subscribe(({ strong }) => flashed.push({ strong, time: player.clock.now() }));
  return { ...player, flashed };
}

test('the light is on the subdivision that is heard, and moves once a click', async () => {
  const player = await playing(aPattern({ subdivisions: 3, bpm: 60 }));
  const lit = [];
  player.playhead.subscribe(({ light }) => lit.push([light.subdivision, player.clock.now()]));
  player.advance(1.5);
  expect(lit.map(([subdivision]) => subdivision)).toEqual([0, 1, 2, 0, 1]);
  lit.forEach(([, time], at) =>
    expect(Math.abs(time - player.clock.heard[at].time)).toBeLessThan(0.01),
  );
});

test('the state that screens render changes once a bar, not once a click', async () => {
  const player = await playing(aPattern({ subdivisions: 9 }));
  const changed = jest.fn();
  player.transport.state.subscribe(changed);
  player.advance(5);
  expect(changed).toHaveBeenCalledTimes(2);
});

test('flash and haptics are off unless asked for', async () => {
  const player = await sensed(aPattern(), {});
  player.advance(2);
  expect([player.flashed, player.haptics.felt]).toEqual([[], []]);
});

test('haptics are firm on strong and light on normal, on beats only', async () => {
  const player = await sensed(aPattern({ beats: everyAccent, subdivisions: 2 }), { haptics: true });
  player.advance(1.9);
  expect(player.haptics.felt.map(({ strength }) => strength)).toEqual(['firm', 'light']);
});

test.each([
  [170, [true, false, false, true]],
  [178, [true, true]],
  [200, [true, true]],
])('at %d BPM the flash keeps to what is safe', async (bpm, flashes) => {
  const player = await sensed(aPattern({ beats: everyAccent, bpm }), { flash: true });
  player.advance(1.5);
  expect(player.flashed.map(({ strong }) => strong)).toEqual(flashes);
});

test('no tempo gives more than three flashes a second, or pulses under 100 ms apart', async () => {
  const music = fc.record({
    beats: fc.integer({ min: 1, max: 4 }),
    bpm: fc.integer({ min: 150, max: 400 }),
    pulse: fc.constantFrom('1/4', '3/8', '3/4'),
  });
  const closest = (events, apart) =>
    Math.min(...events.slice(apart).map(({ time }, at) => time - events[at].time));

  await fc.assert(
    fc.asyncProperty(music, async (fields) => {
      const player = await sensed(aPattern(fields), { flash: true, haptics: true });
      player.advance(5);
      expect(player.flashed.length).toBeGreaterThan(3);
      expect(closest(player.flashed, 3)).toBeGreaterThan(0.9999);
      expect(closest(player.haptics.felt, 1)).toBeGreaterThan(0.0999);
    }),
  );
});

test('a pulse that a slow frame would make late is skipped', async () => {
  const player = await sensed(aPattern(), { haptics: true });
  player.advance(0.4);
  player.clock.freeze(0.3);
  player.advance(0.5);
  expect(player.haptics.felt.map(({ time }) => Math.round(time))).toEqual([0, 1]);
  expect(player.beatsLit()).toEqual([1, 2, 3]);
});

test('the delay for Bluetooth holds back light and touch, and not the sound', async () => {
  const player = await sensed(aPattern(), { haptics: true, lightDelayMs: 300 });
  player.advance(0.7);
  expect([player.times(), player.beatsLit()]).toEqual([[0, 0.5], [1]]);
  expect(player.haptics.felt[0].time - player.clock.heard[0].time).toBeCloseTo(0.3, 1);
});

test('strong beats that come too fast flash evenly, not in bursts', async () => {
  const player = await sensed(aPattern({ beats: 1, bpm: 300 }), { flash: true });
  player.advance(1.5);
  expect(player.flashed.map(({ time }) => Math.round(time * 10))).toEqual([0, 4, 8, 12]);
});

test('a late frame cannot squeeze a fourth flash into a second', async () => {
  const player = await sensed(aPattern({ beats: 1, bpm: 179 }), { flash: true });
  player.clock.freeze(0.04);
  player.advance(0.99);
  expect([player.beatsLit().length, player.flashed.length]).toEqual([4, 3]);
});

test('flashes go on when a new audio clock counts from zero again', async () => {
  const player = await sensed(aPattern(), { flash: true });
  player.advance(9.9);
  player.clock.stall();
  Object.assign(player.clock, fakeClock());
  await player.play();
  player.advance(0.9);
  expect(player.flashed).toHaveLength(20 + 2);
});

test('on 3+2 at 400 the flash keeps to the downbeat, though beat 4 is as strong', async () => {
  const beats = [{}, {}, {}, { accent: 'strong' }, {}];
  const player = await sensed(aPattern({ beats, groups: [3, 2], bpm: 400 }), { flash: true });
  player.advance(2.9);
  expect(player.flashed.map(({ time }) => Math.round(time / 0.15))).toEqual([0, 5, 10, 15]);
});

test.each([
  ['under a tuplet', withSpread(aPattern(), 0, 3), undefined, [1, 4]],
  ['that Click on leaves out', aPattern(), 'backbeat', [2, 4]],
])('beats %s neither flash nor vibrate', async (_, pattern, clickOn, beats) => {
  const player = await sensed(pattern, { flash: true, haptics: true });
  player.practice.change({ clickOn });
  player.advance(3.9);
  const inSecondBar = (events) =>
    events.map(({ time }) => Math.round(time * 2) - 3).filter((beat) => beat > 0);
  expect([player.flashed, player.haptics.felt].map(inSecondBar)).toEqual([beats, beats]);
});
