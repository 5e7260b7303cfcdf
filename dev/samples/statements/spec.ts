import { addDays, daysBetween, rangeOfMonth, type Day, type Month } from '@alcorte/domain/day';
import { compareText } from '@alcorte/domain/lists';
import { toMoney, type Money } from '@alcorte/domain/money';
import { seededRandom } from '../random';

/** Rows that are printed but do not change the balance. */
const UNCOUNTED_KINDS = ['fullPrice', 'promotion', 'conversion', 'pocket'] as const;

export type RowKind =
  | 'purchase'
  | 'foreign'
  | 'refund'
  | 'sent'
  | 'received'
  | 'salary'
  | 'cash'
  | 'fee'
  | 'feeTax'
  | 'yield'
  | 'payment'
  | 'interest'
  | 'interestTax'
  | 'instalment'
  | 'firstInstalment'
  | (typeof UNCOUNTED_KINDS)[number];

export interface PrintedRow {
  date: Day;
  description: string;
  /** Negative is money spent. */
  amount: Money;
  /** Lines under the description. */
  details?: string[];
  kind?: RowKind;
  instalment?: { merchant: string; number: number; count: number };
}

export interface StatementSpec {
  accountType: 'debit' | 'credit';
  last4: string;
  periodStart: Day;
  periodEnd: Day;
  openingBalance: Money;
  rows: PrintedRow[];
  creditLimit?: Money;
  password?: string;
}

export const isCounted = (row: PrintedRow): boolean =>
  !UNCOUNTED_KINDS.some((kind) => kind === row.kind);

/** Each merchant's printed name, maximum price in pesos and category id. */
export const PURCHASES = [
  ['OXXO SAN ANGEL', 220, 'groceries'],
  ['WAL MART UNIVERSIDAD', 1900, 'groceries'],
  ['SORIANA MIXCOAC', 1300, 'groceries'],
  ['UBER TRIP', 240, 'transport'],
  ['UBER EATS', 420, 'food'],
  ['STARBUCKS INSURGENTES', 170, 'food'],
  ['MERPAGO*TACOS DON BETO', 310, 'food'],
  ['CLIP MX*REST LA MILPA', 780, 'food'],
  ['GASOL SERVICIO TLALPAN', 950, 'fuel'],
  ['FARM SAN PABLO', 560, 'health'],
  ['AMAZON MX', 1200, 'shopping'],
  ['CINEPOLIS OASIS', 360, 'entertainment'],
  ['COMERCIAL RIMEX', 700, null],
] as const;

/** An invented month of `count` rows. About 30 debit rows fill a page. */
export function sampleStatement({
  month,
  accountType = 'debit',
  count = 40,
  seed = 1,
}: {
  month: Month;
  accountType?: 'debit' | 'credit';
  count?: number;
  seed?: number;
}): StatementSpec {
  const random = seededRandom(seed);
  const { from, to } = rangeOfMonth(month);
  const fixed: PrintedRow[] =
    accountType === 'debit'
      ? [
          {
            date: addDays(from, 1),
            description: 'SPEI ENVIADO BANORTE',
            amount: '-9500.00',
            details: ['0412026RENTA DEPTO', 'MARTA OLVERA RUIZ'],
          },
          { date: addDays(from, 14), description: 'PAGO DE NOMINA', amount: '16000.00' },
          { date: to, description: 'PAGO DE NOMINA', amount: '16000.00' },
        ]
      : [
          { date: addDays(from, 6), description: 'NETFLIX.COM', amount: '-249.00' },
          { date: addDays(from, 17), description: 'BMOVIL.PAGO TDC', amount: '8200.00' },
        ];
  const purchases = Array.from({ length: count - fixed.length }, () => {
    const [description, most] = random.pick(PURCHASES);
    return {
      date: addDays(from, random.between(0, daysBetween(from, to))),
      description,
      amount: toMoney(-random.between(most * 15, most * 100) / 100),
      details:
        accountType === 'debit'
          ? [`RFC: DEM 010101AB1 12:30 AUT: ${random.between(100000, 999999)}`]
          : [],
    };
  });
  return {
    accountType,
    last4: accountType === 'debit' ? '7310' : '4821',
    periodStart: from,
    periodEnd: to,
    openingBalance: accountType === 'debit' ? toMoney(12480 + count * 450) : '8200.00',
    rows: [...fixed, ...purchases].sort((a, b) => compareText(a.date, b.date)),
  };
}
