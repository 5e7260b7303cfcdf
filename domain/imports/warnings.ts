import type { DayRange, Instant } from '../day';
import type { Account } from '../entities/account';
import type { AccountReading } from '../entities/statement';
import type { StatementImport } from '../entities/statementImport';
import { hasOverlap, getImportPeriod, getReadingPeriod } from './period';
import { isSameKind } from './targetAccount';
import { isConfirmed, partsOf } from './unfinished';

/** How a statement differs from the account that it is about to be saved in. */
export type Mismatch = 'currency' | 'kind' | 'bank' | 'digits';

/** Returns the most severe difference, or null if `reading` matches `account`. */
export function findMismatch(reading: AccountReading, account: Account): Mismatch | null {
  const { bank, last4 } = reading;
  if (reading.currency !== account.currency) return 'currency';
  if (!isSameKind(reading, account)) return 'kind';
  if (bank && account.bank && bank !== account.bank) return 'bank';
  return last4 && account.last4s.length > 0 && !account.last4s.includes(last4) ? 'digits' : null;
}

type Repetition =
  { kind: 'same-file'; importedAt: Instant } | { kind: 'overlap'; period: DayRange };

/** Whether this file, or some of its period in this account, was imported before. */
export function findRepetition(
  upload: StatementImport,
  reading: AccountReading,
  accountId: string,
  imports: readonly StatementImport[],
): Repetition | null {
  const partIds = partsOf(upload).map(({ id }) => id);
  const earlierImports = imports.filter(
    (record) => isConfirmed(record) && !partIds.includes(record.id),
  );
  const sameFile = earlierImports.find(({ digest }) => digest !== null && digest === upload.digest);
  if (sameFile) return { kind: 'same-file', importedAt: sameFile.createdAt };

  const readingPeriod = getReadingPeriod(reading);
  const period = earlierImports
    .filter((record) => record.accountId === accountId)
    .map(getImportPeriod)
    .find((other) => other && hasOverlap(other, readingPeriod));
  return period ? { kind: 'overlap', period } : null;
}
