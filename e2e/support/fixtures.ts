import { randomUUID } from 'node:crypto';
import { test as baseTest, expect, type APIRequestContext } from '@playwright/test';
import { createAuthenticatedClient } from './api.ts';

type Fixtures = {
  /** An address that no other test uses. */
  email: string;
  /** An HTTP client signed in to the account of `email`. */
  api: APIRequestContext;
};

export const test = baseTest.extend<Fixtures>({
  email: async ({}, use) => {
    await use(`e2e-${randomUUID().slice(0, 13)}@tidytuft.test`);
  },

  api: async ({ email }, use) => {
    const client = await createAuthenticatedClient(email);
    await use(client);
    await client.dispose();
  },

  context: async ({ context }, use) => {
    const pageErrors: Error[] = [];
    context.on('weberror', (webError) => pageErrors.push(webError.error()));
    await use(context);
    expect(pageErrors, 'uncaught page errors').toEqual([]);
  },
});

export { expect };
