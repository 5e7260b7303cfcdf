import type { SystemCategoryId } from '@alcorte/domain/categories';
import { groupBy } from '@alcorte/domain/lists';
import { wordSet } from '@alcorte/domain/merchants/words';
import { listConceptKeywords, listMerchantKeywords } from './keywords';
import { createKeywordSearch, type KeywordHit, type KeywordSearch } from './keywordSearch';
import { isPersonalName, splitDoctorTitle } from './soleTraders';
import type { CategoryMatch } from './types';

const WEIGHTS = { qualifier: 12, trade: 8, hint: 3.6 };
/** A long name is distinctive. A short one may be an ordinary word, so a trade outweighs it. */
const LEADING_WEIGHTS = { long: 9, short: 5.7 };
/** After the start, a name may be the location: a street or a shopping centre. */
const DISPLACED_WEIGHTS = { long: 5.5, short: 3.4 };
const LONG_NAME_LENGTH = 9;
const MIN_DISPLACED_LENGTH = 6;
/** Spanish puts the trade first and the branch's location last, so later words weigh less. */
const POSITION_FACTORS = [1, 0.87, 0.84];
const MIN_POSITION_FACTOR = 0.8;
/** The share of its weight that a category's second word adds. */
const SUPPORT_FACTOR = 0.15;
const MIN_SCORE = 2.6;
/** People type whole words, so a short fused or truncated match in a concept is accidental. */
const MIN_CONCEPT_QUALITY = 0.9;
const MAX_CONFIDENCE = 0.95;

/** Words that may precede a name without displacing it from the start. */
const FILLER_WORDS = wordSet(`
  el la los las the mi de del y grupo gpo operadora oper op comercializadora comercial distribuidora
  dist corporativo corporacion corp cia compania tienda tiendas tda suc www app pago pagos google
  taquilla boletos agencia`);

function weighHit({ keyword, wordIndex, quality }: KeywordHit, nameIndex: number): number {
  const position = Math.max(0, wordIndex - nameIndex);
  const factor = quality * (POSITION_FACTORS[position] ?? MIN_POSITION_FACTOR);
  if (keyword.kind !== 'leading') return WEIGHTS[keyword.kind] * factor;
  const { length } = keyword.letters;
  if (position > 0 && length < MIN_DISPLACED_LENGTH) return 0;
  const weights = position > 0 ? DISPLACED_WEIGHTS : LEADING_WEIGHTS;
  return (length >= LONG_NAME_LENGTH ? weights.long : weights.short) * factor;
}

function scoreHits(hits: readonly KeywordHit[], nameIndex: number): number {
  const [best, ...others] = hits
    .map((hit) => ({ wordIndex: hit.wordIndex, weight: weighHit(hit, nameIndex) }))
    .sort((a, b) => b.weight - a.weight);
  const support = others.find(({ wordIndex }) => wordIndex !== best?.wordIndex);
  return (best?.weight ?? 0) + SUPPORT_FACTOR * (support?.weight ?? 0);
}

/** Rises with the best score, and falls as the runner-up's score approaches it. */
function estimateConfidence(score: number, runnerUpScore: number): number {
  const strength = Math.min(MAX_CONFIDENCE, 0.3 + 0.085 * score);
  return strength - 0.25 * (runnerUpScore / score) ** 3;
}

/** A lone zero beside a letter is OCR's reading of the letter O. */
const MISREAD_LETTER_O = /(?<=[a-z])0(?!\d)|(?<!\d)0(?=[a-z])/g;

/** Contractions that are not a prefix of their word. */
const CONTRACTIONS = new Map([
  ['pza', 'plaza'],
  ['ctro', 'centro'],
  ['nal', 'nacional'],
  ['gral', 'general'],
  ['mpal', 'municipal'],
  ['sn', 'san'],
  ['sta', 'santa'],
]);

function tokenizeWord(word: string): string[] {
  const fullWord = CONTRACTIONS.get(word);
  if (fullWord) return [fullWord];
  return (word.replace(MISREAD_LETTER_O, 'o').match(/\d+|\D+/g) ?? []).flatMap(splitDoctorTitle);
}

function matchKeywords(search: KeywordSearch, words: readonly string[]): CategoryMatch | null {
  const tokens = words.flatMap(tokenizeWord);
  const nameIndex = tokens.findIndex((token) => !FILLER_WORDS.has(token) && !/^\d/.test(token));
  const hitsByCategory = groupBy(search(tokens), (hit): SystemCategoryId => hit.keyword.categoryId);
  hitsByCategory.delete('other');
  const [best, runnerUp] = [...hitsByCategory]
    .map(([categoryId, hits]) => ({ categoryId, score: scoreHits(hits, Math.max(0, nameIndex)) }))
    .sort((a, b) => b.score - a.score);
  if (!best || best.score < MIN_SCORE) return null;
  return {
    categoryId: best.categoryId,
    confidence: estimateConfidence(best.score, runnerUp?.score ?? 0),
  };
}

// Built on first use, so that functions that never categorise start faster.
let merchantSearch: KeywordSearch | undefined;
let conceptSearch: KeywordSearch | undefined;

export function matchMerchantKeywords(words: readonly string[]): CategoryMatch | null {
  if (isPersonalName(words)) return null;
  merchantSearch ??= createKeywordSearch(listMerchantKeywords());
  return matchKeywords(merchantSearch, words);
}

export function matchConceptKeywords(words: readonly string[]): CategoryMatch | null {
  conceptSearch ??= createKeywordSearch(listConceptKeywords(), MIN_CONCEPT_QUALITY);
  return matchKeywords(conceptSearch, words);
}
