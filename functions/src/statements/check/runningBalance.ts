import type { Cents } from '../numbers';
import type { Row } from '../rows/row';

export interface RunningBalance {
  /** The balances before the oldest row and after the newest, as the printed ones imply. */
  opening: Cents;
  closing: Cents;
  /** Rows whose balance doesn't follow from the one before, with the amount that is missing. */
  breaks: { row: Row; missing: Cents }[];
}

function traceInOrder(rows: readonly Row[], factor: number): RunningBalance {
  const breaks: RunningBalance['breaks'] = [];
  let opening: Cents | null = null;
  let balance = 0;
  for (const row of rows) {
    balance += row.cents * factor;
    if (row.balance === null) continue;
    const difference = row.balance - balance;
    if (opening === null) opening = difference;
    else if (difference !== 0) breaks.push({ row, missing: difference * factor });
    balance = row.balance;
  }
  return { opening: opening ?? 0, closing: balance, breaks };
}

/** Follows the printed balances oldest first or newest first, whichever fits. Null with none. */
export function traceRunningBalance(rows: readonly Row[], factor: number): RunningBalance | null {
  if (rows.every(({ balance }) => balance === null)) return null;
  const tableRows = rows.filter(({ fromSummary }) => !fromSummary);
  const forwardTrace = traceInOrder(tableRows, factor);
  if (forwardTrace.breaks.length === 0) return forwardTrace;
  const backwardTrace = traceInOrder(tableRows.reverse(), factor);
  return backwardTrace.breaks.length < forwardTrace.breaks.length ? backwardTrace : forwardTrace;
}
