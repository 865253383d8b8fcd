import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing, useIsLargeText, useTheme } from '../../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { type PressHandler, Touchable } from './Touchable';

type ListRowProps = {
  title: string;
  subtitle?: string;
  /** A third line, in the accent colour. */
  caption?: string;
  value?: string;
  icon?: IconName;
  leading?: ReactNode;
  /** A sibling of the row's button, so screen readers reach a control placed here. */
  trailing?: ReactNode;
  onPress?: PressHandler;
  /** `accent` for an action row, `error` for a destructive one. */
  tone?: 'primary' | 'accent' | 'error';
  isStrong?: boolean;
  hasChevron?: boolean;
  hasSeparator?: boolean;
  /** Defaults to title, subtitle, caption and value, joined with commas. */
  accessibilityLabel?: string;
};

export function ListRow({
  title,
  subtitle,
  caption,
  value,
  icon,
  leading,
  trailing,
  onPress,
  tone = 'primary',
  isStrong = false,
  hasChevron = false,
  hasSeparator = false,
  accessibilityLabel = [title, subtitle, caption, value].filter(Boolean).join(', '),
}: ListRowProps): ReactElement {
  const { colors } = useTheme();
  const isLargeText = useIsLargeText();
  const contentStyle = [styles.content, isLargeText && styles.wideContent];
  const content = (
    <>
      {icon && <Icon name={icon} tone={tone === 'primary' ? 'secondary' : tone} />}
      {leading}
      <View style={styles.labels}>
        <Text variant={isStrong ? 'rowStrong' : 'row'} tone={tone}>
          {title}
        </Text>
        {subtitle ? <Text variant="secondary">{subtitle}</Text> : null}
        {value && isLargeText ? <Text tone="secondary">{value}</Text> : null}
        {caption ? (
          <Text variant="caption" tone="accent">
            {caption}
          </Text>
        ) : null}
      </View>
      {value && !isLargeText ? (
        <Text tone="secondary" align="right" style={styles.value}>
          {value}
        </Text>
      ) : null}
      {hasChevron && !isLargeText && (
        <Icon name="chevron-forward" size={sizes.iconSmall} tone="secondary" />
      )}
    </>
  );

  return (
    <View
      style={[
        styles.row,
        isLargeText && styles.wrappingRow,
        hasSeparator && styles.separator,
        { borderColor: colors.separator },
      ]}
    >
      {onPress ? (
        <Touchable aria-label={accessibilityLabel} onPress={onPress} style={contentStyle}>
          {content}
        </Touchable>
      ) : (
        <View accessible aria-label={accessibilityLabel} style={contentStyle}>
          {content}
        </View>
      )}
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  separator: { borderBottomWidth: 1 },
  content: {
    flex: 1,
    minHeight: sizes.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.xs,
  },
  // With large text, a `trailing` wider than a switch moves below the labels.
  wrappingRow: {
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    rowGap: 0,
    paddingBottom: spacing.xs,
  },
  wideContent: { minWidth: '78%' },
  labels: { flex: 1 },
  value: { maxWidth: '50%' },
});
