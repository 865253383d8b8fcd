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

export const MONTHLY_PLAN_LIMITS = { free: 3, pro: 200 } as const;

/**
 * Reads the cached counter, which no longer applies from `quotaResetsOn`. The cached limit no
 * longer applies when `isPro` differs from the cache, as after an expiry or a provisional purchase.
 */
export function getQuota(account: Account, today: LocalDate, isPro: boolean): Quota {
  const limit =
    isPro === account.isPro ? account.aiPlanLimit : MONTHLY_PLAN_LIMITS[isPro ? 'pro' : 'free'];
  const usedCount = today < account.quotaResetsOn ? account.aiPlansUsedThisMonth : 0;
  return {
    usedCount: Math.min(usedCount, limit),
    limit,
    resetsOn: account.quotaResetsOn,
    isExhausted: usedCount >= limit,
  };
}
