import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { Column, Row } from '../../../components/Layout';
import { ProgressBar } from '../../../components/ProgressBar';
import { Text } from '../../../components/Text';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { space, useColors } from '../../../theme';

const STEPS = ['uploading', 'extracting', 'ready'] as const;
/** A callable reports no upload progress, so the first step's duration is estimated at 4 Mbit/s. */
const UPLOAD_BYTES_PER_MS = 500;
const SLOW_EXTRACTION_MS = 10_000;

function useHasElapsed(durationMs: number): boolean {
  const [hasElapsed, setHasElapsed] = useState(durationMs === 0);
  useEffect(() => {
    const timer = setTimeout(() => setHasElapsed(true), durationMs);
    return () => clearTimeout(timer);
  }, [durationMs]);
  return hasElapsed;
}

export function ProgressCard({
  uploadBytes = 0,
  isReady = false,
}: {
  uploadBytes?: number;
  isReady?: boolean;
}) {
  const { t } = useTranslation('imports');
  const colors = useColors();
  const uploadMs = uploadBytes / UPLOAD_BYTES_PER_MS;
  const isUploaded = useHasElapsed(uploadMs) || isReady;
  const isSlow = useHasElapsed(uploadMs + SLOW_EXTRACTION_MS) && !isReady;
  const activeIndex = isReady
    ? STEPS.length
    : STEPS.indexOf(isUploaded ? 'extracting' : 'uploading');
  useAnnouncement(t(`steps.${STEPS[activeIndex] ?? 'ready'}.title`));

  return (
    <Card aria-live="polite" style={styles.card}>
      {STEPS.map((step, index) => (
        <Row key={step} gap="md">
          <View style={styles.indicator}>
            {index < activeIndex && <Icon name="check-circle" size={26} color="positive" />}
            {index === activeIndex && <ActivityIndicator aria-hidden color={colors.brand} />}
            {index > activeIndex && <Icon name="circle-outline" size={24} color="outline" />}
          </View>
          <Column fill>
            <Text variant="strong">
              {step === 'uploading' && isUploaded ? t('steps.uploaded') : t(`steps.${step}.title`)}
            </Text>
            <Text variant="caption" color="muted">
              {step === 'extracting' && isSlow ? t('steps.slow') : t(`steps.${step}.detail`)}
            </Text>
          </Column>
        </Row>
      ))}
      <ProgressBar label={t('steps.progress')} progress={(activeIndex + 0.75) / STEPS.length} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.lg },
  indicator: { width: 26, alignItems: 'center' },
});
