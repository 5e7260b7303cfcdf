import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FloatingButton } from '../../components/FloatingButton';
import { Column } from '../../components/Layout';
import { ListRow } from '../../components/ListRow';
import { Sheet } from '../../components/overlays/Sheet';
import { TransactionSheet } from './TransactionSheet';

/** The floating menu with the three ways to bring transactions in. */
export function AddMenu() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [open, setOpen] = useState<'menu' | 'form' | null>(null);
  const close = () => setOpen(null);

  function go(route: 'Upload' | 'Receipt') {
    close();
    navigation.navigate(route);
  }

  return (
    <>
      <FloatingButton label={t('add')} onPress={() => setOpen('menu')} />
      {open === 'menu' && (
        <Sheet title={t('add')} onClose={close}>
          <Column>
            <ListRow
              title={t('uploadStatement')}
              look={{ icon: 'file-upload-outline', hue: 'amber' }}
              onPress={() => go('Upload')}
            />
            <ListRow
              title={t('snapReceipt')}
              look={{ icon: 'camera-outline', hue: 'blue' }}
              onPress={() => go('Receipt')}
            />
            <ListRow
              title={t('addTransaction')}
              look={{ icon: 'pencil-outline', hue: 'green' }}
              onPress={() => setOpen('form')}
            />
          </Column>
        </Sheet>
      )}
      {open === 'form' && <TransactionSheet onClose={close} />}
    </>
  );
}
