import type { Day } from '@alcorte/domain/day';
import type { Statement, StatementRow } from '@alcorte/domain/entities/statement';
import { newImport, type StatementImport } from '@alcorte/domain/entities/statementImport';
import type { Money } from '@alcorte/domain/money';
import { sampleStatement } from './statements/spec';

let uploadCount = 0;

export function buildStatementRow(
  date: Day,
  description: string,
  amount: Money,
  fields: Partial<StatementRow> = {},
): StatementRow {
  return {
    date,
    description,
    amount,
    suggestedCategoryId: 'shopping',
    confidence: 0.95,
    included: true,
    instalment: null,
    fromSummary: false,
    doubt: null,
    ...fields,
  };
}

/** A reader result. It defaults to a BBVA debit statement of May 2026. */
export function buildStatement(fields: Partial<Statement>): Statement {
  return {
    bank: 'bbva',
    bankName: 'BBVA',
    title: null,
    accountType: 'debit',
    currency: 'MXN',
    last4: '7310',
    periodStart: '2026-05-01',
    periodEnd: '2026-05-31',
    openingBalance: null,
    closingBalance: '5000.00',
    creditLimit: null,
    dueDate: null,
    noInterestPayment: null,
    minimumPayment: null,
    plans: [],
    check: 'matches',
    gap: null,
    rows: [buildStatementRow('2026-05-03', 'OXXO', '-85.50')],
    otherAccounts: [],
    ...fields,
  };
}

/** An `uploads` record that is ready for Review. */
export function buildReadyUpload(
  statement: Partial<Statement>,
  fields: Partial<StatementImport> = {},
): StatementImport {
  const id = `upload${++uploadCount}`;
  return newImport({
    id,
    status: 'ready',
    fileName: 'estado.pdf',
    digest: `digest-${id}`,
    createdAt: uploadCount,
    statement: buildStatement(statement),
    ...fields,
  });
}

/** A reader result of `rowCount` rows in May 2026, each with a distinct description. */
export function buildSampleStatement(rowCount: number): Statement {
  const { rows } = sampleStatement({ month: '2026-05', count: rowCount });
  return buildStatement({
    rows: rows.map(({ date, description, details = [], amount }) =>
      buildStatementRow(date, [description, ...details].join(' '), amount),
    ),
  });
}
