import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SectionHeader, SegmentedControl, Text, type ChoiceOption } from '../../components/ui';
import { useErrorToast } from '../../components/useErrorToast';
import { spacing } from '../../theme';

type ChoiceSectionProps<Value> = {
  title: string;
  options: ChoiceOption<Value>[];
  value: Value;
  hint?: string;
  /** A rejection shows as a toast. */
  onChange: (value: Value) => Promise<void>;
};

export function ChoiceSection<Value extends string>({
  title,
  options,
  value,
  hint,
  onChange,
}: ChoiceSectionProps<Value>): ReactElement {
  const runWithErrorToast = useErrorToast();

  return (
    <View style={styles.section}>
      <SectionHeader title={title} />
      <SegmentedControl
        label={title}
        options={options}
        value={value}
        onChange={(nextValue) => void runWithErrorToast(() => onChange(nextValue))}
      />
      {hint !== undefined && <Text variant="secondary">{hint}</Text>}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.xs },
});
