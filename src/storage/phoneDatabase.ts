import { openDatabaseAsync } from 'expo-sqlite';
import { openDatabase, type Database } from './database';

export async function openPhoneDatabase(): Promise<Database> {
  const sqlite = await openDatabaseAsync('alcorte.db');
  return openDatabase({
    script: (statements) => sqlite.execAsync(statements),
    query: (statement, values = []) => sqlite.getAllAsync(statement, values),
  });
}
