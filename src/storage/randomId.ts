import type { Sql } from './database';

/** Returns 128 random bits in hexadecimal. */
export async function generateRandomId(sql: Sql): Promise<string> {
  const [row] = await sql.query<{ id: string }>('SELECT lower(hex(randomblob(16))) AS id');
  if (!row) throw new Error('randomblob() returned no row.');
  return row.id;
}
