import { lightFormat } from 'date-fns';

import {
  completeSessionFixture,
  createPlanFixture,
  createStepFixtures,
} from '../../test/factories';
import { createSignedInDevice, type TestDevice } from '../../test/TestDevice';
import { setTimeZone } from '../../test/timeZone';
import { updateAccountSettings } from '../actions/settings';
import { createAuthController } from '../context/authController';
import { createReminderService } from '../services/reminders';
import { reminderJob } from './reminderJob';

async function createScheduledDevice() {
  const { device, scope } = await createSignedInDevice({ account: { reminderTime: '18:00' } });
  await device.services.reminders.requestPermission();
  await reminderJob.run(scope);
  return { device, scope };
}

function getScheduledTimes(device: TestDevice) {
  return device.notifications.scheduled.map(({ fireAt }) => lightFormat(fireAt, 'MM-dd HH:mm'));
}

it('holds one reminder a day after six launches, and none once turned off', async () => {
  const { device, scope } = await createScheduledDevice();

  for (let launchIndex = 0; launchIndex < 6; launchIndex += 1) {
    device.services.reminders = createReminderService(device.notifications, device);
    await device.services.reminders.requestPermission();
    await reminderJob.run(scope);
  }
  const days = getScheduledTimes(device).map((time) => time.slice(0, 5));
  await updateAccountSettings(scope, { reminderTime: null });
  await reminderJob.run(scope);

  expect(days).toHaveLength(22);
  expect(new Set(days).size).toBe(22);
  expect(device.notifications.scheduled).toEqual([]);
});

it('makes no native write when nothing changed', async () => {
  const { device, scope } = await createScheduledDevice();
  const expectedWriteCount = device.notifications.writeCount;

  device.setTime('2027-01-13T12:00');
  await reminderJob.run(scope);

  expect(device.notifications.writeCount).toBe(expectedWriteCount);
});

it('rebuilds the schedule after a failed write', async () => {
  const { device, scope } = await createScheduledDevice();
  jest
    .spyOn(device.notifications, 'schedule')
    .mockRejectedValueOnce(new Error('Scheduling failed'));
  await updateAccountSettings(scope, { reminderTime: '19:00' });
  await expect(reminderJob.run(scope)).rejects.toThrow('Scheduling failed');

  await updateAccountSettings(scope, { reminderTime: '18:00' });
  await reminderJob.run(scope);

  expect(device.notifications.scheduled).toHaveLength(22);
});

it('uses different words on each of the first ten days', async () => {
  const { device } = await createScheduledDevice();

  const bodies = device.notifications.scheduled.slice(0, 10).map(({ body }) => body);

  expect(new Set(bodies).size).toBe(10);
});

it('names the suggested plan and not its room', async () => {
  const { device, scope } = await createScheduledDevice();
  await createPlanFixture(scope, { title: 'One mug', steps: createStepFixtures(1) });

  await reminderJob.run(scope);

  expect(device.notifications.scheduled[0]?.body).toMatch(/\nMy pick: One mug$/);
  expect(JSON.stringify(device.notifications.scheduled)).not.toContain('Kitchen');
});

it('drops today’s reminder after a completion', async () => {
  const { device, scope } = await createScheduledDevice();

  await completeSessionFixture(scope, await createPlanFixture(scope));
  await reminderJob.run(scope);

  expect(getScheduledTimes(device)[0]).toBe('01-14 18:00');
});

it('adds no second reminder to a day when the time moves later', async () => {
  const { device, scope } = await createScheduledDevice();
  device.setTime('2027-01-13T18:30');
  await reminderJob.run(scope);

  await updateAccountSettings(scope, { reminderTime: '20:00' });
  await reminderJob.run(scope);

  expect(getScheduledTimes(device)[0]).toBe('01-14 20:00');
});

it('moves to the wall-clock time of a new time zone', async () => {
  setTimeZone('Europe/London');
  const { device, scope } = await createScheduledDevice();

  setTimeZone('America/New_York');
  await reminderJob.run(scope);

  expect(device.notifications.scheduled[0]?.fireAt).toBe(Date.parse('2027-01-13T23:00Z'));
});

it.each([
  ['signOut', 0],
  ['eraseAccount', 0],
  ['dispose', 22],
] as const)('after %s, %i reminders remain', async (method, expectedCount) => {
  const { device, scope } = await createScheduledDevice();
  const controller = createAuthController(device.services);
  await controller.restore();

  await controller[method](scope.accountId);

  expect(device.notifications.scheduled).toHaveLength(expectedCount);
});
