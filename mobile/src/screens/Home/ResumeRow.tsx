import type { ReactElement } from 'react';

import { useSessionLauncher } from '../../components/session/SessionLauncherProvider';
import { Button, ListRow, RowIcon } from '../../components/ui';
import type { Session } from '../../db/sessions';
import { translate } from '../../locales';

type ResumeRowProps = { session: Session };

export function ResumeRow({ session }: ResumeRowProps): ReactElement {
  const { resumeSession } = useSessionLauncher();

  return (
    <ListRow
      leading={<RowIcon name="play-outline" />}
      title={session.planTitle}
      subtitle={translate('home.resumePrompt')}
      trailing={
        <Button
          label={translate('home.resume')}
          variant="secondary"
          size="small"
          onPress={() => resumeSession(session.id)}
        />
      }
    />
  );
}
