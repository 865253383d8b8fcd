import { getApiErrorCode, type ApiErrorCode } from './api/apiError';
import { translate, type MessageKey } from './locales';

const MESSAGE_KEYS: Partial<Record<ApiErrorCode, MessageKey>> = {
  network_error: 'errors.network',
  timeout: 'errors.timeout',
  not_authenticated: 'errors.signInRequired',
  rate_limited: 'errors.rateLimited',
};

/** Words a failure for the user. A screen handles the codes particular to it before calling this. */
export function getErrorMessage(
  error: unknown,
  localErrorKey: MessageKey = 'errors.saveFailed',
): string {
  const code = getApiErrorCode(error);
  if (code === null) return translate(localErrorKey);
  return translate(MESSAGE_KEYS[code] ?? 'errors.server');
}
