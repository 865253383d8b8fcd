import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { useReorderableDrag } from 'react-native-reorderable-list';

import { StepNumber } from '../../components/generation/StepNumber';
import { Icon, ListRow } from '../../components/ui';
import type { Step } from '../../domain/plan';
import { translate } from '../../locales';
import { sizes, spacing, useTheme } from '../../theme';

type StepRowProps = { step: Step; index: number; onPress: () => void };

export function StepRow({
  step: { text, estMinutes },
  index,
  onPress,
}: StepRowProps): ReactElement {
  const { colors } = useTheme();
  const startDrag = useReorderableDrag();
  const minutes = translate('common.minutes', { count: estMinutes });

  // Screen readers skip the handle, and reorder with the buttons in the step's sheet.
  const handle = (
    <Pressable aria-hidden focusable={false} onPressIn={startDrag} style={styles.handle}>
      <Icon name="reorder-two-outline" tone="secondary" />
    </Pressable>
  );

  return (
    <View style={[styles.row, { backgroundColor: colors.background }]}>
      <ListRow
        title={text}
        subtitle={minutes}
        accessibilityLabel={translate('planPreview.step.label', {
          number: index + 1,
          text,
          minutes,
        })}
        leading={<StepNumber index={index} />}
        trailing={handle}
        onPress={onPress}
        hasSeparator
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.screenInset },
  handle: {
    width: sizes.touchTarget,
    marginLeft: -spacing.sm,
    alignSelf: 'stretch',
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
});
