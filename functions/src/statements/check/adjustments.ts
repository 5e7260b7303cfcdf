import type { StatementDocument } from '../analyzeDocument';
import { listConversions } from '../rows/instalments';
import { sumIncluded, type Row } from '../rows/row';
import { listSummaryRows } from '../rows/summaryRows';
import { getFoldedText } from '../rows/wording';
import { checkRows, type Verdict } from './checkRows';
import type { Evidence } from './evidence';

export interface CheckedRows {
  rows: Row[];
  verdict: Verdict;
}

const POCKET_MOVE = /cajita|apartado|bolsillo|alcancia/;
const UNSETTLED = /en proceso|en transito|pendiente|rechazad|declinad|cancelad|pending|declined/;

/** The sets of printed rows that may not count, most likely first. */
function* generateExclusions(rows: Row[], { accountType, plans, layout }: StatementDocument) {
  const conversions = [
    ...(accountType === 'credit' ? listConversions(rows, plans) : []),
    new Set<Row>(),
  ];
  function* combineWith(pattern: RegExp | undefined) {
    const matching = pattern ? rows.filter((row) => pattern.test(getFoldedText(row))) : [];
    if (matching.length === 0) return;
    for (const conversion of conversions) yield new Set([...conversion, ...matching]);
  }
  yield* combineWith(layout?.internalMoves);
  yield* conversions;
  yield* combineWith(POCKET_MOVE);
  yield* combineWith(UNSETTLED);
}

/** The rows with each of `additions` that makes them reach a closing balance. */
function* generateCompletions(
  tableRows: Row[],
  additions: Row[][],
  evidence: Evidence,
): Generator<CheckedRows> {
  const { openings, closings, factor } = evidence;
  const hasBalances = openings.length > 0 && closings.length > 0;
  const net = sumIncluded(tableRows);
  for (const summaryRows of additions) {
    const change = (net + sumIncluded(summaryRows)) * factor;
    if (hasBalances && !openings.some((cents) => closings.includes(cents + change))) continue;
    const rows = [...tableRows, ...summaryRows];
    const verdict = checkRows(rows, evidence);
    if (verdict.proof && verdict.proof !== 'totals' && !verdict.gap) yield { rows, verdict };
  }
}

/** The printed rows with each choice of exclusions and summary rows, most likely first. */
export function* generateAdjustments(
  printedRows: Row[],
  document: StatementDocument,
  evidence: Evidence,
): Generator<CheckedRows> {
  for (const excluded of generateExclusions(printedRows, document)) {
    const rows = printedRows.map((row) => (excluded.has(row) ? { ...row, included: false } : row));
    const verdict = checkRows(rows, evidence);
    // A card also prints balances that exclude instalments or interest, so the candidates with more
    // rows are tried first.
    const isComplete = document.accountType === 'debit' && verdict.proof === 'labelled-balances';
    const additions = isComplete ? [] : listSummaryRows(rows, document);
    yield* generateCompletions(rows, additions, evidence);
    // Totals can't tell whether a figure that only the summary prints should be a row.
    const isOpen =
      verdict.proof === 'totals' && verdict.check === 'matches' && additions.length > 0;
    yield { rows, verdict: isOpen ? { ...verdict, check: 'unchecked' } : verdict };
  }
}
