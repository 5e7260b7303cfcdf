import Fuse from 'fuse.js';
import { fold } from './text';

const WORD = /[a-z]{3,}/g;
/** Numbers and references are never corrected: 4821 is not a slip for 4812. */
const CORRECTABLE = /^\d?[a-z'’.-]{3,30}$/;
/** About one slip in three letters. */
const FUSE_OPTIONS = {
  threshold: 0.34,
  ignoreLocation: true,
  ignoreFieldNorm: true,
  includeScore: true,
};

/** Tests the item at `index` of one group. */
type IndexPredicate = (index: number) => boolean;

interface GroupIndex {
  texts: string[];
  joined: string;
}

/** One bit for each letter in the word. */
function lettersOf(word: string): number {
  let letters = 0;
  for (let at = 0; at < word.length; at++) letters |= 1 << (word.charCodeAt(at) - 97);
  return letters;
}

function countBits(bits: number): number {
  let count = 0;
  for (let left = bits; left !== 0; left &= left - 1) count++;
  return count;
}

/** Fuse is too slow for every word, so it sees those that start alike and share most letters. */
function plausibleWords(term: string, vocabulary: ReadonlyMap<string, number>): string[] {
  const wanted = lettersOf(term);
  const slips = Math.min(2, Math.floor(term.length / 4));
  const start = term.slice(0, 2);
  const words: string[] = [];
  vocabulary.forEach((letters, word) => {
    if (countBits(wanted & ~letters) > slips) return;
    if (start.includes(word.charAt(0)) || start.includes(word.charAt(1))) words.push(word);
  });
  return words;
}

/** Punctuation around a word is dropped, and `$1,234.50` becomes `1234.50`. */
function termsOf(query: string): string[] {
  return fold(query)
    .replace(/(\d),(?=\d{3})/g, '$1')
    .split(/\s+/)
    .map((term) => term.replace(/^["'“‘(¿¡$+−-]+|["'”’).,;:?!]+$/g, ''))
    .filter(Boolean);
}

/** Returns `term` with a space after each prefix that is a known word: `ubereats`, `uber eats`. */
function getSplitSpellings(term: string, vocabulary: ReadonlyMap<string, number>): string[] {
  return Array.from(term, (_, length) => term.slice(0, length))
    .filter((prefix) => vocabulary.has(prefix))
    .map((prefix) => `${prefix} ${term.slice(prefix.length)}`);
}

/**
 * `find` returns the items whose text contains every term of the query, ignoring case and accents.
 * A term that no item contains is replaced by its closest spellings. Each group's index is cached
 * by identity; `prepare` builds it in advance. `compileQuery` gives the same test as a predicate.
 */
export function createSearch<Item>(getText: (item: Item) => string) {
  const indexCache = new WeakMap<readonly Item[], GroupIndex>();
  const vocabulary = new Map<string, number>();

  function getIndex(group: readonly Item[]): GroupIndex {
    const cachedIndex = indexCache.get(group);
    if (cachedIndex) return cachedIndex;
    const texts = group.map((item) => fold(getText(item)));
    const index = { texts, joined: texts.join('\n') };
    for (const word of index.joined.match(WORD) ?? []) {
      if (!vocabulary.has(word)) vocabulary.set(word, lettersOf(word));
    }
    indexCache.set(group, index);
    return index;
  }

  function getSpellings(term: string, isPresent: (text: string) => boolean): string[] {
    if (!CORRECTABLE.test(term) || isPresent(term)) return [term];
    const splitSpellings = getSplitSpellings(term, vocabulary).filter(isPresent);
    if (splitSpellings.length > 0) return splitSpellings;

    const letters = term.replace(/[^a-z]/g, '');
    const results = new Fuse(plausibleWords(letters, vocabulary), FUSE_OPTIONS).search(letters);
    const bestResult = results.find(({ item }) => isPresent(item));
    if (!bestResult) return [];
    return results.filter(({ score }) => score === bestResult.score).map(({ item }) => item);
  }

  function createPredicate(group: readonly Item[], spellingsByTerm: string[][]): IndexPredicate {
    if (spellingsByTerm.length === 0) return () => true;
    const { texts, joined } = getIndex(group);
    // Nested closures are faster without a JIT than `every` and `some` on each item.
    return spellingsByTerm
      .map((spellings): IndexPredicate => {
        const predicates = spellings
          .filter((spelling) => joined.includes(spelling))
          .map(
            (spelling): IndexPredicate =>
              (index) =>
                (texts[index] ?? '').includes(spelling),
          );
        if (predicates.length === 0) return () => false;
        return predicates.reduce((a, b) => (index) => a(index) || b(index));
      })
      .reduce((a, b) => (index) => a(index) && b(index));
  }

  function compileQuery(groups: readonly (readonly Item[])[], query: string) {
    const isPresent = (text: string) =>
      groups.some((group) => getIndex(group).joined.includes(text));
    const spellingsByTerm = termsOf(query).map((term) => getSpellings(term, isPresent));
    return (group: readonly Item[]) => createPredicate(group, spellingsByTerm);
  }

  function findItems(groups: readonly (readonly Item[])[], query: string): Item[] {
    const getPredicate = compileQuery(groups, query);
    return groups.flatMap((group) => {
      const matchesQuery = getPredicate(group);
      return group.filter((_, index) => matchesQuery(index));
    });
  }

  return { find: findItems, compileQuery, prepare: getIndex };
}
