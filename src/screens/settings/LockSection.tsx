import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { Notice } from '../../components/Notice';
import { SectionTitle } from '../../components/SectionTitle';
import { SwitchRow } from '../../components/SwitchRow';
import { useLockSetting } from './AppLock';

export function LockSection() {
  const { t } = useTranslation('settings');
  const { enabled, setEnabled } = useLockSetting();
  const mutation = useMutation({ mutationFn: setEnabled, networkMode: 'always' });
  return (
    <>
      <SectionTitle>{t('lock.title')}</SectionTitle>
      <Card list>
        <SwitchRow
          label={t('lock.label')}
          detail={t('lock.detail')}
          value={enabled}
          disabled={mutation.isPending}
          onChange={mutation.mutate}
        />
      </Card>
      {mutation.data === 'unavailable' && <Notice tone="danger">{t('lock.unavailable')}</Notice>}
      {mutation.isError && <Notice tone="danger">{t('lock.failed')}</Notice>}
    </>
  );
}
