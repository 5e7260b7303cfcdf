import { addDays, daysBetween, rangeOfMonth, type Day, type Month } from '@alcorte/domain/day';
import { compareText } from '@alcorte/domain/lists';
import { abs, isNegative, sum, toMoney, type Money } from '@alcorte/domain/money';
import { seededRandom } from '../random';

export interface PrintedRow {
  date: Day;
  description: string;
  /** Negative is money spent. */
  amount: Money;
  /** Lines under the description. */
  details?: string[];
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

/** Unsigned totals and counts of the money out and in. */
export function sidesOf(rows: PrintedRow[]) {
  const side = (out: boolean) => {
    const amounts = rows.map(({ amount }) => amount).filter((amount) => isNegative(amount) === out);
    return { count: amounts.length, total: abs(sum(amounts)) };
  };
  return { charges: side(true), credits: side(false) };
}

const PURCHASES = [
  ['OXXO SAN ANGEL', 220],
  ['WAL MART UNIVERSIDAD', 1900],
  ['SORIANA MIXCOAC', 1300],
  ['UBER TRIP', 240],
  ['UBER EATS', 420],
  ['STARBUCKS INSURGENTES', 170],
  ['MERPAGO*TACOS DON BETO', 310],
  ['CLIP MX*REST LA MILPA', 780],
  ['GASOL SERVICIO TLALPAN', 950],
  ['FARM SAN PABLO', 560],
  ['AMAZON MX', 1200],
  ['CINEPOLIS OASIS', 360],
  ['COMERCIAL RIMEX', 700],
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
