import { toLabel } from '../text/line';
import type { Column, TableHeader } from './header';

const POSTING_DATE = /cargo|aplic|liq|registro|valor|post|proceso|contab/;
const OPERATION_DATE = /oper|autoriz|compra|consumo|transacc/;

const isOperationColumn = ({ text }: Column) => OPERATION_DATE.test(toLabel(text));

/** Two date headings that touch can merge into one, which then names both dates. */
const isPostingColumn = (column: Column) =>
  POSTING_DATE.test(toLabel(column.text)) && !isOperationColumn(column);

/** The column where a row's dates start, and the order of the operation and posting dates. */
export function findDateColumn(
  columns: readonly Column[],
): Pick<TableHeader, 'dateColumn' | 'isPostingDateFirst'> {
  const [first, secondDate] = columns.filter(({ role }) => role === 'date');
  const adjacent = first && columns[columns.indexOf(first) + 1];
  // "Operación" alone is a date heading only beside another one.
  const second = secondDate ?? (adjacent && isOperationColumn(adjacent) ? adjacent : undefined);
  if (!first || !second || !isPostingColumn(first) || isPostingColumn(second)) {
    return { dateColumn: first, isPostingDateFirst: false };
  }
  return { dateColumn: second === adjacent ? first : second, isPostingDateFirst: true };
}
