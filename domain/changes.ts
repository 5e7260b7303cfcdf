import type { CollectionName, RecordOf } from './collections';

export type Fields = Record<string, unknown>;

/**
 * Every edit is a list of these, saved together or not at all. A patch syncs only the fields that
 * it names, so two devices that edit different fields of a record both win.
 */
export type Change =
  | { op: 'put'; collection: CollectionName; id: string; fields: Fields }
  | { op: 'patch'; collection: CollectionName; id: string; fields: Fields }
  | { op: 'remove'; collection: CollectionName; id: string };

/** Creates the record, or replaces it whole. */
export function put<Name extends CollectionName>(collection: Name, record: RecordOf<Name>): Change {
  const { id, ...fields } = record as RecordOf<CollectionName>;
  return { op: 'put', collection, id, fields };
}

/** Does nothing when the record no longer exists. */
export function patch<Name extends CollectionName>(
  collection: Name,
  id: string,
  fields: Partial<Omit<RecordOf<Name>, 'id'>>,
): Change {
  return { op: 'patch', collection, id, fields };
}

export function remove(collection: CollectionName, id: string): Change {
  return { op: 'remove', collection, id };
}

/** A patch of only what a form changed, or nothing. */
export function patchChanged<Name extends CollectionName>(
  collection: Name,
  before: RecordOf<Name>,
  edited: Partial<Omit<RecordOf<Name>, 'id'>>,
): Change[] {
  const previous: Fields & { id: string } = before;
  const changed = Object.entries(edited).filter(
    ([key, value]) => JSON.stringify(value) !== JSON.stringify(previous[key]),
  );
  if (changed.length === 0) return [];
  return [{ op: 'patch', collection, id: previous.id, fields: Object.fromEntries(changed) }];
}
