import { openDatabaseAsync } from 'expo-sqlite';
import { openDatabase, type Database } from './database';

export async function openPhoneDatabase(): Promise<Database> {
  const sqlite = await openDatabaseAsync('alcorte.db');
  // A table without rowids needs pages of at least 20 rows. It applies only to a new database.
  await sqlite.execAsync('PRAGMA page_size = 16384');
  // In KiB. With the default 2 MiB, a large pull spills pages to disk.
  await sqlite.execAsync('PRAGMA cache_size = -32768');
  return openDatabase({
    script: (statements) => sqlite.execAsync(statements),
    query: (statement, values = []) => sqlite.getAllAsync(statement, values),
  });
}
