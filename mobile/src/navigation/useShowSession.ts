import { CommonActions, NavigationContainerRefContext } from '@react-navigation/native';
import { use } from 'react';

/** Opens a session directly above the tabs, so leaving it never returns to a finished form. */
export function useShowSession(): (sessionId: string) => void {
  const container = use(NavigationContainerRefContext);
  if (!container) throw new Error('useShowSession requires a NavigationContainer ancestor');

  // The callback form of `dispatch` receives the focused navigator state, which can be the tabs.
  return (sessionId) =>
    container.dispatch(
      CommonActions.reset({
        index: 1,
        routes: [
          ...(container.getRootState()?.routes.slice(0, 1) ?? []),
          { key: `Session-${sessionId}`, name: 'Session', params: { sessionId } },
        ],
      } as Parameters<typeof CommonActions.reset>[0]),
    );
}
