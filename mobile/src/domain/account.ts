import * as v from 'valibot';

import type { LocalDate } from './localDate';

export const AUDIO_MODES = ['voice', 'ambient', 'off'] as const;
export type AudioMode = (typeof AUDIO_MODES)[number];

export const accountSchema = v.object({
  id: v.string(),
  email: v.nullable(v.string()),
  timezone: v.string(),
  isPro: v.boolean(),
  proExpiresAt: v.nullable(v.string()),
  aiPlansUsedThisMonth: v.number(),
  aiPlanLimit: v.number(),
  quotaResetsOn: v.string(),
  audioDefault: v.picklist(AUDIO_MODES),
  reminderTime: v.nullable(v.string()),
});
export type Account = v.InferOutput<typeof accountSchema>;

export const accountPatchSchema = v.partial(
  v.pick(accountSchema, ['audioDefault', 'reminderTime']),
);
export type AccountPatch = v.InferOutput<typeof accountPatchSchema>;

export interface Quota {
  usedCount: number;
  limit: number;
  resetsOn: LocalDate;
  isExhausted: boolean;
}

/** Reads the cached counter, which no longer applies from `quotaResetsOn`. */
export function getQuota(account: Account, today: LocalDate): Quota {
  const usedCount = today < account.quotaResetsOn ? account.aiPlansUsedThisMonth : 0;
  return {
    usedCount: Math.min(usedCount, account.aiPlanLimit),
    limit: account.aiPlanLimit,
    resetsOn: account.quotaResetsOn,
    isExhausted: usedCount >= account.aiPlanLimit,
  };
}
