import type { Account } from '@alcorte/domain/entities/account';
import { max, subtract, ZERO, type Money } from '@alcorte/domain/money';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { LabeledValue } from '../../components/LabeledValue';
import { useFormat } from '../../hooks/useFormat';
import { UtilizationBar } from './UtilizationBar';

/** A card's utilization and billing days, or a loan's due day. */
export function CreditTermsCard({ account, debt }: { account: Account; debt: Money }) {
  const { t } = useTranslation('accounts');
  const format = useFormat();
  const { type, creditLimit, currency, statementDay, dueDay } = account;
  const isCreditCard = type === 'credit';
  if (!isCreditCard && dueDay === null) return null;

  return (
    <Card title={isCreditCard ? t('utilization') : undefined}>
      {isCreditCard && <UtilizationBar account={account} debt={debt} />}
      {creditLimit !== null && (
        <LabeledValue
          label={t('available')}
          value={format.money(max(ZERO, subtract(creditLimit, debt)), { currency })}
        />
      )}
      {statementDay !== null && (
        <LabeledValue label={t('statementDay')} value={t('dayOfMonth', { day: statementDay })} />
      )}
      {dueDay !== null && (
        <LabeledValue label={t('dueDay')} value={t('dayOfMonth', { day: dueDay })} />
      )}
    </Card>
  );
}
