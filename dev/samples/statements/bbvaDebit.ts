import { abs, add, isNegative, subtract } from '@alcorte/domain/money';
import { figure, printedDay } from './printed';
import type { Cell, Sheet } from './sheet';
import { sidesOf, type StatementSpec } from './spec';

export function drawBbvaDebit(
  sheet: Sheet,
  { last4, periodStart, periodEnd, openingBalance, rows }: StatementSpec,
): void {
  const { charges, credits } = sidesOf(rows);
  const [from, to] = [printedDay(periodStart, 'dd/MM/yyyy'), printedDay(periodEnd, 'dd/MM/yyyy')];
  const labelled = (label: string, value: string, ...between: Cell[]) =>
    sheet.line([label, 320], ...between, [value, 595, 'right']);
  const accountNumber = () => labelled('No. de Cuenta', `152086${last4}`);

  sheet.line(['Estado de Cuenta', 595, 'right']);
  sheet.line(['PERSONA DE EJEMPLO', 16], ['Libretón Básico Cuenta Digital', 595, 'right']);
  labelled('Periodo', `DEL ${from} AL ${to}`);
  labelled('Fecha de Corte', to);
  accountNumber();
  sheet.onNewPage(accountNumber);
  sheet.skip();
  sheet.line(['Información Financiera', 16], ['MONEDA NACIONAL', 595, 'right']);
  labelled('Saldo Anterior', figure(openingBalance));
  labelled('Depósitos / Abonos (+)', figure(credits.total), [String(credits.count), 480, 'right']);
  labelled('Retiros / Cargos (-)', figure(charges.total), [String(charges.count), 480, 'right']);
  labelled('Saldo Final', figure(subtract(add(openingBalance, credits.total), charges.total)));
  sheet.skip();
  sheet.line(['Detalle de Movimientos Realizados', 16]);
  sheet.line(['FECHA', 34], ['SALDO', 520]);
  sheet.line(
    ['OPER', 16],
    ['LIQ', 60],
    ['DESCRIPCION', 107],
    ['REFERENCIA', 319],
    ['CARGOS', 417, 'right'],
    ['ABONOS', 460, 'right'],
    ['OPERACION', 523, 'right'],
    ['LIQUIDACION', 595, 'right'],
  );

  let balance = openingBalance;
  rows.forEach(({ date, description, amount, details = [] }, index) => {
    balance = add(balance, amount);
    const day = printedDay(date, 'dd/MMM').toUpperCase();
    const endOfDay: Cell[] =
      rows[index + 1]?.date === date
        ? []
        : [
            [figure(balance), 523, 'right'],
            [figure(balance), 595, 'right'],
          ];
    sheet.line(
      [day, 16],
      [day, 60],
      [description, 107],
      [figure(abs(amount)), isNegative(amount) ? 417 : 460, 'right'],
      ...endOfDay,
    );
    for (const detail of details) sheet.line([detail, 107]);
  });

  sheet.skip();
  sheet.line(['Total de Movimientos', 16]);
  for (const [name, { total, count }] of Object.entries({ CARGOS: charges, ABONOS: credits })) {
    sheet.line(
      [`TOTAL IMPORTE ${name}`, 16],
      [figure(total), 260, 'right'],
      [`TOTAL MOVIMIENTOS ${name}`, 320],
      [String(count), 595, 'right'],
    );
  }
}
