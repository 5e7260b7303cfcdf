import type { InsightFacts } from '@alcorte/domain/entities/advice';
import { monthOf } from '@alcorte/domain/day';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { Action } from '../../components/Button';
import { useToday } from '../../hooks/useToday';

/** Opens the screen where the user can act on the insight. */
export function useInsightAction(facts: InsightFacts): Action {
  const { t } = useTranslation('advice');
  const navigation = useNavigation();
  const month = monthOf(useToday());
  switch (facts.kind) {
    case 'payment-shortfall':
    case 'instalment-load':
      return { label: t('actions.calendar'), onPress: () => navigation.navigate('Calendar') };
    case 'interest-and-fees':
    case 'double-charge':
    case 'high-utilization':
      return {
        label: t('actions.account'),
        onPress: () => navigation.navigate('Account', { accountId: facts.accountId }),
      };
    case 'price-rise':
    case 'new-subscription':
      return { label: t('actions.recurring'), onPress: () => navigation.navigate('Recurring') };
    case 'category-spike':
    case 'small-purchases':
    case 'budget-pace':
      return {
        label: t('actions.budgets'),
        onPress: () =>
          navigation.navigate('Tabs', { screen: 'Budgets', params: { month } }, { pop: true }),
      };
    case 'missing-statement':
      return {
        label: t('actions.upload'),
        onPress: () => navigation.navigate('Upload', { accountId: facts.accountId }),
      };
  }
}
