import { sumBy, type Cents } from '../numbers';
import type { Row } from '../rows/row';
import type { Evidence } from './evidence';

export interface TotalsCheck {
  inflow: Cents;
  outflow: Cents;
  /** How many of the two sums are printed. */
  confirmedCount: number;
  /** What the rows lack on both sides: errors that cancel in the balance. 0 when none shows. */
  cancelled: Cents;
  /** A printed total includes a figure that was taken from the summary. */
  countsSummaryRows: boolean;
}

function sumByDirection(rows: readonly Row[]) {
  return {
    inflow: sumBy(rows, ({ cents }) => Math.max(cents, 0)),
    outflow: sumBy(rows, ({ cents }) => Math.max(-cents, 0)),
  };
}

/**
 * Compares money in and out with the printed totals. Banks leave fees, interest or internal moves
 * out of them, so a total that is merely lower than the rows proves nothing.
 */
export function checkTotals(rows: readonly Row[], evidence: Evidence): TotalsCheck {
  const { inflowTotals, outflowTotals } = evidence;
  const hasRunningBalance = rows.some(({ balance }) => balance !== null);
  const countedSums = sumByDirection(rows.filter(({ included }) => included));
  const listedSums = sumByDirection(rows.filter(({ fromSummary }) => !fromSummary));
  const printed = new Set(evidence.printed.map(Math.abs));
  const isPrinted = (cents: Cents, labelled: Cents[]) =>
    cents === 0 ? labelled[0] === 0 : printed.has(cents);
  const countConfirmed = ({ inflow, outflow }: typeof countedSums) =>
    Number(isPrinted(inflow, inflowTotals)) + Number(isPrinted(outflow, outflowTotals));
  const confirmedCount = Math.max(countConfirmed(countedSums), countConfirmed(listedSums));

  const agreesWithLabel = ({ inflow, outflow }: typeof countedSums) =>
    inflowTotals[0] === inflow || outflowTotals[0] === outflow;
  // A conversion to instalments can be counted as a credit that has no row.
  const convertedCents = sumByDirection(rows.filter(({ included }) => !included)).outflow;
  function measureCancelled({ inflow, outflow }: typeof countedSums): Cents {
    const missingCents = (inflowTotals[0] ?? inflow) - inflow;
    const isOnBothSides = missingCents === (outflowTotals[0] ?? outflow) - outflow;
    const isUnsupported = missingCents > 0 && confirmedCount === 0 && !hasRunningBalance;
    return missingCents !== convertedCents && (isOnBothSides || isUnsupported) ? missingCents : 0;
  }
  const candidateSums = [countedSums, listedSums];
  return {
    ...countedSums,
    confirmedCount,
    cancelled: candidateSums.some(agreesWithLabel)
      ? 0
      : (candidateSums.map(measureCancelled).find(Boolean) ?? 0),
    countsSummaryRows:
      (countedSums.inflow !== listedSums.inflow && countedSums.inflow === inflowTotals[0]) ||
      (countedSums.outflow !== listedSums.outflow && countedSums.outflow === outflowTotals[0]),
  };
}
