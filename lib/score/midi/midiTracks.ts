import { isomorphicDecode } from '@exodus/bytes/encoding-lite.js';
import { parseMidi, type MidiEvent, type MidiHeader } from 'midi-file';

import { CUT_SHORT, DAMAGED, orRefuse, Refusal } from '@/lib/score/refusal';
import type { Work } from '@/lib/work';

const CHUNK_HEADER = 8;
/** A track is parsed in one go, and a longer one would hold the scheduler up. */
const MAX_TRACK_MEGABYTES = 4;
const MAX_EVENTS_KEPT = 500_000;
const TOO_LONG = `A track of this MIDI file is over ${MAX_TRACK_MEGABYTES} MB. Export the tempo track alone.`;
const TOO_DENSE = 'This MIDI file has too many tempos and markers. Export a part of it.';
const KEPT = new Set<MidiEvent['type']>(['setTempo', 'timeSignature', 'marker']);

/** What a track says about time. Its notes count only for its length. */
export interface Track {
  readonly name?: string;
  readonly events: readonly (MidiEvent & { readonly tick: number })[];
  readonly lastOnset?: number;
  readonly end: number;
}

export function* readTracks(bytes: Uint8Array): Work<{ header: MidiHeader; tracks: Track[] }> {
  const opening = chunkAt(bytes, 0);
  const { header } = orRefuse(DAMAGED, () => parseMidi(opening));
  if (!(header.ticksPerBeat ?? header.ticksPerFrame)) throw new Refusal(DAMAGED);

  const tracks: Track[] = [];
  let [offset, kept] = [opening.length, 0];
  while (tracks.length < header.numTracks) {
    const chunk = chunkAt(bytes, offset);
    offset += chunk.length;
    yield offset / bytes.length;
    // The format says to skip other chunks, but the parser throws on them.
    if (isomorphicDecode(chunk.subarray(0, 4)) !== 'MTrk') continue;
    const track = trackOf(parseTrack(opening, chunk));
    tracks.push(track);
    kept += track.events.length;
    if (kept > MAX_EVENTS_KEPT) throw new Refusal(TOO_DENSE);
  }
  return { header, tracks };
}

function chunkAt(bytes: Uint8Array, offset: number): Uint8Array {
  if (offset + CHUNK_HEADER > bytes.length) throw new Refusal(CUT_SHORT);
  const length = new DataView(bytes.buffer, bytes.byteOffset).getUint32(offset + 4);
  const end = offset + CHUNK_HEADER + length;
  if (end > bytes.length) throw new Refusal(CUT_SHORT);
  return bytes.subarray(offset, end);
}

function parseTrack(opening: Uint8Array, chunk: Uint8Array): MidiEvent[] {
  if (chunk.length > MAX_TRACK_MEGABYTES * 1_000_000) throw new Refusal(TOO_LONG);
  const file = new Uint8Array(opening.length + chunk.length);
  file.set(opening);
  file.set(chunk, opening.length);
  return orRefuse(DAMAGED, () => parseMidi(file)).tracks[0] ?? [];
}

function trackOf(all: readonly MidiEvent[]): Track {
  const events: Track['events'][number][] = [];
  let tick = 0;
  let name: string | undefined;
  let lastOnset: number | undefined;
  for (const event of all) {
    if (event.deltaTime < 0) throw new Refusal(DAMAGED);
    tick += event.deltaTime;
    if (event.type === 'noteOn') lastOnset = tick;
    else if (event.type === 'trackName') name ??= event.text;
    else if (KEPT.has(event.type)) events.push({ ...event, tick });
  }
  return { name, events, lastOnset, end: tick };
}
