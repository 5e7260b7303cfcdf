import { useIsFocused } from '@react-navigation/native';
import { CameraView } from 'expo-camera';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { BrandFill } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { Column, Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { gradients, radius, space, themedStyles } from '../../theme';

interface ViewfinderProps {
  onCapture: (uri: string) => void;
  onOpenGallery: () => void;
  onError: () => void;
}

export function Viewfinder({ onCapture, onOpenGallery, onError }: ViewfinderProps) {
  const { t } = useTranslation('receipts');
  const styles = useStyles();
  const isFocused = useIsFocused();
  const cameraRef = useRef<CameraView>(null);
  const [isReady, setIsReady] = useState(false);
  const [isTorchOn, setIsTorchOn] = useState(false);

  async function takePhoto() {
    if (!cameraRef.current) return;
    setIsReady(false);
    try {
      const { uri } = await cameraRef.current.takePictureAsync();
      onCapture(uri);
    } catch {
      onError();
    }
  }

  return (
    <View style={styles.frame}>
      <Column fill>
        {isFocused && (
          <CameraView
            ref={cameraRef}
            style={StyleSheet.absoluteFill}
            facing="back"
            enableTorch={isTorchOn}
            onCameraReady={() => setIsReady(true)}
            onMountError={onError}
          />
        )}
      </Column>
      <Column gap="md" style={styles.controls}>
        <Text variant="caption" color="onDarkMuted" centered>
          {t('hint')}
        </Text>
        <Row style={styles.buttons}>
          <IconButton
            icon="image-outline"
            color="onDark"
            label={t('gallery')}
            onPress={onOpenGallery}
          />
          <Touchable
            aria-label={t('take')}
            disabled={!isReady}
            onPress={() => void takePhoto()}
            style={styles.shutter}
          >
            <BrandFill />
            <Icon name="camera" size={28} color="onDark" />
          </Touchable>
          <IconButton
            icon={isTorchOn ? 'flashlight' : 'flashlight-off'}
            color={isTorchOn ? 'onDarkBrand' : 'onDark'}
            label={t(isTorchOn ? 'torchOff' : 'torchOn')}
            onPress={() => setIsTorchOn(!isTorchOn)}
          />
        </Row>
      </Column>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  frame: {
    flex: 1,
    minHeight: 320,
    borderRadius: radius.lg,
    backgroundColor: gradients.headline[0],
    overflow: 'hidden',
  },
  controls: { padding: space.md, paddingBottom: space.lg },
  buttons: { justifyContent: 'space-around' },
  shutter: {
    width: 72,
    height: 72,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    borderWidth: 3,
    borderColor: colors.onDark,
    overflow: 'hidden',
  },
}));
