import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { renderSettings } from '../../../test/accountFlows';
import { createErrorReply } from '../../../test/fakes/FakeServer';
import { openTab, pressButton, selectOption } from '../../../test/interactions';
import { renderApp } from '../../../test/renderApp';
import { createSignedInDevice } from '../../../test/TestDevice';

async function confirmDeletion() {
  await pressButton('Delete account');
  await pressButton('Delete everything');
}

it.each([
  ['sam@example.com', 'sam@example.com'],
  [null, 'Your Apple account'],
])('names the account whose email is %j', async (email, expectedText) => {
  await renderSettings({ account: { email } });

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it('shows the plans used and the reset date', async () => {
  await renderSettings({ account: { aiPlansUsedThisMonth: 2 } });

  expect(screen.getByLabelText('Plans used this month, 2 of 3, Resets Feb 1')).toBeOnTheScreen();
});

it('shows neither the count nor the reset date of a past month', async () => {
  await renderSettings({ now: '2027-02-03T10:00', account: { aiPlansUsedThisMonth: 2 } });

  expect(screen.getByLabelText('Plans used this month, 0 of 3')).toBeOnTheScreen();
});

it('sends an audio default chosen offline after reconnecting', async () => {
  const { app, server } = await renderSettings();
  await app.setOnline(false);
  await selectOption('Off');

  await app.setOnline(true);

  await waitFor(() => expect(server.account.audioDefault).toBe('off'));
  expect(screen.getByRole('radio', { name: 'Off' })).toBeChecked();
});

it('keeps the appearance after a restart', async () => {
  const { app } = await renderSettings();
  await selectOption('Dark');

  await app.restart();
  await openTab('Settings');

  expect(screen.getByRole('radio', { name: 'Dark' })).toBeChecked();
});

it('applies the appearance to native views', async () => {
  const { device } = await renderSettings();

  await selectOption('Dark');

  expect(device.services.setNativeColorScheme).toHaveBeenLastCalledWith('dark');
});

it('says so when a setting cannot be stored', async () => {
  const { device } = await renderSettings();
  jest.spyOn(device.services.settingsStorage, 'setItem').mockRejectedValue(new Error('Disk full'));

  await selectOption('Dark');

  expect(await screen.findByText(/That didn’t save/)).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: 'Auto' })).toBeChecked();
});

it('withdraws the AI consent', async () => {
  const { device, scope } = await createSignedInDevice();
  await scope.preferences.update((preferences) => ({ ...preferences, hasAiConsent: true }));
  const app = await renderApp(device);
  await openTab('Settings');

  await fireEvent(screen.getByLabelText('Let AI write my plans'), 'valueChange', false);

  await waitFor(() => expect(app.getScope().preferences.get().hasAiConsent).toBe(false));
});

it('opens Help in the browser', async () => {
  const { device } = await renderSettings();

  await pressButton('Help');

  expect(device.services.openBrowser).toHaveBeenCalledWith('https://api.example.com/help');
});

it('shows the version', async () => {
  await renderSettings();

  expect(screen.getByLabelText('Version, 1.2.3')).toBeOnTheScreen();
});

it('stays signed in when sign-out is cancelled', async () => {
  const { app } = await renderSettings();

  await pressButton('Sign out');
  await pressButton('Stay signed in');

  expect(app.getScope().credentials.get()).not.toBeNull();
});

describe('Delete account', () => {
  it('explains the loss and the subscription before any request', async () => {
    const { server } = await renderSettings();

    await pressButton('Delete account');

    expect(await screen.findByText(/erases your rooms, plans, history/)).toBeOnTheScreen();
    expect(screen.getByText(/cancel it in the App Store or Google Play/)).toBeOnTheScreen();
    expect(server.getRequests('DELETE /account')).toEqual([]);
  });

  it('erases the data on the device after the server confirms', async () => {
    const { device, server } = await renderSettings();
    server.setHandler('DELETE /account', () => ({ status: 204 }));
    await selectOption('Dark');

    await confirmDeletion();

    expect(await screen.findByText(/Your account is deleted/)).toBeOnTheScreen();
    const { sqlite, secureStorage, settingsStorage } = device.services;
    expect(sqlite.databases.size).toBe(0);
    expect(secureStorage.items.size).toBe(0);
    expect(JSON.stringify([...settingsStorage.items])).not.toContain(server.account.id);
  });

  it('cancels the reminders', async () => {
    const { device, server } = await renderSettings({ account: { reminderTime: '20:00' } });
    server.setHandler('DELETE /account', () => ({ status: 204 }));
    const replaceSchedule = jest.spyOn(device.services.reminders, 'replaceSchedule');

    await confirmDeletion();

    await screen.findByText(/Your account is deleted/);
    expect(replaceSchedule).toHaveBeenLastCalledWith([]);
  });

  it.each([
    ['offline', false, /Nothing on this phone was deleted. Couldn’t reach/],
    ['on a server error', true, /Nothing on this phone was deleted. Something went wrong/],
  ])('keeps the data and the sign-in %s', async (_condition, isOnline, expectedMessage) => {
    const { app, device, server } = await renderSettings();
    server.setHandler('DELETE /account', () => createErrorReply(500, 'server_error'));
    await app.setOnline(isOnline);

    await confirmDeletion();

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
    expect(device.services.sqlite.databases.size).toBe(1);
    expect(app.getScope().credentials.get()).not.toBeNull();
  });
});
