import {
  addMonths,
  firstDayOf,
  lastDayOf,
  monthOf,
  monthsThrough,
  rangeOfMonth,
  type Month,
} from '@alcorte/domain/day';
import type { Account } from '@alcorte/domain/entities/account';
import type { Anchor } from '@alcorte/domain/entities/anchor';
import type { Transaction } from '@alcorte/domain/entities/transaction';
import { summarizeBalances, summarizeTotals } from '@alcorte/domain/groups/household';
import { asOfDay, balanceReader, newestAnchors } from '@alcorte/domain/ledger/balances';
import type { Books } from '@alcorte/domain/ledger/totals';
import { chunk, groupBy, indexById } from '@alcorte/domain/lists';
import { Filter, type Firestore } from 'firebase-admin/firestore';
import { readRecords, readTransactions } from '../records';
import {
  getOrComputeSummary,
  hasSummary,
  readLedgerRevision,
  writeSummaries,
  type CacheOptions,
} from './summaryCache';

/** Firestore allows 30 disjunctions and 100 conditions in a query, and each filter here has three. */
const MAX_FILTERS_PER_QUERY = 30;
const BACKFILL_MONTH_COUNT = 12;

/** Matches the transactions that can change the balance of `account` after `anchor`. */
function buildBalanceFilters(account: Account, anchor: Anchor | undefined): Filter[] {
  const dateFilter = Filter.where('date', '>=', anchor?.day ?? '');
  const accountFilters = [
    Filter.where('accountId', '==', account.id),
    Filter.where('counterAccountId', '==', account.id),
    ...(account.type === 'cash' ? [Filter.where('categoryId', '==', 'cash')] : []),
  ];
  return accountFilters.map((filter) => Filter.and(filter, dateFilter));
}

export async function readTransactionsAfterAnchors(
  db: Firestore,
  userId: string,
  accounts: readonly Account[],
  anchors: readonly Anchor[],
): Promise<Transaction[]> {
  const anchorsByAccountId = newestAnchors(anchors);
  const filters = accounts.flatMap((account) =>
    buildBalanceFilters(account, anchorsByAccountId.get(account.id)),
  );
  const results = await Promise.all(
    chunk(filters, MAX_FILTERS_PER_QUERY).map((group) =>
      readRecords(db, 'transactions', userId, (query) => query.where(Filter.or(...group))),
    ),
  );
  // A transfer can match two queries.
  return [...indexById(results.flat()).values()];
}

export function getMemberBalances(db: Firestore, userId: string, options?: CacheOptions) {
  return getOrComputeSummary(db, { userId, key: 'balances', ...options }, async () => {
    const [accounts, anchors] = await Promise.all([
      readRecords(db, 'accounts', userId),
      readRecords(db, 'anchors', userId),
    ]);
    const activeAccounts = accounts.filter(({ archived }) => !archived);
    const transactions = await readTransactionsAfterAnchors(db, userId, activeAccounts, anchors);
    const balances = balanceReader(accounts, anchors)([transactions]);
    return {
      balances: summarizeBalances(accounts, balances),
      asOf: asOfDay(activeAccounts, balances),
    };
  });
}

async function readBooks(db: Firestore, userId: string): Promise<Books> {
  const [accounts, categories] = await Promise.all([
    readRecords(db, 'accounts', userId),
    readRecords(db, 'categories', userId),
  ]);
  return { accounts, categories };
}

export function getMemberTotals(
  db: Firestore,
  userId: string,
  month: Month,
  options?: CacheOptions,
) {
  return getOrComputeSummary(db, { userId, key: month, ...options }, async () => {
    const [books, transactions] = await Promise.all([
      readBooks(db, userId),
      readTransactions(db, userId, rangeOfMonth(month)),
    ]);
    return summarizeTotals(transactions, books);
  });
}

/** Caches the totals of the months before `currentMonth`, unless the earliest is already cached. */
export async function backfillMemberTotals(
  db: Firestore,
  userId: string,
  currentMonth: Month,
): Promise<void> {
  const firstMonth = addMonths(currentMonth, -BACKFILL_MONTH_COUNT);
  const lastMonth = addMonths(currentMonth, -1);
  if (await hasSummary(db, userId, firstMonth)) return;

  const revision = await readLedgerRevision(db, userId);
  const [books, transactions] = await Promise.all([
    readBooks(db, userId),
    readTransactions(db, userId, { from: firstDayOf(firstMonth), to: lastDayOf(lastMonth) }),
  ]);
  const rowsByMonth = groupBy(transactions, ({ date }) => monthOf(date));
  const entries = monthsThrough(firstMonth, lastMonth).map(
    (month) => [month, summarizeTotals(rowsByMonth.get(month) ?? [], books)] as const,
  );
  await writeSummaries(db, userId, revision, Object.fromEntries(entries));
}
