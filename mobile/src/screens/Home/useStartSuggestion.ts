import { useNavigation } from '@react-navigation/native';

import { useSessionLauncher } from '../../components/session/SessionLauncherProvider';
import type { Suggestion } from '../../domain/suggestion';

/** Returns a function that starts a suggestion, or opens Describe Chore if there is none. */
export function useStartSuggestion(): (suggestion: Suggestion | undefined) => Promise<void> {
  const navigation = useNavigation();
  const { launchSession } = useSessionLauncher();

  return async (suggestion) => {
    if (suggestion) await launchSession(suggestion.source);
    else navigation.navigate('DescribeChore');
  };
}
