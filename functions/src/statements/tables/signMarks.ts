import { fold } from '@alcorte/domain/text';
import { countBy } from '../numbers';
import type { Amount, SignMark } from '../text/amounts';
import { INFLOW, OUTFLOW } from './columnRoles';
import type { Entry } from './entries';
import type { RowGroup } from './groupRows';
import type { Table } from './table';

const CREDIT_CELL = new RegExp(`^(${INFLOW}|a|ab|cr|h|pago)$`);
const DEBIT_CELL = new RegExp(`^(${OUTFLOW}|d|db|dr|compra)$`);
/** "C" is "cargo" beside "A" and "crédito" beside "D", so it gives no mark. */
const TYPE_CELL = new RegExp(`^c$|${CREDIT_CELL.source}|${DEBIT_CELL.source}`);

/** Where most rows have a cell such as "Cargo" or "Abono", that cell is the row's sign. */
export function applyTypeColumn(entries: Entry[]): void {
  if (entries.some(({ mark, columnDirection }) => mark ?? columnDirection)) return;
  const typeIndexes = entries.map(({ cells }) =>
    cells.findLastIndex((cell) => TYPE_CELL.test(fold(cell))),
  );
  if (countBy(typeIndexes, (index) => index >= 0) < entries.length * 0.9) return;
  entries.forEach((entry, index) => {
    const typeIndex = typeIndexes[index] ?? -1;
    const type = fold(entry.cells[typeIndex] ?? '');
    if (CREDIT_CELL.test(type)) entry.mark = 'credit';
    if (DEBIT_CELL.test(type)) entry.mark = 'debit';
    if (type && entry.cells.length > 1) entry.cells.splice(typeIndex, 1);
  });
}

/** A minus reverses a row, unless its column prints one on most rows. */
export function applyReversals(entries: Entry[]): void {
  const reversals = [1, -1].flatMap((direction) => {
    const column = entries.filter((entry) => entry.columnDirection === direction);
    const negatives = column.filter(({ mark }) => mark === 'minus');
    return negatives.length * 2 <= column.length ? negatives : [];
  });
  for (const entry of reversals) entry.columnDirection = entry.columnDirection === 1 ? -1 : 1;
}

/** With a column for each direction, a distant dash is the other column's empty cell. */
export function omitEmptyCellDash(amount: Amount, { header }: Table): Amount {
  const isEmptyCell =
    amount.followsDistantDash && /inflow.*outflow|outflow.*inflow/.test(header?.signature ?? '');
  return isEmptyCell ? { ...amount, mark: null } : amount;
}

/** The mark beside `amount`, or on another line of its row: a `CR` below it or a sign above it. */
export function findRowMark({ lines, amountLine }: RowGroup, amount: Amount): SignMark | null {
  if (lines.some(({ line }) => line.right > amount.left && /(^|\t)cr$/.test(line.folded))) {
    return 'credit';
  }
  if (amount.mark) return amount.mark;
  const lineAbove = lines[lines.findIndex((line) => line === amountLine) - 1]?.line;
  if (lineAbove?.folded.endsWith('\t+')) return 'plus';
  return lineAbove?.folded.endsWith('\t-') ? 'minus' : null;
}
