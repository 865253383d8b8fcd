import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { preventOrphan } from '../../locales/format';
import { radii, spacing, useTheme } from '../../theme';
import { Text } from './Text';

type SpeechBubbleProps = {
  text: string;
  /** The speaker's illustration, on the side of the bubble's square corner. */
  leading?: ReactNode;
};

export function SpeechBubble({ text, leading }: SpeechBubbleProps): ReactElement {
  const { colors } = useTheme();

  return (
    <View style={styles.row}>
      {leading}
      <View style={[styles.bubble, { backgroundColor: colors.surface }]}>
        <Text>{preventOrphan(text)}</Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
  bubble: {
    flexShrink: 1,
    alignSelf: 'center',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.card,
    borderBottomLeftRadius: spacing.xxs,
  },
});
