import type { Insight } from '@alcorte/domain/entities/advice';
import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { LabeledValue } from '../../components/LabeledValue';
import { Column } from '../../components/Layout';
import { Sheet } from '../../components/overlays/Sheet';
import { Text } from '../../components/Text';
import { useAllRows } from '../../hooks/useLedger';
import { radius, space, themedStyles } from '../../theme';
import { TransactionRow } from '../transactions/TransactionRow';
import { KindSwitch } from './KindSwitch';
import { useDismissInsight } from './useDismissInsight';
import { useInsightAction } from './useInsightAction';
import { useInsightText } from './useInsightText';

const PREVIEW_ROW_COUNT = 3;

export function InsightSheet({ insight, onClose }: { insight: Insight; onClose: () => void }) {
  const { t } = useTranslation('advice');
  const styles = useStyles();
  const navigation = useNavigation();
  const { title, body, recommendation, valueLabel, formattedValue } = useInsightText(insight);
  const action = useInsightAction(insight.facts);
  const dismiss = useDismissInsight(insight.id);
  const allRows = useAllRows();
  const evidenceRows = useMemo(() => {
    const rowIds = new Set(insight.rowIds);
    return allRows.filter(({ id }) => rowIds.has(id));
  }, [allRows, insight.rowIds]);

  const createClosingHandler = (callback: () => unknown) => () => {
    onClose();
    callback();
  };
  const openRows = () =>
    navigation.navigate('Rows', {
      title: t(`kinds.${insight.facts.kind}`),
      filter: { ids: insight.rowIds },
    });

  return (
    <Sheet
      title={t(`kinds.${insight.facts.kind}`)}
      onClose={onClose}
      footer={
        <>
          <Button kind="secondary" label={t('dismiss')} onPress={createClosingHandler(dismiss)} />
          <Button fill label={action.label} onPress={createClosingHandler(action.onPress)} />
        </>
      }
    >
      <Column gap="xs">
        <Text variant="strong">{title}</Text>
        <Text color="muted">{body}</Text>
      </Column>
      <LabeledValue label={valueLabel} value={formattedValue} />
      <Column gap="xs" style={styles.recommendation}>
        <Text role="heading" aria-level={3} variant="label" color="brandText">
          {t('whatToDo')}
        </Text>
        <Text>{recommendation}</Text>
      </Column>
      {evidenceRows.length > 0 && (
        <Column>
          <Text role="heading" aria-level={3} variant="label" color="muted">
            {t('evidence')}
          </Text>
          {evidenceRows.slice(0, PREVIEW_ROW_COUNT).map((row) => (
            <TransactionRow key={row.id} transaction={row} showDate />
          ))}
          <Button
            kind="link"
            label={t('seeRows', { count: evidenceRows.length })}
            onPress={createClosingHandler(openRows)}
          />
        </Column>
      )}
      <KindSwitch kind={insight.facts.kind} label={t('notifyKind')} />
    </Sheet>
  );
}

const useStyles = themedStyles((colors) => ({
  recommendation: { padding: space.md, borderRadius: radius.md, backgroundColor: colors.brandTint },
}));
