import type { ReactElement } from 'react';

import { RowActions } from '../../components/RowActions';
import { useSessionLauncher } from '../../components/session/SessionLauncherProvider';
import { ListRow, RowIcon } from '../../components/ui';
import { useErrorToast } from '../../components/useErrorToast';
import type { Session } from '../../db/sessions';
import { useDismissRemainderOffer } from '../../hooks/sessions';
import { translate } from '../../locales';

type RemainderOfferRowProps = { session: Session };

export function RemainderOfferRow({ session }: RemainderOfferRowProps): ReactElement {
  const { launchSession } = useSessionLauncher();
  const dismissOffer = useDismissRemainderOffer();
  const runWithErrorToast = useErrorToast();
  const count = session.steps.length - session.outcomes.length;

  return (
    <ListRow
      leading={<RowIcon name="flag-outline" />}
      title={session.planTitle}
      subtitle={translate('home.remainderPrompt', { count })}
      trailing={
        <RowActions
          start={{
            planTitle: session.planTitle,
            accessibilityLabel: translate('home.remainderStart', { title: session.planTitle }),
            onPress: () => launchSession({ type: 'remainder', sessionId: session.id }),
          }}
          secondaryAction={{
            icon: 'close',
            label: translate('home.remainderDismiss'),
            onPress: () => runWithErrorToast(dismissOffer),
          }}
        />
      }
    />
  );
}
