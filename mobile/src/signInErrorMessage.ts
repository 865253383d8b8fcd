import { getApiErrorCode, type ApiErrorCode } from './api/apiError';
import { getErrorMessage } from './errorMessage';
import { translate, type MessageKey } from './locales';

const MESSAGE_KEYS: Partial<Record<ApiErrorCode, MessageKey>> = {
  validation_error: 'auth.emailInvalid',
  invalid_code: 'auth.codeInvalid',
  rate_limited: 'auth.rateLimited',
  mail_unavailable: 'auth.mailUnavailable',
};

export function getSignInErrorMessage(error: unknown, isOnline: boolean): string {
  const code = getApiErrorCode(error);
  if (code === 'network_error' && !isOnline) return translate('auth.offline');
  const key = code === null ? undefined : MESSAGE_KEYS[code];
  return key ? translate(key) : getErrorMessage(error);
}

export function getAppleErrorMessage(error: unknown): string {
  // Email sign-in is no alternative while the server is unreachable.
  if (getApiErrorCode(error) === 'network_error') return getErrorMessage(error);
  return translate('auth.appleFailed');
}
