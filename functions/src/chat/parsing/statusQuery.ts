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
  const has = (...cues: Cue[]) => hasAnyCue(terms, ...cues);
  const { subjects, periods } = terms;
  const asksWhatIsPaidMonthly =
    has('pay') && has('perMonth') && subjects.length === 0 && !has('howMuch', 'total', 'average');
  if (has('recurring') || asksWhatIsPaidMonthly) return true;
  if (
    subjects.length === 0 ||
    has(...PAST_CUES, 'income', 'obtain', 'average', 'share', 'deductible')
  )
    return false;
  if (has('due'))
    return subjects
      .flat()
      .some(
        (criterion) => criterion.kind !== 'category' || criterion.categoryId === 'subscriptions',
      );
  if (
    periods.length > 0 ||
    (has('total', 'versus', 'or') && !listCategoryIds(subjects).includes('subscriptions'))
  )
    return false;
  const isAllSubscriptions = subjects
    .flat()
    .every(
      (criterion) => criterion.kind === 'category' && criterion.categoryId === 'subscriptions',
    );
  return (
    isAllSubscriptions ||
    (has('pay') && !has('count', 'largest', 'smallest', 'list')) ||
    (has('when') && has('purchase'))
  );
}

function chooseAccountIntent(terms: Terms, accounts: readonly Account[]): AccountIntent | null {
  const has = (...cues: Cue[]) => hasAnyCue(terms, ...cues);
  const namedAccounts = accounts.filter(({ id }) => terms.accountGroups.flat().includes(id));
  const isAboutCards =
    has('byCard') || (namedAccounts.length > 0 && namedAccounts.every(holdsDebt));
  const hasAccount = terms.accountGroups.length > 0;
  const hasLongPeriod = terms.periods.some(({ unit }) => unit !== 'day');

  const asksForAssetsAndDebt = has('debt') && has('have') && has('and', 'versus') && !hasAccount;
  if (has('netWorth') || asksForAssetsAndDebt) return 'netWorth';
  if (has('net') && !isAboutCards && (hasLongPeriod || !has('balance', 'debt'))) return null;
  if (has('closing') && !has(...FLOW_CUES)) return has('due', 'pay') ? 'due' : 'closing';
  if (has('due') || (has('when', 'byDay') && has('pay') && !has(...PAST_CUES, 'income')))
    return 'due';
  if (has('creditLine') || (has('limit') && !has('spend'))) return 'credit';
  if (has('debt') || (isAboutCards && has('missing', 'remaining') && has('pay'))) return 'debt';
  if (isAboutCards && has('available', 'remaining', 'spendable')) {
    return namedAccounts.some(({ type }) => type === 'credit') ? 'credit' : 'debt';
  }
  if (has(...FLOW_CUES)) return null;
  if (
    isAboutCards &&
    has('use', 'share') &&
    !hasLongPeriod &&
    !has('count', 'when', 'latest', 'more')
  )
    return 'credit';
  if (has('pay') && !has(...PAST_CUES) && terms.subjects.length === 0) {
    return has('have') || (isAboutCards && !hasLongPeriod) ? 'due' : null;
  }
  if (hasLongPeriod && !hasAccount) return null;
  const asksForBalance =
    has('balance', 'available', 'have', 'remaining', 'spendable') ||
    (hasAccount && !has(...PAST_CUES) && !hasLongPeriod);
  if (!asksForBalance || terms.subjects.length > 0) return null;
  return isAboutCards ? 'debt' : 'balance';
}

export function chooseStatusIntent(
  terms: Terms,
  accounts: readonly Account[],
): StatusIntent | null {
  const has = (...cues: Cue[]) => hasAnyCue(terms, ...cues);
  const hasCategory = listCategoryIds(terms.subjects).length > 0;
  const hasAccount = terms.accountGroups.length > 0;

  if (has('goal') || terms.goalIds.length > 0) return 'goal';
  if (has('budget') || (has('overspent', 'spendable') && !hasAccount)) return 'budget';
  if (
    !hasAccount &&
    !has('income', 'net', 'exclude', 'past') &&
    !listCategoryIds(terms.subjects).includes('salary')
  ) {
    if (hasCategory && has('remaining', 'limit', 'available')) return 'budget';
    if (hasCategory && has('progress') && !has('compare', 'versus')) return 'budget';
  }
  if (isRecurringQuestion(terms)) return 'recurring';
  if (has('save') && has('have') && !hasAccount && terms.periods.length === 0) return 'goal';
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
