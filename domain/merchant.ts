import { capitalize, fold } from './text';

export interface Merchant {
  /** What lists show. */
  name: string;
  /** What rules, search and recurring detection compare. A name has its descriptor's key. */
  key: string;
}

const MAX_LENGTH = 80;
const NOISE = /^[a-z .]{2,12}\* ?|\brfc\b.*|\S*\d\S*/g;

export function normalizeMerchant(text: string): Merchant {
  const folded = fold(text);
  const words = folded.replace(NOISE, ' ').match(/[a-z]+/g) ?? [folded.trim()];
  const name = words.map(capitalize).join(' ').slice(0, MAX_LENGTH);
  return { name, key: name.toLowerCase() };
}
