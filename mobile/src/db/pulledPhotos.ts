import { sql } from 'drizzle-orm';

import type { PhotoAddress } from '../domain/photo';
import type { Executor } from './database';
import { pendingUploads, photos, photoVersions } from './schema/photos';
import { sessions } from './schema/sessions';

/** A null `key` is a removal. */
export type PulledPhoto = PhotoAddress & { key: string | null; updatedAt: number };

/**
 * Stores each pulled slot unless this device has a later version. No file is touched. A photo
 * whose session is missing is skipped: the server sends it again after that session.
 */
export async function applyPulledPhotos(executor: Executor, records: PulledPhoto[]): Promise<void> {
  if (records.length === 0) return;
  const withPulled = sql`
    with record(session_id, slot, key, updated_at) as (
      select value ->> 'sessionId', value ->> 'slot', value ->> 'key', value ->> 'updatedAt'
      from json_each(${JSON.stringify(records)})
    ), pulled as (
      select * from record
      where exists (select 1 from ${sessions} s where s.id = record.session_id)
        and not exists (select 1 from ${photoVersions} v
          where v.session_id = record.session_id and v.slot = record.slot
            and v.updated_at > record.updated_at)
    )`;

  await executor.run(sql`${withPulled}
    insert or replace into ${photoVersions} (session_id, slot, updated_at)
    select session_id, slot, updated_at from pulled`);
  await executor.run(sql`${withPulled}
    delete from ${pendingUploads}
    where (session_id, slot) in (select session_id, slot from pulled)`);
  await executor.run(sql`${withPulled}
    delete from ${photos}
    where (session_id, slot) in (select session_id, slot from pulled where key is null)`);
  await executor.run(sql`${withPulled}
    insert into ${photos} (session_id, slot, file_id, has_local_file, key)
    select session_id, slot, key, false, key from pulled where key is not null
    on conflict do update set file_id = excluded.key, key = excluded.key,
      has_local_file = has_local_file and file_id = excluded.key`);
}

/**
 * Queues every removal and every photo whose full size is on this device, for a server restored
 * from a backup. The other photos cannot be sent, so the next pull decides whether they exist.
 */
export async function requeuePhotos(executor: Executor): Promise<void> {
  await executor.run(sql`
    delete from ${photoVersions}
    where (session_id, slot) in (select session_id, slot from ${photos} where not has_local_file)`);
  await executor.run(sql`delete from ${photos} where not has_local_file`);
  await executor.run(sql`
    insert or replace into ${pendingUploads} (session_id, slot, file_id)
    select session_id, slot, file_id
    from ${photoVersions} left join ${photos} using (session_id, slot)`);
}
