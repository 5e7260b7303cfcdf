import { nameOfCategory } from '../../categories';
import { formatDay, formatMonth } from '../../dayText';
import type { FactsByKind, Insight, InsightKind } from '../../entities/advice';
import type { Profile } from '../../entities/user';
import { formatMoney } from '../../moneyText';
import type { Language } from '../../text';
import { ENGLISH_TEMPLATES } from './english';
import { SPANISH_TEMPLATES } from './spanish';
import type { InsightText, Templates, TextFormat } from './templates';

type Locale = Pick<Profile, 'language' | 'displayCurrency'>;

const TEMPLATES: Record<Language, Templates> = { es: SPANISH_TEMPLATES, en: ENGLISH_TEMPLATES };

const ESTIMATED_KINDS: readonly InsightKind[] = [
  'category-spike',
  'budget-pace',
  'missing-statement',
];

function createFormat({ language, displayCurrency }: Locale): TextFormat {
  return {
    money: (amount) => formatMoney(amount, { displayCurrency, whole: amount.endsWith('.00') }),
    wholeMoney: (amount) => formatMoney(amount, { displayCurrency, whole: true }),
    day: (day) => formatDay(day, language, 'dayAndMonth'),
    month: (month) => formatMonth(month, language, 'name'),
    category: ({ categoryId, customName }) =>
      customName ?? nameOfCategory(categoryId, [], language),
  };
}

/** The text of an insight. It is in domain/ because notifications and screens both use it. */
export function describeInsight(
  { facts, value }: Pick<Insight, 'facts' | 'value'>,
  locale: Locale,
): InsightText & { formattedValue: string } {
  const format = createFormat(locale);
  // The type parameter lets the compiler match a kind's template with that kind's facts.
  const renderTemplate = <Kind extends InsightKind>(kind: Kind, kindFacts: FactsByKind[Kind]) =>
    TEMPLATES[locale.language][kind](kindFacts, format, value);
  const formatValue = ESTIMATED_KINDS.includes(facts.kind) ? format.wholeMoney : format.money;
  return { ...renderTemplate(facts.kind, facts), formattedValue: formatValue(value) };
}
