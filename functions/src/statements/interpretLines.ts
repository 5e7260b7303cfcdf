import { analyzeDocument, type StatementDocument } from './analyzeDocument';
import { generateAdjustments } from './check/adjustments';
import { collectEvidence, type Evidence } from './check/evidence';
import { reconcileTables, selectBest, type Reconciliation } from './check/reconcile';
import type { Layout } from './layouts/layout';
import { sumBy } from './numbers';
import type { Row } from './rows/row';
import { getWordingDirection } from './rows/wording';
import { groupAccounts, listSelections } from './tables/accounts';
import type { Line } from './text/line';

export interface Interpretation {
  document: StatementDocument;
  /** Null when the file has no movements. */
  main: Reconciliation | null;
}

const BANKING_TERMS =
  /clabe|movimientos|transacciones|operaciones|transactions|condusef|banca multiple|saldo (inicial|final)|pago minimo|generar intereses/;

export const isMatch = ({ main }: Interpretation): boolean => main?.verdict.check === 'matches';

/** Bills and invoices also have dated amounts, and even a previous balance. */
export function isBankDocument({ layout, summaryLines }: StatementDocument): boolean {
  return summaryLines.some(
    ({ folded }) => BANKING_TERMS.test(folded) || (layout && folded.includes('estado de cuenta')),
  );
}

const isIdle = ({ openings, closings, inflowTotals, outflowTotals }: Evidence) =>
  openings[0] === closings[0] && inflowTotals[0] === 0 && outflowTotals[0] === 0;

/** An unused card still bills its instalments and interest, which may have no table. */
function reconcileSummary(document: StatementDocument, evidence: Evidence): Reconciliation | null {
  if (document.accountType !== 'credit') return null;
  const best = selectBest(generateAdjustments([], document, evidence));
  return best?.verdict.proof === 'labelled-balances' && best.rows.length > 0
    ? { ...best, tables: [] }
    : null;
}

function reconcileMainAccount(document: StatementDocument): Interpretation {
  const selections = listSelections(document.tables);
  const evidence = collectEvidence(document, selections[0] ?? []);
  // Where the main account had no movements, any rows in the file are another account's.
  if (isIdle(evidence)) return { document, main: null };
  return {
    document,
    main: reconcileTables(selections, document, evidence) ?? reconcileSummary(document, evidence),
  };
}

/** The other account type with every sign reversed also adds up, so the rows must confirm it. */
function confirmsAccountType(
  { document, main }: Interpretation,
  original: Reconciliation,
): boolean {
  const rows = main?.rows ?? [];
  const measureAgreement = (row: Row) =>
    Math.sign(row.cents) * getWordingDirection(row, document.accountType);
  const hasBalanceOrDeposit = rows.some(
    (row) => row.balance !== null || (row.cents > 0 && measureAgreement(row) > 0),
  );
  if (document.hasCardTerms && !hasBalanceOrDeposit) return false;
  const originalAmounts = new Set(original.rows.map(({ cents }) => cents));
  return sumBy(rows, measureAgreement) > 0 || rows.every(({ cents }) => originalAmounts.has(cents));
}

export function interpretLines(lines: Line[], layouts: readonly Layout[]): Interpretation {
  const document = analyzeDocument(lines, layouts);
  const interpretation = reconcileMainAccount(document);
  const { main } = interpretation;
  if (!main || isMatch(interpretation)) return interpretation;

  // An account's statement can advertise a card, and a card's can omit the usual figures.
  const accountType = document.accountType === 'debit' ? 'credit' : 'debit';
  const alternative = reconcileMainAccount({ ...document, accountType });
  const isProven = isMatch(alternative) && alternative.main?.verdict.proof === 'labelled-balances';
  if (isProven && confirmsAccountType(alternative, main)) return alternative;
  return isBankDocument(document) ? interpretation : { document, main: null };
}

/**
 * Reads the tables that the main account does not use as other accounts. Each needs its own
 * balance.
 */
export function reconcileOtherAccounts(
  document: StatementDocument,
  main: Reconciliation,
): Reconciliation[] {
  const remainingTables = document.tables.filter((table) => !main.tables.includes(table));
  const accountDocument: StatementDocument = {
    ...document,
    accountType: 'debit',
    plans: [],
    figures: [],
  };
  return groupAccounts(remainingTables).flatMap((tables) => {
    const [first] = tables;
    if (!first?.header?.signature.includes('balance')) return [];
    const evidence = {
      ...collectEvidence(accountDocument, tables),
      openings: first.opening === null ? [] : [first.opening],
      printed: document.figures.map(({ cents }) => cents),
      rowCount: null,
    };
    const account = reconcileTables([tables], accountDocument, evidence);
    return account?.rows.some(({ balance }) => balance !== null) ? account : [];
  });
}
