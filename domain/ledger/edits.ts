import { patch, patchChanged, put, type Change } from '../changes';
import type { Transaction } from '../entities/transaction';
import type { Ledger } from '../imports/ledger';
import { pairingChanges } from '../imports/pairing';
import { normalizeMerchant } from '../merchant';
import { negate } from '../money';

type EditableFields = Pick<
  Transaction,
  'accountId' | 'amount' | 'categoryId' | 'date' | 'deductible' | 'description' | 'note'
>;

/**
 * Saves only the fields that differ from the row as it was opened, so that whatever changed it
 * meanwhile is kept. Renaming a bank's row keeps its merchant, so rules still find it.
 */
export function editedRow(
  opened: Transaction,
  fields: EditableFields,
  ledger: Ledger,
): { row: Transaction; changes: Change[] } {
  const current = ledger.rows.find(({ id }) => id === opened.id);
  const renamed = !opened.printed && fields.description !== opened.description;
  const merchantKey = renamed ? normalizeMerchant(fields.description).key : opened.merchantKey;
  const [change] = patchChanged('transactions', opened, { ...fields, merchantKey });
  if (!current || change?.op !== 'patch') return { row: current ?? opened, changes: [] };
  const row = { ...current, ...change.fields };
  return { row, changes: [change, ...pairingChanges([row], ledger)] };
}

/**
 * Brings a deleted row back under a new id, since its tombstone is final, and joins it again to
 * the partner that it had, unless that one has changed.
 */
export function restoringChanges(
  deleted: { row: Transaction; partner: Transaction | undefined },
  id: string,
  { rows }: Pick<Ledger, 'rows'>,
): Change[] {
  const { row, partner } = deleted;
  if (!row.pairId) return [put('transactions', { ...row, id })];
  const now = rows.find((other) => other.id === row.pairId);
  if (
    !partner ||
    !now ||
    now.pairId ||
    now.amount !== negate(row.amount) ||
    now.accountId !== partner.accountId
  ) {
    return [put('transactions', { ...row, id, pairId: null, counterAccountId: null })];
  }
  const { categoryId, unpairedCategoryId, counterAccountId } = partner;
  return [
    put('transactions', { ...row, id }),
    patch('transactions', partner.id, {
      pairId: id,
      categoryId,
      unpairedCategoryId,
      counterAccountId,
    }),
  ];
}
