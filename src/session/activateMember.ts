import type { User } from '@alcorte/domain/entities/user';
import { mergeGuestRecords, type RecordSet } from '@alcorte/domain/guestMerge';
import type { Database, Sql } from '../storage/database';
import { GUEST, LocalStore } from '../storage/localStore';
import { transferMedia } from '../storage/media';
import { deleteOwnerRecords } from '../storage/ownerData';
import { readMonths, readRows, readSmallRecords } from '../storage/records';
import { ensureReplica } from '../storage/replica';
import { pullAll } from '../storage/sync/puller';
import { applyRemoteRecords } from '../storage/sync/reconcile';
import type { Remote } from '../storage/sync/remote';
import { writeTrackedChanges } from '../storage/trackChanges';
import { writeOwner } from './savedOwner';

/** The result of `openAccount` for a signed-in login. */
export interface OpenedAccount {
  uid: string;
  user: User;
  created: boolean;
}

/** True if the guest entered anything. The app writes the excluded collections by itself. */
export async function hasGuestData(sql: Sql): Promise<boolean> {
  const rows = await sql.query(
    `SELECT 1 FROM records
     WHERE owner = ? AND collection NOT IN ('users', 'flags', 'snapshots') LIMIT 1`,
    [GUEST],
  );
  return rows.length > 0;
}

async function readAllRecords(sql: Sql, owner: string): Promise<RecordSet> {
  const rowsByMonth = await readRows(sql, owner, await readMonths(sql, owner));
  return {
    ...(await readSmallRecords(sql, owner)),
    transactions: Object.values(rowsByMonth).flat(),
  };
}

async function migrateGuestData(sql: Sql, uid: string): Promise<void> {
  const changes = mergeGuestRecords(
    await readAllRecords(sql, GUEST),
    await readAllRecords(sql, uid),
  );
  await writeTrackedChanges(sql, uid, changes);
  await transferMedia(sql, GUEST, uid);
  await deleteOwnerRecords(sql, GUEST);
}

/**
 * Makes `account` the owner that opens at launch. The guest's data moves in the same transaction,
 * so an interruption leaves either the guest intact or the member with a full outbox.
 */
export async function activateMember(
  database: Database,
  remote: Remote,
  { uid, user, created }: OpenedAccount,
  { migrateGuest }: { migrateGuest: boolean },
): Promise<void> {
  await database.transaction(async (sql) => {
    await ensureReplica(sql, uid, created);
    await applyRemoteRecords(sql, uid, [{ collection: 'users', id: user.id, record: user }]);
  });
  // The merge compares the guest's records with the account's, to avoid duplicates.
  if (migrateGuest && !created) await pullAll(new LocalStore(database, uid), remote);
  await database.transaction(async (sql) => {
    if (migrateGuest) await migrateGuestData(sql, uid);
    await writeOwner(sql, uid);
  });
}
