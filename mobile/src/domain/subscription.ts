import * as v from 'valibot';

import type { Account } from './account';

export const BILLING_PERIODS = ['weekly', 'monthly', 'yearly'] as const;
export type BillingPeriod = (typeof BILLING_PERIODS)[number];

export interface Product {
  id: string;
  period: BillingPeriod;
  /** The amount billed each period, formatted by the store in its own currency. */
  price: string;
}

export function sortProducts(products: Product[]): Product[] {
  return BILLING_PERIODS.flatMap((period) =>
    products.filter((product) => product.period === period),
  );
}

const storeSubscriptionSchema = v.object({
  store: v.picklist(['app_store', 'google_play']),
  receipt: v.string(),
  /** The end of the paid period, in milliseconds since the Unix epoch. */
  expiresAt: v.number(),
  willRenew: v.boolean(),
});
export type StoreSubscription = v.InferOutput<typeof storeSubscriptionSchema>;

const REFUSALS = ['receiptInUse', 'receiptEnded', 'receiptInvalid'] as const;
export type Refusal = (typeof REFUSALS)[number];

/** A subscription that one account bought or restored on this device. */
export const purchaseSchema = v.object({
  ...storeSubscriptionSchema.entries,
  confirmation: v.picklist(['pending', 'confirmed', ...REFUSALS]),
  isRestore: v.boolean(),
});
export type Purchase = v.InferOutput<typeof purchaseSchema>;

export function getRefusal(purchase: Purchase | null): Refusal | null {
  return REFUSALS.find((refusal) => refusal === purchase?.confirmation) ?? null;
}

export interface Entitlement {
  expiresAt: number;
  /** True while only the store has confirmed Pro, so the server still refuses Pro features. */
  isProvisional: boolean;
  /** Null if the subscription was bought on another device. */
  willRenew: boolean | null;
}

/** Returns null for a free account. */
export function getEntitlement(
  { isPro, proExpiresAt }: Pick<Account, 'isPro' | 'proExpiresAt'>,
  purchase: Purchase | null,
  now: number,
): Entitlement | null {
  const confirmedUntil = isPro && proExpiresAt !== null ? Date.parse(proExpiresAt) : 0;
  const provisionalUntil = purchase?.confirmation === 'pending' ? purchase.expiresAt : 0;
  const expiresAt = Math.max(confirmedUntil, provisionalUntil);
  if (expiresAt <= now) return null;
  return {
    expiresAt,
    isProvisional: confirmedUntil <= now,
    willRenew: purchase === null || getRefusal(purchase) !== null ? null : purchase.willRenew,
  };
}

/** `setTimeout` fires at once for a longer delay, and a monthly period exceeds it. */
const MAX_TIMER_DELAY_MS = 2 ** 31 - 1;

/** Returns the timer delay after which the entitlement must be read again. */
export function getExpiryCheckDelayMs({ expiresAt }: Entitlement, now: number): number {
  return Math.min(expiresAt - now, MAX_TIMER_DELAY_MS);
}
