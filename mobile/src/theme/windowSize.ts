import { useWindowDimensions } from 'react-native';

import { sizes, spacing } from './layout';

const MIN_LARGE_FONT_SCALE = 1.5;
const MIN_REGULAR_WINDOW_HEIGHT = 700;

/** True at text sizes where side-by-side layouts stack and decoration gives way to text. */
export function useIsLargeText(): boolean {
  return useWindowDimensions().fontScale >= MIN_LARGE_FONT_SCALE;
}

export function useIsShortWindow(): boolean {
  return useWindowDimensions().height < MIN_REGULAR_WINDOW_HEIGHT;
}

/** The width of the content column, without `inset` on each side. */
export function useContentWidth(inset: number = spacing.screenInset): number {
  return Math.min(useWindowDimensions().width, sizes.maxContentWidth) - 2 * inset;
}
