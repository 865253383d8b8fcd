import { randomUUID } from 'node:crypto';
import fc from 'fast-check';

import { loadPhotoUri } from '../../src/actions/photos/downloads';
import { pickPhoto, removePhoto } from '../../src/actions/photos/edits';
import { deletePlan, updatePlan } from '../../src/actions/plans';
import { deleteRoom, updateRoom } from '../../src/actions/rooms';
import { countPendingUploads } from '../../src/db/pendingUploads';
import { findSessionPhotos } from '../../src/db/photos';
import { findPlan } from '../../src/db/plans';
import { outbox } from '../../src/db/schema/outbox';
import { saveRecord } from '../../src/db/syncedRecords';
import { toLocalDate } from '../../src/domain/localDate';
import { completeSessionFixture, createPlanFixture, createRoomFixture } from '../factories';
import { ApiServer } from './ApiServer';
import { FAULTS, ignoreNetworkError, SyncClient } from './SyncClient';

const SEED = Number(process.env.SYNC_SEED ?? 20270110);
const RUN_COUNT = Number(process.env.SYNC_RUN_COUNT ?? 30);

/** Clocks stand still between changes, so equal timestamps on two devices are frequent. */
const CLOCK_TIMES = [
  '2001-01-01T00:00',
  '2027-01-13T10:00',
  '2027-01-14T10:00',
  '2099-06-01T12:00',
];

const editArbitrary = fc.record({
  type: fc.constantFrom(
    ...(['createPlan', 'completeSession', 'renameRoom', 'editPlan', 'saveCheckIn'] as const),
    ...(['createRoom', 'deleteRoom', 'deletePlan', 'setClock'] as const),
    ...(['pickPhoto', 'removePhoto', 'downloadPhoto'] as const),
  ),
  value: fc.nat(99),
});
const requestArbitrary = fc.record({
  fault: fc.option(fc.constantFrom(...FAULTS), { freq: 2 }),
  concurrentEdit: fc.option(editArbitrary, { freq: 2 }),
});
const jobArbitrary = fc.record({
  jobName: fc.constantFrom('records' as const, 'photos' as const),
  requests: fc.array(requestArbitrary, { maxLength: 3 }),
});
const stepArbitrary = fc.record({
  clientIndex: fc.constantFrom(0 as const, 1 as const),
  // A device is offline from one of its syncs to the next.
  event: fc.oneof(
    { weight: 10, arbitrary: editArbitrary },
    { weight: 8, arbitrary: jobArbitrary },
    { weight: 2, arbitrary: fc.constantFrom('createBackup', 'restoreBackup') },
  ),
});

type Edit = typeof editArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

/** What users did on both devices, from which the expected final ids follow. */
class History {
  readonly createdRecords: { kind: string; id: string; roomId?: string }[] = [];
  readonly deletedIds = new Set<string | undefined>();
  readonly photoVersions: Awaited<ReturnType<SyncClient['listPhotoSlots']>> = [];

  /** Returns several versions if devices wrote the slot at the same `updatedAt`. */
  listLatestPhotoVersions(sessionId: string) {
    const versions = this.photoVersions.filter((version) => version.sessionId === sessionId);
    const latestUpdatedAt = Math.max(...versions.map(({ updatedAt }) => updatedAt));
    return versions.filter(({ updatedAt }) => updatedAt === latestUpdatedAt);
  }

  listExpectedIds(expectedKind: string) {
    const ids = this.createdRecords
      .filter(({ kind }) => kind === expectedKind)
      .filter(
        ({ id, roomId }) => !this.deletedIds.has(id) && !(roomId && this.deletedIds.has(roomId)),
      )
      .map(({ id }) => id);
    return [...new Set(ids)].sort();
  }
}

async function applyPhotoEdit(
  client: SyncClient,
  history: History,
  type: Edit['type'],
  sessionId: string,
) {
  const { scope } = client;
  const address = { sessionId, slot: 'after' as const };
  const { after } = await scope.database.read((executor) => findSessionPhotos(executor, sessionId));
  if (after && type === 'downloadPhoto') {
    await loadPhotoUri(scope, after, 'full').catch(ignoreNetworkError);
    return;
  }
  if (after && type === 'removePhoto') await removePhoto(scope, address);
  else await pickPhoto(scope, address, 'camera');
  history.photoVersions.push(...(await client.listPhotoSlots()));
}

async function applyEdit(client: SyncClient, history: History, { type, value }: Edit) {
  const { scope, device } = client;
  const { createdRecords, deletedIds } = history;
  // Selecting in creation order, not by random id, makes a seed reproducible.
  const selectId = async (kind: 'room' | 'plan' | 'session') => {
    const storedIds = await client.listIds(kind);
    const records = createdRecords.filter(({ id }) => storedIds.includes(id));
    return records[value % records.length]?.id;
  };
  const roomId = await selectId('room');
  const planId = await selectId('plan');
  const sessionId = await selectId('session');
  const now = device.services.clock.now();

  if (type === 'setClock') {
    device.setTime(CLOCK_TIMES[value % CLOCK_TIMES.length]!);
  } else if (type === 'saveCheckIn') {
    const checkIn = { id: `2027-01-1${value % 2}`, mood: 3 as const, note: `Note ${value}` };
    await scope.database.write((executor) => saveRecord(executor, 'checkIn', checkIn, now));
    createdRecords.push({ kind: 'checkIn', id: checkIn.id });
  } else if (type.endsWith('Photo') && sessionId !== undefined) {
    await applyPhotoEdit(client, history, type, sessionId);
  } else if (type === 'createRoom' || roomId === undefined) {
    createdRecords.push({ kind: 'room', id: await createRoomFixture(scope) });
  } else if (type === 'renameRoom') {
    await updateRoom(scope, roomId, { name: `Küche ${value}`, icon: 'office' });
  } else if (type === 'deleteRoom') {
    await deleteRoom(scope, roomId);
    deletedIds.add(roomId);
  } else if (type === 'createPlan' || planId === undefined) {
    createdRecords.push({ kind: 'plan', id: await createPlanFixture(scope, { roomId }), roomId });
  } else if (type === 'editPlan') {
    await updatePlan(scope, planId, { title: `"Plan" 🧽 ${value}` });
  } else if (type === 'deletePlan') {
    await deletePlan(scope, planId);
    deletedIds.add(planId);
  } else {
    const plan = await scope.database.read((executor) => findPlan(executor, planId));
    const id = await completeSessionFixture(scope, planId);
    createdRecords.push({ kind: 'session', id, roomId: plan?.roomId });
    createdRecords.push({ kind: 'cleanedDate', id: toLocalDate(now) });
  }
}

const server = new ApiServer();
beforeAll(() => server.start());
afterAll(() => server.stop());

it('converges with nothing lost and nothing deleted coming back', async () => {
  const stepsArbitrary = fc.array(stepArbitrary, { maxLength: 80, size: 'max' });
  const property = fc.asyncProperty(stepsArbitrary, async (steps) => {
    const email = `${randomUUID()}@tidytuft.test`;
    const signIn = () => SyncClient.signIn(server, email);
    const clients = [await signIn(), await signIn()] as const;
    const history = new History();
    // Conflicts need a room, a plan and a session that both devices know.
    for (let editIndex = 0; editIndex < 3; editIndex += 1) {
      await applyEdit(clients[0], history, { type: 'completeSession', value: 0 });
    }
    for (const client of clients) await client.sync();

    for (const { clientIndex, event } of steps) {
      const client = clients[clientIndex];
      if (typeof event === 'string') {
        server[event](client.scope.accountId);
      } else if ('jobName' in event) {
        await client.runJob(
          event.jobName,
          event.requests.map(({ fault, concurrentEdit }) => ({
            fault,
            onResponse: concurrentEdit
              ? () => applyEdit(client, history, concurrentEdit)
              : undefined,
          })),
        );
      } else {
        await applyEdit(client, history, event);
      }
    }
    const newClient = await signIn();
    for (const client of [...clients, ...clients, newClient]) await client.sync();

    const expectedRows = await newClient.listAllRows();
    for (const client of clients) {
      expect(await client.listAllRows()).toEqual(expectedRows);
      expect(await client.scope.database.read((executor) => executor.$count(outbox))).toBe(0);
      expect(await client.scope.database.read(countPendingUploads)).toBe(0);
    }
    for (const kind of ['room', 'plan', 'session', 'cleanedDate', 'checkIn'] as const) {
      expect(await newClient.listIds(kind)).toEqual(history.listExpectedIds(kind));
    }
    const photoSlots = await newClient.listPhotoSlots();
    for (const id of history.listExpectedIds('session')) {
      const expectedVersions = history.listLatestPhotoVersions(id);
      if (expectedVersions.length === 0) continue;
      expect(expectedVersions).toContainEqual(photoSlots.find(({ sessionId }) => sessionId === id));
    }
  });

  await fc.assert(property, { seed: SEED, numRuns: RUN_COUNT });
});
