import { groupBy } from '@alcorte/domain/lists';
import { maxBy, sumBy } from '../numbers';
import { omitWords, type Amount } from '../text/amounts';
import { groupCells, type Cell } from '../text/line';
import type { RowGroup } from './groupRows';

const POSTAL_CODE = /\bC\.? ?P\.? ?\d{5}\b/;
const MAX_ADDRESS_LINES = 7;

/** A row's cells in reading order, without its dates and the amounts that `isColumn` accepts. */
export function listTextCells({ lines }: RowGroup, isColumn: (amount: Amount) => boolean): Cell[] {
  return lines.flatMap(({ line, dates }) => {
    const ranges = [...line.amounts.filter(isColumn), ...(dates ? [dates] : [])];
    return groupCells(ranges.length > 0 ? omitWords(line.words, ranges) : line.words, line.size);
  });
}

/** The holder's address can be printed over the rows, where an envelope's window would be. */
const isAddressBlock = (column: Cell[]) =>
  column.length > 1 &&
  column.length <= MAX_ADDRESS_LINES &&
  column.some(({ text }) => POSTAL_CODE.test(text));

/**
 * Each row's texts, with the columns right of the description last, so that they don't split a
 * description that wraps. The description is the column with the most characters.
 */
export function orderCellTexts(rows: readonly Cell[][]): string[][] {
  const columns = [...groupBy(rows.flat(), ({ left }) => Math.round(left)).values()];
  const description = maxBy(columns, (cells) => sumBy(cells, ({ text }) => text.length)) ?? [];
  const descriptionRight = maxBy(description, ({ right }) => right)?.right ?? Infinity;
  const addressCells = new Set(
    columns.filter((column) => column !== description && isAddressBlock(column)).flat(),
  );
  return rows.map((cells) =>
    [
      ...cells.filter(({ left }) => left <= descriptionRight),
      ...cells.filter(({ left }) => left > descriptionRight),
    ]
      .filter((cell) => !addressCells.has(cell))
      .map(({ text }) => text),
  );
}
