import { act, screen, userEvent } from '@testing-library/react-native';

import { acceptReceipts, CONFIRM_ROUTE, rejectReceipts } from '../../../test/billing';
import { createSubscriptionFixture } from '../../../test/fakes/FakeBillingService';
import { openTab, pressButton } from '../../../test/interactions';
import { renderApp } from '../../../test/renderApp';
import { createSignedInDevice, type TestDevice } from '../../../test/TestDevice';

async function renderSettings(prepare?: (device: TestDevice) => unknown) {
  const { device, server } = await createSignedInDevice();
  acceptReceipts(device);
  prepare?.(device);
  const app = await renderApp(device);
  await openTab('Settings');
  return { app, device, server, billing: device.services.billing };
}

async function renderPaywall(prepare?: (device: TestDevice) => unknown) {
  const context = await renderSettings(prepare);
  await pressButton(/^Get Tidytuft Pro/);
  return context;
}

async function renderSubscribedSettings() {
  const context = await renderPaywall();
  await pressButton(/^Subscribe/);
  await pressButton('Continue');
  return context;
}

describe('prices', () => {
  it('shows a loading state until the store answers', async () => {
    await renderPaywall(({ services }) =>
      services.billing.getProducts.mockReturnValue(new Promise(() => {})),
    );

    expect(screen.getByRole('progressbar', { name: /Getting prices/ })).toBeOnTheScreen();
  });

  it('lists the periods from shortest to longest, with monthly preselected', async () => {
    await renderPaywall();

    expect(await screen.findAllByRole('radio')).toEqual([
      screen.getByRole('radio', { name: 'Weekly, $1.99 a week', checked: false }),
      screen.getByRole('radio', { name: 'Monthly, $4.99 a month', checked: true }),
      screen.getByRole('radio', { name: 'Yearly, $29.99 a year', checked: false }),
    ]);
  });

  it('shows the renewal terms with Terms and Privacy', async () => {
    await renderPaywall();

    expect(await screen.findByText(/Renews automatically until you cancel/)).toBeOnTheScreen();
    expect(screen.getByRole('link', { name: /Terms/ })).toBeOnTheScreen();
    expect(screen.getByRole('link', { name: /Privacy/ })).toBeOnTheScreen();
  });

  it('shows no renewal terms without a price', async () => {
    await renderPaywall(({ services }) =>
      services.billing.getProducts.mockReturnValue(new Promise(() => {})),
    );

    expect(screen.queryByText(/Renews automatically/)).not.toBeOnTheScreen();
  });

  it('loads the prices again after a failure', async () => {
    await renderPaywall(({ services }) =>
      services.billing.getProducts.mockRejectedValueOnce(new Error('Store error')),
    );

    await pressButton('Try again');

    expect(await screen.findByRole('button', { name: /^Subscribe/ })).toBeEnabled();
  });

  it('loads the prices after reconnecting', async () => {
    const { app } = await renderPaywall(({ isOnline }) => isOnline.set(false));
    expect(screen.getByText(/offline, and the store/)).toBeOnTheScreen();

    await app.setOnline(true);

    expect(await screen.findByRole('button', { name: /^Subscribe/ })).toBeEnabled();
  });

  it('offers only the free plan in a build without a store adapter', async () => {
    await renderPaywall(({ services }) => Object.assign(services, { billing: null }));

    expect(screen.getByText('Purchases are not available in this build.')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Subscribe|Restore/ })).toBeNull();
    expect(screen.getByRole('button', { name: 'Stay on the free plan' })).toBeEnabled();
  });
});

describe('purchase', () => {
  it('buys the selected period', async () => {
    const { billing } = await renderPaywall();

    await userEvent.press(await screen.findByRole('radio', { name: /^Yearly/ }));
    await pressButton('Subscribe for $29.99 a year');

    expect(await screen.findByText('Welcome to Pro')).toBeOnTheScreen();
    expect(billing.purchase).toHaveBeenCalledWith('tidytuft.pro.yearly');
  });

  it('makes one purchase on a double tap', async () => {
    const { billing } = await renderPaywall();
    // A cancelled purchase leaves no subscription that would stop a second one.
    billing.purchase.mockResolvedValue({ status: 'cancelled' });
    const button = await screen.findByRole('button', { name: /^Subscribe/ });

    await act(async () => {
      button.props.onClick({});
      button.props.onClick({});
    });

    await screen.findByText(/No purchase was made/);
    expect(billing.purchase).toHaveBeenCalledTimes(1);
  });

  it('disables Restore while the store is open', async () => {
    const { billing } = await renderPaywall();
    billing.purchase.mockReturnValue(new Promise(() => {}));

    await pressButton(/^Subscribe/);

    expect(screen.getByRole('button', { name: 'Waiting for the store' })).toBeBusy();
    expect(screen.getByRole('button', { name: 'Restore' })).toBeDisabled();
  });

  it.each([
    ['cancelled', /No purchase was made/],
    ['deferred', /waiting for an approval/],
  ] as const)('explains a %s purchase without a request', async (status, expectedMessage) => {
    const { billing, server } = await renderPaywall();
    billing.purchase.mockResolvedValue({ status });

    await pressButton(/^Subscribe/);

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
    expect(server.getRequests(CONFIRM_ROUTE)).toEqual([]);
  });

  it('allows another attempt after the store fails', async () => {
    const { billing } = await renderPaywall();
    billing.purchase.mockRejectedValue(new Error('Store error'));

    await pressButton(/^Subscribe/);

    expect(await screen.findByText(/store couldn’t finish that/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /^Subscribe/ })).toBeEnabled();
  });

  it.each([
    [422, 'receipt_in_use', /Another Tidytuft account has this subscription/],
    [422, 'receipt_revoked', /ended or was refunded/],
    [400, 'validation_error', /couldn’t verify that purchase/],
  ] as const)('explains %i %s', async (status, code, expectedMessage) => {
    await renderPaywall((device) => rejectReceipts(device, status, code));

    await pressButton(/^Subscribe/);

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  });

  it('shows a pending confirmation until the server has the receipt', async () => {
    const { app, device } = await renderPaywall();
    rejectReceipts(device, 503, 'store_unavailable');
    await pressButton(/^Subscribe/);
    await screen.findByText('Your purchase is safe');

    acceptReceipts(device);
    await app.returnFromBackground();

    expect(await screen.findByText('Welcome to Pro')).toBeOnTheScreen();
  });

  it('explains a refusal that follows a pending confirmation', async () => {
    const { app, device } = await renderPaywall();
    rejectReceipts(device, 503, 'store_unavailable');
    await pressButton(/^Subscribe/);
    await screen.findByText('Your purchase is safe');

    rejectReceipts(device, 422, 'receipt_in_use');
    await app.returnFromBackground();

    expect(await screen.findByText(/Another Tidytuft account/)).toBeOnTheScreen();
  });

  it('says when there is nothing to restore', async () => {
    await renderPaywall();

    await pressButton('Restore');

    expect(await screen.findByText(/^Nothing to restore/)).toBeOnTheScreen();
  });
});

describe('Settings', () => {
  it('shows the renewal date and the Pro quota after a purchase', async () => {
    await renderSubscribedSettings();

    expect(screen.getByText('Renews Feb 13, 2027')).toBeOnTheScreen();
    expect(screen.getByText('0 of 200')).toBeOnTheScreen();
  });

  it('shows the end date after renewal is cancelled in the store', async () => {
    const { billing } = await renderSubscribedSettings();
    billing.openManagement.mockImplementation(async () => {
      billing.subscription = createSubscriptionFixture({ willRenew: false });
    });

    await pressButton('Manage or cancel');

    expect(await screen.findByText('Ends Feb 13, 2027')).toBeOnTheScreen();
  });

  it('returns to the free plan when the period passes offline', async () => {
    const { app } = await renderSubscribedSettings();
    await app.setOnline(false);

    await app.returnFromBackground('2027-02-13T10:00');

    expect(await screen.findByText('Get Tidytuft Pro')).toBeOnTheScreen();
    expect(screen.getByText('0 of 3')).toBeOnTheScreen();
  });

  it('restores a subscription', async () => {
    const { billing } = await renderSettings();
    billing.subscription = createSubscriptionFixture();

    await pressButton('Restore purchase');

    expect(await screen.findByText('Renews Feb 13, 2027')).toBeOnTheScreen();
  });

  it('makes Voice the default after the purchase that it prompted', async () => {
    await renderSettings();

    await userEvent.press(screen.getByRole('radio', { name: 'Voice' }));
    await pressButton(/^Subscribe/);
    await pressButton('Continue');

    expect(await screen.findByRole('radio', { name: 'Voice', checked: true })).toBeOnTheScreen();
  });

  it('keeps the audio default when the user declines Pro', async () => {
    const { server } = await renderSettings();

    await userEvent.press(screen.getByRole('radio', { name: 'Voice' }));
    await pressButton('Stay on the free plan');

    expect(screen.getByRole('radio', { name: 'Ambient' })).toBeChecked();
    expect(server.account.audioDefault).toBe('ambient');
  });
});
