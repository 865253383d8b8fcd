import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import { Chip } from './Chip';
import type { ChoiceProps } from './choice';

type ChipGroupProps<Value> = ChoiceProps<Value> & {
  /** One line that scrolls to the screen's edges, instead of wrapping. */
  isScrollable?: boolean;
  /** Rendered after the options, for an action chip. */
  trailing?: ReactNode;
};

export function ChipGroup<Value extends string | number | null>({
  label,
  options,
  value,
  onChange,
  isScrollable = false,
  trailing,
}: ChipGroupProps<Value>): ReactElement {
  const group = (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.group, isScrollable ? styles.singleLine : styles.wrapped]}
    >
      {options.map((option) => (
        <Chip
          key={String(option.value)}
          label={option.label}
          icon={option.icon}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
      {trailing}
    </View>
  );

  if (!isScrollable) return group;

  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.scrollView}
    >
      {group}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', gap: spacing.xs, paddingVertical: spacing.xxs },
  wrapped: { flexWrap: 'wrap' },
  singleLine: { paddingHorizontal: spacing.screenInset },
  scrollView: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.screenInset },
});
