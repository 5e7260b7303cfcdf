import type { DayRange, Instant } from '../day';
import type { Account } from '../entities/account';
import type { AccountReading } from '../entities/statement';
import type { StatementImport } from '../entities/statementImport';
import { overlaps, periodOfImport, periodOfReading } from './period';
import { isSameKind } from './targetAccount';
import { isConfirmed, partsOf } from './unfinished';

/** How a statement differs from the account that it is about to be saved in. */
export type Mismatch = 'currency' | 'kind' | 'bank' | 'digits';

/** The gravest difference, or null when the statement fits the account. */
export function mismatchOf(reading: AccountReading, account: Account): Mismatch | null {
  const { bank, last4 } = reading;
  if (reading.currency !== account.currency) return 'currency';
  if (!isSameKind(reading, account)) return 'kind';
  if (bank && account.bank && bank !== account.bank) return 'bank';
  return last4 && account.last4s.length > 0 && !account.last4s.includes(last4) ? 'digits' : null;
}

export type Repetition =
  { kind: 'same-file'; importedAt: Instant } | { kind: 'overlap'; period: DayRange };

/** Whether this file, or some of its period in this account, was imported before. */
export function repetitionOf(
  upload: StatementImport,
  reading: AccountReading,
  accountId: string,
  imports: readonly StatementImport[],
): Repetition | null {
  const ownParts = partsOf(upload).map(({ id }) => id);
  const earlier = imports.filter((record) => isConfirmed(record) && !ownParts.includes(record.id));
  const sameFile = earlier.find(({ digest }) => digest !== null && digest === upload.digest);
  if (sameFile) return { kind: 'same-file', importedAt: sameFile.createdAt };

  const own = periodOfReading(reading);
  const period = earlier
    .filter((record) => record.accountId === accountId)
    .map(periodOfImport)
    .find((other) => other && overlaps(other, own));
  return period ? { kind: 'overlap', period } : null;
}
