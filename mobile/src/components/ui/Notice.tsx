import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, spacing, useIsLargeText, useTheme } from '../../theme';
import type { Action } from './action';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

type NoticeProps = { message: string; icon?: IconName; action?: Action };

export function Notice({
  message,
  icon = 'information-circle-outline',
  action,
}: NoticeProps): ReactElement {
  const { colors } = useTheme();
  const isLargeText = useIsLargeText();
  useAnnouncement(message);

  return (
    <View style={[styles.notice, { backgroundColor: colors.surface }]}>
      {!isLargeText && <Icon name={icon} tone="accent" />}
      <View style={styles.content}>
        <Text role="alert">{message}</Text>
        {action && <Button {...action} variant="text" size="small" style={styles.action} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.field,
  },
  content: { flex: 1 },
  action: { alignSelf: 'flex-start', marginBottom: -spacing.xs },
});
