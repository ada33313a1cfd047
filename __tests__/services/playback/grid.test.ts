import { aLayer, aPattern } from '@/tests/builders';
import { playing, sequenceOf } from '@/tests/player';

async function heardFor(duration, music, options) {
  const player = await playing(music, options);
  player.advance(duration);
  return player;
}

const timesOf = (player, timbre) =>
  player.times().filter((_, at) => player.voices()[at].startsWith(timbre));

describe('subdivisions and accents', () => {
  test.each([1, 2, 3, 4, 5, 6, 7, 8, 9])('%d subdivisions share a beat equally', async (count) => {
    const player = await heardFor(1.05, aPattern({ beats: 2, subdivisions: count, bpm: 60 }));
    expect(player.gaps()).toEqual(Array(count).fill(Number((1 / count).toFixed(6))));
  });

  test('strong is loudest and raised, none is softest, and muted is silent but lit', async () => {
    const beats = ['strong', 'normal', 'muted', 'none'].map((accent) => ({ accent }));
    const player = await heardFor(2, aPattern({ beats }));
    const [strong, normal, none] = player.clock.heard.map(({ gain }) => gain);
    expect(player.times()).toEqual([0, 0.5, 1.5]);
    expect(player.voices()).toEqual(['highStrong', 'click', 'click']);
    expect(strong).toBeGreaterThan(normal);
    expect(normal).toBeGreaterThan(none);
    expect(player.beatsLit()).toEqual([1, 2, 3, 4]);
  });

  test('a muted beat is silent throughout; a muted first subdivision leaves the off-beat', async () => {
    const beats = [
      {},
      { accent: 'muted', subdivisions: 2, subAccents: ['strong', 'strong'] },
      { subdivisions: 2, subAccents: ['muted', 'normal'] },
    ];
    expect((await heardFor(1.4, aPattern({ beats }))).times()).toEqual([0, 1.25]);
  });

  test("a beat's own sound wins over the sound set for its accent", async () => {
    const soundByAccent = { strong: 'click', normal: 'high', none: 'wood' };
    const beats = [{}, {}, { accent: 'none' }, { accent: 'strong', sound: 'wood' }];
    const player = await heardFor(2, aPattern({ beats }), { settings: { soundByAccent } });
    expect(player.voices()).toEqual(['clickStrong', 'high', 'wood', 'woodStrong']);
  });

  test('a sound chosen in play is heard from the next beat', async () => {
    const player = await heardFor(0.7, aPattern());
    player.settings.change({ soundByAccent: { strong: 'high', normal: 'wood', none: 'click' } });
    player.advance(1);
    expect(player.voices()).toEqual(['highStrong', 'click', 'wood', 'wood']);
  });
});

describe('tempo', () => {
  test('a ramp steps once a beat and starts again each bar', async () => {
    const player = await heardFor(4.5, aPattern({ bpm: 200, ramp: [60, 120] }));
    expect(player.tempos()).toEqual([60, 75, 90, 105, 60, 75]);
    expect(player.gaps()).toEqual([1, 0.8, 0.666667, 0.571429, 1]);
  });

  test('a ramp that is switched off leaves the base tempo', async () => {
    const player = await heardFor(1.1, aPattern({ ramp: [60, 90], rampEnabled: false }));
    expect(player.gaps()).toEqual([0.5, 0.5]);
  });

  test.each([
    [8, undefined, 0.5],
    [8, '1/4', 0.25],
    [16, '1/4', 0.125],
    [8, '3/8', 0.166667],
    [4, '1/16', 2],
    [4, '1/8', 1],
    [16, '3/16', 0.166667],
    [2, '1/2', 0.5],
    [4, '3/4', 0.166667],
  ])('at 120, a 1/%d beat under the pulse %s lasts %d s', async (beatUnit, pulse, length) => {
    expect((await heardFor(2.1, aPattern({ beatUnit, pulse }))).gaps()[0]).toBe(length);
  });

  test('a hold stretches its beat and the subdivisions in it, at the same tempo', async () => {
    const player = await heardFor(2, aPattern({ beats: [{}, { hold: 2.5, subdivisions: 2 }, {}] }));
    expect(player.gaps()).toEqual([0.5, 0.625, 0.625]);
    expect(player.tempos()).toEqual([120, 120, 120]);
  });
});

describe('layers', () => {
  test('five against four spreads evenly over the bar', async () => {
    const player = await heardFor(2.1, aPattern({ layers: [aLayer({ hits: 5 })] }));
    expect(timesOf(player, 'wood')).toEqual([0, 0.4, 0.8, 1.2, 1.6, 2]);
    expect(timesOf(player, 'woodStrong')).toEqual([0, 2]);
  });

  test('a polyrhythm follows the tempo curve and holds', async () => {
    const layers = [aLayer({ hits: 3 })];
    const pattern = aPattern({ beats: [{ hold: 3 }, {}], ramp: [60, 180], layers });
    expect(timesOf(await heardFor(3.6, pattern), 'wood')).toEqual([0, 2, 3.166667, 3.5]);
  });

  test('a muted layer, and a muted hit, are silent', async () => {
    const layers = [aLayer({ muted: true }), aLayer({ accents: ['muted', 'normal'] })];
    expect(timesOf(await heardFor(2, aPattern({ layers })), 'wood')).toEqual([1]);
  });

  test('a polymetre runs on across the bars of a lone pattern', async () => {
    const player = await heardFor(6.1, aPattern({ layers: [aLayer({ kind: 'polymetre' })] }));
    expect(timesOf(player, 'woodStrong')).toEqual([0, 1.5, 3, 4.5, 6]);
  });

  test('a polymetre runs on across repeats and restarts with each step', async () => {
    const pattern = aPattern({ layers: [aLayer({ kind: 'polymetre' })] });
    const player = await heardFor(6, sequenceOf([[pattern, { repeats: 2 }], pattern]));
    expect(timesOf(player, 'woodStrong')).toEqual([0, 1.5, 3, 4, 5.5]);
  });

  test('each layer has a light of its own', async () => {
    const layers = [aLayer({ hits: 5 }), aLayer({ kind: 'polymetre' })];
    const player = await heardFor(1.57, aPattern({ layers }));
    expect(player.playhead.getState().light.hits).toEqual([3, 0]);
    player.advance(0.1);
    expect(player.playhead.getState().light.hits).toEqual([4, 0]);
  });
});
