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

/**
 * Finds the items that hold every word of a query, whatever its accents or case. A word that is
 * nowhere stands for the nearest that are. Items come in groups, and each group is read once.
 */
export function createSearch<Item>(textOf: (item: Item) => string) {
  const indexes = new WeakMap<readonly Item[], GroupIndex>();
  const vocabulary = new Map<string, number>();

  function prepare(group: readonly Item[]): GroupIndex {
    const known = indexes.get(group);
    if (known) return known;
    const texts = group.map((item) => fold(textOf(item)));
    const index = { texts, joined: texts.join('\n') };
    for (const word of index.joined.match(WORD) ?? []) {
      if (!vocabulary.has(word)) vocabulary.set(word, lettersOf(word));
    }
    indexes.set(group, index);
    return index;
  }

  function spellingsOf(term: string, occurs: (text: string) => boolean): string[] {
    if (!CORRECTABLE.test(term) || occurs(term)) return [term];
    const letters = term.replace(/[^a-z]/g, '');
    const near = new Fuse(plausibleWords(letters, vocabulary), FUSE_OPTIONS).search(letters);
    const best = near.find(({ item }) => occurs(item));
    return best ? near.filter(({ score }) => score === best.score).map(({ item }) => item) : [];
  }

  function find(groups: readonly (readonly Item[])[], query: string): Item[] {
    const found: Item[] = [];
    const occurs = (text: string) => groups.some((group) => prepare(group).joined.includes(text));
    const wanted = termsOf(query).map((term) => spellingsOf(term, occurs));
    if (wanted.length === 0) return found.concat(...groups);

    for (const group of groups) {
      const { texts, joined } = prepare(group);
      const present = wanted.map((spellings) => spellings.filter((one) => joined.includes(one)));
      if (present.some((spellings) => spellings.length === 0)) continue;
      const holdsAll = matcherOf(present);
      group.forEach((item, at) => {
        if (holdsAll(texts[at] ?? '')) found.push(item);
      });
    }
    return found;
  }

  return { find, prepare };
}

/** Built once from closures, since loops inside the test of each row cost more than the test. */
function matcherOf(wanted: string[][]): (text: string) => boolean {
  return wanted
    .map((spellings) =>
      spellings
        .map((spelling) => (text: string) => text.includes(spelling))
        .reduce((a, b) => (text) => a(text) || b(text)),
    )
    .reduce((a, b) => (text) => a(text) && b(text));
}
