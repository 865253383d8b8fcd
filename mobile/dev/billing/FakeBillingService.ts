import { add, type Duration } from 'date-fns';
import { randomUUID } from 'expo-crypto';

import type { BillingPeriod, Product, StoreSubscription } from '../../src/domain/subscription';
import type { BillingService, PurchaseResult } from '../../src/services/billing';
import type { Clock } from '../../src/services/clock';
import { createObservable } from '../../src/services/observable';
import type { DevSettings } from '../devSettings';
import type { FakeSubscription } from './fakeSubscription';

const PRODUCTS: Product[] = [
  { id: 'tidytuft.pro.weekly', period: 'weekly', price: '$1.99' },
  { id: 'tidytuft.pro.monthly', period: 'monthly', price: '$4.99' },
  { id: 'tidytuft.pro.yearly', period: 'yearly', price: '$29.99' },
];

const PERIOD_DURATIONS: Record<BillingPeriod, Duration> = {
  weekly: { weeks: 1 },
  monthly: { months: 1 },
  yearly: { years: 1 },
};

const STORE_LATENCY_MS = 600;

/** Holds the function that closes the management sheet while that sheet is open. */
export const managementRequest = createObservable<(() => void) | null>(null);

function simulateLatency(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, STORE_LATENCY_MS));
}

function getPeriodEnd(startsAt: number, period: BillingPeriod): number {
  return add(startsAt, PERIOD_DURATIONS[period]).getTime();
}

function toStoreSubscription(subscription: FakeSubscription): StoreSubscription {
  const { productId, id, expiresAt, willRenew } = subscription;
  const receipt = `dev:${productId}:${id}:${expiresAt}`;
  return { store: 'app_store', receipt, expiresAt, willRenew };
}

/** A store with one account for the whole device, kept in the dev settings. */
export class FakeBillingService implements BillingService {
  constructor(
    private readonly settings: DevSettings,
    private readonly clock: Clock,
  ) {}

  async getProducts(): Promise<Product[]> {
    await simulateLatency();
    const { storeState } = this.settings.get();
    if (storeState === 'stalled') return new Promise(() => {});
    if (storeState === 'failing') throw new Error('The dev settings set storeState to "failing"');
    return PRODUCTS;
  }

  async purchase(id: string): Promise<PurchaseResult> {
    await simulateLatency();
    const { billingOutcome } = this.settings.get();
    if (billingOutcome === 'cancel') return { status: 'cancelled' };
    if (billingOutcome === 'fail') throw new Error('The dev menu set billingOutcome to "fail"');
    const product = PRODUCTS.find((candidate) => candidate.id === id);
    if (product === undefined) throw new Error(`Product ${id} does not exist`);

    const subscription = {
      id: randomUUID(),
      productId: id,
      period: product.period,
      expiresAt: getPeriodEnd(this.clock.now(), product.period),
      willRenew: true,
    };
    await this.settings.update((current) => ({ ...current, subscription }));
    return { status: 'purchased', subscription: toStoreSubscription(subscription) };
  }

  async restore(): Promise<StoreSubscription | null> {
    await simulateLatency();
    return this.getStatus();
  }

  async getStatus(): Promise<StoreSubscription | null> {
    const { subscription } = this.settings.get();
    if (subscription === null) return null;
    const now = this.clock.now();
    let { expiresAt } = subscription;
    while (subscription.willRenew && expiresAt <= now) {
      expiresAt = getPeriodEnd(expiresAt, subscription.period);
    }
    const renewed = { ...subscription, expiresAt };
    await this.settings.update((current) =>
      current.subscription === subscription ? { ...current, subscription: renewed } : current,
    );
    return expiresAt > now ? toStoreSubscription(renewed) : null;
  }

  async openManagement(): Promise<void> {
    await new Promise<void>((resolve) => managementRequest.set(resolve));
    managementRequest.set(null);
  }
}
