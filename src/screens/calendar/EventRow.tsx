import type { Bill } from '@alcorte/domain/calendar/bills';
import type { CalendarEvent } from '@alcorte/domain/calendar/events';
import { normalizeMerchant } from '@alcorte/domain/merchant';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../components/Badge';
import { ListRow } from '../../components/ListRow';
import { MoneyText } from '../../components/MoneyText';
import { ACCOUNT_LOOKS } from '../../constants/looks';
import { useFormat } from '../../hooks/useFormat';
import { EVENT_LOOKS } from './eventLooks';

/** `onPress` applies to bills and recurring charges, which have a detail sheet. */
export function EventRow({ event, onPress }: { event: CalendarEvent; onPress: () => void }) {
  const { t } = useTranslation('calendar');
  const dayLabel = useFormat().day(event.day);
  const look = EVENT_LOOKS[event.kind];

  switch (event.kind) {
    case 'due':
      return <BillRow bill={event.bill} onPress={onPress} />;
    case 'statement':
      return (
        <ListRow
          look={look}
          title={event.account.name}
          detail={`${dayLabel} · ${t(event.estimated ? 'event.estimatedStatement' : 'event.statement')}`}
        />
      );
    case 'charge':
      return (
        <ListRow
          look={look}
          title={event.charge.name}
          detail={dayLabel}
          value={<MoneyText amount={event.charge.amount} currency={event.charge.currency} />}
          onPress={onPress}
        />
      );
    case 'instalment':
      return (
        <ListRow
          look={look}
          title={normalizeMerchant(event.plan.description).name}
          detail={`${dayLabel} · ${t('event.instalment', { number: event.number, total: event.plan.total })}`}
          value={<MoneyText amount={event.amount} currency={event.account.currency} />}
        />
      );
  }
}

function BillRow({ bill, onPress }: { bill: Bill; onPress: () => void }) {
  const { t } = useTranslation('calendar');
  const format = useFormat();
  const { account, dueDate, estimated, payableUntil, remaining } = bill;
  const isOpen = bill.status === 'open';
  const dateType = estimated ? 'estimatedDue' : 'due';
  const detailLines = [
    `${format.day(dueDate)} · ${t(`event.${isOpen && remaining ? 'noInterest' : dateType}`)}`,
  ];
  if (isOpen && payableUntil !== dueDate && !estimated) {
    detailLines.push(t('event.payableUntil', { day: format.day(payableUntil) }));
  }

  return (
    <ListRow
      look={ACCOUNT_LOOKS[account.type]}
      title={account.name}
      detail={detailLines.join('\n')}
      value={
        isOpen ? (
          remaining && <MoneyText amount={remaining} currency={account.currency} />
        ) : (
          <Badge tone="positive" label={t('event.paid')} />
        )
      }
      onPress={onPress}
    />
  );
}
