import type { ReactElement } from 'react';

import { useSessionLauncher } from '../../components/session/SessionLauncherProvider';
import { Button, ListRow } from '../../components/ui';
import type { Session } from '../../db/sessions';
import { translate } from '../../locales';
import { joinFacts } from '../../locales/format';

type ResumeRowProps = { session: Session };

export function ResumeRow({ session }: ResumeRowProps): ReactElement {
  const { resumeSession } = useSessionLauncher();
  const progress = translate('home.resumeStep', {
    stepNumber: session.outcomes.length + 1,
    stepCount: session.steps.length,
  });

  return (
    <ListRow
      title={translate('home.resumeTitle')}
      subtitle={joinFacts(session.planTitle, progress)}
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
