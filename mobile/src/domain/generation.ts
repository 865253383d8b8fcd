import type { Quota } from './account';
import { LIMITS } from './limits';
import type { PlanOrigin } from './plan';
import { getTextLength, normalizeText } from './text';

export type GenerationBlocker = 'freeLimit' | 'fairUseLimit' | 'signInRequired' | 'offline';

interface GenerationConditions {
  quota: Quota;
  isPro: boolean;
  isOnline: boolean;
  isSignInRequired: boolean;
}

/** Returns the reason why no new request may be sent, or null. */
export function getGenerationBlocker(conditions: GenerationConditions): GenerationBlocker | null {
  if (conditions.quota.isExhausted) return conditions.isPro ? 'fairUseLimit' : 'freeLimit';
  if (!conditions.isOnline) return 'offline';
  return conditions.isSignInRequired ? 'signInRequired' : null;
}

/** A title can be shorter than `LIMITS.choreText.min`; `roomName` then extends it. */
export function getRegenerationText(
  plan: { title: string; sourcePrompt: string; origin: PlanOrigin },
  roomName: string,
): string {
  const text = plan.origin === 'generated' ? plan.sourcePrompt : plan.title;
  return getTextLength(text) < LIMITS.choreText.min ? `${text}, ${roomName}` : text;
}

/** Capitalizes `choreText`, and truncates it to `LIMITS.planTitle.max` code points. */
export function createPlanTitle(choreText: string): string {
  const capitalizedText = normalizeText(choreText).replace(/^./u, (first) => first.toUpperCase());
  const codePoints = Array.from(capitalizedText);
  const { max } = LIMITS.planTitle;
  if (codePoints.length <= max) return capitalizedText;
  const prefix = codePoints.slice(0, max - 1).join('');
  return `${prefix.trimEnd()}…`;
}
