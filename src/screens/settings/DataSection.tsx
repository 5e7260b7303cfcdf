import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { SectionTitle } from '../../components/SectionTitle';
import { useSession } from '../../session/useSession';
import { LegalRows } from '../legal/LegalRows';
import { DeleteAccountSheet } from './DeleteAccountSheet';
import { EraseGuestButton } from './EraseGuestButton';
import { ExportSheet } from './ExportSheet';

export function DataSection() {
  const { t } = useTranslation('settings');
  const isMember = useSession().status === 'member';
  const [openSheet, setOpenSheet] = useState<'export' | 'delete' | null>(null);
  const closeSheet = () => setOpenSheet(null);
  return (
    <>
      <SectionTitle>{t('data')}</SectionTitle>
      <Card list>
        <ListRow
          look={{ icon: 'tray-arrow-up', hue: 'indigo' }}
          title={t('export.title')}
          detail={t('export.detail')}
          onPress={() => setOpenSheet('export')}
        />
        <LegalRows />
      </Card>
      {isMember ? (
        <Button
          kind="danger"
          icon="trash-can-outline"
          label={t('deletion.title')}
          onPress={() => setOpenSheet('delete')}
        />
      ) : (
        <EraseGuestButton />
      )}
      {openSheet === 'export' && <ExportSheet onClose={closeSheet} />}
      {openSheet === 'delete' && (
        <DeleteAccountSheet onExport={() => setOpenSheet('export')} onClose={closeSheet} />
      )}
    </>
  );
}
