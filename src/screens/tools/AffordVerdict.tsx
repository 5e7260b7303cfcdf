import type { Affordability } from '@alcorte/domain/planning/affordability';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { Column, Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { useAnnouncement } from '../../hooks/useAnnouncement';

const VERDICT_ICONS = {
  yes: { icon: 'check-circle-outline', hue: 'green' },
  tight: { icon: 'alert-outline', hue: 'amber' },
  no: { icon: 'close-circle-outline', hue: 'red' },
} as const;

export function AffordVerdict({ verdict, monthsNeeded }: Affordability) {
  const { t } = useTranslation('tools');
  useAnnouncement(t(`afford.verdicts.${verdict}`));
  return (
    <Card accessible aria-live="polite">
      <Row gap="md">
        <IconTile size={52} {...VERDICT_ICONS[verdict]} />
        <Column fill>
          <Text variant="title">{t(`afford.verdicts.${verdict}`)}</Text>
          <Text variant="caption" color="muted">
            {t(`afford.reasons.${verdict}`)}
          </Text>
        </Column>
      </Row>
      <Text>
        {monthsNeeded === null
          ? t('afford.noSurplus')
          : t('afford.monthsNeeded', { count: monthsNeeded })}
      </Text>
    </Card>
  );
}
