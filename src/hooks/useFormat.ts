import type { Day, DayRange, Month } from '@alcorte/domain/day';
import {
  formatDay,
  formatMonth,
  formatRange,
  type DayStyle,
  type MonthStyle,
} from '@alcorte/domain/dayText';
import type { Money } from '@alcorte/domain/money';
import { formatMoney, type MoneyFormat } from '@alcorte/domain/moneyText';
import { createSelector } from '@reduxjs/toolkit';
import { languageOf } from '../i18n/language';
import { useAppSelector, type AppState } from '../store';
import { selectUser } from '../store/selectors';

const selectFormat = createSelector(
  [
    (state: AppState) => languageOf(selectUser(state)),
    (state: AppState) => selectUser(state).displayCurrency,
  ],
  (language, displayCurrency) => ({
    language,
    money: (amount: Money, format?: MoneyFormat) =>
      formatMoney(amount, { ...format, displayCurrency }),
    day: (day: Day, style?: DayStyle) => formatDay(day, language, style),
    month: (month: Month, style?: MonthStyle) => formatMonth(month, language, style),
    range: (range: DayRange) => formatRange(range, language),
  }),
);

export type Format = ReturnType<typeof selectFormat>;

/** Money and days in the user's language and display currency. */
export const useFormat = (): Format => useAppSelector(selectFormat);
