import { fakeMint } from '@/tests/builders';

import { fakeClock } from './fakeClock';
import { fakeFiles } from './fakeFiles';
import { fakeFrames } from './fakeFrames';
import { fakeSession } from './fakeSession';
import { fakeStorage } from './fakeStorage';

export function fakeDevice({ clock = fakeClock(), ...parts } = {}) {
  const haptics = {
    felt: [],
    vibrate: (strength) => haptics.felt.push({ strength, time: clock.now() }),
  };
  const wakeLock = {
    holds: 0,
    hold() {
      wakeLock.holds++;
      return () => wakeLock.holds--;
    },
  };
  const appLife = { onLeavingScreen: (listener) => (appLife.leaveScreen = listener) };
  return {
    clock,
    haptics,
    wakeLock,
    appLife,
    session: fakeSession(),
    frames: fakeFrames(clock),
    storage: fakeStorage(),
    files: fakeFiles(),
    mint: fakeMint(),
    ...parts,
  };
}
