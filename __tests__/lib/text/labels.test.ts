import {
  bpmText,
  counted,
  durationLabel,
  patternTempoLabel,
  relativeStartLabel,
  tempoLabel,
} from '@/lib/text/labels';
import { FERMATA, PULSE_SYMBOLS, SPOKEN_SYMBOLS } from '@/lib/text/symbols';
import { aPattern } from '@/tests/builders';

test('a count takes the plural unless it is one, and groups its thousands', () => {
  const labels = [0, 1, 7, 2000].map((count) => counted(count, 'bar'));
  expect(labels).toEqual(['0 bars', '1 bar', '7 bars', '2,000 bars']);
});

test('a tempo shows up to two decimals and no trailing zeros', () => {
  expect([120, 92.5, 200 / 3, 119.999].map(bpmText)).toEqual(['120', '92.5', '66.67', '120']);
});

test('a tempo is in BPM unless it counts a note', () => {
  expect(tempoLabel(120, 120, undefined)).toBe('120 BPM');
  expect(tempoLabel(120, 120, '3/8')).toBe('♩. = 120');
});

test('a ramp shows both ends, unless they read the same', () => {
  expect(tempoLabel(120, 88, '1/4')).toBe('♩ = 120 → 88');
  expect(tempoLabel(120, 120.001, undefined)).toBe('120 BPM');
});

test('a pattern shows its ramp only while that is on', () => {
  const pattern = aPattern({ bpm: 100, ramp: [60, 120] });
  expect(patternTempoLabel(pattern)).toBe('60 → 120 BPM');
  expect(patternTempoLabel({ ...pattern, rampEnabled: false })).toBe('100 BPM');
});

test('a relative tempo reads as in a score', () => {
  const starts = [
    'aTempo',
    'tempoPrimo',
    { old: { value: '1/8', tuplet: 3 }, new: { value: '3/8' } },
    96,
  ];
  expect(starts.map((start) => relativeStartLabel({ start }))).toEqual([
    'a tempo',
    'Tempo I',
    '♪³ = ♩.',
    undefined,
  ]);
});

test('each symbol has words for a screen reader', () => {
  const symbols = ['♩.', '♪³', PULSE_SYMBOLS['1/2'], FERMATA];
  expect(symbols.map((symbol) => SPOKEN_SYMBOLS.get(symbol))).toEqual([
    'dotted quarter note',
    'triplet eighth note',
    'half note',
    'fermata',
  ]);
});

test('a duration shows hours only when it has them, and never 60 seconds', () => {
  expect([7, 64, 59.6, 3750].map(durationLabel)).toEqual(['0:07', '1:04', '1:00', '1:02:30']);
});
