import type { RecordOf } from '@alcorte/domain/collections';
import { isWithin } from '@alcorte/domain/day';
import type { Transaction } from '@alcorte/domain/entities/transaction';
import { compareText } from '@alcorte/domain/lists';
import type { LedgerSource, SourceCollection } from '../../functions/src/chat/ledgerSource';

type Records = { [Name in SourceCollection]?: RecordOf<Name>[] };

export function createMemorySource(
  records: Records,
  transactions: readonly Transaction[],
): LedgerSource {
  const newestFirst = [...transactions].sort((a, b) => compareText(b.date, a.date));
  return {
    readRecords: async (name) => records[name] ?? [],
    readTransactions: async (range) => newestFirst.filter(({ date }) => isWithin(date, range)),
    readLatestTransactions: async (until, limit) =>
      newestFirst.filter(({ date }) => date <= until).slice(0, limit),
    readBalanceTransactions: async () => newestFirst,
  };
}
