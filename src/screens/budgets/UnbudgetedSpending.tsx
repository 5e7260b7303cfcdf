import type { Month } from '@alcorte/domain/day';
import { budgetId } from '@alcorte/domain/entities/budget';
import { indexById } from '@alcorte/domain/lists';
import { isPositive } from '@alcorte/domain/money';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { MoneyText } from '../../components/MoneyText';
import { useCategoryLookup } from '../../hooks/useCategories';
import { useRecords, useTotals } from '../../hooks/useLedger';
import { useSharedPlan } from './usePlan';

interface UnbudgetedSpendingProps {
  month: Month;
  onSelect: (categoryId: string) => void;
}

export function UnbudgetedSpending({ month, onSelect }: UnbudgetedSpendingProps) {
  const { t } = useTranslation('budgets');
  const getCategory = useCategoryLookup();
  const sharedBudgets = useSharedPlan(month).map(({ budget }) => budget);
  const budgetsById = indexById([...useRecords('budgets'), ...sharedBudgets]);
  const categoryTotals = useTotals(month).categories.filter(
    ({ categoryId, spent }) => isPositive(spent) && !budgetsById.has(budgetId(month, categoryId)),
  );
  if (categoryTotals.length === 0) return null;

  return (
    <Card list title={t('unplanned')}>
      {categoryTotals.map(({ categoryId, spent }) => (
        <ListRow
          key={categoryId}
          look={getCategory(categoryId)}
          title={getCategory(categoryId).name}
          detail={t('setLimit')}
          value={<MoneyText amount={spent} />}
          onPress={() => onSelect(categoryId)}
        />
      ))}
    </Card>
  );
}
