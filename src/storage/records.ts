import type { Change } from '@alcorte/domain/changes';
import {
  COLLECTION_NAMES,
  specOf,
  type CollectionName,
  type RecordOf,
} from '@alcorte/domain/collections';
import { monthOf, type Month } from '@alcorte/domain/day';
import type { Transaction } from '@alcorte/domain/entities/transaction';
import { groupBy } from '@alcorte/domain/lists';
import type { Sql } from './database';

/** Transactions are kept and loaded by month; every other collection is loaded whole. */
export type SmallCollection = Exclude<CollectionName, 'transactions'>;
export type SmallRecords = { [Name in SmallCollection]: readonly RecordOf<Name>[] };
export type RowsByMonth = Record<Month, readonly Transaction[]>;

export type AnyRecord = RecordOf<CollectionName>;

/** What happened to one record. Null is "not there". */
export interface Update<Stored = AnyRecord> {
  collection: CollectionName;
  id: string;
  before: Stored | null;
  after: Stored | null;
}

export const SMALL_COLLECTIONS = COLLECTION_NAMES.filter((name) => name !== 'transactions');

// One string for many records, since crossing from SQLite to JavaScript costs by the row.
const AS_JSON_LIST = `'[' || group_concat(data) || ']' AS list`;

export async function readSmallRecords(sql: Sql, owner: string): Promise<SmallRecords> {
  const groups = await sql.query<{ collection: string; list: string }>(
    `SELECT collection, ${AS_JSON_LIST} FROM records
     WHERE owner = ? AND month = '' GROUP BY collection`,
    [owner],
  );
  const entries = SMALL_COLLECTIONS.map((name) => {
    const list = groups.find(({ collection }) => collection === name)?.list;
    return [name, list ? specOf(name).schema.array().parse(JSON.parse(list)) : []];
  });
  return Object.fromEntries(entries) as SmallRecords;
}

/** The months that hold transactions, newest first. */
export async function readMonths(sql: Sql, owner: string): Promise<Month[]> {
  // One index seek for each month. SELECT DISTINCT would scan every record.
  const rows = await sql.query<{ month: Month }>(
    `WITH RECURSIVE months (month) AS (
       SELECT max(month) FROM records WHERE owner = ?1
       UNION ALL
       SELECT (SELECT max(month) FROM records WHERE owner = ?1 AND month < months.month)
       FROM months WHERE month != ''
     )
     SELECT month FROM months WHERE month != '' ORDER BY month DESC`,
    [owner],
  );
  return rows.map(({ month }) => month);
}

/** These were checked when they were written, and are too many to check again at each launch. */
export async function readRows(sql: Sql, owner: string, months: Month[]): Promise<RowsByMonth> {
  const groups = await sql.query<{ month: Month; list: string }>(
    `SELECT month, ${AS_JSON_LIST} FROM records
     WHERE owner = ? AND month IN (SELECT value FROM json_each(?)) GROUP BY month`,
    [owner, JSON.stringify(months)],
  );
  return Object.fromEntries(
    groups.map(({ month, list }) => [month, JSON.parse(list) as Transaction[]]),
  );
}

/** Throws when a record would break its schema, which rolls the whole transaction back. */
export async function writeChanges(
  sql: Sql,
  owner: string,
  changes: readonly Change[],
): Promise<Update[]> {
  const written: Update[][] = [];
  for (const [collection, own] of groupBy(changes, (change) => change.collection)) {
    const updates = await resolveChanges(sql, owner, collection, own);
    await writeUpdates(sql, owner, collection, updates);
    written.push(updates);
  }
  return written.flat();
}

const RECORDS_BY_IDS = `records INDEXED BY records_by_id
  WHERE owner = ? AND collection = ? AND id IN (SELECT value FROM json_each(?))`;

/** The stored records among `ids`. */
export async function readRecordsById(
  sql: Sql,
  owner: string,
  collection: CollectionName,
  ids: readonly string[],
): Promise<AnyRecord[]> {
  const [stored] = await sql.query<{ list: string | null }>(
    `SELECT ${AS_JSON_LIST} FROM ${RECORDS_BY_IDS}`,
    [owner, collection, JSON.stringify(ids)],
  );
  return JSON.parse(stored?.list ?? '[]') as AnyRecord[];
}

async function resolveChanges(
  sql: Sql,
  owner: string,
  collection: CollectionName,
  changes: Change[],
): Promise<Update[]> {
  const ids = changes.map(({ id }) => id);
  const existing = await readRecordsById(sql, owner, collection, ids);
  const updates = new Map<string, Update>(
    existing.map((record) => [
      record.id,
      { collection, id: record.id, before: record, after: record },
    ]),
  );
  const parseRecord = (record: object) => specOf(collection).schema.parse(record) as AnyRecord;

  for (const change of changes) {
    const { id } = change;
    const update = updates.get(id) ?? { collection, id, before: null, after: null };
    if (change.op === 'remove') update.after = null;
    else if (change.op === 'put') update.after = parseRecord({ ...change.fields, id });
    else if (update.after) update.after = parseRecord({ ...update.after, ...change.fields });
    updates.set(id, update);
  }
  return [...updates.values()].filter(
    ({ before, after }) => JSON.stringify(before) !== JSON.stringify(after),
  );
}

async function writeUpdates(
  sql: Sql,
  owner: string,
  collection: CollectionName,
  updates: Update[],
) {
  const deletedIds = updates.filter(({ after }) => !after).map(({ id }) => id);
  const upserts = updates
    .filter(({ after }) => after)
    .map(({ id, after }) => [
      id,
      collection === 'transactions' ? monthOf((after as Transaction).date) : '',
      after,
    ]);
  if (deletedIds.length > 0) {
    await sql.query(`DELETE FROM ${RECORDS_BY_IDS}`, [
      owner,
      collection,
      JSON.stringify(deletedIds),
    ]);
  }
  if (upserts.length > 0) {
    await sql.query(
      `INSERT OR REPLACE INTO records (owner, collection, id, month, data)
       SELECT ?, ?, value ->> 0, value ->> 1, value -> 2 FROM json_each(?)`,
      [owner, collection, JSON.stringify(upserts)],
    );
  }
}
