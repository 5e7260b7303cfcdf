import { useNavigation } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { FormScrollView } from '../../components/FormScrollView';
import { IconButton } from '../../components/IconButton';
import { Column } from '../../components/Layout';
import { Logo } from '../../components/Logo';
import { Text } from '../../components/Text';
import { space, TARGET, useColors } from '../../theme';

interface AuthLayoutProps {
  title: string;
  subtitle: string;
  children: ReactNode;
}

/** The welcome screen's gradient and logo, around a form. */
export function AuthLayout({ title, subtitle, children }: AuthLayoutProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const navigation = useNavigation();
  return (
    <LinearGradient
      colors={[colors.card, colors.card, colors.brandTint]}
      locations={[0, 0.45, 1]}
      style={styles.fill}
    >
      <SafeAreaView style={styles.fill}>
        <View style={styles.header}>
          <IconButton icon="arrow-left" label={t('back')} onPress={() => navigation.goBack()} />
          <View style={styles.logo}>
            <Logo />
          </View>
        </View>
        <FormScrollView contentContainerStyle={styles.content}>
          <Column gap="xs">
            <Text role="heading" aria-level={2} variant="title" centered>
              {title}
            </Text>
            <Text color="muted" centered>
              {subtitle}
            </Text>
          </Column>
          {children}
        </FormScrollView>
      </SafeAreaView>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  header: { flexDirection: 'row', alignItems: 'center', padding: space.xs, paddingTop: space.sm },
  logo: { flex: 1, alignItems: 'center', marginRight: TARGET },
  content: { gap: space.lg, padding: space.xl, paddingTop: space.md },
});
