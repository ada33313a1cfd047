import { isomorphicEncode, legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import type { MidiHeader } from 'midi-file';

import { lastIndexWhere } from '@/lib/lists';
import { BEAT_UNIT } from '@/lib/model/limits';
import { QUARTER } from '@/lib/model/pulse';
import { metreOf } from '@/lib/notation/metre';
import { Refusal, TOO_MANY_BARS } from '@/lib/score/refusal';
import {
  isLess,
  isSame,
  MAX_BARS,
  SLIVER,
  type Movement,
  type Score,
  type ScoreBar,
  type ScoreTempo,
  type TempoChange,
} from '@/lib/score/score';
import type { Work } from '@/lib/work';

import { readTracks, type Track } from './midiTracks';

const MICROSECONDS_PER_MINUTE = 60_000_000;
const STOCK_NAME = /^(?:master|tempo|conductor|untitled|seq-)? ?(?:track)? ?\d*$/i;
/** What the format assumes where a file gives none. */
const ASSUMED_TEMPO: ScoreTempo = { quartersPerMinute: 120, pulse: QUARTER };
const ASSUMED_SIGNATURE = signatureAt(0, 4, 4);

interface SignatureChange extends Pick<ScoreBar, 'signature' | 'length'> {
  readonly at: number;
}

/** Places count from the start of the piece. */
interface Timeline {
  readonly signatures: SignatureChange[];
  readonly tempos: TempoChange[];
  readonly markers: { readonly at: number; readonly text: string }[];
  end: number;
}

interface PlacedBar extends ScoreBar {
  readonly start: number;
  length: number;
  label?: string;
  readonly tempos: TempoChange[];
}

export function* readMidi(bytes: Uint8Array): Work<Score> {
  const { header, tracks } = yield* readTracks(bytes);
  if (header.format !== 2) {
    return {
      title: titleIn(tracks[0]),
      movements: [movementOf(timelineOf(tracks, header), MAX_BARS)],
    };
  }
  let room = MAX_BARS;
  const movements = tracks.map((track) => {
    const movement = movementOf(timelineOf([track], header), room);
    room -= movement.bars.length;
    return { ...movement, title: textOf(track.name) };
  });
  return { movements };
}

/** A track with notes is more often named for its instrument than for the piece. */
function titleIn(first: Track | undefined): string | undefined {
  const name = first?.lastOnset === undefined ? textOf(first?.name) : undefined;
  return name && !STOCK_NAME.test(name) ? name : undefined;
}

function timelineOf(tracks: readonly Track[], header: MidiHeader): Timeline {
  const timeline: Timeline = { signatures: [ASSUMED_SIGNATURE], tempos: [], markers: [], end: 0 };
  const { ticksPerBeat, framesPerSecond = 0, ticksPerFrame = 0 } = header;
  const ticksPerMinute = (framesPerSecond === 29 ? 29.97 : framesPerSecond) * ticksPerFrame * 60;
  let latest = { ...ASSUMED_TEMPO, at: 0, tick: 0 };

  // Ticks that divide a film frame are clock time, so their place depends on the tempo.
  function placeOf(tick: number): number {
    if (ticksPerBeat) return tick / ticksPerBeat / 4;
    return latest.at + (((tick - latest.tick) / ticksPerMinute) * latest.quartersPerMinute) / 4;
  }

  const events = tracks.flatMap((track) => track.events).sort((a, b) => a.tick - b.tick);
  for (const event of events) {
    const at = placeOf(event.tick);
    if (event.type === 'marker') timeline.markers.push({ at, text: event.text });
    if (event.type === 'timeSignature' && event.numerator > 0 && event.denominator > 0) {
      timeline.signatures.push(signatureAt(at, event.numerator, event.denominator));
    }
    if (event.type === 'setTempo' && event.microsecondsPerBeat > 0) {
      const quartersPerMinute = MICROSECONDS_PER_MINUTE / event.microsecondsPerBeat;
      latest = { quartersPerMinute, pulse: QUARTER, at, tick: event.tick };
      timeline.tempos.push(latest);
    }
  }
  for (const { lastOnset, end } of tracks) {
    // A note without length still opens the bar that it stands in, and no bar beyond.
    const lastNote = lastOnset === undefined ? 0 : placeOf(lastOnset + 0.5) + SLIVER;
    timeline.end = Math.max(timeline.end, placeOf(end), lastNote);
  }
  return timeline;
}

function signatureAt(at: number, beats: number, unit: number): SignatureChange {
  const length = beats / unit;
  return unit <= BEAT_UNIT.max
    ? { at, length, signature: [metreOf([beats], unit)] }
    : { at, length };
}

function movementOf(timeline: Timeline, mostBars: number): Movement {
  const bars = barsOf(timeline, mostBars);

  function barAt(at: number): PlacedBar | undefined {
    const bar = bars[lastIndexWhere(bars, ({ start }) => !isLess(at, start))];
    return bar && isLess(at, bar.start + bar.length) ? bar : undefined;
  }

  timeline.tempos.forEach(({ at, quartersPerMinute, pulse }, index) => {
    const bar = barAt(at);
    if (!bar || at === timeline.tempos[index + 1]?.at) return;
    bar.tempos.push({ at: isSame(at, bar.start) ? 0 : at - bar.start, quartersPerMinute, pulse });
  });
  for (const { at, text } of timeline.markers) {
    const bar = barAt(at);
    if (bar) bar.label ??= textOf(text);
  }
  return { bars, assumedTempo: ASSUMED_TEMPO };
}

/** A signature within a bar ends that bar. The last bar is whole. */
function barsOf({ signatures, end }: Timeline, mostBars: number): PlacedBar[] {
  const bars: PlacedBar[] = [];
  signatures.forEach(({ at, signature, length: fullLength }, index) => {
    const until = signatures[index + 1]?.at ?? Infinity;
    const count = Math.ceil((Math.min(until, end - SLIVER) - at) / fullLength);
    if (bars.length + count > mostBars) throw new Refusal(TOO_MANY_BARS);
    for (let passed = 0; passed < count; passed++) {
      const start = at + passed * fullLength;
      const length = Math.min(fullLength, until - start);
      const previous = bars.at(-1);
      // A signature that comes a few ticks late was meant for the bar line.
      const isSlip = length < Math.min(SLIVER, fullLength);
      if (!isSlip) bars.push({ number: bars.length + 1, start, signature, length, tempos: [] });
      else if (previous) previous.length += length;
    }
  });
  return bars;
}

/** The format names no encoding. Today's programs write UTF-8, and older ones Latin-1. */
function textOf(raw: string = ''): string | undefined {
  const text = legacyHookDecode(isomorphicEncode(raw));
  return (text.includes('\ufffd') ? raw : text).replaceAll('\0', '').trim() || undefined;
}
