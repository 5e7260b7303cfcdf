import { EMPTY_RECEIPT, type Receipt } from '@alcorte/domain/calls/receipts';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { gradients, radius } from '../../theme';
import { photoSource } from './PhotoCard';
import { useExtractReceipt } from './useExtractReceipt';

interface PreviewStepProps {
  photo: string;
  onRetake: () => void;
  onContinue: (receipt: Receipt) => void;
}

export function PreviewStep({ photo, onRetake, onContinue }: PreviewStepProps) {
  const { t } = useTranslation('receipts');
  const { startExtraction, canExtract, isPending, errorMessage } = useExtractReceipt(
    photo,
    onContinue,
  );
  const manualEntryAction = { label: t('typeIn'), onPress: () => onContinue(EMPTY_RECEIPT) };
  return (
    <Screen
      title={t('title')}
      footer={
        <>
          <Button kind="secondary" label={t('retake')} disabled={isPending} onPress={onRetake} />
          <Button
            fill
            label={t(isPending ? 'reading' : 'read')}
            busy={isPending}
            disabled={!canExtract}
            onPress={startExtraction}
          />
        </>
      }
    >
      {errorMessage && (
        <Notice tone="danger" action={manualEntryAction}>
          {errorMessage}
        </Notice>
      )}
      <Image
        source={photoSource(photo)}
        accessibilityLabel={t('photo.label')}
        resizeMode="contain"
        style={styles.photo}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  photo: {
    flex: 1,
    minHeight: 240,
    borderRadius: radius.lg,
    backgroundColor: gradients.headline[0],
  },
});
