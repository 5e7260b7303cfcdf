import type { MediaStore } from '../services/mediaStore';
import type { Database } from './database';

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
