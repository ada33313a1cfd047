import type { Device } from '@/services/ports';

import { createAppLife } from './appLife';
import { createAudioClock } from './audioClock';
import { createAudioSession } from './audioSession';
import { createFileExchange } from './files';
import { createFrameLoop } from './frameLoop';
import { createHaptics } from './haptics';
import { createMint } from './mint';
import { createSampleLoader } from './samples';
import { createStorage } from './storage';
import { createWakeLock } from './wakeLock';

export function createDevice(): Device {
  const loadSamples = createSampleLoader();
  return {
    clock: createAudioClock(loadSamples),
    session: createAudioSession(),
    frames: createFrameLoop(),
    haptics: createHaptics(),
    wakeLock: createWakeLock(),
    appLife: createAppLife(),
    storage: createStorage(),
    files: createFileExchange(),
    mint: createMint(),
    loadSamples,
  };
}
