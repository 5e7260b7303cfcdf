import { kindOfCategory } from '../categories';
import type { AccountReading } from '../entities/statement';
import { abs, add, isNegative, isZero, subtract, sum, ZERO, type Money } from '../money';
import type { ReviewRow } from './reviewRows';

const HIGH_CONFIDENCE = 0.8;
const LOW_CONFIDENCE = 0.55;

export type ConfidenceLevel = 'high' | 'medium' | 'low' | 'checked';

export function getConfidenceLevel({ checked, doubt, confidence }: ReviewRow): ConfidenceLevel {
  if (checked) return 'checked';
  if (doubt || confidence < LOW_CONFIDENCE) return 'low';
  return confidence < HIGH_CONFIDENCE ? 'medium' : 'high';
}

export function needsReview(row: ReviewRow): boolean {
  if (!row.included || row.checked || isMerged(row)) return false;
  const level = getConfidenceLevel(row);
  // A wrong transfer category removes the row from the month's spending or income.
  const isTransfer = kindOfCategory(row.categoryId, []) === 'transfer';
  return level === 'low' || (level === 'medium' && isTransfer) || row.tipOn !== null;
}

export const isIncluded = (row: ReviewRow): boolean => row.included && !row.deleted;
export const isMerged = (row: ReviewRow): boolean => row.merged && row.tipOn !== null;

/** A duplicate is part of the statement's sums, even though it isn't saved a second time. */
const isAccountedFor = (row: ReviewRow) => isIncluded(row) || row.duplicateOf !== null;

interface StatementTotals {
  charges: Money;
  credits: Money;
}

function sumBySign(amounts: Money[]): StatementTotals {
  return {
    charges: abs(sum(amounts.filter(isNegative))),
    credits: sum(amounts.filter((amount) => !isNegative(amount))),
  };
}

export const sumPrintedRows = ({ rows }: AccountReading): StatementTotals =>
  sumBySign(rows.filter(({ included }) => included).map(({ amount }) => amount));

export interface Verdict extends StatementTotals {
  /** `edited`: the reading matched the bank, and the user's own changes have moved it. */
  check: AccountReading['check'] | 'edited';
  /** The signed amount that the rows lack. */
  gap: Money;
}

/** Applies the user's edits to `reading.check`. Only edited rows are summed, to keep edits fast. */
export function computeVerdict(
  reading: AccountReading,
  printed: StatementTotals,
  rows: readonly ReviewRow[],
): Verdict {
  const getPrintedAmount = (row: ReviewRow) =>
    row.printed && !row.notCounted ? row.printed.amount : ZERO;
  const getEditedAmount = (row: ReviewRow) => (isAccountedFor(row) ? row.amount : ZERO);
  const changedRows = rows.filter((row) => getPrintedAmount(row) !== getEditedAmount(row));
  const [removedTotals, addedTotals] = [
    sumBySign(changedRows.map(getPrintedAmount)),
    sumBySign(changedRows.map(getEditedAmount)),
  ];
  const moreCharges = subtract(addedTotals.charges, removedTotals.charges);
  const moreCredits = subtract(addedTotals.credits, removedTotals.credits);
  const gap = subtract(reading.gap?.amount ?? ZERO, subtract(moreCredits, moreCharges));
  return {
    charges: add(printed.charges, moreCharges),
    credits: add(printed.credits, moreCredits),
    check: resolveCheck(gap, reading),
    gap,
  };
}

function resolveCheck(remainingGap: Money, { check, gap }: AccountReading): Verdict['check'] {
  if (check === 'matches') return isZero(remainingGap) ? check : 'edited';
  // A reading can also differ in its row count, which no edit to an amount resolves.
  const isAmountMismatch = check === 'differs' && gap !== null && !isZero(gap.amount);
  return isAmountMismatch && isZero(remainingGap) ? 'matches' : check;
}
