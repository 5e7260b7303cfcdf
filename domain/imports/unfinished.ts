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

interface ImportRecords {
  /** This device's records. */
  uploads: readonly StatementImport[];
  /** Confirmed imports and, for a member, the server's record of each extraction. */
  imports: readonly StatementImport[];
}

/**
 * Lists the files that are neither confirmed nor discarded. `pendingIds` are the imports with a
 * request in flight. Any other that is still `extracting` after its deadline is reported as failed.
 */
export function listUnfinishedImports(
  { uploads, imports }: ImportRecords,
  pendingIds: readonly string[],
  now: Instant,
): StatementImport[] {
  const recordsById = indexById(uploads);
  for (const remote of imports.filter((record) => !isConfirmed(record))) {
    const local = recordsById.get(remote.id);
    if (!local) recordsById.set(remote.id, remote);
    else if (!hasResponse(local) && (remote.status === 'ready' || !pendingIds.includes(local.id))) {
      recordsById.set(local.id, {
        ...remote,
        accountId: local.accountId,
        filePath: local.filePath,
      });
    }
  }
  const hasTimedOut = ({ id, status, deadline }: StatementImport) =>
    status === 'extracting' && !pendingIds.includes(id) && (deadline === null || now > deadline);
  return [...recordsById.values()].map((record) =>
    hasTimedOut(record) ? { ...record, status: 'failed', error: 'interrupted' } : record,
  );
}

const hasResponse = ({ status, error }: StatementImport) =>
  status !== 'extracting' && error !== 'interrupted';

/** Whether the confirmed import `record` was created from the file with id `uploadId`. */
export const isPartOf = (record: StatementImport, uploadId: string): boolean =>
  record.id.startsWith(`${uploadId}-`);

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

/** Excludes the rows that are printed but must not be counted. */
export const countIncludedRows = (parts: readonly Part[]): number =>
  parts.flatMap(({ reading }) => reading.rows).filter(({ included }) => included).length;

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
