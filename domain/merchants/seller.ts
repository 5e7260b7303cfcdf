import { findBrand, type Brand } from './brands';
import { splitFusedName } from './fusedNames';
import { anyOf, LEGAL_FORM, wordSet, wordsOf } from './words';

export interface Seller {
  /** All that follows the bank's and the payment processor's prefixes. */
  words: string[];
  /** The words worth showing: no branch number, legal form or city. */
  name: string[];
  brand: Brand | null;
}

const BANK_PREFIX = anyOf(
  /(?:compras?|consumo)(?: (?:pos|tpv|con tarjeta|tarjeta|de debito|debito|tdd|local|ajeno|propio|nacional|internacional|en linea|en comercio|diferida))*/,
  /(?:pago(?! tardio)|cargo|cobro|cgo)(?: (?:(?:de )?serv(?:icios?)?|recurrente|domiciliado|automatico|referenciado|con qr|con tarjeta|en linea))*/,
  /domiciliacion|domiciliado|domi|pagaste|devolucion|devol|dev|reembolso|reverso|cancelacion|ajuste|refund|www|https?/,
);
const BANK_PREFIXES = new RegExp(
  `^\\W*(?:${BANK_PREFIX.source}(?: (?:en|de|del|a|por))?(?:\\W+|$))*`,
);

const PROCESSOR = anyOf(
  /^(?:mercado ?pago|merc?pago|pointmp|payclip|clip ?mx|billpocket|i?zettle|sr\.? ?pago|netpay|openpay|conekta|paypal|ebanx|sumup|getnet|d ?local|stripe(?!s )|kushki|evopay|feenicia|pagofacil)[\W_]*/,
  /^(?:clip|dlo|bpk|ztl|payu|adyen|paddle(?:\.net)?|prosa|fiserv|tst|ppro|ecartpay|pinpeo|banwire|kiwi(?=\*))[\W_]+/,
);
const SHORT_PREFIX = /^[a-z0-9]{1,3} ?\*+ ?(?=[a-z])/;

const BANK_SUFFIX =
  / (?:compra(?: con tarjeta)?|devolucion|pago de servicios?|(?:cargo|pago) recurrente|domiciliacion|tarjeta|comercio)$/;
const LONG_PLACE =
  / (?:(?:ciudad|cd) de(?: m\w*)?|san luis poto\w*|nuevo leon|edo (?:de )?mex\w*|san pedro gar\w*)(?: .*)?$/;
/** Left off the end of a name. Places that are also surnames are not here. */
const TRAILING = wordSet(`
  mx mex mexico mexic mxn df cdmx cmx edomex gdl mty qro pue slp ags jal nl nle yuc bc bcs qroo gto
  guadalajara monterrey queretaro puebla tijuana zapopan merida cancun toluca naucalpan tlalnepantla
  aguascalientes hermosillo saltillo mexicali culiacan morelia cuernavaca torreon xalapa pachuca
  villahermosa ecatepec huixquilucan metepec com net org suc sucursal de del en y el la los las`);

function withoutProcessor(text: string): string {
  let rest = text.replace(PROCESSOR, '');
  if (SHORT_PREFIX.test(rest) && !findBrand(wordsOf(rest))) rest = rest.replace(SHORT_PREFIX, '');
  return /[a-z]{2}/.test(rest) ? rest : text;
}

/** Drops branch numbers and order codes, and keeps the word in `FRUTERIA12`. */
function withoutCode(word: string, index: number): string {
  if (!/\d/.test(word) || /^[1-9]\d?$/.test(word)) return word;
  return /^\d*([a-z]{4,})\d*$/.exec(word)?.[1] ?? (index === 0 && /[a-z]/.test(word) ? word : '');
}

function extractName(words: string[]): string[] {
  const textWithoutCodes = words
    .map(withoutCode)
    .filter(Boolean)
    .flatMap(splitFusedName)
    .join(' ')
    .replace(/^i v a\b/, 'iva');
  const [company = ''] = textWithoutCodes
    .replace(BANK_SUFFIX, '')
    .replace(LONG_PLACE, '')
    .split(LEGAL_FORM);
  const name = company.split(' ');
  // The location is part of the name in `AGUA DE PUEBLA`.
  const minLength = name.length > 2 && name[1] === 'de' ? 3 : 1;
  while (name.length > minLength && TRAILING.has(name[name.length - 1] ?? '')) name.pop();
  return name;
}

/** `phrases` are the stretches of a descriptor between its references. */
export function readSeller(phrases: readonly string[]): Seller {
  for (const [index, phrase] of phrases.entries()) {
    const own = wordsOf(withoutProcessor(phrase.replace(BANK_PREFIXES, '')));
    if (own.length === 0) continue;
    const words = [...own, ...wordsOf(phrases.slice(index + 1).join(' '))];
    const brand = findBrand(words);
    return { words, name: brand ? own : extractName(own), brand };
  }
  return { words: [], name: [], brand: null };
}
