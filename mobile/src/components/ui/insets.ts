import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { sizes, spacing } from '../../theme';

/** Distance from the bottom of the window to a footer or the tab bar. */
export function useBottomInset(): number {
  return Math.max(useSafeAreaInsets().bottom, spacing.md);
}

/** Bottom padding that lets the content of a tab screen clear the floating tab bar. */
export function useTabBarInset(): number {
  return useBottomInset() + sizes.tabBar + spacing.sm;
}
