import {
  completeSessionFixture,
  createPlanFixture,
  createRoomFixture,
  startSessionFixture,
} from '../../test/factories';
import { setPullPage } from '../../test/pulledRecords';
import { createSignedInDevice } from '../../test/TestDevice';
import type { AccountScope } from '../accountScope';
import { listDeliveredLetters, listLetters } from '../db/letters';
import { outbox } from '../db/schema/outbox';
import { beginRestore } from '../db/syncState';
import { letterJob } from '../sync/letterJob';
import { pullAllPages } from '../sync/pull';
import { deleteRoom } from './rooms';
import { applySessionEvent } from './sessionEvents';

async function getDeliveries(scope: AccountScope) {
  const letters = await scope.database.read(listDeliveredLetters);
  return letters.map(({ trigger, deliveredOn }) => `${deliveredOn} ${trigger}`).reverse();
}

it('queues a letter for sync under its trigger and subject', async () => {
  const { scope } = await createSignedInDevice();

  await completeSessionFixture(scope, await createPlanFixture(scope));

  expect(await scope.database.read((executor) => executor.select().from(outbox))).toContainEqual(
    expect.objectContaining({ kind: 'letter', recordId: 'firstClean:home' }),
  );
});

it('writes no letter for an abandoned session', async () => {
  const { scope } = await createSignedInDevice();
  const sessionId = await startSessionFixture(scope, await createPlanFixture(scope));

  await applySessionEvent(scope, sessionId, { type: 'quit' });

  expect(await scope.database.read(listLetters)).toEqual([]);
});

it('delivers three letters of one day on three days, in order', async () => {
  const { device, scope } = await createSignedInDevice({ now: '2026-12-25T10:00' });
  const [firstPlanId, secondPlanId, thirdPlanId] = [
    await createPlanFixture(scope),
    await createPlanFixture(scope),
    await createPlanFixture(scope),
  ];
  await completeSessionFixture(scope, firstPlanId, '2027-01-06T10:00');

  await completeSessionFixture(scope, secondPlanId, '2027-01-13T10:00');
  await completeSessionFixture(scope, thirdPlanId, '2027-01-13T11:00');
  for (const time of [
    '2027-01-13T23:59',
    '2027-01-14T00:00',
    '2027-01-14T09:00',
    '2027-01-20T09:00',
  ]) {
    device.setTime(time);
    await letterJob.run(scope);
  }

  expect(await getDeliveries(scope)).toEqual([
    '2027-01-06 firstClean',
    '2027-01-13 streak',
    '2027-01-14 roomDone',
    '2027-01-20 roomDone',
  ]);
});

it('delivers a letter that was left waiting under a wrong clock', async () => {
  const { scope } = await createSignedInDevice();
  await completeSessionFixture(scope, await createPlanFixture(scope), '2030-05-01T10:00');

  await letterJob.run(scope);

  expect(await getDeliveries(scope)).toEqual(['2027-01-13 comeback', '2030-05-01 firstClean']);
});

it('runs the delivery job again at midnight', async () => {
  const { scope } = await createSignedInDevice({ now: '2027-01-13T23:59' });

  expect(await letterJob.run(scope)).toBe(60_000);
});

it('keeps the first letter, and writes no second one, after its room is deleted', async () => {
  const { scope } = await createSignedInDevice();
  const roomId = await createRoomFixture(scope);
  await completeSessionFixture(scope, await createPlanFixture(scope, { roomId }));
  const expectedLetters = await scope.database.read(listLetters);

  await deleteRoom(scope, roomId);
  await completeSessionFixture(scope, await createPlanFixture(scope), '2027-01-14T10:00');

  expect(expectedLetters).toHaveLength(1);
  expect(await scope.database.read(listLetters)).toEqual(expectedLetters);
});

describe('a session completed during a restore', () => {
  /** Cleans one room at each of `times`, then ends the restore with `pulledDates`. */
  async function restoreAfterCleaning(times: string[], pulledDates: string[]) {
    const { device, scope, server } = await createSignedInDevice({ now: '2026-12-01T10:00' });
    await scope.database.write(beginRestore);
    for (const time of times) {
      await completeSessionFixture(scope, await createPlanFixture(scope), time);
    }
    device.setTime('2027-01-20T10:00');
    const cleanedDate = pulledDates.map((id) => ({ id, updatedAt: 1 }));
    setPullPage(server, { records: { cleanedDate } });
    await pullAllPages(scope);
    return scope;
  }

  async function getTriggers(scope: AccountScope) {
    return (await scope.database.read(listLetters)).map(({ trigger }) => trigger).sort();
  }

  it('delivers its letter when the restore ends', async () => {
    const scope = await restoreAfterCleaning(['2026-12-02T10:00'], []);

    expect(await getDeliveries(scope)).toEqual(['2027-01-20 firstClean']);
  });

  it('earns the letters of its own date under the restored history', async () => {
    const scope = await restoreAfterCleaning(['2027-01-13T10:00'], ['2027-01-06']);

    expect(await getTriggers(scope)).toEqual(['roomDone', 'streak']);
  });

  it('counts an earlier session of the same day', async () => {
    const times = ['2027-01-13T10:00', '2027-01-13T11:00'];

    const scope = await restoreAfterCleaning(times, ['2026-12-01']);

    expect(await getTriggers(scope)).toEqual(['comeback', 'roomDone']);
  });
});
