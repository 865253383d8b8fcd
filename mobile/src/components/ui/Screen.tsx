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

import { sizes, spacing, useIsLargeText, useTheme } from '../../theme';
import { FOOTER_FADE_HEIGHT, FooterFade } from './FooterFade';
import { useBottomInset, useTabBarInset } from './insets';

type ScreenProps = {
  children: ReactNode;
  header?: ReactNode;
  /** Pinned below the body and above the keyboard. */
  footer?: ReactNode;
  /** For a footer with running text, which scrolls with the body when text is large. */
  hasFooterText?: boolean;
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
  hasFooterText = false,
  isScrollable = true,
  hasTabBar = false,
  hasGradient = false,
  contentStyle,
}: ScreenProps): ReactElement {
  const { colors } = useTheme();
  const { top, left, right } = useSafeAreaInsets();
  const isLargeText = useIsLargeText();
  const safeBottomInset = useBottomInset();
  const tabBarInset = useTabBarInset();
  const bottomInset = hasTabBar ? tabBarInset : safeBottomInset;
  const scrollPadding = { paddingBottom: footer ? FOOTER_FADE_HEIGHT : bottomInset };
  const fixedPadding = { paddingBottom: footer || hasTabBar ? 0 : bottomInset };
  const safeAreaPadding = {
    paddingTop: Math.max(top, spacing.sm),
    paddingLeft: left,
    paddingRight: right,
  };
  // With large text, pinned parts would leave the body only a few lines.
  const isHeaderInline = isLargeText && isScrollable && hasTabBar;
  const isFooterInline = isLargeText && isScrollable && hasFooterText;
  const headerView = header && <View style={styles.column}>{header}</View>;
  const footerView = footer && (
    <View style={[styles.column, styles.footer, { paddingBottom: bottomInset }]}>
      {!hasGradient && <FooterFade color={colors.background} />}
      {footer}
    </View>
  );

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
        {!isHeaderInline && headerView}
        {isScrollable ? (
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.grow}>
            {isHeaderInline && headerView}
            <View style={[styles.column, styles.grow, scrollPadding, contentStyle]}>
              {children}
            </View>
            {isFooterInline && footerView}
          </ScrollView>
        ) : (
          <View style={[styles.column, styles.fill, fixedPadding, contentStyle]}>{children}</View>
        )}
        {!isFooterInline && footerView}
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
  grow: { flexGrow: 1 },
  footer: { gap: spacing.xs, paddingTop: spacing.xxs },
});
