import { groupBy } from '@alcorte/domain/lists';
import { GIVEN_NAMES, SURNAMES } from '@alcorte/domain/merchants/personalNames';
import { PARTICLES, wordSet } from '@alcorte/domain/merchants/words';
import type { Keyword } from './keywords';

export interface KeywordHit {
  keyword: Keyword;
  /** Offsets in the words joined without spaces. */
  start: number;
  end: number;
  wordIndex: number;
  /** 1 for whole words; lower for a fused or truncated spelling. */
  quality: number;
}

export type KeywordSearch = (words: readonly string[]) => KeywordHit[];

interface JoinedText {
  words: readonly string[];
  letters: string;
  /** The offsets at which a word starts or ends. */
  boundaries: Set<number>;
}

type Span = Pick<KeywordHit, 'end' | 'quality'>;

const BUCKET_KEY_LENGTH = 2;
const MIN_ABBREVIATION_LENGTH = 3;
const MIN_ABBREVIATED_PHRASE_LENGTH = 9;
const FUSED_ARTICLE = /^(?:el|la|los|las|mi|mr|the|don)$/;
const MIN_STEM_LENGTH = 5;
const DERIVED_SUFFIX = /(?:eria|it[ao]|isim[ao]|azo|landia|[ao]mania)s?$/;
const PLURAL_SUFFIXES = ['', 's', 'es'];

/** Complete words that are also prefixes of a keyword, so never a truncation of it. */
const COMPLETE_WORDS = wordSet(`
  centro central plaza casa grupo servi servicios comercial inter nacional estado mexico mexican santa
  super mini auto multi punto linea libre campo porta puerta puerto villa monte costa valle norte
  parque torre real gran grande nueva nuevo buena bella blanca blanco verde azul negra primer prima
  corte cuota cuenta banco carta tarjeta pago compra venta mensual mensualidad semana fondo para
  contra entre sobre gasto gastos material sistema control registro comision deposito opera trans
  acceso balance cancel perfil periodo service tabla vale`);

const isCompleteWord = (word: string) =>
  COMPLETE_WORDS.has(word) || GIVEN_NAMES.has(word) || SURNAMES.has(word);

function findWordEnd(text: JoinedText, offset: number): number {
  let end = offset;
  while (!text.boundaries.has(end)) end++;
  return end;
}

/** Matches a keyword whose letters all occur at `start`, inside `word` or from it onwards. */
function matchComplete(
  text: JoinedText,
  start: number,
  word: string,
  keyword: Keyword,
): Span | null {
  const { length } = keyword.letters;
  const end = start + length;
  const wordEnd = findWordEnd(text, end);
  const suffix = text.letters.slice(end, wordEnd);
  const startsWord = text.boundaries.has(start);
  const isLeading = keyword.kind === 'leading';
  if (startsWord && suffix === '') return { end, quality: 1 };

  const crossesWords = findWordEnd(text, start + 1) < end;
  if (crossesWords ? keyword.words.length === 1 || !startsWord : isCompleteWord(word)) return null;
  const endsWord = PLURAL_SUFFIXES.includes(suffix) && length > 2;
  if (startsWord && (keyword.isStem || (endsWord && !isLeading))) return { end, quality: 1 };
  if (isLeading)
    return startsWord && length >= 6 ? { end, quality: length >= 8 ? 0.8 : 0.55 } : null;
  if (length >= 7) return { end, quality: 0.9 };
  const isAtEdge = startsWord || endsWord || FUSED_ARTICLE.test(text.letters.slice(0, start));
  if (length >= 5) return { end, quality: isAtEdge ? 0.75 : 0.5 };
  return length === 4 && isAtEdge && word.length >= 7 ? { end, quality: 0.5 } : null;
}

/** Matches a keyword that an acquirer abbreviated or that the descriptor's width cut short. */
function matchTruncated(
  text: JoinedText,
  start: number,
  word: string,
  keyword: Keyword,
): Span | null {
  const remainder = text.letters.slice(start);
  const endsText = keyword.letters.startsWith(remainder);
  const prefix = endsText ? remainder : word;
  const end = start + prefix.length;
  if (keyword.kind === 'leading' || keyword.words.length > 1) {
    const firstWordLength = keyword.words.length > 1 ? (keyword.words[0] ?? '').length : 0;
    return endsText && prefix.length >= Math.max(10, firstWordLength + 3)
      ? { end, quality: 0.9 }
      : null;
  }
  if (prefix.length < 4 || keyword.kind === 'hint' || isCompleteWord(prefix)) return null;
  return { end, quality: prefix.length >= 6 ? 0.9 : prefix.length === 5 ? 0.6 : 0.4 };
}

/** Matches a phrase with abbreviated words or omitted particles: `COC ECONOMICA`, `PLAZA COBRO`. */
function matchAbbreviatedPhrase(
  words: readonly string[],
  start: number,
  keyword: Keyword,
): Span | null {
  const expectedWords = keyword.words.filter((word) => !PARTICLES.has(word));
  if (expectedWords.length < 2) return null;
  let length = 0;
  for (const word of words) {
    length += word.length;
    if (PARTICLES.has(word)) continue;
    if (!isAbbreviationOf(word, expectedWords.shift() ?? '')) return null;
    if (expectedWords.length === 0) break;
  }
  const isMatch = expectedWords.length === 0 && length >= MIN_ABBREVIATED_PHRASE_LENGTH;
  return isMatch ? { end: start + length, quality: 0.9 } : null;
}

function isAbbreviationOf(word: string, fullWord: string): boolean {
  if (word === fullWord) return true;
  return (
    word.length >= MIN_ABBREVIATION_LENGTH && fullWord.startsWith(word) && !isCompleteWord(word)
  );
}

/** Matches a word derived from a trade word: `TLAYUDERIA` from `tlayuda`. */
function matchDerivedWord(start: number, word: string, keyword: Keyword): Span | null {
  if (keyword.kind !== 'trade' || !word.startsWith(keyword.letters.slice(0, -1))) return null;
  const stem = keyword.letters.replace(/[aeo]$/, '');
  const isDerived = stem.length >= MIN_STEM_LENGTH && word.replace(DERIVED_SUFFIX, '') === stem;
  return isDerived && word !== stem ? { end: start + word.length, quality: 0.7 } : null;
}

function matchKeyword(
  text: JoinedText,
  start: number,
  wordIndex: number,
  keyword: Keyword,
): Span | null {
  const word = text.words[wordIndex] ?? '';
  if (text.letters.startsWith(keyword.letters, start)) {
    return matchComplete(text, start, word, keyword);
  }
  if (!text.boundaries.has(start)) return null;
  if (!keyword.letters.startsWith(word)) return matchDerivedWord(start, word, keyword);
  return (
    matchTruncated(text, start, word, keyword) ??
    matchAbbreviatedPhrase(text.words.slice(wordIndex), start, keyword)
  );
}

/** `gas lp` hides `gas`, and the whole word `papel` hides the truncation of `papeleria`. */
function isHiddenBy(hit: KeywordHit, other: KeywordHit): boolean {
  if (other.start > hit.start || other.end < hit.end) return false;
  const isLonger = other.end - other.start > hit.end - hit.start;
  return isLonger ? other.quality >= Math.min(hit.quality, 0.8) : other.quality > hit.quality;
}

export function createKeywordSearch(keywords: readonly Keyword[], minQuality = 0): KeywordSearch {
  const buckets = groupBy(keywords, ({ letters }) => letters.slice(0, BUCKET_KEY_LENGTH));
  return (words) => {
    const text: JoinedText = { words, letters: '', boundaries: new Set([0]) };
    for (const word of words) {
      text.letters += word;
      text.boundaries.add(text.letters.length);
    }
    const hits: KeywordHit[] = [];
    let wordIndex = -1;
    for (let start = 0; start < text.letters.length; start++) {
      if (text.boundaries.has(start)) wordIndex++;
      for (const keyword of buckets.get(text.letters.slice(start, start + BUCKET_KEY_LENGTH)) ??
        []) {
        const span = matchKeyword(text, start, wordIndex, keyword);
        if (span && span.quality >= minQuality) hits.push({ keyword, start, wordIndex, ...span });
      }
    }
    return hits.filter((hit) => !hits.some((other) => isHiddenBy(hit, other)));
  };
}
