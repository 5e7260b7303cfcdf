import type { CollectionName } from '@alcorte/domain/collections';
import { groupBy } from '@alcorte/domain/lists';
import type { Sql } from './database';
import { generateRandomId } from './randomId';

export interface RecordKey {
  collection: CollectionName;
  id: string;
}

/** The names of the modified fields, or null when the record was created or deleted. */
type DirtyFields = readonly string[] | null;

/** An entry holds no values. They are read from `records` at send time, so they are never stale. */
export interface OutboxEntry extends RecordKey {
  fields: DirtyFields;
}

/** The entries of one save, which are committed to Firestore atomically. */
export interface OutboxBatch {
  id: string;
  entryCount: number;
  lastSequence: number;
}

export async function enqueueBatch(
  sql: Sql,
  owner: string,
  entries: readonly OutboxEntry[],
): Promise<void> {
  await sql.query(
    `INSERT INTO outbox (owner, batch, collection, id, fields)
     SELECT ?, ?, value ->> 'collection', value ->> 'id', value ->> 'fields' FROM json_each(?)`,
    [owner, await generateRandomId(sql), JSON.stringify(entries)],
  );
}

/** Returns the pending batches, oldest first. */
export function readPendingBatches(sql: Sql, owner: string): Promise<OutboxBatch[]> {
  return sql.query<OutboxBatch>(
    `SELECT batch AS id, count(*) AS entryCount, max(sequence) AS lastSequence FROM outbox
     WHERE owner = ? AND status = 'pending' GROUP BY batch ORDER BY lastSequence`,
    [owner],
  );
}

export function readPendingKeys(
  sql: Sql,
  owner: string,
  lastSequence: number,
): Promise<RecordKey[]> {
  return sql.query<RecordKey>(
    `SELECT DISTINCT collection, id FROM outbox
     WHERE owner = ? AND status = 'pending' AND sequence <= ?`,
    [owner, lastSequence],
  );
}

const parseFields = (json: string | null) => JSON.parse(json ?? 'null') as DirtyFields;

/** Maps each of `ids` that has unsent edits to the union of its entries' fields. */
export async function readDirtyFields(
  sql: Sql,
  owner: string,
  collection: CollectionName,
  ids: readonly string[],
): Promise<Map<string, DirtyFields>> {
  const rows = await sql.query<{ id: string; fields: string | null }>(
    `SELECT id, fields FROM outbox WHERE owner = ? AND collection = ?
     AND id IN (SELECT value FROM json_each(?)) AND status != 'refetch'`,
    [owner, collection, JSON.stringify(ids)],
  );
  const dirtyFields = new Map<string, DirtyFields>();
  for (const row of rows) {
    const previous = dirtyFields.get(row.id);
    const fields = parseFields(row.fields);
    const isWholeRecord = previous === null || fields === null;
    dirtyFields.set(row.id, isWholeRecord ? null : [...new Set([...(previous ?? []), ...fields])]);
  }
  return dirtyFields;
}

// Matches no entry if the batch is unknown.
const PENDING_THROUGH_BATCH = `owner = ? AND status = 'pending'
  AND sequence <= (SELECT max(sequence) FROM outbox WHERE batch = ?)`;

/** Deletes the pending entries up to and including `batchId`. */
export async function acknowledgeBatches(sql: Sql, owner: string, batchId: string): Promise<void> {
  await sql.query(`DELETE FROM outbox WHERE ${PENDING_THROUGH_BATCH}`, [owner, batchId]);
}

/** Marks the pending entries up to and including `batchId` for a refetch instead of a send. */
export async function markBatchesForRefetch(
  sql: Sql,
  owner: string,
  batchId: string,
): Promise<void> {
  await sql.query(`UPDATE outbox SET status = 'refetch' WHERE ${PENDING_THROUGH_BATCH}`, [
    owner,
    batchId,
  ]);
}

export async function markBatchRefused(sql: Sql, batchId: string): Promise<void> {
  await sql.query(`UPDATE outbox SET status = 'refused' WHERE batch = ?`, [batchId]);
}

/** Moves the refused batches to the tail of the queue, where no earlier acknowledgement covers them. */
export async function requeueRefused(sql: Sql, owner: string): Promise<void> {
  const rows = await sql.query<RecordKey & { batch: string; fields: string | null }>(
    `DELETE FROM outbox WHERE owner = ? AND status = 'refused'
     RETURNING batch, collection, id, fields`,
    [owner],
  );
  for (const batchRows of groupBy(rows, ({ batch }) => batch).values()) {
    const entries = batchRows.map((row) => ({ ...row, fields: parseFields(row.fields) }));
    await enqueueBatch(sql, owner, entries);
  }
}

/** Marks the refused entries so that the next sync restores the server's copy of their records. */
export async function discardRefused(sql: Sql, owner: string): Promise<void> {
  await sql.query(`UPDATE outbox SET status = 'refetch' WHERE owner = ? AND status = 'refused'`, [
    owner,
  ]);
}

export function readRefetchEntries(sql: Sql, owner: string) {
  return sql.query<RecordKey & { sequence: number }>(
    `SELECT sequence, collection, id FROM outbox WHERE owner = ? AND status = 'refetch'`,
    [owner],
  );
}

export async function deleteEntries(sql: Sql, sequences: readonly number[]): Promise<void> {
  await sql.query('DELETE FROM outbox WHERE sequence IN (SELECT value FROM json_each(?))', [
    JSON.stringify(sequences),
  ]);
}
