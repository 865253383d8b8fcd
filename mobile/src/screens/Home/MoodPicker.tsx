import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { MoodFace } from '../../components/companion';
import { Text, Touchable } from '../../components/ui';
import { MOODS, type Mood } from '../../domain/mood';
import { translate } from '../../locales';
import { radii, spacing, useTheme } from '../../theme';

type MoodPickerProps = { value: Mood | null; onChange: (mood: Mood) => void };

const FACE_SIZE = 56;
const MAX_FONT_SCALE = 1.15;

export function MoodPicker({ value, onChange }: MoodPickerProps): ReactElement {
  const { colors } = useTheme();
  const selectedStyle = { borderColor: colors.accent, backgroundColor: colors.surface };

  return (
    <View role="radiogroup" aria-label={translate('checkIn.moodLabel')} style={styles.group}>
      {MOODS.map((mood) => {
        const label = translate(`checkIn.moods.${mood}`);
        const isSelected = mood === value;
        return (
          <Touchable
            key={mood}
            role="radio"
            aria-label={label}
            aria-checked={isSelected}
            onPress={() => onChange(mood)}
            style={[styles.option, { borderColor: colors.sheet }, isSelected && selectedStyle]}
          >
            <MoodFace mood={mood} size={FACE_SIZE} />
            <Text
              variant="caption"
              tone={isSelected ? 'accent' : 'secondary'}
              numberOfLines={1}
              maxFontSizeMultiplier={MAX_FONT_SCALE}
              style={isSelected && styles.selectedLabel}
            >
              {label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row' },
  option: {
    flex: 1,
    alignItems: 'center',
    paddingTop: spacing.xxs,
    paddingBottom: spacing.xs,
    borderWidth: 2,
    borderRadius: radii.card,
  },
  selectedLabel: { fontWeight: '600' },
});
