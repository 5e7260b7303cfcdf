import initSqlJs from 'sql.js';
import { openDatabase } from '../../src/storage/database';

/** Real SQLite in memory. Opening the same one again is a restart. */
export async function memorySql() {
  const sqlite = new (await initSqlJs()).Database();
  return {
    async script(statements) {
      sqlite.exec(statements);
    },
    async query(statement, values = []) {
      const [result] = sqlite.exec(statement, values);
      return (result?.values ?? []).map((row) =>
        Object.fromEntries(result.columns.map((name, index) => [name, row[index]])),
      );
    },
  };
}

export const memoryDatabase = async () => openDatabase(await memorySql());
