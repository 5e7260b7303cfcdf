import type { Transaction } from '@alcorte/domain/entities/transaction';
import type { Firestore } from 'firebase-admin/firestore';
import { readTransactionsAfterAnchors } from '../groups/memberSummaries';
import { readRecords, readTransactions } from '../records';
import type { LedgerSource } from './ledgerSource';

/** A source for one request. It reads each date range once. */
export function createFirestoreSource(db: Firestore, userId: string): LedgerSource {
  const rowsByRange = new Map<string, Promise<Transaction[]>>();
  return {
    readRecords: (name) => readRecords(db, name, userId),
    readTransactions(range) {
      const key = `${range.from}/${range.to}`;
      const rows = rowsByRange.get(key) ?? readTransactions(db, userId, range);
      rowsByRange.set(key, rows);
      return rows;
    },
    readLatestTransactions: (until, limit) =>
      readRecords(db, 'transactions', userId, (query) =>
        query.where('date', '<=', until).orderBy('date', 'desc').limit(limit),
      ),
    readBalanceTransactions: (accounts, anchors) =>
      readTransactionsAfterAnchors(db, userId, accounts, anchors),
  };
}
