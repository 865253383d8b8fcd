import { AxiosError } from 'axios';

import type { ApiError as ErrorBody, ErrorCode } from './generated';

/** The server's codes, plus the two ways in which no reply arrives. */
export type ApiErrorCode = ErrorCode | 'network_error' | 'timeout';

/** A proxy in front of the server answers without an error body. */
export type ErrorReply = Partial<ErrorBody> | null;

export class ApiError extends Error {
  override readonly name = 'ApiError';

  constructor(
    readonly code: ApiErrorCode,
    message: string,
    /** The HTTP status, or null if no reply arrived. */
    readonly status: number | null = null,
  ) {
    super(message);
  }
}

/** Returns null if `error` did not come from a request. */
export function getApiErrorCode(error: unknown): ApiErrorCode | null {
  return error instanceof ApiError ? error.code : null;
}

export function toApiError(error: AxiosError<ErrorReply>): ApiError {
  const { response } = error;
  if (response === undefined) {
    const isTimeout = error.code === AxiosError.ECONNABORTED;
    return new ApiError(isTimeout ? 'timeout' : 'network_error', error.message);
  }
  const code = response.data?.code ?? 'server_error';
  return new ApiError(code, response.data?.message ?? error.message, response.status);
}
