import fc from 'fast-check';

import { imported, previewOf } from '@/tests/importing';
import { bytesOf, midi, midiFile } from '@/tests/scoreFiles';

const { end, marker, name, note, signature, tempo } = midi;

test('a file that gives neither tempo nor signature is in 4/4 at 120, whatever the default', () => {
  const piece = imported(midiFile([[note(0), end(7)]], { format: 0, ticksPerBeat: 480 }), {
    defaultBpm: 80,
  });
  expect(piece).toMatchObject({ metres: ['4/4 x2'], marks: ['1/4=120'] });
});

test('tempos, signatures and markers come from any track', () => {
  const piece = imported(
    midiFile([
      [name('Suite'), signature(0, 3, 4), end(0)],
      [tempo(0, 60), note(0), marker(3, 'Verse'), tempo(4.5, 120), end(6)],
      [signature(6, 6, 8), note(8), end(9)],
    ]),
  );
  expect(piece.sequence.name).toBe('Suite');
  expect(piece.metres).toEqual(['3/4', '3/4', '3+3/8']);
  expect(piece.lengths).toEqual([3, 2.25, 1.5]);
  expect(piece.steps[1].label).toBe('Verse');
});

test('each track of format 2 is a piece of its own', () => {
  const tracks = [[name('Waltz'), signature(0, 3, 4), tempo(0, 60), end(6)], [end(0)], [end(4)]];
  const file = midiFile(tracks, { format: 2, ticksPerBeat: 480 });
  expect(previewOf(file).value.movements.map(({ title }) => title)).toEqual([
    'Waltz',
    'Movement 2',
  ]);
  expect([0, 1].map((movement) => imported(file, { movement }).lengths)).toEqual([[3, 3], [2]]);
});

test('a signature within a bar ends that bar', () => {
  const piece = imported(midiFile([[signature(6.5, 3, 4), end(9.5)]]));
  expect(piece.metres).toEqual(['4/4', '2/4 1/8', '3/4']);
});

test('a signature or an end that comes a tick late makes no bar', () => {
  const piece = imported(midiFile([[signature(4 + 1 / 480, 3, 4), end(7 + 2 / 480)]]));
  expect(piece.metres).toEqual(['4/4', '3/4']);
  expect(piece.heard[1].start).toBeCloseTo(2 + 0.5 / 480, 9);
});

test('several tempos in a beat become one that keeps the next beat in place', () => {
  const tempos = [tempo(0, 60), tempo(1.25, 30), tempo(1.5, 120), tempo(2, 60)];
  const piece = imported(midiFile([[...tempos, end(4)]]));
  expect(piece).toMatchObject({ marks: ['1/4=60'], lengths: [4] });
});

test('any rubato keeps every bar line within a microsecond', () => {
  const change = fc.record({ tick: fc.nat(32 * 480 - 1), bpm: fc.integer({ min: 8, max: 900 }) });
  fc.assert(
    fc.property(fc.array(change, { maxLength: 200, size: 'max' }), (changes) => {
      const tempos = changes
        .sort((a, b) => a.tick - b.tick)
        .map(({ tick, bpm }) => tempo(tick / 480, bpm));
      const secondsAt = (place) =>
        [tempo(0, 120), ...tempos].reduce((total, { at, microsecondsPerBeat }, index) => {
          const quarters = Math.min(place, tempos[index]?.at ?? place) - at;
          return total + (Math.max(0, quarters) * microsecondsPerBeat) / 1e6;
        }, 0);
      const { heard } = imported(midiFile([[signature(0, 1, 4), ...tempos, end(32)]]));
      expect(heard).toHaveLength(32);
      heard.forEach(({ start }, beat) => expect(start).toBeCloseTo(secondsAt(beat), 6));
    }),
  );
});

test('ticks can divide the frames of a film', () => {
  // 24 frames of 20 ticks make 480 a second, so the places below are seconds.
  const header = { format: 0, framesPerSecond: 24, ticksPerFrame: 20 };
  const piece = imported(midiFile([[tempo(0, 120), tempo(2, 60), end(6)]], header));
  expect(piece.lengths).toEqual([2, 4]);
});

test('an unknown chunk is skipped, and so is a RIFF wrapper', () => {
  const file = midiFile([[signature(0, 5, 8), end(2.5)]]);
  const alien = [...bytesOf('XFIH'), 0, 0, 0, 2, 7, 7];
  const wrapped = [
    ...bytesOf('RIFF\0\0\0\0RMIDdata\0\0\0\0'),
    ...file.slice(0, 14),
    ...alien,
    ...file.slice(14),
  ];
  expect(imported(Uint8Array.from(wrapped)).metres).toEqual(['5/8']);
});

test.each([['Ã©tÃ©'], ['été']])('the marker bytes %s are read in their encoding', (raw) => {
  expect(imported(midiFile([[marker(0, raw), end(4)]])).steps[0].label).toBe('été');
});
