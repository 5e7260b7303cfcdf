import { planProgress, type BudgetProgress } from '@alcorte/domain/budgets/progress';
import { abs, isNegative } from '@alcorte/domain/money';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { HeadlineCard } from '../../components/Card';
import { HeroMoney } from '../../components/HeroMoney';
import { Column, Row } from '../../components/Layout';
import { MoneyText } from '../../components/MoneyText';
import { Text } from '../../components/Text';

export function PlanSummary({ plan }: { plan: readonly BudgetProgress[] }) {
  const { t } = useTranslation('budgets');
  const { limit, remaining, spent } = planProgress(plan);
  return (
    <HeadlineCard>
      <Column accessible>
        <Text variant="caption" color="onDarkMuted">
          {t(isNegative(remaining) ? 'over' : 'left')}
        </Text>
        <HeroMoney amount={abs(remaining)} />
      </Column>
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
    </HeadlineCard>
  );
}

const styles = StyleSheet.create({ total: { flexGrow: 1, minWidth: '47%' } });
