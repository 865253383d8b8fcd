import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { preventOrphan } from '../../locales/format';
import { radii, spacing, useIsLargeText, useTheme } from '../../theme';
import { Text } from './Text';

type SpeechBubbleProps = {
  text: string;
  /** The speaker's illustration, on the side of the bubble's square corner. Omitted with large text. */
  leading?: ReactNode;
};

export function SpeechBubble({ text, leading }: SpeechBubbleProps): ReactElement {
  const { colors } = useTheme();
  const isLargeText = useIsLargeText();

  return (
    <View style={styles.row}>
      {!isLargeText && leading}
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
