import type { DayRange } from '@alcorte/domain/day';
import type { ChatDetail } from '@alcorte/domain/entities/chatMessage';
import {
  abs,
  compare,
  divide,
  isNegative,
  isPositive,
  ratio,
  subtract,
  sum,
} from '@alcorte/domain/money';
import { formatMonthCount, listCompleteMonths } from './averages';
import { formatPercent, joinSentences, type Answer, type AnswerContext } from './context';
import { selectRows, type Selection } from './selection';
import { createTotalDetail } from './links';
import { formatOpening, formatPeriodLabel, formatScope } from './wording';

function computeNet({ query, loadedRows }: Selection, period: DayRange, context: AnswerContext) {
  const income = selectRows({ ...query, periods: [period], flow: 'income' }, loadedRows, context);
  const spending = selectRows(
    { ...query, periods: [period], flow: 'spending' },
    loadedRows,
    context,
  );
  return {
    period,
    income,
    spending,
    amount: subtract(income.total, spending.total),
    currency: income.currency,
  };
}

type Net = ReturnType<typeof computeNet>;

function formatNet(
  { period, income, spending, amount, currency }: Net,
  context: AnswerContext,
): string {
  const { translate } = context;
  const [received, spent, difference] = [income.total, spending.total, abs(amount)].map((value) =>
    context.formatAmount(value, currency),
  );
  const share = isPositive(income.total)
    ? ` (${formatPercent(ratio(amount, income.total))} ${translate('de tus ingresos', 'of your income')})`
    : '';
  const result = isNegative(amount)
    ? translate(
        `gastaste ${difference} más de lo que recibiste`,
        `you spent ${difference} more than you received`,
      )
    : translate(`te sobraron ${difference}${share}`, `you had ${difference} left over${share}`);
  const parts = translate(
    `recibiste ${received} y gastaste ${spent}`,
    `you received ${received} and spent ${spent}`,
  );
  return `${formatOpening({ periods: [period] }, context)} ${result}${formatScope(income, context)}: ${parts}.`;
}

function createNetDetail(
  { period, amount, currency, income }: Net,
  context: AnswerContext,
): ChatDetail {
  const label = formatPeriodLabel(period, context);
  const accountIds = income.query.accountGroups.flat();
  const filter = {
    from: period.from,
    to: period.to,
    currency,
    ...(accountIds.length > 0 && { accountIds }),
  };
  return {
    label,
    value: context.formatAmount(amount, currency),
    link: { route: 'Rows', title: label, filter },
  };
}

function answerMonthlyNet(
  nets: Net[],
  { query, currency }: Selection,
  context: AnswerContext,
): Answer {
  const { translate, formatAmount } = context;
  const average = formatAmount(
    divide(sum(nets.map(({ amount }) => amount)), nets.length),
    currency,
  );
  const monthCount = formatMonthCount(nets.length, context);
  const direction = query.ascending ? 1 : -1;
  const [topNet] = [...nets].sort((a, b) => direction * compare(a.amount, b.amount));
  const leaderLabel =
    topNet &&
    `${formatPeriodLabel(topNet.period, context)}: ${formatAmount(topNet.amount, currency)}`;
  return {
    text: joinSentences(
      query.dimension === 'month' &&
        translate(
          `El mes en que ${query.ascending ? 'menos' : 'más'} te sobró fue ${leaderLabel}.`,
          `The month with the ${query.ascending ? 'least' : 'most'} left over was ${leaderLabel}.`,
        ),
      translate(
        `Tus ingresos menos tus gastos promedian ${average} al mes, en ${monthCount}.`,
        `Your income less your spending averages ${average} a month, over ${monthCount}.`,
      ),
    ),
    details: nets.map((net) => createNetDetail(net, context)),
  };
}

export async function answerNet(selection: Selection, context: AnswerContext): Promise<Answer> {
  const { translate, formatAmount } = context;
  const { query, currency } = selection;
  const months =
    (query.averageUnit ?? query.dimension) === 'month'
      ? await listCompleteMonths(selection, context)
      : [];
  if (months.length > 0) {
    return answerMonthlyNet(
      months.map((month) => computeNet(selection, month, context)),
      selection,
      context,
    );
  }

  const nets = query.periods.map((period) => computeNet(selection, period, context));
  const [first, second] = nets;
  const difference =
    first &&
    second &&
    nets.length === 2 &&
    formatAmount(abs(subtract(first.amount, second.amount)), currency);
  return {
    text: joinSentences(
      ...nets.map((net) => formatNet(net, context)),
      difference &&
        translate(`La diferencia es de ${difference}.`, `The difference is ${difference}.`),
    ),
    details:
      first && !second
        ? [
            createTotalDetail(translate('Ingresos', 'Income'), first.income, context),
            createTotalDetail(translate('Gastos', 'Spending'), first.spending, context),
          ]
        : nets.map((net) => createNetDetail(net, context)),
  };
}
