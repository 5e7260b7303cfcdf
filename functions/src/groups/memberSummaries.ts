import { rangeOfMonth, type Month } from '@alcorte/domain/day';
import type { Account } from '@alcorte/domain/entities/account';
import type { Anchor } from '@alcorte/domain/entities/anchor';
import type { Transaction } from '@alcorte/domain/entities/transaction';
import { summarizeBalances, summarizeTotals } from '@alcorte/domain/groups/household';
import { asOfDay, balanceReader, newestAnchors } from '@alcorte/domain/ledger/balances';
import { chunk, indexById } from '@alcorte/domain/lists';
import { Filter, type Firestore } from 'firebase-admin/firestore';
import { readRecords, readTransactions } from '../records';
import { getOrComputeSummary } from './summaryCache';

/** Firestore allows 30 disjunctions and 100 conditions in a query, and each filter here has three. */
const MAX_FILTERS_PER_QUERY = 30;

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

export function getMemberBalances(db: Firestore, userId: string) {
  return getOrComputeSummary(db, userId, 'balances', async () => {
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

export function getMemberTotals(db: Firestore, userId: string, month: Month) {
  return getOrComputeSummary(db, userId, month, async () => {
    const [accounts, categories, transactions] = await Promise.all([
      readRecords(db, 'accounts', userId),
      readRecords(db, 'categories', userId),
      readTransactions(db, userId, rangeOfMonth(month)),
    ]);
    return summarizeTotals(transactions, { accounts, categories });
  });
}
