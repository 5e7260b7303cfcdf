import { add } from '@alcorte/domain/money';
import type { TableLayout } from './layout';
import type { Sheet } from './sheet';
import type { StatementSpec } from './spec';
import { fillCells, fillTemplate, parseTemplate, type Cell, type Values } from './template';
import { getBalanceChange, getRowValues, selectRows } from './values';

export interface DrawContext {
  sheet: Sheet;
  spec: StatementSpec;
  values: Values;
  measureText: (text: string) => number;
}

const isTextCell = (cell: Cell) => cell.text === '{text}';

function wrapText(text: string, width: number, { measureText }: DrawContext): string[] {
  const lines: string[] = [];
  for (const word of text.split(' ')) {
    const extendedLine = `${lines.at(-1)} ${word}`;
    if (lines.length > 0 && measureText(extendedLine) <= width)
      lines[lines.length - 1] = extendedLine;
    else lines.push(word);
  }
  return lines;
}

function layOutRow(table: TableLayout, textLines: string[], values: Values, lineHeight: number) {
  const template = parseTemplate(table.row);
  const textX = template.flat().find(isTextCell)?.x ?? Infinity;
  const extraLineCount = Math.max(0, textLines.length - template.length);
  const lines: Cell[][] = [];

  function addCell(cell: Cell, linePosition: number) {
    const yOffset = cell.yOffset + (linePosition % 1) * lineHeight;
    (lines[Math.floor(linePosition)] ??= []).push({ ...cell, yOffset });
  }
  function getLineShift(cell: Cell) {
    if (table.alignment === 'middle') return extraLineCount / 2;
    return table.alignment === 'amount-last' && cell.x > textX ? extraLineCount : 0;
  }

  template.forEach((cells, lineIndex) => {
    for (const cell of cells.filter(isTextCell)) {
      textLines.forEach((text, offset) => addCell({ ...cell, text }, lineIndex + offset));
    }
    const otherCells = cells.filter((cell) => !isTextCell(cell));
    for (const cell of fillCells(otherCells, values)) addCell(cell, lineIndex + getLineShift(cell));
  });
  return Array.from(lines, (cells) => cells ?? []);
}

function listTableRows(table: TableLayout, { spec, values }: DrawContext) {
  let runningBalance = spec.openingBalance;
  const entries = selectRows(spec.rows, table.rows).map((row) => {
    runningBalance = add(runningBalance, getBalanceChange(spec, [row]));
    return { row, balance: runningBalance };
  });
  if (table.newestFirst) entries.reverse();
  return entries.map(({ row, balance }, index) => {
    const startsDay = entries[index - 1]?.row.date !== row.date;
    const endsDay = entries[index + 1]?.row.date !== row.date;
    const rowValues = { ...values, ...getRowValues(row, { index, balance, startsDay, endsDay }) };
    return { row, startsDay, endsDay, rowValues };
  });
}

export function drawTable(table: TableLayout, context: DrawContext): void {
  const { sheet, spec, values } = context;
  const header = fillTemplate(table.header, values);
  const tableRows = listTableRows(table, context);
  // Carried-forward lines print the balance of the last row before the page break.
  let carriedValues: Values = {
    ...values,
    balance: (pattern) => values.opening?.(pattern) ?? null,
  };

  sheet.reserveLines(header.length + 2);
  sheet.addBlock([...header, ...fillTemplate(table.beforeRows, values)]);
  sheet.onPageBreak = () => ({
    before: fillTemplate(table.beforePageBreak, carriedValues),
    after: [
      ...(table.headerOnce ? [] : header),
      ...fillTemplate(table.afterPageBreak, carriedValues),
    ],
  });
  for (const { row, startsDay, endsDay, rowValues } of tableRows) {
    const textLines = [row.description, ...(row.details ?? [])].flatMap((text) =>
      wrapText(text, table.textWidth, context),
    );
    const lines = layOutRow(table, textLines, rowValues, sheet.lineHeight);
    // A vertically centred row stays on one page. Any other can break after any line.
    const blocks = table.alignment === 'middle' ? [lines] : lines.map((line) => [line]);

    if (startsDay) sheet.addBlock(fillTemplate(table.beforeDay, rowValues));
    for (const block of blocks) {
      sheet.addBlock(block, spec.rows.indexOf(row));
      carriedValues = rowValues;
    }
    sheet.addGap(table.rowGap ?? 0);
    if (endsDay) sheet.addBlock(fillTemplate(table.afterDay, rowValues));
  }
  sheet.onPageBreak = null;
}
