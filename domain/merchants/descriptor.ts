import { fold } from '../text';
import { operationOf, type Operation } from './operations';
import { readSeller, type Seller } from './seller';
import { readTransfer, type Transfer } from './transfer';
import { anyOf, wordsOf } from './words';

/** A statement row's text, taken apart. All but `printed` is folded. */
export interface Descriptor {
  printed: string;
  /** Every word, less references, dates, tax ids and instalment counters. */
  wording: string;
  operation: Operation | null;
  transfer: Transfer | null;
  /** Empty for a transfer. */
  seller: Seller;
}

const READ_LENGTH = 500;

const REFERENCE = anyOf(
  /(?:rfc[: ]*)?[a-z&]{3} ?\d{6}[a-z0-9]{2}[a0-9]\b/,
  /rfc\b[: ]*(?:s\.i\.|[a-z&]{3,4} ?\d\S*)?|(?:rfc)?[a-z]{4}\d{6}\w{3}\b/,
  /(?:aut(?:orizacion)?|ref(?:erencia)?|folio|hora|caja|suc|term(?:inacion)?|iva(?=:))[:.# ]+[*•·x]*\d\S*/,
  /(?:tarjeta (?:virtual|digital|fisica|adicional)|virtual) ?[#*•·x ]*\d[\d*•·x]*/,
  /(?:usd|eur|cad|gbp|mxn|us\$|dolar u\.s\.a\.|u\.s\. dollar|(?:tc|tipo de cambio)(?=\W*\d+\.))[:$ ]*\d\S*/,
  /(?:(?:cargo|pago|mensualidad|parcialidad) )?\d{1,3}(?: de |\/)\d{1,3}\b(?:\/\d+)?/,
  /(?:a )?(?:\d\d? ?)?(?:msi\b|meses (?:s\/i\w*|(?:sin|con) int\w*))|a \d\d? meses/,
  /\d\d?:\d\d(?::\d\d)?|\d\d[a-z]{3}\d{2,4}\b|\d{5,}/,
  /^(?:(?:tra|int|doc) \S*\d|[a-z]\d\d(?= ))/,
);
const REFERENCES = new RegExp(`\\b${REFERENCE.source}`, 'g');

export function readDescriptor(text: string): Descriptor {
  const printed = text.trim().slice(0, READ_LENGTH).replace(/\s+/g, ' ');
  const folded = fold(printed);
  const phrases = folded
    .split(REFERENCES)
    .map((phrase) => phrase.trim())
    .filter((phrase) => /[a-z]/.test(phrase));
  const wording = wordsOf(phrases.join(' '))
    .join(' ')
    .replace(/\bi v a\b/, 'iva');
  const transfer = readTransfer(folded, wording);
  return {
    printed,
    wording,
    operation: operationOf(wording),
    transfer,
    seller: readSeller(transfer ? [] : phrases),
  };
}
