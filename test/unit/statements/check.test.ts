import { describe, expect, test } from 'vitest';
import {
  createDebitCover,
  DEBIT_ROWS,
  DEBIT_TABLE,
  formatRows,
  readPages,
} from '../../support/statementText';

const omitLine = (text, pattern) =>
  text
    .split('\n')
    .filter((line) => !pattern.test(line))
    .join('\n');

const SIGNED_TABLE = `
Fecha     Concepto              Monto
02/03     OXXO CENTRO          -85.50
13/03     PAGO DE NOMINA    +5,000.00
20/03     FARMACIA LUZ        -300.00`;

describe('the check', () => {
  test('says how much is missing, and near which row', async () => {
    const statement = await readPages([createDebitCover() + omitLine(DEBIT_TABLE, /NOMINA/)]);

    expect(statement).toMatchObject({ check: 'differs', gap: { amount: '5000.00', nearRow: 1 } });
    expect(statement.rows).toHaveLength(2);
  });

  test('differs when the last rows are missing, although the running balance is unbroken', async () => {
    const table = `${omitLine(DEBIT_TABLE, /FARMACIA/)}Saldo final de la hoja                                        5,914.50`;

    expect(await readPages([createDebitCover() + table])).toMatchObject({
      check: 'differs',
      gap: { amount: '-300.00' },
    });
  });

  test('differs when the totals show that a charge and its refund are both missing', async () => {
    const totals = 'Depósitos    5,200.00\nRetiros        585.50\n';

    expect(await readPages([createDebitCover() + totals + SIGNED_TABLE])).toMatchObject({
      check: 'differs',
      gap: { amount: '200.00' },
    });
  });

  test('differs when the running balance shows errors that cancel', async () => {
    const table = DEBIT_TABLE.replace(' 85.50', '185.50').replace('300.00', '200.00');

    expect((await readPages([createDebitCover() + table])).check).toBe('differs');
  });

  test('differs when the bank counts more rows than were read', async () => {
    const counts = '\nTOTAL MOVIMIENTOS CARGOS    3\nTOTAL MOVIMIENTOS ABONOS    2';

    expect((await readPages([createDebitCover() + DEBIT_TABLE + counts])).check).toBe('differs');
  });

  test("does not replace a missing fee row with the summary's figure", async () => {
    const cover = `${createDebitCover({ closing: '5,564.50' })}Retiros    435.50\nComisiones    50.00\n`;
    const statement = await readPages([cover + DEBIT_TABLE]);

    expect(formatRows(statement)).toEqual(DEBIT_ROWS);
    expect(statement.check).toBe('differs');
  });

  test('adds yield that only the summary prints', async () => {
    const cover = `${createDebitCover({ closing: '5,626.80' })}Rendimientos del mes    12.30\n`;

    expect(formatRows(await readPages([cover + SIGNED_TABLE]))).toEqual([
      ...DEBIT_ROWS,
      '2026-03-31 12.30 Rendimientos del mes',
    ]);
  });

  test('is unchecked when nothing is printed to check against', async () => {
    const statement = await readPages([omitLine(createDebitCover(), /Saldo/) + SIGNED_TABLE]);

    expect(formatRows(statement)).toEqual(DEBIT_ROWS);
    expect(statement.check).toBe('unchecked');
  });

  test('does not match when a date had to be guessed', async () => {
    const statement = await readPages([
      createDebitCover() + DEBIT_TABLE.replace('13/MAR', '31/FEB'),
    ]);

    expect(statement.check).toBe('unchecked');
    expect(statement.rows[1].doubt).toBe('date');
  });

  test.each([
    ['a running balance', DEBIT_TABLE],
    ['the totals', `Te llegó     5,000.00\nSe fue         385.50\n${SIGNED_TABLE}`],
  ])('finds balances under unknown labels by %s', async (_, table) => {
    const cover = createDebitCover()
      .replace('Saldo anterior', 'Empezaste con')
      .replace('Saldo final', 'Te quedan');

    expect(await readPages([cover + table])).toMatchObject({
      check: 'matches',
      openingBalance: '1000.00',
      closingBalance: '5614.50',
    });
  });
});

describe('other accounts in the file', () => {
  test('are read and checked apart from the main one', async () => {
    const dollarAccount = `
CUENTA VERDE 1720098059      MONEDA: DOLARES

Fecha       Concepto                    Cargos      Abonos       Saldo
            SALDO INICIAL                                       200.00
09/MAR      DEPOSITO                                 50.00      250.00
SALDO TOTAL                                                     250.00`;
    const statement = await readPages([createDebitCover() + DEBIT_TABLE, dollarAccount]);

    expect(formatRows(statement)).toEqual(DEBIT_ROWS);
    expect(statement.otherAccounts).toMatchObject([
      {
        title: 'CUENTA VERDE ****8059',
        last4: '8059',
        currency: 'USD',
        check: 'matches',
        rows: [{ amount: '50.00' }],
      },
    ]);
  });

  test('are not taken for a main account that had no movements', async () => {
    const cover = `${createDebitCover({ opening: '70.00', closing: '70.00' })}Depósitos   0.00\nRetiros   0.00`;

    expect(await readPages([cover, createDebitCover() + DEBIT_TABLE])).toEqual({
      status: 'failed',
      reason: 'no-transactions',
    });
  });

  test('do not bring the mirrored moves of a savings pocket into the main one', async () => {
    const pocket = `
21/03     Ahorro a bolsillo   -100.00

Movimientos de tus bolsillos

Fecha     Concepto              Monto
21/03     Ahorro a bolsillo   +100.00`;

    expect(formatRows(await readPages([createDebitCover() + SIGNED_TABLE + pocket]))).toEqual(
      DEBIT_ROWS,
    );
  });
});
