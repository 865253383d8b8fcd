import type { ReactElement } from 'react';

import { SignInRequiredNotice } from '../../components/account/SignInRequiredNotice';
import { Notice } from '../../components/ui';
import { getErrorMessage } from '../../errorMessage';
import { useQuota } from '../../hooks/account';
import type { Generation, GenerationFailure } from '../../hooks/generation';
import { translate, type MessageKey } from '../../locales';
import { formatDate } from '../../locales/format';

type GenerationNoticeProps = {
  generation: Generation;
  /** Shown when the model's output was invalid. */
  invalidOutputKey: MessageKey;
  onWriteManually: () => void;
};

/** Explains why generation is blocked or has failed. Renders nothing otherwise. */
export function GenerationNotice({
  generation: { blocker, failure },
  invalidOutputKey,
  onWriteManually,
}: GenerationNoticeProps): ReactElement | null {
  const date = formatDate(useQuota().resetsOn);
  const action = { label: translate('generation.writeManually'), onPress: onWriteManually };

  if (blocker === 'signInRequired') return <SignInRequiredNotice />;
  if (blocker !== null) {
    const icon = blocker === 'offline' ? 'cloud-offline-outline' : 'calendar-outline';
    const message = translate(`generation.problem.${blocker}`, { date });
    return <Notice icon={icon} message={message} action={action} />;
  }
  if (failure === null) return null;

  const key = getFailureKey(failure, invalidOutputKey);
  const message = key === null ? getErrorMessage(failure.error) : translate(key, { date });
  return <Notice message={message} action={action} />;
}

function getFailureKey(
  { status, code }: GenerationFailure,
  invalidOutputKey: MessageKey,
): MessageKey | null {
  switch (code) {
    case 'plan_generation_failed':
      return invalidOutputKey;
    case 'model_unavailable':
      return 'generation.problem.modelUnavailable';
    case 'fair_use_limit':
      return 'generation.problem.fairUseLimit';
    case 'timeout':
      return 'generation.problem.timeout';
    default:
      return status === 'deferred' && code !== null ? 'generation.problem.unreachable' : null;
  }
}
