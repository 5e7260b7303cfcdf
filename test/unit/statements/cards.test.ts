import { describe, expect, test } from 'vitest';
import { formatRows, readPages } from '../../support/statementText';

const COVER = `
Estado de cuenta                          Tarjeta  **** **** **** 4821
Periodo  13 Marzo al 12 Abril, 2026       Fecha límite de pago   2 de mayo
Saldo anterior       $2,000.00            Pago mínimo            $150.00
Saldo al corte         $885.50            Límite de crédito      $9,000

`;

const EXPECTED_ROWS = [
  '2026-03-15 -85.50 OXXO CENTRO',
  '2026-03-28 1500.00 SU PAGO GRACIAS',
  '2026-04-02 -300.00 FARMACIA LUZ',
];

const TABLES = {
  'a trailing minus and an additional card': `
Detalle de movimientos del Titular en M.N.
Fecha    Concepto            RFC/CURP         Tipo de transacción       Importe
15/03    OXXO CENTRO         ABC010101AB1                                $85.50
28/03    SU PAGO GRACIAS                                             $1,500.00-

Detalle de movimientos de TDC Digital
Fecha    Concepto            RFC/CURP         Tipo de transacción       Importe
02/04    FARMACIA LUZ                                                   $300.00`,
  'CR after credits, and notes of zero pesos': `
Fecha         Descripción           Importe
15/03/2026    OXXO CENTRO            $85.50
20/03/2026    AVISO DE CAMBIO         $0.00
28/03/2026    SU PAGO GRACIAS       $1,500.00 CR
02/04/2026    FARMACIA LUZ          $300.00`,
  'CR on the next line, and a wrapped month': `
Fecha y Detalle de las operaciones          Importe en MN.
15 de Marzo     OXXO CENTRO                          85.50
28 de           SU PAGO GRACIAS                   1,500.00
Marzo                                                   CR
2 de Abril      FARMACIA LUZ                        300.00`,
  'reversed signs': `
Fecha         Descripción                Monto
15-03-2026    OXXO CENTRO            - $ 85.50
28-03-2026    SU PAGO GRACIAS     + $ 1,500.00
02-04-2026    FARMACIA LUZ          - $ 300.00`,
  'cells for the original amount and the rate': `
Fecha de la    Fecha de       Descripción         Monto original    Tipo de          Monto
operación      cargo                                                cambio
15-mar-2026    16-mar-2026    OXXO CENTRO         + 85.50 MXN          1.00       + $85.50
28-mar-2026    28-mar-2026    SU PAGO GRACIAS     - 1,500.00 MXN       1.00    - $1,500.00
02-abr-2026    03-abr-2026    FARMACIA LUZ        + 15.00 USD         20.00      + $300.00`,
  'the movement first among several amounts': `
DETALLE DE MOVIMIENTOS DEL 13-MAR-2026 AL 12-ABR-2026
15-MAR    OXXO CENTRO             85.50      8.55      76.95
28-MAR    SU PAGO GRACIAS     -1,500.00      0.00       0.00
02-ABR    FARMACIA LUZ           300.00     30.00     270.00
Sub Total                     -1,114.50`,
  'cells with no space between them': `
Fecha          Descripción                                  Monto
15-Mar-202616-Mar-2026OXXO CENTRO                         +$85.50
28-Mar-202628-Mar-2026SU PAGO GRACIAS                  -$1,500.00
02-Abr-202603-Abr-2026FARMACIA LUZ                       +$300.00`,
  'no signs at all': `
Fecha     Descripción           Importe
Mar 15    OXXO CENTRO             85.50
Mar 28    SU PAGO GRACIAS      1,500.00
Abr 02    FARMACIA LUZ           300.00`,
  'two columns and a running debt': `
Fecha     Descripción         Compras       Pagos       Saldo
15 MAR    OXXO CENTRO           85.50                2,085.50
28 MAR    SU PAGO GRACIAS                1,500.00      585.50
02 ABR    FARMACIA LUZ         300.00                  885.50`,
};

describe('a card with no declaration', () => {
  test.each(Object.entries(TABLES))('reads a table with %s', async (_, table) => {
    const statement = await readPages([COVER + table]);

    expect(formatRows(statement)).toEqual(EXPECTED_ROWS);
    expect(statement.check).toBe('matches');
  });

  test.each([
    ['one amount', ['Mensualidad', '100.00', '200.00']],
    [
      'the amount still owed',
      ['Mensualidad       Saldo', '     100.00      300.00', '     200.00      400.00'],
    ],
  ])(
    "dates instalments that show their purchase date and %s at the period's end",
    async (_, [headings, first, second]) => {
      const plans = `

Fecha         Comercio     Plazo     ${headings}
10/01/2026    MUEBLES      3/6       ${first}
20/03/2026    VUELOS       1/3       ${second}`;
      const statement = await readPages([
        COVER.replace('  $885.50', '$1,185.50') + TABLES['no signs at all'] + plans,
      ]);

      expect(statement.rows.slice(3)).toMatchObject([
        { date: '2026-04-12', amount: '-100.00', instalment: { number: 3, total: 6 } },
        { date: '2026-04-12', amount: '-200.00', instalment: { number: 1, total: 3 } },
      ]);
    },
  );

  test('reads the header', async () => {
    expect(await readPages([COVER + TABLES['reversed signs']])).toMatchObject({
      accountType: 'credit',
      currency: 'MXN',
      last4: '4821',
      periodStart: '2026-03-13',
      periodEnd: '2026-04-12',
      dueDate: '2026-05-02',
      openingBalance: '2000.00',
      closingBalance: '885.50',
      minimumPayment: '150.00',
      creditLimit: '9000.00',
    });
  });
});
