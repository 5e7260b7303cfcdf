import type { Month } from '@alcorte/domain/day';
import { untrackedCardPayments } from '@alcorte/domain/ledger/coverage';
import { abs, sum } from '@alcorte/domain/money';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/Notice';
import { useFormat } from '../../hooks/useFormat';
import { useMonthRows, useRecords } from '../../hooks/useLedger';

export function UntrackedCard({ month }: { month: Month }) {
  const { t } = useTranslation('dashboard');
  const navigation = useNavigation();
  const format = useFormat();
  const payments = untrackedCardPayments(useMonthRows(month), useRecords('accounts'));
  if (payments.length === 0) return null;
  const paid = abs(sum(payments.map(({ amount }) => amount)));
  return (
    <Notice
      tone="info"
      icon="credit-card-search-outline"
      action={{ label: t('uploadCard'), onPress: () => navigation.navigate('Upload') }}
    >
      {t('untrackedCard', { amount: format.money(paid) })}
    </Notice>
  );
}
