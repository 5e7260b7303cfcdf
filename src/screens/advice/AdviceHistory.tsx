import { dayAt } from '@alcorte/domain/day';
import type { AdviceLog } from '@alcorte/domain/entities/advice';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Column } from '../../components/Layout';
import { ListRow } from '../../components/ListRow';
import { Sheet } from '../../components/overlays/Sheet';
import { EmptyState } from '../../components/States';
import { Text } from '../../components/Text';
import { useShortDay } from '../../hooks/useShortDay';
import { useUser } from '../../hooks/useUser';
import { INSIGHT_LOOKS } from './insightLooks';

const PAGE_SIZE = 30;

function useFormatSentDate(): (entry: AdviceLog) => string {
  const { t } = useTranslation('advice');
  const formatShortDay = useShortDay();
  const { timeZone } = useUser();
  return ({ sentAt }) => t('history.sentOn', { day: formatShortDay(dayAt(sentAt, timeZone)) });
}

interface AdviceHistoryProps {
  log: readonly AdviceLog[];
  onSelect: (entryId: string) => void;
}

export function AdviceHistory({ log, onSelect }: AdviceHistoryProps) {
  const { t } = useTranslation(['advice', 'common']);
  const navigation = useNavigation();
  const formatSentDate = useFormatSentDate();
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  const entries = log
    .filter(({ status }) => status !== 'failed')
    .sort((a, b) => b.sentAt - a.sentAt);

  if (entries.length === 0) {
    return (
      <EmptyState
        icon="bell-outline"
        title={t('history.emptyTitle')}
        message={t('history.emptyMessage')}
        action={{
          label: t('common:uploadStatement'),
          onPress: () => navigation.navigate('Upload'),
        }}
      />
    );
  }
  return (
    <Card list>
      {entries.slice(0, visibleCount).map((entry) => (
        <ListRow
          key={entry.id}
          look={INSIGHT_LOOKS[entry.kind]}
          title={entry.title}
          detail={formatSentDate(entry)}
          onPress={() => onSelect(entry.id)}
        />
      ))}
      {entries.length > visibleCount && (
        <Button
          kind="link"
          label={t('history.showOlder')}
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </Card>
  );
}

/** Shows a notification as it was sent, for when its insight is no longer listed. */
export function PastAdviceSheet({ entry, onClose }: { entry: AdviceLog; onClose: () => void }) {
  const { t } = useTranslation('advice');
  const formatSentDate = useFormatSentDate();
  return (
    <Sheet title={t(`kinds.${entry.kind}`)} onClose={onClose}>
      <Column gap="xs">
        <Text variant="strong">{entry.title}</Text>
        <Text>{entry.text}</Text>
      </Column>
      <Text variant="caption" color="muted">
        {formatSentDate(entry)}. {t('history.outdated')}
      </Text>
    </Sheet>
  );
}
