import { useWindowDimensions } from 'react-native';

const MIN_LARGE_FONT_SCALE = 1.5;
const MIN_REGULAR_WINDOW_HEIGHT = 700;

/** True at text sizes where side-by-side layouts stack and decoration gives way to text. */
export function useIsLargeText(): boolean {
  return useWindowDimensions().fontScale >= MIN_LARGE_FONT_SCALE;
}

export function useIsShortWindow(): boolean {
  return useWindowDimensions().height < MIN_REGULAR_WINDOW_HEIGHT;
}
