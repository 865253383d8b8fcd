import type { AccountScope } from '../accountScope';
import type { PushRequest, Refusal } from '../api/generated';
import { pushChanges, pushRoomDeletion } from '../api/sync';
import type { Executor } from '../db/database';
import {
  acknowledgeEntries,
  listPendingEntries,
  refuseEntry,
  type OutboxEntry,
} from '../db/outbox';
import { listRecords } from '../db/syncedRecords';
import type { RecordKind } from '../db/syncedTables';
import { adoptEpoch } from './epoch';
import { API_RECORD_KINDS } from './recordKinds';

const MAX_BATCH_SIZE = 200;
/** At up to 3 bytes a UTF-16 unit, this stays under the server's body limit of 2.5 MB. */
const MAX_BODY_LENGTH = 800_000;

interface Batch {
  entries: OutboxEntry[];
  body: PushRequest;
}

/** Resolves when the outbox holds nothing but refused entries. */
export async function drainOutbox(scope: AccountScope): Promise<void> {
  for (;;) {
    const batch = await scope.database.read((executor) => readBatch(executor, MAX_BATCH_SIZE));
    if (batch.entries.length === 0) return;
    const roomDeletions = batch.entries.filter(
      ({ kind, operation }) => kind === 'room' && operation === 'delete',
    );
    if (roomDeletions.length > 0) await sendRoomDeletions(scope, roomDeletions);
    else await sendBatch(scope, batch);
  }
}

async function readBatch(executor: Executor, batchSize: number): Promise<Batch> {
  const entries = await listPendingEntries(executor, batchSize);
  const getIds = (kind: RecordKind, operation: OutboxEntry['operation']): string[] =>
    entries
      .filter((entry) => entry.kind === kind && entry.operation === operation)
      .map((entry) => entry.recordId);

  const records: Record<string, unknown[]> = {};
  for (const kind of API_RECORD_KINDS) {
    records[kind] = await listRecords(executor, kind, getIds(kind, 'save'));
  }
  const body = { records, deletedPlanIds: getIds('plan', 'delete') };
  const isOversized = entries.length > 1 && JSON.stringify(body).length > MAX_BODY_LENGTH;
  return isOversized ? readBatch(executor, Math.ceil(entries.length / 2)) : { entries, body };
}

async function sendRoomDeletions(scope: AccountScope, entries: OutboxEntry[]): Promise<void> {
  for (const { recordId, sequence } of entries) {
    await pushRoomDeletion(scope.api, recordId);
    await scope.database.write((executor) => acknowledgeEntries(executor, [sequence]));
  }
}

async function sendBatch(scope: AccountScope, { entries, body }: Batch): Promise<void> {
  const { syncEpoch, refusals } = await pushChanges(scope.api, body);
  await scope.database.write(async (executor) => {
    if (!(await adoptEpoch(executor, syncEpoch))) await settleEntries(executor, entries, refusals);
  });
}

async function settleEntries(
  executor: Executor,
  entries: OutboxEntry[],
  refusals: Refusal[],
): Promise<void> {
  const settledSequences = [];
  for (const { kind, recordId, sequence } of entries) {
    const code = refusals.find((refusal) => refusal.kind === kind && refusal.id === recordId)?.code;
    // After `room_deleted`, the next pull deletes the record with its room.
    if (code === undefined || code === 'room_deleted') settledSequences.push(sequence);
    else
      await refuseEntry(executor, sequence, code === 'record_limit_exceeded' ? 'limit' : 'invalid');
  }
  await acknowledgeEntries(executor, settledSequences);
}
