import * as v from 'valibot';

import { SCENE_CHOICES } from '../domain/sound';
import type { KeyValueStorage } from '../services/storage';
import { loadPersistedStore, type PersistedStore } from './persistedStore';

/** Choices that stay on this device. Every entry has a default, so entries can be added freely. */
const preferencesSchema = v.object({
  ambientScene: v.optional(v.picklist(SCENE_CHOICES), 'rain'),
  shouldPlayWhenLocked: v.optional(v.boolean(), false),
  appearance: v.optional(v.picklist(['system', 'light', 'dark']), 'system'),
  hasAiConsent: v.optional(v.boolean(), false),
  unsentChoreText: v.optional(v.string(), ''),
  isStepTimerEnabled: v.optional(v.boolean(), false),
  /** The session whose celebration offered reminders. */
  reminderOfferSessionId: v.optional(v.nullable(v.string()), null),
  /** When the scheduled reminders fire, so a changed time or zone adds no second one to a day. */
  reminderTimestamps: v.optional(v.array(v.number()), []),
});

export type Preferences = v.InferOutput<typeof preferencesSchema>;

export function loadPreferences(
  storage: KeyValueStorage,
  accountId: string,
): Promise<PersistedStore<Preferences>> {
  const defaults = v.parse(preferencesSchema, {});
  return loadPersistedStore(storage, `preferences.${accountId}`, preferencesSchema, defaults);
}
