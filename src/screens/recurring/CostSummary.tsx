import { HOME_CURRENCY } from '@alcorte/domain/money';
import { sumRecurringCosts, type RecurringCharge } from '@alcorte/domain/recurring/charges';
import { useTranslation } from 'react-i18next';
import { HeadlineCard } from '../../components/Card';
import { HeroMoney } from '../../components/HeroMoney';
import { Column } from '../../components/Layout';
import { Text } from '../../components/Text';
import { useFormat } from '../../hooks/useFormat';

export function CostSummary({ charges }: { charges: readonly RecurringCharge[] }) {
  const { t } = useTranslation('recurring');
  const format = useFormat();
  const costs = sumRecurringCosts(charges);
  const primaryCost = costs.find(({ currency }) => currency === HOME_CURRENCY) ?? costs[0];
  if (!primaryCost) return null;

  return (
    <HeadlineCard>
      <Column>
        <Text variant="caption" color="onDarkMuted">
          {t('monthlyTotal')}
        </Text>
        <HeroMoney amount={primaryCost.monthly} currency={primaryCost.currency} />
        <Text variant="strong" color="onDarkBrand">
          {t('perYear', {
            amount: format.money(primaryCost.yearly, { currency: primaryCost.currency }),
          })}
        </Text>
      </Column>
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
    </HeadlineCard>
  );
}
