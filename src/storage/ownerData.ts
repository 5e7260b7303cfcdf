import { CLOUD_COLLECTIONS } from '@alcorte/domain/collections';
import type { Sql } from './database';

/**
 * Deletes this device's copy of the account's server data, unless some edit is unsent.
 * Device-only records and files stay, since they exist nowhere else.
 */
export async function evictSyncedRecords(sql: Sql, owner: string): Promise<void> {
  const unsent = await sql.query('SELECT 1 FROM outbox WHERE owner = ? LIMIT 1', [owner]);
  if (unsent.length > 0) return;
  await sql.query(
    'DELETE FROM records WHERE owner = ? AND collection IN (SELECT value FROM json_each(?))',
    [owner, JSON.stringify(CLOUD_COLLECTIONS)],
  );
  await sql.query('DELETE FROM replicas WHERE owner = ?', [owner]);
}

/** Deletes all of the owner's records, unsent edits and sync state. */
export async function deleteOwnerRecords(sql: Sql, owner: string): Promise<void> {
  for (const table of ['records', 'outbox', 'replicas']) {
    await sql.query(`DELETE FROM ${table} WHERE owner = ?`, [owner]);
  }
}
