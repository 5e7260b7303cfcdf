import { put, type Change } from './changes';
import { COLLECTION_NAMES, type CollectionName, type RecordOf } from './collections';
import type { Account } from './entities/account';
import type { StatementImport } from './entities/statementImport';
import type { Transaction } from './entities/transaction';

export type RecordSet = { [Name in CollectionName]: readonly RecordOf<Name>[] };

function isSameBankAccount(a: Account, b: Account): boolean {
  return (
    a.bank !== null &&
    a.bank === b.bank &&
    a.type === b.type &&
    a.currency === b.currency &&
    a.last4s.some((last4) => b.last4s.includes(last4))
  );
}

function isSameStatement(a: StatementImport, b: StatementImport): boolean {
  if (a.status !== 'confirmed' || b.status !== 'confirmed' || a.accountId !== b.accountId) {
    return false;
  }
  const isSameFile = a.digest !== null && a.digest === b.digest;
  const isSamePeriod =
    a.periodEnd !== null && a.periodEnd === b.periodEnd && a.periodStart === b.periodStart;
  return isSameFile || isSamePeriod;
}

/** Maps a guest account's id to the id of the member's account that is the same one. */
function matchAccounts(guest: RecordSet, member: Omit<RecordSet, 'transactions'>) {
  const matches = new Map<string, string>();
  for (const account of guest.accounts) {
    const ownImports = guest.imports.filter(({ accountId }) => accountId === account.id);
    // A statement that prints no account number still identifies its account by its file.
    const sameFile = member.imports.find((saved) =>
      ownImports.some(
        ({ digest, rowCount }) => digest && digest === saved.digest && rowCount === saved.rowCount,
      ),
    );
    const matchId =
      member.accounts.find((other) => isSameBankAccount(account, other))?.id ?? sameFile?.accountId;
    if (matchId) matches.set(account.id, matchId);
  }
  return matches;
}

function reassignAccounts(guest: RecordSet, matches: Map<string, string>): RecordSet {
  const resolveId = (id: string) => matches.get(id) ?? id;
  const reassign = <Item extends { accountId: string | null }>(item: Item): Item => ({
    ...item,
    accountId: item.accountId && resolveId(item.accountId),
  });
  return {
    ...guest,
    accounts: guest.accounts.filter(({ id }) => !matches.has(id)),
    reminders: guest.reminders.filter(({ accountId }) => !matches.has(accountId)),
    anchors: guest.anchors.map(reassign),
    imports: guest.imports.map(reassign),
    uploads: guest.uploads.map(reassign),
    reviews: guest.reviews.map(({ target, ...review }) => ({
      ...review,
      target: target && 'accountId' in target ? reassign(target) : target,
    })),
    transactions: guest.transactions.map((row) => ({
      ...reassign(row),
      counterAccountId: row.counterAccountId && resolveId(row.counterAccountId),
    })),
  };
}

function dropDuplicateStatements(guest: RecordSet, saved: readonly StatementImport[]): RecordSet {
  const duplicates = guest.imports.filter((own) =>
    saved.some((other) => isSameStatement(own, other)),
  );
  const duplicateIds = new Set<string | null>(duplicates.map(({ id }) => id));
  const rows = guest.transactions.filter(({ importId }) => !duplicateIds.has(importId));
  const rowIds = new Set(rows.map(({ id }) => id));
  const clearDanglingPair = (row: Transaction) =>
    row.pairId && !rowIds.has(row.pairId) ? { ...row, pairId: null, counterAccountId: null } : row;
  return {
    ...guest,
    imports: guest.imports.filter(({ id }) => !duplicateIds.has(id)),
    anchors: guest.anchors.filter(({ importId }) => !duplicateIds.has(importId)),
    transactions: rows.map(clearDanglingPair),
  };
}

/**
 * Returns the changes that add a guest's records to a member's. Where both have the same bank
 * account, statement or record id, the member's copy is kept.
 */
export function mergeGuestRecords(
  guest: RecordSet,
  member: Omit<RecordSet, 'transactions'>,
): Change[] {
  const reassigned = reassignAccounts(guest, matchAccounts(guest, member));
  const additions = dropDuplicateStatements(reassigned, member.imports);
  return COLLECTION_NAMES.flatMap((name) => {
    const existingIds = new Set(name === 'transactions' ? [] : member[name].map(({ id }) => id));
    return additions[name].flatMap((record) =>
      existingIds.has(record.id) ? [] : put(name, record),
    );
  });
}
