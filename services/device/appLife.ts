import { AppState } from 'react-native';

import type { AppLife } from '@/services/ports';

export function createAppLife(): AppLife {
  return {
    onLeavingScreen(listener) {
      // iOS says only `inactive` in its app switcher, where an app can be ended.
      AppState.addEventListener('change', (state) => state !== 'active' && listener());
    },
  };
}
