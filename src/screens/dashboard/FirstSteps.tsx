import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '../../components/Card';
import { Notice } from '../../components/Notice';
import { EmptyState } from '../../components/States';

/** The dashboard before there is anything to count. */
export function FirstSteps({ onAddByHand }: { onAddByHand: () => void }) {
  const { t } = useTranslation('dashboard');
  const navigation = useNavigation();
  return (
    <>
      <Card style={styles.card}>
        <EmptyState
          icon="file-chart-outline"
          title={t('empty.title')}
          message={t('empty.message')}
          action={{ label: t('empty.action'), onPress: () => navigation.navigate('Upload') }}
          otherAction={{ label: t('empty.byHand'), onPress: onAddByHand }}
        />
      </Card>
      <Notice tone="positive" icon="shield-check-outline">
        {t('empty.promise')}
      </Notice>
    </>
  );
}

const styles = StyleSheet.create({ card: { paddingHorizontal: 0, paddingBottom: 0 } });
