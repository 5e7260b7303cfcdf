import type { Month } from '@alcorte/domain/day';
import type { Budget } from '@alcorte/domain/entities/budget';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { Notice } from '../../components/Notice';
import { useRecords } from '../../hooks/useLedger';
import { useActiveFamily } from '../family/useFamily';
import { BudgetRow } from './BudgetRow';
import { SharedBudgetSheet } from './SharedBudgetSheet';
import { useSharedPlan } from './usePlan';

interface SharedBudgetsProps {
  month: Month;
  /** Called for a shared budget that the user owns. */
  onEdit: (budget: Budget) => void;
}

export function SharedBudgets({ month, onEdit }: SharedBudgetsProps) {
  const { t } = useTranslation('family');
  const navigation = useNavigation();
  const family = useActiveFamily();
  const sharedPlan = useSharedPlan(month);
  const ownBudgets = useRecords('budgets');
  const hasCopies = useRecords('sharedBudgets').some((budget) => budget.month === month);
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const selectedBudget = sharedPlan.find(({ budget }) => budget.id === selectedId)?.budget;

  function openBudget(budgetId: string) {
    const ownBudget = ownBudgets.find(({ id, familyId }) => id === budgetId && familyId !== null);
    if (ownBudget) onEdit(ownBudget);
    else setSelectedId(budgetId);
  }

  if (!family && hasCopies) {
    return (
      <Notice icon="pause-circle-outline" onPress={() => navigation.navigate('Family')}>
        {t('budgets.paused')}
      </Notice>
    );
  }
  if (!family || sharedPlan.length === 0) return null;
  return (
    <Card list title={t('budgets.title')}>
      {sharedPlan.map((progress) => (
        <BudgetRow
          key={progress.budget.id}
          progress={progress}
          onPress={() => openBudget(progress.budget.id)}
        />
      ))}
      {selectedBudget && (
        <SharedBudgetSheet
          budget={selectedBudget}
          family={family}
          onClose={() => setSelectedId(null)}
        />
      )}
    </Card>
  );
}
