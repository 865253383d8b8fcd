import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip, ChipGroup, Sheet, Text } from '../../components/ui';
import { useErrorToast } from '../../components/useErrorToast';
import type { Plan } from '../../db/plans';
import { isRecurrenceDays, RECURRENCE_DAYS } from '../../domain/recurrence';
import { useUpdatePlan } from '../../hooks/plans';
import { useSheetState } from '../../hooks/useSheetState';
import { translate } from '../../locales';
import { spacing } from '../../theme';

type RecurrenceChipProps = { plan: Plan };

export function RecurrenceChip({ plan }: RecurrenceChipProps): ReactElement {
  const updatePlan = useUpdatePlan();
  const runWithErrorToast = useErrorToast();
  const sheet = useSheetState();
  const labelKey = isRecurrenceDays(plan.recurrenceDays)
    ? (`recurrence.labels.${plan.recurrenceDays}` as const)
    : 'recurrence.add';

  function saveRecurrence(recurrenceDays: number | null): Promise<void> {
    // Drafts are never suggested, so setting an interval also saves the plan.
    const isDraft = plan.isDraft && recurrenceDays === null;
    sheet.close();
    return runWithErrorToast(() => updatePlan(plan.id, { recurrenceDays, isDraft }));
  }

  return (
    <View style={styles.row}>
      <Chip icon="repeat" label={translate(labelKey)} onPress={sheet.open} />
      <Sheet isOpen={sheet.isOpen} onClose={sheet.close} title={translate('recurrence.title')}>
        <Text tone="secondary">{translate('recurrence.message')}</Text>
        <ChipGroup<number | null>
          label={translate('recurrence.add')}
          options={[
            { value: null, label: translate('recurrence.none') },
            ...RECURRENCE_DAYS.map((value) => ({
              value,
              label: translate(`recurrence.options.${value}`),
            })),
          ]}
          value={plan.recurrenceDays}
          onChange={saveRecurrence}
        />
      </Sheet>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', paddingBottom: spacing.xs },
});
