import { PermissionStatus } from 'expo-camera';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/Notice';
import { AllowanceNotice } from '../../components/plans/AllowanceNotice';
import { Screen } from '../../components/Screen';
import { EmptyState, LoadingState } from '../../components/States';
import { asErrand } from '../../services/errands';
import { useServices } from '../../services/ServicesProvider';
import { shrinkPhoto } from './shrinkPhoto';
import { useCameraPermission } from './useCameraPermission';
import { Viewfinder } from './Viewfinder';

export function CaptureStep({ onCapture }: { onCapture: (photo: string) => void }) {
  const { t } = useTranslation('receipts');
  const { files } = useServices();
  const [status, setStatus] = useState<'idle' | 'processing' | 'failed'>('idle');

  function processPhoto(uri: string) {
    setStatus('processing');
    shrinkPhoto(uri, files).then(onCapture, () => setStatus('failed'));
  }

  async function openGallery() {
    try {
      const { assets } = await asErrand(() => launchImageLibraryAsync({ mediaTypes: 'images' }));
      if (assets?.[0]) processPhoto(assets[0].uri);
    } catch {
      setStatus('failed');
    }
  }

  return (
    <Screen title={t('title')}>
      {status === 'failed' && <Notice tone="danger">{t('pickFailed')}</Notice>}
      {status === 'processing' ? (
        <LoadingState />
      ) : (
        <CameraPanel onCapture={processPhoto} onOpenGallery={() => void openGallery()} />
      )}
      <AllowanceNotice kind="receipts" />
    </Screen>
  );
}

interface CameraPanelProps {
  onCapture: (uri: string) => void;
  onOpenGallery: () => void;
}

/** Renders the viewfinder, or the reason why the camera is unavailable. */
function CameraPanel(props: CameraPanelProps) {
  const { t } = useTranslation(['receipts', 'common']);
  const { openSettings } = useServices();
  const { status, requestPermission } = useCameraPermission();
  const [hasCameraError, setHasCameraError] = useState(false);
  const galleryAction = { label: t('gallery'), onPress: props.onOpenGallery };

  if (!status) return <LoadingState />;
  if (status === PermissionStatus.UNDETERMINED) {
    return (
      <EmptyState
        icon="camera-outline"
        title={t('ask.title')}
        message={t('ask.message')}
        action={{ label: t('ask.allow'), onPress: requestPermission }}
        otherAction={galleryAction}
      />
    );
  }
  if (status === PermissionStatus.DENIED) {
    return (
      <EmptyState
        icon="camera-off-outline"
        title={t('denied.title')}
        message={t('denied.message')}
        action={{ label: t('denied.settings'), onPress: openSettings }}
        otherAction={galleryAction}
      />
    );
  }
  if (hasCameraError) {
    return (
      <EmptyState
        icon="camera-off-outline"
        hue="red"
        title={t('cameraFailed.title')}
        message={t('cameraFailed.message')}
        action={{ label: t('common:retry'), onPress: () => setHasCameraError(false) }}
        otherAction={galleryAction}
      />
    );
  }
  return <Viewfinder {...props} onError={() => setHasCameraError(true)} />;
}
