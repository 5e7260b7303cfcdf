import { countBy, type Cents } from '../numbers';
import { toSignedCents, type Amount, type SignMark } from '../text/amounts';
import type { PrintedDate } from '../text/dates';
import type { Line } from '../text/line';
import { groupRows, type RowGroup } from './groupRows';
import { assignRolesByHeader, inferRoles, type AmountRoles } from './moneyColumns';
import type { RowDates } from './rowDates';
import { applyReversals, applyTypeColumn, findRowMark, omitEmptyCellDash } from './signMarks';
import type { BodyLine, Direction, Table } from './table';
import { listTextCells, orderCellTexts } from './textCells';

/** A printed row, before its sign and its year are resolved. */
export interface Entry {
  date: PrintedDate;
  postingDate: PrintedDate | null;
  /** `date` is inherited from another line, although the table does not group its rows by date. */
  isDateInherited: boolean;
  /** OCR read `date` with low confidence. */
  isDateUncertain: boolean;
  /** Unsigned. Null for a dated row with no amount. */
  magnitude: Cents | null;
  mark: SignMark | null;
  columnDirection: Direction | null;
  titleDirection: Direction | null;
  /** No heading says which column is which, so `columnDirection` may be reversed. */
  hasInferredColumns: boolean;
  balance: Cents | null;
  cells: string[];
  line: Line;
}

/** The choices that a table's geometry leaves open. */
export interface TableReading {
  columns: 'header' | 'inferred';
  /** Which amount is the movement when a row has several that could be. */
  amount: 'first' | 'last';
  /** Whether an amount with no date of its own is a row. */
  allowsUndatedRows: boolean;
}

const MIN_DATED_SHARE = 0.7;
const MIN_LEVEL_DATE_SHARE = 0.9;
const MOVEMENT_ROLE = /outflow|inflow|amount/;

function createInheritedDatePredicate(groups: readonly RowGroup[]) {
  const datedAmountCount = countBy(groups, (group) => group.amountLine?.dates);
  const datesEveryRow = datedAmountCount > groups.length * MIN_DATED_SHARE;
  const datesFirstRowOfDay =
    !datesEveryRow &&
    datedAmountCount > countBy(groups, ({ dates }) => dates) * MIN_LEVEL_DATE_SHARE;
  const pages = groups.map(({ lines }) => lines[0]?.line.page);
  const afterPageBreak = new Set(
    groups.filter((_, index) => index > 0 && pages[index] !== pages[index - 1]),
  );

  return (group: RowGroup, line: Line, dates: RowDates): boolean => {
    // A dated notice at the top of a page would give its date to the undated row under it.
    if (group.dates) {
      return datesFirstRowOfDay && !group.amountLine?.dates && afterPageBreak.has(group);
    }
    const hasTextForDate = line.left < (dates.left + dates.right) / 2 && dates.firstWord === 0;
    return datesEveryRow && (line.isRecognized || (hasTextForDate && /^\S*\d/.test(line.folded)));
  };
}

function readTable(table: Table, roles: AmountRoles, reading: TableReading): Entry[] {
  function findMovement({ line, dates }: BodyLine): Amount | undefined {
    const amounts = line.amounts.filter(
      (amount) =>
        MOVEMENT_ROLE.test(roles.get(amount) ?? '') &&
        (dates || amount.isDetached || line.amounts.some((a) => roles.get(a) === 'balance')),
    );
    const nonZero = amounts.filter(({ cents }) => cents > 0);
    return nonZero.at(reading.amount === 'first' ? 0 : -1) ?? amounts[0];
  }

  const groups = groupRows(table.body, (bodyLine) => !!findMovement(bodyLine));
  const isDateInherited = createInheritedDatePredicate(groups);
  const rowTexts = orderCellTexts(
    groups.map((group) => listTextCells(group, (amount) => roles.has(amount))),
  );
  const entries: Entry[] = [];
  let dates: RowDates | null = null;
  for (const [index, group] of groups.entries()) {
    dates = group.dates ?? dates;
    const line = (group.amountLine ?? group.lines[0])?.line;
    if (!dates || !line || (!group.dates && !reading.allowsUndatedRows)) continue;
    const amount = group.amountLine && findMovement(group.amountLine);
    const role = amount && roles.get(amount);
    const balance = group.lines
      .flatMap((bodyLine) => bodyLine.line.amounts)
      .find((candidate) => roles.get(candidate) === 'balance');
    const cells = rowTexts[index] ?? [];
    const isDayHeading = group.dates && cells.length === 0 && groups[index + 1]?.dates === null;
    if (isDayHeading) continue;
    entries.push({
      date: dates.operation,
      postingDate: dates.posting,
      isDateInherited: isDateInherited(group, line, dates),
      isDateUncertain: dates.isUncertain,
      magnitude: amount?.cents ?? null,
      mark: amount ? findRowMark(group, omitEmptyCellDash(amount, table)) : null,
      columnDirection: role === 'inflow' ? 1 : role === 'outflow' ? -1 : null,
      titleDirection: table.direction,
      hasInferredColumns: reading.columns === 'inferred',
      balance: balance ? toSignedCents(omitEmptyCellDash(balance, table)) : null,
      cells,
      line,
    });
  }
  return entries;
}

/** The rows of the tables that make up one account, in printed order. */
export function readEntries(tables: readonly Table[], reading: TableReading): Entry[] {
  const usesHeader = ({ header }: Table) =>
    reading.columns === 'header' && MOVEMENT_ROLE.test(header?.signature ?? '');
  const inferredRoles = inferRoles(
    tables.flatMap((table) => (usesHeader(table) ? [] : table.body)),
  );
  const entries = tables.flatMap((table) =>
    usesHeader(table)
      ? readTable(table, assignRolesByHeader(table.body), reading)
      : readTable(table, inferredRoles, { ...reading, columns: 'inferred' }),
  );
  applyTypeColumn(entries);
  applyReversals(entries);
  return entries;
}
