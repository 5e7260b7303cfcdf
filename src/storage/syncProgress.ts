import type { Sql } from './database';
import { readReplica } from './replica';

export interface SyncProgress {
  /** The number of records with edits that wait to be sent. */
  pendingCount: number;
  /** The number of records with edits that the server refused. */
  refusedCount: number;
  /** False until this device has downloaded the whole account once. */
  initialSyncComplete: boolean;
  /** True if the account has a document that this app version cannot parse. */
  hasUnreadable: boolean;
}

export async function readSyncProgress(sql: Sql, owner: string): Promise<SyncProgress> {
  const counts = await sql.query<{ status: string; count: number }>(
    `SELECT status, count(DISTINCT collection || '/' || id) AS count FROM outbox
     WHERE owner = ? GROUP BY status`,
    [owner],
  );
  const getCount = (status: string) => counts.find((row) => row.status === status)?.count ?? 0;
  const replica = await readReplica(sql, owner);
  return {
    pendingCount: getCount('pending'),
    refusedCount: getCount('refused'),
    initialSyncComplete: replica?.initialSyncComplete ?? true,
    hasUnreadable: Object.values(replica?.cursors ?? {}).some((cursor) => cursor.hasUnreadable),
  };
}
