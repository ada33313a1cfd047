import * as v from 'valibot';

import { DEFAULT_SETTINGS, settingsSchema } from '@/lib/model/settings';

test('a fresh install is at 120 BPM, with no count-in, flash or haptics', () => {
  expect(DEFAULT_SETTINGS).toMatchObject({
    defaultBpm: 120,
    countInBars: 0,
    flash: false,
    haptics: false,
    keepAwake: true,
    soundByAccent: { strong: 'high', normal: 'click', none: 'click' },
  });
});

test('settings that are missing take their defaults, and the rest are kept', () => {
  expect(
    v.parse(settingsSchema, { version: 1, volume: 0, soundByAccent: { none: 'wood' } }),
  ).toEqual({
    ...DEFAULT_SETTINGS,
    volume: 0,
    soundByAccent: { strong: 'high', normal: 'click', none: 'wood' },
  });
});

test.each([{ defaultBpm: 401 }, { countInBars: 3 }, { countInBars: 0.5 }, { volume: 1.1 }])(
  '%j is invalid',
  (fields) => {
    expect(v.is(settingsSchema, { version: 1, ...fields })).toBe(false);
  },
);
