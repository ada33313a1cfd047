// Writes the bundled samples. From the project's root: npx tsx dev/sounds/generate.ts
import { Buffer } from 'node:buffer';
import { writeFileSync } from 'node:fs';

import { SOUNDS } from '@/lib/model/beat';
import { wavHeader } from '@/lib/sharing/wav';

import { synthesise } from './synthesis';

function wavFile(frames: readonly number[]): Buffer {
  const data = Buffer.alloc(2 * frames.length);
  frames.forEach((value, at) => data.writeInt16LE(Math.round(value * 0x7fff), 2 * at));
  return Buffer.concat([wavHeader(frames.length), data]);
}

for (const sound of SOUNDS) writeFileSync(`assets/sounds/${sound}.wav`, wavFile(synthesise(sound)));
