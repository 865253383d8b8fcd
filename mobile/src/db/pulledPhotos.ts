import { sql } from 'drizzle-orm';

import type { PhotoAddress } from '../domain/photo';
import type { Executor } from './database';
import { pendingUploads, photos } from './schema/photos';
import { sessions } from './schema/sessions';
import { photoTombstones, syncState } from './schema/syncState';

/** A null `key` is a removal. */
export type PulledPhoto = PhotoAddress & { key: string | null };

/**
 * Stores the server's version of each slot that has no pending change. No file is touched. A photo
 * whose session is missing is skipped: the server sends it again after that session.
 */
export async function applyPulledPhotos(executor: Executor, records: PulledPhoto[]): Promise<void> {
  if (records.length === 0) return;
  const withPulled = sql`
    with record(session_id, slot, key) as (
      select value ->> 'sessionId', value ->> 'slot', value ->> 'key'
      from json_each(${JSON.stringify(records)})
    ), pulled as (
      select * from record
      where session_id in (select id from ${sessions})
        and not exists (select 1 from ${pendingUploads} p
          where p.session_id = record.session_id and p.slot = record.slot)
    )`;

  // A key that was removed in an earlier epoch has come back with a server backup. Queuing its
  // removal also excludes it from `pulled` in the statements below.
  await executor.run(sql`${withPulled}
    insert into ${pendingUploads} (session_id, slot)
    select session_id, slot from pulled join ${photoTombstones} using (key)
    where ${photoTombstones.epoch} is not (select epoch from ${syncState})
      and not exists (select 1 from ${photos} p
        where p.session_id = pulled.session_id and p.slot = pulled.slot)`);
  await executor.run(sql`${withPulled}
    delete from ${photos}
    where (session_id, slot) in (select session_id, slot from pulled where key is null)`);
  await executor.run(sql`${withPulled}
    insert into ${photos} (session_id, slot, file_id, has_local_file, key)
    select session_id, slot, key, false, key from pulled where key is not null
    on conflict do update set file_id = excluded.key, has_local_file = false, key = excluded.key
    where ${photos.key} is not excluded.key`);
}
