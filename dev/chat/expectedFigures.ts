// Computes expected answers with plain integer arithmetic. It shares no code with the chat or domain/.
import { EVALUATION_LEDGER } from './evaluationLedger';

type Row = (typeof EVALUATION_LEDGER.transactions)[number];
/** A merchant, category or account id. Several are separated by `|`, and `!` negates them. */
type RowCondition = string | ((row: Row) => boolean);

export interface QuestionGroup {
  /** The first must be in the answer's opening text, the others anywhere. Null expects a refusal. */
  expected: string[] | null;
  /** One question a line. */
  questions: string;
}

const INCOME_CATEGORY_IDS = ['salary', 'interest', 'received'];
const TRANSFER_CATEGORY_IDS = ['card-payment', 'own-transfer'];

export const defineGroup = (
  expected: QuestionGroup['expected'],
  questions: string,
): QuestionGroup => ({ expected, questions });

export const formatCentavos = (centavos: number): string =>
  `$${(Math.abs(Math.round(centavos)) / 100).toLocaleString('en-US', { minimumFractionDigits: 2 })}`;

function meetsCondition(row: Row, condition: RowCondition): boolean {
  if (typeof condition === 'function') return condition(row);
  if (condition.startsWith('!')) return !meetsCondition(row, condition.slice(1));
  return condition
    .split('|')
    .some((value) => [row.merchant, row.categoryId, row.accountId].includes(value));
}

/** `period` is in 2026: `11`, `11-03`, `09..11`, `11-03..11-15`, or empty for the whole year. */
function listRows(period: string, conditions: RowCondition[]): Row[] {
  const [from = '', to = from] = period.split('..');
  return EVALUATION_LEDGER.transactions.filter(
    (row) =>
      row.date >= `2026-${from}` &&
      row.date <= `2026-${to}~` &&
      conditions.every((condition) => meetsCondition(row, condition)),
  );
}

export const listCharges = (period: string, ...conditions: RowCondition[]): Row[] =>
  listRows(period, conditions).filter(
    ({ centavos, categoryId }) => centavos < 0 && !TRANSFER_CATEGORY_IDS.includes(categoryId),
  );

const sumRows = (rows: Row[]) =>
  rows.reduce((total, { centavos }) => total + Math.abs(centavos), 0);

export const sumSpending = (period: string, ...conditions: RowCondition[]): number =>
  sumRows(listCharges(period, ...conditions));

export const sumIncome = (period: string, ...conditions: RowCondition[]): number =>
  sumRows(listRows(period, [INCOME_CATEGORY_IDS.join('|'), ...conditions]));

export const formatSpending = (period: string, ...conditions: RowCondition[]): string =>
  formatCentavos(sumSpending(period, ...conditions));

export const formatIncome = (period: string, ...conditions: RowCondition[]): string =>
  formatCentavos(sumIncome(period, ...conditions));

export const formatCount = (period: string, ...conditions: RowCondition[]): string =>
  ` ${listCharges(period, ...conditions).length} `;

export const formatLatestCharge = (condition: RowCondition): string =>
  formatCentavos(sumRows(listCharges('', condition).slice(-1)));

const formatLargest = (amounts: number[], count: number) =>
  amounts
    .sort((a, b) => b - a)
    .slice(0, count)
    .map(formatCentavos);

export const listLargestCharges = (
  count: number,
  period: string,
  ...conditions: RowCondition[]
): string[] =>
  formatLargest(
    listCharges(period, ...conditions).map(({ centavos }) => -centavos),
    count,
  );

export function listLargestGroups(
  count: number,
  rows: Row[],
  getKey: (row: Row) => string,
): string[] {
  const keys = [...new Set(rows.map(getKey))];
  return formatLargest(
    keys.map((key) => sumRows(rows.filter((row) => getKey(row) === key))),
    count,
  );
}
