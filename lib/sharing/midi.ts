import { withCommas } from '@/lib/numbers';
import { failure, success, type Result } from '@/lib/result';
import type { Voice } from '@/lib/sound/voices';
import { barLabel } from '@/lib/text/tileLabels';
import type { TimedBeat } from '@/lib/timing/beat';
import { positionOf, type Position } from '@/lib/timing/position';
import type { Work } from '@/lib/work';

import { inBars, midiBarOf, QUARTER_TICKS, type MidiBar, type MidiBeat } from './midiBars';
import { fileHeader, openTrack, type Track } from './midiTrack';
import { beatsOf, type Append, type Take } from './take';

/** About 3 MB, and forty hours of quarters at 120. */
const MAX_CLICKS = 300_000;
const TOO_LONG = `A MIDI file holds up to ${withCommas(MAX_CLICKS)} clicks and rests. Make this shorter.`;

/** In microseconds: how far rounded tempos may take a beat from where it is heard. */
const MOST_DRIFT = 250;
const CLOCKS_PER_WHOLE = 96;
const NOTE_TICKS = QUARTER_TICKS / 8;
/** Channel 10, counted from 0. */
const PERCUSSION = 9;
const [SIDE_STICK, COWBELL, CLAVES, HIGH_BLOCK, LOW_BLOCK] = [37, 56, 75, 76, 77];
const NOTES: Readonly<Record<Voice, number>> = {
  click: SIDE_STICK,
  clickStrong: SIDE_STICK,
  wood: LOW_BLOCK,
  woodStrong: HIGH_BLOCK,
  high: CLAVES,
  highStrong: CLAVES,
  countIn: COWBELL,
  countInStrong: COWBELL,
};

/** A track of tempos, signatures and marks, a track of clicks, and one for each layer. */
export function* writeMidi(take: Take, title: string, append: Append): Work<Result<void>> {
  const duration = yield* measure(take);
  if (!duration.ok) return duration;

  const conductor = openTrack(title);
  const ownClicks = openTrack('Click');
  const layers: Track[] = [];
  const stateSignature = signatureWriter(conductor);
  const stateTempo = tempoWriter(conductor);
  let tick = 0;
  for (const heard of inBars(beatsOf(take))) {
    const bar = midiBarOf(heard);
    if (!bar) return failure(tooSlow(positionOf(heard[0], take)));
    stateSignature(tick, bar);
    for (const beat of bar.beats) {
      stateTempo(tick, beat);
      for (const text of markersAt(beat.heard, take)) conductor.add(tick, { type: 'marker', text });
      writeNotes(ownClicks, tick, beat);
      beat.heard.grid.layers?.forEach((_, layer) => {
        writeNotes((layers[layer] ??= openTrack(`Layer ${layer + 1}`)), tick, beat, layer);
      });
      tick += beat.ticks;
      yield beat.heard.end / duration.value;
    }
  }

  const tracks = [conductor, ownClicks, ...layers];
  append(fileHeader(tracks.length));
  for (const track of tracks) append(track.close(tick));
  return success(undefined);
}

function tooSlow({ barNumber }: Position): string {
  return `${barLabel(barNumber)} is too slow for MIDI.`;
}

/** In seconds. */
function* measure(take: Take): Work<Result<number>> {
  let [clicks, duration] = [0, 0];
  for (const { events, end } of beatsOf(take)) {
    clicks += events.length;
    duration = end;
    if (clicks > MAX_CLICKS) return failure(TOO_LONG);
    yield 0;
  }
  return success(duration);
}

function signatureWriter(track: Track): (tick: number, bar: MidiBar) => void {
  let stated: MidiBar | undefined;
  return (tick, bar) => {
    if (bar.count === stated?.count && bar.unit === stated.unit) return;
    stated = bar;
    track.add(tick, {
      type: 'timeSignature',
      numerator: bar.count,
      denominator: bar.unit,
      metronome: Math.round(CLOCKS_PER_WHOLE / bar.unit),
      thirtyseconds: 8,
    });
  };
}

/** A tempo is whole microseconds. Once that has added up to a drift, it is rounded the other way. */
function tempoWriter(track: Track): (tick: number, beat: MidiBeat) => void {
  let [stated, drift] = [0, 0];
  return (tick, { tempo, ticks }) => {
    const driftAt = (whole: number): number => drift + ((whole - tempo) * ticks) / QUARTER_TICKS;
    const usual = Math.abs(stated - tempo) < 1 ? stated : Math.round(tempo);
    const correcting = drift > 0 ? Math.floor(tempo) : Math.ceil(tempo);
    const chosen = Math.abs(driftAt(usual)) > MOST_DRIFT ? correcting : usual;
    if (chosen !== stated) track.add(tick, { type: 'setTempo', microsecondsPerBeat: chosen });
    [stated, drift] = [chosen, driftAt(chosen)];
  };
}

/** The rehearsal mark on this beat, and the name of a section that begins with it. */
function markersAt(beat: TimedBeat, take: Take): string[] {
  const { countIn, cursor } = beat.bar;
  if (countIn || beat.inBar > 0 || cursor.repeat > 0) return [];
  const { label, sectionName } = positionOf(beat, take);
  const texts = cursor.visit === cursor.pass.sinceVisit ? [label, sectionName] : [label];
  return [...new Set(texts.flatMap((text) => text?.trim() || []))];
}

/** A note ends by the next of its track, so that none cuts another off. */
function writeNotes(track: Track, start: number, { heard, ticks }: MidiBeat, layer?: number): void {
  const notes = heard.events.flatMap((event) => {
    const at = Math.min(Math.round(event.phase * ticks), ticks - 1);
    return event.click && event.layer === layer ? { ...event.click, at } : [];
  });
  notes.forEach(({ voice, gain, at }, index) => {
    const note = { channel: PERCUSSION, noteNumber: NOTES[voice] };
    const until = Math.min(at + NOTE_TICKS, notes[index + 1]?.at ?? ticks);
    // General MIDI's level goes by the square of the velocity.
    track.add(start + at, { ...note, type: 'noteOn', velocity: Math.round(127 * Math.sqrt(gain)) });
    track.add(start + until, { ...note, type: 'noteOff', velocity: 0 });
  });
}
