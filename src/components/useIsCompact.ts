import { useWindowDimensions } from 'react-native';

/** In points at the default text size. */
const MIN_REGULAR_WIDTH = 340;

/** True on a narrow screen, and on any screen that large text makes as narrow. */
export function useIsCompact(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_REGULAR_WIDTH;
}
