import { monthOf } from '@alcorte/domain/day';
import type { Cue } from '../lexicon/lexicon';
import type { AverageUnit, Dimension, Query, TransactionIntent } from '../query';
import { hasAnyCue, type Terms } from './terms';

type Operation = { intent: TransactionIntent } & Pick<
  Query,
  'dimension' | 'averageUnit' | 'ascending'
>;

function chooseDimension(terms: Terms): Dimension | undefined {
  const has = (...cues: Cue[]) => hasAnyCue(terms, ...cues);
  const isRanked = has('more', 'less', 'largest', 'smallest');
  const defaultDimension = terms.subjects.length > 0 ? 'merchant' : 'category';
  if (has('byMonth')) return 'month';
  if (has('byWeek')) return 'week';
  if (has('byDay') && isRanked && !has('purchase')) return 'day';
  if (has('when') && has('more', 'less')) return 'day';
  if (has('byAccount', 'byCard')) return 'account';
  if (has('largest', 'smallest', 'latest') && has('purchase')) return undefined;
  if (has('byMerchant')) return 'merchant';
  if (has('byCategory')) return has('perMonth') && !isRanked ? 'month' : defaultDimension;
  if (has('where')) return isRanked && !has('income') ? 'merchant' : defaultDimension;
  return undefined;
}

function chooseAverageUnit(terms: Terms): AverageUnit | undefined {
  const has = (...cues: Cue[]) => hasAnyCue(terms, ...cues);
  const isWithinOneMonth = terms.periods.some(({ from, to }) => monthOf(from) === monthOf(to));
  if (has('perDay')) return 'day';
  if (has('perWeek')) return 'week';
  if (has('perMonth')) return isWithinOneMonth ? undefined : 'month';
  if (has('perPurchase')) return 'transaction';
  if (!has('average')) return undefined;
  if (has('purchase', 'transaction') || terms.subjects.some(({ length }) => length > 1))
    return 'transaction';
  if (!isWithinOneMonth) return 'month';
  return terms.subjects.length > 0 ? 'transaction' : 'day';
}

function chooseSingleOperation(terms: Terms): Operation | null {
  const has = (...cues: Cue[]) => hasAnyCue(terms, ...cues);
  const ascending = has('less', 'smallest');
  const dimension = chooseDimension(terms);
  const averageUnit = chooseAverageUnit(terms);

  if (dimension)
    return has('average', 'count', 'latest') ? null : { intent: 'breakdown', dimension, ascending };
  if (has('largest', 'smallest'))
    return has('average', 'latest', 'count') ? null : { intent: 'ranking', ascending };
  if (has('more', 'less')) {
    if (has('count', 'average', 'howMuch')) return null;
    if (has('purchase', 'transaction')) return { intent: 'ranking', ascending };
    return {
      intent: 'breakdown',
      dimension: terms.subjects.length > 0 ? 'merchant' : 'category',
      ascending,
    };
  }
  if (has('share'))
    return terms.subjects.length + terms.accountGroups.length > 0 ? { intent: 'share' } : null;
  if (averageUnit) return has('count', 'latest') ? null : { intent: 'average', averageUnit };
  if (has('earliest')) return { intent: 'earliest' };
  if (has('latest', 'when', 'byDay')) return { intent: 'latest' };
  if (has('count')) return { intent: 'count' };
  if (has('howMuch', 'total')) return { intent: 'total' };
  const hasBounds = Object.keys(terms.bounds).length > 0;
  return { intent: hasBounds || has('list', 'purchase', 'transaction') ? 'list' : 'total' };
}

/** Null when the question combines operations that no single answer covers. */
export function chooseOperation(terms: Terms): Operation | null {
  const has = (...cues: Cue[]) => hasAnyCue(terms, ...cues);
  const sideListCount = [terms.periods, terms.subjects, terms.accountGroups].filter(
    ({ length }) => length > 1,
  ).length;
  // "¿En qué gasté más en octubre y noviembre?" ranks the rows of both months together.
  const ranksAcrossSides =
    has('and') &&
    (has('largest', 'smallest') ||
      (terms.periods.length > 1 && chooseDimension(terms) !== undefined));
  const isComparison =
    has('compare', 'versus') ||
    (has('more', 'less', 'largest', 'smallest') && sideListCount > 0 && !ranksAcrossSides) ||
    (has('more', 'less') && terms.startsWithBaseline);

  if (isComparison) {
    const needsDimension =
      chooseDimension(terms) !== undefined && !has('or') && terms.subjects.length < 2;
    const isUnsupported =
      needsDimension || sideListCount > 1 || has('average', 'count', 'perDay', 'perWeek', 'latest');
    return isUnsupported ? null : { intent: 'comparison' };
  }
  const operation = chooseSingleOperation(terms);
  const usesLimit = ['ranking', 'breakdown', 'latest', 'earliest', 'list'].includes(
    operation?.intent ?? '',
  );
  if (terms.limit !== undefined && !usesLimit) return null;
  return terms.periods.length > 1 && operation?.intent === 'average' ? null : operation;
}
