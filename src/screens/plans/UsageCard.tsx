import { READS_PER_CHARGE, type Allowance } from '@alcorte/domain/plans';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { Column, Row } from '../../components/Layout';
import { useAllowance } from '../../components/plans/useAllowance';
import { ProgressBar } from '../../components/ProgressBar';
import { Text } from '../../components/Text';
import { useTier } from '../../hooks/useUser';

export function UsageCard() {
  const { t } = useTranslation('plans');
  const isGuest = useTier() === 'guest';
  return (
    <Card title={t(isGuest ? 'usage.guestTitle' : 'usage.title')}>
      <UsageBar kind="statements" />
      <UsageBar kind="receipts" />
      <Text variant="caption" color="muted">
        {t('usage.rule', { reads: READS_PER_CHARGE })}
      </Text>
    </Card>
  );
}

function UsageBar({ kind }: { kind: Allowance }) {
  const { t } = useTranslation('plans');
  const { used, allowed, left } = useAllowance(kind);
  const label = t(`usage.${kind}`);
  return (
    <Column gap="xs">
      <Row spread wrap>
        <Text>{label}</Text>
        <Text variant="strong">{t('usage.count', { used, allowed })}</Text>
      </Row>
      <ProgressBar label={label} progress={used / allowed} color={left ? 'warning' : 'danger'} />
    </Column>
  );
}
