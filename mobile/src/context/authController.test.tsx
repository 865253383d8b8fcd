import { render, screen, waitFor } from '@testing-library/react-native';

import { signInWithEmail, signOutFromSettings } from '../../test/accountFlows';
import { createAccountFixture, createRoomFixture } from '../../test/factories';
import { createErrorReply, VALID_CODE, type FakeServer } from '../../test/fakes/FakeServer';
import { fillField, openTab, pressButton } from '../../test/interactions';
import { renderApp } from '../../test/renderApp';
import { createSignedInDevice } from '../../test/TestDevice';
import { App } from '../App';
import { MIGRATIONS } from '../db/migrate';

const ROOM_NAME = 'Pantry';

async function createDeviceWithRoom() {
  const { device, scope, server } = await createSignedInDevice();
  await createRoomFixture(scope, { name: ROOM_NAME });
  return { device, server };
}

function refuseTokens(server: FakeServer, code: 'not_authenticated' | 'account_deleted') {
  server.setHandler(/^(GET \/account|POST \/auth\/refresh)$/, () => createErrorReply(401, code));
}

function acceptTokens(server: FakeServer) {
  server.setHandler('GET /account', () => ({ status: 200, data: server.account }));
}

async function findRoomRow() {
  await openTab('Rooms');
  return screen.findByText(ROOM_NAME);
}

async function signInAgain() {
  await openTab('Settings');
  await pressButton('Sign in again');
  await pressButton('Send me a code');
  await fillField('Code', VALID_CODE);
}

afterEach(() => jest.restoreAllMocks());

describe('a refused token', () => {
  async function renderRefusedApp() {
    const { device, server } = await createDeviceWithRoom();
    refuseTokens(server, 'not_authenticated');
    const app = await renderApp(device);
    await screen.findByRole('button', { name: 'Sign in again' });
    acceptTokens(server);
    return { app, server };
  }

  it('leaves the rooms usable, also after a restart', async () => {
    const { app } = await renderRefusedApp();

    await app.restart();

    expect(await findRoomRow()).toBeOnTheScreen();
  });

  it('returns to the previous screen after signing in again with the prefilled address', async () => {
    const { server } = await renderRefusedApp();

    await signInAgain();

    expect(await screen.findByRole('tab', { name: 'Settings' })).toBeSelected();
    expect(screen.queryByRole('button', { name: 'Sign in again' })).toBeNull();
    expect(server.getRequests('POST /auth/email/verify')).toMatchObject([
      { body: { email: 'sam@example.com' } },
    ]);
  });

  it('switches account when the new sign-in belongs to someone else', async () => {
    const { server } = await renderRefusedApp();
    server.account = createAccountFixture({ email: 'kim@example.com' });

    await signInAgain();
    await openTab('Settings');

    expect(await screen.findByText('kim@example.com')).toBeOnTheScreen();
  });
});

it('erases the data when the server answers account_deleted', async () => {
  const { device, server } = await createDeviceWithRoom();
  refuseTokens(server, 'account_deleted');

  await renderApp(device);

  expect(await screen.findByRole('button', { name: 'Continue with email' })).toBeOnTheScreen();
  await waitFor(() => expect(device.services.sqlite.databases.size).toBe(0));
});

it('finishes an interrupted erasure at the next launch', async () => {
  const { device, server } = await createDeviceWithRoom();
  const { sqlite } = device.services;
  server.setHandler('DELETE /account', () => {
    refuseTokens(server, 'account_deleted');
    return { status: 204 };
  });
  jest.spyOn(sqlite, 'deleteDatabase').mockRejectedValueOnce(new Error('I/O error'));
  const app = await renderApp(device);
  await openTab('Settings');
  await pressButton('Delete account');
  await pressButton('Delete everything');
  await screen.findByRole('button', { name: 'Continue with email' });

  await app.restart();

  await waitFor(() => expect(sqlite.databases.size).toBe(0));
});

describe('sign-out', () => {
  it('removes the tokens from the device and revokes them on the server', async () => {
    const { device, server } = await createSignedInDevice();
    await renderApp(device);

    await signOutFromSettings();

    await waitFor(() => expect(server.getRequests('POST /auth/sign-out')).toHaveLength(1));
    expect(device.services.secureStorage.items.size).toBe(0);
  });

  it('works offline and outlasts a restart', async () => {
    const { device } = await createSignedInDevice();
    const app = await renderApp(device);
    await app.setOnline(false);

    await signOutFromSettings();
    await app.restart();

    expect(await screen.findByRole('button', { name: 'Continue with email' })).toBeOnTheScreen();
  });

  it('keeps the data for the next sign-in', async () => {
    const { device } = await createDeviceWithRoom();
    await renderApp(device);

    await signOutFromSettings();
    await signInWithEmail();

    expect(await findRoomRow()).toBeOnTheScreen();
  });

  it('shows a second account none of the rooms of the first', async () => {
    const { device, scope, server } = await createSignedInDevice();
    const secondAccount = server.account;
    await createRoomFixture(scope, { name: 'Studio' });
    server.account = createAccountFixture({ email: 'kim@example.com' });
    await createRoomFixture(await device.signIn(), { name: ROOM_NAME });
    await renderApp(device);

    await signOutFromSettings();
    server.account = secondAccount;
    await signInWithEmail();
    await openTab('Rooms');

    expect(await screen.findByText('Studio')).toBeOnTheScreen();
    expect(screen.queryByText(ROOM_NAME)).toBeNull();
  });
});

it('offers a retry after a failed migration, which then finds the data', async () => {
  const { device } = await createDeviceWithRoom();
  jest.spyOn(console, 'error').mockImplementation(() => {});
  MIGRATIONS.push('DELETE FROM rooms; INVALID SQL;');
  await render(<App services={device.services} />);
  await screen.findByText('Couldn’t open your home').finally(() => MIGRATIONS.pop());

  await pressButton('Try again');

  expect(await findRoomRow()).toBeOnTheScreen();
});

it('returns to Home with the data intact after a render error', async () => {
  const { device } = await createDeviceWithRoom();
  jest.spyOn(console, 'error').mockImplementation(() => {});
  let shouldThrow = true;
  function FailingComponent() {
    if (shouldThrow) throw new Error('Render failed');
    return null;
  }
  await render(<App services={device.services} overlay={<FailingComponent />} />);
  await screen.findByText('Tuft tripped over something');
  shouldThrow = false;

  await pressButton('Back to the start');

  expect(await findRoomRow()).toBeOnTheScreen();
});
