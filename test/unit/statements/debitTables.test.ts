import { describe, expect, test } from 'vitest';
import {
  createDebitCover,
  DEBIT_ROWS,
  DEBIT_TABLE,
  formatRows,
  readPages,
} from '../../support/statementText';

const TABLES = {
  'charges before credits': DEBIT_TABLE,
  'a folio before the date, and zeros in the unused column': `
Folio      Fecha         Descripción         Depósitos     Retiros        Saldo
0012345    02/03/2026    OXXO CENTRO             $0.00      $85.50      $914.50
0012346    13/03/2026    PAGO DE NOMINA      $5,000.00       $0.00    $5,914.50
0012347    20/03/2026    FARMACIA LUZ            $0.00     $300.00    $5,614.50`,
  'only the day': `
Día    Descripción        Referencia    Depósitos      Retiros         Saldo
02     OXXO CENTRO        123456                       $ 85.50      $ 914.50
13     PAGO DE NOMINA     123457       $ 5,000.00                 $ 5,914.50
20     FARMACIA LUZ       123458                      $ 300.00    $ 5,614.50`,
  'signed amounts, newest first, with times': `
Fecha y hora          Movimiento              Monto        Saldo
20/mar/2026 14:30     FARMACIA LUZ         -$300.00    $5,614.50
13/mar/2026 09:00     PAGO DE NOMINA     +$5,000.00    $5,914.50
02/mar/2026 21:15     OXXO CENTRO           -$85.50      $914.50`,
  'parentheses for money out': `
Fecha         Concepto            Importe
2026-03-02    OXXO CENTRO         (85.50)
2026-03-13    PAGO DE NOMINA     5,000.00
2026-03-20    FARMACIA LUZ       (300.00)`,
  'a trailing minus': `
Fecha       Concepto            Importe
02.03.26    OXXO CENTRO          85.50-
13.03.26    PAGO DE NOMINA    5,000.00
20.03.26    FARMACIA LUZ        300.00-`,
  'a column for the type': `
Fecha      Concepto           Tipo       Importe
02MAR26    OXXO CENTRO        Cargo        85.50
13MAR26    PAGO DE NOMINA     Abono     5,000.00
20MAR26    FARMACIA LUZ       Cargo       300.00`,
  'a letter after the amount': `
Fecha     Concepto           Importe
02/03     OXXO CENTRO        85.50 C
13/03     PAGO DE NOMINA     5,000.00 A
20/03     FARMACIA LUZ       300.00 C`,
  'no signs, only a running balance': `
Fecha     Concepto           Importe       Saldo
02/03     OXXO CENTRO          85.50      914.50
13/03     PAGO DE NOMINA    5,000.00    5,914.50
20/03     FARMACIA LUZ        300.00    5,614.50`,
  'the year first, in two digits': `
Fecha       Concepto             Monto
26/03/02    OXXO CENTRO         -85.50
26/03/13    PAGO DE NOMINA    5,000.00
26/03/20    FARMACIA LUZ       -300.00`,
  'dates with no separators': `
Fecha       Concepto             Monto
20260302    OXXO CENTRO         -85.50
20260313    PAGO DE NOMINA    5,000.00
20260320    FARMACIA LUZ       -300.00`,
  'each date under its amount': `
Concepto                 Monto
OXXO CENTRO            -$85.50
2 de marzo

PAGO DE NOMINA      +$5,000.00
13 de marzo

FARMACIA LUZ          -$300.00
20 de marzo`,
  'no header': `
02 MAR    OXXO CENTRO                     85.50      914.50
13 MAR    PAGO DE NOMINA     5,000.00              5,914.50
20 MAR    FARMACIA LUZ                   300.00    5,614.50`,
  'headings that the reader does not know': `
Cuándo    Qué pasó            Se fue       Llegó     Te queda
02 MAR    OXXO CENTRO          85.50                   914.50
13 MAR    PAGO DE NOMINA                5,000.00     5,914.50
20 MAR    FARMACIA LUZ        300.00                 5,614.50`,
  'English headings and months': `
Date            Description        Withdrawals    Deposits     Balance
Mar 2, 2026     OXXO CENTRO              85.50                  914.50
Mar 13, 2026    PAGO DE NOMINA                    5,000.00    5,914.50
Mar 20, 2026    FARMACIA LUZ            300.00                5,614.50`,
  'the posting date first, under a wrapped header': `
Fecha de      Fecha de     Concepto           Importe     Importe
aplicación    operación                        cargos      abonos
03/03/26      02/03/26     OXXO CENTRO          85.50
14/03/26      13/03/26     PAGO DE NOMINA                5,000.00
23/03/26      20/03/26     FARMACIA LUZ        300.00`,
  'the date last': `
Concepto             Monto    Fecha
OXXO CENTRO         -85.50    02/03/2026
PAGO DE NOMINA    5,000.00    13/03/2026
FARMACIA LUZ       -300.00    20/03/2026`,
  'the amounts before the description': `
Fecha          Saldo     Cargo       Abono    Concepto
02/03/26      914.50     85.50                OXXO CENTRO
13/03/26    5,914.50              5,000.00    PAGO DE NOMINA
20/03/26    5,614.50    300.00                FARMACIA LUZ`,
  'one table for each direction': `
Depósitos

Fecha     Concepto            Importe
13/03     PAGO DE NOMINA     5,000.00
Total                        5,000.00

Retiros

Fecha     Concepto            Importe
02/03     OXXO CENTRO           85.50
20/03     FARMACIA LUZ         300.00
Total                          385.50`,
  'two tables side by side': `
Entradas                                   Salidas

Fecha    Concepto           Importe        Fecha    Concepto         Importe
13/03    PAGO DE NOMINA    5,000.00        02/03    OXXO CENTRO        85.50
                                           20/03    FARMACIA LUZ      300.00`,
  'each day as a heading': `
Movimientos

Lunes 2 de marzo
OXXO CENTRO                       -$85.50

Viernes 13 de marzo               Saldo del día $5,914.50
PAGO DE NOMINA                 +$5,000.00

Viernes, 20 de marzo de 2026
FARMACIA LUZ                     -$300.00`,
  'a table of repeated rows after it': `${DEBIT_TABLE}

Tus compras más grandes

20/MAR      FARMACIA LUZ                300.00`,
  'a rejected payment': `
Fecha     Concepto              Monto
02/03     OXXO CENTRO          -85.50
09/03     CINE Rechazada      -120.00
13/03     PAGO DE NOMINA    +5,000.00
20/03     FARMACIA LUZ        -300.00`,
};

describe('an account with no declaration', () => {
  test.each(Object.entries(TABLES))('reads a table with %s', async (_, table) => {
    const statement = await readPages([createDebitCover() + table]);

    expect(formatRows(statement).sort()).toEqual(DEBIT_ROWS);
    expect(statement).toMatchObject({ check: 'matches', accountType: 'debit', bank: null });
  });
});
