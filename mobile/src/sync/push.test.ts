import { AxiosError } from 'axios';

import { createPlanFixture, createRoomFixture, startSessionFixture } from '../../test/factories';
import type { FakeServer } from '../../test/fakes/FakeServer';
import { SYNC_EPOCH } from '../../test/fakes/pullPage';
import { createSignedInDevice } from '../../test/TestDevice';
import { retryBackup } from '../actions/backup';
import { deleteRoom, updateRoom } from '../actions/rooms';
import type { Refusal } from '../api/generated';
import { getBackupStatus } from '../db/backupStatus';
import { recordJob, syncRecords } from './recordJob';

async function createSyncedDevice() {
  const result = await createSignedInDevice();
  await syncRecords(result.scope);
  return result;
}

function listPushedRecords(server: FakeServer, kind: string) {
  return server.getRequests('POST /sync').flatMap(({ body }) => body.records[kind]);
}

function setRefusal(server: FakeServer, refusal: Omit<Refusal, 'message'>) {
  const data = { syncEpoch: SYNC_EPOCH, refusals: [{ ...refusal, message: '' }] };
  server.setHandler('POST /sync', () => ({ status: 200, data }));
}

it('sends a deleted room as DELETE /rooms/:id, and none of its children', async () => {
  const { scope, server } = await createSyncedDevice();
  const roomId = await createRoomFixture(scope);
  await createPlanFixture(scope, { roomId });
  await deleteRoom(scope, roomId);

  await syncRecords(scope);

  const routes = server.getRequests(/^(POST|DELETE)/).map(({ route }) => route);
  expect(routes).toEqual([`DELETE /rooms/${roomId}`]);
});

it('keeps a change in the outbox while the server is unreachable', async () => {
  const { scope, server } = await createSyncedDevice();
  await createRoomFixture(scope);
  server.isReachable = false;

  await expect(syncRecords(scope)).rejects.toMatchObject({ code: 'network_error' });

  expect(await scope.database.read(getBackupStatus)).toMatchObject({ waitingCount: 1 });
});

it('pushes a renamed room before a full batch of its earlier children', async () => {
  const { scope, server } = await createSyncedDevice();
  const roomId = await createRoomFixture(scope);
  for (let index = 0; index < 200; index += 1) await createPlanFixture(scope, { roomId });
  await updateRoom(scope, roomId, { name: 'Galley', icon: 'kitchen' });

  await syncRecords(scope);

  const bodies = server.getRequests('POST /sync').map(({ body }) => body.records);
  expect(bodies.map(({ room, plan }) => [room.length, plan.length])).toEqual([
    [1, 199],
    [0, 1],
  ]);
});

it('splits a batch that would exceed the body limit', async () => {
  const { scope, server } = await createSyncedDevice();
  const roomId = await createRoomFixture(scope);
  const text = '🧽'.repeat(200);
  const steps = Array(15).fill({ text, estMinutes: 1, substeps: Array(4).fill(text) });
  for (let index = 0; index < 50; index += 1) await createPlanFixture(scope, { roomId, steps });

  await syncRecords(scope);

  const byteCounts = server.requests.map(({ body }) =>
    Buffer.byteLength(JSON.stringify(body ?? '')),
  );
  expect(Math.max(...byteCounts)).toBeLessThan(2_500_000);
  expect(listPushedRecords(server, 'plan')).toHaveLength(50);
});

it('does not push an open session', async () => {
  const { scope, server } = await createSignedInDevice();
  await startSessionFixture(scope, await createPlanFixture(scope));

  await syncRecords(scope);

  expect(listPushedRecords(server, 'session')).toEqual([]);
});

it('reports a refused record, and backs up the others', async () => {
  const { scope, server } = await createSyncedDevice();
  const planId = await createPlanFixture(scope);
  await createRoomFixture(scope);
  setRefusal(server, { kind: 'plan', id: planId, code: 'record_limit_exceeded' });

  await syncRecords(scope);

  expect(await scope.database.read(getBackupStatus)).toMatchObject({
    waitingCount: 0,
    refusedRecords: [{ kind: 'plan', recordId: planId, label: 'Counter reset', reason: 'limit' }],
  });
});

it('pushes a refused record again only after a retry', async () => {
  const { scope, server } = await createSyncedDevice();
  setRefusal(server, { kind: 'room', id: await createRoomFixture(scope), code: 'invalid_record' });
  await syncRecords(scope);
  await syncRecords(scope);

  await retryBackup(scope);
  await syncRecords(scope);

  expect(listPushedRecords(server, 'room')).toHaveLength(2);
});

it('is triggered by a queued change, and not by a write that queues nothing', async () => {
  const { scope } = await createSyncedDevice();
  const planId = await createPlanFixture(scope);
  await syncRecords(scope);
  const trigger = jest.fn();
  recordJob.subscribe?.(scope, trigger);

  await startSessionFixture(scope, planId);
  await createRoomFixture(scope);
  await scope.database.read(getBackupStatus);

  expect(trigger).toHaveBeenCalledTimes(1);
});

it('completes a push on a link that needs a minute for it', async () => {
  const { scope, server } = await createSyncedDevice();
  scope.api.defaults.adapter = (config) =>
    config.method === 'post' && Number(config.timeout) < 60_000
      ? Promise.reject(new AxiosError('Timeout', AxiosError.ECONNABORTED, config))
      : server.adapter(config);
  await createRoomFixture(scope);

  await syncRecords(scope);

  expect(listPushedRecords(server, 'room')).toHaveLength(1);
});
