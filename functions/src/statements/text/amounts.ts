import type { Cents } from '../numbers';
import type { Span, Word } from './line';

/** What is printed beside the digits. What `plus` and `minus` mean depends on the statement. */
export type SignMark = 'plus' | 'minus' | 'credit' | 'debit';

/** The span is that of the word with the digits. */
export interface Amount extends Span {
  /** Unsigned. */
  cents: Cents;
  mark: SignMark | null;
  /** A dash stands a cell's gap before it: either its sign or an empty cell. */
  followsDistantDash: boolean;
  /** Indexes of the line's words that it takes, with its sign and currency symbol. */
  firstWord: number;
  lastWord: number;
  /** A foreign currency or an exchange rate is named beside it. */
  isForeign: boolean;
  /** It stands in a cell of its own, not inside a sentence. */
  isDetached: boolean;
}

const WITH_CENTS =
  /^(\([+-]\)|[(+=-]*)(?:mxn?|usd?)?\$?([(+-]?)(\d{1,3}(?:(?:,\d{3}){1,2}|(?:\.\d{3}){1,2})[.,]\d\d|\d{0,9}\.\d\d|\d{1,3},\d\d)(\)?)([+-]|cr|db|dr)?(?:mxn|mn)?[*.,;]*$/i;
const WHOLE_PESOS = /^([+-]?)\$([+-]?)(\d{1,3}(?:,\d{3}){0,3})$/;
const PREFIX = /^(\(?[+-]\)?|\(|[+-]?\(?(mxn?)?\$[+-]?|mxn)$/i;
const SUFFIX = /^([+-]|\)|\([+-]\)|\(?(cr|db|dr)\)?\.?|(mxn|m\.?n)[.,)-]?)$/i;
const FOREIGN_MARKER = /^\(?(us\$|(usd|eur|cad|gbp|jpy|dls|dlls|t\.?c\.?:?)(\b|$)|€|dollar$)/i;
const DETACHED_GAP = 0.7;
const MAX_SUFFIX_GAP = 2.5;

function parseSignMark(text: string): SignMark | null {
  if (text === '') return null;
  if (/cr/i.test(text)) return 'credit';
  if (/d[br]/i.test(text)) return 'debit';
  if (text.includes('+')) return 'plus';
  return /-|\(.*\)/.test(text) ? 'minus' : null;
}

function parseNumber(text: string): { cents: Cents; marks: string } | null {
  const decimal = WITH_CENTS.exec(text);
  const match = decimal ?? WHOLE_PESOS.exec(text);
  if (!match) return null;
  const [, outer = '', inner = '', digits = '', bracket = '', suffix = ''] = match;
  const cents = Number(digits.replace(/\D/g, '')) * (decimal ? 1 : 100);
  return { cents, marks: outer + inner + bracket + suffix };
}

/** The amounts among a line's words, each with the signs and symbols that belong to it. */
export function findAmounts(words: readonly Word[], size: number): Amount[] {
  const amounts: Amount[] = [];
  const getText = (index: number) => words[index]?.text ?? '';
  const getGapBefore = (index: number) =>
    ((words[index]?.left ?? Infinity) - (words[index - 1]?.right ?? -Infinity)) / size;

  function isPrefix(index: number): boolean {
    if (index <= (amounts.at(-1)?.lastWord ?? -1) || !PREFIX.test(getText(index))) return false;
    // A dash that ends the description is not the sign of a distant amount.
    const endsText = getGapBefore(index) < DETACHED_GAP && getGapBefore(index + 1) > DETACHED_GAP;
    return !endsText || getText(index).includes('$');
  }

  function isSuffix(index: number): boolean {
    if (!SUFFIX.test(getText(index)) || getGapBefore(index) > MAX_SUFFIX_GAP) return false;
    const precedesNumber = /^[$\d]/.test(getText(index + 1));
    const isNearer = getGapBefore(index) < Math.min(DETACHED_GAP, getGapBefore(index + 1) / 2);
    return !precedesNumber || isNearer || /[a-z]/i.test(getText(index));
  }

  words.forEach((word, index) => {
    const number = /[.,$]\d/.test(word.text) ? parseNumber(word.text) : null;
    if (!number || getText(index + 1) === '%') return;
    let [firstWord, lastWord, marks] = [index, index, number.marks];
    while (isPrefix(firstWord - 1)) marks = getText(--firstWord) + marks;
    while (isSuffix(lastWord + 1)) marks += getText(++lastWord);
    const isSpacedBefore = getGapBefore(firstWord) > DETACHED_GAP;
    const isSpacedAfter = getGapBefore(lastWord + 1) > DETACHED_GAP;
    amounts.push({
      cents: number.cents,
      mark: parseSignMark(marks),
      followsDistantDash: words
        .slice(firstWord, index)
        .some(
          ({ text }, offset) =>
            text.endsWith('-') && getGapBefore(firstWord + offset + 1) > DETACHED_GAP,
        ),
      left: word.left,
      right: word.right,
      firstWord,
      lastWord,
      isForeign:
        FOREIGN_MARKER.test(word.text) ||
        (!isSpacedBefore && FOREIGN_MARKER.test(getText(firstWord - 1))) ||
        (!isSpacedAfter && FOREIGN_MARKER.test(getText(lastWord + 1))),
      isDetached: isSpacedBefore || amounts.at(-1)?.lastWord === firstWord - 1,
    });
  });
  return amounts;
}

/** A balance's value: a minus or `CR` makes it negative. */
export const toSignedCents = ({ cents, mark }: Amount): Cents =>
  cents !== 0 && (mark === 'minus' || mark === 'credit') ? -cents : cents;

export const hasLetterMark = ({ mark }: Amount): boolean => mark === 'credit' || mark === 'debit';

/** On a debit account `CR` is a plus and `DB` a minus, beside a balance too. */
export function toAccountSign(amount: Amount): Amount {
  if (!hasLetterMark(amount)) return amount;
  return { ...amount, mark: amount.mark === 'credit' ? 'plus' : 'minus' };
}

/** The words that none of `ranges` takes. */
export function omitWords(
  words: readonly Word[],
  ranges: readonly Pick<Amount, 'firstWord' | 'lastWord'>[],
): Word[] {
  return words.filter(
    (_, index) =>
      !ranges.some(({ firstWord, lastWord }) => index >= firstWord && index <= lastWord),
  );
}
