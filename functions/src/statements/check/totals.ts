import { sumBy, type Cents } from '../numbers';
import type { Row } from '../rows/row';
import type { Evidence } from './evidence';

export interface TotalsCheck {
  inflow: Cents;
  outflow: Cents;
  /** How many of the two sums are printed. A sum of 0 counts when the other is printed. */
  confirmedCount: number;
  /** What the rows lack on both sides: errors that cancel in the balance. 0 when none shows. */
  cancelled: Cents;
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
  const counted = sumSides(rows.filter(({ included }) => included));
  const listed = sumSides(rows.filter(({ fromSummary }) => !fromSummary));
  const printed = new Set(evidence.printed.map(Math.abs));
  const countConfirmed = ({ inflow, outflow }: typeof counted) => {
    const count = [inflow, outflow].filter((cents) => cents > 0 && printed.has(cents)).length;
    return count === 1 && inflow * outflow === 0 ? 2 : count;
  };
  const confirmedCount = Math.max(countConfirmed(counted), countConfirmed(listed));

  const agreesWithLabel = [counted, listed].some(
    ({ inflow, outflow }) => inflowTotals[0] === inflow || outflowTotals[0] === outflow,
  );
  const missingInflow = (inflowTotals[0] ?? counted.inflow) - counted.inflow;
  const missingOutflow = (outflowTotals[0] ?? counted.outflow) - counted.outflow;
  // A conversion to instalments can be counted as a credit that has no row.
  const converted = sumSides(rows.filter(({ included }) => !included)).outflow;
  const isCancelled =
    missingInflow === missingOutflow || (missingInflow > 0 && !printed.has(listed.outflow));
  const isExplained = agreesWithLabel || missingInflow === converted;
  return { ...counted, confirmedCount, cancelled: isCancelled && !isExplained ? missingInflow : 0 };
}
