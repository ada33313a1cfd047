import { useWindowDimensions } from 'react-native';

/** Narrower than this there is no room for two columns, however short a keyboard makes the window. */
const TWO_COLUMNS = 560;

export function useIsLandscape(): boolean {
  const { width, height } = useWindowDimensions();
  return width > height && width >= TWO_COLUMNS;
}
