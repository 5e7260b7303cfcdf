import { useTranslation } from 'react-i18next';
import { useSyncStatus } from '../../hooks/useSyncStatus';
import { Notice } from '../Notice';

/** Renders only while the account has a record that this app version cannot parse. */
export function OutdatedAppNotice() {
  const { t } = useTranslation('sync');
  return useSyncStatus().hasUnreadable && <Notice tone="danger">{t('outdated')}</Notice>;
}
