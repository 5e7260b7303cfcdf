import { kindOfCategory } from '@alcorte/domain/categories';
import {
  SMALL_PURCHASE_CATEGORIES,
  SMALL_PURCHASE_MAX_AMOUNT,
} from '@alcorte/domain/insights/detectors/smallPurchases';
import type { Books, Flow } from '@alcorte/domain/ledger/totals';
import type { Cue } from '../lexicon/lexicon';
import { listCategoryIds, type Subject } from '../query';
import { hasAnyCue, type Terms } from './terms';

export const SPENDING_CUES: Cue[] = [
  'spend',
  'spent',
  'pay',
  'paid',
  'purchase',
  'deductible',
  'instalment',
];

const createCategorySubject = (categoryId: string): Subject => [{ kind: 'category', categoryId }];

const asksForIncome = (terms: Terms) =>
  terms.cues.has('income') ||
  (terms.cues.has('obtain') &&
    !hasAnyCue(terms, ...SPENDING_CUES, 'transaction', 'count', 'when') &&
    !(terms.cues.has('send') && !terms.cues.has('howMuch')));

/** Adds the category that a verb implies, as in "¿cuánto le pagué a la tarjeta?". */
export function addImpliedSubjects(terms: Terms, { accounts }: Books): Terms {
  const hasCue = (...cues: Cue[]) => hasAnyCue(terms, ...cues);
  const selectCategory = (categoryId: string) => ({
    ...terms,
    subjects: [createCategorySubject(categoryId)],
  });
  if (hasCue('smallPurchase')) {
    const subjects =
      terms.subjects.length > 0
        ? terms.subjects
        : [...SMALL_PURCHASE_CATEGORIES].map(createCategorySubject);
    return {
      ...terms,
      subjects,
      bounds: { maxAmount: SMALL_PURCHASE_MAX_AMOUNT, ...terms.bounds },
    };
  }
  if (terms.subjects.length > 0) {
    const isInterest = terms.subjects
      .flat()
      .every((criterion) => criterion.kind === 'topic' && criterion.categoryId === 'fees');
    return isInterest && asksForIncome(terms) ? selectCategory('interest') : terms;
  }

  const targetIds = terms.isPaidWithAccount ? [] : terms.accountGroups.flat();
  const targetTypes = accounts.filter(({ id }) => targetIds.includes(id)).map(({ type }) => type);
  if (hasCue('pay', 'paid', 'send') && targetTypes.includes('credit'))
    return selectCategory('card-payment');
  // A loan payment is a row of the account that pays it.
  if (hasCue('pay', 'paid', 'send') && targetTypes.includes('loan'))
    return { ...selectCategory('loans'), accountGroups: [] };
  if (!hasCue('send')) return terms;
  if (asksForIncome(terms)) return selectCategory('received');
  return selectCategory(targetTypes.length > 0 ? 'own-transfer' : 'sent');
}

/** Null when the verb and the categories contradict each other. Undefined means every flow. */
export function chooseFlow(terms: Terms, { categories }: Books): Flow | undefined | null {
  const { subjects } = terms;
  const [kind, otherKind] = new Set(
    listCategoryIds(subjects).map((id) => kindOfCategory(id, categories)),
  );
  if (otherKind) return null;
  if (terms.cues.has('refund')) return hasAnyCue(terms, 'spend', 'spent') ? null : 'refund';
  if (kind === 'transfer') return 'transfer';
  if (kind === 'income') return hasAnyCue(terms, 'spend', 'spent') ? null : 'income';
  // "¿Cuánto me llegó de luz?" asks about a bill.
  if (asksForIncome(terms) && kind === 'expense')
    return listCategoryIds(subjects).includes('utilities') ? 'spending' : null;
  if (asksForIncome(terms)) return 'income';
  const isAnyFlow = terms.cues.has('transaction') && !kind && !hasAnyCue(terms, ...SPENDING_CUES);
  return isAnyFlow ? undefined : 'spending';
}
