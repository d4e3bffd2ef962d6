import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_WIDTH = 360;

/** Reports whether a small screen or large text leaves a dish row too little width for its photo. */
export function useIsNarrowLayout(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_REGULAR_WIDTH;
}
