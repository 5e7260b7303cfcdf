import type { Month } from '@alcorte/domain/day';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Column } from '../../components/Layout';
import { Notice } from '../../components/Notice';
import { Text } from '../../components/Text';
import { useCategoryLookup } from '../../hooks/useCategories';
import { usePlan } from './usePlan';

const MOST_BANNERS = 3;

export function BudgetWarnings({ month }: { month: Month }) {
  const { t } = useTranslation('budgets');
  const navigation = useNavigation();
  const categoryOf = useCategoryLookup();
  const warnings = usePlan(month).filter(({ reached }) => reached !== null);
  if (warnings.length === 0) return null;

  const named = warnings.length > MOST_BANNERS ? warnings.slice(0, MOST_BANNERS - 1) : warnings;
  const open = () => navigation.navigate('Tabs', { screen: 'Budgets' });
  return (
    <Column gap="sm">
      {named.map(({ budget, percent, reached }) => (
        <Notice
          key={budget.id}
          tone={reached === 100 ? 'danger' : 'brand'}
          icon={reached === 100 ? 'alert-circle-outline' : 'alert-outline'}
          onPress={open}
        >
          <Text variant="label">{categoryOf(budget.categoryId).name}</Text>{' '}
          {t('warning', { percent })}
        </Notice>
      ))}
      {named.length < warnings.length && (
        <Notice icon="alert-outline" onPress={open}>
          {t('moreWarnings', { total: warnings.length - named.length })}
        </Notice>
      )}
    </Column>
  );
}
