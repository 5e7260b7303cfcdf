import { patch, put, type Change } from '@alcorte/domain/changes';
import { monthOf, type Day } from '@alcorte/domain/day';
import { createPlaceholderAccount } from '@alcorte/domain/entities/account';
import { newTransaction, type Transaction } from '@alcorte/domain/entities/transaction';
import { normalizeMerchant } from '@alcorte/domain/merchant';
import { negate } from '@alcorte/domain/money';
import { toByteArray } from 'base64-js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useToast } from '../../components/overlays/ToastProvider';
import { useMedia } from '../../hooks/useMedia';
import { useSave } from '../../hooks/useSave';
import { useShownMonth } from '../../hooks/useShownMonth';
import { newStamp } from '../../storage/newStamp';
import type { ReceiptFormValues } from './receiptForm';

/** Saves `photo` and its transaction together: if either write fails, neither is kept. */
export function useSaveReceipt(photo: string) {
  const { t } = useTranslation(['receipts', 'transactions']);
  const media = useMedia();
  const save = useSave();
  const toast = useToast();
  const [, showMonth] = useShownMonth();
  const [status, setStatus] = useState<'idle' | 'saving' | 'photoFailed' | 'saved'>('idle');

  async function saveWithPhoto(date: Day, buildChanges: (receiptPath: string | null) => Change[]) {
    if (status === 'saving' || status === 'saved') return;
    setStatus('saving');
    let receiptPath: string | null;
    try {
      receiptPath = media && (await media.put('receipt', toByteArray(photo)));
    } catch {
      setStatus('photoFailed');
      return;
    }
    if (!(await save(buildChanges(receiptPath)))) {
      setStatus('idle');
      if (receiptPath) await media?.remove(receiptPath);
      return;
    }
    setStatus('saved');
    showMonth(monthOf(date));
    toast(t(receiptPath ? 'review.saved' : 'review.savedWithoutPhoto'));
  }

  function createTransaction({ merchant, total, date, categoryId, accountId }: ReceiptFormValues) {
    const defaultAccount = createPlaceholderAccount({
      ...newStamp(),
      name: t('transactions:starterAccount'),
    });
    const transaction = newTransaction({
      ...newStamp(),
      accountId: accountId ?? defaultAccount.id,
      date,
      description: merchant,
      merchantKey: normalizeMerchant(merchant).key,
      amount: negate(total),
      categoryId,
      source: 'receipt',
    });
    return saveWithPhoto(date, (receiptPath) => [
      ...(accountId ? [] : [put('accounts', defaultAccount)]),
      put('transactions', { ...transaction, receiptPath }),
    ]);
  }

  const attachPhoto = ({ id, date }: Transaction) =>
    saveWithPhoto(date, (receiptPath) => [patch('transactions', id, { receiptPath })]);

  return { status, canStorePhoto: media !== null, createTransaction, attachPhoto };
}
