import { yearOf, type Day } from '@alcorte/domain/day';
import { formatDay } from '@alcorte/domain/dayText';
import type { ChatDetail, ChatLink } from '@alcorte/domain/entities/chatMessage';
import type { Money } from '@alcorte/domain/money';
import { formatMoney } from '@alcorte/domain/moneyText';
import type { LedgerSource } from '../ledgerSource';
import type { ParseContext } from '../parsing/parseQuestion';

/** The content of an assistant's message. Omitted fields take the defaults of `chatMessageSchema`. */
export interface Answer {
  text: string;
  details?: ChatDetail[];
  link?: ChatLink | null;
  understood?: boolean;
  isModelReply?: boolean;
}

interface UserData extends ParseContext {
  source: LedgerSource;
  displayCurrency?: string;
  isFamilyActive?: boolean;
  /** The date of the newest transaction up to today. */
  latestDay: Day | null;
}

export function createContext(userData: UserData) {
  const { language, displayCurrency, today } = userData;
  return {
    ...userData,
    translate: (es: string, en: string) => (language === 'es' ? es : en),
    formatAmount: (amount: Money, currency?: string) =>
      formatMoney(amount, { currency, displayCurrency }),
    formatDate: (day: Day) => formatDay(day, language, 'long'),
    formatShortDate: (day: Day) =>
      formatDay(day, language, yearOf(day) === yearOf(today) ? 'short' : 'medium'),
    formatList: (items: readonly string[]) => new Intl.ListFormat(language).format(items),
  };
}

export type AnswerContext = ReturnType<typeof createContext>;

/** Joins the sentences that are present. */
export const joinSentences = (...sentences: (string | false | null | undefined)[]): string =>
  sentences.filter(Boolean).join(' ');

export const formatPercent = (fraction: number): string =>
  `${Number((fraction * 100).toFixed(1))}%`;

/** The answer as plain text, with one line for each detail. */
export function formatAnswerText({ text, details = [] }: Answer): string {
  const lines = details.map(
    ({ label, value, note }) => `• ${label}: ${value}${note ? ` (${note})` : ''}`,
  );
  return [text, ...lines].join('\n');
}
