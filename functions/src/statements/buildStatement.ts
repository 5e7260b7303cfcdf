import { MAX_INSTALMENT_PLANS, type InstalmentPlan } from '@alcorte/domain/entities/anchor';
import { NAME_LENGTH } from '@alcorte/domain/entities/fields';
import type { AccountReading, Statement, StatementRow } from '@alcorte/domain/entities/statement';
import { HOME_CURRENCY } from '@alcorte/domain/money';
import type { Categorizer } from '../categories/categorizer';
import type { StatementDocument } from './analyzeDocument';
import type { Verdict } from './check/checkRows';
import type { Reconciliation } from './check/reconcile';
import { reconcileOtherAccounts } from './interpretLines';
import { centsToMoney, type Cents } from './numbers';
import { buildDescription, maskIdentifiers } from './rows/description';
import type { Row } from './rows/row';
import { findCurrency, findLast4 } from './summary/account';
import { listValues, type FigureName } from './summary/figures';
import type { Plan } from './tables/plans';
import { groupCells } from './text/line';

/** The most confidence that a row can have, by the evidence for its reading. */
const READING_CONFIDENCE = { matches: 1, unchecked: 0.75, differs: 0.7, doubtful: 0.3 };

const toOptionalMoney = (cents: Cents | null | undefined) =>
  cents === null || cents === undefined ? null : centsToMoney(cents);

function toInstalmentPlan({ counter, cells, original, pending, payment }: Plan): InstalmentPlan[] {
  if (!counter) return [];
  const plan = {
    ...counter,
    description: buildDescription(cells),
    originalAmount: toOptionalMoney(original),
    pending: toOptionalMoney(pending),
    monthlyPayment: centsToMoney(payment || Math.round((original ?? 0) / counter.total)),
  };
  return [plan];
}

function toStatementRow(
  row: Row,
  verdict: Verdict,
  { accountType, layout }: StatementDocument,
  categorize: Categorizer,
): StatementRow {
  const { date, included, instalment, fromSummary } = row;
  const description = buildDescription(row.cells, layout?.descriptionPrefix);
  const amount = centsToMoney(row.cents);
  const { categoryId, confidence } = categorize({ description, amount, accountType });
  const doubt = row.doubt ?? (verdict.gap?.nearRow === row ? 'amount' : null);
  return {
    date,
    description,
    amount,
    suggestedCategoryId: categoryId,
    confidence: Math.min(confidence, READING_CONFIDENCE[doubt ? 'doubtful' : verdict.check]),
    included,
    instalment,
    fromSummary,
    doubt,
  };
}

function buildAccount(
  document: StatementDocument,
  { rows, verdict }: Reconciliation,
  categorize: Categorizer,
): AccountReading {
  const { layout, accountType, coverLines, dates, figures, plans } = document;
  const isCard = accountType === 'credit';
  const findCardValue = (name: FigureName) => (isCard ? listValues(figures, name)[0] : undefined);
  // A card's closing balance is its whole debt, which can exceed the figure that the rows reach.
  const isPrintedClosing = listValues(figures, 'closing').some(
    (cents) => cents === verdict.closing,
  );
  const closing =
    findCardValue('totalDebt') ?? (isPrintedClosing ? null : findCardValue('closing'));
  const movements = rows.filter(({ cents }) => cents !== 0);
  const nearRowIndex = movements.findIndex((row) => row === verdict.gap?.nearRow);
  return {
    bank: layout?.bank ?? null,
    bankName: layout?.bankName ?? null,
    title: null,
    accountType,
    currency: findCurrency(coverLines) ?? HOME_CURRENCY,
    last4: findLast4(coverLines, accountType, layout?.accountShape),
    periodStart: dates.periodStart,
    periodEnd: dates.periodEnd,
    openingBalance: toOptionalMoney(verdict.opening),
    closingBalance: toOptionalMoney(closing ?? verdict.closing),
    creditLimit: toOptionalMoney(findCardValue('creditLimit')),
    dueDate: isCard ? dates.dueDate : null,
    noInterestPayment: toOptionalMoney(findCardValue('noInterestPayment')),
    minimumPayment: toOptionalMoney(findCardValue('minimumPayment')),
    plans: isCard ? plans.flatMap(toInstalmentPlan).slice(0, MAX_INSTALMENT_PLANS) : [],
    check: verdict.check,
    gap: verdict.gap && {
      amount: centsToMoney(verdict.gap.cents),
      nearRow: nearRowIndex < 0 ? null : nearRowIndex,
    },
    rows: movements.map((row) => toStatementRow(row, verdict, document, categorize)),
  };
}

function buildOtherAccount(
  document: StatementDocument,
  account: Reconciliation,
  categorize: Categorizer,
): AccountReading {
  const coverLines = account.tables[0]?.preamble ?? [];
  const titleLine = coverLines.findLast(({ amounts }) => amounts.length === 0);
  const title = titleLine && groupCells(titleLine.words, titleLine.size)[0]?.text;
  return {
    ...buildAccount({ ...document, accountType: 'debit', coverLines }, account, categorize),
    title: title ? maskIdentifiers(title).slice(0, NAME_LENGTH) : null,
  };
}

/** The result that the app receives: masked, categorised, and with money as decimal strings. */
export function buildStatement(
  document: StatementDocument,
  main: Reconciliation,
  categorize: Categorizer,
): Statement {
  return {
    ...buildAccount(document, main, categorize),
    otherAccounts: reconcileOtherAccounts(document, main).map((account) =>
      buildOtherAccount(document, account, categorize),
    ),
  };
}
