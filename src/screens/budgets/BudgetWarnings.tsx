import type { Month } from '@alcorte/domain/day';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Column } from '../../components/Layout';
import { Notice } from '../../components/Notice';
import { Text } from '../../components/Text';
import { useCategoryLookup } from '../../hooks/useCategories';
import { usePlan, useSharedPlan } from './usePlan';

const MAX_BANNERS = 3;

export function BudgetWarnings({ month }: { month: Month }) {
  const { t } = useTranslation('budgets');
  const navigation = useNavigation();
  const getCategory = useCategoryLookup();
  const warnings = [
    ...usePlan(month).map((progress) => ({ ...progress, isShared: false })),
    ...useSharedPlan(month).map((progress) => ({ ...progress, isShared: true })),
  ]
    .filter(({ reached }) => reached !== null)
    .sort((a, b) => b.percent - a.percent);
  if (warnings.length === 0) return null;

  const visibleWarnings =
    warnings.length > MAX_BANNERS ? warnings.slice(0, MAX_BANNERS - 1) : warnings;
  const openBudgets = () => navigation.navigate('Tabs', { screen: 'Budgets' });
  return (
    <Column gap="sm">
      {visibleWarnings.map(({ budget, percent, reached, isShared }) => (
        <Notice
          key={`${budget.id}/${isShared}`}
          tone={reached === 100 ? 'danger' : 'brand'}
          icon={reached === 100 ? 'alert-circle-outline' : 'alert-outline'}
          onPress={openBudgets}
        >
          <Text variant="label">{getCategory(budget.categoryId).name}</Text>{' '}
          {t(isShared ? 'sharedWarning' : 'warning', { percent })}
        </Notice>
      ))}
      {visibleWarnings.length < warnings.length && (
        <Notice icon="alert-outline" onPress={openBudgets}>
          {t('moreWarnings', { total: warnings.length - visibleWarnings.length })}
        </Notice>
      )}
    </Column>
  );
}
