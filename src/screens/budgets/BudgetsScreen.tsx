import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { FloatingButton } from '../../components/FloatingButton';
import { MonthStepper } from '../../components/MonthStepper';
import { Screen } from '../../components/Screen';
import { EmptyState } from '../../components/States';
import { BudgetRow } from './BudgetRow';
import { BudgetSheet, type BudgetSheetTarget } from './BudgetSheet';
import { CoverageNotice, PastMonthNotice } from './MonthNotices';
import { PlanShortcuts } from './PlanShortcuts';
import { PlanSummary } from './PlanSummary';
import { SharedBudgets } from './SharedBudgets';
import { UnbudgetedSpending } from './UnbudgetedSpending';
import { useBudgetMonth } from './useBudgetMonth';
import { useLinkedMonth } from './useLinkedMonth';
import { usePlan, useSharedPlan } from './usePlan';

export function BudgetsScreen() {
  const { t } = useTranslation('budgets');
  const [month, setMonth] = useBudgetMonth();
  useLinkedMonth();
  const plan = usePlan(month);
  const sharedPlan = useSharedPlan(month);
  const hasBudgets = plan.length > 0 || sharedPlan.length > 0;
  const [sheetTarget, setSheetTarget] = useState<BudgetSheetTarget | null>(null);
  const addAction = { label: t('add'), onPress: () => setSheetTarget({}) };

  return (
    <Screen
      title={<MonthStepper month={month} onChange={setMonth} />}
      floating={hasBudgets && <FloatingButton {...addAction} />}
    >
      <PastMonthNotice month={month} onChange={setMonth} />
      {!hasBudgets && (
        <EmptyState
          icon="chart-donut"
          title={t('empty.title')}
          message={t('empty.message')}
          action={addAction}
        />
      )}
      {plan.length > 0 && <PlanSummary plan={plan} />}
      {hasBudgets && <CoverageNotice month={month} />}
      {plan.length > 0 && (
        <Card list>
          {plan.map((progress) => (
            <BudgetRow
              key={progress.budget.id}
              progress={progress}
              onPress={() => setSheetTarget({ budget: progress.budget })}
            />
          ))}
        </Card>
      )}
      <SharedBudgets month={month} onEdit={(budget) => setSheetTarget({ budget })} />
      <PlanShortcuts month={month} />
      <UnbudgetedSpending
        month={month}
        onSelect={(categoryId) => setSheetTarget({ initialCategoryId: categoryId })}
      />
      {sheetTarget && (
        <BudgetSheet {...sheetTarget} month={month} onClose={() => setSheetTarget(null)} />
      )}
    </Screen>
  );
}
