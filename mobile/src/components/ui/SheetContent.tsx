import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing, useTheme } from '../../theme';
import { FOOTER_FADE_HEIGHT, FooterFade } from './FooterFade';
import { useBottomInset } from './insets';
import { IsInSheetContext } from './sheetContext';
import { Text } from './Text';
import { getTitleVariant } from './titleVariant';

export type SheetContentProps = {
  title: string;
  children?: ReactNode;
  /** Pinned below the scrolling content and above the keyboard. */
  footer?: ReactNode;
};

export function SheetContent({ title, children, footer }: SheetContentProps): ReactElement {
  const { colors } = useTheme();
  const bottomInset = useBottomInset();
  const [footerHeight, setFooterHeight] = useState(0);

  // Dynamic sizing measures only the scroll content, so the footer overlaps a spacer of its own height.
  return (
    <IsInSheetContext value>
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <View style={styles.content}>
          <Text variant={getTitleVariant(title)}>{title}</Text>
          {children}
        </View>
        <View style={{ height: footer ? footerHeight + FOOTER_FADE_HEIGHT : bottomInset }} />
      </BottomSheetScrollView>
      {footer && (
        <View
          onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
          style={[
            styles.footer,
            { marginTop: -footerHeight, paddingBottom: bottomInset, backgroundColor: colors.sheet },
          ]}
        >
          <FooterFade color={colors.sheet} />
          {footer}
        </View>
      )}
    </IsInSheetContext>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.sm, paddingHorizontal: spacing.screenInset, paddingTop: spacing.xxs },
  footer: { gap: spacing.xs, paddingHorizontal: spacing.screenInset, paddingTop: spacing.xxs },
});
