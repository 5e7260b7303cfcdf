import { COLLECTION_NAMES } from '@alcorte/domain/collections';
import type { UserData } from '@alcorte/domain/export/userData';
import { balanceReader } from '@alcorte/domain/ledger/balances';

/** Collections missing from `partialRecords` are empty. */
export function buildUserData(partialRecords: Partial<UserData['records']>): UserData {
  const emptyRecords = Object.fromEntries(COLLECTION_NAMES.map((name) => [name, []]));
  const records = { ...emptyRecords, ...partialRecords } as UserData['records'];
  const balances = balanceReader(records.accounts, records.anchors)([records.transactions]);
  return { records, balances };
}
