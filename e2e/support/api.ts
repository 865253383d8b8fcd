import { request, type APIRequestContext } from '@playwright/test';
import { API_URL } from './settings.ts';

/** The dev server accepts this code for every address at tidytuft.test. */
export const TEST_SIGN_IN_CODE = '000000';

/** Signs in over HTTP as another device. The caller disposes of the returned client. */
export async function createAuthenticatedClient(email: string): Promise<APIRequestContext> {
  const anonymousClient = await request.newContext({ baseURL: API_URL, failOnStatusCode: true });
  try {
    await anonymousClient.post('/auth/email/request', { data: { email } });
    const response = await anonymousClient.post('/auth/email/verify', {
      data: { email, code: TEST_SIGN_IN_CODE },
    });
    const { accessToken } = (await response.json()) as { accessToken: string };
    return await request.newContext({
      baseURL: API_URL,
      extraHTTPHeaders: { Authorization: `Bearer ${accessToken}` },
    });
  } finally {
    await anonymousClient.dispose();
  }
}
