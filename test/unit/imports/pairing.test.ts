import { unpairingChanges } from '@alcorte/domain/imports/pairing';
import { describe, expect, test } from 'vitest';
import { buildStatementRow } from '../../../dev/samples/imports';
import { openImportDriver } from '../../support/importDriver';

const buildRow = (date, description, amount, suggestedCategoryId) =>
  buildStatementRow(date, description, amount, { suggestedCategoryId });

const CARD = { accountType: 'credit', last4: '4821' };
const NU = { bank: 'nu', bankName: 'Nu', last4: '1188' };
const SENT_TO_NU = { rows: [buildRow('2026-05-10', 'SPEI ENVIADO NU MEXICO', '-3000.00', 'sent')] };
const RECEIVED_FROM_BBVA = {
  ...NU,
  rows: [buildRow('2026-05-10', 'SPEI RECIBIDO BBVA', '3000.00', 'received')],
};

async function importAll(statements) {
  const driver = await openImportDriver();
  for (const statement of statements) await driver.importStatement(statement);
  return driver;
}

describe.each([
  ['in order', importAll],
  ['in reverse order', (statements) => importAll([...statements].reverse())],
])('imported %s', (_, importStatements) => {
  test('a card payment is neither spending nor income', async () => {
    const driver = await importStatements([
      { rows: [buildRow('2026-05-20', 'PAGO TARJETA', '-1200.00', 'card-payment')] },
      {
        ...CARD,
        rows: [
          buildRow('2026-05-05', 'LIVERPOOL', '-1200.00', 'shopping'),
          buildRow('2026-05-21', 'SU PAGO', '1200.00', 'card-payment'),
        ],
      },
    ]);
    expect(driver.getTotals('2026-05')).toMatchObject({ spending: '1200.00', income: '0.00' });
    expect(driver.getLedger().rows.filter(({ pairId }) => pairId)).toHaveLength(2);
  });

  test('a transfer between own accounts is neither spending nor income', async () => {
    const driver = await importStatements([SENT_TO_NU, RECEIVED_FROM_BBVA]);
    expect(driver.getTotals('2026-05')).toMatchObject({ spending: '0.00', income: '0.00' });
  });

  test('opposite amounts that name other banks are not paired', async () => {
    const driver = await importStatements([
      { rows: [buildRow('2026-05-10', 'SPEI ENVIADO BANORTE', '-500.00', 'sent')] },
      { ...NU, rows: [buildRow('2026-05-10', 'SPEI RECIBIDO HSBC', '500.00', 'received')] },
    ]);
    expect(driver.getTotals('2026-05')).toMatchObject({ spending: '500.00', income: '500.00' });
  });

  test('a bank name fused to its verb identifies the account', async () => {
    const driver = await importStatements([
      { ...NU, rows: [buildRow('2026-05-10', 'Transferencia enviada', '-500.00', 'sent')] },
      { rows: [buildRow('2026-05-10', 'SPEI RECIBIDONU MEXICO', '500.00', 'received')] },
    ]);
    expect(driver.getTotals('2026-05')).toMatchObject({ spending: '0.00', income: '0.00' });
  });

  test('a deposit to a savings pocket does not hide equal income from another bank', async () => {
    const driver = await importStatements([
      { ...NU, rows: [buildRow('2026-05-10', 'Depósito en Cajita', '-500.00', 'own-transfer')] },
      { rows: [buildRow('2026-05-10', 'SPEI RECIBIDOHSBC', '500.00', 'received')] },
    ]);
    expect(driver.getTotals('2026-05').income).toBe('500.00');
  });

  test.each([
    ['an uncategorised purchase', buildRow('2026-05-21', 'COMERCIAL RIMEX', '-500.00', 'other')],
    ['a transfer days earlier', buildRow('2026-05-17', 'TRANSFERENCIA A ANA', '-500.00', 'sent')],
  ])('a card payment of a round amount does not hide %s', async (_title, charge) => {
    const driver = await importStatements([
      { rows: [charge] },
      { ...CARD, rows: [buildRow('2026-05-21', 'SU PAGO', '500.00', 'card-payment')] },
    ]);
    expect(driver.getTotals('2026-05').spending).toBe('500.00');
  });

  test('a transfer of a card payment’s exact centavos is that payment', async () => {
    const driver = await importStatements([
      { rows: [buildRow('2026-05-18', 'SPEI ENVIADO STP', '-4150.40', 'sent')] },
      { ...CARD, rows: [buildRow('2026-05-21', 'SU PAGO', '4150.40', 'card-payment')] },
    ]);
    expect(driver.getTotals('2026-05').spending).toBe('0.00');
  });

  test('a payment after the card’s closing date lowers its debt', async () => {
    const driver = await importStatements([
      { ...CARD, periodStart: '2026-04-11', periodEnd: '2026-05-10' },
      { rows: [buildRow('2026-05-25', 'PAGO TARJETA DE CREDITO', '-1200.00', 'card-payment')] },
    ]);
    const card = driver.getLedger().accounts.find(({ type }) => type === 'credit');
    expect(driver.getBalance(card.id)).toBe('3800.00');
  });
});

test('unpairing restores both categories', async () => {
  const driver = await importAll([SENT_TO_NU, RECEIVED_FROM_BBVA]);
  await driver.save(unpairingChanges(driver.getLedger().rows[0], driver.getLedger()));
  expect(driver.getTotals('2026-05')).toMatchObject({ spending: '3000.00', income: '3000.00' });
});

test('undoing one import unpairs the row that remains', async () => {
  const driver = await importAll([SENT_TO_NU]);
  await driver.undoImport(await driver.importStatement(RECEIVED_FROM_BBVA));
  expect(driver.getLedger().rows).toMatchObject([
    { categoryId: 'sent', pairId: null, counterAccountId: null },
  ]);
});
