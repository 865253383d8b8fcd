import { removeRepeatedStarters, type PlanCandidate } from './planCandidates';
import { foldText } from './text';

const MAX_RESULT_COUNT = 5;
const DEFAULT_STARTER_COUNT = 3;
/** A shorter Latin word occurs inside too many unrelated terms, as "pot" does in "spots". */
const MIN_SUBSTRING_LENGTH = 4;

/** Words of a typed sentence that do not identify a chore. */
const STOP_WORDS = new Set(
  `a all am an and are at be been can clean cleaned cleaning d do for from full get got has have
  help i in is it its just ll m me my need needs of off on our out please really s should so some
  t that the there this to too up ve very want was we with you`.split(/\s+/),
);

function splitWords(text: string): string[] {
  return foldText(text).match(/[\p{L}\p{M}\p{N}]+/gu) ?? [];
}

/** Matches an unfinished `word` ("sto"), a compound ("dishwasher") and an inflection ("stoves"). */
function isMatch(word: string, term: string): boolean {
  const isSubstringAllowed = word.length >= MIN_SUBSTRING_LENGTH || /[^a-z0-9]/.test(word);
  if (isSubstringAllowed ? term.includes(word) : term.startsWith(word)) return true;
  return term.length >= MIN_SUBSTRING_LENGTH && word.startsWith(term);
}

/** A whole-word match counts double. */
function scoreMatch({ title, keywords }: PlanCandidate, words: string[]): number {
  const terms = [...splitWords(title), ...keywords].filter((term) => !STOP_WORDS.has(term));
  const matchedWords = words.filter((word) => terms.some((term) => isMatch(word, term)));
  return matchedWords.length + matchedWords.filter((word) => terms.includes(word)).length;
}

/**
 * Returns the plans of other rooms that may be results. A starter plan must match a word that no
 * plan of the selected room does, because a keyword such as "disaster" occurs in every room.
 */
function listOtherRoomCandidates(
  candidates: PlanCandidate[],
  roomId: string,
  words: string[],
): PlanCandidate[] {
  const unmatchedWords = words.filter(
    (word) =>
      !candidates.some(
        (candidate) => candidate.room.id === roomId && scoreMatch(candidate, [word]) > 0,
      ),
  );
  return candidates.filter(
    (candidate) =>
      candidate.room.id !== roomId &&
      (candidate.starterId === null || scoreMatch(candidate, unmatchedWords) > 0),
  );
}

/** Removes starter plans that have the title of a saved plan, as their rows would look alike. */
function removeShadowedStarters(candidates: PlanCandidate[]): PlanCandidate[] {
  const savedTitles = new Set(
    candidates.filter(({ starterId }) => starterId === null).map(({ title }) => foldText(title)),
  );
  return candidates.filter(
    ({ source, title }) => source.type === 'plan' || !savedTitles.has(foldText(title)),
  );
}

/**
 * Returns the best matches for `query` in any room, with those of `roomId` first among equals.
 * Without search words it returns that room's plans, and without a match its starter plans.
 */
export function searchPlans(
  allCandidates: PlanCandidate[],
  roomId: string,
  query: string,
): PlanCandidate[] {
  const candidates = removeShadowedStarters(allCandidates);
  const roomCandidates = candidates.filter(({ room }) => room.id === roomId);
  const starters = roomCandidates
    .filter(({ source }) => source.type === 'starter')
    .slice(0, DEFAULT_STARTER_COUNT);
  const words = splitWords(query).filter((word) => !STOP_WORDS.has(word));
  if (words.length === 0) {
    const savedPlans = roomCandidates.filter(({ source }) => source.type === 'plan');
    return [...savedPlans, ...starters].slice(0, MAX_RESULT_COUNT);
  }

  const matches = [...roomCandidates, ...listOtherRoomCandidates(candidates, roomId, words)]
    .map((candidate) => ({ candidate, score: scoreMatch(candidate, words) }))
    .filter(({ score }) => score > 0)
    .sort((first, second) => second.score - first.score)
    .map(({ candidate }) => candidate);
  return matches.length > 0 ? removeRepeatedStarters(matches).slice(0, MAX_RESULT_COUNT) : starters;
}
