import { monthOf } from '@alcorte/domain/day';
import type { Cue } from '../lexicon/lexicon';
import type { AverageUnit, Dimension, Query, TransactionIntent } from '../query';
import { hasAnyCue, type Terms } from './terms';

type Operation = { intent: TransactionIntent } & Pick<
  Query,
  'dimension' | 'averageUnit' | 'ascending'
>;

function chooseDimension(terms: Terms): Dimension | undefined {
  const hasCue = (...cues: Cue[]) => hasAnyCue(terms, ...cues);
  const isRanked = hasCue('more', 'less', 'largest', 'smallest');
  const defaultDimension = terms.subjects.length > 0 ? 'merchant' : 'category';
  if (hasCue('byMonth')) return 'month';
  if (hasCue('byWeek')) return 'week';
  if (hasCue('byDay') && isRanked && !hasCue('purchase')) return 'day';
  if (hasCue('when') && hasCue('more', 'less')) return 'day';
  if (hasCue('byAccount', 'byCard')) return 'account';
  if (hasCue('largest', 'smallest', 'latest') && hasCue('purchase')) return undefined;
  if (hasCue('byMerchant')) return 'merchant';
  if (hasCue('byCategory')) return hasCue('perMonth') && !isRanked ? 'month' : defaultDimension;
  if (hasCue('where')) return isRanked && !hasCue('income') ? 'merchant' : defaultDimension;
  return undefined;
}

function chooseAverageUnit(terms: Terms): AverageUnit | undefined {
  const hasCue = (...cues: Cue[]) => hasAnyCue(terms, ...cues);
  const isWithinOneMonth = terms.periods.some(({ from, to }) => monthOf(from) === monthOf(to));
  if (hasCue('perDay')) return 'day';
  if (hasCue('perWeek')) return 'week';
  if (hasCue('perMonth')) return isWithinOneMonth ? undefined : 'month';
  if (hasCue('perPurchase')) return 'transaction';
  if (!hasCue('average')) return undefined;
  if (hasCue('purchase', 'transaction') || terms.subjects.some(({ length }) => length > 1))
    return 'transaction';
  if (!isWithinOneMonth) return 'month';
  return terms.subjects.length > 0 ? 'transaction' : 'day';
}

function chooseSingleOperation(terms: Terms): Operation | null {
  const hasCue = (...cues: Cue[]) => hasAnyCue(terms, ...cues);
  const ascending = hasCue('less', 'smallest');
  const dimension = chooseDimension(terms);
  const averageUnit = chooseAverageUnit(terms);

  if (dimension)
    return hasCue('average', 'count', 'latest')
      ? null
      : { intent: 'breakdown', dimension, ascending };
  if (hasCue('largest', 'smallest'))
    return hasCue('average', 'latest', 'count') ? null : { intent: 'ranking', ascending };
  if (hasCue('more', 'less')) {
    if (hasCue('count', 'average', 'howMuch')) return null;
    if (hasCue('purchase', 'transaction')) return { intent: 'ranking', ascending };
    return {
      intent: 'breakdown',
      dimension: terms.subjects.length > 0 ? 'merchant' : 'category',
      ascending,
    };
  }
  if (hasCue('share'))
    return terms.subjects.length + terms.accountGroups.length > 0 ? { intent: 'share' } : null;
  if (averageUnit) return hasCue('count', 'latest') ? null : { intent: 'average', averageUnit };
  if (hasCue('earliest')) return { intent: 'earliest' };
  if (hasCue('latest', 'when', 'byDay')) return { intent: 'latest' };
  if (hasCue('count')) return { intent: 'count' };
  if (hasCue('howMuch', 'total')) return { intent: 'total' };
  const hasBounds = Object.keys(terms.bounds).length > 0;
  return { intent: hasBounds || hasCue('list', 'purchase', 'transaction') ? 'list' : 'total' };
}

/** Null when the question combines operations that no single answer covers. */
export function chooseOperation(terms: Terms): Operation | null {
  const hasCue = (...cues: Cue[]) => hasAnyCue(terms, ...cues);
  const sideListCount = [terms.periods, terms.subjects, terms.accountGroups].filter(
    ({ length }) => length > 1,
  ).length;
  // "¿En qué gasté más en octubre y noviembre?" ranks the rows of both months together.
  const ranksAcrossSides =
    hasCue('and') &&
    (hasCue('largest', 'smallest') ||
      (terms.periods.length > 1 && chooseDimension(terms) !== undefined));
  const isComparison =
    hasCue('compare', 'versus') ||
    (hasCue('more', 'less', 'largest', 'smallest') && sideListCount > 0 && !ranksAcrossSides) ||
    (hasCue('more', 'less') && terms.startsWithBaseline);

  if (isComparison) {
    const needsDimension =
      chooseDimension(terms) !== undefined && !hasCue('or') && terms.subjects.length < 2;
    const isUnsupported =
      needsDimension ||
      sideListCount > 1 ||
      hasCue('average', 'count', 'perDay', 'perWeek', 'latest');
    return isUnsupported ? null : { intent: 'comparison' };
  }
  const operation = chooseSingleOperation(terms);
  const usesLimit = ['ranking', 'breakdown', 'latest', 'earliest', 'list'].includes(
    operation?.intent ?? '',
  );
  if (terms.limit !== undefined && !usesLimit) return null;
  return terms.periods.length > 1 && operation?.intent === 'average' ? null : operation;
}
