import { holdsDebt, type Account } from '@alcorte/domain/entities/account';
import { abs, isNegative, ZERO } from '@alcorte/domain/money';
import { useTranslation } from 'react-i18next';
import { useBalances } from '../../hooks/useLedger';
import { useShortDay } from '../../hooks/useShortDay';

/** An account's balance and the words around it. A negative debt is shown as money in favour. */
export function useAccountSummary(account: Account) {
  const { t } = useTranslation(['accounts', 'common']);
  const shortDay = useShortDay();
  const { amount, asOf } = useBalances().get(account.id) ?? { amount: ZERO, asOf: null };
  const inFavour = holdsDebt(account) && isNegative(amount);
  const figure = t(inFavour ? 'credit' : holdsDebt(account) ? 'debt' : 'balance');
  return {
    balance: amount,
    shown: inFavour ? abs(amount) : amount,
    caption: asOf ? t('asOf', { figure, day: shortDay(asOf) }) : figure,
    kind: [t(`common:accountTypes.${account.type}`), ...account.last4s.slice(-1)].join(' ··'),
  };
}
