import type { Transaction } from '@alcorte/domain/entities/transaction';
import { useQuery } from '@tanstack/react-query';
import { fromByteArray } from 'base64-js';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/Notice';
import { useMedia } from '../../hooks/useMedia';
import { PhotoCard } from './PhotoCard';

/** The photo that a transaction was made from. Nothing, when it has none. */
export function ReceiptPhoto({ transaction }: { transaction: Pick<Transaction, 'receiptPath'> }) {
  return transaction.receiptPath ? <StoredPhoto path={transaction.receiptPath} /> : null;
}

function StoredPhoto({ path }: { path: string }) {
  const { t } = useTranslation('receipts');
  const media = useMedia();
  const { data: photo, isError } = useQuery({
    queryKey: ['receiptPhoto', path],
    async queryFn() {
      const bytes = await media?.get(path);
      return bytes ? fromByteArray(bytes) : null;
    },
    networkMode: 'always',
    retry: false,
    gcTime: 0,
  });
  if (isError) return <Notice tone="danger">{t('photo.failed')}</Notice>;
  if (photo === null) {
    return (
      <Notice tone="info" icon="cellphone">
        {t('photo.elsewhere')}
      </Notice>
    );
  }
  return photo ? <PhotoCard photo={photo} /> : null;
}
