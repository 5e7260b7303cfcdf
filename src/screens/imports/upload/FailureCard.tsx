import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { Column, Row } from '../../../components/Layout';
import { Text } from '../../../components/Text';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { describeUploadError } from './uploadErrors';
import type { UploadError } from './useUploadStatement';

export function FailureMessage({ cause }: { cause: string }) {
  const { t } = useTranslation('imports');
  useAnnouncement(`${t('failed')}. ${cause}`);
  return (
    <Row accessible role="alert" aria-live="assertive" gap="md" style={styles.message}>
      <Icon name="alert-circle" size={26} color="danger" />
      <Column fill gap="xs">
        <Text variant="strong">{t('failed')}</Text>
        <Text color="muted">{cause}</Text>
      </Column>
    </Row>
  );
}

interface FailureCardProps {
  error: UploadError;
  /** Undefined when this device does not have the file. */
  onRetry?: () => unknown;
  onPickAnother: () => unknown;
}

export function FailureCard({ error, onRetry, onPickAnother }: FailureCardProps) {
  const { t } = useTranslation(['imports', 'common']);
  return (
    <Card>
      <FailureMessage cause={describeUploadError(error)} />
      <Row wrap>
        {onRetry && <Button fill kind="secondary" label={t('common:retry')} onPress={onRetry} />}
        <Button fill label={t('pick.another')} onPress={onPickAnother} />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ message: { alignItems: 'flex-start' } });
