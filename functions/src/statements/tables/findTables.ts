import type { Layout } from '../layouts/layout';
import { countBy, type Cents } from '../numbers';
import { toSignedCents } from '../text/amounts';
import { measureLeading, toLabel, type Line } from '../text/line';
import { findHeaders, type TableHeader } from './header';
import { findRowDates, type RowDates } from './rowDates';
import type { Direction, Table, TableKind } from './table';
import {
  classifyTitle,
  CLOSING_BALANCE,
  findTitleDirection,
  getTitleLabel,
  OPENING_BALANCE,
  TOTAL_LINE,
} from './titles';

// Distances between baselines, in type heights.
const TIGHT_LEADING = 1.5;
const TITLE_LEADING = 2.6;
const MAX_TEXT_LEADING = 4;
const MAX_ROW_LEADING = 5.5;

const MAX_INTERRUPTION_LINES = 30;
const MAX_PREAMBLE_LINES = 8;
const BALANCE_OR_TOTAL_HINT = /saldo|total|balance|deud|suma|pasa|viene/;

/** Walks a document's lines once, and collects runs of rows into tables. */
class TableScanner {
  readonly tables: Table[] = [];
  private table: Table | null = null;
  private header: TableHeader | null = null;
  /** The last page that printed `header` or a row under it. */
  private headerPage = 0;
  private followsHeader = false;
  private title: { kind: TableKind; label: string } | null = null;
  private opening: Cents | null = null;
  /** The lines outside any table since the last row. */
  private preamble: Line[] = [];
  private lastDates: RowDates | null = null;
  /** Where the open table's descriptions start, rounded to points. */
  private textLefts = new Set<number>();

  constructor(private readonly layout: Layout | null) {}

  addHeader(header: TableHeader, line: Line): void {
    if (header === this.header) return;
    const isRepeat =
      this.table?.header?.signature === header.signature && this.getLastLine()?.page !== line.page;
    if (!isRepeat) this.table = null;
    this.header = header;
    this.headerPage = line.page;
    this.followsHeader = true;
  }

  addLine(line: Line): void {
    if (line.page > this.headerPage + 2) this.header = this.table = null;
    const dates = findRowDates(line, this.header);
    if (this.addBalanceOrTotal(line, dates)) return;
    if (dates) {
      const isDateOnly = dates.lastWord === line.words.length - 1;
      const isRow = this.header || this.table || line.amounts.length > 0 || isDateOnly;
      if (isRow) return this.addDatedLine(line, dates);
    }
    if (this.addTitle(line)) return;
    if (this.isContinuation(line)) return this.appendLine(line, null);
    this.preamble.push(line);
    const endsTable =
      line.amounts.some(({ isDetached }) => isDetached) && this.getLastLine()?.page === line.page;
    if (endsTable || this.preamble.length > MAX_INTERRUPTION_LINES) this.table = null;
    if (line.amounts.length > 0 && !this.followsHeader) this.title = null;
  }

  private getLastLine(): Line | undefined {
    return this.table?.body.at(-1)?.line;
  }

  private isAlignedWithText({ left }: Line): boolean {
    return [-1, 0, 1].some((offset) => this.textLefts.has(Math.round(left) + offset));
  }

  private addBalanceOrTotal(line: Line, dates: RowDates | null): boolean {
    const amount = line.amounts.at(-1);
    if (!amount || !BALANCE_OR_TOTAL_HINT.test(line.folded)) return false;
    const words = line.words.slice(dates ? dates.lastWord + 1 : 0);
    const label = toLabel(words.map(({ text }) => text).join(''));
    if (!dates && !amount.isDetached && this.table && this.isAlignedWithText(line)) return false;
    if (OPENING_BALANCE.test(label)) this.opening = toSignedCents(amount);
    else if (CLOSING_BALANCE.test(label) || (dates ? /^saldodeldia/ : TOTAL_LINE).test(label)) {
      this.opening = this.title = null;
      this.followsHeader = false;
    } else return false;
    this.table = null;
    return true;
  }

  private addTitle(line: Line): boolean {
    if (line.amounts.length > 0) return false;
    const lastLine = this.getLastLine();
    const isNewPage = lastLine?.page !== line.page;
    const isDescription =
      lastLine &&
      this.isAlignedWithText(line) &&
      (isNewPage ? this.followsHeader : measureLeading(lastLine, line) < TITLE_LEADING);
    if (isDescription) return false;
    const label = getTitleLabel(line);
    const kind = classifyTitle(label, this.layout);
    if (!kind) return false;
    this.preamble.push(line);
    if (isNewPage && this.table?.titleLabel === label) return true;
    this.title = { kind, label };
    this.table = null;
    this.followsHeader = false;
    if (this.header?.isPlanTable && kind === 'movements') this.header = null;
    return true;
  }

  private isContinuation(line: Line): boolean {
    const lastLine = this.getLastLine();
    const dateSpan = (lastLine && this.lastDates) ?? this.header?.dateColumn;
    const isIndented = !dateSpan || line.left > (dateSpan.left + dateSpan.right) / 2;
    const hasAmountCell = line.amounts.some(({ isDetached }) => isDetached);
    if (this.followsHeader && line.page === this.headerPage) return isIndented || hasAmountCell;
    if (!lastLine) return false;
    if (lastLine.page !== line.page) return this.isAlignedWithText(line) || line.folded === 'cr';
    if (this.preamble.length > 0) return false;
    const leading = measureLeading(lastLine, line);
    if (hasAmountCell) return leading < MAX_ROW_LEADING;
    return leading < (isIndented ? MAX_TEXT_LEADING : TIGHT_LEADING);
  }

  private addDatedLine(line: Line, dates: RowDates): void {
    if (this.table && this.preamble.at(-1)?.page === line.page) {
      const isNewPage = this.getLastLine()?.page !== line.page;
      this.table = this.openTable(isNewPage ? this.table.direction : null);
    }
    this.appendLine(line, dates);
    this.lastDates = dates;
    this.headerPage = line.page;
  }

  private appendLine(line: Line, dates: RowDates | null): void {
    this.table ??= this.openTable(null);
    this.table.body.push({ line, dates, header: this.header });
    const firstText = line.words[dates ? dates.lastWord + 1 : 0];
    if (firstText) this.textLefts.add(Math.round(firstText.left));
    if (this.preamble.length > 0) this.preamble = [];
    this.followsHeader = false;
  }

  private openTable(inheritedDirection: Direction | null): Table {
    const { header, title, opening } = this;
    const previous = this.tables.at(-1);
    const isResumed = previous && previous.header?.signature === header?.signature;
    const table: Table = {
      kind: title?.kind ?? (isResumed ? previous.kind : 'movements'),
      titleLabel: title?.label ?? (isResumed ? previous.titleLabel : null),
      header,
      opening,
      direction:
        findTitleDirection([...this.preamble.slice(-2), ...(header?.lines ?? [])]) ??
        inheritedDirection,
      preamble: this.preamble.slice(-MAX_PREAMBLE_LINES),
      body: [],
    };
    this.tables.push(table);
    this.title = this.opening = null;
    this.textLefts = new Set();
    return table;
  }
}

/** A title about instalments can also head real charges, which have one amount a row. */
function settleKind({ kind, header, body }: Table): TableKind {
  if (kind === 'ignored') return kind;
  if (header?.isPlanTable) return 'plans';
  if (kind === 'movements' || header?.signature.includes('balance')) return 'movements';
  const planRowCount = countBy(body, ({ line }) => line.amounts.length >= 2);
  return planRowCount * 2 > countBy(body, ({ dates }) => dates) ? 'plans' : 'movements';
}

/** `marginLines` are skipped, unless they belong to a table's header. */
export function findTables(
  lines: readonly Line[],
  marginLines: ReadonlySet<Line>,
  layout: Layout | null,
): Table[] {
  const headers = findHeaders(lines);
  const scanner = new TableScanner(layout);
  for (const line of lines) {
    const header = headers.get(line);
    if (header) scanner.addHeader(header, line);
    else if (!marginLines.has(line)) scanner.addLine(line);
  }
  return scanner.tables
    .filter(({ body, header }) => header?.isPlanTable || body.some(({ dates }) => dates))
    .map((table) => ({ ...table, kind: settleKind(table) }));
}
