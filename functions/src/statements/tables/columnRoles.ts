export type ColumnRole =
  | 'date'
  | 'description'
  | 'outflow'
  | 'inflow'
  /** Money in both directions. */
  | 'amount'
  | 'balance'
  | 'original'
  | 'pending'
  | 'payment'
  | 'financeCharge'
  | 'other';

export const MONEY_ROLES: ReadonlySet<ColumnRole> = new Set([
  'outflow',
  'inflow',
  'amount',
  'balance',
]);

export const OUTFLOW =
  'cargos?|retiros?|debitos?|egresos?|salidas?|gastos?|compras|consumos|debe|withdrawals?|debits?|charges|purchases|moneyout|paidout';
export const INFLOW =
  'abonos?|depositos?|creditos?|ingresos?|entradas?|haber|deposits?|credits?|moneyin|paidin';
const AMOUNT = 'montos?|importes?|valor|cantidad|amount|pesos|mxn|total';
const DESCRIPTION =
  'descripcion|description|conceptos?|detalles?|details|establecimiento|comercio|movimientos?|transaccion(?:es)?|merchant';
const DATE =
  /^(?!.*(corte|limite|vencim))(fecha|dia$|diames|f?oper$|liq$|f(oper|aplic|cargo|valor|proc|consumo|compra|liq|regis|mov|trans))|date$/;

/** Patterns over a heading's label. The first that matches gives the role. */
export const MOVEMENT_ROLES: [ColumnRole, RegExp][] = [
  ['date', DATE],
  ['description', /^(descrip|concepto|detalle|establecimiento|comercio)/],
  ['other', /divisa|extranjer|origen|original|cambio|foreign|unitario|puntos|^tipo|^fecha/],
  ['balance', /saldo|balance/],
  ['amount', new RegExp(`(${OUTFLOW}).*(${INFLOW})|(${INFLOW}).*(${OUTFLOW})`)],
  ['outflow', new RegExp(`${OUTFLOW}|^sal(e|io)$`)],
  ['inflow', new RegExp(`${INFLOW}|^pagos?$|^dispersion|^payments|^entr[ao]$`)],
  ['amount', new RegExp(`^(${AMOUNT})`)],
  ['description', new RegExp(`${DESCRIPTION}|^operacion(es)?$`)],
];

export const PLAN_ROLES: [ColumnRole, RegExp][] = [
  ['date', DATE],
  ['other', /^(num|no|tasa|plazo)|meses/],
  ['original', /original|^(monto|importe)(total|inicial|del?a?compra)/],
  ['pending', /pendiente|saldo(actual|restante|insoluto|porpagar)|^rest|^porpagar/],
  ['payment', /requerido|mensualidad|parcialidad|pago(mensual|delmes)|exigible/],
  ['financeCharge', /^(interes|iva)/],
];

/** A word that can be a whole heading. */
export const COLUMN_KEYWORD = new RegExp(
  `^(fecha|dia|folio|referencia|serial|saldo|operacion|liquidacion|${OUTFLOW}|${INFLOW}|${DESCRIPTION})$`,
);

/** A word that the extra lines of a wrapped header can hold. */
export const HEADER_WORD = new RegExp(
  `^(${OUTFLOW}|${INFLOW}|${AMOUNT}|${DESCRIPTION}|` +
    'fecha|dia|date|hora|saldo|balance|del?|la|el|en|[a-z]|[ivx]+|oper|operacion|liq|liquidacion|' +
    'aplicacion|autorizacion|registro|compra|posting|transaction|referencia|ref|serial|docto|folio|' +
    'no|num|numero|cod|original|pendiente|pagos?|requerido|tasa|interes|intereses|aplicable|iva|' +
    'periodo|moneda|extranjera|nacional|mn|usd|tipo|cambio|mensual|mensualidad|actual|diario)$',
);
