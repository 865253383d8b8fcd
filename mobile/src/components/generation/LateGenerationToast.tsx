import { StackActions, useNavigation } from '@react-navigation/native';

import { useLateGenerationOutcome } from '../../hooks/generation';
import { translate } from '../../locales';
import { useToast } from '../ui';

/** Reports the outcome of a generation that was cancelled, timed out or interrupted. */
export function LateGenerationToast(): null {
  const navigation = useNavigation();
  const showToast = useToast();

  useLateGenerationOutcome((outcome) => {
    if (outcome.status !== 'stored') {
      showToast(translate('generation.late.refused'));
      return;
    }
    const { planId, title, isReplacement } = outcome;
    const key = isReplacement ? 'generation.late.replacement' : 'generation.late.draft';
    const action = {
      label: translate('generation.late.view'),
      onPress: () => navigation.dispatch(StackActions.push('PlanPreview', { planId })),
    };
    const isInSession = navigation.getState()?.routes.at(-1)?.name === 'Session';
    showToast(translate(key, { title }), isInSession ? undefined : { action });
  });

  return null;
}
