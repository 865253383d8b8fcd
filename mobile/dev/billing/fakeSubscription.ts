import * as v from 'valibot';

import { BILLING_PERIODS } from '../../src/domain/subscription';

export const BILLING_OUTCOMES = ['succeed', 'cancel', 'fail'] as const;

export const fakeSubscriptionSchema = v.object({
  id: v.string(),
  productId: v.string(),
  period: v.picklist(BILLING_PERIODS),
  expiresAt: v.number(),
  willRenew: v.boolean(),
});

export type FakeSubscription = v.InferOutput<typeof fakeSubscriptionSchema>;
