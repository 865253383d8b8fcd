import { act, screen, waitFor } from '@testing-library/react-native';

import { signInWithEmail } from '../../../test/accountFlows';
import { createRoomFixture } from '../../../test/factories';
import { createErrorReply } from '../../../test/fakes/FakeServer';
import { SYNC_EPOCH } from '../../../test/fakes/pullPage';
import { openTab, pressButton } from '../../../test/interactions';
import { createRoomRecord, setPullPage } from '../../../test/pulledRecords';
import { renderApp } from '../../../test/renderApp';
import { createSignedInDevice, TestDevice } from '../../../test/TestDevice';

const RESTORE_PROGRESS = { name: /Bringing your home back/ };
const FIRST_ROOM_PROMPT = /add your first room/i;

/** Signs in through the screens, while every pull fails. */
async function signInWithoutPull(device: TestDevice) {
  device.server.setHandler('GET /sync', () => createErrorReply(503, 'service_unavailable'));
  await renderApp(device);
  await signInWithEmail();
}

async function deliverRoom(device: TestDevice) {
  setPullPage(device.server, { records: { room: [createRoomRecord()] } });
  await act(async () => device.sockets.connections.at(-1)?.onMessage('{"type":"revision"}'));
  await screen.findByRole('button', { name: 'What needs cleaning?' });
}

describe('restore', () => {
  it('shows progress in place of the first-room prompt until the data has arrived', async () => {
    const device = new TestDevice();
    device.server.hasBackup = true;
    await signInWithoutPull(device);

    expect(await screen.findByRole('progressbar', RESTORE_PROGRESS)).toBeOnTheScreen();
    expect(screen.queryByText(FIRST_ROOM_PROMPT)).not.toBeOnTheScreen();
    await deliverRoom(device);
    await waitFor(() => expect(screen.queryByRole('progressbar', RESTORE_PROGRESS)).toBeNull());
  });

  it('is skipped for a new account, even if no pull succeeds', async () => {
    await signInWithoutPull(new TestDevice());

    expect(await screen.findByText(FIRST_ROOM_PROMPT)).toBeOnTheScreen();
  });

  it('ends with an offer of the notification permission if a reminder time is set', async () => {
    const device = new TestDevice({ account: { reminderTime: '18:30' } });
    device.server.hasBackup = true;
    await signInWithoutPull(device);
    await deliverRoom(device);

    await pressButton('Allow notifications');

    await waitFor(() => expect(device.notifications.scheduled).not.toHaveLength(0));
  });
});

describe('Settings', () => {
  it('shows what is waiting, then the time of the backup', async () => {
    const { device, scope } = await createSignedInDevice();
    await createRoomFixture(scope);
    device.isOnline.set(false);
    const app = await renderApp(device);
    await openTab('Settings');
    await screen.findByText('1 change is waiting');

    await app.setOnline(true);

    expect(await screen.findByText('Last backup: Today, 10:00')).toBeOnTheScreen();
    expect(screen.getByText('Everything is backed up')).toBeOnTheScreen();
  });

  it('names a refused record, and backs it up on retry', async () => {
    const { device, scope, server } = await createSignedInDevice();
    const id = await createRoomFixture(scope);
    const data = {
      syncEpoch: SYNC_EPOCH,
      refusals: [{ kind: 'room', id, code: 'record_limit_exceeded' }],
    };
    server.setHandler('POST /sync', () => ({ status: 200, data }));
    await renderApp(device);
    await openTab('Settings');
    await pressButton(/1 item couldn’t be backed up/);
    await screen.findByText('Room, Kitchen\nYour backup is full.');
    data.refusals = [];

    await pressButton('Try again');

    expect(await screen.findByText('Everything is backed up')).toBeOnTheScreen();
  });

  it('opens the export link in the browser', async () => {
    const { device, server } = await createSignedInDevice();
    server.setHandler('POST /export', () => ({ status: 200, data: { path: '/export/token' } }));
    await renderApp(device);
    await openTab('Settings');

    await pressButton(/Export my data/);

    const expectedUrl = 'https://api.example.com/export/token';
    await waitFor(() => expect(device.services.openBrowser).toHaveBeenCalledWith(expectedUrl));
  });

  it('warns before signing out with a change that is not backed up', async () => {
    const { device, scope } = await createSignedInDevice();
    await createRoomFixture(scope);
    device.isOnline.set(false);
    await renderApp(device);
    await openTab('Settings');

    await pressButton('Sign out');

    expect(await screen.findByText(/1 change isn’t backed up yet/)).toBeOnTheScreen();
  });
});
