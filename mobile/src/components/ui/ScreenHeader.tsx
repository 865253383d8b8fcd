import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { translate } from '../../locales';
import { sizes, spacing } from '../../theme';
import { IconButton } from './IconButton';
import { Text } from './Text';
import type { PressHandler } from './Touchable';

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
            <Text variant="rowStrong" role="heading" numberOfLines={1} style={styles.centerTitle}>
              {title}
            </Text>
          ) : null}
          <View style={[styles.side, styles.trailing]}>{trailing}</View>
        </View>
      ) : (
        <View style={styles.row}>
          <Text variant="title" style={styles.largeTitle}>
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
});
