import {
  budgetsProgress,
  planProgress,
  progressOf,
  type Progress,
} from '@alcorte/domain/budgets/progress';
import { nameOfCategory } from '@alcorte/domain/categories';
import { monthOf, rangeOfMonth, type Month } from '@alcorte/domain/day';
import type { ChatDetail } from '@alcorte/domain/entities/chatMessage';
import { totalsOf } from '@alcorte/domain/ledger/totals';
import { abs, HOME_CURRENCY, isNegative } from '@alcorte/domain/money';
import { capitalize } from '@alcorte/domain/text';
import { listCategoryIds, type Query } from '../query';
import { joinSentences, type Answer, type AnswerContext } from './context';
import { readRows, selectRows } from './selection';
import { createAnswerLink } from './links';
import { formatCoverageNote, formatOpening, formatTotalSentence } from './wording';

function formatRemaining(
  { remaining }: Progress,
  { translate, formatAmount }: AnswerContext,
): string {
  const amount = formatAmount(abs(remaining));
  return isNegative(remaining)
    ? translate(`te pasaste por ${amount}`, `you are ${amount} over`)
    : translate(`te quedan ${amount}`, `you have ${amount} left`);
}

/** The month that the query names, or else the latest one with budgets that has begun. */
function chooseMonth(
  { periods: [period] }: Query,
  budgets: readonly { month: Month }[],
  currentMonth: Month,
): Month {
  if (period) return monthOf(period.from);
  const months = budgets.map(({ month }) => month).filter((month) => month <= currentMonth);
  return months.sort().at(-1) ?? currentMonth;
}

export async function answerBudget(query: Query, context: AnswerContext): Promise<Answer> {
  const { source, translate, formatAmount, formatList } = context;
  const [budgets, sharedBudgets] = await Promise.all([
    source.readRecords('budgets'),
    // A paused family's totals are stale, so its budgets count as personal.
    context.isFamilyActive ? source.readRecords('sharedBudgets') : [],
  ]);
  const month = chooseMonth(query, [...budgets, ...sharedBudgets], monthOf(context.today));
  const range = rangeOfMonth(month);
  const rows = await readRows([range], context);
  const categoryIds = listCategoryIds(query.subjects);
  const isQueried = (budget: { month: string; categoryId: string }) =>
    budget.month === month && (categoryIds.length === 0 || categoryIds.includes(budget.categoryId));
  const getName = (categoryId: string) =>
    nameOfCategory(categoryId, context.categories, context.language);

  const personalBudgets = budgets.filter(
    (budget) => isQueried(budget) && (budget.familyId === null || !context.isFamilyActive),
  );
  const lines = [
    ...budgetsProgress(personalBudgets, totalsOf(rows, context)).map(
      ({ budget: { categoryId }, ...progress }) => ({
        ...progress,
        categoryId,
        label: getName(categoryId),
      }),
    ),
    // A shared budget's `spent` is the family total that the server copied to this user.
    ...sharedBudgets.filter(isQueried).map(({ categoryId, limit, spent }) => ({
      ...progressOf(limit, spent),
      categoryId,
      label: `${getName(categoryId)} (${translate('familiar', 'family')})`,
    })),
  ];
  if (lines.length === 0) {
    const selection = selectRows({ ...query, flow: 'spending', periods: [range] }, rows, context);
    const note = translate(
      'No tienes ese presupuesto para ese mes.',
      'You have no such budget for that month.',
    );
    return {
      text: joinSentences(note, formatTotalSentence(selection, context)),
      link: createAnswerLink(selection, context),
    };
  }

  const plan = planProgress(lines);
  const [spent, limit] = [plan.spent, plan.limit].map((amount) => formatAmount(amount));
  const names = formatList(lines.map(({ label }) => label));
  const exceededNames = formatList(
    lines.filter(({ remaining }) => isNegative(remaining)).map(({ label }) => label),
  );
  const usage =
    lines.length === 1
      ? translate(
          `llevas ${spent} de tu presupuesto de ${limit} para ${names}`,
          `you have spent ${spent} of your ${limit} budget for ${names}`,
        )
      : translate(
          `llevas ${spent} de ${limit} presupuestados`,
          `you have spent ${spent} of ${limit} budgeted`,
        );
  const verdict = exceededNames
    ? translate(`Te pasaste en ${exceededNames}.`, `You are over in ${exceededNames}.`)
    : translate('No te pasaste en ninguno.', 'None is exceeded.');
  return {
    text: joinSentences(
      `${formatOpening({ periods: [range] }, context)} ${usage} (${plan.percent}%): ${formatRemaining(plan, context)}.`,
      lines.length > 1 && verdict,
      formatCoverageNote([range], context),
    ),
    details: lines.map((line): ChatDetail => ({
      label: line.label,
      value: formatAmount(line.spent),
      note: `${line.percent}% ${translate('de', 'of')} ${formatAmount(line.limit)} · ${capitalize(formatRemaining(line, context))}`,
      link: {
        route: 'Rows',
        title: getName(line.categoryId),
        filter: {
          ...range,
          categoryIds: [line.categoryId],
          flow: 'spending',
          currency: HOME_CURRENCY,
        },
      },
    })),
  };
}
