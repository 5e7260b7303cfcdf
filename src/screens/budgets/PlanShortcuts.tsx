import { copiedPlan } from '@alcorte/domain/budgets/planning';
import type { Month } from '@alcorte/domain/day';
import { budgetId } from '@alcorte/domain/entities/budget';
import { indexById } from '@alcorte/domain/lists';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { useFormat } from '../../hooks/useFormat';
import { useRecords } from '../../hooks/useLedger';
import { SuggestionSheet } from './SuggestionSheet';
import { useAddBudgets } from './useAddBudgets';
import { useSuggestedLimits } from './useSuggestedLimits';

/** Fills the categories that `month` has no budget for, from an earlier plan or from past spending. */
export function PlanShortcuts({ month }: { month: Month }) {
  const { t } = useTranslation('budgets');
  const format = useFormat();
  const addBudgets = useAddBudgets();
  const budgets = useRecords('budgets');
  const planCopy = copiedPlan(budgets, month, useRecords('categories'));
  const { months, limits } = useSuggestedLimits();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const budgetsById = indexById(budgets);
  const suggestions = limits.filter(
    ({ categoryId }) => !budgetsById.has(budgetId(month, categoryId)),
  );
  if (!planCopy && suggestions.length === 0) return null;

  return (
    <Card list>
      {planCopy && (
        <ListRow
          look={{ icon: 'content-copy', hue: 'blue' }}
          title={t('copy', { month: format.month(planCopy.from, 'name') })}
          onPress={() => addBudgets(planCopy.budgets)}
        />
      )}
      {suggestions.length > 0 && (
        <ListRow
          look={{ icon: 'lightbulb-on-outline', hue: 'amber' }}
          title={t('suggest.open')}
          onPress={() => setIsSheetOpen(true)}
        />
      )}
      {isSheetOpen && (
        <SuggestionSheet
          month={month}
          suggestions={suggestions}
          averagedMonths={months}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </Card>
  );
}
