import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { CompanionMessage } from '../../components/companion';
import { BrowseStartersRow } from '../../components/starterPlans/BrowseStartersRow';
import { Button, SectionHeader, Text } from '../../components/ui';
import type { PlanSummary } from '../../db/plans';
import { translate } from '../../locales';
import { spacing } from '../../theme';
import { PlanRow } from './PlanRow';
import { StarterSection } from './StarterSection';

type PlanSectionsProps = { roomId: string; plans: readonly PlanSummary[] };

function renderPlanRows(plans: readonly PlanSummary[]): ReactElement[] {
  return plans.map((plan) => <PlanRow key={plan.id} plan={plan} />);
}

export function PlanSections({ roomId, plans }: PlanSectionsProps): ReactElement {
  const navigation = useNavigation();
  const savedPlans = plans.filter((plan) => !plan.isDraft);
  const drafts = plans.filter((plan) => plan.isDraft);
  const newChoreAction = {
    label: translate('roomDetail.newChore'),
    onPress: () => navigation.navigate('DescribeChore', { roomId }),
  };

  if (plans.length === 0) {
    return (
      <>
        <View style={styles.empty}>
          <CompanionMessage pose="wave" message={translate('roomDetail.noPlans')} />
          <Button {...newChoreAction} icon="add" />
        </View>
        <StarterSection roomId={roomId} />
      </>
    );
  }

  return (
    <>
      <SectionHeader
        title={translate('roomDetail.plans')}
        trailing={<Button {...newChoreAction} icon="add" variant="text" size="small" />}
      />
      {renderPlanRows(savedPlans)}
      {savedPlans.length === 0 && (
        <Text tone="secondary">{translate('roomDetail.onlyDrafts')}</Text>
      )}
      {drafts.length > 0 && <SectionHeader title={translate('roomDetail.drafts')} />}
      {renderPlanRows(drafts)}
      <BrowseStartersRow roomId={roomId} />
    </>
  );
}

const styles = StyleSheet.create({
  empty: { gap: spacing.sm, paddingTop: spacing.md },
});
