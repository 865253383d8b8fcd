import {
  completeSessionFixture,
  createPlanFixture,
  createRoomFixture,
  startSessionFixture,
} from '../../test/factories';
import { createPullPage, SYNC_EPOCH } from '../../test/fakes/pullPage';
import { createPlanRecord, createRoomRecord, setPullPage } from '../../test/pulledRecords';
import { createSignedInDevice } from '../../test/TestDevice';
import { deleteRoom } from '../actions/rooms';
import { listLetters } from '../db/letters';
import { finishUpload, listRetryableUploads } from '../db/pendingUploads';
import { findSessionPhotos, setPhoto } from '../db/photos';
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
    const listUploads = () => scope.database.read(listRetryableUploads);
    const setLocalPhoto = (fileId: string | null, now: number) =>
      scope.database.write((executor) => setPhoto(executor, address, fileId, now));
    return {
      listUploads,
      setLocalPhoto,
      async uploadLocalPhoto(fileId: string, now: number) {
        await setLocalPhoto(fileId, now);
        const [upload] = await listUploads();
        await scope.database.write((executor) => finishUpload(executor, upload!, fileId));
      },
      /** A null `version` pulls a page without the slot. */
      async pullPhoto(
        version: { key: string | null; updatedAt: number } | null,
        syncEpoch = SYNC_EPOCH,
      ) {
        const photo = version ? [{ ...address, ...version }] : [];
        setPullPage(server, { syncEpoch, records: { photo } });
        await pullAllPages(scope);
        return (await scope.database.read((executor) => findSessionPhotos(executor, sessionId)))
          .after;
      },
    };
  }

  it('stores a later key without a file', async () => {
    const { uploadLocalPhoto, pullPhoto } = await createSyncedSession();
    await uploadLocalPhoto('local', 5);

    const photo = await pullPhoto({ key: 'remote', updatedAt: 6 });

    expect(photo).toMatchObject({ key: 'remote', hasLocalFile: false });
  });

  it('removes a photo whose key is null', async () => {
    const { pullPhoto } = await createSyncedSession();
    await pullPhoto({ key: 'remote', updatedAt: 5 });

    expect(await pullPhoto({ key: null, updatedAt: 6 })).toBeUndefined();
  });

  it.each([
    [4, 'local', 1],
    [5, 'remote', 0],
    [6, 'remote', 0],
  ])(
    'resolves version %d against a pending version 5 to the %s photo',
    async (updatedAt, expectedFileId, expectedUploadCount) => {
      const { setLocalPhoto, pullPhoto, listUploads } = await createSyncedSession();
      await setLocalPhoto('local', 5);

      const photo = await pullPhoto({ key: 'remote', updatedAt });

      expect(photo?.fileId).toBe(expectedFileId);
      expect(await listUploads()).toHaveLength(expectedUploadCount);
    },
  );

  it('lets a replacement supersede a version from a clock that is ahead', async () => {
    const { setLocalPhoto, pullPhoto, listUploads } = await createSyncedSession();
    await pullPhoto({ key: 'remote', updatedAt: 900 });

    await setLocalPhoto('local', 5);

    expect(await listUploads()).toMatchObject([{ updatedAt: 901 }]);
  });

  it('keeps the file of an upload whose response was lost', async () => {
    const { setLocalPhoto, pullPhoto } = await createSyncedSession();
    await setLocalPhoto('local', 5);

    const photo = await pullPhoto({ key: 'local', updatedAt: 5 });

    expect(photo).toMatchObject({ key: 'local', hasLocalFile: true });
  });

  describe('in a new epoch', () => {
    it('uploads a photo that the server lacks, with its original version', async () => {
      const { uploadLocalPhoto, pullPhoto, listUploads } = await createSyncedSession();
      await uploadLocalPhoto('local', 5);

      await pullPhoto(null, 'second-epoch');

      expect(await listUploads()).toMatchObject([{ fileId: 'local', updatedAt: 5 }]);
    });

    it('does not upload a photo that another device has removed', async () => {
      const { uploadLocalPhoto, pullPhoto, listUploads } = await createSyncedSession();
      await uploadLocalPhoto('local', 5);

      await pullPhoto({ key: null, updatedAt: 6 }, 'second-epoch');

      expect(await listUploads()).toEqual([]);
    });

    it('removes a photo again that the backup brings back', async () => {
      const { pullPhoto, listUploads } = await createSyncedSession();
      await pullPhoto({ key: null, updatedAt: 6 });

      expect(await pullPhoto({ key: 'remote', updatedAt: 5 }, 'second-epoch')).toBeUndefined();
      expect(await listUploads()).toMatchObject([{ fileId: null, updatedAt: 6 }]);
    });

    it('drops a photo that neither this device nor the server has', async () => {
      const { pullPhoto, listUploads } = await createSyncedSession();
      await pullPhoto({ key: 'remote', updatedAt: 5 });

      expect(await pullPhoto(null, 'second-epoch')).toBeUndefined();
      expect(await listUploads()).toEqual([]);
    });
  });
});

it('requests short pages during an active session', async () => {
  const { scope, server } = await createSignedInDevice();
  await startSessionFixture(scope, await createPlanFixture(scope));

  await pullAllPages(scope);

  expect(server.getRequests('GET /sync')[0].params.pageSize).toBe(50);
});
