import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useOnline } from '../../hooks/useOnline';
import { useSyncStatus } from '../../hooks/useSyncStatus';
import { Notice } from '../Notice';
import { OutdatedAppNotice } from './OutdatedAppNotice';
import { RefusedEditsNotice } from './RefusedEditsNotice';

/** An edit that is sent within this time shows no banner. */
const SENDING_NOTICE_DELAY_MS = 3000;

/** A banner that says what waits to be sent or downloaded. It renders nothing once in sync. */
export function SyncIndicator() {
  return (
    <>
      <OutdatedAppNotice />
      <TransferNotice />
    </>
  );
}

function TransferNotice() {
  const { t } = useTranslation('sync');
  const { state, pendingCount, refusedCount, initialSyncComplete } = useSyncStatus();
  const isDisconnected = !useOnline() || state === 'failing';

  if (refusedCount > 0) return <RefusedEditsNotice count={refusedCount} />;
  if (!initialSyncComplete) {
    return (
      <Notice tone="info" icon="cloud-download-outline">
        {t(isDisconnected ? 'downloadPaused' : 'downloading')}
      </Notice>
    );
  }
  if (pendingCount === 0) return null;
  if (isDisconnected) {
    return (
      <Notice tone="muted" icon="cloud-off-outline">
        {t('waiting', { count: pendingCount })}
      </Notice>
    );
  }
  return (
    <Delayed delayMs={SENDING_NOTICE_DELAY_MS}>
      <Notice tone="muted" icon="cloud-upload-outline">
        {t('sending', { count: pendingCount })}
      </Notice>
    </Delayed>
  );
}

function Delayed({ delayMs, children }: { delayMs: number; children: ReactNode }) {
  const [isVisible, setVisible] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setVisible(true), delayMs);
    return () => clearTimeout(timer);
  }, [delayMs]);
  return isVisible ? children : null;
}
