import { toMoney, type Money } from '@alcorte/domain/money';

/** Whole centavos. The reader tries many sums, and integers keep them exact and cheap. */
export type Cents = number;

export const centsToMoney = (cents: Cents): Money => toMoney(`${cents}e-2`);

export function sumBy<Item>(items: readonly Item[], getValue: (item: Item) => number): number {
  return items.reduce((total, item) => total + getValue(item), 0);
}

export function countBy<Item>(items: readonly Item[], predicate: (item: Item) => unknown): number {
  return sumBy(items, (item) => (predicate(item) ? 1 : 0));
}

/** The first item with the highest score. */
export function maxBy<Item>(
  items: Iterable<Item>,
  getScore: (item: Item) => number,
): Item | undefined {
  let best: Item | undefined;
  let bestScore = -Infinity;
  for (const item of items) {
    const score = getScore(item);
    if (score <= bestScore) continue;
    best = item;
    bestScore = score;
  }
  return best;
}
