import { completeSessionFixture, createPlanFixture } from '../../test/factories';
import { createSignedInDevice } from '../../test/TestDevice';
import { setTimeZone } from '../../test/timeZone';
import { findLastCleanedDate, listCleanedDates } from '../db/cleanedDates';
import { listRooms } from '../db/rooms';
import { getHouseState } from '../domain/houseState';
import { toLocalDate } from '../domain/localDate';
import { calculateStreak } from '../domain/streak';

it('counts 23:30 on Sunday in New York for that Sunday', async () => {
  setTimeZone('America/New_York');
  const { scope } = await createSignedInDevice({ now: '2027-01-11T04:30:00Z' });

  await completeSessionFixture(scope, await createPlanFixture(scope));

  const cleanedDates = await scope.database.read(listCleanedDates);
  expect(cleanedDates).toEqual(['2027-01-10']);
  expect(calculateStreak(cleanedDates, '2027-01-10').lastCountedWeek).toBe('2027-W01');
});

it('keeps streak and house after travelling from London to the previous day', async () => {
  setTimeZone('Europe/London');
  const { device, scope } = await createSignedInDevice({ now: '2027-01-11T00:30' });
  const planId = await createPlanFixture(scope);
  await completeSessionFixture(scope, planId, '2027-01-05T10:00');
  await completeSessionFixture(scope, planId);

  setTimeZone('America/Los_Angeles');

  const today = toLocalDate(device.services.clock.now());
  const cleanedDates = await scope.database.read(listCleanedDates);
  expect(today).toBe('2027-01-10');
  expect(calculateStreak(cleanedDates, today)).toMatchObject({ current: 2, isActive: true });
  expect(getHouseState('2027-01-11', today)).toBe(1);
});

it('ignores a completion dated by a wrong clock', async () => {
  const { scope } = await createSignedInDevice();
  const planId = await createPlanFixture(scope);
  await completeSessionFixture(scope, planId, '2027-01-05T10:00');
  await completeSessionFixture(scope, planId, '2030-01-01T10:00');

  const [houseDate, [room]] = await scope.database.read((executor) =>
    Promise.all([findLastCleanedDate(executor, '2027-01-13'), listRooms(executor, '2027-01-13')]),
  );

  expect([houseDate, room.lastCleanedOn]).toEqual(['2027-01-05', '2027-01-05']);
});
