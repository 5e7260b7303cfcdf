import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useLocalStore } from '../../store/StoreProvider';
import { Button } from '../Button';
import { Notice } from '../Notice';
import { useConfirm } from '../overlays/ConfirmProvider';
import { Sheet } from '../overlays/Sheet';
import { useToast } from '../overlays/ToastProvider';
import { Text } from '../Text';

export function RefusedEditsNotice({ count }: { count: number }) {
  const { t } = useTranslation(['sync', 'common']);
  const local = useLocalStore();
  const toast = useToast();
  const confirm = useConfirm();
  const [isOpen, setOpen] = useState(false);
  const reportFailure = () => toast(t('common:saveFailed'));

  async function confirmDiscard() {
    const isConfirmed = await confirm({
      title: t('discardTitle', { count }),
      message: t('discardMessage'),
      confirmLabel: t('discard'),
      destructive: true,
    });
    if (isConfirmed) await local.discardRefused().catch(reportFailure);
  }

  return (
    <>
      <Notice tone="danger" icon="cloud-alert" onPress={() => setOpen(true)}>
        {t('refused', { count })}
      </Notice>
      {isOpen && (
        <Sheet
          title={t('refusedTitle')}
          onClose={() => setOpen(false)}
          footer={
            <>
              <Button kind="danger" label={t('discard')} onPress={confirmDiscard} />
              <Button
                fill
                label={t('common:retry')}
                onPress={() => local.retryRefused().catch(reportFailure)}
              />
            </>
          }
        >
          <Text color="muted">{t('refusedDetail')}</Text>
        </Sheet>
      )}
    </>
  );
}
