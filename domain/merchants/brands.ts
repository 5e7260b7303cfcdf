import type { SystemCategoryId } from '../categories';
import { groupBy } from '../lists';
import { fold } from '../text';
import { EATING_BRANDS } from './brands/eating';
import { MOVING_BRANDS } from './brands/moving';
import { SERVICE_BRANDS } from './brands/services';
import { SHOP_BRANDS } from './brands/shops';
import { entriesOf, wordsOf } from './words';

/** A chain or service whose branches and order codes all go under one name. */
export interface Brand {
  name: string;
  categoryId: SystemCategoryId;
  /** How statements print it, folded. */
  spellings: string[];
}

/**
 * Each entry of a list is `Name` or `Name = spelling | spelling`. Spaces are ignored, and a
 * spelling that ends in `*` also matches at the start of a longer word.
 */
export function listBrands(): Brand[] {
  const lists = { ...EATING_BRANDS, ...SHOP_BRANDS, ...MOVING_BRANDS, ...SERVICE_BRANDS };
  return (Object.keys(lists) as (keyof typeof lists)[]).flatMap((categoryId) =>
    entriesOf(lists[categoryId]).map((entry) => {
      const [name = '', ...others] = entry.split(/ [=|] /);
      return { name, categoryId, spellings: [wordsOf(fold(name)).join(' '), ...others] };
    }),
  );
}

/** Words that may stand before a brand: `REST VIPS` is Vips, but `REST LIVERPOOL` is no shop. */
const LEADS = new Map<string, SystemCategoryId | 'any'>([
  ...entriesOf(
    'the, tienda, tiendas, tda, tdas, grupo, suc, google, operadora, recarga, recibo',
  ).map((word) => [word, 'any'] as const),
  ...entriesOf('rest, restaurante, restaurantes, restaurant, cafe, caf, helados, pasteleria').map(
    (word) => [word, 'food'] as const,
  ),
  ['super', 'groceries'],
  ['supermercado', 'groceries'],
  ['gasol', 'fuel'],
  ['gasolinera', 'fuel'],
  ['bout', 'shopping'],
  ['hotel', 'travel'],
  ['seguros', 'insurance'],
]);

const BUCKET_LETTERS = 2;
/** From this length a spelling is safe to find at the start of a longer word. */
const FUSABLE_LENGTH = 8;
const FUSED_ENDING = /^(?:\d|mx|mex|com(?:mx|$)|online|store|app$)/;

interface Spelling {
  letters: string;
  /** The minimum prefix of `letters` that still matches a truncated descriptor. */
  minLength: number;
  isFusable: boolean;
  brand: Brand;
}

let buckets: Map<string, Spelling[]> | undefined;

function indexSpellings(): Map<string, Spelling[]> {
  const spellings = listBrands().flatMap((brand) =>
    brand.spellings.map((spelling) => {
      const letters = spelling.replace(/[ &*]/g, '');
      const lastWordLength = spelling.length - spelling.lastIndexOf(' ') - 1;
      return {
        letters,
        minLength: Math.max(10, letters.length - Math.min(5, lastWordLength - 2)),
        isFusable: letters.length >= FUSABLE_LENGTH || spelling.endsWith('*'),
        brand,
      };
    }),
  );
  spellings.sort((a, b) => b.letters.length - a.letters.length);
  return groupBy(spellings, ({ letters }) => letters.slice(0, BUCKET_LETTERS));
}

function endsWord(words: readonly string[], length: number): boolean {
  let end = 0;
  return words.some((word) => (end += word.replace(/&/g, '').length) === length);
}

function findLeadingBrand(words: readonly string[]): Brand | null {
  const text = words.join('').replace(/&/g, '');
  const candidates = (buckets ??= indexSpellings()).get(text.slice(0, BUCKET_LETTERS));
  const matchedEntry = candidates?.find(({ letters, minLength, isFusable }) =>
    text.startsWith(letters)
      ? isFusable ||
        endsWord(words, letters.length) ||
        (letters.length > 2 && FUSED_ENDING.test(text.slice(letters.length)))
      : text.length >= minLength && letters.startsWith(text),
  );
  return matchedEntry?.brand ?? null;
}

/** Only the start counts, since what follows is a place: `OXXO LIVERPOOL` is an Oxxo. */
export function findBrand(words: readonly string[]): Brand | null {
  const brand = findLeadingBrand(words);
  const lead = LEADS.get(words[0] ?? '');
  if (brand || !lead) return brand;
  const next = findLeadingBrand(words.slice(1));
  return lead === 'any' || next?.categoryId === lead ? next : null;
}
