import type { Receipt } from '@alcorte/domain/calls/receipts';
import { useNavigation } from '@react-navigation/native';
import { useStore } from '@tanstack/react-form';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { useForm } from '../../components/fields/useForm';
import { Column } from '../../components/Layout';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { useConfirmBeforeLeaving } from '../../hooks/useConfirmBeforeLeaving';
import { useRecords } from '../../hooks/useLedger';
import { useToday } from '../../hooks/useToday';
import { useAppSelector } from '../../store';
import { selectUsualAccountId } from '../../store/selectors';
import { AccountSheet } from '../accounts/AccountSheet';
import { DuplicateNotice } from './DuplicateNotice';
import { PhotoCard } from './PhotoCard';
import { receiptFormSchema, selectInitialCategory } from './receiptForm';
import { useSaveReceipt } from './useSaveReceipt';

/** Closes the screen once `isSaved`; until then, leaving it requires confirmation. */
function useCloseWhenSaved(isSaved: boolean) {
  const navigation = useNavigation();
  useConfirmBeforeLeaving(!isSaved);
  useEffect(() => {
    if (isSaved) navigation.goBack();
  }, [isSaved, navigation]);
}

export function ReviewStep({ photo, receipt }: { photo: string; receipt: Receipt }) {
  const { t } = useTranslation(['receipts', 'transactions']);
  const today = useToday();
  const rules = useRecords('categoryRules');
  const categories = useRecords('categories');
  const usualAccountId = useAppSelector(selectUsualAccountId);
  const { status, canStorePhoto, createTransaction, attachPhoto } = useSaveReceipt(photo);
  const [isAddingAccount, setIsAddingAccount] = useState(false);
  const [initialValues] = useState(() => ({
    merchant: receipt.merchant ?? '',
    total: receipt.total ?? '',
    date: receipt.date,
    categoryId: selectInitialCategory(receipt, rules, categories),
    accountId: usualAccountId ?? null,
  }));
  const form = useForm(receiptFormSchema, initialValues, createTransaction);
  const { total, date, accountId } = useStore(form.store, ({ values }) => values);
  useCloseWhenSaved(status === 'saved');

  const extractedFields = [receipt.merchant, receipt.total, receipt.date];
  const isPartial = extractedFields.includes(null) && extractedFields.some(Boolean);
  return (
    <Screen
      title={t('review.title')}
      footer={
        <Column fill gap="md">
          {status === 'photoFailed' && <Notice tone="danger">{t('review.photoNotWritten')}</Notice>}
          <Button
            label={t('review.confirm')}
            busy={status === 'saving'}
            onPress={() => form.handleSubmit()}
          />
        </Column>
      }
    >
      <PhotoCard photo={photo} />
      {!canStorePhoto && <Notice tone="info">{t('review.photoNotKept')}</Notice>}
      {isPartial && <Notice>{t('review.incomplete')}</Notice>}
      {status !== 'saving' && status !== 'saved' && (
        <DuplicateNotice
          totalText={total}
          date={date}
          onAttach={canStorePhoto ? attachPhoto : undefined}
        />
      )}
      <Card>
        <form.AppField name="total">
          {(field) => <field.Money label={t('review.total')} />}
        </form.AppField>
        <form.AppField name="merchant">
          {(field) => <field.Text label={t('review.merchant')} />}
        </form.AppField>
        <form.AppField name="date">
          {(field) => <field.Date label={t('review.date')} max={today} />}
        </form.AppField>
        <form.AppField name="categoryId">
          {(field) => <field.Category label={t('review.category')} kinds={['expense']} />}
        </form.AppField>
        {accountId === null ? (
          <Notice tone="muted">{t('transactions:starterNotice')}</Notice>
        ) : (
          <form.AppField name="accountId">
            {(field) => <field.Account label={t('review.account')} />}
          </form.AppField>
        )}
        <Button
          kind="link"
          icon="plus"
          label={t('review.newAccount')}
          onPress={() => setIsAddingAccount(true)}
        />
      </Card>
      {isAddingAccount && (
        <AccountSheet
          onSaved={({ id }) => form.setFieldValue('accountId', id)}
          onClose={() => setIsAddingAccount(false)}
        />
      )}
    </Screen>
  );
}
