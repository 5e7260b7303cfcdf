import { put } from '@alcorte/domain/changes';
import { monthOf } from '@alcorte/domain/day';
import { createPlaceholderAccount } from '@alcorte/domain/entities/account';
import { newTransaction, type Transaction } from '@alcorte/domain/entities/transaction';
import { pairingChanges } from '@alcorte/domain/imports/pairing';
import { editedRow } from '@alcorte/domain/ledger/edits';
import { normalizeMerchant } from '@alcorte/domain/merchant';
import { useTranslation } from 'react-i18next';
import { useToast } from '../../components/overlays/ToastProvider';
import { useSave } from '../../hooks/useSave';
import { useShownMonth } from '../../hooks/useShownMonth';
import { newStamp } from '../../storage/newStamp';
import { useOfferRule } from '../categories/useOfferRule';
import { useReadLedger } from '../imports/useReadLedger';
import type { TransactionValues } from './transactionForm';

/** Saves what the transaction form holds. `onSaved` runs only when that worked. */
export function useSaveTransaction(onSaved: () => void) {
  const { t } = useTranslation('transactions');
  const save = useSave();
  const toast = useToast();
  const readLedger = useReadLedger();
  const offerRule = useOfferRule();
  const [, showMonth] = useShownMonth();

  async function addTransaction(values: TransactionValues) {
    const placeholder = createPlaceholderAccount({ ...newStamp(), name: t('starterAccount') });
    const row = newTransaction({
      ...newStamp(),
      ...values,
      accountId: values.accountId ?? placeholder.id,
      merchantKey: normalizeMerchant(values.description).key,
      source: 'manual',
    });
    const saved = await save([
      ...(values.accountId ? [] : [put('accounts', placeholder)]),
      put('transactions', row),
      ...pairingChanges([row], readLedger()),
    ]);
    if (!saved) return;
    onSaved();
    showMonth(monthOf(row.date));
    toast(t('added'));
  }

  async function editTransaction(opened: Transaction, { accountId, ...values }: TransactionValues) {
    const { row, changes } = editedRow(
      opened,
      { ...values, accountId: accountId ?? opened.accountId },
      readLedger(),
    );
    if (!(await save(changes))) return;
    onSaved();
    if (values.categoryId === opened.categoryId) return;
    const { id, merchantKey, description, categoryId } = row;
    await offerRule({ merchantKey, merchant: description, categoryId, exceptId: id });
  }

  return { addTransaction, editTransaction };
}
