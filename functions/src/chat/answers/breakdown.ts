import { nameOfCategory } from '@alcorte/domain/categories';
import type { Transaction } from '@alcorte/domain/entities/transaction';
import { groupBy } from '@alcorte/domain/lists';
import { compare, ratio } from '@alcorte/domain/money';
import { getUnitPeriod } from '../parsing/calendarUnits';
import type { Dimension } from '../query';
import { formatPercent, joinSentences, type Answer, type AnswerContext } from './context';
import { narrowSelection, type Selection } from './selection';
import { getMerchantName } from './subjects';
import { createAnswerLink, createTotalDetail } from './links';
import { formatAccountNames, formatPeriodLabel, formatTotalSentence } from './wording';

const DIMENSIONS = {
  category: { es: 'La categoría', en: 'category', defaultLimit: 8 },
  merchant: { es: 'El comercio', en: 'merchant', defaultLimit: 5 },
  account: { es: 'La cuenta', en: 'account', defaultLimit: 8 },
  day: { es: 'El día', en: 'day', defaultLimit: 3 },
  week: { es: 'La semana', en: 'week', defaultLimit: 5 },
  month: { es: 'El mes', en: 'month', defaultLimit: 12 },
} satisfies Record<Dimension, object>;

function getGroupKey(row: Transaction, dimension: Dimension): string {
  if (dimension === 'category') return row.categoryId;
  if (dimension === 'account') return row.accountId;
  return dimension === 'merchant' ? getMerchantName(row) : getUnitPeriod(dimension, row.date).from;
}

function formatGroupLabel(key: string, dimension: Dimension, context: AnswerContext): string {
  if (dimension === 'category') return nameOfCategory(key, context.categories, context.language);
  if (dimension === 'account') return formatAccountNames([key], context);
  return dimension === 'merchant' ? key : formatPeriodLabel(getUnitPeriod(dimension, key), context);
}

/** Largest total first. */
export function groupSelection(selection: Selection, dimension: Dimension, context: AnswerContext) {
  return [...groupBy(selection.rows, (row) => getGroupKey(row, dimension))]
    .map(([key, rows]) => ({
      label: formatGroupLabel(key, dimension, context),
      selection: narrowSelection(selection, rows, context),
    }))
    .sort((a, b) => compare(b.selection.total, a.selection.total));
}

export function answerBreakdown(selection: Selection, context: AnswerContext): Answer {
  const { dimension = 'category', ascending, limit, subjects } = selection.query;

  function listGroups(groupDimension: Dimension) {
    const groups = groupSelection(selection, groupDimension, context);
    return ascending ? groups.reverse() : groups;
  }

  function formatLeader(groupDimension: Dimension): string | null {
    const [topGroup] = listGroups(groupDimension);
    if (!topGroup) return null;
    const { total, currency } = topGroup.selection;
    const figure = `${topGroup.label}: ${context.formatAmount(total, currency)} (${formatPercent(ratio(total, selection.total))})`;
    const { es, en } = DIMENSIONS[groupDimension];
    return context.translate(
      `${es} con ${ascending ? 'menor' : 'mayor'} monto fue ${figure}.`,
      `The ${ascending ? 'lowest' : 'top'} ${en} was ${figure}.`,
    );
  }

  // "¿Dónde gasté más?" can ask for a merchant or for a category.
  const addsCategory = dimension === 'merchant' && subjects.length === 0 && limit === undefined;
  return {
    text: joinSentences(
      formatTotalSentence(selection, context),
      formatLeader(dimension),
      addsCategory && formatLeader('category'),
    ),
    details: listGroups(dimension)
      .slice(0, limit ?? DIMENSIONS[dimension].defaultLimit)
      .map((group) => createTotalDetail(group.label, group.selection, context)),
    link: createAnswerLink(selection, context),
  };
}
