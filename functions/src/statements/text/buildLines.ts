import { maxBy } from '../numbers';
import { createLine, type Line, type Word } from './line';

const BASELINE_TOLERANCE = 0.36;
const MIN_BASELINE_TOLERANCE_POINTS = 3.05;
const TOUCHING_GAP = 0.1;
const NUMBER_FRAGMENT_GAP = 0.4;
const BROKEN_NUMBER = /^[+$-]*\d{1,3}(( ,|, ?)\d{3})*( \.|\. ?)\d\d-?$/;
const MAX_LETTER_SPACING = 0.72;
const MIN_SPACED_LETTERS = 3;
/** Captures what precedes the amount: any text before a `$`, a word, or another amount. */
const FUSED_AMOUNT =
  /^(.*[^+\-($](?=[+-]?\$)|.*\p{L}{3}|\$?[\d,]+\.\d\d)[+-]?\$?\d{1,3}(,\d{3})*\.\d\d-?$/u;
/** Several times what fits across a page. It bounds the work that a malformed file can cause. */
const MAX_LINE_WORDS = 300;
const CURRENCY_PREFIX = /^(us|usd|mx|mxn|ca|eur)$/i;

const joinWords = (first: Word, second: Word): Word => ({
  ...first,
  text: first.text + second.text,
  right: second.right,
});

/** Cuts a word at a character offset, assuming characters of equal width. */
export function splitWord(word: Word, offset: number): [Word, Word] {
  const x = word.left + ((word.right - word.left) * offset) / word.text.length;
  return [
    { ...word, text: word.text.slice(0, offset), right: x },
    { ...word, text: word.text.slice(offset), left: x },
  ];
}

/** OCR boxes are too imprecise to infer adjacency from them. */
function isOneWord(first: Word, second: Word, isRecognized: boolean): boolean {
  const gap = Math.abs(second.left - first.right) / second.size;
  if (gap > NUMBER_FRAGMENT_GAP || Math.abs(second.y - first.y) > 0.5) return false;
  if (gap < TOUCHING_GAP && !isRecognized) return !/\.\d\d$/.test(first.text);
  return /\d[.,]?$/.test(first.text) && BROKEN_NUMBER.test(`${first.text} ${second.text}`);
}

/** Drops words drawn twice in place, and joins the fragments of a word. */
function mergeFragments(words: Word[], isRecognized: boolean): Word[] {
  const merged: Word[] = [];
  for (const word of words) {
    const previous = merged.at(-1);
    if (previous?.text === word.text && word.left - previous.left < (word.right - word.left) * 0.4)
      continue;
    if (previous && isOneWord(previous, word, isRecognized)) {
      merged[merged.length - 1] = joinWords(previous, word);
    } else merged.push(word);
  }
  return merged;
}

/** Joins a run of single characters into words. A gap well above the narrowest is a space. */
function joinLetters(letters: Word[]): Word[] {
  const alphanumericCount = letters.filter(({ text }) => /[\p{L}\d]/u.test(text)).length;
  if (alphanumericCount < MIN_SPACED_LETTERS) return letters;
  const gaps = letters.map((letter, index) => letter.left - (letters[index - 1]?.right ?? -1e6));
  const narrowestGap = Math.min(...gaps);
  const words: Word[] = [];
  letters.forEach((letter, index) => {
    const isSpace = (gaps[index] ?? 0) > narrowestGap + letter.size * 0.2;
    const word = isSpace ? undefined : words.pop();
    words.push(word ? joinWords(word, letter) : letter);
  });
  return words;
}

function joinSpacedLetters(words: Word[], size: number): Word[] {
  const joinedWords: Word[] = [];
  let letters: Word[] = [];
  for (const word of words) {
    const previous = letters.at(-1);
    const isLetter = word.text.length === 1;
    if (previous && (!isLetter || word.left - previous.right > size * MAX_LETTER_SPACING)) {
      joinedWords.push(...joinLetters(letters));
      letters = [];
    }
    (isLetter ? letters : joinedWords).push(word);
  }
  return letters.length > 0 ? joinedWords.concat(joinLetters(letters)) : joinedWords;
}

function splitFusedAmounts(words: Word[]): Word[] {
  if (!words.some(({ text }) => text.includes('.') && FUSED_AMOUNT.test(text))) return words;
  return words.flatMap((word) => {
    const prefix = FUSED_AMOUNT.exec(word.text)?.[1];
    return prefix && !CURRENCY_PREFIX.test(prefix) ? splitWord(word, prefix.length) : [word];
  });
}

function groupByBaseline(words: readonly Word[]): Word[][] {
  const groups: Word[][] = [];
  let group: Word[] = [];
  let baseline = -Infinity;
  for (const word of [...words].sort((a, b) => a.y - b.y)) {
    const tolerance = Math.max(MIN_BASELINE_TOLERANCE_POINTS, word.size * BASELINE_TOLERANCE);
    // A superscript can start a group, which must not then end between two almost level words.
    const isLevelWithLast = word.y - (group.at(-1)?.y ?? -Infinity) < tolerance / 3;
    if (word.y - baseline > tolerance * (isLevelWithLast ? 2 : 1)) {
      groups.push((group = []));
      baseline = word.y;
    }
    group.push(word);
  }
  return groups;
}

/** A page's lines from top to bottom. `recognizedWords` are those that OCR adds to its text. */
export function buildLines(page: number, textWords: Word[], recognizedWords: Word[] = []): Line[] {
  const recognized = new Set(recognizedWords);
  return groupByBaseline(textWords.concat(recognizedWords)).map((group) => {
    group.sort((a, b) => a.left - b.left);
    const { y = 0, size = 0 } = maxBy(group, ({ text }) => text.length) ?? {};
    const isRecognized = recognized.size > 0 && group.some((word) => recognized.has(word));
    const words = joinSpacedLetters(mergeFragments(group, isRecognized), size);
    return createLine(splitFusedAmounts(words.slice(0, MAX_LINE_WORDS)), {
      page,
      y,
      size,
      isRecognized,
    });
  });
}
