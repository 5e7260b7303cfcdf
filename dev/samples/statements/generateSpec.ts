import { addDays, addMonths, dayInMonth, daysBetween, type Month } from '@alcorte/domain/day';
import { compareText } from '@alcorte/domain/lists';
import { abs, divide, toMoney } from '@alcorte/domain/money';
import type { Random } from '../random';
import type { SampleLayout } from './layout';
import { PURCHASES, type PrintedRow, type RowKind, type StatementSpec } from './spec';
import { fillPlaceholders, formatAmount, formatDay } from './template';
import { EXCHANGE_RATE } from './values';

export interface GeneratedRow extends PrintedRow {
  /** Text that the reader's description must contain. */
  keyword: string;
  /** Null where the text does not determine a category. */
  categoryId: string | null;
}

interface GeneratedSpec extends StatementSpec {
  rows: GeneratedRow[];
}

interface KindRule {
  /** A fixed amount or a range, in pesos. The default is the merchant's price. */
  pesos?: number | [number, number];
  categoryId?: string;
  /** The default is a random day of the period. */
  day?: 'periodEnd' | 'planStart';
  instalment?: PrintedRow['instalment'];
  merchant?: string;
}

const NEW_PLAN = { merchant: 'OPTICA LUMEN', number: 1, count: 3 };
const OLD_PLAN = { merchant: 'MUEBLES ROBLE', number: 3, count: 6 };
const KIND_RULES: Record<RowKind, KindRule> = {
  purchase: {},
  foreign: { pesos: [-900, -200], merchant: 'DROPBOX', categoryId: 'subscriptions' },
  refund: { pesos: [40, 190], merchant: 'AMAZON MX', categoryId: 'shopping' },
  sent: { pesos: [-6000, -1500] },
  received: { pesos: [300, 4000] },
  salary: { pesos: [9000, 18000], categoryId: 'salary' },
  cash: { pesos: -1500, categoryId: 'cash' },
  fee: { pesos: -65, day: 'periodEnd', categoryId: 'fees' },
  feeTax: { pesos: -10.4, day: 'periodEnd', categoryId: 'fees' },
  yield: { pesos: [3, 90], day: 'periodEnd', categoryId: 'interest' },
  payment: { pesos: [3000, 6000], categoryId: 'card-payment' },
  interest: { pesos: -212.5, day: 'periodEnd', categoryId: 'fees' },
  interestTax: { pesos: -34, day: 'periodEnd', categoryId: 'fees' },
  instalment: { pesos: [-1400, -500], day: 'periodEnd', instalment: OLD_PLAN },
  firstInstalment: { pesos: -830, day: 'periodEnd', instalment: NEW_PLAN },
  fullPrice: { pesos: -2490, day: 'planStart', merchant: NEW_PLAN.merchant },
  promotion: { pesos: -2490, day: 'planStart' },
  conversion: { pesos: 2490, day: 'planStart' },
  pocket: { pesos: [-900, -300] },
};

const DEFAULT_WORDING = {
  debit: {
    purchase: '{merchant}',
    salary: 'PAGO DE NOMINA',
    sent: 'SPEI ENVIADO BANORTE {person} {concept}',
    received: 'SPEI RECIBIDO SANTANDER {person} {concept}',
    cash: 'RETIRO CAJERO AUTOMATICO',
  },
  credit: { purchase: '{merchant}', payment: 'SU PAGO GRACIAS', refund: '{merchant}' },
};
const PEOPLE = ['MARTA OLVERA RUIZ', 'JULIO MAYORGA PEÑA', 'ABRIL DOMINGUEZ SOL'];
const CONCEPTS = ['RENTA DEPTO', 'COLEGIATURA', 'TANDA SEMANA 12', 'CENA DEL 15 DE MAYO'];

type Period = Pick<StatementSpec, 'periodStart' | 'periodEnd'>;

function generateRow(kind: RowKind, wording: string, period: Period, random: Random): GeneratedRow {
  const { periodStart, periodEnd } = period;
  const [shopName, maxPrice, shopCategoryId] = random.pick(PURCHASES);
  const rule = KIND_RULES[kind];
  const { pesos = [-maxPrice, -20], instalment } = rule;
  const amount = toMoney(
    typeof pesos === 'number' ? pesos : random.between(pesos[0] * 100, pesos[1] * 100) / 100,
  );
  const date = {
    random: addDays(periodStart, random.between(0, daysBetween(periodStart, periodEnd))),
    planStart: addDays(periodEnd, -10),
    periodEnd,
  }[rule.day ?? 'random'];
  const names = {
    merchant: instalment?.merchant ?? rule.merchant ?? shopName,
    concept: random.pick(CONCEPTS),
    person: random.pick(PEOPLE),
  };
  const text = fillPlaceholders(wording, {
    merchant: () => names.merchant,
    concept: () => names.concept,
    person: () => names.person,
    date: (pattern) => formatDay(date, pattern),
    pesos: () => formatAmount(abs(amount)),
    dollars: () => formatAmount(divide(abs(amount), EXCHANGE_RATE)),
    digits: (length) => Array.from({ length: Number(length) }, () => random.between(0, 9)).join(''),
  });
  const [description = '', ...details] = text?.split('\n') ?? [];
  const printedName = Object.entries(names).find(([name]) => wording.includes(`{${name}}`));
  const keyword = printedName?.[1] ?? description.replace(/.* /, '');
  const categoryId = kind === 'purchase' ? shopCategoryId : (rule.categoryId ?? null);
  return { kind, date, description, details, amount, instalment, keyword, categoryId };
}

/** An invented period that starts in `month`: one row of each kind in `layout`, then mostly purchases. */
export function generateSpec(
  layout: SampleLayout,
  { month, rowCount }: { month: Month; rowCount: number },
  random: Random,
): GeneratedSpec {
  const { accountType } = layout;
  const startDay = layout.calendarMonth ? 1 : random.between(2, 27);
  const period = {
    periodStart: dayInMonth(month, startDay),
    periodEnd: addDays(dayInMonth(addMonths(month, 1), startDay), -1),
  };
  const wording: SampleLayout['wording'] = { ...DEFAULT_WORDING[accountType], ...layout.wording };
  const kinds = Object.keys(wording) as RowKind[];
  const repeatedKinds: RowKind[] =
    accountType === 'debit' ? ['purchase', 'purchase', 'purchase', 'received'] : ['purchase'];
  const rows = Array.from({ length: rowCount }, (_, index) => {
    const kind = kinds[index] ?? random.pick(repeatedKinds);
    return generateRow(kind, wording[kind] ?? '', period, random);
  });
  const minimumOpening = accountType === 'debit' ? 9000 + rowCount * 400 : 6500;
  return {
    ...period,
    accountType,
    last4: String(random.between(1000, 9999)),
    openingBalance: toMoney(minimumOpening + random.between(0, 300_000) / 100),
    creditLimit: '90000.00',
    rows: rows.sort((a, b) => compareText(a.date, b.date)),
  };
}
