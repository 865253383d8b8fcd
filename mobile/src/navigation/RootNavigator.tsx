import type { InitialState } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';

import { FailureScreen } from '../components/FailureScreen';
import { LateGenerationToast } from '../components/generation/LateGenerationToast';
import { SessionLauncherProvider } from '../components/session/SessionLauncherProvider';
import { AccountProvider } from '../context/AccountProvider';
import { useAuthController, useAuthState } from '../context/AuthProvider';
import { translate } from '../locales';
import { AuthStack } from './AuthStack';
import { MainStack } from './MainStack';
import { ThemedNavigationContainer } from './ThemedNavigationContainer';

function getInitialState(sessionId: string | null): InitialState | undefined {
  if (sessionId === null) return undefined;
  return { routes: [{ name: 'Tabs' }, { name: 'Session', params: { sessionId } }] };
}

type RootNavigatorProps = { shouldRestoreSession: boolean; overlay: ReactNode };

export function RootNavigator({
  shouldRestoreSession,
  overlay,
}: RootNavigatorProps): ReactElement | null {
  const authState = useAuthState();
  const { restore } = useAuthController();

  switch (authState.status) {
    case 'loading':
      return null;
    case 'failed':
      return (
        <FailureScreen
          title={translate('errors.openFailedTitle')}
          message={translate('errors.openFailedMessage')}
          action={{ label: translate('common.tryAgain'), onPress: restore }}
        />
      );
    case 'signedOut':
      return (
        <ThemedNavigationContainer>
          <AuthStack />
          {overlay}
        </ThemedNavigationContainer>
      );
    case 'signedIn': {
      const { scope, interruptedSessionId } = authState;
      const initialState = getInitialState(shouldRestoreSession ? interruptedSessionId : null);
      return (
        <AccountProvider key={scope.accountId} scope={scope}>
          <ThemedNavigationContainer initialState={initialState}>
            <SessionLauncherProvider>
              <MainStack />
              <LateGenerationToast />
              {overlay}
            </SessionLauncherProvider>
          </ThemedNavigationContainer>
        </AccountProvider>
      );
    }
  }
}
