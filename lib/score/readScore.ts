import { isomorphicDecode } from '@exodus/bytes/encoding-lite.js';

import { firstCharacter } from '@/lib/files';
import type { Work } from '@/lib/work';

import { readMidi } from './midi/readMidi';
import { readMxl } from './musicXml/mxl';
import { piecesOf } from './musicXml/pieces';
import { readMusicXml } from './musicXml/readMusicXml';
import { adviceOn } from './otherFormats';
import { NOT_A_SCORE, Refusal } from './refusal';
import type { Score } from './score';

const OPENING_LENGTH = 32;
/** Windows wraps some MIDI files in a RIFF header. */
const MIDI = /^(?:RIFF.{4}RMIDdata.{4})?MThd/s;

/** Tells the format by the content. Throws a `Refusal` for a file that cannot be read. */
export function readScore(bytes: Uint8Array): Work<Score> {
  const opening = isomorphicDecode(bytes.subarray(0, OPENING_LENGTH));
  if (MIDI.test(opening)) return readMidi(bytes.subarray(opening.indexOf('MThd')));
  if (opening.startsWith('PK')) return readMxl(bytes);
  if (firstCharacter(bytes) === '<') return readMusicXml(piecesOf(bytes));
  throw new Refusal(adviceOn(opening) ?? NOT_A_SCORE);
}
