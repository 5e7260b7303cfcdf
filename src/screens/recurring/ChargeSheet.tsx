import type { RecurringCharge } from '@alcorte/domain/recurring/charges';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { LabeledValue } from '../../components/LabeledValue';
import { Notice } from '../../components/Notice';
import { Sheet } from '../../components/overlays/Sheet';
import { useFormat } from '../../hooks/useFormat';
import { useRecords } from '../../hooks/useLedger';
import { useSetChargeStatus } from './useSetChargeStatus';

export function ChargeSheet({ charge, onClose }: { charge: RecurringCharge; onClose: () => void }) {
  const { t } = useTranslation(['recurring', 'common']);
  const navigation = useNavigation();
  const format = useFormat();
  const setChargeStatus = useSetChargeStatus();
  const { currency, last, name, rise, rows, status } = charge;
  const account = useRecords('accounts').find(({ id }) => id === last.accountId);

  async function submitStatus(nextStatus: 'confirmed' | 'dismissed') {
    if (await setChargeStatus(charge, nextStatus)) onClose();
  }

  function openRows() {
    onClose();
    navigation.navigate('Rows', { title: name, filter: { ids: rows.map(({ id }) => id) } });
  }

  return (
    <Sheet
      title={name}
      onClose={onClose}
      footer={
        <>
          {status !== 'dismissed' && (
            <Button
              fill
              kind="secondary"
              label={t('dismiss')}
              onPress={() => submitStatus('dismissed')}
            />
          )}
          {status !== 'confirmed' && (
            <Button fill label={t('confirm')} onPress={() => submitStatus('confirmed')} />
          )}
        </>
      }
    >
      {rise && (
        <Notice icon="trending-up">
          {t('priceRise', {
            from: format.money(rise.from, { currency }),
            to: format.money(rise.to, { currency }),
            day: format.day(rise.after.date, 'long'),
          })}
        </Notice>
      )}
      <LabeledValue
        label={t(`cadences.${charge.cadence}`)}
        value={format.money(charge.amount, { currency })}
      />
      <LabeledValue label={t('yearlyCost')} value={format.money(charge.yearlyCost, { currency })} />
      <LabeledValue label={t('lastCharge')} value={format.day(last.date, 'medium')} />
      {!charge.lapsed && (
        <LabeledValue label={t('nextCharge')} value={format.day(charge.nextDate, 'medium')} />
      )}
      {account && <LabeledValue label={t('common:fields.account')} value={account.name} />}
      <Button kind="link" label={t('seeCharges', { total: rows.length })} onPress={openRows} />
    </Sheet>
  );
}
