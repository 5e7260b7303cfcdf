import { groupBy } from '@alcorte/domain/lists';
import { isGenericMerchantKey } from '@alcorte/domain/merchant';
import { isPositive, type Money } from '@alcorte/domain/money';
import { CONFIDENCE } from './types';

export interface ConfirmedRow {
  merchantKey: string;
  amount: Money;
  categoryId: string;
}

export interface LearnedMatch {
  /** A system category or one of the user's own. */
  categoryId: string;
  confidence: number;
}

export interface History {
  /** The category that the user confirmed most often for this merchant. */
  matchMerchant(merchantKey: string, amount: Money): LearnedMatch | null;
  /** The same for merchants whose names start alike, such as another branch. */
  matchSimilarMerchant(merchantKey: string, amount: Money): LearnedMatch | null;
}

/** Fallback answers: confirming one unchanged says nothing about the merchant. */
const FALLBACK_CATEGORY_IDS = new Set(['other', 'sent', 'received']);
const MIN_AGREEMENT = 0.75;
const STEM_WORD_COUNT = 2;

const addDirection = (key: string, amount: Money) => `${isPositive(amount) ? '+' : '-'}${key}`;

/** The first words of `merchantKey` that are not articles or initials. */
function getStem(merchantKey: string): string {
  const words = merchantKey.split(' ').filter((word) => word.length > 3);
  return words.length < STEM_WORD_COUNT ? merchantKey : words.slice(0, STEM_WORD_COUNT).join(' ');
}

function findMajority(rows: readonly ConfirmedRow[] = []): LearnedMatch | null {
  const [best] = [...groupBy(rows, (row) => row.categoryId)].sort(
    (a, b) => b[1].length - a[1].length,
  );
  if (!best) return null;
  const [categoryId, votes] = best;
  const isConsistent = votes.length / rows.length >= MIN_AGREEMENT;
  return { categoryId, confidence: isConsistent ? CONFIDENCE.certain : CONFIDENCE.medium };
}

export function indexHistory(confirmedRows: readonly ConfirmedRow[]): History {
  const rows = confirmedRows.filter(
    (row) => !FALLBACK_CATEGORY_IDS.has(row.categoryId) && !isGenericMerchantKey(row.merchantKey),
  );
  const rowsByKey = groupBy(rows, (row) => addDirection(row.merchantKey, row.amount));
  const rowsByStem = groupBy(rows, (row) => addDirection(getStem(row.merchantKey), row.amount));
  return {
    matchMerchant: (key, amount) => findMajority(rowsByKey.get(addDirection(key, amount))),
    matchSimilarMerchant(key, amount) {
      const match = findMajority(rowsByStem.get(addDirection(getStem(key), amount)));
      return match && { ...match, confidence: CONFIDENCE.medium };
    },
  };
}

export const isFallbackCategory = (categoryId: string): boolean =>
  FALLBACK_CATEGORY_IDS.has(categoryId);
