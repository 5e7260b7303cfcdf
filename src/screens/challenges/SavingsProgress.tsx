import { progressOf } from '@alcorte/domain/budgets/progress';
import { ratio, type Money } from '@alcorte/domain/money';
import { useTranslation } from 'react-i18next';
import { Column, Row } from '../../components/Layout';
import { ProgressBar } from '../../components/ProgressBar';
import { Text } from '../../components/Text';
import { useFormat } from '../../hooks/useFormat';

export function SavingsProgress({ saved, target }: { saved: Money; target: Money }) {
  const { t } = useTranslation('challenges');
  const format = useFormat();
  const { percent } = progressOf(target, saved);
  const isReached = percent >= 100;
  const progressText = t('progress', { saved: format.money(saved), target: format.money(target) });
  return (
    <Column gap="xs">
      <ProgressBar color="positive" progress={ratio(saved, target)} label={progressText} />
      <Row spread wrap gap="xs">
        <Text variant="small" color="muted">
          {progressText}
        </Text>
        <Text variant="small" color={isReached ? 'positive' : 'text'}>
          {isReached ? t('reached') : `${percent}%`}
        </Text>
      </Row>
    </Column>
  );
}
