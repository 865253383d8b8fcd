import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState, type ComponentProps, type ReactElement } from 'react';

import { DiscardSheet } from './ui';

type DiscardGuardProps = { hasUnsavedChanges: boolean } & Partial<
  Pick<
    ComponentProps<typeof DiscardSheet>,
    'title' | 'message' | 'confirmLabel' | 'cancelLabel' | 'isDestructive'
  >
>;

const BACK_ACTION_TYPES = ['GO_BACK', 'POP'];

/** Asks before Close, a back swipe or Android's back button removes the screen. */
export function DiscardGuard({
  hasUnsavedChanges,
  ...sheetProps
}: DiscardGuardProps): ReactElement {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(hasUnsavedChanges, ({ data: { action } }) => {
    if (BACK_ACTION_TYPES.includes(action.type)) setBlockedAction(action);
    else navigation.dispatch(action);
  });

  function leaveScreen(): void {
    setBlockedAction(null);
    if (blockedAction) navigation.dispatch(blockedAction);
  }

  return (
    <DiscardSheet
      isOpen={blockedAction !== null}
      onClose={() => setBlockedAction(null)}
      onConfirm={leaveScreen}
      {...sheetProps}
    />
  );
}
