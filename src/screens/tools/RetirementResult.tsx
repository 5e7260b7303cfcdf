import { MONEY_PATTERN } from '@alcorte/domain/money';
import { projectRetirement, type RetirementPlan } from '@alcorte/domain/planning/retirement';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { AmountRow } from '../../components/AmountRow';
import { Card } from '../../components/Card';
import { TrendChart } from '../../components/charts/TrendChart';
import { Notice } from '../../components/Notice';
import { SummaryCard } from '../../components/SummaryCard';
import { Text } from '../../components/Text';
import { useFormat } from '../../hooks/useFormat';

export const RetirementResult = memo(function RetirementResult({ plan }: { plan: RetirementPlan }) {
  const { t } = useTranslation('tools');
  const format = useFormat();
  const { futureValue, todaysMoney, contributed } = projectRetirement(plan);
  if (!MONEY_PATTERN.test(futureValue)) return <Notice tone="danger">{t('tooLarge')}</Notice>;
  const projections = Array.from({ length: plan.years + 1 }, (_, years) =>
    projectRetirement({ ...plan, years }),
  );
  const lastLabel = t('retirement.inYears', { count: plan.years });

  return (
    <>
      <SummaryCard label={t('retirement.result')} amount={todaysMoney}>
        <AmountRow onDark label={t('retirement.futureValue')} amount={futureValue} />
        <AmountRow onDark label={t('retirement.contributed')} amount={contributed} />
      </SummaryCard>
      <Card title={t('retirement.chart')}>
        <TrendChart
          series={[
            {
              label: t('retirement.todaysMoney'),
              amounts: projections.map((projection) => projection.todaysMoney),
              color: 'positive',
            },
            {
              label: t('retirement.futureValue'),
              amounts: projections.map((projection) => projection.futureValue),
              color: 'info',
              dashed: true,
            },
          ]}
          firstLabel={t('retirement.today')}
          lastLabel={lastLabel}
          description={t('retirement.chartDescription', {
            when: lastLabel,
            savings: format.money(plan.savings),
            futureValue: format.money(futureValue),
            todaysMoney: format.money(todaysMoney),
          })}
        />
        <Text variant="caption" color="muted">
          {t('retirement.assumptions')}
        </Text>
      </Card>
    </>
  );
});
