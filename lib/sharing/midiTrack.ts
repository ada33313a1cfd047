import { isomorphicDecode } from '@exodus/bytes/encoding-lite.js';
import { writeMidi, type MidiEvent } from 'midi-file';

import { times } from '@/lib/lists';

import { QUARTER_TICKS } from './midiBars';

const FILE_HEADER = 14;
const TRACK_HEADER = 8;
const LONGEST_DELTA = 0x0fffffff;
/** midi-file copies all that it has written at most events, so a long track goes to it in batches. */
const BATCH = 32;

type Untimed<Event> = Event extends MidiEvent ? Omit<Event, 'deltaTime'> : never;

/** A track that is being written. Ticks count from the start, and never go back. */
export interface Track {
  add(tick: number, event: Untimed<MidiEvent>): void;
  /** Ends the track, and gives its bytes. */
  close(tick: number): Uint8Array<ArrayBuffer>;
}

export function fileHeader(trackCount: number): Uint8Array<ArrayBuffer> {
  return Uint8Array.from(bytesOf(times(trackCount, () => [])).slice(0, FILE_HEADER));
}

export function openTrack(name: string): Track {
  const bytes = bytesOf([[]]).slice(FILE_HEADER);
  const batch: MidiEvent[] = [];
  let latest = 0;

  function flush(): void {
    bytes.push(...bytesOf([batch.splice(0)]).slice(FILE_HEADER + TRACK_HEADER));
  }

  function add(tick: number, event: Untimed<MidiEvent>): void {
    while (tick - latest > LONGEST_DELTA) add(latest + LONGEST_DELTA, { type: 'text', text: '' });
    const encoded = 'text' in event ? { ...event, text: inUtf8(event.text) } : event;
    if (batch.push({ ...encoded, deltaTime: tick - latest }) === BATCH) flush();
    latest = tick;
  }

  add(0, { type: 'trackName', text: name });
  return {
    add,
    close(tick) {
      add(tick, { type: 'endOfTrack' });
      flush();
      const chunk = new Uint8Array(bytes);
      new DataView(chunk.buffer).setUint32(4, chunk.length - TRACK_HEADER);
      return chunk;
    },
  };
}

function bytesOf(tracks: MidiEvent[][]): number[] {
  const header = { format: 1, numTracks: tracks.length, ticksPerBeat: QUARTER_TICKS } as const;
  return writeMidi({ header, tracks });
}

/** midi-file writes one byte for each character. */
function inUtf8(text: string): string {
  return isomorphicDecode(new TextEncoder().encode(text));
}
