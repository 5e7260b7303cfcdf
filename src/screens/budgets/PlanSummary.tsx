import { planProgress, type BudgetProgress } from '@alcorte/domain/budgets/progress';
import { abs, isNegative } from '@alcorte/domain/money';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Column, Row } from '../../components/Layout';
import { MoneyText } from '../../components/MoneyText';
import { SummaryCard } from '../../components/SummaryCard';
import { Text } from '../../components/Text';

export function PlanSummary({ plan }: { plan: readonly BudgetProgress[] }) {
  const { t } = useTranslation('budgets');
  const { limit, remaining, spent } = planProgress(plan);
  return (
    <SummaryCard label={t(isNegative(remaining) ? 'over' : 'left')} amount={abs(remaining)}>
      <Row wrap>
        <Column accessible style={styles.total}>
          <Text variant="caption" color="onDarkMuted">
            {t('planned')}
          </Text>
          <MoneyText amount={limit} color="onDark" />
        </Column>
        <Column accessible style={styles.total}>
          <Text variant="caption" color="onDarkMuted">
            {t('spent')}
          </Text>
          <MoneyText amount={spent} color="onDarkBrand" />
        </Column>
      </Row>
    </SummaryCard>
  );
}

const styles = StyleSheet.create({ total: { flexGrow: 1, minWidth: '47%' } });
