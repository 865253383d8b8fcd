import { pickByDate, type LocalDate } from '../domain/localDate';
import type { Suggestion } from '../domain/suggestion';
import { translate } from '.';
import { joinFacts } from './format';

const VARIANT_NUMBERS = [1, 2, 3] as const;

/** "Kitchen, 6 min" */
export function formatSuggestionFacts({ room, totalMinutes }: Suggestion): string {
  return joinFacts(room.name, translate('common.minutes', { count: totalMinutes }));
}

export function composeSuggestionReason({ reason }: Suggestion, today: LocalDate): string {
  return translate(`suggestion.reasons.${reason}.${pickByDate(VARIANT_NUMBERS, today)}`);
}

export function composeShortReason({ reason }: Suggestion, today: LocalDate): string {
  return translate(`suggestion.shortReasons.${reason}.${pickByDate(VARIANT_NUMBERS, today)}`);
}
