import type { AccountScope } from '../src/accountScope';
import { checkIns } from '../src/db/schema/checkIns';

export function listCheckIns(scope: AccountScope) {
  return scope.database.read((executor) => executor.select().from(checkIns));
}
