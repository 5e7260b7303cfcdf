import type { Change, Fields } from '@alcorte/domain/changes';
import { listOwnerFields, specOf } from '@alcorte/domain/collections';
import type { Sql } from './database';
import { enqueueBatch, type OutboxEntry } from './outbox';
import { writeChanges, type Update } from './records';

// These keep a commit under Firestore's 10 MiB, and hold the largest statement in one batch.
const MAX_BATCH_ENTRIES = 3000;
const MAX_BATCH_JSON_LENGTH = 2_500_000;

interface SizedEntry {
  entry: OutboxEntry;
  jsonLength: number;
}

function diffOwnerFields({ collection, before, after }: Update<Fields>): string[] {
  return listOwnerFields(collection).filter(
    (field) => JSON.stringify(before?.[field]) !== JSON.stringify(after?.[field]),
  );
}

function buildEntries(changes: readonly Change[], updates: readonly Update[]): SizedEntry[] {
  const writes = updates
    .filter(({ after }) => after)
    .map((update) => ({
      entry: {
        collection: update.collection,
        id: update.id,
        fields: update.before && diffOwnerFields(update),
      },
      jsonLength: JSON.stringify(update.after).length,
    }));
  // Taken from `changes`: the server may hold a record that this device has not pulled yet.
  const deletions = changes
    .filter(({ op }) => op === 'remove')
    .map(({ collection, id }) => ({ entry: { collection, id, fields: null }, jsonLength: 0 }));
  return [...writes, ...deletions].filter(
    ({ entry }) => specOf(entry.collection).writer === 'owner' && entry.fields?.length !== 0,
  );
}

function splitIntoBatches(entries: readonly SizedEntry[]): OutboxEntry[][] {
  const batches: OutboxEntry[][] = [];
  let batchJsonLength = 0;
  for (const { entry, jsonLength } of entries) {
    const batch = batches.at(-1);
    batchJsonLength += jsonLength;
    if (batch && batch.length < MAX_BATCH_ENTRIES && batchJsonLength <= MAX_BATCH_JSON_LENGTH) {
      batch.push(entry);
    } else {
      batches.push([entry]);
      batchJsonLength = jsonLength;
    }
  }
  return batches;
}

/** Writes a member's `changes` and their outbox entries in the caller's transaction. */
export async function writeTrackedChanges(
  sql: Sql,
  owner: string,
  changes: readonly Change[],
): Promise<Update[]> {
  const updates = await writeChanges(sql, owner, changes);
  for (const batch of splitIntoBatches(buildEntries(changes, updates))) {
    await enqueueBatch(sql, owner, batch);
  }
  return updates;
}
