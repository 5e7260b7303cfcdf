import { monthOf, yearOf, type Month } from '@alcorte/domain/day';
import { asOfDay, netWorthOf } from '@alcorte/domain/ledger/balances';
import { HOME_CURRENCY } from '@alcorte/domain/money';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { HeadlineCard } from '../../components/Card';
import { HeroMoney } from '../../components/HeroMoney';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useFormat } from '../../hooks/useFormat';
import { useBalances, useRecords } from '../../hooks/useLedger';
import { BalanceSheet } from './BalanceSheet';
import { MonthFigures } from './MonthFigures';

export function BalanceCard({ month }: { month: Month }) {
  const { t } = useTranslation('dashboard');
  const format = useFormat();
  const balances = useBalances();
  const accounts = useRecords('accounts').filter(
    ({ archived, currency }) => !archived && currency === HOME_CURRENCY,
  );
  const [explaining, setExplaining] = useState(false);
  const asOf = asOfDay(accounts, balances);
  const day = asOf && format.day(asOf, yearOf(asOf) === yearOf(month) ? 'short' : 'medium');

  return (
    <HeadlineCard>
      <Touchable onPress={() => setExplaining(true)}>
        <Row gap="xs">
          <Text variant="caption" color="onDarkMuted">
            {day ? t('balanceAsOf', { day }) : t('balance')}
          </Text>
          <Icon name="chevron-right" size={16} color="onDarkMuted" />
        </Row>
        <HeroMoney amount={netWorthOf(accounts, balances).total} />
      </Touchable>
      <MonthFigures
        onDark
        month={month}
        currency={HOME_CURRENCY}
        namesMonth={asOf !== null && monthOf(asOf) !== month}
      />
      {explaining && <BalanceSheet currency={HOME_CURRENCY} onClose={() => setExplaining(false)} />}
    </HeadlineCard>
  );
}
