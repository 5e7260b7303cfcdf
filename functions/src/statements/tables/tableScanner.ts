import type { Layout } from '../layouts/layout';
import type { Cents } from '../numbers';
import { toSignedCents } from '../text/amounts';
import { hasAmountCell, type Line } from '../text/line';
import { ContinuationTracker, isRowAboveDate } from './continuation';
import type { TableHeader } from './header';
import { findRowDates, type RowDates } from './rowDates';
import type { Direction, Table, TableKind } from './table';
import { classifyBalanceLine, classifyTitle, findTitleDirection, getTitleLabel } from './titles';

const MAX_INTERRUPTION_LINES = 30;
const MAX_PAGES_WITHOUT_ROWS = 2;
const MAX_PREAMBLE_LINES = 8;
const MAX_TITLE_DISTANCE_LINES = 3;

/** Walks a document's lines once, and collects runs of rows into tables. */
export class TableScanner {
  readonly tables: Table[] = [];
  private table: Table | null = null;
  private tracker = new ContinuationTracker();
  private header: TableHeader | null = null;
  /** The last page that printed `header` or a row under it. */
  private headerPage = 0;
  private followsHeader = false;
  private title: { kind: TableKind; label: string; line: Line } | null = null;
  private opening: Cents | null = null;
  /** The lines outside any table since the last row. */
  private preamble: Line[] = [];

  constructor(private readonly layout: Layout | null) {}

  addHeader(header: TableHeader, line: Line): void {
    if (header === this.header) return;
    const isRepeat = this.table?.header?.signature === header.signature && this.isOnNewPage(line);
    if (!isRepeat) this.table = null;
    // The heading of a notice in a footer or a legal text must not rule out the next table.
    if (this.title?.kind === 'ignored') {
      const isNear = this.preamble.slice(-MAX_TITLE_DISTANCE_LINES).includes(this.title.line);
      const resumesTable =
        this.title.line.page !== line.page && this.header?.signature === header.signature;
      if (!isNear || resumesTable) this.title = null;
    }
    this.header = header;
    this.headerPage = line.page;
    this.followsHeader = true;
  }

  addLine(line: Line): void {
    if (line.page > this.headerPage + MAX_PAGES_WITHOUT_ROWS) this.header = this.table = null;
    this.followsHeader &&= line.page === this.headerPage;
    const isDescription =
      this.table && !this.header?.dateColumn && this.tracker.isDateInDescription(line);
    const dates = isDescription ? null : findRowDates(line, this.header);
    if (this.addBalanceOrTotal(line, dates)) return;
    // Outside a table, a sentence that starts with a date is not a row.
    const isExpected = this.header ?? this.table ?? this.title;
    if (dates && (isExpected || dates.isCell || hasAmountCell(line)))
      return this.addDatedLine(line, dates);
    if (this.addTitle(line)) return;
    if (hasAmountCell(line) && this.tracker.isAligned(line)) this.appendUnindentedDetails();
    if (this.isContinuation(line)) return this.appendLine(line, null);
    this.preamble.push(line);
    const endsTable = hasAmountCell(line) && !this.isOnNewPage(line);
    if (endsTable || this.preamble.length > MAX_INTERRUPTION_LINES) this.table = null;
    if (line.amounts.length > 0 && !this.followsHeader) this.title = null;
  }

  isInsideRow(line: Line): boolean {
    return this.table !== null && this.tracker.isInsideRow(line, this.followsHeader);
  }

  /** Unindented text under a row is known to be its detail only once another row follows. */
  private appendUnindentedDetails(): void {
    const { table, preamble, tracker } = this;
    if (!table || !tracker.areTightlyStacked(preamble) || findTitleDirection(preamble)) return;
    for (const line of preamble) this.appendLine(line, null);
  }

  private isOnNewPage(line: Line): boolean {
    return this.tracker.lastLine?.page !== line.page;
  }

  private addBalanceOrTotal(line: Line, dates: RowDates | null): boolean {
    const kind = classifyBalanceLine(line, dates);
    if (!kind) return false;
    const amount = line.amounts.at(-1);
    const isDescription = this.table && !dates && this.tracker.isAligned(line);
    if (isDescription && (!amount?.isDetached || this.tracker.awaitsAmount)) return false;

    if (kind === 'interim') {
      // A day's heading still dates the rows under it.
      if (dates) this.addDatedLine({ ...line, words: [], amounts: [] }, dates);
      return true;
    }
    this.table = null;
    this.opening = kind === 'opening' && amount ? toSignedCents(amount) : null;
    if (kind === 'closing') {
      this.followsHeader = false;
      if (this.title?.kind !== 'movements') this.title = null;
    }
    return true;
  }

  private addTitle(line: Line): boolean {
    if (line.amounts.length > 0 || this.isInsideRow(line)) return false;
    const label = getTitleLabel(line);
    const kind = classifyTitle(label, this.layout);
    if (!kind) return false;
    const isRepeat =
      this.table?.titleLabel === label || this.table?.preamble.map(getTitleLabel).at(-1) === label;
    if (isRepeat && this.isOnNewPage(line)) return true;
    this.preamble.push(line);
    this.title = { kind, label, line };
    this.table = null;
    this.followsHeader = false;
    if (this.header?.isPlanTable && kind === 'movements') this.header = null;
    return true;
  }

  private isContinuation(line: Line): boolean {
    if (!this.followsHeader) {
      return this.table !== null && this.tracker.isContinuation(line, this.preamble.length > 0);
    }
    const column = this.header?.dateColumn;
    const isIndented = !column || line.left > Math.min(column.right, column.left + line.size * 2);
    return (
      isIndented || hasAmountCell(line) || (this.table !== null && this.tracker.isAligned(line))
    );
  }

  private addDatedLine(line: Line, dates: RowDates): void {
    const lineAbove = this.preamble.at(-1);
    if (!this.table && dates.isCell && lineAbove && isRowAboveDate(lineAbove, line)) {
      this.preamble.pop();
      this.appendLine(lineAbove, null);
    }
    this.appendUnindentedDetails();
    if (this.table && (this.preamble.at(-1)?.page === line.page || this.tracker.isDistant(line))) {
      this.table = this.openTable(this.isOnNewPage(line) ? this.table.direction : null);
    }
    this.appendLine(line, dates);
    this.headerPage = line.page;
  }

  private appendLine(line: Line, dates: RowDates | null): void {
    this.table ??= this.openTable(null);
    this.table.body.push({ line, dates, header: this.header });
    this.tracker.addLine(line, dates);
    this.preamble = [];
    this.followsHeader = false;
  }

  private openTable(inheritedDirection: Direction | null): Table {
    const { header, title, opening, preamble } = this;
    const previous = this.tables.at(-1);
    const isResumed = previous && previous.header?.signature === header?.signature;
    const titleLines = [...preamble.slice(-2), ...(header?.lines ?? [])];
    const table: Table = {
      kind: title?.kind ?? (isResumed ? previous.kind : 'movements'),
      titleLabel: title?.label ?? (isResumed ? previous.titleLabel : null),
      header,
      opening,
      direction: findTitleDirection(titleLines) ?? inheritedDirection,
      preamble: preamble.slice(-MAX_PREAMBLE_LINES),
      body: [],
    };
    this.tables.push(table);
    this.title = this.opening = null;
    this.tracker = new ContinuationTracker();
    return table;
  }
}
