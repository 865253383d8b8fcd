import type { UseQueryResult } from '@tanstack/react-query';

import { markLetterRead } from '../actions/letters';
import { listDeliveredLetters, type DeliveredLetter } from '../db/letters';
import { useAction } from './useAction';
import { useDatabaseQuery } from './useDatabaseQuery';

export function useLetters(): UseQueryResult<DeliveredLetter[]> {
  return useDatabaseQuery(['letters'], listDeliveredLetters);
}

export function useHasUnreadLetter(): boolean {
  return useLetters().data?.some((letter) => !letter.isRead) ?? false;
}

export function useMarkLetterRead(): (letterId: string) => Promise<void> {
  return useAction(markLetterRead);
}
