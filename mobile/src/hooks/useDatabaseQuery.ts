import { useIsFocused } from '@react-navigation/native';
import { useQuery, type QueryKey, type UseQueryResult } from '@tanstack/react-query';

import { DATABASE_QUERY_KEY, useAccountScope } from '../context/AccountProvider';
import type { Executor } from '../db/database';

/** Reads the database, and reads it again after each write. `key` lists the operation's inputs. */
export function useDatabaseQuery<Result>(
  key: QueryKey,
  operation: (executor: Executor) => Promise<Result>,
): UseQueryResult<Result> {
  const { database } = useAccountScope();
  // A covered screen catches up on focus, so it never delays the visible one.
  const isFocused = useIsFocused();
  return useQuery({
    queryKey: [DATABASE_QUERY_KEY, ...key],
    queryFn: () => database.read(operation),
    enabled: isFocused,
  });
}
