// Writes the bundled samples. From the project's root: npx tsx dev/sounds/generate.ts
import { Buffer } from 'node:buffer';
import { writeFileSync } from 'node:fs';

import { SOUNDS } from '@/lib/model/beat';
import { SAMPLE_RATE } from '@/lib/sound/waves';

import { synthesise } from './synthesis';

/** Mono, 16-bit PCM. */
function wavFile(frames: readonly number[]): Buffer {
  const data = Buffer.alloc(2 * frames.length);
  frames.forEach((value, at) => data.writeInt16LE(Math.round(value * 0x7fff), 2 * at));

  const header = Buffer.alloc(44);
  header.write('RIFF', 0);
  header.writeUInt32LE(36 + data.length, 4);
  header.write('WAVEfmt ', 8);
  header.writeUInt32LE(16, 16); // bytes in the format block
  header.writeUInt16LE(1, 20); // PCM
  header.writeUInt16LE(1, 22); // channels
  header.writeUInt32LE(SAMPLE_RATE, 24);
  header.writeUInt32LE(2 * SAMPLE_RATE, 28); // bytes a second
  header.writeUInt16LE(2, 32); // bytes a frame
  header.writeUInt16LE(16, 34); // bits a sample
  header.write('data', 36);
  header.writeUInt32LE(data.length, 40);
  return Buffer.concat([header, data]);
}

for (const sound of SOUNDS) writeFileSync(`assets/sounds/${sound}.wav`, wavFile(synthesise(sound)));
