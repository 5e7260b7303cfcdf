import { isWithin, monthOf, type Day } from '@alcorte/domain/day';
import { holdsDebt, type Account } from '@alcorte/domain/entities/account';
import type { Cue } from '../lexicon/lexicon';
import {
  createQuery,
  listCategoryIds,
  type AccountIntent,
  type Query,
  type StatusIntent,
} from '../query';
import { hasAnyCue, type Terms } from './terms';

const PAST_CUES: Cue[] = ['spent', 'paid', 'past', 'latest', 'earliest', 'refund'];
const FLOW_CUES: Cue[] = [
  'spend',
  'spent',
  'paid',
  'income',
  'send',
  'refund',
  'purchase',
  'transaction',
  'deductible',
  'smallPurchase',
];

function isRecurringQuestion(terms: Terms): boolean {
  const hasCue = (...cues: Cue[]) => hasAnyCue(terms, ...cues);
  const { subjects, periods } = terms;
  const asksWhatIsPaidMonthly =
    hasCue('pay') &&
    hasCue('perMonth') &&
    subjects.length === 0 &&
    !hasCue('howMuch', 'total', 'average');
  if (hasCue('recurring') || asksWhatIsPaidMonthly) return true;
  if (
    subjects.length === 0 ||
    hasCue(...PAST_CUES, 'income', 'obtain', 'average', 'share', 'deductible')
  )
    return false;
  if (hasCue('due'))
    return subjects
      .flat()
      .some(
        (criterion) => criterion.kind !== 'category' || criterion.categoryId === 'subscriptions',
      );
  if (
    periods.length > 0 ||
    (hasCue('total', 'versus', 'or') && !listCategoryIds(subjects).includes('subscriptions'))
  )
    return false;
  const isAllSubscriptions = subjects
    .flat()
    .every(
      (criterion) => criterion.kind === 'category' && criterion.categoryId === 'subscriptions',
    );
  return (
    isAllSubscriptions ||
    (hasCue('pay') && !hasCue('count', 'largest', 'smallest', 'list')) ||
    (hasCue('when') && hasCue('purchase'))
  );
}

function chooseAccountIntent(terms: Terms, accounts: readonly Account[]): AccountIntent | null {
  const hasCue = (...cues: Cue[]) => hasAnyCue(terms, ...cues);
  const namedAccounts = accounts.filter(({ id }) => terms.accountGroups.flat().includes(id));
  const isAboutCards =
    hasCue('byCard') || (namedAccounts.length > 0 && namedAccounts.every(holdsDebt));
  const hasAccount = terms.accountGroups.length > 0;
  const hasLongPeriod = terms.periods.some(({ unit }) => unit !== 'day');

  const asksForAssetsAndDebt =
    hasCue('debt') && hasCue('have') && hasCue('and', 'versus') && !hasAccount;
  if (hasCue('netWorth') || asksForAssetsAndDebt) return 'netWorth';
  if (hasCue('net') && !isAboutCards && (hasLongPeriod || !hasCue('balance', 'debt'))) return null;
  if (hasCue('closing') && !hasCue(...FLOW_CUES)) return hasCue('due', 'pay') ? 'due' : 'closing';
  if (
    hasCue('due') ||
    (hasCue('when', 'byDay') && hasCue('pay') && !hasCue(...PAST_CUES, 'income'))
  )
    return 'due';
  if (hasCue('creditLine') || (hasCue('limit') && !hasCue('spend'))) return 'credit';
  if (hasCue('debt') || (isAboutCards && hasCue('missing', 'remaining') && hasCue('pay')))
    return 'debt';
  if (isAboutCards && hasCue('available', 'remaining', 'spendable')) {
    return namedAccounts.some(({ type }) => type === 'credit') ? 'credit' : 'debt';
  }
  if (hasCue(...FLOW_CUES)) return null;
  if (
    isAboutCards &&
    hasCue('use', 'share') &&
    !hasLongPeriod &&
    !hasCue('count', 'when', 'latest', 'more')
  )
    return 'credit';
  if (hasCue('pay') && !hasCue(...PAST_CUES) && terms.subjects.length === 0) {
    return hasCue('have') || (isAboutCards && !hasLongPeriod) ? 'due' : null;
  }
  if (hasLongPeriod && !hasAccount) return null;
  const asksForBalance =
    hasCue('balance', 'available', 'have', 'remaining', 'spendable') ||
    (hasAccount && !hasCue(...PAST_CUES) && !hasLongPeriod);
  if (!asksForBalance || terms.subjects.length > 0) return null;
  return isAboutCards ? 'debt' : 'balance';
}

export function chooseStatusIntent(
  terms: Terms,
  accounts: readonly Account[],
): StatusIntent | null {
  const hasCue = (...cues: Cue[]) => hasAnyCue(terms, ...cues);
  const hasCategory = listCategoryIds(terms.subjects).length > 0;
  const hasAccount = terms.accountGroups.length > 0;

  if (hasCue('goal') || terms.goalIds.length > 0) return 'goal';
  if (hasCue('budget') || (hasCue('overspent', 'spendable') && !hasAccount)) return 'budget';
  if (
    !hasAccount &&
    !hasCue('income', 'net', 'exclude', 'past') &&
    !listCategoryIds(terms.subjects).includes('salary')
  ) {
    if (hasCategory && hasCue('remaining', 'limit', 'available')) return 'budget';
    if (hasCategory && hasCue('progress') && !hasCue('compare', 'versus')) return 'budget';
  }
  if (isRecurringQuestion(terms)) return 'recurring';
  if (hasCue('save') && hasCue('have') && !hasAccount && terms.periods.length === 0) return 'goal';
  return chooseAccountIntent(terms, accounts);
}

/** Whether the answer for `intent` takes every term of the question into account. */
function supportsTerms(intent: StatusIntent, terms: Terms, today: Day): boolean {
  const { periods, subjects, exclusions, bounds, accountGroups } = terms;
  if (exclusions.length > 0 || Object.keys(bounds).length > 0 || periods.length > 1) return false;
  if (
    hasAnyCue(
      terms,
      'compare',
      'average',
      'instalment',
      'deductible',
      'refund',
      'income',
      'byMonth',
      'byWeek',
    )
  )
    return false;
  const isCurrent = periods.every((period) => isWithin(today, period));

  switch (intent) {
    case 'budget':
      return (
        accountGroups.length === 0 &&
        periods.every(({ unit }) => unit === 'month') &&
        subjects.flat().every((criterion) => 'categoryId' in criterion)
      );
    case 'recurring':
      return periods.every(({ to }) => monthOf(to) >= monthOf(today));
    case 'due':
    case 'closing':
      return subjects.length === 0;
    case 'goal':
      return subjects.length === 0 && periods.every(({ from }) => from === today);
    default:
      return (
        subjects.length === 0 &&
        isCurrent &&
        !hasAnyCue(terms, 'paid', 'when', 'spend', 'byMerchant', 'earliest')
      );
  }
}

/** Null when the question has a term that the intent would ignore. */
export function buildStatusQuery(intent: StatusIntent, terms: Terms, today: Day): Query | null {
  if (!supportsTerms(intent, terms, today)) return null;
  const { periods, subjects, accountGroups, goalIds } = terms;
  // Cards are ranked by available credit only; their details show each limit and its use.
  const ranksAccounts =
    hasAnyCue(terms, 'more', 'less', 'largest', 'smallest') &&
    !hasAnyCue(terms, 'use', 'limit', 'share');
  const averageUnit = terms.cues.has('perMonth') ? 'month' : undefined;
  return createQuery({
    intent,
    flow: 'spending',
    periods,
    subjects,
    accountGroups,
    goalIds,
    averageUnit,
    dimension: ranksAccounts ? 'account' : undefined,
    ascending: hasAnyCue(terms, 'less', 'smallest'),
  });
}
