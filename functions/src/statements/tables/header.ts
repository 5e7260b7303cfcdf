import { fold } from '@alcorte/domain/text';
import { countBy, maxBy } from '../numbers';
import { measureLeading, measureOverlap, toLabel, type Cell, type Line } from '../text/line';
import {
  COLUMN_KEYWORD,
  HEADER_WORD,
  MONEY_ROLES,
  MOVEMENT_ROLES,
  PLAN_ROLES,
  type ColumnRole,
} from './columnRoles';
import { findDateColumn } from './dateColumn';

export interface Column extends Cell {
  role: ColumnRole;
}

export interface TableHeader {
  lines: Line[];
  columns: Column[];
  /** The same headings, with the roles that they would have in a table of instalment plans. */
  planColumns: Column[];
  dateColumn: Column | undefined;
  /** Equal for the repeated headers of one table. */
  signature: string;
  isPlanTable: boolean;
  /** The posting date is printed before the operation date. */
  isPostingDateFirst: boolean;
}

const MAX_HEADER_LEADING = 1.7;
const MAX_HEADING_LENGTH = 48;
const MIN_COLUMN_GAP = 6;
const HEADER_HINT =
  /fecha|\bdia\b|date|descrip|concepto|detalle|monto|importe|cargo|retiro|saldo|original/;
/** A horizontal summary has a date heading and money headings too. */
const SUMMARY_HEADING = /pago minimo|fecha limite|(limite|linea) de credito|saldo anterior/;
const QUALIFIED_HEADING = /^(fecha (cargo|valor|oper)|(importe|monto) |saldo (oper|liq))/;
const SEPARATE_HEADINGS = /^(fecha|dia) (concepto|descripcion|folio|referencia)/;

/** Like cells, but two column keywords are separate headings even when they nearly touch. */
function splitHeadings({ words, size }: Line): Cell[] {
  const headings: Cell[] = [];
  let followsKeyword = false;
  for (const { text, left, right } of words) {
    const heading = headings.at(-1);
    const isKeyword = COLUMN_KEYWORD.test(toLabel(text));
    const joinedText = fold(`${heading?.text} ${text}`);
    const areKeywords = isKeyword && followsKeyword && !QUALIFIED_HEADING.test(joinedText);
    const maxGap = size * (areKeywords ? 0.36 : 0.75);
    if (heading && left - heading.right <= maxGap && !SEPARATE_HEADINGS.test(joinedText)) {
      heading.text += ` ${text}`;
      heading.right = right;
    } else headings.push({ text, left, right });
    followsKeyword = isKeyword && !text.endsWith('/');
  }
  return headings;
}

/** The lines beside `lines[index]` that hold the rest of its wrapped headings. */
function findWrappedLines(lines: readonly Line[], index: number, step: 1 | -1): Line[] {
  const wrapped: Line[] = [];
  for (let offset = step; Math.abs(offset) <= 3; offset += step) {
    const [line, neighbour] = [lines[index + offset], lines[index + offset - step]];
    if (!line || !neighbour || /\d\d/.test(line.folded)) break;
    if (Math.abs(measureLeading(neighbour, line)) > MAX_HEADER_LEADING) break;
    if (!(line.folded.match(/[a-z]+/g) ?? []).every((word) => HEADER_WORD.test(word))) break;
    const isTitle = !line.folded.includes('\t') && /^detalle|^movimientos/.test(line.folded);
    if (isTitle) break;
    wrapped.push(line);
  }
  return wrapped;
}

function stackHeadings(mainLine: Line, wrappedLines: Line[]): Cell[] {
  const headings = splitHeadings(mainLine);
  for (const line of wrappedLines) {
    for (const part of splitHeadings(line)) {
      const heading = maxBy(headings, (candidate) => measureOverlap(candidate, part));
      if (!heading || measureOverlap(heading, part) <= 0) headings.push(part);
      else if (line.y < mainLine.y) heading.text = `${part.text} ${heading.text}`;
      else heading.text += ` ${part.text}`;
    }
  }
  return headings.sort((a, b) => a.left - b.left);
}

function assignRoles(headings: Cell[], roles: typeof MOVEMENT_ROLES): Column[] {
  let followsMoney = false;
  return headings.map((heading) => {
    const label = toLabel(heading.text.replace(/(^|\s)\(?[ivx]+[.)]/gi, ''));
    let role = roles.find(([, pattern]) => pattern.test(label))?.[0] ?? 'other';
    // Under a shared "Saldo" heading, the balances are named only by their kind.
    if (followsMoney && /^(operacion|liquidacion)$/.test(label)) role = 'balance';
    followsMoney ||= MONEY_ROLES.has(role);
    return { ...heading, role };
  });
}

/** A detail line such as "CONCEPTO  ABONO" has a header's words, but not its wide gaps. */
const hasColumnGap = ({ words, size }: Line) =>
  words.some(({ left }, index) => left - (words[index - 1]?.right ?? left) > size * MIN_COLUMN_GAP);

function parseHeader(lines: readonly Line[], index: number, line: Line): TableHeader | null {
  const band = [...findWrappedLines(lines, index, -1), line, ...findWrappedLines(lines, index, 1)];
  const mainLine = maxBy(band, (member) => splitHeadings(member).length) ?? line;
  const wrappedLines = band
    .filter((member) => member !== mainLine)
    .sort((a, b) => Math.abs(a.y - mainLine.y) - Math.abs(b.y - mainLine.y));
  const headings = stackHeadings(mainLine, wrappedLines);
  if (countBy(headings, ({ text }) => text.length > MAX_HEADING_LENGTH) > 1) return null;

  const planColumns = assignRoles(headings, PLAN_ROLES);
  const planRoles = ['original', 'pending', 'payment'];
  const isPlanTable = countBy(planRoles, (role) => planColumns.some((c) => c.role === role)) >= 2;
  const columns = isPlanTable ? planColumns : assignRoles(headings, MOVEMENT_ROLES);
  const roles = columns.map(({ role }) => role).filter((role) => role !== 'other');
  const hasMoney = roles.some((role) => MONEY_ROLES.has(role));
  const hasDescription = roles.includes('description');
  const isMovementTable = roles.includes('date')
    ? hasMoney || (hasDescription && columns.length > 2)
    : hasMoney && hasDescription && roles.length * 2 >= columns.length && hasColumnGap(mainLine);
  const isSummary =
    !hasDescription && headings.some(({ text }) => SUMMARY_HEADING.test(fold(text)));
  if (!isPlanTable && (!isMovementTable || isSummary)) return null;

  const [firstColumn] = columns;
  if (!isPlanTable && !roles.includes('date') && firstColumn?.role === 'other')
    firstColumn.role = 'date';
  return {
    lines: band,
    columns,
    planColumns,
    ...findDateColumn(columns),
    signature: [...new Set(roles.filter((role) => role !== 'description'))].join(),
    isPlanTable,
  };
}

/** Every table header, under each of the lines that it takes. */
export function findHeaders(lines: readonly Line[]): Map<Line, TableHeader> {
  const headers = new Map<Line, TableHeader>();
  lines.forEach((line, index) => {
    const { folded, amounts } = line;
    if (headers.has(line) || amounts.length > 0 || !folded.includes('\t')) return;
    if (!HEADER_HINT.test(folded) || /^\d|:|\d{5}/.test(folded)) return;
    const header = parseHeader(lines, index, line);
    header?.lines.forEach((member) => headers.set(member, header));
  });
  return headers;
}
