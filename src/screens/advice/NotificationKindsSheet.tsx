import { INSIGHT_KINDS } from '@alcorte/domain/entities/advice';
import { useTranslation } from 'react-i18next';
import { Column } from '../../components/Layout';
import { Sheet } from '../../components/overlays/Sheet';
import { Text } from '../../components/Text';
import { KindSwitch } from './KindSwitch';
import { NotificationNotice } from './NotificationNotice';

export function NotificationKindsSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation('advice');
  return (
    <Sheet title={t('notifications.title')} onClose={onClose}>
      <Text color="muted">{t('notifications.description')}</Text>
      <NotificationNotice />
      <Column>
        {INSIGHT_KINDS.map((kind) => (
          <KindSwitch key={kind} kind={kind} label={t(`kinds.${kind}`)} />
        ))}
      </Column>
    </Sheet>
  );
}
