import { patch, put, remove, type Change } from '../changes';
import { monthOf, type Instant, type Month } from '../day';
import type { Account } from '../entities/account';
import { newImport, type StatementImport } from '../entities/statementImport';
import { newTransaction, type Transaction } from '../entities/transaction';
import { groupBy } from '../lists';
import { isZero } from '../money';
import { buildAccountChanges, buildAnchor } from './accountUpdate';
import type { Ledger } from './ledger';
import { paidCardId } from './paidCard';
import { pairingChanges } from './pairing';
import { getReadingPeriod } from './period';
import type { ReviewRow } from './reviewRows';
import { isMerged, isIncluded, sumPrintedRows, computeVerdict } from './reviewSummary';
import { closingChanges, openParts, type Part } from './unfinished';

export interface Confirmation {
  upload: StatementImport;
  part: Part;
  account: Account;
  joinDigits: boolean;
  rows: readonly ReviewRow[];
  now: Instant;
}

/**
 * Returns every change that Confirm saves. Record ids derive from `part.id` and the row's position,
 * so two devices create identical records. Returns no changes if `part` is already confirmed.
 */
export function buildConfirmChanges(confirmation: Confirmation, ledger: Ledger): Change[] {
  const { upload, part, account, rows } = confirmation;
  const unconfirmedParts = openParts(upload, ledger.imports);
  if (!unconfirmedParts.some(({ id }) => id === part.id)) return [];

  const transactions = rows
    .filter((row) => isIncluded(row) && !isMerged(row))
    .map((row) => toTransaction(row, confirmation));
  const isNewAccount = !ledger.accounts.some(({ id }) => id === account.id);
  const anchor = buildAnchor(confirmation);
  const updatedLedger: Ledger = {
    ...ledger,
    accounts: isNewAccount ? [...ledger.accounts, account] : ledger.accounts,
    anchors: anchor ? [...ledger.anchors, anchor] : ledger.anchors,
  };
  return [
    ...buildAccountChanges(confirmation, ledger),
    ...(anchor ? [put('anchors', anchor)] : []),
    put('imports', toImport(confirmation, transactions.length)),
    ...transactions.map((transaction) => put('transactions', transaction)),
    ...rows.flatMap((row) => buildLinkChanges(row, confirmation)),
    ...(isNewAccount ? assignPaymentsToCard(account, updatedLedger) : []),
    ...pairingChanges(transactions, updatedLedger),
    ...(unconfirmedParts.length === 1 ? closingChanges(upload) : [remove('reviews', part.id)]),
  ];
}

/** Sets `counterAccountId` on the payments to `card` that were saved before `card` existed. */
function assignPaymentsToCard(card: Account, ledger: Ledger): Change[] {
  return ledger.rows
    .filter(
      (row) => row.categoryId === 'card-payment' && !row.counterAccountId && !row.keepUnpaired,
    )
    .filter((row) => paidCardId(row, ledger) === card.id)
    .map(({ id }) => patch('transactions', id, { counterAccountId: card.id }));
}

function toTransaction(row: ReviewRow, { part, account, now }: Confirmation): Transaction {
  return newTransaction({
    // Padded, so that a day's rows sort in the statement's order.
    id: `${part.id}-${String(row.position).padStart(4, '0')}`,
    accountId: account.id,
    source: 'statement',
    importId: part.id,
    createdAt: now,
    date: row.date,
    description: row.description,
    merchantKey: row.merchantKey,
    amount: row.amount,
    categoryId: row.categoryId,
    printed: row.printed,
    instalment: row.instalment,
    note: row.note,
    deductible: row.deductible,
  });
}

const getSkippedDuplicate = (row: ReviewRow) => (isIncluded(row) ? null : row.duplicateOf);
const getMergedReceipt = (row: ReviewRow) => (isIncluded(row) && row.merged ? row.tipOn : null);

/**
 * Assigns the manual transaction or receipt that `row` matched to this import and its account, so
 * that it cannot match a row of another statement.
 */
function buildLinkChanges(row: ReviewRow, { part, account }: Confirmation): Change[] {
  const fields = { importId: part.id, accountId: account.id, printed: row.printed };
  const receipt = getMergedReceipt(row);
  if (receipt) return [patch('transactions', receipt.id, { ...fields, amount: row.amount })];
  const duplicate = getSkippedDuplicate(row);
  return duplicate && !duplicate.importId ? [patch('transactions', duplicate.id, fields)] : [];
}

function toImport({ upload, part, account, rows, now }: Confirmation, rowCount: number) {
  const { fileName, filePath, digest } = upload;
  const { from, to } = getReadingPeriod(part.reading);
  const { check, gap } = computeVerdict(part.reading, sumPrintedRows(part.reading), rows);
  return newImport({
    id: part.id,
    status: 'confirmed',
    accountId: account.id,
    fileName,
    filePath,
    digest,
    periodStart: from,
    periodEnd: to,
    rowCount,
    gapAmount: check === 'differs' && !isZero(gap) ? gap : null,
    sharedRowIds: rows
      .flatMap((row) => getSkippedDuplicate(row) ?? [])
      .filter(({ importId }) => importId)
      .map(({ id }) => id),
    mergedReceipts: rows
      .flatMap((row) => getMergedReceipt(row) ?? [])
      .map(({ id, amount }) => ({ id, amount })),
    createdAt: now,
  });
}

export function findMonthWithMostRows(rows: readonly { date: string }[]): Month | undefined {
  const months = [...groupBy(rows, ({ date }) => monthOf(date))];
  return months.sort(([, a], [, b]) => b.length - a.length)[0]?.[0];
}
