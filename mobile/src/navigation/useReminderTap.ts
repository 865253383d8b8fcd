import { useEffect } from 'react';

import { useServices } from '../context/ServicesContext';
import type { StackScreenProps } from './routes';

/** Opens the suggestion when a reminder is tapped. A session in progress stays on the screen. */
export function useReminderTap(navigation: StackScreenProps<'Tabs'>['navigation']): void {
  const { reminders } = useServices();

  useEffect(
    () =>
      reminders.subscribeToTaps(() => {
        if (navigation.getState().routes.some(({ name }) => name === 'Session')) return;
        navigation.popTo('Tabs', { screen: 'Home', params: { isSuggestionOpen: true } });
      }),
    [navigation, reminders],
  );
}
