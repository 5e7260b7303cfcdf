import { CLOUD_COLLECTIONS, specOf, type CollectionName, type RecordOf } from '../collections';
import type { Day } from '../day';
import type { Balances } from '../ledger/balances';
import { ZERO } from '../money';

/** Increment when a field or column is removed, moved or changes its meaning. */
export const EXPORT_VERSION = 1;

export interface UserData {
  records: { [Name in CollectionName]: readonly RecordOf<Name>[] };
  balances: Balances;
}

/** Every synced collection, with transactions first. */
export const EXPORTED_COLLECTIONS: CollectionName[] = [
  'transactions',
  ...CLOUD_COLLECTIONS.filter((collection) => collection !== 'transactions'),
];

/** Returns the records of `collection`. Accounts also get `balance`, which is derived, not stored. */
export function getExportRecords(
  { records, balances }: UserData,
  collection: CollectionName,
): readonly Record<string, unknown>[] {
  const { exportFields } = specOf(collection);
  if (exportFields) {
    return records[collection].map((record) =>
      Object.fromEntries(Object.entries(record).filter(([key]) => exportFields.includes(key))),
    );
  }
  if (collection !== 'accounts') return records[collection];
  return records.accounts.map((account) => ({
    ...account,
    balance: balances.get(account.id)?.amount ?? ZERO,
  }));
}

/** The name carries the version, because a CSV file has no metadata. */
export const formatFileName = (subject: string, day: Day, extension: 'json' | 'csv'): string =>
  `alcorte-${subject}-${day}-v${EXPORT_VERSION}.${extension}`;
