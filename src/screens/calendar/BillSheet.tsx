import type { Bill } from '@alcorte/domain/calendar/bills';
import { markBill } from '@alcorte/domain/calendar/reminders';
import { isPositive, type Money } from '@alcorte/domain/money';
import { capitalize } from '@alcorte/domain/text';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { LabeledValue } from '../../components/LabeledValue';
import { Notice } from '../../components/Notice';
import { Sheet } from '../../components/overlays/Sheet';
import { useToast } from '../../components/overlays/ToastProvider';
import { useFormat } from '../../hooks/useFormat';
import { useSave } from '../../hooks/useSave';
import { useAppStore } from '../../store';

export function BillSheet({ bill, onClose }: { bill: Bill; onClose: () => void }) {
  const { t } = useTranslation(['calendar', 'common']);
  const format = useFormat();
  const store = useAppStore();
  const save = useSave();
  const toast = useToast();
  const { account, dueDate, estimated, payableUntil, status } = bill;

  // Reads the store at call time, since Undo runs after this sheet has unmounted.
  const savePaidMark = (isPaid: boolean) =>
    save([markBill(store.getState().records.reminders, bill, isPaid)]);

  async function markPaid() {
    if (!(await savePaidMark(true))) return;
    onClose();
    toast(t('bill.marked'), { label: t('common:undo'), onPress: () => savePaidMark(false) });
  }

  const renderAmount = (label: string, amount: Money | null) =>
    amount && (
      <LabeledValue label={label} value={format.money(amount, { currency: account.currency })} />
    );

  const footerByStatus = {
    open: <Button fill icon="check" label={t('bill.markPaid')} onPress={markPaid} />,
    marked: (
      <Button
        fill
        kind="secondary"
        label={t('bill.markUnpaid')}
        onPress={() => savePaidMark(false)}
      />
    ),
    paid: null,
  };

  return (
    <Sheet title={account.name} onClose={onClose} footer={footerByStatus[status]}>
      {renderAmount(t('bill.noInterest'), bill.amount)}
      {renderAmount(t('bill.minimum'), bill.minimum)}
      {isPositive(bill.paid) && (
        <>
          {renderAmount(t('bill.paid'), bill.paid)}
          {status === 'open' && renderAmount(t('bill.remaining'), bill.remaining)}
        </>
      )}
      <LabeledValue label={t('bill.dueDate')} value={capitalize(format.day(dueDate, 'weekday'))} />
      {estimated && <Notice tone="muted">{t('bill.estimated')}</Notice>}
      {!estimated && payableUntil !== dueDate && (
        <Notice tone="info">
          {t('bill.banksClosed', { day: format.day(payableUntil, 'weekday') })}
        </Notice>
      )}
    </Sheet>
  );
}
