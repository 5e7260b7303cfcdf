import { LinearGradient } from 'expo-linear-gradient';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Keyboard, Platform, StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { Button } from '../../components/Button';
import { IconTile } from '../../components/IconTile';
import { Column } from '../../components/Layout';
import { Logo } from '../../components/Logo';
import { Text } from '../../components/Text';
import { space, useColors } from '../../theme';

export function LockScreen({ onUnlock }: { onUnlock: () => unknown }) {
  const { t } = useTranslation('settings');
  const { card, brandTint } = useColors();

  useEffect(() => {
    Keyboard.dismiss();
    if (Platform.OS !== 'android') return;
    // Back would otherwise act on the screens underneath.
    const listener = BackHandler.addEventListener('hardwareBackPress', () => {
      BackHandler.exitApp();
      return true;
    });
    return () => listener.remove();
  }, []);

  return (
    <LinearGradient colors={[card, card, brandTint]} style={StyleSheet.absoluteFill}>
      <SafeAreaView style={styles.screen}>
        <Column style={styles.centered}>
          <Logo />
        </Column>
        <Column fill gap="md" style={styles.centered}>
          <IconTile icon="lock-outline" hue="amber" size={72} />
          <Text role="heading" aria-level={2} variant="title" centered>
            {t('lock.locked')}
          </Text>
          <Text color="muted" centered>
            {t('lock.how')}
          </Text>
        </Column>
        <Button icon="fingerprint" label={t('lock.unlock')} onPress={onUnlock} />
      </SafeAreaView>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, padding: space.xl },
  centered: { alignItems: 'center', justifyContent: 'center' },
});
