import { createErrorReply } from '../../test/fakes/FakeServer';
import { TestDevice } from '../../test/TestDevice';
import { liveUpdateJob } from './liveUpdateJob';
import { getRetryDelayMs, scheduleJob } from './scheduler';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function startJob(onAccountDeleted?: () => void) {
  const device = new TestDevice();
  const scope = await device.signIn(onAccountDeleted);
  scheduleJob(scope, liveUpdateJob);
  const { connections } = device.sockets;
  return { device, scope, connections, connection: connections[0]! };
}

it('sends the access token as a message, not in the URL', async () => {
  const { scope, connection } = await startJob();

  connection.onOpen();

  expect(connection).toMatchObject({
    url: 'wss://api.example.com/sync/updates',
    sentMessages: [scope.credentials.get()?.accessToken],
  });
});

it('requests a sync when a revision is announced', async () => {
  const { scope, connection } = await startJob();

  connection.onMessage('{"type":"revision","revision":7}');

  expect(scope.syncRequests.get()).toBe(1);
});

it('fetches the account when a change is announced', async () => {
  const { device, scope, connection } = await startJob();
  device.server.account = { ...device.server.account, isPro: true };

  connection.onMessage('{"type":"accountChanged"}');
  await jest.advanceTimersByTimeAsync(0);

  expect(scope.accountCache.get().serverAccount.isPro).toBe(true);
});

it.each(['isForeground', 'isOnline'] as const)('is connected only while %s', async (condition) => {
  const { device, connections } = await startJob();

  device[condition].set(false);
  await jest.advanceTimersByTimeAsync(60_000);
  device[condition].set(true);
  await jest.advanceTimersByTimeAsync(0);

  expect(connections.map(({ isClosed }) => isClosed)).toEqual([true, false]);
});

it('waits longer after each failed connection', async () => {
  const { connections } = await startJob();
  connections[0]?.onClose(1006);
  await jest.advanceTimersByTimeAsync(getRetryDelayMs(1));
  connections[1]?.onClose(1006);

  await jest.advanceTimersByTimeAsync(getRetryDelayMs(2) - 1);
  expect(connections).toHaveLength(2);
  await jest.advanceTimersByTimeAsync(1);
  expect(connections).toHaveLength(3);
});

it('reconnects with a renewed token after its token is refused', async () => {
  const { device, connections } = await startJob();
  device.server.setHandler('GET /account', ({ headers }) =>
    headers.Authorization === 'Bearer refreshed-access-token'
      ? { status: 200, data: device.server.account }
      : createErrorReply(401, 'not_authenticated'),
  );

  connections[0]?.onClose(4401);
  await jest.advanceTimersByTimeAsync(0);
  connections[1]?.onOpen();

  expect(connections[1]?.sentMessages).toEqual(['refreshed-access-token']);
});

it('detects that the account was deleted on another device', async () => {
  const onAccountDeleted = jest.fn();
  const { device, connection } = await startJob(onAccountDeleted);
  device.server.setHandler(/./, () => createErrorReply(401, 'account_deleted'));

  connection.onClose(4401);
  await jest.advanceTimersByTimeAsync(0);

  expect(onAccountDeleted).toHaveBeenCalledTimes(1);
});
