import { IDENTITY_PROVIDERS } from '@alcorte/domain/calls/signIn';
import { signInWithCredential } from 'firebase/auth';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { Column, Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { useServices } from '../../services/ServicesProvider';
import { themedStyles } from '../../theme';
import type { SignInAttempt } from './useSignIn';

interface ProviderButtonsProps {
  pendingMethod: SignInAttempt['method'] | null;
  onSignIn: (attempt: SignInAttempt) => void;
}

export function ProviderButtons({ pendingMethod, onSignIn }: ProviderButtonsProps) {
  const { t } = useTranslation('auth');
  const { firebase, identity } = useServices();
  const styles = useStyles();
  const providers = IDENTITY_PROVIDERS.filter((provider) => identity[provider]);
  if (providers.length === 0) return null;

  return (
    <Column gap="md">
      <Row>
        <View style={styles.divider} />
        <Text variant="caption" color="muted">
          {t('or')}
        </Text>
        <View style={styles.divider} />
      </Row>
      {providers.map((provider) => (
        <Button
          key={provider}
          kind="neutral"
          icon={provider}
          label={t(`continueWith.${provider}`)}
          busy={pendingMethod === provider}
          disabled={pendingMethod !== null}
          onPress={() =>
            onSignIn({
              method: provider,
              async authenticate() {
                const credential = await identity[provider]?.requestCredential();
                return credential ? signInWithCredential(firebase.auth, credential) : null;
              },
            })
          }
        />
      ))}
    </Column>
  );
}

const useStyles = themedStyles((colors) => ({
  divider: { flex: 1, height: 1, backgroundColor: colors.outline, opacity: 0.4 },
}));
