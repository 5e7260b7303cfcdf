import { monthOf } from '@alcorte/domain/day';
import { untrackedCardPayments } from '@alcorte/domain/ledger/coverage';
import { abs, sum } from '@alcorte/domain/money';
import {
  AFFORDABILITY_MONTH_COUNT,
  checkAffordability,
  computeCapacity,
} from '@alcorte/domain/planning/affordability';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { AmountRow } from '../../components/AmountRow';
import { Card } from '../../components/Card';
import { typed } from '../../components/fields/typed';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { EmptyState, LoadingState } from '../../components/States';
import { Text } from '../../components/Text';
import { useCompleteMonthTotals } from '../../hooks/useCompleteMonths';
import { useFormat } from '../../hooks/useFormat';
import { useLedgerComplete, useRecords } from '../../hooks/useLedger';
import { useToday } from '../../hooks/useToday';
import type { ScreenProps } from '../../navigation/types';
import { useSession } from '../../session/useSession';
import { usePlan, useSharedPlan } from '../budgets/usePlan';
import { AffordVerdict } from './AffordVerdict';
import { useCalculatorForm } from './useCalculatorForm';

const priceSchema = z.object({ price: typed.positiveMoney });

export function AffordScreen({ navigation }: ScreenProps<'Afford'>) {
  const { t } = useTranslation(['tools', 'common']);
  const format = useFormat();
  const accounts = useRecords('accounts');
  const isLedgerComplete = useLedgerComplete();
  const completeMonths = useCompleteMonthTotals(AFFORDABILITY_MONTH_COUNT);
  const { uid } = useSession();
  const currentMonth = monthOf(useToday());
  const budgets = [
    ...usePlan(currentMonth),
    ...useSharedPlan(currentMonth).filter(({ budget }) => budget.ownerId === uid),
  ];
  const { form, input, submitButton } = useCalculatorForm(priceSchema, { price: '' });
  const uploadAction = {
    label: t('common:uploadStatement'),
    onPress: () => navigation.navigate('Upload'),
  };

  if (!isLedgerComplete || completeMonths.length === 0) {
    return (
      <Screen title={t('afford.title')}>
        {isLedgerComplete ? (
          <EmptyState
            icon="cart-check"
            title={t('afford.emptyTitle')}
            message={t('afford.emptyMessage')}
            action={uploadAction}
          />
        ) : (
          <LoadingState />
        )}
      </Screen>
    );
  }

  const capacity = computeCapacity(
    completeMonths,
    budgets.map(({ remaining }) => remaining),
  );
  const monthNames = completeMonths
    .map(({ month }) => format.month(month, 'name'))
    .reverse()
    .join(', ');
  const untrackedPayments = completeMonths.flatMap(({ rows }) =>
    untrackedCardPayments(rows, accounts),
  );
  const untrackedTotal = abs(sum(untrackedPayments.map(({ amount }) => amount)));

  return (
    <Screen title={t('afford.title')}>
      <Card>
        <form.AppField name="price">
          {(field) => <field.Money label={t('afford.price')} />}
        </form.AppField>
        {submitButton}
      </Card>
      {input && <AffordVerdict {...checkAffordability(input.price, capacity)} />}
      <Card title={t('afford.calculation')}>
        <AmountRow label={t('afford.averageIncome')} amount={capacity.averageIncome} />
        <AmountRow label={t('afford.averageSpending')} amount={capacity.averageSpending} />
        <AmountRow strong label={t('afford.surplus')} amount={capacity.surplus} />
        <AmountRow label={t('afford.remainingBudgets')} amount={capacity.remainingBudgets} />
        <AmountRow strong label={t('afford.available')} amount={capacity.available} />
        <Text variant="caption" color="muted">
          {t('afford.basis', { count: completeMonths.length, months: monthNames })}
        </Text>
      </Card>
      {untrackedPayments.length > 0 && (
        <Notice icon="credit-card-outline" action={uploadAction}>
          {t('afford.untrackedCard', { amount: format.money(untrackedTotal) })}
        </Notice>
      )}
    </Screen>
  );
}
