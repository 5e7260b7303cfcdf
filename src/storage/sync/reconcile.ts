import { put, remove, type Change, type Fields } from '@alcorte/domain/changes';
import { listOwnerFields, specOf } from '@alcorte/domain/collections';
import { groupBy, indexById } from '@alcorte/domain/lists';
import type { Sql } from '../database';
import { readDirtyFields, type RecordKey } from '../outbox';
import { readRecordsById, writeChanges, type Update } from '../records';
import type { RemoteRecord } from './remote';

const pickFields = (record: Fields, names: readonly string[]): Fields =>
  Object.fromEntries(names.map((name) => [name, record[name]]));

/** Returns the unsent edits to `keys` as changes that carry the current local values. */
export async function readUnsentChanges(
  sql: Sql,
  owner: string,
  keys: readonly RecordKey[],
): Promise<Change[]> {
  const changes: Change[] = [];
  for (const [collection, group] of groupBy(keys, (key) => key.collection)) {
    const ids = group.map(({ id }) => id);
    const dirtyFields = await readDirtyFields(sql, owner, collection, ids);
    if (dirtyFields.size === 0) continue;
    const dirtyIds = [...dirtyFields.keys()];
    const records = indexById(await readRecordsById(sql, owner, collection, dirtyIds));
    const ownerFields = listOwnerFields(collection);

    for (const [id, names] of dirtyFields) {
      const record = records.get(id);
      if (record) {
        // Parsing fills in the defaults of fields that are newer than the stored record.
        const fields = pickFields(specOf(collection).schema.parse(record), names ?? ownerFields);
        changes.push({ op: names ? 'patch' : 'put', collection, id, fields });
      } else if (!names) {
        changes.push(remove(collection, id));
      }
      // Otherwise another device deleted the record, and its field edits are dropped.
    }
  }
  return changes;
}

/** Stores the server's `records` with this device's unsent edits applied on top. */
export async function applyRemoteRecords(
  sql: Sql,
  owner: string,
  records: readonly RemoteRecord[],
): Promise<Update[]> {
  const unsentChanges = await readUnsentChanges(sql, owner, records);
  const getPath = ({ collection, id }: RecordKey) => `${collection}/${id}`;
  const replacedPaths = new Set(unsentChanges.filter(({ op }) => op !== 'patch').map(getPath));
  const remoteChanges = records
    .filter((key) => !replacedPaths.has(getPath(key)))
    .map(({ collection, id, record }) =>
      record ? put(collection, record) : remove(collection, id),
    );
  const patches = unsentChanges.filter(({ op }) => op === 'patch');
  return writeChanges(sql, owner, [...remoteChanges, ...patches]);
}
