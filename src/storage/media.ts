import type { MediaStore } from '../services/mediaStore';
import type { Database, Sql } from './database';

/** A MediaStore that notes whose each file is, and hides everyone else's. */
export function ownedMedia(database: Database, media: MediaStore, owner: string): MediaStore {
  const query = (statement: string, path: string) =>
    database.transaction((sql) => sql.query(statement, [path, owner]));
  const owns = async (path: string) =>
    (await query('SELECT 1 FROM media WHERE path = ? AND owner = ?', path)).length > 0;
  return {
    async put(kind, bytes) {
      const path = await media.put(kind, bytes);
      await query('INSERT INTO media (path, owner) VALUES (?, ?)', path);
      return path;
    },
    get: async (path) => ((await owns(path)) ? media.get(path) : null),
    async remove(path) {
      if (!(await owns(path))) return;
      await media.remove(path);
      await query('DELETE FROM media WHERE path = ? AND owner = ?', path);
    },
  };
}

/** The owner of files whose user was erased, until `purgeErasedMedia` has deleted them. */
export const ERASED = 'erased';

export async function transferMedia(sql: Sql, fromOwner: string, toOwner: string): Promise<void> {
  await sql.query('UPDATE media SET owner = ? WHERE owner = ?', [toOwner, fromOwner]);
}

/** Deletes the files of erased users. A file that fails stays listed for the next call. */
export async function purgeErasedMedia(database: Database, media: MediaStore): Promise<void> {
  const rows = await database.transaction((sql) =>
    sql.query<{ path: string }>('SELECT path FROM media WHERE owner = ?', [ERASED]),
  );
  const erasedMedia = ownedMedia(database, media, ERASED);
  await Promise.allSettled(rows.map(({ path }) => erasedMedia.remove(path)));
}
