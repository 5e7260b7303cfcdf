import { LinearGradient } from 'expo-linear-gradient';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { Button } from '../../components/Button';
import { Column } from '../../components/Layout';
import { Logo } from '../../components/Logo';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import type { ScreenProps } from '../../navigation/types';
import { useSession } from '../../session/useSession';
import { fonts, radius, space, TARGET, themedStyles, useColors, useIsLargeText } from '../../theme';
import { SessionEndNotice } from '../auth/SessionEndNotice';
import { CheckPicture, PrivacyPicture, UploadPicture } from './WelcomePictures';

/** A shorter window gets less spacing, so that a whole slide fits above the buttons. */
const TALL_WINDOW_HEIGHT = 720;

const SLIDES = [
  { name: 'upload', Picture: UploadPicture },
  { name: 'check', Picture: CheckPicture },
  { name: 'privacy', Picture: PrivacyPicture },
] as const;

export function WelcomeScreen({ navigation }: ScreenProps<'Welcome'>) {
  const { t } = useTranslation(['welcome', 'common']);
  const styles = useStyles();
  const colors = useColors();
  const { width, height } = useWindowDimensions();
  const isTall = height >= TALL_WINDOW_HEIGHT;
  const isLargeText = useIsLargeText();
  const { explore } = useSession();
  const pager = useRef<ScrollView>(null);
  const [current, setCurrent] = useState(0);

  return (
    <LinearGradient
      colors={[colors.card, colors.card, colors.brandTint, colors.glow]}
      locations={[0, 0.45, 0.75, 1]}
      style={styles.fill}
    >
      <SafeAreaView style={styles.fill}>
        <ScrollView contentContainerStyle={[styles.content, isTall && styles.tallContent]}>
          <Logo />
          <ScrollView
            ref={pager}
            horizontal
            pagingEnabled
            tabIndex={0}
            showsHorizontalScrollIndicator={false}
            scrollEventThrottle={64}
            onScroll={({ nativeEvent }) =>
              setCurrent(Math.round(nativeEvent.contentOffset.x / width))
            }
            style={[styles.pager, { width }]}
          >
            {SLIDES.map(({ name, Picture }) => (
              <View key={name} style={[styles.slide, { width }]}>
                {!isLargeText && (
                  <View style={isTall && styles.tallPicture}>
                    <Picture />
                  </View>
                )}
                <Text variant="headline" centered style={styles.lead}>
                  {t(`${name}.lead`)}
                  {'\n'}
                  <Text variant="headline">{t(`${name}.punch`)}</Text>
                </Text>
                <Text color="muted" centered style={styles.detail}>
                  {t(`${name}.detail`)}
                </Text>
              </View>
            ))}
          </ScrollView>
          <Touchable
            aria-label={t('slide', { number: current + 1, total: SLIDES.length })}
            onPress={() => pager.current?.scrollTo({ x: ((current + 1) % SLIDES.length) * width })}
            style={styles.dots}
          >
            {SLIDES.map(({ name }, index) => (
              <View key={name} style={[styles.dot, index === current && styles.currentDot]} />
            ))}
          </Touchable>
        </ScrollView>
        <Column gap="md" style={styles.buttons}>
          <SessionEndNotice />
          <Button label={t('explore')} onPress={explore} />
          <Button
            kind="secondary"
            label={t('common:createAccount')}
            onPress={() => navigation.navigate('Auth')}
          />
        </Column>
      </SafeAreaView>
    </LinearGradient>
  );
}

const useStyles = themedStyles((colors) => ({
  fill: { flex: 1 },
  content: { alignItems: 'center', paddingTop: space.xl },
  tallContent: { paddingTop: 56 },
  tallPicture: { marginTop: space.xl, marginBottom: space.xxl },
  pager: { flexGrow: 0 },
  slide: { alignItems: 'center', gap: space.lg, paddingTop: space.xl, paddingHorizontal: space.md },
  lead: { fontFamily: fonts.light },
  detail: { maxWidth: 280 },
  dots: {
    minHeight: TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: space.lg,
  },
  dot: {
    width: 8,
    height: 8,
    borderRadius: radius.round,
    backgroundColor: colors.outline,
    opacity: 0.45,
  },
  currentDot: { backgroundColor: colors.text, opacity: 1 },
  buttons: { paddingHorizontal: space.xl, paddingTop: space.md, paddingBottom: space.xxl },
}));
