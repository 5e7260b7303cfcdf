import { HOME_CURRENCY } from '@alcorte/domain/money';
import { sumRecurringCosts, type RecurringCharge } from '@alcorte/domain/recurring/charges';
import { useTranslation } from 'react-i18next';
import { SummaryCard } from '../../components/SummaryCard';
import { Text } from '../../components/Text';
import { useFormat } from '../../hooks/useFormat';

export function CostSummary({ charges }: { charges: readonly RecurringCharge[] }) {
  const { t } = useTranslation('recurring');
  const format = useFormat();
  const costs = sumRecurringCosts(charges);
  const primaryCost = costs.find(({ currency }) => currency === HOME_CURRENCY) ?? costs[0];
  if (!primaryCost) return null;

  return (
    <SummaryCard
      label={t('monthlyTotal')}
      amount={primaryCost.monthly}
      currency={primaryCost.currency}
    >
      <Text variant="strong" color="onDarkBrand">
        {t('perYear', {
          amount: format.money(primaryCost.yearly, { currency: primaryCost.currency }),
        })}
      </Text>
      {costs
        .filter((cost) => cost !== primaryCost)
        .map(({ currency, monthly, yearly }) => (
          <Text key={currency} variant="caption" color="onDarkMuted">
            {t('otherCurrency', {
              monthly: format.money(monthly, { currency }),
              yearly: format.money(yearly, { currency }),
            })}
          </Text>
        ))}
    </SummaryCard>
  );
}
