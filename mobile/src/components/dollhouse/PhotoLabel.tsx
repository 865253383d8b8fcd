import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { PhotoSlot } from '../../domain/photo';
import { translate } from '../../locales';
import { radii, spacing, useTheme } from '../../theme';
import { Text } from '../ui/Text';

type PhotoLabelProps = { slot: PhotoSlot };

const MAX_FONT_SCALE = 1.3;

/** "Before" or "After", in a bottom corner of its parent. */
export function PhotoLabel({ slot }: PhotoLabelProps): ReactElement {
  const { colors } = useTheme();
  const labelColors = { backgroundColor: colors.photoLabel, color: colors.onPhotoLabel };

  return (
    <Text
      aria-hidden
      variant="buttonSmall"
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[styles.label, labelColors, styles[slot]]}
    >
      {translate(`dollhouse.${slot}`)}
    </Text>
  );
}

const styles = StyleSheet.create({
  label: {
    position: 'absolute',
    bottom: spacing.sm,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xxs,
    borderRadius: radii.full,
    overflow: 'hidden',
  },
  before: { left: spacing.sm },
  after: { right: spacing.sm },
});
