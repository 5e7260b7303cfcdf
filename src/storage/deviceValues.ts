import type { Sql } from './database';

/** Values that belong to the phone rather than to a user. */
export async function readDeviceValue(sql: Sql, key: string): Promise<string | null> {
  const [row] = await sql.query<{ value: string }>('SELECT value FROM device WHERE key = ?', [key]);
  return row?.value ?? null;
}

export async function writeDeviceValue(sql: Sql, key: string, value: string): Promise<void> {
  await sql.query('INSERT OR REPLACE INTO device (key, value) VALUES (?, ?)', [key, value]);
}

export async function deleteDeviceValue(sql: Sql, key: string): Promise<void> {
  await sql.query('DELETE FROM device WHERE key = ?', [key]);
}
