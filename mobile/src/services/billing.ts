import type { Product, StoreSubscription } from '../domain/subscription';

export type PurchaseResult =
  | { status: 'purchased'; subscription: StoreSubscription }
  /** `deferred`: the store awaits an approval or a payment; `getStatus` reports it once paid. */
  | { status: 'cancelled' | 'deferred' };

/** The app store's billing. Every method rejects when the store fails. */
export interface BillingService {
  getProducts: () => Promise<Product[]>;
  purchase: (id: string) => Promise<PurchaseResult>;
  /** Like `getStatus`, but synchronizes with the store first and may ask the user to sign in. */
  restore: () => Promise<StoreSubscription | null>;
  /** Returns the store account's paid, unexpired subscription. Shows no prompt. */
  getStatus: () => Promise<StoreSubscription | null>;
  openManagement: () => Promise<void>;
}
