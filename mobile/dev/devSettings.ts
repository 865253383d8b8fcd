import AsyncStorage from '@react-native-async-storage/async-storage';
import * as v from 'valibot';

import { loadPersistedStore, type PersistedStore } from '../src/db/persistedStore';
import { BILLING_OUTCOMES, fakeSubscriptionSchema } from './billing/fakeSubscription';

const devSettingsSchema = v.object({
  billingOutcome: v.optional(v.picklist(BILLING_OUTCOMES), 'succeed'),
  /** Only the screenshot scenes set this. `missing` takes effect at the next launch. */
  storeState: v.optional(v.picklist(['available', 'stalled', 'failing', 'missing']), 'available'),
  subscription: v.optional(v.nullable(fakeSubscriptionSchema), null),
  clockOffsetMs: v.optional(v.number(), 0),
  isNetworkCut: v.optional(v.boolean(), false),
  isPhotoAccessDenied: v.optional(v.boolean(), false),
  /** Only the screenshot scenes set this, and only the browser preview reads it. */
  notificationPermission: v.optional(v.picklist(['granted', 'requestable', 'blocked']), 'granted'),
});

/** What the dev menu controls. It survives a reload. */
export type DevSettings = PersistedStore<v.InferOutput<typeof devSettingsSchema>>;

export function loadDevSettings(): Promise<DevSettings> {
  const defaults = v.parse(devSettingsSchema, {});
  return loadPersistedStore(AsyncStorage, 'devSettings', devSettingsSchema, defaults);
}
