import type { ReactElement } from 'react';

import { translate } from '../../locales';
import { Companion } from '../companion';
import { EmptyState, Screen, useAnnouncement } from '../ui';

type SessionEndingProps = { reason: 'skipped' | 'expired' | 'deleted'; onLeave: () => void };

const COMPANION_SIZE = 160;

/** The screen of a session that ended without counting. */
export function SessionEnding({ reason, onLeave }: SessionEndingProps): ReactElement {
  const title = translate(`session.endings.${reason}.title`);
  useAnnouncement(title);

  return (
    <Screen hasGradient>
      <EmptyState
        illustration={<Companion pose="idle" size={COMPANION_SIZE} />}
        title={title}
        message={translate(`session.endings.${reason}.message`)}
        action={{ label: translate('session.goHome'), onPress: onLeave }}
      />
    </Screen>
  );
}
