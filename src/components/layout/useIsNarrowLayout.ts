import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_WIDTH = 360;

/** Reports whether a small screen or large text calls for the compact layout of a row. */
export function useIsNarrowLayout(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_REGULAR_WIDTH;
}
