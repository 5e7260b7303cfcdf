import { patchChanged, put, type Change } from './changes';
import { COLLECTION_NAMES, type CollectionName, type RecordOf } from './collections';
import { daysBetween } from './day';
import type { Account } from './entities/account';
import { NOTE_LENGTH } from './entities/fields';
import type { StatementImport } from './entities/statementImport';
import type { Transaction } from './entities/transaction';
import { bestMatches } from './imports/bestMatches';
import { groupBy } from './lists';

const MAX_DUPLICATE_DAYS_APART = 1;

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
function matchAccounts(guest: RecordSet, member: RecordSet) {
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
  const reassignRecord = <Item extends { accountId: string | null }>(item: Item): Item => ({
    ...item,
    accountId: item.accountId && resolveId(item.accountId),
  });
  return {
    ...guest,
    accounts: guest.accounts.filter(({ id }) => !matches.has(id)),
    reminders: guest.reminders.filter(({ accountId }) => !matches.has(accountId)),
    anchors: guest.anchors.map(reassignRecord),
    imports: guest.imports.map(reassignRecord),
    uploads: guest.uploads.map(reassignRecord),
    reviews: guest.reviews.map(({ target, ...review }) => ({
      ...review,
      target: target && 'accountId' in target ? reassignRecord(target) : target,
    })),
    transactions: guest.transactions.map((row) => ({
      ...reassignRecord(row),
      counterAccountId: row.counterAccountId && resolveId(row.counterAccountId),
    })),
  };
}

const getPrintedKey = ({ accountId, printed }: Transaction) =>
  printed && JSON.stringify([accountId, printed.date, printed.amount, printed.text]);

/** Maps each guest row to the member's row from the same statement line, one to one. */
function matchStatementLines(guest: RecordSet, member: RecordSet): Map<Transaction, Transaction> {
  const candidates = groupBy(member.transactions, getPrintedKey);
  const matches = new Map<Transaction, Transaction>();
  for (const row of guest.transactions) {
    const match = row.printed && candidates.get(getPrintedKey(row))?.shift();
    if (match) matches.set(row, match);
  }
  return matches;
}

/** Maps statement lines in `guestRows` to the member's typed rows and receipts, as Review would. */
function matchTypedRows(
  guestRows: readonly Transaction[],
  member: RecordSet,
): Map<Transaction, Transaction> {
  const candidates = groupBy(
    member.transactions.filter(({ importId }) => importId === null),
    ({ accountId, amount }) => `${accountId} ${amount}`,
  );
  const pairs = guestRows.flatMap((left) => {
    const { accountId, printed } = left;
    if (!printed) return [];
    return (candidates.get(`${accountId} ${printed.amount}`) ?? []).map((right) => ({
      left,
      right,
      distance: Math.abs(daysBetween(printed.date, right.date)),
    }));
  });
  return bestMatches(pairs.filter(({ distance }) => distance <= MAX_DUPLICATE_DAYS_APART));
}

/** Keeps both notes, unless together they exceed NOTE_LENGTH. */
function mergeNotes(memberNote: string, guestNote: string): string {
  if (memberNote.includes(guestNote)) return memberNote;
  const mergedNote = `${memberNote}\n${guestNote}`.trim();
  return mergedNote.length <= NOTE_LENGTH ? mergedNote : memberNote || guestNote;
}

/** Patches `memberRow` with what the guest added to its duplicate. */
function mergeDuplicateRow(
  guestRow: Transaction,
  memberRow: Transaction,
  addedImports: readonly StatementImport[],
): Change[] {
  const { importId, printed } = guestRow;
  // A typed row is linked to the statement that lists it, so that it matches no other line later.
  const shouldLink = !memberRow.importId && addedImports.some(({ id }) => id === importId);
  return patchChanged('transactions', memberRow, {
    note: mergeNotes(memberRow.note, guestRow.note),
    receiptPath: memberRow.receiptPath ?? guestRow.receiptPath,
    deductible: memberRow.deductible || guestRow.deductible,
    ...(shouldLink && { importId, printed }),
  });
}

function dropDuplicateRows(guest: RecordSet, matches: Map<Transaction, Transaction>): RecordSet {
  const droppedIds = new Set<string | null>([...matches.keys()].map(({ id }) => id));
  const transactions = guest.transactions
    .filter(({ id }) => !droppedIds.has(id))
    .map((row) =>
      droppedIds.has(row.pairId) ? { ...row, pairId: null, counterAccountId: null } : row,
    );
  return { ...guest, transactions };
}

function dropDuplicateStatements(guest: RecordSet, member: RecordSet): RecordSet {
  const duplicates = guest.imports.filter((guestImport) =>
    member.imports.some((saved) => isSameStatement(guestImport, saved)),
  );
  const droppedIds = new Set<string | null>(duplicates.map(({ id }) => id));
  // A statement line that the member lacks is one that they excluded. A typed row or receipt stays.
  const transactions = guest.transactions
    .filter(({ importId, source }) => !droppedIds.has(importId) || source !== 'statement')
    .map((row) => (droppedIds.has(row.importId) ? { ...row, importId: null, printed: null } : row));
  return {
    ...guest,
    imports: guest.imports.filter(({ id }) => !droppedIds.has(id)),
    anchors: guest.anchors.filter(({ importId }) => !droppedIds.has(importId)),
    transactions,
  };
}

/**
 * Returns the changes that add a guest's records to a member's. Where both have the same bank
 * account, statement, transaction or record id, the member's copy is kept.
 */
export function mergeGuestRecords(guest: RecordSet, member: RecordSet): Change[] {
  const reassigned = reassignAccounts(guest, matchAccounts(guest, member));
  const lineMatches = matchStatementLines(reassigned, member);
  const unmatchedRows = reassigned.transactions.filter((row) => !lineMatches.has(row));
  const rowMatches = new Map([...lineMatches, ...matchTypedRows(unmatchedRows, member)]);
  const additions = dropDuplicateStatements(dropDuplicateRows(reassigned, rowMatches), member);
  const puts = COLLECTION_NAMES.flatMap((name) => {
    const existingIds = new Set(member[name].map(({ id }) => id));
    return additions[name].flatMap((record) =>
      existingIds.has(record.id) ? [] : put(name, record),
    );
  });
  const patches = [...rowMatches].flatMap(([guestRow, memberRow]) =>
    mergeDuplicateRow(guestRow, memberRow, additions.imports),
  );
  return [...puts, ...patches];
}
