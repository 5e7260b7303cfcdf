import type { AccountReading } from '@alcorte/domain/entities/statement';
import { HOME_CURRENCY } from '@alcorte/domain/money';
import { getWordIndex } from '../text/dates';
import { toLabel, type Line } from '../text/line';
import { listValues, type Figure } from './figures';
import { filterByLabel, findLabels } from './labels';

export type AccountType = AccountReading['accountType'];

const NUMBER = /(?<![a-z\d,/$-])[\d*x•·]{2,}(?:[ -][\d*x•·]+)*(?![\d/]|[,.]\d)/g;
const CARD_NUMBER = /^([\d*x•·]{11,12}|\d*[*x•·]{2,})\d{4}$/;
const ACCOUNT_NUMBER = /^(\d{7,17}|\d{19,20}|\d*[*x•·]{2,}\d{4,})$/;
const CARD_ENDING = /(?:terminacion|terminada en|termina en|ending in):?\s[*x•]*(\d{4})\b/;
const NOT_AN_ACCOUNT = /clabe|cliente|tarjeta|telefono|tel$|rfc|sucursal|folio/;

/** From the most explicit label to the least. */
const ACCOUNT_LABELS = [
  /^((numero|no|num|n)(de)?(cuenta|cta)|account(number|no))/,
  /^(?!estadodecuenta$).*(cuenta|account)/,
  /contrato/,
];
const CARD_LABELS = [/^(numero|no|num)(de)?(la)?tarjeta/, /tarjeta|card/, /cuenta/, /^/];

const CURRENCIES: [code: string, pattern: RegExp][] = [
  [
    HOME_CURRENCY,
    /(moneda|divisa|currency|(cifras|cuenta|expresad[oa]s) en)[:\s]+(nacional|pesos|mxn|mxp|m\.?n\b)|\(pesos\)/,
  ],
  [
    'USD',
    /(moneda|divisa|currency|(cifras|cuenta|cheques|expresad[oa]s) en)[:\s]+(dolar|usd|us dollar|dls)|\((dolares|usd)\)/,
  ],
  ['EUR', /(moneda|divisa|currency)[:\s]+eur/],
];

/** How a printed balance moves with money in: up for an account, and down for a card's debt. */
export const getBalanceFactor = (accountType: AccountType): 1 | -1 =>
  accountType === 'debit' ? 1 : -1;

export function findAccountType(
  figures: readonly Figure[],
  coverLines: readonly Line[],
): AccountType {
  const cardFigures = listValues(
    figures,
    'minimumPayment',
    'noInterestPayment',
    'creditLimit',
    'totalDebt',
  );
  const hasCardText = coverLines.some(({ folded }) =>
    /(^|\t)(fecha limite de pago|payment due date|(estado de cuenta (de )?)?tarjeta de credito)/.test(
      folded,
    ),
  );
  return cardFigures.some(Boolean) || hasCardText ? 'credit' : 'debit';
}

function findNumbers(lines: readonly Line[]) {
  return lines.flatMap((line, index) =>
    [...line.folded.matchAll(NUMBER)].flatMap(({ 0: text, index: offset }) => {
      const first = line.words[getWordIndex(line.folded, offset)];
      const last = line.words[getWordIndex(line.folded, offset + text.length)];
      const isDate = /^(\d\d-\d\d-\d{4}|\d{4}-\d\d-\d\d)$/.test(text);
      if (!first || !last || text.length < 6 || isDate) return [];
      // A label that touches its number is part of the same word.
      const left =
        /^\p{L}{2}.*\d/u.test(first.text) && !/^xx/.test(text) ? first.right : first.left;
      const labels = findLabels(lines, index, { left, right: last.right }).map(toLabel);
      return { line, labels, text, digits: text.replace(/[ -]/g, '') };
    }),
  );
}

/** The end of the card number, or of a debit account's number (not its CLABE). */
export function findLast4(
  lines: readonly Line[],
  accountType: AccountType,
  accountShape?: RegExp,
): string | null {
  const isCard = accountType === 'credit';
  const allNumbers = findNumbers(lines);
  const numbers = allNumbers.filter(({ digits, labels }) =>
    isCard
      ? CARD_NUMBER.test(digits)
      : ACCOUNT_NUMBER.test(digits) && !NOT_AN_ACCOUNT.test(labels[0] || (labels[2] ?? '')),
  );
  const [number] = [
    ...numbers.filter(({ text }) => accountShape?.test(text)),
    ...(isCard ? CARD_LABELS : ACCOUNT_LABELS).flatMap((label) => filterByLabel(numbers, label)),
  ];
  const ending = lines.map(({ folded }) => CARD_ENDING.exec(folded)?.[1]).find(Boolean);
  // A CLABE holds the account number, followed by a check digit.
  const clabe = isCard ? undefined : allNumbers.find(({ digits }) => /^\d{18}$/.test(digits));
  return number?.digits.slice(-4) ?? ending ?? clabe?.digits.slice(-5, -1) ?? null;
}

/** The first currency that the lines declare. */
export function findCurrency(lines: readonly Line[]): string | null {
  for (const { folded } of lines) {
    const currency = CURRENCIES.find(([, pattern]) => pattern.test(folded));
    if (currency) return currency[0];
  }
  return null;
}
