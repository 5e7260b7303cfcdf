import type { Month } from '@alcorte/domain/day';
import { netWorthOf } from '@alcorte/domain/ledger/balances';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { MoneyText } from '../../components/MoneyText';
import { useBalances, useRecords } from '../../hooks/useLedger';
import { space } from '../../theme';
import { BalanceSheet } from './BalanceSheet';
import { MonthFigures } from './MonthFigures';

/** The figures of a currency other than pesos, which are never added to the rest. */
export function CurrencyCard({ month, currency }: { month: Month; currency: string }) {
  const { t } = useTranslation('dashboard');
  const { total } = netWorthOf(useRecords('accounts'), useBalances(), currency);
  const [explaining, setExplaining] = useState(false);
  return (
    <Card list style={styles.card}>
      <ListRow
        title={t('balanceIn', { currency })}
        value={<MoneyText amount={total} currency={currency} />}
        onPress={() => setExplaining(true)}
      />
      <MonthFigures namesMonth month={month} currency={currency} />
      {explaining && <BalanceSheet currency={currency} onClose={() => setExplaining(false)} />}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { paddingTop: space.xs, paddingBottom: space.lg } });
