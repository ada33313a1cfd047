import { Unzip, UnzipInflate, unzipSync, type UnzipFileInfo } from 'fflate';

import { FILE_TOO_LARGE, MAX_FILE_BYTES } from '@/lib/files';
import { sum } from '@/lib/numbers';
import { adviceOn } from '@/lib/score/otherFormats';
import { CUT_SHORT, DAMAGED, NOT_A_SCORE, orRefuse, Refusal } from '@/lib/score/refusal';
import type { Score } from '@/lib/score/score';
import type { Work } from '@/lib/work';

import { piecesOf, type Piece } from './pieces';
import { readMusicXml } from './readMusicXml';
import { find, readXml, type Vocabulary } from './xml';

const CONTAINER = 'META-INF/container.xml';
const CONTAINER_VOCABULARY: Vocabulary = {
  roots: ['container'],
  elements: ['rootfiles'],
  elementsWithAttributes: ['rootfile'],
};
const SCORE_NAME = /^(?!META-INF\/|__MACOSX\/).*\.(?:music)?xml$/i;
/** This much can unpack to 4 MB at most. */
const PACKED_PIECE_BYTES = 4096;

/** Reads compressed MusicXML, a zip whose container names the score. */
export function* readMxl(zip: Uint8Array): Work<Score> {
  const entries = entriesOf(zip);
  const names = entries.map(({ name }) => name);
  const advice = names.map(adviceOn).find(Boolean);
  if (advice) throw new Refusal(advice);
  if (sum(entries.map(({ originalSize }) => originalSize)) > MAX_FILE_BYTES) {
    throw new Refusal(FILE_TOO_LARGE);
  }

  const container = names.includes(CONTAINER)
    ? yield* readXml(unpacked(zip, CONTAINER, 0), CONTAINER_VOCABULARY)
    : undefined;
  const path = find(find(container, 'rootfiles'), 'rootfile')?.attributes['full-path'];
  const score = names.find((name) => name === path) ?? names.find((name) => SCORE_NAME.test(name));
  if (score === undefined) throw new Refusal(NOT_A_SCORE);
  return yield* readMusicXml(unpacked(zip, score, 1));
}

function entriesOf(zip: Uint8Array): UnzipFileInfo[] {
  const entries: UnzipFileInfo[] = [];
  const listOnly = (entry: UnzipFileInfo): boolean => {
    entries.push(entry);
    return false;
  };
  // The list stands at the end of a zip, so it is the first thing to be lost.
  orRefuse(CUT_SHORT, () => unzipSync(zip, { filter: listOnly }));
  return entries;
}

/** One file of a zip, a piece at a time. `share` is how much of the whole progress it makes. */
function* unpacked(zip: Uint8Array, name: string, share: number): Generator<Piece> {
  const ready: Uint8Array[] = [];
  let [size, finished] = [0, false];
  const unzip = new Unzip((file) => {
    if (file.name !== name || finished) return;
    file.ondata = (error, bytes, final) => {
      if (error) throw error;
      ready.push(bytes);
      [size, finished] = [size + bytes.length, final];
    };
    file.start();
  });
  unzip.register(UnzipInflate);

  for (const packed of piecesOf(zip, PACKED_PIECE_BYTES)) {
    orRefuse(DAMAGED, () => unzip.push(packed.bytes));
    // The sizes in the list can lie.
    if (size > MAX_FILE_BYTES) throw new Refusal(FILE_TOO_LARGE);
    const progress = share * packed.progress;
    for (const bytes of ready.splice(0)) {
      for (const piece of piecesOf(bytes)) yield { ...piece, progress };
    }
    if (finished) return;
  }
  throw new Refusal(DAMAGED);
}
