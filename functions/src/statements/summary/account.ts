import type { Day } from '@alcorte/domain/day';
import type { AccountReading } from '@alcorte/domain/entities/statement';
import { HOME_CURRENCY } from '@alcorte/domain/money';
import { countBy } from '../numbers';
import { getWordIndex } from '../text/dates';
import { toLabel, type Line } from '../text/line';
import { listValues, type Figure, type FigureName } from './figures';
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

const CARD_FIGURES: FigureName[] = [
  'minimumPayment',
  'noInterestPayment',
  'creditLimit',
  'totalDebt',
];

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

/** An advert on an account's statement may quote one of a card's terms, but not several. */
export function hasSeveralCardTerms(figures: readonly Figure[], dueDate: Day | null): boolean {
  const figureCount = countBy(CARD_FIGURES, (name) => listValues(figures, name).length);
  return figureCount + (dueDate ? 1 : 0) >= 2;
}

export function findAccountType(
  figures: readonly Figure[],
  coverLines: readonly Line[],
): AccountType {
  const cardFigures = listValues(figures, ...CARD_FIGURES);
  const hasCardText = coverLines.some(({ folded }) =>
    /(^|\t)(fecha limite de pago|payment due date|(estado de cuenta (de )?)?(tu )?tarjeta de credito)/.test(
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
  const accountNumbers = allNumbers.filter(
    ({ digits, labels }) =>
      ACCOUNT_NUMBER.test(digits) && !NOT_AN_ACCOUNT.test(labels[0] || (labels[2] ?? '')),
  );
  const numbers = isCard
    ? allNumbers.filter(({ digits }) => CARD_NUMBER.test(digits))
    : accountNumbers;
  const [number] = [
    ...numbers.filter(({ text }) => accountShape?.test(text)),
    ...(isCard ? CARD_LABELS : ACCOUNT_LABELS).flatMap((label) => filterByLabel(numbers, label)),
  ];
  const cardEnding = lines.map(({ folded }) => CARD_ENDING.exec(folded)?.[1]).find(Boolean);
  // A store card may have only an account number. A CLABE holds one, followed by a check digit.
  const fallback = isCard
    ? ACCOUNT_LABELS.flatMap((label) => filterByLabel(accountNumbers, label))[0]?.digits.slice(-4)
    : allNumbers.find(({ digits }) => /^\d{18}$/.test(digits))?.digits.slice(-5, -1);
  return number?.digits.slice(-4) ?? cardEnding ?? fallback ?? null;
}

/** The first currency that the lines declare. */
export function findCurrency(lines: readonly Line[]): string | null {
  for (const { folded } of lines) {
    const currency = CURRENCIES.find(([, pattern]) => pattern.test(folded));
    if (currency) return currency[0];
  }
  return null;
}
