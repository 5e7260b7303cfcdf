import type { SystemCategoryId } from '@alcorte/domain/categories';
import { listBrands } from '@alcorte/domain/merchants/brands';
import { entriesOf, wordsOf } from '@alcorte/domain/merchants/words';
import { fold } from '@alcorte/domain/text';
import { CONCEPT_KEYWORDS } from './concepts';
import { FOOD_KEYWORDS } from './food';
import { GROCERY_KEYWORDS } from './groceries';
import { HOME_KEYWORDS } from './home';
import { LEISURE_KEYWORDS } from './leisure';
import { MOBILITY_KEYWORDS } from './mobility';
import { NEUTRAL_KEYWORDS } from './neutral';
import { RETAIL_KEYWORDS } from './retail';
import type { KeywordKind, KeywordLists, KeywordTable } from './types';

export interface Keyword {
  words: string[];
  /** `words` joined without spaces. */
  letters: string;
  isStem: boolean;
  kind: KeywordKind;
  categoryId: SystemCategoryId;
}

function parseKeyword(entry: string, kind: KeywordKind, categoryId: SystemCategoryId): Keyword {
  const words = wordsOf(fold(entry));
  return { words, letters: words.join(''), isStem: entry.endsWith('*'), kind, categoryId };
}

function parseTable(table: KeywordTable): Keyword[] {
  return (Object.entries(table) as [SystemCategoryId, KeywordLists][]).flatMap(
    ([categoryId, lists]) =>
      (Object.entries(lists) as [KeywordKind, string][]).flatMap(([kind, list]) =>
        entriesOf(list).map((entry) => parseKeyword(entry, kind, categoryId)),
      ),
  );
}

function listBrandKeywords(): Keyword[] {
  return listBrands().flatMap(({ spellings, categoryId }) =>
    spellings.map((spelling) => parseKeyword(spelling, 'leading', categoryId)),
  );
}

export function listMerchantKeywords(): Keyword[] {
  const tables = [
    FOOD_KEYWORDS,
    GROCERY_KEYWORDS,
    MOBILITY_KEYWORDS,
    HOME_KEYWORDS,
    RETAIL_KEYWORDS,
    LEISURE_KEYWORDS,
    NEUTRAL_KEYWORDS,
  ];
  return [...listBrandKeywords(), ...tables.flatMap(parseTable)];
}

/** Omits hints and lesser chains, whose names are ordinary words in free text. */
export function listConceptKeywords(): Keyword[] {
  const concepts = parseTable(CONCEPT_KEYWORDS);
  const overridden = new Set(concepts.map(({ letters }) => letters));
  const trades = listMerchantKeywords().filter(
    ({ kind, letters }) => (kind === 'trade' || kind === 'qualifier') && !overridden.has(letters),
  );
  return [...concepts, ...trades, ...listBrandKeywords()];
}
