import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  ScrollView,
  type StyleProp,
  StyleSheet,
  View,
  type ViewStyle,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { sizes, spacing, useTheme } from '../../theme';
import { useBottomInset, useTabBarInset } from './insets';

type ScreenProps = {
  children: ReactNode;
  header?: ReactNode;
  /** Pinned below the body and above the keyboard. */
  footer?: ReactNode;
  /** Pass false when the body is a list or sizes itself to the available height. */
  isScrollable?: boolean;
  /** A fixed body extends under the tab bar, and pads itself with `useTabBarInset`. */
  hasTabBar?: boolean;
  hasGradient?: boolean;
  contentStyle?: StyleProp<ViewStyle>;
};

export function Screen({
  children,
  header,
  footer,
  isScrollable = true,
  hasTabBar = false,
  hasGradient = false,
  contentStyle,
}: ScreenProps): ReactElement {
  const { colors } = useTheme();
  const { top, left, right } = useSafeAreaInsets();
  const safeBottomInset = useBottomInset();
  const tabBarInset = useTabBarInset();
  const bottomInset = hasTabBar ? tabBarInset : safeBottomInset;
  const scrollPadding = { paddingBottom: footer ? spacing.md : bottomInset };
  const fixedPadding = { paddingBottom: footer || hasTabBar ? 0 : bottomInset };
  const safeAreaPadding = {
    paddingTop: Math.max(top, spacing.sm),
    paddingLeft: left,
    paddingRight: right,
  };

  return (
    <View style={[styles.fill, safeAreaPadding, { backgroundColor: colors.background }]}>
      {hasGradient && (
        <LinearGradient
          colors={[colors.background, colors.gradientTint, colors.background]}
          locations={[0.05, 0.36, 0.7]}
          style={StyleSheet.absoluteFill}
        />
      )}
      {/* Edge-to-edge Android does not resize the window, so both platforms need the padding. */}
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={spacing.sm - bottomInset}
        style={styles.fill}
      >
        {header && <View style={styles.column}>{header}</View>}
        {isScrollable ? (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[
              styles.column,
              styles.scrollContent,
              scrollPadding,
              contentStyle,
            ]}
          >
            {children}
          </ScrollView>
        ) : (
          <View style={[styles.column, styles.fill, fixedPadding, contentStyle]}>{children}</View>
        )}
        {footer && (
          <View style={[styles.column, styles.footer, { paddingBottom: bottomInset }]}>
            {footer}
          </View>
        )}
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  column: {
    width: '100%',
    maxWidth: sizes.maxContentWidth,
    alignSelf: 'center',
    paddingHorizontal: spacing.screenInset,
  },
  scrollContent: { flexGrow: 1 },
  footer: { gap: spacing.xs, paddingTop: spacing.xs },
});
