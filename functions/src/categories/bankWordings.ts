import { anyOf } from '@alcorte/domain/merchants/words';

// Each pattern is tested against `Descriptor.wording`: folded words separated by single spaces.

export const FEE = anyOf(
  /^(?:(?:cargo|cobro|cgo|pago|monto|total|bonificacion|bonif|devolucion|dev|reverso|cancelacion|ajuste|reembolso)(?: de| del| por)? )?(?:iva|com(?! (?:fed|city|mex|est|mun|de agua))|comis|ints?(?=$| (?:ord|mor|efi|grav|exen|s |sobre|por|de))|interes|intereses|comision(?:es)?(?! (?:fed|est|nac|mun|del? agua))\w*)\b/,
  /\b(?:comision(?:es)? (?:por|x|anual|mensual|cobrada)|intereses? (?:ordinario|moratorio|financiero|gravable|exento|del periodo|sujeto|no sujeto))/,
  /^(?:\w+ )?(?:de |por )?(?:anualidad|cuota anual|penalizacion|sobregiro|moratorios?|impuesto al valor)/,
  /\b(?:(?:gastos?|gtos?) (?:de )?cobranza|pago tardio|falta de pago|(?:manejo|admon|administracion|mantenimiento) (?:de )?(?:la )?(?:cuenta|cta|tarj\w*)|saldo (?:promedio )?minimo|(?:reposicion|repos) (?:de )?(?:tarjeta|plastico|tdc|tdd)|cheque (?:devuelto|sin fondos)|consulta (?:de )?saldo|uso (?:de )?(?:cajero|atm|red)|(?:annual|late|atm|transaction) fee|inactividad)\b/,
  /^(?:(?:cobro|cargo|cuota)(?: de| por)? )?membresia(?: mensual| anual| cuenta.*)?$|^(?:serv|servicio|renta)(?: de)? (?:banca|bca|tpv|terminal)|^administracion renta|^cuota (?:de|por) (?:manejo|administracion)|^tasa de descuento|^cuota mensual$/,
  /^(?:cargo|cobro|cgo|cuota|renta|serv|servicio)\b.*\b(?:alertas?|notificaciones|token|chequera|reposicion|conversion de (?:moneda|divisas?)|no mantener|aclaracion improcedente|(?:edo|estado) de (?:cta|cuenta) impreso)\b/,
  /^(?:cuota|renta|mensualidad)(?: mensual| anual| de| por)* (?:banca|bca|tpv|terminal)\b/,
);

export const TAX_WITHHOLDING =
  /^(?:\w+ )?(?:de )?(?:isr|i s r)\b|^retencion|^impuesto (?:sobre la renta|retenido)/;

export const YIELD = anyOf(
  /^(?:(?:pago|abono|deposito|liquidacion|liq)(?: de| por)? )?(?:int|ints|interes|intereses|rend|rendimientos?|ganancias?)\b/,
  /\b(?:cash ?back|dinero generado|rendimientos?|recompensas?|rewards?|intereses? (?:ganado|neto|bruto|a favor|pagado|generado)s?)\b/,
  /\b(?:redencion|canje|bonificacion|abono|pago) (?:de |por |con )?puntos\b/,
);

export const OWN_TRANSFER = anyOf(
  /\b(?:(?:en|de|a|tu) cajitas?|dinero de respaldo|congelaste|descongelamos|dinero creciente|inv creciente|mis metas|meta de ahorro|guardadito|plazo fijo|(?:cuentas?|ctas?) propias?|entre (?:mis |tus |sus )?(?:cuentas|ctas)|mismo titular|a mi (?:otra )?cuenta|(?:a|de) (?:cuenta|cta) (?:de )?(?:ahorros?|inversion|eje)|ahorro (?:programado|automatico))\b/,
  /^(?:monto|dinero) (?:apartado|retirado|reservado)|^(?:cajita|apartados?|alcancia|inversion|pagare|reinversion|apartaste|invertiste|ahorro)\b/,
  /^(?:cargo|abono|apertura|deposito|retiro|traspaso|transferencia|liq|liquidacion|vencimiento|venc|renovacion|cancelacion|pago cap\w*|compra|venta|aportacion|envio|incremento)(?: (?:de|del|a|al|en|por|desde|tu|mi|su|che|apertura|capital))* (?:inversion|inv|pagare|apartados?|alcancia|fondos?|ahorros?|metas?|bolsillo|boveda|cetes|sociedades de inv\w*)\b/,
);

export const LOAN_PAYMENT = anyOf(
  /^(?:pago|cobro|cargo|cgo|abono|amortizacion|mensualidad|domiciliacion|descuento|recuperacion)(?: (?:de|del|a|al|por|tu|su|automatico|recibo|semanal|mensual|cuota|capital))* (?:prestamos?|prest|ptmo|credito|cred|hipoteca\w*|credinomina|(?:adelanto|anticipo) (?:de )?(?:nomina|sueldo))\b/,
);

export const SALARY =
  /\b(?:(?<!(?:cuenta|cta) (?:de )?)nominas?|nom(?! (?:origi|benef|orden))|sueldos?|salarios?|aguinaldo|payroll|prima vacacional|ptu|reparto de utilidades|pension (?:imss|issste)|pago (?:de )?pension(?! alim)|jubilacion|asimilados?)\b/;

/** Pay when an employer sends it, but not when a relative does. */
export const EMPLOYER_PAYMENT =
  /\b(?:quincena|qna|catorcena|finiquito|bono|utilidades|raya|fondo de ahorro)\b/;

export const LOAN_DISBURSEMENT = /\b(?:prestamo|credito|disposicion|adelanto|anticipo)\b/;

export const REFUND =
  /\b(?:devolucion|devol|dev|reembolso|reverso|cancelacion|refund|contracargo|aclaracion|ajuste|bonificacion|bonif)\b/;

/** A transfer that the receiving bank rejected. BBVA fuses that bank's name to `devuelto`. */
export const RETURNED_TRANSFER =
  /^(?:spei|tef|transferencia)(?: spei)? devuelt|^(?:abono )?(?:devolucion|dev) (?:de )?(?:spei|transferencia)\b/;

export const BONUS = /^(?:bonificacion|bonif|bono|beneficio|premio)\b/;

export const DEPOSIT =
  /\b(?:depositos?|dep|abono|pagos?|pgo|ingreso|efectivo|cheque|remesa|cobro|ventas?|liberacion|payment|domiciliacion)\b/;

export const UTILITY_BILL =
  /^(?:pago|cargo|recibo|domiciliacion)(?: del?)?(?: serv(?:icios?)?(?: de)?)? (?:luz|agua|gas)\b/;

export const UNNAMED_BILL = /^pago (?:de )?serv(?:icios?)?\b/;

export const UNNAMED_WITHDRAWAL = /^(?:retiro|disposicion)\b/;

export const CHEQUE = /^(?:(?:pago|cobro|cargo)(?: de)? )?(?:cheque|chq|cheq)\b/;

/** The entries that move a purchase into an instalment plan. They name no merchant. */
export const PLAN_CONVERSION =
  /^(?:promocion|traspaso|alta para|monto a diferir.*|abono financ\w*(?: compras)?)$/;
