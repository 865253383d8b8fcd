import type { Product, StoreSubscription } from '../../src/domain/subscription';
import type { BillingService, PurchaseResult } from '../../src/services/billing';

export function createSubscriptionFixture(
  overrides: Partial<StoreSubscription> = {},
): StoreSubscription {
  const expiresAt = new Date('2027-02-13T10:00').getTime();
  return { store: 'app_store', receipt: 'receipt-1', expiresAt, willRenew: true, ...overrides };
}

/** A store in which every purchase succeeds. It lists its products out of order. */
export class FakeBillingService implements BillingService {
  subscription: StoreSubscription | null = null;

  getProducts = jest.fn(async (): Promise<Product[]> => [
    { id: 'tidytuft.pro.yearly', period: 'yearly', price: '$29.99' },
    { id: 'tidytuft.pro.weekly', period: 'weekly', price: '$1.99' },
    { id: 'tidytuft.pro.monthly', period: 'monthly', price: '$4.99' },
  ]);

  purchase = jest.fn(async (_id: string): Promise<PurchaseResult> => {
    this.subscription = createSubscriptionFixture();
    return { status: 'purchased', subscription: this.subscription };
  });

  restore = jest.fn(async () => this.subscription);
  getStatus = jest.fn(async () => this.subscription);
  openManagement = jest.fn(async () => {});
}
