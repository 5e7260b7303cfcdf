import { rankInsights } from '@alcorte/domain/insights/ranking';
import { includesPro } from '@alcorte/domain/plans';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ChipChoice } from '../../components/Chip';
import { Gate } from '../../components/Gate';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { useRecords } from '../../hooks/useLedger';
import { useToday } from '../../hooks/useToday';
import { useTier } from '../../hooks/useUser';
import type { ScreenProps } from '../../navigation/types';
import { AdviceHistory, PastAdviceSheet } from './AdviceHistory';
import { InsightList } from './InsightList';
import { InsightSheet } from './InsightSheet';
import { NotificationKindsSheet } from './NotificationKindsSheet';

const VIEWS = ['current', 'sent'] as const;

export function InsightsScreen({ route, navigation }: ScreenProps<'Insights'>) {
  const { t } = useTranslation('advice');
  const [view, setView] = useState<(typeof VIEWS)[number]>('current');
  const [isChoosingKinds, setIsChoosingKinds] = useState(false);
  const hasPro = includesPro(useTier());
  const insights = rankInsights(useRecords('insights'), useToday());
  const log = useRecords('adviceLog');

  // The selection is a route parameter, so that a tapped notification can set it.
  const selectedId = route.params?.insightId;
  const selectInsight = (insightId?: string) => navigation.setParams({ insightId });
  const selectedInsight = hasPro ? insights.find(({ id }) => id === selectedId) : undefined;
  const selectedEntry = log.find(({ id }) => id === selectedId);

  return (
    <Screen
      title={t('title')}
      actions={
        hasPro && (
          <IconButton
            icon="bell-cog-outline"
            label={t('notifications.title')}
            onPress={() => setIsChoosingKinds(true)}
          />
        )
      }
    >
      {(hasPro || log.length > 0) && (
        <ChipChoice
          label={t('views.label')}
          options={VIEWS.map((value) => ({ value, label: t(`views.${value}`) }))}
          value={view}
          onChange={setView}
        />
      )}
      {view === 'sent' ? (
        <AdviceHistory log={log} onSelect={selectInsight} />
      ) : (
        <Gate needs="pro" icon="lightbulb-on-outline" pitch={t('pitch')}>
          <InsightList insights={insights} onSelect={selectInsight} />
        </Gate>
      )}
      {selectedInsight && (
        <InsightSheet insight={selectedInsight} onClose={() => selectInsight()} />
      )}
      {!selectedInsight && selectedEntry && (
        <PastAdviceSheet entry={selectedEntry} onClose={() => selectInsight()} />
      )}
      {isChoosingKinds && <NotificationKindsSheet onClose={() => setIsChoosingKinds(false)} />}
    </Screen>
  );
}
