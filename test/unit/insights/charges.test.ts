import { describe, expect, test } from 'vitest';
import { buildCardRow, CARD, createDetector } from '../../support/insights';

describe('interest and fees', () => {
  const detect = createDetector('interest-and-fees');
  const buildFee = (description, amount, fields = {}) =>
    buildCardRow('2026-04-28', amount, { description, categoryId: 'fees', ...fields });

  test('adds the IVA to the interest', () => {
    const rows = [
      buildFee('Intereses ordinarios', '-418.73'),
      buildFee('IVA de intereses y comisiones', '-67.00'),
    ];
    expect(detect({ rows })).toMatchObject([
      {
        value: '485.73',
        facts: { composition: 'interest', mainCause: 'card-interest', includesTax: true },
      },
    ]);
  });

  test.each([
    ['COMISION ANUALIDAD', 'card', 'annual-fee'],
    ['ADMINISTRACION TARJ. TITULAR', 'card', 'annual-fee'],
    ['GASTOS DE COBRANZA', 'card', 'late-payment'],
    ['COM. USO CAJERO OTRO BANCO', 'debit', 'atm'],
    ['COMISIÓN MANEJO DE CUENTA', 'debit', 'account-fee'],
    ['INTERESES PRESTAMO', 'debit', 'loan-interest'],
    ['COMISION CHEQUE DEVUELTO', 'debit', 'other'],
  ])('classifies %s on the %s account as %s', (description, accountId, mainCause) => {
    const rows = [buildFee(description, '-120.00', { accountId })];
    expect(detect({ rows })).toMatchObject([{ facts: { mainCause } }]);
  });

  test('names the most expensive cause when there are several', () => {
    const rows = [buildFee('Intereses', '-90.00'), buildFee('Anualidad', '-750.00')];
    expect(detect({ rows })).toMatchObject([
      { value: '840.00', facts: { composition: 'both', mainCause: 'annual-fee' } },
    ]);
  });

  test('ignores a fee that the bank reversed', () => {
    const rows = [
      buildFee('Anualidad', '-750.00'),
      buildFee('Bonificación anualidad', '750.00', { date: '2026-05-02' }),
    ];
    expect(detect({ rows })).toEqual([]);
  });

  test('ignores a fee over 90 days before the newest data', () => {
    const rows = [
      buildFee('Intereses', '-500.00', { date: '2026-01-28' }),
      buildCardRow('2026-05-01', '-50.00'),
    ];
    expect(detect({ rows })).toEqual([]);
  });

  test('does not report dollars as pesos', () => {
    const rows = [buildFee('Intereses', '-500.00')];
    expect(detect({ rows, accounts: [{ ...CARD, currency: 'USD' }] })).toEqual([]);
  });
});

describe('double charge', () => {
  const detect = createDetector('double-charge');
  const buildCharge = (date, fields = {}) =>
    buildCardRow(date, '-842.50', { description: 'Walmart', ...fields });
  const buildPair = (date = '2026-04-10', fields = {}) => [
    buildCharge(date, fields),
    buildCharge(date, fields),
  ];

  test('reports two equal charges on one day, with both as evidence', () => {
    const rows = buildPair();
    expect(detect({ rows })).toMatchObject([
      {
        value: '842.50',
        evidence: expect.arrayContaining(rows),
        facts: { merchant: 'Walmart', chargeCount: 2 },
      },
    ]);
  });

  test('values a triple charge at two refunds', () => {
    expect(detect({ rows: [...buildPair(), buildCharge('2026-04-10')] })).toMatchObject([
      { value: '1685.00' },
    ]);
  });

  test('reports a monthly charge that was doubled once', () => {
    expect(
      detect({ rows: [buildCharge('2026-02-10'), buildCharge('2026-03-10'), ...buildPair()] }),
    ).toHaveLength(1);
  });

  test.each([
    ['one was refunded', [...buildPair(), buildCharge('2026-04-14', { amount: '842.50' })]],
    ['the pair repeats each month', [...buildPair('2026-03-10'), ...buildPair()]],
    [
      'the price is paid often',
      [...buildPair(), buildCharge('2026-04-03'), buildCharge('2026-04-17')],
    ],
    ['they are tolls', buildPair('2026-04-10', { categoryId: 'transport' })],
    ['they are instalments', buildPair('2026-04-10', { instalment: { number: 2, total: 6 } })],
    ['they are small', buildPair('2026-04-10', { amount: '-89.00' })],
    [
      'one is a receipt',
      [buildCharge('2026-04-10'), buildCharge('2026-04-10', { source: 'receipt' })],
    ],
    [
      'two imports each hold one',
      [buildCharge('2026-04-10'), buildCharge('2026-04-10', { importId: 'other' })],
    ],
  ])('reports nothing when %s', (_title, rows) => {
    expect(detect({ rows })).toEqual([]);
  });
});
