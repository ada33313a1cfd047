import { parseMidi } from 'midi-file';

import { atOnce } from '@/dev/scores/reading';
import { DEFAULT_SETTINGS } from '@/lib/model/settings';
import { takeOf, writeMidi } from '@/lib/sharing';
import { patternProgram, sequenceProgram } from '@/lib/timing/program';

export const ANSWERS = { countInBars: 0, bars: 2, passes: {}, hold: 2 };

/** `music` is a pattern, or a sequence that may link `patterns`. */
export function aTake(music, { patterns = [], ...answers } = {}) {
  const program = music.beats
    ? patternProgram(music)
    : sequenceProgram(music, (id) => patterns.find((pattern) => pattern.id === id));
  return takeOf(program, { ...ANSWERS, ...answers }, DEFAULT_SETTINGS.soundByAccent);
}

/** The file that `write(append)` makes. Throws if it was refused. */
export function written(write) {
  const pieces = [];
  const { problem } = atOnce(write((piece) => pieces.push(piece.slice())));
  if (problem) throw new Error(`${problem} (after ${pieces.length} pieces)`);
  return Buffer.concat(pieces);
}

export const midiOf = (take, title = 'Piece') =>
  written((append) => writeMidi(take, title, append));

/** The events of all tracks in order, each with its `track`, `tick` and `time` in seconds. */
export function midiEvents(bytes) {
  const { header, tracks } = parseMidi(bytes);
  const events = tracks.flatMap((each, track) => {
    let tick = 0;
    return each.map((event) => ({ ...event, track, tick: (tick += event.deltaTime) }));
  });
  let tempo = { tick: 0, time: 0, microsecondsPerBeat: 500_000 };
  for (const event of events.sort((one, other) => one.tick - other.tick)) {
    const quarters = (event.tick - tempo.tick) / header.ticksPerBeat;
    event.time = tempo.time + (quarters * tempo.microsecondsPerBeat) / 1e6;
    if (event.type === 'setTempo') tempo = event;
  }
  return events;
}

/** The frames of a mono, 16-bit WAV file, from −1 to 1. */
export function wavFrames(file) {
  const length = file.readUInt32LE(40) / 2;
  return Float32Array.from({ length }, (_, at) => file.readInt16LE(44 + 2 * at) / 0x8000);
}
