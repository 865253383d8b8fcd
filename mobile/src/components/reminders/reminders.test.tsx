import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { renderSettings } from '../../../test/accountFlows';
import {
  createPlanFixture,
  createStepFixtures,
  startSessionFixture,
} from '../../../test/factories';
import { fillField, pressButton } from '../../../test/interactions';
import { renderApp } from '../../../test/renderApp';
import { finishSessionWithoutPhoto } from '../../../test/session';
import { createSignedInDevice, type TestDevice } from '../../../test/TestDevice';
import { toLocalTime } from '../../domain/localTime';

// The testing library finds only the iOS switch by role.
async function setSwitch(value: boolean) {
  await fireEvent(await screen.findByLabelText('Daily reminder'), 'valueChange', value);
}

async function pickTime(time: string) {
  await fillField('Time picker', time);
  if (Platform.OS === 'ios') await pressButton('Set reminder');
}

function waitForScheduledTimes(device: TestDevice, expectedTimes: string[]) {
  return waitFor(() => {
    const times = device.notifications.scheduled.map(({ fireAt }) => toLocalTime(fireAt));
    expect([...new Set(times)]).toEqual(expectedTimes);
  });
}

describe('Settings', () => {
  it('asks for permission only when a time is set', async () => {
    const { device } = await renderSettings();

    await setSwitch(true);
    expect(device.notifications.promptCount).toBe(0);
    await pickTime('20:15');

    await waitForScheduledTimes(device, ['20:15']);
    expect(device.notifications.promptCount).toBe(1);
  });

  it('shows the time in the phone’s 12 hour format', async () => {
    const { device } = await renderSettings();
    device.services.timePicker.uses24HourClock.mockReturnValue(false);

    await setSwitch(true);
    await pickTime('20:15');

    expect(await screen.findByRole('button', { name: 'Time, 8:15 PM' })).toBeOnTheScreen();
  });

  it('cancels every reminder when turned off', async () => {
    const { device } = await renderSettings({ account: { reminderTime: '09:00' } });
    await pressButton('Allow notifications');
    await waitForScheduledTimes(device, ['09:00']);

    await setSwitch(false);

    await waitForScheduledTimes(device, []);
  });

  it('stays off and links to system settings when permission is declined', async () => {
    const { device } = await renderSettings();
    device.notifications.promptResult = 'blocked';

    await setSwitch(true);
    await pickTime('20:15');
    await pressButton('Open phone settings');

    expect(screen.getByText(/^Reminders are off/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^Time/ })).not.toBeOnTheScreen();
    expect(device.services.systemSettings.open).toHaveBeenCalledTimes(1);
  });

  it('shows a time from the server as needing permission, without a prompt', async () => {
    const { device } = await renderSettings({ account: { reminderTime: '09:00' } });

    expect(await screen.findByText('Needs permission on this phone')).toBeOnTheScreen();
    expect(device.notifications.promptCount).toBe(0);
    expect(device.notifications.scheduled).toEqual([]);
  });

  it('schedules on return from granting permission in system settings', async () => {
    const { app, device } = await renderSettings({ account: { reminderTime: '09:00' } });

    device.notifications.permission = 'granted';
    await app.returnFromBackground();

    await waitForScheduledTimes(device, ['09:00']);
    expect(screen.queryByText('Needs permission on this phone')).not.toBeOnTheScreen();
  });

  it('keeps 20:00 set offline over the server’s 09:00', async () => {
    const { app, device, server } = await renderSettings({ account: { reminderTime: '09:00' } });
    await app.setOnline(false);

    await pressButton('Time, 09:00');
    await pickTime('20:00');
    await waitForScheduledTimes(device, ['20:00']);
    await app.setOnline(true);

    await waitFor(() => expect(server.account.reminderTime).toBe('20:00'));
    expect(screen.getByRole('button', { name: 'Time, 20:00' })).toBeOnTheScreen();
  });
});

describe('the celebration', () => {
  async function renderCelebration() {
    const { device, scope } = await createSignedInDevice();
    const planId = await createPlanFixture(scope, { steps: createStepFixtures(1) });
    await startSessionFixture(scope, planId);
    const app = await renderApp(device);
    await finishSessionWithoutPhoto();
    return { app, device, planId };
  }

  it('offers a reminder, which starts on the day after the clean', async () => {
    const { device } = await renderCelebration();

    await pressButton('Want a gentle reminder?');
    await pickTime('19:00');

    await screen.findByRole('button', { name: 'Reminder set for 19:00' });
    await waitForScheduledTimes(device, ['19:00']);
    expect(device.notifications.scheduled[0]?.fireAt).toBe(new Date('2027-01-14T19:00').getTime());
  });

  it('does not repeat the offer', async () => {
    const { app, planId } = await renderCelebration();
    await screen.findByRole('button', { name: 'Want a gentle reminder?' });
    await act(() => startSessionFixture(app.getScope(), planId));
    await app.restart();

    await finishSessionWithoutPhoto();

    expect(screen.queryByText('Want a gentle reminder?')).not.toBeOnTheScreen();
  });
});

describe('a tap on a reminder', () => {
  it('opens Home', async () => {
    const { device } = await renderSettings();

    await act(async () => device.notifications.tapReminder());

    expect(await screen.findByRole('tab', { name: 'Home' })).toBeSelected();
  });

  it('leaves a restored session on the screen at launch', async () => {
    const { device, scope } = await createSignedInDevice();
    await startSessionFixture(scope, await createPlanFixture(scope));
    device.notifications.tapReminder();

    await renderApp(device);

    expect(await screen.findByRole('button', { name: 'Done' })).toBeOnTheScreen();
  });
});
