import { Mutex } from 'async-mutex';
import { isAxiosError, type AxiosAdapter, type AxiosInstance } from 'axios';

import type { Credentials } from '../db/credentials';
import type { PersistedStore } from '../db/persistedStore';
import type { Services } from '../services/types';
import { ApiError, getApiErrorCode } from './apiError';
import { refreshAccessToken } from './auth';
import { createApiClient } from './client';

interface AuthenticatedClientOptions {
  services: Pick<Services, 'apiUrl' | 'httpAdapter'>;
  credentials: PersistedStore<Credentials | null>;
  signal: AbortSignal;
  onAccountDeleted: () => void;
}

/** Creates a client that sends the access token, and refreshes it once after a 401. */
export function createAuthenticatedClient({
  services,
  credentials,
  signal,
  onAccountDeleted,
}: AuthenticatedClientOptions): AxiosInstance {
  const anonymousClient = createApiClient(services, signal);
  const refreshMutex = new Mutex();

  function getCredentials(): Credentials {
    const current = credentials.get();
    if (current === null) throw new ApiError('not_authenticated', 'No credentials are stored');
    return current;
  }

  /** Never replaces newer credentials, so that a late reply cannot end a later sign-in. */
  function replaceCredentials(previous: Credentials, next: Credentials | null): Promise<void> {
    return credentials.update((current) => (current === previous ? next : current));
  }

  async function refreshCredentials(refused: Credentials): Promise<void> {
    if (credentials.get() !== refused) return;
    try {
      const accessToken = await refreshAccessToken(anonymousClient, refused.refreshToken);
      await replaceCredentials(refused, { ...refused, accessToken });
    } catch (error) {
      const code = getApiErrorCode(error);
      if (code === 'not_authenticated') await replaceCredentials(refused, null);
      if (code === 'account_deleted') onAccountDeleted();
      throw error;
    }
  }

  const httpAdapter: AxiosAdapter = async (config) => {
    const sendRequest = ({ accessToken }: Credentials): ReturnType<AxiosAdapter> => {
      config.headers.setAuthorization(`Bearer ${accessToken}`);
      return services.httpAdapter(config);
    };

    const sentCredentials = getCredentials();
    try {
      return await sendRequest(sentCredentials);
    } catch (error) {
      if (!isAxiosError(error) || error.response?.status !== 401) throw error;
      await refreshMutex.runExclusive(() => refreshCredentials(sentCredentials));
      return sendRequest(getCredentials());
    }
  };

  return createApiClient({ apiUrl: services.apiUrl, httpAdapter }, signal);
}
