import {
  completeSessionFixture,
  createPlanFixture,
  createRoomFixture,
  startSessionFixture,
} from '../../test/factories';
import { createPullPage } from '../../test/fakes/pullPage';
import { createPlanRecord, createRoomRecord, setPullPage } from '../../test/pulledRecords';
import { createSignedInDevice } from '../../test/TestDevice';
import type { AccountScope } from '../accountScope';
import { deleteRoom } from '../actions/rooms';
import { listLetters } from '../db/letters';
import { findSessionPhotos, finishUpload, listRetryableUploads, setPhoto } from '../db/photos';
import { findPlan } from '../db/plans';
import { findRoom } from '../db/rooms';
import { findOpenSession } from '../db/sessions';
import { beginRestore, getSyncState } from '../db/syncState';
import { pullAllPages } from './pull';
import { syncRecords } from './recordJob';

describe('records', () => {
  it('stores a pulled record unchanged', async () => {
    const { scope, server } = await createSignedInDevice();
    const room = createRoomRecord();
    const steps = [{ text: '"拭く" \\ 🧽', estMinutes: 3, substeps: ['[1]', 'null'] }];
    const plan = createPlanRecord(room.id, { title: '007', steps, isDraft: true });
    setPullPage(server, { records: { room: [room], plan: [plan] } });

    await pullAllPages(scope);

    expect(await scope.database.read((executor) => findPlan(executor, plan.id))).toEqual(plan);
  });

  it.each([
    [-1, 'Kitchen'],
    [0, 'Study'],
    [1, 'Study'],
  ])('resolves a pulled version that is %d ms later to %s', async (offsetMs, expectedName) => {
    const { device, scope, server } = await createSignedInDevice();
    const id = await createRoomFixture(scope);
    const updatedAt = device.services.clock.now() + offsetMs;
    setPullPage(server, { records: { room: [createRoomRecord({ id, updatedAt })] } });

    await pullAllPages(scope);

    const room = await scope.database.read((executor) => findRoom(executor, id));
    expect(room?.name).toBe(expectedName);
  });

  it('ignores a room that this device has deleted, and its children', async () => {
    const { scope, server } = await createSignedInDevice();
    const id = await createRoomFixture(scope);
    await deleteRoom(scope, id);
    setPullPage(server, {
      records: { room: [createRoomRecord({ id })], plan: [createPlanRecord(id)] },
    });

    await pullAllPages(scope);

    expect(await scope.database.read((executor) => findRoom(executor, id))).toBeNull();
  });

  it('deletes the open session of a room that another device has deleted', async () => {
    const { scope, server } = await createSignedInDevice();
    const roomId = await createRoomFixture(scope);
    await startSessionFixture(scope, await createPlanFixture(scope, { roomId }));
    setPullPage(server, { deletedIds: { room: [roomId], plan: [] } });

    await pullAllPages(scope);

    expect(await scope.database.read(findOpenSession)).toBeNull();
  });
});

describe('restore', () => {
  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  it('stays in progress at its cursor when the connection drops between pages', async () => {
    const { scope, server } = await createSignedInDevice();
    await scope.database.write(beginRestore);
    server.setHandler('GET /sync', () => {
      server.isReachable = false;
      return { status: 200, data: createPullPage({ cursor: 500, hasMore: true }) };
    });

    await expect(pullAllPages(scope)).rejects.toMatchObject({ code: 'network_error' });

    expect(await scope.database.read(getSyncState)).toMatchObject({
      isRestoring: true,
      cursor: 500,
    });
  });

  it('notifies listeners once for pages that arrive in quick succession', async () => {
    const { scope, server } = await createSignedInDevice();
    server.setHandler('GET /sync', ({ params }) => {
      const cursor = Number(params.cursor) + 1;
      return { status: 200, data: createPullPage({ cursor, hasMore: cursor < 5 }) };
    });
    const listener = jest.fn();
    scope.database.subscribe(listener);

    await pullAllPages(scope);

    expect(listener).toHaveBeenCalledTimes(1);
  });

  it('notifies listeners of a page after which the connection drops', async () => {
    const { scope, server } = await createSignedInDevice();
    const listener = jest.fn();
    scope.database.subscribe(listener);
    server.setHandler('GET /sync', () => {
      server.isReachable = false;
      return { status: 200, data: createPullPage({ cursor: 1, hasMore: true }) };
    });
    await pullAllPages(scope).catch(() => undefined);

    await jest.runAllTimersAsync();

    expect(listener).toHaveBeenCalledTimes(1);
  });

  it('does not begin on a device that has synced before', async () => {
    const { scope } = await createSignedInDevice();
    await syncRecords(scope);

    await scope.database.write(beginRestore);

    expect(await scope.database.read(getSyncState)).toMatchObject({ isRestoring: false });
  });

  it('earns no letter from a partial history', async () => {
    const { scope } = await createSignedInDevice();
    await scope.database.write(beginRestore);

    await completeSessionFixture(scope, await createPlanFixture(scope));

    expect(await scope.database.read(listLetters)).toEqual([]);
  });
});

describe('photos', () => {
  async function createSyncedSession() {
    const { scope, server } = await createSignedInDevice();
    const sessionId = await completeSessionFixture(scope, await createPlanFixture(scope));
    await syncRecords(scope);
    const address = { sessionId, slot: 'after' as const };
    return {
      scope,
      address,
      async pullPhoto(key: string | null, syncEpoch = createPullPage().syncEpoch) {
        setPullPage(server, { syncEpoch, records: { photo: [{ ...address, key }] } });
        await pullAllPages(scope);
        return (await scope.database.read((executor) => findSessionPhotos(executor, sessionId)))
          .after;
      },
    };
  }

  function finishPendingUpload(scope: AccountScope, key: string | null) {
    return scope.database.write(async (executor) => {
      const [upload] = await listRetryableUploads(executor);
      await finishUpload(executor, upload!, key);
    });
  }

  it('stores the latest pulled key without a file', async () => {
    const { pullPhoto } = await createSyncedSession();
    await pullPhoto('first-key');

    expect(await pullPhoto('second-key')).toMatchObject({ key: 'second-key', hasLocalFile: false });
  });

  it('removes a photo whose key is null', async () => {
    const { pullPhoto } = await createSyncedSession();
    await pullPhoto('key');

    expect(await pullPhoto(null)).toBeUndefined();
  });

  it('keeps a photo whose upload is pending', async () => {
    const { scope, address, pullPhoto } = await createSyncedSession();
    await scope.database.write((executor) => setPhoto(executor, address, 'local-file'));

    expect(await pullPhoto('key')).toMatchObject({ fileId: 'local-file' });
  });

  it('keeps the file of a photo that this device uploaded', async () => {
    const { scope, address, pullPhoto } = await createSyncedSession();
    await scope.database.write((executor) => setPhoto(executor, address, 'local-file'));
    await finishPendingUpload(scope, 'key');

    expect(await pullPhoto('key')).toMatchObject({ fileId: 'local-file', hasLocalFile: true });
  });

  it('uploads a local photo again in a new epoch', async () => {
    const { scope, address, pullPhoto } = await createSyncedSession();
    await scope.database.write((executor) => setPhoto(executor, address, 'local-file'));
    await finishPendingUpload(scope, 'key');

    await pullPhoto(null, 'second-epoch');

    expect(await scope.database.read(listRetryableUploads)).toMatchObject([
      { fileId: 'local-file' },
    ]);
  });

  it('removes a photo again that a server backup brings back', async () => {
    const { scope, pullPhoto } = await createSyncedSession();
    await pullPhoto('first-key');
    await pullPhoto('second-key');
    await pullPhoto(null);

    expect(await pullPhoto('first-key', 'second-epoch')).toBeUndefined();
    expect(await scope.database.read(listRetryableUploads)).toMatchObject([{ fileId: null }]);
  });
});
