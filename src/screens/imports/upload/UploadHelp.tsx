import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';

export function UploadHelp() {
  const { t } = useTranslation('imports');
  return (
    <Card list title={t('help.title')}>
      <ListRow
        look={{ icon: 'cellphone', hue: 'cyan' }}
        title={t('help.app')}
        detail={t('help.appDetail')}
      />
      <ListRow
        look={{ icon: 'email-outline', hue: 'violet' }}
        title={t('help.mail')}
        detail={t('help.mailDetail')}
      />
    </Card>
  );
}
