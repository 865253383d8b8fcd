import type { PushedRecordsRequest } from '../api/generated';
import { RECORD_KINDS, type RecordKind, type SyncedRow } from '../db/syncedTables';

type ApiRecord<Kind extends RecordKind> = NonNullable<PushedRecordsRequest[Kind]>[number];

/** Only ended sessions are synced. */
type PushedRow<Kind extends RecordKind> = Kind extends 'session'
  ? SyncedRow<Kind> & { state: 'completed' | 'abandoned'; endedAt: number }
  : SyncedRow<Kind>;

/** Makes an optional field that only one side has count as a difference. */
type DeepRequired<Value> = Value extends object
  ? { [Key in keyof Value]-?: DeepRequired<Value[Key]> }
  : Value;

type AreEqual<First, Second> = [First, Second] extends [Second, First] ? true : false;

type MatchingKind = {
  [Kind in RecordKind]: AreEqual<
    DeepRequired<PushedRow<Kind>>,
    DeepRequired<ApiRecord<Kind>>
  > extends true
    ? Kind
    : never;
}[RecordKind];

/**
 * Rows are pushed and pulled without conversion. This assignment fails to compile, naming the
 * kind, when a table differs from its serializer in backend/sync/serializers/records.py.
 */
export const API_RECORD_KINDS: MatchingKind[] = RECORD_KINDS;
