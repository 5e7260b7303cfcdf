import type { ChatDetail } from '@alcorte/domain/entities/chatMessage';
import { currenciesOf } from '@alcorte/domain/ledger/listing';
import { compare, isPositive, isZero, ratio, subtract } from '@alcorte/domain/money';
import { capitalize } from '@alcorte/domain/text';
import { createQuery, type Query, type Subject } from '../query';
import { groupSelection } from './breakdown';
import { formatPercent, joinSentences, type Answer, type AnswerContext } from './context';
import { selectRows, type Selection } from './selection';
import { filterRelatedBrands, formatSubject, getMerchantName } from './subjects';
import { createAnswerLink, createRowDetail, createTotalDetail } from './links';
import { formatAccountNames, formatPeriodLabel, formatTotalSentence } from './wording';

const MAX_ITEMIZED_ROWS = 5;
const TOP_CATEGORY_COUNT = 3;

/** One selection for each of the several periods, subjects or accounts that the query names. */
function splitSelection({ query, loadedRows, rows }: Selection, context: AnswerContext) {
  const createSide = (label: string, fields: Partial<Query>) => ({
    label: capitalize(label),
    selection: selectRows({ ...query, ...fields }, loadedRows, context),
  });
  if (query.periods.length > 1) {
    return query.periods.map((period) =>
      createSide(formatPeriodLabel(period, context), { periods: [period] }),
    );
  }
  if (query.subjects.length > 1) {
    return query.subjects.map((subject) =>
      createSide(formatSubject(subject, rows, context), { subjects: [subject] }),
    );
  }
  if (query.accountGroups.length < 2) return [];
  return query.accountGroups.map((ids) =>
    createSide(formatAccountNames(ids, context), { accountGroups: [ids] }),
  );
}

function listComponentDetails(selection: Selection, context: AnswerContext): ChatDetail[] {
  const { query, rows } = selection;
  const parts = splitSelection(selection, context);
  if (parts.length > 0)
    return parts.map((part) => createTotalDetail(part.label, part.selection, context));
  if (query.subjects.length > 0) return [];
  if (rows.length <= MAX_ITEMIZED_ROWS)
    return rows.map((row) => createRowDetail(row, selection, context));
  return groupSelection(selection, 'category', context)
    .slice(0, TOP_CATEGORY_COUNT)
    .map((group) => createTotalDetail(group.label, group.selection, context));
}

/** Figures that the total leaves out and the user may have meant to include. */
function listRelatedDetails(
  { query, loadedRows, currency, total }: Selection,
  context: AnswerContext,
): ChatDetail[] {
  const { translate } = context;
  const selectVariant = (fields: Partial<Query>, variantCurrency = currency) =>
    selectRows({ ...query, ...fields }, loadedRows, context, variantCurrency);
  const formatSeparateLabel = (name: string) =>
    translate(`Aparte: ${name}`, `Not included: ${name}`);
  const relatedNames = new Set(
    query.subjects
      .flatMap((subject) => filterRelatedBrands(loadedRows, subject))
      .map(getMerchantName),
  );
  const topic = query.subjects.flat().find((criterion) => criterion.kind === 'topic');

  const variants: [label: string, selection: Selection][] = currenciesOf(context.accounts)
    .filter((code) => code !== currency)
    .map((code) => [formatSeparateLabel(code), selectVariant({}, code)]);
  if (query.flow === 'spending' && !query.deductibleOnly) {
    variants.push([
      formatSeparateLabel(translate('reembolsos', 'refunds')),
      selectVariant({ flow: 'refund' }),
    ]);
  }
  if (query.subjects.length === 1) {
    for (const name of relatedNames)
      variants.push([
        formatSeparateLabel(name),
        selectVariant({ subjects: [[{ kind: 'brand', name }]] }),
      ]);
  }
  if (topic && query.subjects.flat().length === 1) {
    const category: Subject = [{ kind: 'category', categoryId: topic.categoryId }];
    const name = formatSubject(category, [], context);
    const categorySelection = selectVariant({ subjects: [category] });
    if (categorySelection.total !== total)
      variants.push([translate(`Toda la categoría ${name}`, `All of ${name}`), categorySelection]);
  }
  return variants
    .filter(([, { rows }]) => rows.length > 0)
    .map(([label, selection]) => createTotalDetail(label, selection, context));
}

export function answerTotal(selection: Selection, context: AnswerContext): Answer {
  return {
    text: formatTotalSentence(selection, context),
    details: [
      ...listComponentDetails(selection, context),
      ...listRelatedDetails(selection, context),
    ],
    link: createAnswerLink(selection, context),
  };
}

export function answerShare(selection: Selection, context: AnswerContext): Answer {
  const { translate } = context;
  const { query, loadedRows, currency, total } = selection;
  const denominators = (['spending', 'income'] as const)
    .map((flow) => ({
      label:
        flow === 'spending'
          ? translate('tus gastos', 'your spending')
          : translate('tus ingresos', 'your income'),
      denominator: selectRows(
        createQuery({ intent: 'total', flow, periods: query.periods }),
        loadedRows,
        context,
        currency,
      ),
    }))
    .filter(({ denominator }) => isPositive(denominator.total));
  const shares = context.formatList(
    denominators.map(
      ({ label, denominator }) =>
        `${formatPercent(ratio(total, denominator.total))} ${translate('de', 'of')} ${label}`,
    ),
  );
  return {
    text: joinSentences(
      formatTotalSentence(selection, context),
      shares && translate(`Es ${shares}.`, `That is ${shares}.`),
    ),
    details: denominators.map(({ label, denominator }) =>
      createTotalDetail(capitalize(label), denominator, context),
    ),
    link: createAnswerLink(selection, context),
  };
}

export function answerComparison(selection: Selection, context: AnswerContext): Answer {
  const { translate, formatAmount, today } = context;
  const parts = splitSelection(selection, context);
  const [highest, runnerUp] = [...parts].sort((a, b) =>
    compare(b.selection.total, a.selection.total),
  );

  function formatVerdict(): string | null {
    if (!highest || highest.selection.currency !== runnerUp?.selection.currency) return null;
    const difference = subtract(highest.selection.total, runnerUp.selection.total);
    if (isZero(difference)) return translate('No hay diferencia.', 'There is no difference.');
    const percent = isZero(runnerUp.selection.total)
      ? ''
      : ` (${formatPercent(ratio(difference, runnerUp.selection.total))})`;
    const amount = formatAmount(difference, highest.selection.currency) + percent;
    return translate(
      `${highest.label} supera a ${runnerUp.label} por ${amount}.`,
      `${highest.label} is higher than ${runnerUp.label} by ${amount}.`,
    );
  }

  const { periods } = selection.query;
  const hasOpenPeriod = periods.length > 1 && periods.some(({ to }) => to > today);
  return {
    text: joinSentences(
      ...parts.map((part) => formatTotalSentence(part.selection, context)),
      formatVerdict(),
      hasOpenPeriod &&
        translate('El periodo actual aún no termina.', 'The current period has not ended yet.'),
    ),
    details: parts.map((part) => createTotalDetail(part.label, part.selection, context)),
  };
}
