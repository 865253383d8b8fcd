import { screen, userEvent } from '@testing-library/react-native';

import { requestSignInCode } from '../../../test/accountFlows';
import { APPLE_CREDENTIAL } from '../../../test/fakes/appleSignIn';
import { createErrorReply, VALID_CODE } from '../../../test/fakes/FakeServer';
import { fillField, pressButton } from '../../../test/interactions';
import { renderApp } from '../../../test/renderApp';
import { TestDevice } from '../../../test/TestDevice';

const REQUEST_ROUTE = 'POST /auth/email/request';
const VERIFY_ROUTE = 'POST /auth/email/verify';
const APPLE_ROUTE = 'POST /auth/apple';

async function renderSignedOutApp() {
  const device = new TestDevice();
  return { device, server: device.server, app: await renderApp(device) };
}

function findHomeTab() {
  return screen.findByRole('tab', { name: 'Home' });
}

describe('email', () => {
  it.each([
    ['', /Type your email address/],
    ['sam@example', /Check it for a typo/],
  ])('refuses the address %j without a request', async (email, expectedMessage) => {
    const { server } = await renderSignedOutApp();

    await requestSignInCode(email);

    expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
    expect(server.requests).toEqual([]);
  });

  it.each([
    [400, 'validation_error', /Check it for a typo/],
    [429, 'rate_limited', /a lot of tries/],
    [503, 'mail_unavailable', /couldn’t send the email/],
  ] as const)('keeps the address after %i %s', async (status, code, expectedMessage) => {
    const { server } = await renderSignedOutApp();
    server.setHandler(REQUEST_ROUTE, () => createErrorReply(status, code));

    await requestSignInCode('sam@example.com');

    expect(await screen.findByRole('alert')).toHaveTextContent(expectedMessage);
    expect(screen.getByLabelText('Email')).toHaveDisplayValue('sam@example.com');
  });

  it('says that the phone is offline', async () => {
    const { app } = await renderSignedOutApp();
    await app.setOnline(false);

    await requestSignInCode();

    expect(await screen.findByRole('alert')).toHaveTextContent(/You’re offline/);
  });

  it('returns to the typed address from Change address', async () => {
    await renderSignedOutApp();
    await requestSignInCode('sam@exmaple.com');

    await pressButton('Change address');

    expect(screen.getByLabelText('Email')).toHaveDisplayValue('sam@exmaple.com');
  });
});

describe('code', () => {
  it('signs in " Sam@Example.COM " with "123 456" as sam@example.com', async () => {
    const { server } = await renderSignedOutApp();

    await requestSignInCode(' Sam@Example.COM ');
    await fillField('Code', '123 456');

    expect(await findHomeTab()).toBeSelected();
    expect(server.getRequests(VERIFY_ROUTE)).toMatchObject([
      { body: { email: 'sam@example.com', code: '123456' } },
    ]);
  });

  it('submits once when autofill repeats during the request', async () => {
    const { server } = await renderSignedOutApp();
    server.setHandler(VERIFY_ROUTE, () => new Promise(() => {}));
    await requestSignInCode();

    await fillField('Code', VALID_CODE);
    await fillField('Code', VALID_CODE);
    await pressButton('Sign in');

    expect(server.getRequests(VERIFY_ROUTE)).toHaveLength(1);
  });

  it('asks for the remaining digits of a short code', async () => {
    await renderSignedOutApp();
    await requestSignInCode();

    await fillField('Code', '123');
    await pressButton('Sign in');

    expect(screen.getByRole('alert')).toHaveTextContent('Type all six digits.');
  });

  it('keeps a wrong code beside its message', async () => {
    await renderSignedOutApp();
    await requestSignInCode();

    await fillField('Code', '999999');

    expect(await screen.findByRole('alert')).toHaveTextContent(/wrong or has expired. Try again/);
    expect(screen.getByLabelText('Code')).toHaveDisplayValue('999999');
  });

  it('accepts the right code typed straight after a wrong one', async () => {
    await renderSignedOutApp();
    await requestSignInCode();
    await fillField('Code', '999999');
    await screen.findByRole('alert');

    await userEvent.type(screen.getByLabelText('Code'), VALID_CODE, { skipBlur: true });

    expect(await findHomeTab()).toBeSelected();
  });

  it('retries the same code once the server is reachable again', async () => {
    const { server } = await renderSignedOutApp();
    await requestSignInCode();
    server.isReachable = false;
    await fillField('Code', VALID_CODE);
    await screen.findByText(/Couldn’t reach Tidytuft/);

    server.isReachable = true;
    await pressButton('Sign in');

    expect(await findHomeTab()).toBeSelected();
  });

  it('counts down in place of the resend button', async () => {
    const { app } = await renderSignedOutApp();
    await requestSignInCode();
    await screen.findByLabelText('Code');

    await app.returnFromBackground('2027-01-13T10:00:12');

    expect(screen.getByText('Send a new one in 18s')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Send a new one' })).toBeNull();
  });

  it('resends after the countdown and restarts it', async () => {
    const { app, server } = await renderSignedOutApp();
    await requestSignInCode();
    await screen.findByLabelText('Code');
    await app.returnFromBackground('2027-01-13T10:00:30');

    await pressButton('Send a new one');

    expect(await screen.findByText('Send a new one in 30s')).toBeOnTheScreen();
    expect(server.getRequests(REQUEST_ROUTE)).toHaveLength(2);
  });
});

describe('Welcome', () => {
  it('signs in with the Apple credential', async () => {
    const { server } = await renderSignedOutApp();
    server.setHandler(APPLE_ROUTE, () => ({ status: 200, data: server.createSignInResult() }));

    await pressButton('Continue with Apple');

    expect(await findHomeTab()).toBeSelected();
    expect(server.getRequests(APPLE_ROUTE)).toMatchObject([{ body: APPLE_CREDENTIAL }]);
  });

  it('stays silent when the Apple prompt is cancelled', async () => {
    const { device, server } = await renderSignedOutApp();
    device.services.appleSignIn.requestCredential.mockResolvedValue(null);

    await pressButton('Continue with Apple');

    expect(await screen.findByRole('button', { name: 'Continue with Apple' })).toBeEnabled();
    expect(screen.queryByRole('alert')).toBeNull();
    expect(server.requests).toEqual([]);
  });

  it('points to email when the server refuses the Apple credential', async () => {
    const { server } = await renderSignedOutApp();
    server.setHandler(APPLE_ROUTE, () => createErrorReply(400, 'invalid_apple_credential'));

    await pressButton('Continue with Apple');

    expect(await screen.findByRole('alert')).toHaveTextContent(/use your email/);
  });

  it('has no Apple button on a device without the service', async () => {
    const device = new TestDevice();
    Object.assign(device.services, { appleSignIn: null });

    await renderApp(device);

    await screen.findByRole('button', { name: 'Continue with email' });
    expect(screen.queryByRole('button', { name: 'Continue with Apple' })).toBeNull();
  });

  it.each([
    ['Terms', 'https://api.example.com/terms'],
    ['Privacy', 'https://api.example.com/privacy'],
  ])('opens the %s page', async (name, expectedUrl) => {
    const { device } = await renderSignedOutApp();

    await userEvent.press(await screen.findByRole('link', { name }));

    expect(device.services.openBrowser).toHaveBeenCalledWith(expectedUrl);
  });
});
