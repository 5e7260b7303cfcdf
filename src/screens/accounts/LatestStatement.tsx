import { billsDue } from '@alcorte/domain/calendar/bills';
import type { Day } from '@alcorte/domain/day';
import type { Account } from '@alcorte/domain/entities/account';
import type { InstalmentPlan } from '@alcorte/domain/entities/anchor';
import { newestAnchors } from '@alcorte/domain/ledger/balances';
import { normalizeMerchant } from '@alcorte/domain/merchant';
import { isPositive, type Money } from '@alcorte/domain/money';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { LabeledValue } from '../../components/LabeledValue';
import { Column, Row } from '../../components/Layout';
import { ListRow } from '../../components/ListRow';
import { Text } from '../../components/Text';
import { useFormat } from '../../hooks/useFormat';
import { useRecords } from '../../hooks/useLedger';
import { useShortDay } from '../../hooks/useShortDay';
import { useBillSources } from '../calendar/useBillSources';

/** The payment due and the instalment plans on the account's newest statement. */
export function LatestStatement({ account }: { account: Account }) {
  const anchors = useRecords('anchors');
  const statementAnchors = anchors.filter(({ importId, dueDate }) => importId || dueDate);
  const statement = newestAnchors(statementAnchors).get(account.id);
  if (!statement) return null;
  return (
    <>
      {statement.dueDate && (
        <BillCard account={account} dueDate={statement.dueDate} closingDate={statement.day} />
      )}
      {statement.plans.length > 0 && (
        <InstalmentPlansCard plans={statement.plans} currency={account.currency} />
      )}
    </>
  );
}

interface BillCardProps {
  account: Account;
  dueDate: Day;
  closingDate: Day;
}

function BillCard({ account, dueDate, closingDate }: BillCardProps) {
  const { t } = useTranslation('accounts');
  const format = useFormat();
  const formatShortDay = useShortDay();
  const range = { from: dueDate, to: dueDate };
  const [bill] = billsDue(range, { ...useBillSources(range), accounts: [account] });
  if (!bill) return null;

  const formatAmount = (amount: Money) => format.money(amount, { currency: account.currency });
  return (
    <Card>
      <Row>
        <Column fill>
          <Text role="heading" aria-level={2} variant="strong">
            {t('toPay')}
          </Text>
          <Text variant="caption" color="muted">
            {t('fromStatement', { day: formatShortDay(closingDate) })}
          </Text>
        </Column>
        {bill.status !== 'open' && <Badge tone="positive" label={t('paid')} />}
      </Row>
      {bill.amount !== null && (
        <LabeledValue label={t('noInterestPayment')} value={formatAmount(bill.amount)} />
      )}
      {bill.minimum !== null && (
        <LabeledValue label={t('minimumPayment')} value={formatAmount(bill.minimum)} />
      )}
      <LabeledValue label={t('dueDate')} value={formatShortDay(bill.dueDate)} />
      {isPositive(bill.paid) && (
        <LabeledValue label={t('paidSoFar')} value={formatAmount(bill.paid)} />
      )}
    </Card>
  );
}

function InstalmentPlansCard({ plans, currency }: { plans: InstalmentPlan[]; currency: string }) {
  const { t } = useTranslation('accounts');
  const format = useFormat();
  return (
    <Card list title={t('plans')}>
      {plans.map(({ description, number, total, pending, monthlyPayment }, index) => (
        <ListRow
          key={index}
          title={`${normalizeMerchant(description).name} · ${t('planProgress', { number, total })}`}
          detail={[
            t('perMonth', { amount: format.money(monthlyPayment, { currency }) }),
            pending && t('planPending', { amount: format.money(pending, { currency }) }),
          ]
            .filter(Boolean)
            .join(' · ')}
          look={{ icon: 'calendar-sync-outline', hue: 'violet' }}
        />
      ))}
    </Card>
  );
}
