import { remove, type Change } from '../changes';
import type { Instant } from '../day';
import type { AccountReading } from '../entities/statement';
import type { StatementImport } from '../entities/statementImport';
import { indexById } from '../lists';

/** One account's share of a file. Its id is that of its review and of its confirmed import. */
export interface Part {
  id: string;
  reading: AccountReading;
  /** False for the further accounts that some banks print in the same file. */
  main: boolean;
}

export const isConfirmed = ({ status }: StatementImport): boolean => status === 'confirmed';

export const isBeingRead = ({ status }: StatementImport): boolean =>
  status === 'uploaded' || status === 'extracting';

/**
 * The files that are not yet confirmed or discarded. `uploads` are this phone's copies. A member's
 * `imports` hold the server's too, which has the result when the app was closed before it came.
 */
export function unfinishedImports(
  uploads: readonly StatementImport[],
  imports: readonly StatementImport[],
  now: Instant,
): StatementImport[] {
  const byId = indexById(uploads);
  for (const fromServer of imports.filter((record) => !isConfirmed(record))) {
    const local = byId.get(fromServer.id) ?? fromServer;
    if (local !== fromServer && local.status === 'ready') continue;
    byId.set(local.id, { ...fromServer, accountId: local.accountId, filePath: local.filePath });
  }
  return [...byId.values()].map((record) =>
    isBeingRead(record) && now > (record.deadline ?? 0)
      ? { ...record, status: 'failed', error: 'interrupted' }
      : record,
  );
}

export function partsOf({ id, statement }: StatementImport): Part[] {
  if (!statement) return [];
  // A savings pocket repeats its account's number, which must not send its rows there.
  const others = statement.otherAccounts.map((other) =>
    other.last4 === statement.last4 ? { ...other, last4: null } : other,
  );
  return [statement, ...others]
    .map((reading, index) => ({ id: `${id}-${index}`, reading, main: index === 0 }))
    .filter(({ reading }) => reading.rows.length > 0);
}

export function openParts(upload: StatementImport, imports: readonly StatementImport[]): Part[] {
  return partsOf(upload).filter((part) => !imports.some(({ id }) => id === part.id));
}

/** Drops a file's rows and edits, here and on the server. What was confirmed stays. */
export function closingChanges(upload: StatementImport): Change[] {
  return [
    remove('uploads', upload.id),
    remove('imports', upload.id),
    ...partsOf(upload).map(({ id }) => remove('reviews', id)),
  ];
}
