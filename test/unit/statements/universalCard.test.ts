import { describe, expect, test } from 'vitest';
import { formatRows, readPages } from '../../support/statementText';

function createCover({
  regular = '85.50',
  capital = '0.00',
  interest = '0.00',
  tax = '0.00',
  due = '85.50',
  debt = due,
}) {
  return `
Periodo:                          05-mar-2026 al 04-abr-2026
Pago para no generar intereses:2  $${due}

Si dejas de comprar                 Pago       Terminarías en
Pago para no generar intereses      $85.50     1 mes

Adeudo del periodo anterior           $3,000.00
Cargos regulares (no a meses)       + $${regular}
Cargos compras a meses (capital)7   + $${capital}
Monto de intereses8                 + $${interest}
Monto de comisiones                 + $0.00
IVA de intereses y comisiones       + $${tax}
Pagos y abonos                      - $3,000.00
Saldo deudor total:                   $${debt}`;
}

const PLAN_TABLE = `
COMPRAS Y CARGOS DIFERIDOS A MESES SIN INTERESES

Fecha de la    Descripción          Monto         Saldo         Pago    Núm.
operación                        original     pendiente    requerido    de pago`;
const THIRD_PAYMENT = `${PLAN_TABLE}
10-ene-2026    MUEBLES SUR     $12,000.00     $9,000.00    $1,000.00    3 de 12`;

const MOVEMENTS = `

CARGOS, ABONOS Y COMPRAS REGULARES (NO A MESES)

Fecha de la    Fecha de       Descripción del movimiento                Monto
operación      cargo
07-mar-2026    08-mar-2026    OXXO                                   + $85.50
20-mar-2026    20-mar-2026    SU ABONO                            - $3,000.00`;
const MOVEMENT_ROWS = ['2026-03-07 -85.50 OXXO', '2026-03-20 3000.00 SU ABONO'];

const INSTALMENT_COVER = createCover({ capital: '1,000.00', due: '1,085.50', debt: '10,085.50' });

describe('the universal card layout', () => {
  test('reads a plus as spending and a minus as a payment', async () => {
    expect(formatRows(await readPages([createCover({}), MOVEMENTS]))).toEqual(MOVEMENT_ROWS);
  });

  test("counts a listed instalment once, on its charge date, and the plan's rest as debt", async () => {
    const instalment =
      '\n10-ene-2026    04-abr-2026    MUEBLES SUR 03/12                   + $1,000.00';
    const statement = await readPages([INSTALMENT_COVER, THIRD_PAYMENT + MOVEMENTS + instalment]);

    expect(formatRows(statement)).toEqual([
      ...MOVEMENT_ROWS,
      '2026-04-04 -1000.00 MUEBLES SUR 03/12',
    ]);
    expect(statement.rows[2].instalment).toEqual({ number: 3, total: 12 });
    expect(statement).toMatchObject({
      check: 'matches',
      closingBalance: '10085.50',
      plans: [{ originalAmount: '12000.00', pending: '9000.00', monthlyPayment: '1000.00' }],
    });
  });

  test('adds an instalment that only the plan table prints', async () => {
    const statement = await readPages([INSTALMENT_COVER, THIRD_PAYMENT + MOVEMENTS]);

    expect(formatRows(statement)).toEqual([...MOVEMENT_ROWS, '2026-04-04 -1000.00 MUEBLES SUR']);
    expect(statement.rows[2].fromSummary).toBe(true);
  });

  test('does not match the simulated payment when the plan table is missing', async () => {
    expect(await readPages([INSTALMENT_COVER, MOVEMENTS])).toMatchObject({
      check: 'differs',
      gap: { amount: '-1000.00' },
    });
  });

  test('leaves out the full price of a purchase that is billed in instalments', async () => {
    const page = `${PLAN_TABLE}
21-mar-2026    MUEBLES SUR     $12,000.00    $11,000.00    $1,000.00    1 de 12${MOVEMENTS}
21-mar-2026    22-mar-2026    MUEBLES SUR                        + $12,000.00
04-abr-2026    04-abr-2026    01 DE 12 MUEBLES SUR                + $1,000.00`;
    const statement = await readPages([INSTALMENT_COVER, page]);

    expect(formatRows(statement)).toEqual([
      ...MOVEMENT_ROWS,
      '2026-04-04 -1000.00 01 DE 12 MUEBLES SUR',
    ]);
    expect(statement.check).toBe('matches');
  });

  test('adds interest and its IVA under their labels when only the summary prints them', async () => {
    const cover = createCover({ interest: '100.00', tax: '16.00', due: '201.50' });

    expect(formatRows(await readPages([cover, MOVEMENTS]))).toEqual([
      ...MOVEMENT_ROWS,
      '2026-04-04 -100.00 Monto de intereses',
      '2026-04-04 -16.00 IVA de intereses y comisiones',
    ]);
  });

  test('reads the instalments of a card that has no movements', async () => {
    const cover = createCover({ regular: '0.00', capital: '1,000.00', due: '1,000.00' }).replaceAll(
      '3,000.00',
      '0.00',
    );

    expect(formatRows(await readPages([cover, THIRD_PAYMENT]))).toEqual([
      '2026-04-04 -1000.00 MUEBLES SUR',
    ]);
  });

  test('skips disputed charges', async () => {
    const disputes =
      '\n\nCARGOS NO RECONOCIDOS\n09-mar-2026    10-mar-2026    TIENDA RARA                           + $99.00';

    expect(formatRows(await readPages([createCover({}), MOVEMENTS + disputes]))).toEqual(
      MOVEMENT_ROWS,
    );
  });
});
