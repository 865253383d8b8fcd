import { StackActions, useNavigation } from '@react-navigation/native';

import { useLateGenerationOutcome } from '../../hooks/generation';
import { translate } from '../../locales';
import { useToast } from '../ui';

/** Reports the outcome of a generation that was cancelled, timed out or interrupted. */
export function LateGenerationToast(): null {
  const navigation = useNavigation();
  const showToast = useToast();

  function showPlan(planId: string): void {
    const { name, params = {} } = navigation.getState()?.routes.at(-1) ?? {};
    const isShown = name === 'PlanPreview' && 'planId' in params && params.planId === planId;
    if (!isShown) navigation.dispatch(StackActions.push('PlanPreview', { planId }));
  }

  useLateGenerationOutcome((outcome) => {
    if (outcome.status !== 'stored') {
      showToast(translate('generation.late.refused'));
      return;
    }
    const { planId, title, isReplacement } = outcome;
    const key = isReplacement ? 'generation.late.replacement' : 'generation.late.draft';
    const action = {
      label: translate('generation.late.view'),
      onPress: () => showPlan(planId),
    };
    const isInSession = navigation.getState()?.routes.at(-1)?.name === 'Session';
    showToast(translate(key, { title }), isInSession ? undefined : { action });
  });

  return null;
}
