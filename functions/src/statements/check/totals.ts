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

function sumSides(rows: readonly Row[]) {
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
  const counted = sumSides(rows.filter(({ included }) => included));
  const listed = sumSides(rows.filter(({ fromSummary }) => !fromSummary));
  const printed = new Set(evidence.printed.map(Math.abs));
  const isPrinted = (cents: Cents, labelled: Cents[]) =>
    cents === 0 ? labelled[0] === 0 : printed.has(cents);
  const countConfirmed = ({ inflow, outflow }: typeof counted) =>
    Number(isPrinted(inflow, inflowTotals)) + Number(isPrinted(outflow, outflowTotals));
  const confirmedCount = Math.max(countConfirmed(counted), countConfirmed(listed));

  const agreesWithLabel = ({ inflow, outflow }: typeof counted) =>
    inflowTotals[0] === inflow || outflowTotals[0] === outflow;
  // A conversion to instalments can be counted as a credit that has no row.
  const converted = sumSides(rows.filter(({ included }) => !included)).outflow;
  function measureCancelled({ inflow, outflow }: typeof counted): Cents {
    const missing = (inflowTotals[0] ?? inflow) - inflow;
    const isOnBothSides = missing === (outflowTotals[0] ?? outflow) - outflow;
    const isUnsupported = missing > 0 && confirmedCount === 0 && !hasRunningBalance;
    return missing !== converted && (isOnBothSides || isUnsupported) ? missing : 0;
  }
  const sides = [counted, listed];
  return {
    ...counted,
    confirmedCount,
    cancelled: sides.some(agreesWithLabel) ? 0 : (sides.map(measureCancelled).find(Boolean) ?? 0),
    countsSummaryRows:
      (counted.inflow !== listed.inflow && counted.inflow === inflowTotals[0]) ||
      (counted.outflow !== listed.outflow && counted.outflow === outflowTotals[0]),
  };
}
