import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { translate } from '../../locales';
import { sizes, spacing, useIsLargeText } from '../../theme';
import { IconButton } from './IconButton';
import { Text } from './Text';
import type { PressHandler } from './Touchable';

const MAX_CENTER_TITLE_FONT_SCALE = 1.5;

type ScreenHeaderProps = {
  /** Large and left-aligned; small and centred when `onBack` or `onClose` is set. */
  title?: string;
  subtitle?: string;
  onBack?: PressHandler;
  onClose?: PressHandler;
  closeLabel?: string;
  trailing?: ReactNode;
};

export function ScreenHeader({
  title,
  subtitle,
  onBack,
  onClose,
  closeLabel = translate('common.close'),
  trailing,
}: ScreenHeaderProps): ReactElement {
  const isLargeText = useIsLargeText();
  const hasLeadingButton = Boolean(onBack ?? onClose);

  return (
    <View style={styles.header}>
      {hasLeadingButton ? (
        <View style={styles.row}>
          <View style={styles.side}>
            {onBack && (
              <IconButton icon="chevron-back" label={translate('common.back')} onPress={onBack} />
            )}
            {onClose && <IconButton icon="close" label={closeLabel} onPress={onClose} />}
          </View>
          {title ? (
            <Text
              variant="rowStrong"
              role="heading"
              numberOfLines={1}
              maxFontSizeMultiplier={MAX_CENTER_TITLE_FONT_SCALE}
              style={styles.centerTitle}
            >
              {title}
            </Text>
          ) : null}
          <View style={[styles.side, styles.trailing]}>{trailing}</View>
        </View>
      ) : (
        <View style={[styles.row, isLargeText && styles.wrappingRow]}>
          <Text variant="title" style={[styles.largeTitle, isLargeText && styles.wideTitle]}>
            {title}
          </Text>
          {trailing}
        </View>
      )}
      {subtitle ? (
        <Text tone="secondary" align={hasLeadingButton ? 'center' : undefined}>
          {subtitle}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: spacing.xxs, paddingBottom: spacing.xs },
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
  },
  side: { flex: 1, minWidth: sizes.touchTarget, flexDirection: 'row', gap: spacing.xs },
  trailing: { justifyContent: 'flex-end' },
  centerTitle: { flexShrink: 1 },
  largeTitle: { flex: 1 },
  // A wide `trailing` moves below the title, which would otherwise break inside a word.
  wrappingRow: { flexWrap: 'wrap' },
  wideTitle: { minWidth: '58%' },
});
