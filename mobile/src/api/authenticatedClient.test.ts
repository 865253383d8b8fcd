import { createErrorReply, type FakeServer } from '../../test/fakes/FakeServer';
import { createSignedInDevice, TestDevice } from '../../test/TestDevice';
import { fetchAccount } from './account';

function expireAccessToken(server: FakeServer) {
  server.setHandler('GET /account', ({ headers }) =>
    headers.Authorization === 'Bearer refreshed-access-token'
      ? { status: 200, data: server.account }
      : createErrorReply(401, 'not_authenticated'),
  );
}

it('refreshes an expired access token once for concurrent requests', async () => {
  const { scope, server } = await createSignedInDevice();
  expireAccessToken(server);

  const accounts = await Promise.all([fetchAccount(scope.api), fetchAccount(scope.api)]);

  expect(accounts).toEqual([server.account, server.account]);
  expect(server.getRequests('POST /auth/refresh')).toHaveLength(1);
});

it('clears the credentials when the refresh token is refused', async () => {
  const { scope, server } = await createSignedInDevice();
  expireAccessToken(server);
  server.setHandler('POST /auth/refresh', () => createErrorReply(401, 'not_authenticated'));

  await expect(fetchAccount(scope.api)).rejects.toMatchObject({ code: 'not_authenticated' });

  expect(scope.credentials.get()).toBeNull();
});

it('keeps the credentials when the refresh fails for another reason', async () => {
  const { scope, server } = await createSignedInDevice();
  expireAccessToken(server);
  server.setHandler('POST /auth/refresh', () => ({ status: 502, data: '<html>' }));

  await expect(fetchAccount(scope.api)).rejects.toMatchObject({ code: 'server_error' });

  expect(scope.credentials.get()).not.toBeNull();
});

it('keeps a newer sign-in when a refusal arrives late', async () => {
  const { scope, server } = await createSignedInDevice();
  const newerCredentials = { accessToken: 'newer', refreshToken: 'newer' };
  expireAccessToken(server);
  server.setHandler('POST /auth/refresh', async () => {
    await scope.credentials.update(() => newerCredentials);
    return createErrorReply(401, 'not_authenticated');
  });

  await expect(fetchAccount(scope.api)).rejects.toMatchObject({ code: 'not_authenticated' });

  expect(scope.credentials.get()).toBe(newerCredentials);
});

it('reports a deleted account', async () => {
  const device = new TestDevice();
  const onAccountDeleted = jest.fn();
  const scope = await device.signIn(onAccountDeleted);
  device.server.setHandler(/./, () => createErrorReply(401, 'account_deleted'));

  await expect(fetchAccount(scope.api)).rejects.toMatchObject({ code: 'account_deleted' });

  expect(onAccountDeleted).toHaveBeenCalledTimes(1);
});
