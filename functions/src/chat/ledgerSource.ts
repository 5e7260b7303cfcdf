import type { RecordOf } from '@alcorte/domain/collections';
import type { Day, DayRange } from '@alcorte/domain/day';
import type { Account } from '@alcorte/domain/entities/account';
import type { Anchor } from '@alcorte/domain/entities/anchor';
import type { Transaction } from '@alcorte/domain/entities/transaction';

export type SourceCollection =
  | 'accounts'
  | 'anchors'
  | 'budgets'
  | 'categories'
  | 'goals'
  | 'imports'
  | 'recurring'
  | 'reminders'
  | 'sharedBudgets';

/** One user's data. The chat reads nothing else, so no answer can include another user's records. */
export interface LedgerSource {
  readRecords<Name extends SourceCollection>(name: Name): Promise<RecordOf<Name>[]>;
  readTransactions(range: DayRange): Promise<Transaction[]>;
  /** Returns the newest `limit` transactions dated `until` or earlier, newest first. */
  readLatestTransactions(until: Day, limit: number): Promise<Transaction[]>;
  /** Returns at least the transactions that move a balance after its account's newest anchor. */
  readBalanceTransactions(
    accounts: readonly Account[],
    anchors: readonly Anchor[],
  ): Promise<Transaction[]>;
}
