import type { UseQueryResult } from '@tanstack/react-query';

import { markLetterRead } from '../actions/letters';
import { hasUnreadLetter, listDeliveredLetters, type DeliveredLetter } from '../db/letters';
import { useAction } from './useAction';
import { useDatabaseQuery } from './useDatabaseQuery';

export function useLetters(): UseQueryResult<DeliveredLetter[]> {
  return useDatabaseQuery(['letters'], listDeliveredLetters);
}

export function useHasUnreadLetter(): boolean {
  return useDatabaseQuery(['hasUnreadLetter'], hasUnreadLetter).data ?? false;
}

export function useMarkLetterRead(): (letterId: string) => Promise<void> {
  return useAction(markLetterRead);
}
