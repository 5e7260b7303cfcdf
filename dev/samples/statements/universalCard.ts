import { addDays } from '@alcorte/domain/day';
import { abs, add, isNegative, multiply, negate, subtract, ZERO } from '@alcorte/domain/money';
import { pesos, printedDay } from './printed';
import type { Sheet } from './sheet';
import { sidesOf, type StatementSpec } from './spec';

const DATE = 'dd-MMM-yyyy';

export function drawUniversalCard(
  sheet: Sheet,
  { last4, periodStart, periodEnd, openingBalance, rows, creditLimit = '60000.00' }: StatementSpec,
): void {
  const { charges, credits } = sidesOf(rows);
  const debt = subtract(add(openingBalance, charges.total), credits.total);

  function box(title: string, values: Record<string, string>) {
    sheet.line([title, 24]);
    for (const [label, value] of Object.entries(values))
      sheet.line([label, 24], [value, 300, 'right']);
    sheet.skip();
  }
  function tableHead() {
    sheet.line(
      ['CARGOS,COMPRAS Y ABONOS REGULARES(NO A MESES)', 24],
      [`Tarjeta titular: XXXXXXXXXXXX${last4}`, 591, 'right'],
    );
    sheet.line(
      ['Fecha de la operación', 24],
      ['Fecha de cargo', 122],
      ['Descripción del movimiento', 203],
      ['Monto', 540],
    );
  }

  box('Estado de cuenta de PERSONA DE EJEMPLO', { 'Número de tarjeta:': `415231000000${last4}` });
  box('TU PAGO REQUERIDO ESTE PERIODO', {
    'Periodo:': `${printedDay(periodStart, DATE)} al ${printedDay(periodEnd, DATE)}`,
    'Fecha de corte:': printedDay(periodEnd, DATE),
    'Fecha límite de pago:': printedDay(addDays(periodEnd, 20), `EEEE, ${DATE}`),
    'Pago para no generar intereses:': pesos(debt),
    'Pago mínimo:': pesos(multiply(creditLimit, 0.0125)),
  });
  box('RESUMEN DE CARGOS Y ABONOS DEL PERIODO', {
    'Adeudo del periodo anterior': pesos(openingBalance),
    'Cargos regulares (no a meses)': `+ ${pesos(charges.total)}`,
    'Monto de intereses': `+ ${pesos(ZERO)}`,
    'Pagos y abonos': `- ${pesos(credits.total)}`,
    'PAGO PARA NO GENERAR INTERESES': pesos(debt),
  });
  box('NIVEL DE USO DE TU TARJETA', {
    'Saldo deudor total:': pesos(debt),
    'Límite de crédito:': pesos(creditLimit),
  });

  sheet.line(['DESGLOSE DE MOVIMIENTOS', 24]);
  tableHead();
  sheet.onNewPage(tableHead);
  for (const { date, description, amount, details = [] } of rows) {
    const printed = pesos(abs(amount));
    sheet.line(
      [printedDay(date, DATE), 36],
      [printedDay(addDays(date, 1), DATE), 124],
      [description, 203],
      isNegative(amount) ? [`+ ${printed}`, 516] : [`- ${printed}`, 591, 'right'],
    );
    for (const detail of details) sheet.line([detail, 203]);
  }
  sheet.line(['TOTAL CARGOS', 420], [pesos(charges.total), 591, 'right']);
  sheet.line(['TOTAL ABONOS', 420], [pesos(negate(credits.total)), 591, 'right']);
}
