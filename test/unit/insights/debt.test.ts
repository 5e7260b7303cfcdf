import { describe, expect, test } from 'vitest';
import { anAccount, anAnchor, aTransaction } from '../../../dev/samples/records';
import { buildCardRow, buildImports, CARD, createDetector, DEBIT } from '../../support/insights';

const buildStatementAnchor = (fields = {}) =>
  anAnchor({
    accountId: 'card',
    importId: 'card-2026-04',
    day: '2026-04-30',
    balance: '9000.00',
    dueDate: '2026-05-20',
    noInterestPayment: '9000.00',
    minimumPayment: '600.00',
    ...fields,
  });

const buildCardPayment = (amount, fields = {}) =>
  aTransaction({
    date: '2026-05-05',
    amount,
    categoryId: 'card-payment',
    counterAccountId: 'card',
    ...fields,
  });

describe('payment shortfall', () => {
  const detect = createDetector('payment-shortfall');
  const buildAnchors = (day = '2026-05-12', balance = '6500.00') => [
    buildStatementAnchor(),
    anAnchor({ day, balance }),
  ];

  test('is the payment less the debit balance', () => {
    const rows = [buildCardRow('2026-04-10', '-9000.00')];
    expect(detect({ anchors: buildAnchors(), rows })).toMatchObject([
      { value: '2500.00', evidence: rows, facts: { dueDate: '2026-05-20', minimumDue: '600.00' } },
    ]);
  });

  test('uses a balance of seven days, and expires with it', () => {
    expect(detect({ anchors: buildAnchors('2026-05-08') })).toMatchObject([
      { validUntil: '2026-05-15' },
    ]);
  });

  test('subtracts a partial payment', () => {
    expect(detect({ anchors: buildAnchors(), rows: [buildCardPayment('-1000.00')] })).toMatchObject(
      [{ value: '1500.00', facts: { amountDue: '8000.00', minimumDue: null } }],
    );
  });

  test('counts a bill that is due earlier against the same balance', () => {
    const secondCard = anAccount({ id: 'second', type: 'credit' });
    const earlierBill = buildStatementAnchor({
      accountId: 'second',
      dueDate: '2026-05-18',
      noInterestPayment: '4000.00',
    });
    const anchors = [...buildAnchors('2026-05-12', '10000.00'), earlierBill];
    expect(detect({ accounts: [DEBIT, CARD, secondCard], anchors })).toMatchObject([
      { value: '3000.00', facts: { accountId: 'card', earlierBills: '4000.00' } },
    ]);
  });

  test.each([
    ['the balance is eight days old', { anchors: buildAnchors('2026-05-07') }],
    [
      'only a manual row is recent',
      {
        anchors: buildAnchors('2026-04-30'),
        rows: [aTransaction({ date: '2026-05-14', amount: '-50.00' })],
      },
    ],
    ['the balance covers it', { anchors: buildAnchors('2026-05-12', '9000.00') }],
    [
      'another debit account has no known balance',
      { accounts: [DEBIT, CARD, anAccount({ id: 'payroll' })] },
    ],
    [
      'the user marked it paid',
      { reminders: [{ accountId: 'card', kind: 'due', markedPaid: ['2026-05-20'] }] },
    ],
    [
      'an unidentified card was paid',
      { rows: [buildCardPayment('-9000.00', { counterAccountId: null })] },
    ],
    ['it is due in over a week', { today: '2026-05-12' }],
  ])('is not reported when %s', (_title, fields) => {
    expect(detect({ anchors: buildAnchors(), ...fields })).toEqual([]);
  });
});

describe('high utilization', () => {
  const detect = createDetector('high-utilization');
  const anchors = [buildStatementAnchor({ balance: '30000.00' })];

  test('is valued at the payment that reaches 30%', () => {
    expect(detect({ anchors })).toMatchObject([{ value: '18000.00', facts: { percent: 75 } }]);
  });

  test.each([
    ['just under 70%', { anchors: [buildStatementAnchor({ balance: '27999.99' })] }],
    ['after a payment lowers the debt', { rows: [buildCardPayment('-9000.00')] }],
    ['without a credit limit', { accounts: [{ ...CARD, creditLimit: null }] }],
    ['from a balance over a cycle old', { today: '2026-06-10' }],
    [
      'from an old balance and a recent receipt',
      {
        today: '2026-08-10',
        rows: [buildCardRow('2026-08-09', '-85.00', { source: 'receipt', importId: null })],
      },
    ],
  ])('is not reported %s', (_title, fields) => {
    expect(detect({ anchors, ...fields })).toEqual([]);
  });
});

describe('instalment load', () => {
  const detect = createDetector('instalment-load');
  const buildPlan = (number, total, monthlyPayment, pending = null) => ({
    description: 'Plan',
    originalAmount: null,
    number,
    total,
    monthlyPayment,
    pending,
  });
  const plans = [
    buildPlan(3, 12, '3000.00', '27000.00'),
    buildPlan(4, 6, '2000.00'),
    buildPlan(6, 6, '900.00'),
  ];
  const buildFields = (salary) => ({
    anchors: [buildStatementAnchor({ plans })],
    imports: buildImports('debit', '2026-04', '2026-04'),
    rows: [aTransaction({ date: '2026-04-15', amount: salary, categoryId: 'salary' })],
  });

  test('sums the unfinished plans against income', () => {
    expect(detect(buildFields('20000.00'))).toMatchObject([
      {
        value: '5000.00',
        facts: { percent: 25, planCount: 2, pending: '31000.00', firstPayoffMonth: '2026-06' },
      },
    ]);
  });

  test('is not reported under a fifth of income', () => {
    expect(detect(buildFields('25001.00'))).toEqual([]);
  });

  test('is not reported when the income is clearly in another account', () => {
    expect(detect(buildFields('150.00'))).toEqual([]);
  });
});
