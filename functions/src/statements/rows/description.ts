import { DESCRIPTION_LENGTH } from '@alcorte/domain/entities/fields';

const RFC = /\b(?:R\.?F\.?C\.?:? ?)?[A-ZÑ&]{3,4}[ -]?\d\d[01]\d[0-3]\d-?[A-Z\d]{2}[\dA]\b/g;
const CURP = /\b[A-Z]{4}\d{6}[HM][A-Z]{5}[A-Z\d]\d\b/g;
const ACCOUNT_NUMBER =
  /\b\d{4}(?:[ -]\d{4}){3}\b|\b\d{4}[ -]\d{6}[ -]\d{5}\b|\b\d{3} \d{3} \d{11} \d\b|\b\d\d-\d{8}-\d\b|\d{10,}/g;

/** Codes that identify the operation to the bank and tell the holder nothing. */
const BANK_CODES = new RegExp(
  [
    '\\b(?:(?:clave|cve)\\.? (?:de )?)?rast(?:reo)?\\b[.:]* ?\\S*\\d\\S*',
    '(?:\\bclave de |/|\\b)(?:referencia|ref|aut|folio|caja|suc)[.:]* ?[*\\d]{4,}\\b(?: \\d{3}\\b)?',
    '(?:\\b(?:hora|hr)(?: liq)?:? ?)?\\b\\d\\d:\\d\\d(?::\\d\\d)?(?: h(?:rs)?)?\\b,?',
    '\\b[a-z]{2,6}\\d{16,}\\b',
    '\\biva: ?0+\\.00',
    '\\(dato no verif[^)]{0,40}\\)',
    '\\| rfc: s\\.i\\.',
    '\\b(?:iva|interes|comisiones|capital(?: de promoci.n)?|pago excedente) ?: ?\\$ ?[\\d,.]+',
  ].join('|'),
  'gi',
);

/** A cell that holds only a folio, a masked card, a date, a zero, a currency or a sign. */
const CODE_CELL = /^([\d*]{5,}|\d\d[-/]\w{2,3}[-/]\d{2,4}|CR|USD|\$?0\.00|\W)$/;
/** A row number, a branch or an id in a column before the description. */
const LEADING_CODE = /^[A-Z#*]{0,2}\d+$/;
/** A seven-digit folio or SPEI reference that touches the text after it. */
const LEADING_REFERENCE = /^\d{7} ?(?=\p{L})/u;

/** Removes tax ids, and keeps only the last four digits of account and card numbers. */
export function maskIdentifiers(text: string): string {
  return text
    .replace(CURP, '')
    .replace(RFC, '')
    .replace(ACCOUNT_NUMBER, (number) => `****${number.replace(/\D/g, '').slice(-4)}`);
}

/** The merchant or payee and the concept, from every line of the row. */
export function buildDescription(cells: readonly string[], prefix?: RegExp): string {
  const firstTextIndex = cells.findIndex((cell) => !LEADING_CODE.test(cell));
  const text = cells
    .map((cell, index) => (prefix && index === 0 ? cell.replace(prefix, '') : cell))
    .filter((_, index) => index >= firstTextIndex)
    .filter((cell) => !CODE_CELL.test(cell))
    .map((cell) => cell.replace(LEADING_REFERENCE, ''))
    .join(' ')
    .replace(BANK_CODES, '');
  const description = maskIdentifiers(text.trim() || cells.join(' '))
    .replace(/[\s\p{C}]+/gu, ' ')
    .replace(/^ |[ ;,|]+$/g, '');
  return description.slice(0, DESCRIPTION_LENGTH);
}
