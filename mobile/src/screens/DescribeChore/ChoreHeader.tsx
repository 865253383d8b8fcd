import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton, Text } from '../../components/ui';
import { translate } from '../../locales';
import { spacing, typography } from '../../theme';

type ChoreHeaderProps = { onClose: () => void };

/** Keeps the title on one line at a width of 375, where the keyboard leaves little height. */
const TITLE_SCALE = 0.9;

export function ChoreHeader({ onClose }: ChoreHeaderProps): ReactElement {
  return (
    <View style={styles.header}>
      <Text variant="title" style={styles.title}>
        {translate('generation.title')}
      </Text>
      <IconButton icon="close" label={translate('common.close')} onPress={onClose} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xxs,
    paddingTop: spacing.xxs,
    paddingBottom: spacing.xs,
  },
  title: { flex: 1, fontSize: typography.title.fontSize * TITLE_SCALE },
});
