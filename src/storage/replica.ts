import { z } from 'zod';
import type { Sql } from './database';
import { generateRandomId } from './randomId';

/** A position in a collection ordered by `updatedAt` and then by document id. */
const positionSchema = z.object({ microseconds: z.int(), documentId: z.string().nullable() });
export type Position = z.infer<typeof positionSchema>;

const cursorSchema = z.object({
  /** The last document that was pulled. */
  position: positionSchema,
  /** A range to read again at `dueAt`, for commits that were in flight during a pull. */
  rescan: z.object({ position: positionSchema, dueAt: z.int() }).nullable(),
  /** True if a document up to `position` was skipped because it could not be parsed. */
  hasUnreadable: z.boolean().default(false),
});
export type Cursor = z.infer<typeof cursorSchema>;

/** The sync state of this device's copy of one account. */
const replicaSchema = z.object({
  id: z.string(),
  initialSyncComplete: z.boolean(),
  cursors: z.record(z.string(), cursorSchema),
  /** The app version that last synced, or null before the first sync. */
  appVersion: z.string().nullable().default(null),
});
export type Replica = z.infer<typeof replicaSchema>;

/** Returns null for the guest, and for an account whose copy was deleted. */
export async function readReplica(sql: Sql, owner: string): Promise<Replica | null> {
  const [row] = await sql.query<{ state: string }>('SELECT state FROM replicas WHERE owner = ?', [
    owner,
  ]);
  return row ? replicaSchema.parse(JSON.parse(row.state)) : null;
}

export async function writeReplica(sql: Sql, owner: string, replica: Replica): Promise<void> {
  await sql.query('INSERT OR REPLACE INTO replicas (owner, state) VALUES (?, ?)', [
    owner,
    JSON.stringify(replica),
  ]);
}

/** Creates the replica unless it exists. A new account has nothing to download. */
export async function ensureReplica(sql: Sql, owner: string, isNewAccount: boolean): Promise<void> {
  if (await readReplica(sql, owner)) return;
  const id = await generateRandomId(sql);
  await writeReplica(sql, owner, {
    id,
    initialSyncComplete: isNewAccount,
    cursors: {},
    appVersion: null,
  });
}
