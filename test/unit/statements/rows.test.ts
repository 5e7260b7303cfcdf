import { describe, expect, test } from 'vitest';
import { createCategorizer } from '../../../functions/src/categories/categorizer';
import {
  createDebitCover,
  DEBIT_ROWS,
  DEBIT_TABLE,
  formatRows,
  readPages,
} from '../../support/statementText';

const HEADER = 'OPER      LIQ       DESCRIPCION                 CARGOS      ABONOS';

describe('dates', () => {
  const readDates = async (period, table) => {
    const { rows } = await readPages([createDebitCover({ period, closing: '970.00' }) + table]);
    return rows.map(({ date }) => date);
  };

  test('takes each year from a period that spans New Year', async () => {
    const table = `${HEADER}
28/DIC    28/DIC    CAFE                         10.00
03/ENE    03/ENE    PAN                          20.00`;

    expect(await readDates('15/12/2025 al 14/01/2026', table)).toEqual([
      '2025-12-28',
      '2026-01-03',
    ]);
  });

  test('reads a month-first period that would span eleven months day first', async () => {
    const table = `${HEADER}
12/05     12/05     CAFE                         10.00
01/02     01/02     PAN                          20.00`;

    expect(await readDates('12/04/2025 al 01/03/2026', table)).toEqual([
      '2025-12-05',
      '2026-01-02',
    ]);
  });

  test('takes the period from "correspondiente a" and a month', async () => {
    const cover = createDebitCover({ period: 'correspondiente a Marzo 2026' });

    expect(await readPages([cover + DEBIT_TABLE])).toMatchObject({ periodEnd: '2026-03-31' });
  });

  test('dates a December row in the previous year when the period ends in February', async () => {
    const table = `${HEADER}\n30/DIC    05/ENE    CAFE                         30.00`;

    expect(await readDates('03/01/2026 al 02/02/2026', table)).toEqual(['2025-12-30']);
  });

  test('keeps the operation date of a row that settles in the next year', async () => {
    const table = `${HEADER}\n31/DIC    02/ENE    CAFE                         30.00`;

    expect(await readDates('01/12/2025 al 31/12/2025', table)).toEqual(['2025-12-31']);
  });

  test('reads numeric dates month first when only that fits the period', async () => {
    const table = `${HEADER}
03/07     03/07     CAFE                         10.00
03/11     03/11     PAN                          20.00`;

    expect(await readDates('01/MAR/2026 al 31/MAR/2026', table)).toEqual([
      '2026-03-07',
      '2026-03-11',
    ]);
  });

  test('moves day-only rows to the next month when the days restart', async () => {
    const table = `
Día     Concepto          Cargos    Abonos
28      ABRIL GARCIA       10.00
03      PAN                20.00`;

    expect(await readDates('15/12/2025 al 14/01/2026', table)).toEqual([
      '2025-12-28',
      '2026-01-03',
    ]);
  });

  test('gives rows with no date that of the row above', async () => {
    const table = `${HEADER}
07/MAR    07/MAR    CAFE                         10.00
                    TOTAL PLAY                   20.00`;

    expect(await readDates('01/03/2026 al 31/03/2026', table)).toEqual([
      '2026-03-07',
      '2026-03-07',
    ]);
  });

  test("does not join a merchant that starts like a month to the next row's day", async () => {
    const table = `
Fecha     Concepto           Cargos    Abonos
07 MAR    CAFE                10.00
          MAR Y TIERRA
21 MAR    PAN                 20.00`;

    expect(await readDates('01/03/2026 al 31/03/2026', table)).toEqual([
      '2026-03-07',
      '2026-03-21',
    ]);
  });

  test('flags a row dated a year outside the period even though the sums match', async () => {
    const table = `
Fecha         Concepto      Cargos    Abonos
07/03/2026    CAFE           10.00
08/03/2025    PAN            20.00`;
    const { rows } = await readPages([createDebitCover({ closing: '970.00' }) + table]);

    expect(rows).toMatchObject([
      { doubt: null, confidence: 0.9 },
      { date: '2025-03-08', doubt: 'date', confidence: 0.3 },
    ]);
  });
});

describe('signs', () => {
  test('lets the column outrank the wording', async () => {
    const table = `${HEADER}\n07/MAR    07/MAR    REVERSO ABONO               204.88`;
    const statement = await readPages([createDebitCover({ closing: '795.12' }) + table]);

    expect(formatRows(statement)).toEqual(['2026-03-07 -204.88 REVERSO ABONO']);
  });

  test('keeps the signs of an account whose cover advertises a card', async () => {
    const table = `Tarjeta de crédito Oro       Límite de crédito    $50,000.00

Fecha     Concepto              Monto
02/03     OXXO CENTRO          -85.50
13/03     PAGO DE NOMINA    +5,000.00
20/03     FARMACIA LUZ        -300.00`;
    const statement = await readPages([createDebitCover() + table]);

    expect(formatRows(statement)).toEqual(DEBIT_ROWS);
    expect(statement.accountType).toBe('debit');
  });
});

describe('descriptions', () => {
  test('joins a concept that follows a page break', async () => {
    const firstPage = `${createDebitCover({ opening: '9,000.00', closing: '990.00' })}${HEADER}
07/MAR    07/MAR    SPEI ENVIADO              8,000.00


Este pie de página no es parte del movimiento`;
    const secondPage = `No. de Cuenta  1234567890

                    RENTA MARZO
08/MAR    08/MAR    CAFE                         10.00`;
    const categorize = await createCategorizer({ smart: false });
    const { rows } = await readPages([firstPage, secondPage], { categorize });

    expect(rows).toMatchObject([
      {
        description: 'SPEI ENVIADO RENTA MARZO',
        amount: '-8000.00',
        suggestedCategoryId: 'housing',
      },
      { description: 'CAFE' },
    ]);
  });

  test('finds an amount on the last line of a row, on the next page', async () => {
    const statement = await readPages([
      `${createDebitCover({ closing: '1,500.00' })}${HEADER}\n07/MAR    07/MAR    PAGO RECIBIDO`,
      `${HEADER}\n                    FACTURA 12                              500.00`,
    ]);

    expect(formatRows(statement)).toEqual(['2026-03-07 500.00 PAGO RECIBIDO FACTURA 12']);
  });

  test('joins the lines above and below a vertically centred date', async () => {
    const table = `
Fecha         Concepto         Valor

              OXXO
~02-03-2026                    -85.50
~             CENTRO

              PAGO DE
~13-03-2026                  5,000.00
~             NOMINA

 20-03-2026   FARMACIA LUZ    -300.00`;

    expect(formatRows(await readPages([createDebitCover() + table]))).toEqual(DEBIT_ROWS);
  });

  test('does not take a detail line for a table header', async () => {
    const table = DEBIT_TABLE.replace('\n20/MAR', '\n            CONCEPTO  ABONO\n20/MAR');
    const { rows } = await readPages([createDebitCover() + table]);

    expect(rows[1].description).toBe('PAGO DE NOMINA CONCEPTO ABONO');
  });

  test('masks account and card numbers, and drops tax ids', async () => {
    const details = `
            CLABE 012180001234567895 RFC LUMA800101AB1
            TARJETA 4000 0012 3456 7899`;
    const { rows } = await readPages([createDebitCover() + DEBIT_TABLE.trimEnd() + details]);

    expect(rows[2].description).toBe('FARMACIA LUZ CLABE ****7895 TARJETA ****7899');
  });
});
