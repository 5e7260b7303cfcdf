import { sum } from '../ocr/geometry';
import type { AmountKind } from './amountLabels';
import { isTotalKind, type PrintedAmount } from './parseAmounts';

/** The general rate and the border-zone rate. */
const VAT_RATES = [0.16, 0.08];
const ROUND_CASH_CENTS = 1000;

export const getCents = (amounts: PrintedAmount[], ...kinds: AmountKind[]) =>
  amounts.filter(({ kind }) => kinds.includes(kind)).map(({ cents }) => cents);

/** Returns the totals that `base` can reach through the adjustments in `amounts`. */
export function applyAdjustments(base: number, amounts: PrintedAmount[]): number[] {
  const sumDistinct = (kind: AmountKind) => sum([...new Set(getCents(amounts, kind))]);
  const adjustedCents = base - sumDistinct('discount') + sumDistinct('surcharge');
  // The printed tax may already be included in `base`.
  return [adjustedCents, adjustedCents + sumDistinct('tax')].filter((cents) => cents !== base);
}

/** Returns each amount that equals an earlier subtotal plus the adjustments between the two. */
export function findAdjustedSubtotals(amounts: PrintedAmount[]): number[] {
  return amounts.flatMap((subtotal, startIndex) => {
    if (subtotal.kind !== 'subtotal' && subtotal.kind !== 'weakTotal') return [];
    const followingAmounts = amounts.slice(startIndex + 1);
    return followingAmounts
      .map(({ cents }) => cents)
      .filter((cents, index) =>
        applyAdjustments(subtotal.cents, followingAmounts.slice(0, index)).includes(cents),
      );
  });
}

/** Returns each amount that is the sum of another amount and its VAT, whatever their labels. */
export function findVatInclusiveAmounts(amounts: PrintedAmount[]): number[] {
  const values = new Set(amounts.map(({ cents }) => cents));
  return [...values].filter((gross) =>
    VAT_RATES.some((rate) =>
      [-1, 0, 1].some((roundingError) => {
        const net = Math.round(gross / (1 + rate)) + roundingError;
        return net < gross && values.has(net) && values.has(gross - net);
      }),
    ),
  );
}

/** Returns the cash tendered minus the change, for a purchase that was paid only in cash. */
export function subtractChange(amounts: PrintedAmount[]): number[] {
  const [change] = getCents(amounts, 'change');
  if (change === undefined || sum(getCents(amounts, 'cardPayment')) > 0) return [];
  return getCents(amounts, 'tendered').map((tendered) => tendered - change);
}

/** Finds consecutive amounts that satisfy total = cash - change, with a round cash amount. */
export function findCashSequences(amounts: PrintedAmount[]) {
  return amounts.flatMap((total, index) => {
    const [cash, change] = amounts.slice(index + 1, index + 3);
    if (!cash || !change?.cents || cash.cents - change.cents !== total.cents) return [];
    if (cash.cents % ROUND_CASH_CENTS !== 0) return [];
    if (getCents([total, cash, change], 'tendered', 'change').length === 0) return [];
    // On warped paper, the amount column can be offset from its labels by one row.
    const isShifted =
      cash.kind === 'change' ||
      (change.kind === 'tendered' && getCents(amounts, 'change', 'cardPayment').length === 0);
    return [{ cents: total.cents, isShifted }];
  });
}

/** Returns each amount that is the sum of two or more item lines directly above it. */
export function findItemSums(amounts: PrintedAmount[]): number[] {
  const lastPerLine = amounts.filter(
    ({ lineIndex }, index) => amounts[index + 1]?.lineIndex !== lineIndex,
  );
  return lastPerLine.flatMap(({ cents, kind }, index) => {
    if (kind === 'tendered') return [];
    const items = getCents(lastPerLine.slice(0, index), 'item', 'unlabelled');
    // Without a total label, a partial sum is likely to be a coincidence.
    const startIndexes = isTotalKind(kind) ? [...items.keys()] : [0];
    const isSum = startIndexes.some(
      (startIndex) => items.length - startIndex >= 2 && sum(items.slice(startIndex)) === cents,
    );
    return isSum ? [cents] : [];
  });
}

/**
 * Returns each amount next to a labelled total that is larger and that the VAT or the items add up
 * to. On warped paper, the label is then beside the amount of an adjacent row.
 */
export function findShiftedTotals(amounts: PrintedAmount[]): number[] {
  const vatInclusiveAmounts = findVatInclusiveAmounts(amounts);
  return amounts.flatMap(({ kind, cents }, index) => {
    if (kind !== 'total' && kind !== 'grandTotal') return [];
    const itemSum = sum(getCents(amounts.slice(0, index), 'item'));
    const verified = [...vatInclusiveAmounts, ...(itemSum === cents ? [] : [itemSum + cents])];
    return amounts
      .slice(Math.max(0, index - 1), index + 2)
      .filter((neighbor) => neighbor.kind !== 'subtotal' && neighbor.cents > cents)
      .map((neighbor) => neighbor.cents)
      .filter((neighborCents) => verified.includes(neighborCents));
  });
}
