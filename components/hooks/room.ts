import { useWindowDimensions, type ViewStyle } from 'react-native';

import { SPACE } from '@/components/theme/tokens';

/** The narrowest phone is 320 wide, so only zoom or large text goes below this. */
const ROOM_FOR_A_ROW = 280;
/** Narrower than this there is no room for two columns, however short a keyboard makes the window. */
const TWO_COLUMNS = 560;

export function useIsLandscape(): boolean {
  const { width, height } = useWindowDimensions();
  return width > height && width >= TWO_COLUMNS;
}

/** Whether text has grown so large that margins and pictures must give way to it. */
export function useIsCramped(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < ROOM_FOR_A_ROW;
}

/** Whether zoom leaves too little room even for buttons, which large text alone never does. */
export function useIsNarrow(): boolean {
  return useWindowDimensions().width < ROOM_FOR_A_ROW;
}

/** The margins of a row within its card. */
export function useInset(): ViewStyle {
  return { paddingHorizontal: useIsCramped() ? SPACE.s : SPACE.l };
}
