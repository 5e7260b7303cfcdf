import type { Layout } from '../layouts/layout';
import type { Line } from '../text/line';
import { findHeaders } from './header';
import { resolveTableKind } from './plans';
import type { Table } from './table';
import { TableScanner } from './tableScanner';

/** `marginLines` are skipped, unless they belong to a table's header or continue a row. */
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
    else if (!marginLines.has(line) || scanner.isInsideRow(line)) scanner.addLine(line);
  }
  return scanner.tables
    .map((table) => ({ ...table, kind: resolveTableKind(table) }))
    .filter(({ body, kind }) => kind === 'plans' || body.some(({ dates }) => dates));
}
