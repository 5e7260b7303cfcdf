import { toDate, type Day } from '@alcorte/domain/day';
import type { Money } from '@alcorte/domain/money';
import { formatMoney } from '@alcorte/domain/moneyText';
import { format } from 'date-fns/format';
import { es } from 'date-fns/locale/es';

export const printedDay = (day: Day, pattern: string): string =>
  format(toDate(day), pattern, { locale: es });
export const pesos = (amount: Money): string => formatMoney(amount).replace('−', '-');
export const figure = (amount: Money): string => pesos(amount).replace('$', '');
