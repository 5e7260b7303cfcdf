import type { Insight } from '@alcorte/domain/entities/advice';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/Notice';
import { EmptyState, ErrorState, LoadingState } from '../../components/States';
import { SyncIndicator } from '../../components/sync/SyncIndicator';
import { InsightCard } from './InsightCard';
import { NotificationNotice } from './NotificationNotice';
import { useInsightRefresh } from './useInsightRefresh';

interface InsightListProps {
  insights: readonly Insight[];
  onSelect: (insightId: string) => void;
}

export function InsightList({ insights, onSelect }: InsightListProps) {
  const { t } = useTranslation(['advice', 'common']);
  const { status, refresh } = useInsightRefresh();
  const isEmpty = insights.length === 0;
  return (
    <>
      {status !== 'offline' && <SyncIndicator />}
      {!isEmpty && status === 'offline' && (
        <Notice tone="muted" icon="cloud-off-outline">
          {t('offline')}
        </Notice>
      )}
      {!isEmpty && status === 'failed' && (
        <Notice tone="danger" action={{ label: t('common:retry'), onPress: refresh }}>
          {t('refreshFailed')}
        </Notice>
      )}
      <NotificationNotice />
      {isEmpty && <EmptyList status={status} refresh={refresh} />}
      {insights.map((insight) => (
        <InsightCard key={insight.id} insight={insight} onPress={() => onSelect(insight.id)} />
      ))}
    </>
  );
}

function EmptyList({ status, refresh }: ReturnType<typeof useInsightRefresh>) {
  const { t } = useTranslation(['advice', 'common']);
  const navigation = useNavigation();
  switch (status) {
    case 'refreshing':
      return <LoadingState />;
    case 'failed':
      return <ErrorState message={t('refreshFailed')} onRetry={refresh} />;
    case 'offline':
      return (
        <EmptyState
          icon="cloud-off-outline"
          hue="slate"
          title={t('common:refusals.offline')}
          message={t('empty.offline')}
        />
      );
    case 'current':
      return (
        <EmptyState
          icon="lightbulb-on-outline"
          title={t('empty.title')}
          message={t('empty.message')}
          action={{
            label: t('common:uploadStatement'),
            onPress: () => navigation.navigate('Upload'),
          }}
        />
      );
  }
}
