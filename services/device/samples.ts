import { decodeAudioData } from 'react-native-audio-api';

import clickFile from '@/assets/sounds/click.wav';
import highFile from '@/assets/sounds/high.wav';
import woodFile from '@/assets/sounds/wood.wav';
import { SAMPLE_RATE, type Samples } from '@/lib/sound/waves';

/** Loads the samples once, since a browser fetches them. After a failure, the next call tries again. */
export function createSampleLoader(): () => Promise<Samples> {
  let samples: Promise<Samples> | undefined;
  return () => (samples = samples?.catch(decodeAll) ?? decodeAll());
}

/** Decodes at the files' own rate. That needs no output, so one decoding serves them all. */
async function decodeAll(): Promise<Samples> {
  const [click, wood, high] = await Promise.all([
    decode(clickFile),
    decode(woodFile),
    decode(highFile),
  ]);
  return { click, wood, high };
}

async function decode(file: number | string): Promise<Float32Array> {
  return (await decodeAudioData(file, SAMPLE_RATE)).getChannelData(0);
}
