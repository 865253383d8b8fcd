import * as v from 'valibot';

import type { KeyValueStorage } from '../services/storage';
import { loadPersistedStore, type PersistedStore } from './persistedStore';

/** Choices that stay on this device. Every entry has a default, so entries can be added freely. */
const preferencesSchema = v.object({
  appearance: v.optional(v.picklist(['system', 'light', 'dark']), 'system'),
  hasAiConsent: v.optional(v.boolean(), false),
  isStepTimerEnabled: v.optional(v.boolean(), false),
});

export type Preferences = v.InferOutput<typeof preferencesSchema>;

export function loadPreferences(
  storage: KeyValueStorage,
  accountId: string,
): Promise<PersistedStore<Preferences>> {
  const defaults = v.parse(preferencesSchema, {});
  return loadPersistedStore(storage, `preferences.${accountId}`, preferencesSchema, defaults);
}
