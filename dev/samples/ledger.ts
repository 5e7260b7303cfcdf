import { put, type Change } from '@alcorte/domain/changes';
import {
  addDays,
  addMonths,
  dayInMonth,
  daysBetween,
  firstDayOf,
  monthOf,
  monthsThrough,
  type Day,
} from '@alcorte/domain/day';
import type { Account } from '@alcorte/domain/entities/account';
import type { Anchor } from '@alcorte/domain/entities/anchor';
import type { Transaction } from '@alcorte/domain/entities/transaction';
import { toMoney } from '@alcorte/domain/money';
import { seededRandom } from './random';
import { anAccount, anAnchor, aTransaction } from './records';

const SHOPS = [
  ['Oxxo', 'groceries', 180],
  ['Walmart', 'groceries', 1600],
  ['La Comer', 'groceries', 1200],
  ['7-Eleven', 'groceries', 140],
  ['Taquería El Güero', 'food', 320],
  ['Starbucks', 'food', 160],
  ['Uber Eats', 'food', 420],
  ['Fonda Doña Chelo', 'food', 240],
  ['Uber', 'transport', 220],
  ['Metrobús', 'transport', 60],
  ['Pemex', 'fuel', 900],
  ['Farmacias Guadalajara', 'health', 480],
  ['Amazon', 'shopping', 1100],
  ['Liverpool', 'shopping', 1500],
  ['Cinépolis', 'entertainment', 340],
  ['Petco', 'pets', 620],
] as const;
const BRANCHES = [
  '',
  '',
  '',
  ' Centro',
  ' Reforma',
  ' Del Valle',
  ' Coyoacán',
  ' Narvarte',
  ' Polanco',
];
const MONTHLY = [
  [1, 'debit', 'Renta', 'housing', '-9500.00'],
  [3, 'card', 'Smart Fit', 'personal-care', '-549.00'],
  [7, 'card', 'Netflix', 'subscriptions', '-249.00'],
  [12, 'debit', 'Telmex', 'utilities', '-599.00'],
  [15, 'debit', 'Nómina', 'salary', '19000.00'],
  [18, 'debit', 'Pago de tarjeta', 'card-payment', '-12000.00'],
  [18, 'card', 'Pago a tu tarjeta', 'card-payment', '12000.00'],
  [27, 'card', 'Spotify', 'subscriptions', '-139.00'],
  [31, 'debit', 'Nómina', 'salary', '19000.00'],
] as const;

export interface SampleLedger {
  accounts: Account[];
  anchors: Anchor[];
  transactions: Transaction[];
}

/** An invented person's debit account and card: `rows` transactions over the months up to today. */
export function sampleLedger({
  today,
  rows = 240,
  months = 5,
  seed = 1,
}: {
  today: Day;
  rows?: number;
  months?: number;
  seed?: number;
}): SampleLedger {
  const random = seededRandom(seed);
  const start = firstDayOf(addMonths(monthOf(today), 1 - months));
  const regular = monthsThrough(monthOf(start), monthOf(today))
    .flatMap((month) =>
      MONTHLY.map(([date, accountId, description, categoryId, amount]) => {
        const other = accountId === 'debit' ? 'card' : 'debit';
        const pair = categoryId === 'card-payment' && {
          pairId: `${month}-${date}-${other}`,
          counterAccountId: other,
        };
        return aTransaction({
          id: `${month}-${date}-${accountId}`,
          date: dayInMonth(month, date),
          accountId,
          description,
          categoryId,
          amount,
          ...pair,
        });
      }),
    )
    .filter(({ date }) => date <= today)
    .slice(-rows);
  const purchases = Array.from({ length: rows - regular.length }, (_, index) => {
    const [shop, categoryId, most] = random.pick(SHOPS);
    return aTransaction({
      id: `purchase-${index}`,
      accountId: random.pick(['debit', 'card', 'card']),
      date: addDays(start, random.between(0, daysBetween(start, today))),
      description: shop + random.pick(BRANCHES),
      categoryId,
      amount: toMoney(-random.between(most * 15, most * 100) / 100),
    });
  });
  const closed = dayInMonth(addMonths(monthOf(today), -1), 28);
  return {
    accounts: [
      anAccount({ bank: 'bbva', last4s: ['7310'] }),
      anAccount({
        id: 'card',
        name: 'BBVA Crédito',
        type: 'credit',
        bank: 'bbva',
        last4s: ['4821'],
        creditLimit: '60000.00',
        statementDay: 28,
        dueDay: 18,
        createdAt: 1,
      }),
    ],
    anchors: [
      anAnchor({ id: 'debit-anchor', day: closed, balance: '41250.80' }),
      anAnchor({
        id: 'card-anchor',
        accountId: 'card',
        day: closed,
        balance: '12000.00',
        dueDate: dayInMonth(monthOf(today), 18),
        noInterestPayment: '12000.00',
        minimumPayment: '750.00',
      }),
    ],
    transactions: [...regular, ...purchases],
  };
}

export function changesOf({ accounts, anchors, transactions }: SampleLedger): Change[] {
  return [
    ...accounts.map((account) => put('accounts', account)),
    ...anchors.map((anchor) => put('anchors', anchor)),
    ...transactions.map((transaction) => put('transactions', transaction)),
  ];
}
