import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '../../../components/Card';
import { EmptyState } from '../../../components/States';
import { useTier } from '../../../hooks/useUser';
import { PDF_LOOK } from '../looks';

export function PickCard({ isOnline, onPick }: { isOnline: boolean; onPick: () => unknown }) {
  const { t } = useTranslation(['imports', 'common']);
  const isGuest = useTier() === 'guest';
  return (
    <Card style={styles.card}>
      {isOnline ? (
        <EmptyState
          {...PDF_LOOK}
          title={t('pick.title')}
          message={t(isGuest ? 'pick.guestHint' : 'pick.memberHint')}
          action={{ label: t('pick.one'), onPress: onPick }}
        />
      ) : (
        <EmptyState
          icon="cloud-off-outline"
          hue="slate"
          title={t('common:refusals.offline')}
          message={t('offline')}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { padding: 0 } });
