import { GIVEN_NAMES, SURNAMES } from '@alcorte/domain/merchants/personalNames';
import type { Language } from '@alcorte/domain/text';
import { distance } from 'fastest-levenshtein';
import { toPhoneticText } from '../../categories/phoneticText';
import { getLexicon } from '../lexicon/lexicon';

const KEYBOARD_ROWS = 'qwertyuiop asdfghjkl zxcvbnm';
/** Any other edit costs 1. */
const TRANSPOSITION_COST = 0.5;
const OMISSION_COST = 0.8;
const MIN_LENGTH_FOR_TWO_EDITS = 9;
const MIN_LENGTH_FOR_SUBJECT = 6;
/** From this length a word is unlikely to be one edit away from an unrelated word. */
const DISTINCTIVE_LENGTH = 7;
const SUBJECT_PREFIX =
  /(?:^| )(?:en|de|del|a|al|para|on|at|for|to)(?: (?:el|la|los|las|un|una|mis?|the|my|a))?$/;

const toPhoneticKey = (word: string) =>
  toPhoneticText(
    word
      .replace(/ll/g, 'y')
      .replace(/(?<!c)h/g, '')
      .replace(/g(?=[ei])/g, 'j')
      .replace(/qu?a/g, 'cua'),
  );

const findFirstDifference = (token: string, word: string) =>
  [...token].findIndex((letter, index) => letter !== word[index]);

function isAdjacentKeySlip(token: string, word: string): boolean {
  const index = findFirstDifference(token, word);
  return (
    Math.abs(
      KEYBOARD_ROWS.indexOf(token.charAt(index)) - KEYBOARD_ROWS.indexOf(word.charAt(index)),
    ) === 1
  );
}

function isTransposition(token: string, word: string): boolean {
  const index = findFirstDifference(token, word);
  return (
    word ===
    token.slice(0, index) + token.charAt(index + 1) + token.charAt(index) + token.slice(index + 2)
  );
}

/** Lower is more likely. Infinity means that `token` is not a misspelling of `word`. */
function getEditCost(token: string, word: string, isSubject: boolean): number {
  if (Math.abs(token.length - word.length) > 2) return Infinity;
  if (isTransposition(token, word)) return TRANSPOSITION_COST;
  const editCount = distance(token, word);
  if (editCount > 3) return Infinity;
  if (toPhoneticKey(token) === toPhoneticKey(word)) return 0;
  if (token[0] !== word[0] && token.length < DISTINCTIVE_LENGTH) return Infinity;
  if (editCount === 2 && token.length >= MIN_LENGTH_FOR_TWO_EDITS) return 2;
  if (editCount > 1) return Infinity;
  if (word.length > token.length)
    return word.length >= (isSubject ? 5 : 4) ? OMISSION_COST : Infinity;
  if (word.length < token.length) return word.length >= 4 ? 1 : Infinity;
  if (token.length >= DISTINCTIVE_LENGTH) return 1;
  return token.length >= (isSubject ? 6 : 4) && isAdjacentKeySlip(token, word) ? 1 : Infinity;
}

export function detectLanguage(tokens: readonly string[], fallback: Language): Language {
  const { words } = getLexicon();
  const countWords = (language: Language) =>
    tokens.filter((token) => words[language].has(token)).length;
  const spanishLead = countWords('es') - countWords('en');
  if (spanishLead === 0) return fallback;
  return spanishLead > 0 ? 'es' : 'en';
}

/**
 * Replaces each unknown token with the nearest known word. Where a subject is expected, a token
 * never becomes a short function word: "en pesas" must not be read as "en pesos" and then ignored.
 * `userWords` are extra candidates. `protectedWords` are left as they are.
 */
export function correctSpelling(
  tokens: readonly string[],
  language: Language,
  userWords: readonly string[],
  protectedWords: ReadonlySet<string>,
): string[] {
  const { meanings, words, contentWords, cueWords } = getLexicon();
  const isKnown = (token: string) =>
    userWords.includes(token) ||
    [
      meanings[language],
      words.es,
      words.en,
      contentWords,
      protectedWords,
      GIVEN_NAMES,
      SURNAMES,
    ].some((set) => set.has(token));

  function findNearestWord(token: string, isSubject: boolean): string | undefined {
    const languageWords = [...words[language]];
    const likelyWords = languageWords.filter((word) =>
      (isSubject ? contentWords : cueWords).has(word),
    );
    let nearest: { word: string; cost: number } | undefined;
    for (const word of [...likelyWords, ...userWords, ...languageWords, ...contentWords]) {
      const cost = getEditCost(token, word, isSubject);
      if (cost >= (nearest?.cost ?? Infinity)) continue;
      // Where no subject is expected, a short token such as "cabe" is not a typo of "cable".
      const isDoubtfulSubject =
        !isSubject && cost > TRANSPOSITION_COST && token.length < MIN_LENGTH_FOR_SUBJECT;
      if (isDoubtfulSubject && meanings[language].get(word)?.criterion) continue;
      const canNameSubject = contentWords.has(word) || userWords.includes(word) || word === 'total';
      if (
        !isSubject ||
        canNameSubject ||
        cost <= TRANSPOSITION_COST ||
        word.length >= DISTINCTIVE_LENGTH
      )
        nearest = { word, cost };
    }
    return nearest?.word;
  }

  return tokens.flatMap((token, index) => {
    if (token.length < 3 || /\d/.test(token) || isKnown(token)) return token;
    const isSubject =
      SUBJECT_PREFIX.test(tokens.slice(0, index).join(' ')) ||
      [tokens[index - 1], tokens[index + 1]].some(
        (neighbor = '') => meanings[language].get(neighbor)?.criterion,
      );
    return (
      findNearestWord(token, isSubject) ??
      (isSubject ? token : splitJoinedWords(token, words[language]))
    );
  });
}

/** Splits "mespasado" into two known words. */
function splitJoinedWords(token: string, vocabulary: ReadonlySet<string>): string[] {
  for (let index = 2; token.length >= DISTINCTIVE_LENGTH && index < token.length - 1; index++) {
    const parts = [token.slice(0, index), token.slice(index)];
    if (parts.every((part) => vocabulary.has(part))) return parts;
  }
  return [token];
}
