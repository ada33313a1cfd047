import { failure, success, type Result } from '@/lib/result';
import { mixInto, ringingAt, strike, type Stroke, type TimedClick } from '@/lib/sound/mixer';
import { createInstrument, SAMPLE_RATE, type Instrument, type Samples } from '@/lib/sound/waves';
import { timeAtPhase, type TimedBeat } from '@/lib/timing/beat';
import type { Work } from '@/lib/work';

import { beatsOf, type Append, type Take } from './take';

const MAX_HOURS = 2;
const TOO_LONG = `An audio file can last up to ${MAX_HOURS} hours. Make this shorter, or share it as MIDI.`;

/** All of the file that is in memory at one time. */
const PIECE_FRAMES = 5 * SAMPLE_RATE;
const FRAME_BYTES = Int16Array.BYTES_PER_ELEMENT;
const FULL_SCALE = 0x7fff;

export function* writeWav(take: Take, samples: Samples, append: Append): Work<Result<void>> {
  const instrument = atFullScale(createInstrument(samples, SAMPLE_RATE));
  const length = yield* measure(take, instrument);
  if (!length.ok) return length;
  append(wavHeader(length.value));

  const buffer = new ArrayBuffer(PIECE_FRAMES * FRAME_BYTES);
  const clicksBefore = clickReader(take);
  let ringing: Stroke[] = [];
  for (let from = 0; from < length.value; from += PIECE_FRAMES) {
    const to = Math.min(from + PIECE_FRAMES, length.value);
    const strokes = [...ringing, ...strike(clicksBefore(to), ringing, instrument)];
    const piece = new Int16Array(buffer, 0, to - from).fill(0);
    mixInto(piece, from, strokes);
    append(new Uint8Array(buffer, 0, piece.byteLength));
    ringing = ringingAt(to, strokes);
    yield to / length.value;
  }
  return success(undefined);
}

/** Mono, 16-bit PCM. */
export function wavHeader(frames: number): Uint8Array<ArrayBuffer> {
  const header = new TextEncoder().encode('RIFF....WAVEfmt ....................data....');
  const view = new DataView(header.buffer);
  view.setUint32(4, header.length - 8 + frames * FRAME_BYTES, true);
  view.setUint32(16, 16, true); // bytes in the format block
  view.setUint16(20, 1, true); // PCM
  view.setUint16(22, 1, true); // channels
  view.setUint32(24, SAMPLE_RATE, true);
  view.setUint32(28, SAMPLE_RATE * FRAME_BYTES, true);
  view.setUint16(32, FRAME_BYTES, true);
  view.setUint16(34, 8 * FRAME_BYTES, true);
  view.setUint32(40, frames * FRAME_BYTES, true);
  return header;
}

/** In frames. The file ends at the last bar line, so that it loops, unless a click still rings. */
function* measure(take: Take, { lengthOf }: Instrument): Work<Result<number>> {
  let length = 0;
  for (const beat of beatsOf(take)) {
    if (frameOf(beat.end) > frameOf(MAX_HOURS * 3600)) return failure(TOO_LONG);
    const tails = clicksOf(beat).map((click) => frameOf(click.time) + lengthOf([click]));
    length = Math.max(length, frameOf(beat.end), ...tails);
    yield 0;
  }
  return success(length);
}

/** Each call gives the clicks that begin before `frame`, and that no earlier call gave. */
function clickReader(take: Take): (frame: number) => TimedClick[] {
  const clicks = clicksIn(take);
  let next = clicks.next();
  return (frame) => {
    const due = [];
    for (; !next.done && frameOf(next.value.time) < frame; next = clicks.next()) {
      due.push(next.value);
    }
    return due;
  };
}

function* clicksIn(take: Take): Generator<TimedClick, void> {
  for (const beat of beatsOf(take)) yield* clicksOf(beat);
}

function clicksOf(beat: TimedBeat): TimedClick[] {
  return beat.events.flatMap(({ phase, click }) =>
    click ? { ...click, time: timeAtPhase(beat, phase) } : [],
  );
}

function frameOf(time: number): number {
  return Math.round(time * SAMPLE_RATE);
}

/** Its waves can be copied straight into 16-bit frames, which spares a phone a loop over them. */
function atFullScale(instrument: Instrument): Instrument {
  return {
    ...instrument,
    waveOf: (clicks, level, length) => instrument.waveOf(clicks, level * FULL_SCALE, length),
  };
}
