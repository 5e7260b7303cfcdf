import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { IconTile } from '../../components/IconTile';
import { Row } from '../../components/Layout';
import { MoneyText } from '../../components/MoneyText';
import { Text } from '../../components/Text';
import type { Look } from '../../constants/looks';
import { useCategoryLookup } from '../../hooks/useCategories';
import { hues, radius, space, useScheme } from '../../theme';

function TiltedCard({ title, children, ...look }: Look & { title: string; children: ReactNode }) {
  return (
    <Card aria-hidden style={styles.card}>
      <Row gap="md">
        <IconTile {...look} />
        <Text variant="strong">{title}</Text>
      </Row>
      {children}
    </Card>
  );
}

export function UploadPicture() {
  const { t } = useTranslation('welcome');
  const categoryOf = useCategoryLookup();
  const scheme = useScheme();
  return (
    <TiltedCard icon="file-pdf-box" hue="red" title={t('upload.card')}>
      {Object.entries({ groceries: 136, food: 92, transport: 54 }).map(([id, width]) => (
        <Row key={id}>
          <Text variant="caption" style={styles.barLabel}>
            {categoryOf(id).name}
          </Text>
          <View
            style={[styles.bar, { width, backgroundColor: hues[categoryOf(id).hue][scheme] }]}
          />
        </Row>
      ))}
    </TiltedCard>
  );
}

const SUM = [
  ['opening', '12480.00'],
  ['rows', '-3329.60'],
  ['closing', '9150.40'],
] as const;

export function CheckPicture() {
  const { t } = useTranslation('welcome');
  return (
    <TiltedCard icon="check-decagram" hue="green" title={t('check.card')}>
      {SUM.map(([line, amount]) => (
        <Row key={line} spread>
          <Text variant="caption">{t(`check.${line}`)}</Text>
          <MoneyText variant="label" amount={amount} />
        </Row>
      ))}
    </TiltedCard>
  );
}

export function PrivacyPicture() {
  const { t } = useTranslation('welcome');
  return (
    <TiltedCard icon="shield-lock" hue="blue" title={t('privacy.card')}>
      {(['noLogin', 'noAds', 'yours'] as const).map((line) => (
        <Row key={line}>
          <Icon name="check" size={16} color="positive" />
          <Text variant="caption">{t(`privacy.${line}`)}</Text>
        </Row>
      ))}
    </TiltedCard>
  );
}

const styles = StyleSheet.create({
  card: {
    width: 288,
    gap: space.sm,
    transform: [{ rotate: '-3deg' }],
  },
  barLabel: { width: 96 },
  bar: { height: 12, borderRadius: radius.round },
});
