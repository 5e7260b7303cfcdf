import { currenciesOf } from '@alcorte/domain/ledger/listing';
import { HOME_CURRENCY, isPositive } from '@alcorte/domain/money';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { ChipChoice } from '../../components/Chip';
import { MonthStepper } from '../../components/MonthStepper';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { EmptyState } from '../../components/States';
import { SummaryCard } from '../../components/SummaryCard';
import { useFormat } from '../../hooks/useFormat';
import { useRecords, useTotals } from '../../hooks/useLedger';
import { useShownMonth } from '../../hooks/useShownMonth';
import type { ScreenProps } from '../../navigation/types';
import { CategorySpendingRow } from './CategorySpendingRow';
import { DataThrough } from './DataThrough';
import { useSpendingCurrency } from './useSpendingCurrency';

export function SpendingScreen({ navigation }: ScreenProps<'Spending'>) {
  const { t } = useTranslation('dashboard');
  const [month, setMonth] = useShownMonth();
  const [selectedCurrency, setSelectedCurrency] = useState<string>();
  const defaultCurrency = useSpendingCurrency(month);
  const currency = selectedCurrency ?? defaultCurrency;
  const monthName = useFormat().month(month, 'name');
  const currencies = [...new Set([HOME_CURRENCY, ...currenciesOf(useRecords('accounts'))])];
  const totals = useTotals(month, currency);

  return (
    <Screen title={t('whereItWent')}>
      <MonthStepper month={month} onChange={setMonth} />
      {currencies.length > 1 && (
        <ChipChoice
          label={t('currency')}
          options={currencies.map((value) => ({ value, label: value }))}
          value={currency}
          onChange={setSelectedCurrency}
        />
      )}
      {totals.categories.length === 0 ? (
        <EmptyState
          icon="chart-bar"
          title={t('noSpendingTitle')}
          message={t('noSpending', { month: monthName })}
          action={{
            label: t('uploadMonth', { month: monthName }),
            onPress: () => navigation.navigate('Upload'),
          }}
        />
      ) : (
        <>
          <SummaryCard
            label={t('ofMonth', { figure: t('spending'), month: monthName })}
            amount={totals.spending}
            currency={currency}
          />
          <Card list>
            {totals.categories.map((categoryTotal) => (
              <CategorySpendingRow
                key={categoryTotal.categoryId}
                categoryTotal={categoryTotal}
                monthTotals={totals}
                month={month}
                currency={currency}
              />
            ))}
          </Card>
          {isPositive(totals.refunds) && <Notice tone="info">{t('refundsMeaning')}</Notice>}
          <DataThrough month={month} />
        </>
      )}
    </Screen>
  );
}
