import { useWindowDimensions } from 'react-native';

const MIN_LARGE_FONT_SCALE = 1.5;

/** Returns true when the system's font scale requires stacked layouts instead of rows. */
export function useIsLargeText(): boolean {
  return useWindowDimensions().fontScale >= MIN_LARGE_FONT_SCALE;
}
