import type { Category, CategoryRule } from '../entities/category';
import type { AccountReading, StatementRow } from '../entities/statement';
import type { Review, RowEdit, RowFields } from '../entities/statementImport';
import type { Transaction } from '../entities/transaction';
import { canRecategorize } from '../ledger/merchantRows';
import { normalizeMerchant } from '../merchant';
import type { Matches } from './duplicates';

/** A row as Review shows it: the reading, then the user's rules, its matches and their edits. */
export interface ReviewRow
  extends Required<RowEdit>, Pick<Transaction, 'merchantKey' | 'printed' | 'instalment'> {
  position: number;
  confidence: number;
  /** Why the row needs review. `gap` marks the row nearest to the first balance mismatch. */
  doubt: StatementRow['doubt'] | 'gap';
  fromSummary: boolean;
  /** Printed but not to be counted, like the full price of a purchase in instalments. */
  notCounted: boolean;
  duplicateOf: Transaction | null;
  /** The receipt that this charge may be, with a tip. `merged` accepts that. */
  tipOn: Transaction | null;
}

const EDIT_DEFAULTS = {
  note: '',
  deductible: false,
  deleted: false,
  checked: false,
  merged: false,
};

export const createReview = (id: string): Review => ({
  id,
  target: null,
  joinDigits: false,
  edits: {},
  added: [],
});

/** Converts the extracted rows. Merchant normalisation dominates its cost, so memoise the result. */
export function buildReviewRows({ rows, gap }: AccountReading): ReviewRow[] {
  return rows.map((row, position) => {
    const { date, amount, description: text, confidence, instalment, fromSummary, included } = row;
    const { name, key } = normalizeMerchant(text);
    return {
      position,
      date,
      amount,
      description: name,
      merchantKey: key,
      printed: { date, amount, text },
      categoryId: row.suggestedCategoryId,
      confidence,
      doubt: row.doubt ?? (gap?.nearRow === position ? 'gap' : null),
      instalment,
      fromSummary,
      included,
      notCounted: !included,
      duplicateOf: null,
      tipOn: null,
      ...EDIT_DEFAULTS,
    };
  });
}

export function applyRules(
  rows: readonly ReviewRow[],
  rules: readonly CategoryRule[],
  categories: readonly Category[],
): ReviewRow[] {
  const categoryByMerchantKey = new Map(rules.map((rule) => [rule.merchantKey, rule.categoryId]));
  return rows.map((row) => {
    const categoryId = categoryByMerchantKey.get(row.merchantKey);
    if (!categoryId || !canRecategorize(row, categoryId, categories)) return row;
    return { ...row, categoryId, confidence: row.doubt ? row.confidence : 1 };
  });
}

export function applyMatches(
  rows: readonly ReviewRow[],
  { duplicates, tips }: Matches,
): ReviewRow[] {
  return rows.map((row) => {
    const duplicateOf = duplicates.get(row.position);
    if (duplicateOf) return { ...row, duplicateOf, included: false };
    const tipOn = tips.get(row.position);
    return tipOn ? { ...row, tipOn } : row;
  });
}

/** Deleted rows stay in the list, marked. A row with no edit keeps its identity. */
export function applyEdits(
  rows: readonly ReviewRow[],
  { edits, added }: Pick<Review, 'edits' | 'added'>,
): ReviewRow[] {
  return [...rows, ...added.map((fields, index) => buildAddedRow(fields, rows.length + index))].map(
    (row) => {
      const edit = edits[row.position];
      return edit ? { ...row, ...edit } : row;
    },
  );
}

function buildAddedRow(fields: RowFields, position: number): ReviewRow {
  return {
    ...EDIT_DEFAULTS,
    ...fields,
    position,
    merchantKey: normalizeMerchant(fields.description).key,
    printed: null,
    confidence: 1,
    doubt: null,
    instalment: null,
    fromSummary: false,
    included: true,
    checked: true,
    notCounted: false,
    duplicateOf: null,
    tipOn: null,
  };
}

export function editRows(
  review: Review,
  rows: readonly { position: number }[],
  edit: RowEdit,
): Review {
  const edits = { ...review.edits };
  for (const { position } of rows) edits[position] = { ...edits[position], ...edit };
  return { ...review, edits };
}

/** Restores the edits that `rows` had in `previous`. Edits to other rows are kept. */
export function revertEdits(
  review: Review,
  previous: Review,
  rows: readonly { position: number }[],
): Review {
  const edits = { ...review.edits };
  for (const { position } of rows) {
    const previousEdit = previous.edits[position];
    if (previousEdit) edits[position] = previousEdit;
    else delete edits[position];
  }
  return { ...review, edits };
}
