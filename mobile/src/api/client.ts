import { create, isAxiosError, type AxiosAdapter, type AxiosInstance } from 'axios';

import { toApiError, type ErrorReply } from './apiError';

const DEFAULT_TIMEOUT_MS = 15_000;

interface ClientOptions {
  apiUrl: string;
  httpAdapter: AxiosAdapter;
}

/** Creates a client without credentials. It rejects with `ApiError`. */
export function createApiClient(options: ClientOptions, signal?: AbortSignal): AxiosInstance {
  const client = create({
    baseURL: options.apiUrl,
    adapter: options.httpAdapter,
    timeout: DEFAULT_TIMEOUT_MS,
    signal,
  });
  client.interceptors.response.use(undefined, (error: unknown) => {
    throw isAxiosError<ErrorReply>(error) ? toApiError(error) : error;
  });
  return client;
}
