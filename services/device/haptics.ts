import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';

import type { Haptics, HapticStrength } from '@/services/ports';

const STYLES: Readonly<Record<HapticStrength, ImpactFeedbackStyle>> = {
  firm: ImpactFeedbackStyle.Heavy,
  light: ImpactFeedbackStyle.Light,
};

export function createHaptics(): Haptics {
  return {
    vibrate(strength) {
      // It rejects on a device without haptics.
      impactAsync(STYLES[strength]).catch(() => {});
    },
  };
}
