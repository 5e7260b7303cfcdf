import { addDays, dayNumber, type Day } from '../day';
import { isPlaceholderAccount } from '../entities/account';
import type { AccountReading, StatementRow } from '../entities/statement';
import type { Transaction } from '../entities/transaction';
import { groupBy } from '../lists';
import { compare, isNegative, multiply, ratio } from '../money';
import { bestMatches } from './bestMatches';
import type { Ledger } from './ledger';
import { hasOverlap, getImportPeriod, getReadingPeriod, getDateRange } from './period';

const MAX_DAYS_APART = 1;
const MAX_TIP_MULTIPLIER = '1.25';
const UNTIPPED_CATEGORY_IDS = [
  'card-payment',
  'own-transfer',
  'cash',
  'sent',
  'fees',
  'subscriptions',
];

/** Saved transactions, by the position of the statement's row that each one matches. */
export interface Matches {
  duplicates: ReadonlyMap<number, Transaction>;
  /** Receipts that the bank charged a little higher, as it does with a tip. */
  tips: ReadonlyMap<number, Transaction>;
}

type MatchSources = Pick<Ledger, 'accounts' | 'rows' | 'imports'>;

interface IndexedRow extends StatementRow {
  position: number;
  day: number;
}

/** An imported row is matched by its printed values, whatever the user has edited since. */
const getPrintedValues = (saved: Transaction) => saved.printed ?? saved;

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
  const matchedTransactions = new Set(duplicates.values());
  const tips = matchTips(
    rows.filter(({ position }) => !duplicates.has(position)),
    saved.filter(
      (row) => row.source === 'receipt' && !row.importId && !matchedTransactions.has(row),
    ),
  );
  return { duplicates, tips };
}

function listComparableRows(
  reading: AccountReading,
  accountId: string,
  { accounts, rows, imports }: MatchSources,
): Transaction[] {
  const period = getReadingPeriod(reading);
  // A bank lists a transaction once, so statements of disjoint periods share no rows.
  const disjointImportIds = new Set<string | null>(
    imports
      .filter((record) => {
        const otherPeriod = getImportPeriod(record);
        return otherPeriod && !hasOverlap(otherPeriod, period);
      })
      .map(({ id }) => id),
  );
  // A placeholder account's transactions may have been paid from any real account.
  const placeholderIds = accounts
    .filter((account) => isPlaceholderAccount(account) && account.currency === reading.currency)
    .map(({ id }) => id);
  const isUnassigned = (row: Transaction) =>
    !row.importId && placeholderIds.includes(row.accountId);
  const span = getDateRange(reading.rows);
  const from = addDays(span.from, -MAX_DAYS_APART);
  const to = addDays(span.to, MAX_DAYS_APART);
  return rows.filter((row) => {
    if (row.accountId !== accountId && !isUnassigned(row)) return false;
    const { date } = getPrintedValues(row);
    return date >= from && date <= to && !disjointImportIds.has(row.importId);
  });
}

function listNearbyDayNumbers(date: Day): number[] {
  const day = dayNumber(date);
  return [day, day - MAX_DAYS_APART, day + MAX_DAYS_APART];
}

function matchDuplicates(rows: IndexedRow[], saved: Transaction[]): Map<number, Transaction> {
  const unmatchedRowsByKey = groupBy(rows, ({ amount, day }) => `${amount} ${day}`);
  const matches = new Map<number, Transaction>();
  let unmatchedRows = saved.map((row) => ({ row, day: dayNumber(getPrintedValues(row).date) }));
  // The nearest date wins. `MATCH_PREDICATES` breaks ties, strictest first.
  for (const offset of [0, MAX_DAYS_APART, -MAX_DAYS_APART]) {
    for (const isMatch of MATCH_PREDICATES) {
      unmatchedRows = unmatchedRows.filter(({ row, day }) => {
        const candidates =
          unmatchedRowsByKey.get(`${getPrintedValues(row).amount} ${day + offset}`) ?? [];
        const index = candidates.findIndex((candidate) => isMatch(candidate, row));
        const [match] = index < 0 ? [] : candidates.splice(index, 1);
        if (match) matches.set(match.position, row);
        return !match;
      });
    }
  }
  return matches;
}

const MATCH_PREDICATES: ((row: StatementRow, saved: Transaction) => boolean)[] = [
  (row, saved) => row.description === saved.printed?.text,
  (row, saved) => row.suggestedCategoryId === saved.categoryId,
  () => true,
];

function matchTips(rows: IndexedRow[], receipts: Transaction[]): Map<number, Transaction> {
  const chargesByDay = groupBy(
    rows.filter(
      (row) =>
        isNegative(row.amount) &&
        !row.instalment &&
        !UNTIPPED_CATEGORY_IDS.includes(row.suggestedCategoryId),
    ),
    ({ day }) => day,
  );
  return bestMatches(
    receipts.flatMap((receipt) => {
      const amountWithMaxTip = multiply(receipt.amount, MAX_TIP_MULTIPLIER);
      return listNearbyDayNumbers(receipt.date)
        .flatMap((day) => chargesByDay.get(day) ?? [])
        .filter(
          ({ amount }) =>
            compare(amount, receipt.amount) < 0 && compare(amount, amountWithMaxTip) >= 0,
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
