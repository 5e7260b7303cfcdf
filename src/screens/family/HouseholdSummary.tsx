import type { Household } from '@alcorte/domain/calls/groups';
import type { Month } from '@alcorte/domain/day';
import { CUSTOM_CATEGORIES_ID, type CurrencyTotals } from '@alcorte/domain/groups/household';
import { HOME_CURRENCY, isPositive, ZERO } from '@alcorte/domain/money';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AmountRow } from '../../components/AmountRow';
import { Card } from '../../components/Card';
import { BarList } from '../../components/charts/BarList';
import { ErrorState, LoadingState } from '../../components/States';
import { MonthStepper } from '../../components/MonthStepper';
import { SummaryCard } from '../../components/SummaryCard';
import { Text } from '../../components/Text';
import { useCategoryLookup } from '../../hooks/useCategories';
import { useFormat } from '../../hooks/useFormat';
import { space } from '../../theme';
import type { useHousehold } from './useHousehold';

const BAR_COUNT = 5;

const findByCurrency = <Item extends { currency: string }>(
  items: readonly Item[],
  currency: string,
) => items.find((item) => item.currency === currency);

interface HouseholdSummaryProps {
  query: ReturnType<typeof useHousehold>;
  month: Month;
  onMonthChange: (month: Month) => void;
}

export function HouseholdSummary({ query, month, onMonthChange }: HouseholdSummaryProps) {
  const { t } = useTranslation(['family', 'common']);
  const { data: household, error, refetch } = query;
  if (error) {
    return (
      <ErrorState
        title={t('household.failed')}
        message={t(`common:refusals.${error.reason}`)}
        onRetry={refetch}
      />
    );
  }
  if (!household) return <LoadingState />;

  const balance = findByCurrency(household.balances, HOME_CURRENCY);
  const isMonthLoaded = household.month === month;
  return (
    <>
      <SummaryCard
        label={t(household.isStale ? 'household.updating' : 'household.balance')}
        amount={balance?.total ?? ZERO}
      >
        <AmountRow onDark label={t('household.assets')} amount={balance?.assets ?? ZERO} />
        <AmountRow
          onDark
          label={t('household.liabilities')}
          amount={balance?.liabilities ?? ZERO}
        />
      </SummaryCard>
      <Card style={styles.monthCard}>
        <MonthStepper month={month} onChange={onMonthChange} />
        {isMonthLoaded ? (
          <>
            <FlowRows household={household} currency={HOME_CURRENCY} />
            <CategoryBars month={month} totals={findByCurrency(household.totals, HOME_CURRENCY)} />
          </>
        ) : (
          <LoadingState />
        )}
      </Card>
      {household.balances
        .filter(({ currency }) => currency !== HOME_CURRENCY)
        .map(({ currency, total }) => (
          <Card key={currency} title={t('household.otherCurrency', { currency })}>
            <AmountRow
              strong
              label={t('household.shortBalance')}
              amount={total}
              currency={currency}
            />
            {isMonthLoaded && <FlowRows household={household} currency={currency} />}
          </Card>
        ))}
    </>
  );
}

function FlowRows({ household, currency }: { household: Household; currency: string }) {
  const { t } = useTranslation('family');
  const totals = findByCurrency(household.totals, currency);
  return (['income', 'spending'] as const).map((flow) => (
    <AmountRow
      key={flow}
      strong={currency === HOME_CURRENCY}
      label={t(`household.${flow}`)}
      amount={totals?.[flow] ?? ZERO}
      currency={currency}
    />
  ));
}

function CategoryBars({ month, totals }: { month: Month; totals: CurrencyTotals | undefined }) {
  const { t } = useTranslation('family');
  const format = useFormat();
  const getCategory = useCategoryLookup();
  const bars = (totals?.categories ?? [])
    .filter(({ spent }) => isPositive(spent))
    .slice(0, BAR_COUNT)
    .map(({ categoryId, spent }) => {
      const { name, hue } = getCategory(categoryId);
      const label = categoryId === CUSTOM_CATEGORIES_ID ? t('household.customCategories') : name;
      return { id: categoryId, label, amount: spent, hue };
    });

  if (bars.length > 0) return <BarList bars={bars} />;
  return (
    <Text color="muted">{t('household.noSpending', { month: format.month(month, 'name') })}</Text>
  );
}

const styles = StyleSheet.create({ monthCard: { paddingTop: space.xs, gap: space.sm } });
