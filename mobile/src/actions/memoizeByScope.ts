import type { AccountScope } from '../accountScope';

/** Returns a getter that calls `createValue` once for each scope. */
export function memoizeByScope<Value>(createValue: () => Value): (scope: AccountScope) => Value {
  const values = new WeakMap<AccountScope, Value>();
  return (scope) => {
    const value = values.get(scope) ?? createValue();
    values.set(scope, value);
    return value;
  };
}
