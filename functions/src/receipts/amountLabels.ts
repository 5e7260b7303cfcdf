import { anyOf } from '@alcorte/domain/merchants/words';

export type AmountKind =
  /** A total that is explicitly the amount payable, such as `TOTAL A PAGAR`. */
  | 'grandTotal'
  | 'total'
  /** A label that is the total only on some receipts, such as `IMPORTE`. */
  | 'weakTotal'
  | 'subtotal'
  | 'tax'
  | 'discount'
  /** An added tip, fee, donation or rounding. */
  | 'surcharge'
  | 'cardPayment'
  | 'tendered'
  | 'change'
  /** Cash withdrawn at the register, which the card payment includes. */
  | 'withdrawal'
  /** Not part of the purchase: savings, loyalty balances, counts, prizes, other currencies. */
  | 'ignored'
  | 'item'
  | 'unlabelled';

/** Matches `word` with at most one substituted or missing character. */
function createFuzzyPattern(word: string): string {
  const variants = [...word].map((_, index) => `${word.slice(0, index)}.?${word.slice(index + 1)}`);
  return `(?:${variants.join('|')})`;
}

const TOTAL = createFuzzyPattern('total');
/** OCR often reads the `$` before an amount as `s`. */
const CURRENCY = '(?:en)?(?:mxn|mxp|mn|mx|pesos|monedanacional)?s?';
const PAYABLE = `(?:(?:a|por)?${createFuzzyPattern('pagar')}|acobrar|neto|final|general|gral|cobrado)`;
const PURCHASE =
  '(?:(?:de|del|dela|desu|detu)?(?:venta|vta|compra|cuenta|ticket|nota|orden|pedido|consumo|factura|operacion|importe)|(?:con|c|inc|incl)(?:iva|impuestos)|ivaincluido|(?:para)?(?:llevar|comeraqui)|comedor)';

const GRAND_TOTAL = `(?:(?:importe|monto)?${TOTAL}${PAYABLE}|gran${TOTAL}|(?:neto|importe|monto)apagar)${CURRENCY}$`;
const PLAIN_TOTAL = `(?:importe|imp|monto|venta|compra|cuenta|consumo|cargo|costo)?${TOTAL}${PURCHASE}?${CURRENCY}$`;

const IGNORED = anyOf(
  /ahorr(?:o|aste|ado)|saldo|puntos|ptos|acumul|disponible|bonific|premio|gan(?:a|e|ar|aste)(?:hasta)?s?$/,
  /boletoperdido|extravi|tipodecambio|dolar|usd|dll?s|minim[ao]|mayor(?:es)?a|mensualidad|pagosde|limite/,
  /total(?:de)?(?:art|prod|piezas|pza|unidades|items|litros|lts|partidas)|pesototal|vendidos/,
);

/** Matched against a label's letters without spaces. The first match wins. */
const LABEL_RULES: [RegExp, AmountKind][] = [
  [/s.bt.t|su.?total|ubt.t|^sb?total/, 'subtotal'],
  // Two leading letters are allowed, since background texture is often recognized as text.
  [new RegExp(`^.{0,2}${GRAND_TOTAL}`), 'grandTotal'],
  [new RegExp(`^(?:.{1,2}(?=total))?${PLAIN_TOTAL}`), 'total'],
  [IGNORED, 'ignored'],
  [/descrip|precio|punit|concepto|^cant.*(?:total|importe)/, 'item'],
  [new RegExp(`${createFuzzyPattern('cambio')}|vuelto|change`), 'change'],
  [/total(?:con|c|mas|incl?|incluyendo)?propina/, 'weakTotal'],
  [/siniva|sinimpuesto|antesde|^base|gravad|exento/, 'subtotal'],
  [/descuento|^(?:total)?(?:desc|descto|dcto|dscto|dto)s?$|rebaja|cupon|promocion/, 'discount'],
  [/propina|^tips?$|redondeo|donativo|donacion|comision|^servicios?$|envio/, 'surcharge'],
  [/^(?:total(?:de)?|importe)?(?:[il1]va|[il]eps|impuesto|impto|ish|tax(?!i))/, 'tax'],
  [/retiro|disposicion|dispefect|cashback/, 'withdrawal'],
  [/^(?:tot|tl)s?$/, 'weakTotal'],
  [/efect|efvo|recibi|entregado|supago|pag[oa]con|pagado|cash|totalpagos?s?$/, 'tendered'],
  [
    /tarj|debito|credito|visa|mastercard|amex|americanexpress|^t[dc][cd]?s?$|transferencia/,
    'cardPayment',
  ],
  [
    new RegExp(
      `total|^.{0,2}(?:${createFuzzyPattern('importe')}|monto|venta|compra|consumo|cobro|cargo|pago|pagaste|cuota|tarifa|peaje|neto)${PURCHASE}?${CURRENCY}$|pagar${CURRENCY}$`,
    ),
    'weakTotal',
  ],
];

const LETTER_BY_DIGIT: Record<string, string> = { 0: 'o', 1: 'i', 4: 'a', 5: 's', 7: 't', 8: 'b' };

/** Replaces each digit that OCR substituted for a letter, and removes everything but letters. */
export function extractLetters(text: string): string {
  return text
    .replace(/(?<=[a-z])\d(?!\d)|(?<!\d)\d(?=[a-z])/g, (digit) => LETTER_BY_DIGIT[digit] ?? '')
    .replace(/[^a-z]/g, '');
}

const ITEM_COUNT = /\b\d+ ?(?:art|prod|pza|pieza|item)[a-z]*|(?:art|prod|pza|pieza)[a-z]*\W*\d+\b/;

/** Classifies the lower-case, unaccented text that precedes an amount. */
export function classifyLabel(label: string): AmountKind {
  // With the count removed, `TOTAL 3 ARTICULOS` and `ARTICULOS: 3 TOTAL` both label a total.
  const letters = extractLetters(label.replace(ITEM_COUNT, ''));
  if (letters.length <= 1) return 'unlabelled';
  return LABEL_RULES.find(([pattern]) => pattern.test(letters))?.[1] ?? 'item';
}
