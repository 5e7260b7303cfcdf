import type { Account } from '@alcorte/domain/entities/account';
import { utilizationOf } from '@alcorte/domain/ledger/utilization';
import type { Money } from '@alcorte/domain/money';
import { useTranslation } from 'react-i18next';
import { Icon } from '../../components/Icon';
import { Column, Row } from '../../components/Layout';
import { ProgressBar } from '../../components/ProgressBar';
import { Text } from '../../components/Text';
import { useFormat } from '../../hooks/useFormat';

const LEVELS = {
  none: { bar: 'muted', ink: 'muted', icon: 'help-circle-outline' },
  low: { bar: 'positive', ink: 'positive', icon: 'check-circle-outline' },
  raised: { bar: 'warning', ink: 'brand', icon: 'alert-outline' },
  high: { bar: 'danger', ink: 'danger', icon: 'alert-octagon-outline' },
} as const;

export function UtilizationBar({ account, debt }: { account: Account; debt: Money }) {
  const { t } = useTranslation('accounts');
  const format = useFormat();
  const { creditLimit, currency } = account;
  const used = utilizationOf(debt, creditLimit);
  const { bar, ink, icon } = LEVELS[used?.level ?? 'none'];
  const level = t(`levels.${used?.level ?? 'none'}`);
  const limit = used && creditLimit && format.money(creditLimit, { currency, whole: true });
  return (
    <Column gap="sm">
      {used && <ProgressBar label={t('utilization')} progress={used.percent / 100} color={bar} />}
      <Row gap="xs">
        <Icon name={icon} size={16} color={ink} />
        <Column fill>
          <Text variant="caption" color="muted">
            {limit ? t('ofLimit', { level, limit }) : level}
          </Text>
        </Column>
        <Text variant="label" color={ink}>
          {used ? `${used.percent}%` : '—'}
        </Text>
      </Row>
    </Column>
  );
}
