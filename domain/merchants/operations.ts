import { anyOf } from './words';

/** What every bank words in its own way, and lists show under one name. */
export type Operation = 'card-payment' | 'cash';

const CARD_PAYMENT = anyOf(
  /\b(?:pago|pag|pgo|abono|liquidacion)(?: (?:a|de|en|la|tu|su|mi|minimo|total|automatico|domiciliado|interbancario|spei))* ?(?:tarjetas?|tarj|tdc|t d c|t ?c|t credito)\b/,
  /\bgracias por (?:su|tu) (?:pago|abono)|^(?:su|tu) ?(?:pago|abono)\b(?! en efectivo)|\brecibimos (?:su|tu) pago/,
  /^(?:pago|abono)(?: (?:recibido|en|por|linea|banca|digital|movil|sucursal|efectivo|internet|electronico|spei|app|muchas))* gracias$/,
  /^pago del? (?:resumen|estado de cuenta)|^pago para no generar|^pago de servicio.* a tb$|\bpayment (?:received|thank)/,
  /\b(?:domiciliacion|traspaso|transferencia|cargo automatico)(?: (?:a|de|tu|su|mi))* (?:tdc|tarjeta (?:de )?credito)/,
);

const CASH = anyOf(
  /^(?:retiro|retiraste|ret|disposicion|dispos|disp|dis|avance|extraccion)\b.*\b(?:efectivo|efec\w*|efe|cajeros?|caj|atm|ventanilla|sucursal|sin tarjeta|s tarjeta|qr|corresponsal|comercio|tienda|oxxo|otro banco|red)\b/,
  /^(?:cajero|atm|cash advance|cash withdrawal|efectivo (?:movil|express|(?:en )?(?:cajero|atm)))\b|^(?:retiro|disposicion)$/,
);

/** A charge for the operation, its reversal, or a card that is not a bank's. */
const SOMETHING_ELSE =
  /\b(?:comision\w*|comis|iva|interes\w*|seguro|anualidad|fee|cajita|estac\w*|cfe\w*)\b|^com |\btarj\w* (?:de )?(?:regalo|circulacion|debito|metro\w*|mi movilidad|movilidad|iave|pase|tag|transporte|presentacion)\b/;

export function operationOf(wording: string): Operation | null {
  const operation = CARD_PAYMENT.test(wording) ? 'card-payment' : CASH.test(wording) && 'cash';
  return operation && !SOMETHING_ELSE.test(wording) ? operation : null;
}
