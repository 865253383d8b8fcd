import { useState, type ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import ReorderableList from 'react-native-reorderable-list';

import { Icon, ListRow, Text, useToast } from '../../components/ui';
import { useErrorToast } from '../../components/useErrorToast';
import { LIMITS } from '../../domain/limits';
import type { Step } from '../../domain/plan';
import { useSheetState } from '../../hooks/useSheetState';
import { translate } from '../../locales';
import { spacing } from '../../theme';
import { StepControls } from './StepControls';
import { StepRow } from './StepRow';
import { StepSheet } from './StepSheet';
import type { PlanEditor } from './usePlanEditor';

type StepListProps = { editor: PlanEditor; header: ReactElement };

/** Leaves horizontal movement to the navigator's back swipe. */
function createVerticalPanGesture(): PanGesture {
  // The list calls the builder API, but types its prop with a name that version 3 gave to the hook API.
  return Gesture.Pan().activeOffsetY([-spacing.xxs, spacing.xxs]) as unknown as PanGesture;
}

export function StepList({ editor: { steps, editSteps }, header }: StepListProps): ReactElement {
  const showToast = useToast();
  const runWithErrorToast = useErrorToast();
  const sheet = useSheetState();
  const [selection, setSelection] = useState<{ index: number; step?: Step }>({ index: 0 });
  const [panGesture] = useState(createVerticalPanGesture);
  const { index, step } = selection;
  const limitMessage = translate('planPreview.stepLimit', LIMITS.stepCount);

  function openSheet(stepIndex: number): void {
    setSelection({ index: stepIndex, step: steps[stepIndex] });
    sheet.open();
  }

  function moveStep(sourceIndex: number, targetIndex: number): Promise<void> {
    return runWithErrorToast(async () => {
      await editSteps({ type: 'move', index: sourceIndex, targetIndex });
      setSelection((current) => ({ ...current, index: targetIndex }));
      AccessibilityInfo.announceForAccessibility(
        translate('planPreview.step.moved', { number: targetIndex + 1 }),
      );
    });
  }

  async function restoreStep(deletedStep: Step): Promise<void> {
    try {
      await editSteps({ type: 'insert', index, step: deletedStep });
    } catch (error) {
      // Steps added since the deletion can have filled the plan.
      if (!(error instanceof RangeError)) throw error;
      showToast(limitMessage);
    }
  }

  function deleteStep(deletedStep: Step): Promise<void> {
    sheet.close();
    return runWithErrorToast(async () => {
      await editSteps({ type: 'delete', index });
      const onPress = (): Promise<void> => runWithErrorToast(() => restoreStep(deletedStep));
      const action = { label: translate('planPreview.step.undo'), onPress };
      showToast(translate('planPreview.step.deleted'), { action });
    });
  }

  const footer =
    steps.length < LIMITS.stepCount.max ? (
      <ListRow
        tone="accent"
        title={translate('planPreview.addStep')}
        leading={
          <View style={styles.addIcon}>
            <Icon name="add" tone="accent" />
          </View>
        }
        onPress={() => openSheet(steps.length)}
      />
    ) : (
      <Text variant="secondary" style={styles.limit}>
        {limitMessage}
      </Text>
    );

  return (
    <>
      <ReorderableList
        data={steps}
        keyExtractor={(_step, stepIndex) => String(stepIndex)}
        initialNumToRender={LIMITS.stepCount.max}
        renderItem={(row) => (
          <StepRow step={row.item} index={row.index} onPress={() => openSheet(row.index)} />
        )}
        onReorder={({ from, to }) => void moveStep(from, to)}
        panGesture={panGesture}
        ListHeaderComponent={header}
        ListHeaderComponentStyle={styles.inset}
        ListFooterComponent={footer}
        ListFooterComponentStyle={styles.inset}
      />
      <StepSheet
        key={sheet.key}
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        index={index}
        step={step}
        onSave={(values) => editSteps({ type: step ? 'update' : 'insert', index, step: values })}
      >
        {step && steps.length > LIMITS.stepCount.min && (
          <StepControls
            index={index}
            stepCount={steps.length}
            onMove={(targetIndex) => moveStep(index, targetIndex)}
            onDelete={() => deleteStep(step)}
          />
        )}
      </StepSheet>
    </>
  );
}

const styles = StyleSheet.create({
  inset: { paddingHorizontal: spacing.screenInset },
  addIcon: { width: spacing.xxl, alignItems: 'center' },
  limit: { paddingVertical: spacing.md },
});
