import { patch } from '@alcorte/domain/changes';
import type { Transaction } from '@alcorte/domain/entities/transaction';
import { payableCards } from '@alcorte/domain/imports/paidCard';
import { unpairingChanges } from '@alcorte/domain/imports/pairing';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccountOptions } from '../../components/fields/AccountField';
import { SelectField } from '../../components/fields/SelectField';
import { Notice } from '../../components/Notice';
import { useFormat } from '../../hooks/useFormat';
import { useAllRows, useRecords } from '../../hooks/useLedger';
import { useSave } from '../../hooks/useSave';

function useSavedRow(id: string | null | undefined): Transaction | undefined {
  const rows = useAllRows();
  return useMemo(() => (id ? rows.find((row) => row.id === id) : undefined), [rows, id]);
}

/** Shows a transfer's other half, or asks which card a payment went to. It saves by itself. */
export function PairingSection({ transaction }: { transaction: Transaction }) {
  const row = useSavedRow(transaction.id);
  const partner = useSavedRow(row?.pairId);
  if (!row) return null;
  return partner ? <OtherHalf row={row} partner={partner} /> : <PaidCard row={row} />;
}

function OtherHalf({ row, partner }: { row: Transaction; partner: Transaction }) {
  const { t } = useTranslation('imports');
  const format = useFormat();
  const save = useSave();
  const account = useRecords('accounts').find(({ id }) => id === partner.accountId);
  const unpair = () => save(unpairingChanges(row, { rows: [row, partner] }));
  return (
    <Notice
      tone="info"
      icon="swap-horizontal"
      action={{ label: t('pairing.undo'), onPress: unpair }}
    >
      {t('pairing.paired', {
        amount: format.money(partner.amount, { currency: account?.currency, signed: true }),
        account: account?.name,
        day: format.day(partner.date),
      })}
    </Notice>
  );
}

function PaidCard({ row }: { row: Transaction }) {
  const { t } = useTranslation('imports');
  const save = useSave();
  const cards = payableCards(row, useRecords('accounts'));
  const options = useAccountOptions().filter(({ value }) => cards.some(({ id }) => id === value));
  if (options.length === 0) return null;
  return (
    <SelectField<string | null>
      label={t('pairing.whichCard')}
      hint={t('pairing.whichCardHint')}
      options={[...options, { value: null, label: t('pairing.otherCard') }]}
      value={row.counterAccountId}
      onChange={(counterAccountId) => save([patch('transactions', row.id, { counterAccountId })])}
    />
  );
}
