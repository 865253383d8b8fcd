import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { DiscardGuard } from '../../components/DiscardGuard';
import { Screen, ScreenHeader } from '../../components/ui';
import { translate } from '../../locales';
import { PlanFooter } from './PlanFooter';
import { PlanHeading } from './PlanHeading';
import { PlanMenu } from './PlanMenu';
import { RecurrenceChip } from './RecurrenceChip';
import { StepList } from './StepList';
import { usePlanEditor, type PlanEditorOptions } from './usePlanEditor';

type PlanViewProps = PlanEditorOptions & { roomName: string };

export function PlanView({ roomName, ...editorOptions }: PlanViewProps): ReactElement {
  const navigation = useNavigation();
  const editor = usePlanEditor(editorOptions);
  const { plan, initialTitle } = editorOptions;

  return (
    <Screen
      isScrollable={false}
      contentStyle={styles.content}
      header={
        <ScreenHeader
          title={plan?.origin === 'starter' ? translate('starterPlans.label') : undefined}
          onBack={navigation.goBack}
          trailing={plan && <PlanMenu plan={plan} />}
        />
      }
      footer={plan && <PlanFooter key={plan.id} plan={plan} roomName={roomName} />}
    >
      <StepList
        editor={editor}
        header={
          <>
            <PlanHeading editor={editor} roomName={roomName} />
            {plan && <RecurrenceChip plan={plan} />}
          </>
        }
      />
      <DiscardGuard hasUnsavedChanges={plan === null && editor.title !== initialTitle} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  // The rows carry the side inset, so the list does not clip a row that scales during a drag.
  content: { paddingHorizontal: 0 },
});
