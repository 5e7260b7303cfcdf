import type { Insight } from '@alcorte/domain/entities/advice';
import { isUrgent } from '@alcorte/domain/insights/ranking';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { IconTile } from '../../components/IconTile';
import { Column, Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { space, themedStyles } from '../../theme';
import { INSIGHT_LOOKS } from './insightLooks';
import { useInsightText } from './useInsightText';

export function InsightCard({ insight, onPress }: { insight: Insight; onPress: () => void }) {
  const { t } = useTranslation('advice');
  const styles = useStyles();
  const { title, body, valueLabel, formattedValue } = useInsightText(insight);
  return (
    <Touchable onPress={onPress}>
      <Card>
        <Row gap="md">
          <IconTile {...INSIGHT_LOOKS[insight.facts.kind]} />
          <Column fill>
            <Text variant="strong">{title}</Text>
          </Column>
          <Icon name="chevron-right" color="muted" />
        </Row>
        <Text variant="caption" color="muted">
          {body}
        </Text>
        <Row spread wrap style={styles.valueRow}>
          <Row>
            {isUrgent(insight) && <Badge tone="danger" label={t('urgent')} />}
            <Text variant="label" color="muted">
              {valueLabel}
            </Text>
          </Row>
          <Text variant="title" color={isUrgent(insight) ? 'danger' : 'text'} style={styles.value}>
            {formattedValue}
          </Text>
        </Row>
      </Card>
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  valueRow: { paddingTop: space.md, borderTopWidth: 1, borderColor: colors.border },
  value: { fontVariant: ['tabular-nums'] },
}));
