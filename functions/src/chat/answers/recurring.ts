import { monthsLater } from '@alcorte/domain/calendar/cycle';
import { addDays, type DayRange } from '@alcorte/domain/day';
import type { ChatDetail } from '@alcorte/domain/entities/chatMessage';
import { dataThrough } from '@alcorte/domain/ledger/coverage';
import { compare } from '@alcorte/domain/money';
import {
  isActiveCharge,
  listRecurringCharges,
  sumRecurringCosts,
  type RecurringCharge,
} from '@alcorte/domain/recurring/charges';
import { detectSeries, RECURRING_MONTHS } from '@alcorte/domain/recurring/series';
import { listCategoryIds, type Query } from '../query';
import { joinSentences, type Answer, type AnswerContext } from './context';
import { readRows, selectRows } from './selection';
import { answerTransactionQuery } from './transactions';
import { createRowDetail } from './links';
import { formatScope } from './wording';

const MAX_LISTED_CHARGES = 20;
const CADENCE_LABELS = {
  weekly: { es: 'Semanal', en: 'Weekly' },
  monthly: { es: 'Mensual', en: 'Monthly' },
  yearly: { es: 'Anual', en: 'Yearly' },
};

function createChargeDetail(charge: RecurringCharge, context: AnswerContext): ChatDetail {
  return {
    label: charge.name,
    value: context.formatAmount(charge.amount, charge.currency),
    note: `${CADENCE_LABELS[charge.cadence][context.language]} · ${context.translate('próximo', 'next')}: ${context.formatShortDate(charge.nextDate)}`,
    link: { route: 'Rows', title: charge.name, filter: { ids: charge.rows.map(({ id }) => id) } },
  };
}

function getLatestMonthOfData({ latestDay, today }: AnswerContext): DayRange {
  const to = latestDay ?? today;
  return { from: addDays(monthsLater(to, -1), 1), to };
}

/** "¿Cuánto pago de luz?" has no fixed charge behind it, so its last bill or its average answers. */
function answerVariableCharge(query: Query, context: AnswerContext): Promise<Answer> {
  if (listCategoryIds(query.subjects).includes('subscriptions')) {
    return answerTransactionQuery(
      { ...query, intent: 'list', periods: [getLatestMonthOfData(context)] },
      context,
    );
  }
  const isWholeCategory = query.subjects.flat().every(({ kind }) => kind === 'category');
  const intent = isWholeCategory || query.averageUnit ? 'average' : 'latest';
  return answerTransactionQuery({ ...query, intent, periods: [], averageUnit: 'month' }, context);
}

export async function answerRecurring(query: Query, context: AnswerContext): Promise<Answer> {
  const { source, today, translate, formatAmount, formatList } = context;
  const isOtherCategory = query.subjects.some(
    (subject) =>
      subject.every(({ kind }) => kind === 'category') &&
      !listCategoryIds([subject]).includes('subscriptions'),
  );
  if (isOtherCategory) return answerVariableCharge(query, context);

  const periods = [{ from: monthsLater(today, -RECURRING_MONTHS), to: today }];
  const [rows, answers, imports] = await Promise.all([
    readRows(periods, context),
    source.readRecords('recurring'),
    source.readRecords('imports'),
  ]);
  const selection = selectRows({ ...query, periods }, rows, context);
  const selectedRows = new Set(selection.rows);
  const isUnfiltered = query.subjects.length + query.accountGroups.length === 0;
  const allCharges = listRecurringCharges(detectSeries(rows, context), {
    ...context,
    answers,
    imports,
    dataThrough: dataThrough([rows], imports, today),
  });
  const charges = allCharges
    .filter((charge) => isActiveCharge(charge) && (isUnfiltered || selectedRows.has(charge.last)))
    .sort((a, b) => compare(b.yearlyCost, a.yearlyCost));
  if (charges.length === 0 && query.subjects.length > 0)
    return answerVariableCharge(query, context);
  if (charges.length === 0) {
    return {
      text: translate(
        'No encontré cargos recurrentes. Hacen falta tres cobros parecidos del mismo comercio.',
        'I found no recurring charges. It takes three similar charges from one merchant.',
      ),
    };
  }

  const recurringKeys = new Set(allCharges.map(({ merchantKey }) => merchantKey));
  const recentStart = getLatestMonthOfData(context).from;
  const newSubscriptionRows = selection.rows.filter(
    ({ categoryId, date, merchantKey }) =>
      categoryId === 'subscriptions' && date >= recentStart && !recurringKeys.has(merchantKey),
  );
  const costs = sumRecurringCosts(charges).map(({ monthly, yearly, currency }) =>
    translate(
      `${formatAmount(monthly, currency)} al mes (${formatAmount(yearly, currency)} al año)`,
      `${formatAmount(monthly, currency)} a month (${formatAmount(yearly, currency)} a year)`,
    ),
  );
  const plural = charges.length === 1 ? '' : 's';
  const claim = translate(
    `Tienes ${charges.length} cargo${plural} recurrente${plural}`,
    `You have ${charges.length} recurring charge${plural}`,
  );
  return {
    text: joinSentences(
      `${claim}${formatScope(selection, context)}: ${formatList(costs)}.`,
      newSubscriptionRows.length > 0 &&
        translate(
          'Al final van, sin sumar, las suscripciones recientes que aún no se repiten.',
          'Recent subscriptions that do not repeat yet are listed last and not added.',
        ),
    ),
    details: [
      ...charges.map((charge) => createChargeDetail(charge, context)),
      ...newSubscriptionRows.map((row) => createRowDetail(row, selection, context)),
    ].slice(0, MAX_LISTED_CHARGES),
    link: { route: 'Recurring' },
  };
}
