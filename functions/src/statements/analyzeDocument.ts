import { yearOf } from '@alcorte/domain/day';
import { MAX_STATEMENT_ROWS } from '@alcorte/domain/entities/statement';
import type { Layout } from './layouts/layout';
import { ReadError } from './readError';
import { findAccountType, hasSeveralCardTerms, type AccountType } from './summary/account';
import { findFigures, type Figure } from './summary/figures';
import { identifyIssuer } from './summary/issuer';
import { findStatementDates, type StatementDates } from './summary/period';
import { countRows, filterMovementTables, groupAccounts } from './tables/accounts';
import { findTables } from './tables/findTables';
import { readPlans, type Plan } from './tables/plans';
import { unfoldSideBySideTables } from './tables/sideBySide';
import type { Table } from './tables/table';
import { getTitleLabel } from './tables/titles';
import { hasLetterMark, toAccountSign } from './text/amounts';
import type { Line } from './text/line';
import { findMarginLines } from './text/pageMargins';
import { repairDates } from './text/repairDates';

/** Everything that a statement prints, located but not yet reconciled. */
export interface StatementDocument {
  layout: Layout | null;
  accountType: AccountType;
  /** The summary prints several of a card's terms, such as its limit and its due date. */
  hasCardTerms: boolean;
  dates: StatementDates;
  /** Tables of movements, of every account in the file. */
  tables: Table[];
  plans: Plan[];
  figures: Figure[];
  /** Every line except running headers and footers. */
  contentLines: Line[];
  /** Every line outside the tables. */
  summaryLines: Line[];
  /** The summary lines before the main account's first row. */
  coverLines: Line[];
}

const MAX_COVER_LINES = 250;

function partitionLines(lines: Line[], marginLines: Set<Line>, layout: Layout | null) {
  const allTables = findTables(lines, marginLines, layout);
  const tables = filterMovementTables(allTables);
  const tableLines = new Set<Line>();
  for (const { header, body } of allTables) {
    // A summary's line can start with a date, but a real table has a header or several rows.
    const isTable = header ?? body.filter(({ dates }) => dates).length > 2;
    if (isTable) for (const { line } of body) tableLines.add(line);
  }
  const isSummary = (line: Line) => !tableLines.has(line);
  const firstRow = groupAccounts(tables)[0]?.[0]?.body[0]?.line;
  const coverEnd = firstRow && !isSummary(firstRow) ? lines.indexOf(firstRow) : Infinity;
  return {
    tables,
    plans: readPlans(allTables),
    summaryLines: lines.filter(isSummary),
    coverLines: lines.slice(0, Math.min(coverEnd, MAX_COVER_LINES)).filter(isSummary),
  };
}

function analyzeLines(
  lines: Line[],
  dates: StatementDates,
  layouts: readonly Layout[],
): StatementDocument {
  const marginLines = findMarginLines(lines);

  // The issuer is named outside the tables, and its declaration can then rule some of them out.
  let parts = partitionLines(lines, marginLines, null);
  const layout = identifyIssuer(parts.summaryLines, parts.coverLines, layouts);
  const hasIgnoredTable = parts.tables.some(({ preamble }) =>
    preamble.some((line) => layout?.ignoredTitles?.test(getTitleLabel(line))),
  );
  if (hasIgnoredTable) parts = partitionLines(lines, marginLines, layout);

  // `countRows` can count a row twice, when its second line also has an amount.
  if (countRows(parts.tables) > MAX_STATEMENT_ROWS * 2) throw new ReadError('too-many-pages');

  const figures = findFigures(parts.summaryLines);
  return {
    ...parts,
    layout,
    dates,
    figures,
    accountType: findAccountType(figures, parts.coverLines),
    hasCardTerms: hasSeveralCardTerms(figures, dates.dueDate),
    contentLines: lines.filter((line) => !marginLines.has(line)),
  };
}

export function analyzeDocument(pageLines: Line[], layouts: readonly Layout[]): StatementDocument {
  const dates = findStatementDates(pageLines);
  const years = [dates.periodStart, dates.reference].flatMap((day) => (day ? yearOf(day) : []));
  const lines = repairDates(unfoldSideBySideTables(pageLines), years);
  const document = analyzeLines(lines, dates, layouts);
  const hasAccountMarks =
    document.accountType === 'debit' && lines.some(({ amounts }) => amounts.some(hasLetterMark));
  if (!hasAccountMarks) return document;
  const signedLines = lines.map((line) => ({ ...line, amounts: line.amounts.map(toAccountSign) }));
  return analyzeLines(signedLines, dates, layouts);
}
