import { acceptReceipts, CONFIRM_ROUTE, rejectReceipts } from '../../test/billing';
import { createAccountFixture } from '../../test/factories';
import { createSubscriptionFixture } from '../../test/fakes/FakeBillingService';
import { createSignedInDevice, type TestDevice } from '../../test/TestDevice';
import type { AccountScope } from '../accountScope';
import { purchaseProduct, restorePurchase } from '../actions/billing/checkout';
import { readEntitlement, readIsPro, subscribeToEntitlement } from '../actions/entitlement';
import { refreshAccount } from '../actions/refreshAccount';
import { purchaseConfirmationJob, serverRenewalJob, storeStatusJob } from './subscriptionJobs';

const PRODUCT_ID = 'tidytuft.pro.monthly';

async function createBillingDevice() {
  const context = await createSignedInDevice();
  acceptReceipts(context.device);
  return { ...context, billing: context.device.services.billing };
}

async function createPendingPurchase() {
  const context = await createBillingDevice();
  rejectReceipts(context.device, 503, 'store_unavailable');
  await purchaseProduct(context.scope, context.billing, PRODUCT_ID);
  acceptReceipts(context.device);
  context.server.requests.length = 0;
  return context;
}

/** The store completes the purchase, and the app never receives the result. */
async function createInterruptedPurchase() {
  const context = await createBillingDevice();
  await new Promise<void>((resolve) => {
    context.billing.purchase.mockImplementation(() => {
      context.billing.subscription = createSubscriptionFixture();
      resolve();
      return new Promise(() => {});
    });
    void purchaseProduct(context.scope, context.billing, PRODUCT_ID);
  });
  return context;
}

function signInAsAnotherAccount(device: TestDevice) {
  device.server.account = createAccountFixture();
  return device.signIn();
}

async function runJobs(scope: AccountScope) {
  await storeStatusJob.run(scope);
  await purchaseConfirmationJob.run(scope);
}

afterEach(() => jest.useRealTimers());

describe('confirmation', () => {
  it('grants provisional Pro while the receipt is pending', async () => {
    const { scope } = await createPendingPurchase();

    expect(readEntitlement(scope)).toMatchObject({ isProvisional: true });
  });

  it.each([
    [409, 'purchase_pending'],
    [429, 'rate_limited'],
    [500, 'server_error'],
    [503, 'store_not_configured'],
  ] as const)('keeps the receipt after %i %s', async (status, code) => {
    const { device, scope } = await createPendingPurchase();
    rejectReceipts(device, status, code);

    await expect(runJobs(scope)).rejects.toMatchObject({ code });

    expect(scope.purchase.get()?.confirmation).toBe('pending');
  });

  it.each([
    [400, 'validation_error'],
    [422, 'receipt_invalid'],
  ] as const)('ends Pro and the retries after %i %s', async (status, code) => {
    const { device, scope, server } = await createPendingPurchase();
    rejectReceipts(device, status, code);

    await runJobs(scope);
    await runJobs(scope);

    expect(readIsPro(scope)).toBe(false);
    expect(server.getRequests(CONFIRM_ROUTE)).toHaveLength(1);
  });

  it('sends a pending receipt after a restart, even if the store fails', async () => {
    const { device, billing } = await createPendingPurchase();
    billing.getStatus.mockRejectedValue(new Error('Store error'));
    const scope = await device.signIn();

    await purchaseConfirmationJob.run(scope);

    expect(readEntitlement(scope)).toMatchObject({ isProvisional: false });
  });

  it('recovers a purchase that the app was killed before saving', async () => {
    const { device } = await createInterruptedPurchase();
    const scope = await device.signIn();

    await runJobs(scope);

    expect(readEntitlement(scope)).toMatchObject({ isProvisional: false });
  });

  it('does not buy again while the receipt is pending', async () => {
    const { scope, billing } = await createPendingPurchase();

    await expect(purchaseProduct(scope, billing, PRODUCT_ID)).resolves.toBe('confirmed');

    expect(billing.purchase).toHaveBeenCalledTimes(1);
  });

  it('confirms a renewal that keeps its receipt', async () => {
    const { scope, billing } = await createBillingDevice();
    await purchaseProduct(scope, billing, PRODUCT_ID);
    const expiresAt = Date.parse('2027-03-13T10:00:00Z');
    billing.subscription = createSubscriptionFixture({ expiresAt });

    await runJobs(scope);

    expect(scope.accountCache.get().serverAccount.proExpiresAt).toBe('2027-03-13T10:00:00.000Z');
  });

  it('keeps Pro when an older account reply arrives after the confirmation', async () => {
    const { scope, server, billing } = await createBillingDevice();
    server.setHandler('GET /account', async () => {
      const data = server.account;
      if (!data.isPro) await purchaseProduct(scope, billing, PRODUCT_ID);
      return { status: 200, data };
    });

    await refreshAccount(scope);

    expect(readIsPro(scope)).toBe(true);
  });
});

describe('two accounts on one device', () => {
  it.each([
    ['pending', createPendingPurchase],
    ['interrupted', createInterruptedPurchase],
  ])('gives the second account nothing from a %s purchase', async (_name, createPurchase) => {
    const { device, server } = await createPurchase();
    const secondScope = await signInAsAnotherAccount(device);

    await runJobs(secondScope);

    expect(readIsPro(secondScope)).toBe(false);
    expect(server.getRequests(CONFIRM_ROUTE)).toEqual([]);
  });

  it('does not let Subscribe claim the first account’s subscription', async () => {
    const { device, server, billing } = await createPendingPurchase();
    const secondScope = await signInAsAnotherAccount(device);

    const outcome = await purchaseProduct(secondScope, billing, PRODUCT_ID);

    expect(outcome).toBe('alreadySubscribed');
    expect(server.getRequests(CONFIRM_ROUTE)).toEqual([]);
  });

  it('confirms the purchase when the first account returns', async () => {
    const { device, server } = await createInterruptedPurchase();
    const firstAccount = server.account;
    await runJobs(await signInAsAnotherAccount(device));
    server.account = firstAccount;

    await runJobs(await device.signIn());

    expect(server.getRequests(CONFIRM_ROUTE)).toMatchObject([
      {
        body: { isRestore: false },
        headers: { Authorization: `Bearer access-${firstAccount.id}` },
      },
    ]);
  });

  it('keeps a deferred purchase with the first account after the second one cancels', async () => {
    const { device, scope, billing } = await createBillingDevice();
    billing.purchase.mockResolvedValueOnce({ status: 'deferred' });
    await purchaseProduct(scope, billing, PRODUCT_ID);
    billing.purchase.mockResolvedValueOnce({ status: 'cancelled' });
    await purchaseProduct(await signInAsAnotherAccount(device), billing, PRODUCT_ID);
    billing.subscription = createSubscriptionFixture();

    await storeStatusJob.run(scope);

    expect(readIsPro(scope)).toBe(true);
  });

  it('moves the subscription on Restore', async () => {
    const { device, server, billing } = await createPendingPurchase();
    const secondScope = await signInAsAnotherAccount(device);

    await restorePurchase(secondScope, billing);

    expect(server.getRequests(CONFIRM_ROUTE)).toMatchObject([{ body: { isRestore: true } }]);
    expect(readIsPro(secondScope)).toBe(true);
  });

  it('does not let a delayed Restore undo a later one', async () => {
    const { device, scope, server, billing } = await createPendingPurchase();
    server.isReachable = false;
    await restorePurchase(scope, billing);
    server.isReachable = true;
    await restorePurchase(await signInAsAnotherAccount(device), billing);

    await runJobs(scope);

    expect(server.getRequests(CONFIRM_ROUTE).at(-1)?.body.isRestore).toBe(false);
  });
});

describe('expiry', () => {
  it('ends Pro at proExpiresAt, also beyond the maximum timer delay', async () => {
    const { device, scope, billing } = await createBillingDevice();
    await purchaseProduct(scope, billing, PRODUCT_ID);
    jest.useFakeTimers({ now: device.services.clock.now() });
    device.services.clock.now = () => Date.now();
    const observedValues: boolean[] = [];
    subscribeToEntitlement(scope, () => observedValues.push(readIsPro(scope)));

    jest.runAllTimers();

    expect(observedValues).toEqual([true, false]);
    expect(Date.now()).toBe(billing.subscription?.expiresAt);
  });

  it('fetches a renewal that only the server knows', async () => {
    const account = { isPro: true, proExpiresAt: '2027-01-20T10:00:00Z' };
    const { device, scope, server } = await createSignedInDevice({ account });
    server.account = { ...server.account, proExpiresAt: '2027-02-20T10:00:00Z' };
    device.setTime('2027-01-22T10:00');

    await serverRenewalJob.run(scope);

    expect(readIsPro(scope)).toBe(true);
  });
});
