import type { Tier } from '@alcorte/domain/entities/user';
import { ALLOWANCES } from '@alcorte/domain/plans';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { IconTile } from '../../components/IconTile';
import { Column, Row } from '../../components/Layout';
import { usePlanStatus } from '../../components/plans/usePlanStatus';
import { Text } from '../../components/Text';
import { radius, space, themedStyles } from '../../theme';

const TIER_DETAILS = {
  free: { icon: 'wallet-outline', hue: 'green', features: ['reading', 'planning', 'backup'] },
  plus: { icon: 'file-document-plus-outline', hue: 'blue', features: ['allOfFree'] },
  pro: {
    icon: 'star-four-points',
    hue: 'amber',
    features: ['allOfPlus', 'smart', 'patterns', 'chat', 'advice'],
  },
  family: {
    icon: 'account-group-outline',
    hue: 'plum',
    features: ['proForSix', 'household', 'sharedBudgets'],
  },
} as const;

export function TierCard({ tier, children }: { tier: Tier; children: ReactNode }) {
  const { t } = useTranslation('plans');
  const styles = useStyles();
  const planStatus = usePlanStatus();
  const { features, ...look } = TIER_DETAILS[tier];
  const isCurrent = planStatus.tier === tier;
  return (
    <Card style={isCurrent && styles.current}>
      <Row gap="md">
        <IconTile {...look} />
        <Column fill>
          <Row wrap>
            <Text role="heading" aria-level={3} variant="title">
              {t(`tiers.${tier}`)}
            </Text>
            {isCurrent && (
              <Badge
                tone="brand"
                label={t(planStatus.source === 'trial' ? 'onTrial' : 'current')}
              />
            )}
          </Row>
          <Text variant="caption" color="muted">
            {t(`pitch.${tier}`)}
          </Text>
        </Column>
      </Row>
      <Row style={styles.allowances}>
        {(['statements', 'receipts'] as const).map((kind) => (
          <Column key={kind} accessible style={styles.allowance}>
            <Text variant="title">{ALLOWANCES[tier][kind]}</Text>
            <Text variant="small" color="muted">
              {t(`perMonth.${kind}`)}
            </Text>
          </Column>
        ))}
      </Row>
      <Column gap="sm">
        {features.map((feature) => (
          <Row key={feature} style={styles.feature}>
            <Icon name="check-circle" color="positive" size={18} />
            <Column fill>
              <Text variant="caption">{t(`features.${feature}`)}</Text>
            </Column>
          </Row>
        ))}
      </Column>
      {children}
    </Card>
  );
}

const useStyles = themedStyles((colors) => ({
  current: { borderColor: colors.brand },
  allowances: { alignItems: 'stretch' },
  allowance: {
    flexGrow: 1,
    flexShrink: 1,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.sm,
    backgroundColor: colors.ground,
  },
  feature: { alignItems: 'flex-start' },
}));
