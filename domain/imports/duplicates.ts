import { addDays, dayNumber, type Day } from '../day';
import { isPlaceholderAccount } from '../entities/account';
import type { AccountReading, StatementRow } from '../entities/statement';
import type { Transaction } from '../entities/transaction';
import { groupBy } from '../lists';
import { compare, isNegative, multiply, ratio } from '../money';
import { bestMatches } from './bestMatches';
import type { Ledger } from './ledger';
import { overlaps, periodOfImport, periodOfReading, spanOf } from './period';

const MAX_DAYS_APART = 1;
const MAX_WITH_TIP = '1.25';
const NEVER_TIPPED = ['card-payment', 'own-transfer', 'cash', 'sent', 'fees', 'subscriptions'];

/** Saved transactions, by the position of the statement's row that each one explains. */
export interface Matches {
  duplicates: ReadonlyMap<number, Transaction>;
  /** Receipts that the bank charged a little higher, as it does with a tip. */
  tips: ReadonlyMap<number, Transaction>;
}

type MatchSources = Pick<Ledger, 'accounts' | 'rows' | 'imports'>;

interface Numbered extends StatementRow {
  position: number;
  day: number;
}

/** An imported row is matched by what its statement said, whatever the user has edited since. */
const asPrinted = (saved: Transaction) => saved.printed ?? saved;

export function findMatches(
  reading: AccountReading,
  accountId: string,
  ledger: MatchSources,
): Matches {
  const rows = reading.rows
    .map((row, position) => ({ ...row, position, day: dayNumber(row.date) }))
    .filter(({ included }) => included);
  const saved = listComparableRows(reading, accountId, ledger);
  const duplicates = matchDuplicates(rows, saved);
  const explained = new Set(duplicates.values());
  const tips = matchTips(
    rows.filter(({ position }) => !duplicates.has(position)),
    saved.filter((row) => row.source === 'receipt' && !row.importId && !explained.has(row)),
  );
  return { duplicates, tips };
}

function listComparableRows(
  reading: AccountReading,
  accountId: string,
  { accounts, rows, imports }: MatchSources,
): Transaction[] {
  const period = periodOfReading(reading);
  // A bank lists a transaction once, so statements of disjoint periods share no rows.
  const disjointImportIds = new Set<string | null>(
    imports
      .filter((record) => {
        const otherPeriod = periodOfImport(record);
        return otherPeriod && !overlaps(otherPeriod, period);
      })
      .map(({ id }) => id),
  );
  // A placeholder account's transactions may have been paid from any real account.
  const placeholderIds = accounts
    .filter((account) => isPlaceholderAccount(account) && account.currency === reading.currency)
    .map(({ id }) => id);
  const isUnassigned = (row: Transaction) =>
    !row.importId && placeholderIds.includes(row.accountId);
  const span = spanOf(reading.rows);
  const from = addDays(span.from, -MAX_DAYS_APART);
  const to = addDays(span.to, MAX_DAYS_APART);
  return rows.filter((row) => {
    if (row.accountId !== accountId && !isUnassigned(row)) return false;
    const { date } = asPrinted(row);
    return date >= from && date <= to && !disjointImportIds.has(row.importId);
  });
}

function daysAround(date: Day): number[] {
  const day = dayNumber(date);
  return [day, day - MAX_DAYS_APART, day + MAX_DAYS_APART];
}

function matchDuplicates(rows: Numbered[], saved: Transaction[]): Map<number, Transaction> {
  const waiting = groupBy(rows, ({ amount, day }) => `${amount} ${day}`);
  const matches = new Map<number, Transaction>();
  let unused = saved.map((row) => ({ row, day: dayNumber(asPrinted(row).date) }));
  // Nearest date first and, among rows of one amount and day, the one that reads the same.
  for (const offset of [0, MAX_DAYS_APART, -MAX_DAYS_APART]) {
    for (const fits of RESEMBLANCES) {
      unused = unused.filter(({ row, day }) => {
        const alike = waiting.get(`${asPrinted(row).amount} ${day + offset}`) ?? [];
        const index = alike.findIndex((candidate) => fits(candidate, row));
        const [match] = index < 0 ? [] : alike.splice(index, 1);
        if (match) matches.set(match.position, row);
        return !match;
      });
    }
  }
  return matches;
}

const RESEMBLANCES: ((row: StatementRow, saved: Transaction) => boolean)[] = [
  (row, saved) => row.description === saved.printed?.text,
  (row, saved) => row.suggestedCategoryId === saved.categoryId,
  () => true,
];

function matchTips(rows: Numbered[], receipts: Transaction[]): Map<number, Transaction> {
  const chargesByDay = groupBy(
    rows.filter(
      (row) =>
        isNegative(row.amount) &&
        !row.instalment &&
        !NEVER_TIPPED.includes(row.suggestedCategoryId),
    ),
    ({ day }) => day,
  );
  return bestMatches(
    receipts.flatMap((receipt) => {
      const withFullTip = multiply(receipt.amount, MAX_WITH_TIP);
      return daysAround(receipt.date)
        .flatMap((day) => chargesByDay.get(day) ?? [])
        .filter(
          ({ amount }) => compare(amount, receipt.amount) < 0 && compare(amount, withFullTip) >= 0,
        )
        .map((row) => ({
          left: row.position,
          right: receipt,
          distance:
            ratio(row.amount, receipt.amount) +
            (row.suggestedCategoryId === receipt.categoryId ? 0 : 1),
        }));
    }),
  );
}
