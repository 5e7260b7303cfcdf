import { kindOfCategory } from '../categories';
import type { AccountReading } from '../entities/statement';
import { abs, add, isNegative, isZero, subtract, sum, ZERO, type Money } from '../money';
import type { ReviewRow } from './reviewRows';

const HIGH_CONFIDENCE = 0.8;
const LOW_CONFIDENCE = 0.55;

export type ConfidenceLevel = 'high' | 'medium' | 'low' | 'checked';

export function confidenceLevel({ checked, doubt, confidence }: ReviewRow): ConfidenceLevel {
  if (checked) return 'checked';
  if (doubt || confidence < LOW_CONFIDENCE) return 'low';
  return confidence < HIGH_CONFIDENCE ? 'medium' : 'high';
}

/** The few rows that the user should look at before confirming. */
export function needsLook(row: ReviewRow): boolean {
  if (!row.included || row.checked || isMerged(row)) return false;
  const level = confidenceLevel(row);
  // A wrong transfer category removes the row from the month's spending or income.
  const isTransfer = kindOfCategory(row.categoryId, []) === 'transfer';
  return level === 'low' || (level === 'medium' && isTransfer) || row.tipOn !== null;
}

export const isTicked = (row: ReviewRow): boolean => row.included && !row.deleted;
export const isMerged = (row: ReviewRow): boolean => row.merged && row.tipOn !== null;

/** A duplicate is part of the statement's sums, even though it isn't saved a second time. */
const isAccountedFor = (row: ReviewRow) => isTicked(row) || row.duplicateOf !== null;

export interface Sides {
  charges: Money;
  credits: Money;
}

function sidesOf(amounts: Money[]): Sides {
  return {
    charges: abs(sum(amounts.filter(isNegative))),
    credits: sum(amounts.filter((amount) => !isNegative(amount))),
  };
}

export const printedSides = ({ rows }: AccountReading): Sides =>
  sidesOf(rows.filter(({ included }) => included).map(({ amount }) => amount));

export interface Verdict extends Sides {
  /** `edited`: the reading matched the bank, and the user's own changes have moved it. */
  check: AccountReading['check'] | 'edited';
  /** The signed amount that the rows lack. */
  gap: Money;
}

/** The reader's check, brought up to date. Only the rows that the user changed are added up. */
export function verdictOf(
  reading: AccountReading,
  printed: Sides,
  rows: readonly ReviewRow[],
): Verdict {
  const before = (row: ReviewRow) => (row.printed && !row.notCounted ? row.printed.amount : ZERO);
  const after = (row: ReviewRow) => (isAccountedFor(row) ? row.amount : ZERO);
  const changed = rows.filter((row) => before(row) !== after(row));
  const [removed, added] = [sidesOf(changed.map(before)), sidesOf(changed.map(after))];
  const moreCharges = subtract(added.charges, removed.charges);
  const moreCredits = subtract(added.credits, removed.credits);
  const gap = subtract(reading.gap?.amount ?? ZERO, subtract(moreCredits, moreCharges));
  return {
    charges: add(printed.charges, moreCharges),
    credits: add(printed.credits, moreCredits),
    check: checkWith(gap, reading),
    gap,
  };
}

function checkWith(gapLeft: Money, { check, gap }: AccountReading): Verdict['check'] {
  if (check === 'matches') return isZero(gapLeft) ? check : 'edited';
  // A reading can also differ in its count of rows, which no amount puts right.
  const closable = check === 'differs' && gap !== null && !isZero(gap.amount);
  return closable && isZero(gapLeft) ? 'matches' : check;
}
