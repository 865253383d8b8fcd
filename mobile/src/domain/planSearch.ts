import { foldText } from './text';

/** Shorter words, such as "the", match too many titles unless the query has no other. */
const MIN_KEYWORD_LENGTH = 4;

/** Returns the plans whose title contains a word of `query`, most matches first. */
export function searchPlans<Item extends { title: string }>(plans: Item[], query: string): Item[] {
  const words = foldText(query).match(/[\p{L}\p{M}\p{N}]+/gu);
  if (words === null) return plans;
  const longWords = words.filter((word) => word.length >= MIN_KEYWORD_LENGTH);
  const keywords = longWords.length > 0 ? longWords : words;

  return plans
    .map((plan) => {
      const title = foldText(plan.title);
      return { plan, matchCount: keywords.filter((keyword) => title.includes(keyword)).length };
    })
    .filter(({ matchCount }) => matchCount > 0)
    .sort((first, second) => second.matchCount - first.matchCount)
    .map(({ plan }) => plan);
}
