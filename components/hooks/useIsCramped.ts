import { useWindowDimensions } from 'react-native';

/** The narrowest phone is 320 wide, so only zoom or large text goes below this. */
const ROOM_FOR_A_ROW = 280;

/** Whether text has grown so large that margins and pictures must give way to it. */
export function useIsCramped(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < ROOM_FOR_A_ROW;
}
