import { SYSTEM_CATEGORIES } from '@alcorte/domain/categories';
import { merchantOf } from '@alcorte/domain/merchant';
import { readDescriptor, type Descriptor } from '@alcorte/domain/merchants/descriptor';
import { isPositive, negate, type Money } from '@alcorte/domain/money';
import {
  indexHistory,
  isFallbackCategory,
  type ConfirmedRow,
  type History,
  type LearnedMatch,
} from './history';
import { matchMerchantKeywords } from './keywordScores';
import {
  categorizeCardCredit,
  categorizeCharge,
  categorizeDeposit,
  type BusinessMatcher,
} from './rules';
import { CONFIDENCE, type CategoryMatch } from './types';

export type { ConfirmedRow };

export interface Movement {
  description: string;
  amount: Money;
  accountType: 'debit' | 'credit';
}

interface Suggestion {
  categoryId: string;
  confidence: number;
  merchant: string;
}

export type Categorizer = (movement: Movement) => Suggestion;

interface CategorizerOptions {
  /** Adds the trained model. Only the server decides this, from the member's plan. */
  smart: boolean;
  history?: readonly ConfirmedRow[];
}

function applyRules(
  descriptor: Descriptor,
  { amount, accountType }: Movement,
  matchBusiness: BusinessMatcher,
): CategoryMatch {
  if (!isPositive(amount)) return categorizeCharge(descriptor, matchBusiness);
  return accountType === 'credit'
    ? categorizeCardCredit(descriptor, matchBusiness)
    : categorizeDeposit(descriptor, matchBusiness);
}

function applyHistory(
  history: History,
  row: { merchantKey: string; amount: Money; isTransfer: boolean },
  ruleMatch: CategoryMatch,
): LearnedMatch {
  const isSpecific =
    ruleMatch.confidence >= CONFIDENCE.reliable && !isFallbackCategory(ruleMatch.categoryId);
  if (row.isTransfer) {
    // One payee is paid for many purposes, so history is weak evidence and a stated concept wins.
    const payeeMatch = isSpecific ? null : history.matchMerchant(row.merchantKey, row.amount);
    return payeeMatch ? { ...payeeMatch, confidence: CONFIDENCE.medium } : ruleMatch;
  }
  const isRefund =
    isPositive(row.amount) && SYSTEM_CATEGORIES[ruleMatch.categoryId].kind === 'expense';
  const amount = isRefund ? negate(row.amount) : row.amount;
  const similarMatch = isSpecific ? null : history.matchSimilarMerchant(row.merchantKey, amount);
  return history.matchMerchant(row.merchantKey, amount) ?? similarMatch ?? ruleMatch;
}

export async function createCategorizer({
  smart,
  history = [],
}: CategorizerOptions): Promise<Categorizer> {
  const matchBusiness = smart
    ? (await import('./smartMatcher')).matchWithModel
    : matchMerchantKeywords;
  const indexedHistory = indexHistory(history);
  return (movement) => {
    const descriptor = readDescriptor(movement.description);
    const { name, key } = merchantOf(descriptor);
    const { categoryId, confidence } = applyHistory(
      indexedHistory,
      { merchantKey: key, amount: movement.amount, isTransfer: descriptor.transfer !== null },
      applyRules(descriptor, movement, matchBusiness),
    );
    return { categoryId, confidence: Number(confidence.toFixed(2)), merchant: name };
  };
}
