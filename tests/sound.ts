import { readFileSync } from 'node:fs';

import clickFile from '@/assets/sounds/click.wav';
import highFile from '@/assets/sounds/high.wav';
import woodFile from '@/assets/sounds/wood.wav';
import { deriveWaves } from '@/lib/sound/waves';

/** Reads mono, 16-bit PCM. */
export function readWav(path) {
  const file = readFileSync(path);
  const frames = Float32Array.from(
    { length: file.readUInt32LE(40) / 2 },
    (_, at) => file.readInt16LE(44 + 2 * at) / 0x8000,
  );
  return { sampleRate: file.readUInt32LE(24), frames };
}

export const SAMPLES = {
  click: readWav(clickFile).frames,
  wood: readWav(woodFile).frames,
  high: readWav(highFile).frames,
};

const { abs, max } = Math;

export const peakOf = (frames) => frames.reduce((peak, value) => max(peak, abs(value)), 0);

export const energyOf = (frames) => frames.reduce((total, value) => total + value ** 2, 0);

export function largestDifference(one, other) {
  let largest = 0;
  for (let at = 0; at < one.length; at++) largest = max(largest, abs(one[at] - other[at]));
  return largest;
}

/** The frames at which sound begins after at least 64 frames of silence. */
export function onsetsOf(frames) {
  const onsets = [];
  let lastSound = -Infinity;
  frames.forEach((value, at) => {
    if (value === 0) return;
    if (at - lastSound > 64) onsets.push(at);
    lastSound = at;
  });
  return onsets;
}

/** Each click whole on its own frame, added up with no mixer involved. */
export function plainSum(clicks, length, sampleRate) {
  const waves = deriveWaves(SAMPLES, sampleRate);
  const sum = new Float32Array(length);
  for (const { voice, time, gain } of clicks) {
    const start = Math.round(time * sampleRate);
    waves[voice].frames.forEach((value, at) => (sum[start + at] += gain * value));
  }
  return sum;
}
