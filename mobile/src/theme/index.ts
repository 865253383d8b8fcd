export type { Colors } from './colors';
export { radii, sizes, spacing } from './layout';
export { motion } from './motion';
export { type Appearance, ThemeProvider, useTheme } from './ThemeProvider';
export { FONT_ASSETS, type TextVariant, typography } from './typography';
export { useContentWidth, useIsLargeText, useIsShortWindow } from './windowSize';
