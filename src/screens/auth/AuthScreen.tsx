import { TRIAL_DAYS } from '@alcorte/domain/plans';
import { signInWithEmailAndPassword } from 'firebase/auth';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { z } from 'zod';
import { Button } from '../../components/Button';
import { typed } from '../../components/fields/typed';
import { useForm } from '../../components/fields/useForm';
import { Icon } from '../../components/Icon';
import { Column, Row } from '../../components/Layout';
import { Notice } from '../../components/Notice';
import { Text } from '../../components/Text';
import { useUser } from '../../hooks/useUser';
import type { ScreenProps } from '../../navigation/types';
import { useServices } from '../../services/ServicesProvider';
import { signUpWithEmail } from '../../session/emailLogin';
import { useSession } from '../../session/useSession';
import { AuthLayout } from './AuthLayout';
import { useEmailProps, usePasswordProps } from './fieldProps';
import { currentPasswordSchema, emailSchema, newPasswordSchema } from './fieldSchemas';
import { ModeTabs, type AuthMode } from './ModeTabs';
import { ProviderButtons } from './ProviderButtons';
import { useSignIn } from './useSignIn';

const SCHEMAS = {
  signUp: z.object({ name: typed.name, email: emailSchema, password: newPasswordSchema }),
  signIn: z.object({ name: z.string(), email: emailSchema, password: currentPasswordSchema }),
};

export function AuthScreen({ navigation }: ScreenProps<'Auth'>) {
  const { t } = useTranslation(['auth', 'common']);
  const { auth } = useServices().firebase;
  const { endReason } = useSession();
  const [mode, setMode] = useState<AuthMode>(endReason === 'expired' ? 'signIn' : 'signUp');
  const isSignUp = mode === 'signUp';
  const emailProps = useEmailProps();
  const passwordProps = usePasswordProps(isSignUp ? 'new' : 'current');
  const signIn = useSignIn();
  const pendingMethod = signIn.isPending ? signIn.variables.method : null;

  const defaultValues = { name: useUser().displayName, email: '', password: '' };
  const form = useForm(SCHEMAS[mode], defaultValues, ({ name, email, password }) => {
    if (signIn.isPending) return;
    const authenticate = isSignUp ? signUpWithEmail : signInWithEmailAndPassword;
    signIn.mutate({
      method: 'email',
      displayName: isSignUp ? name : undefined,
      authenticate: () => authenticate(auth, email, password),
    });
  });

  function changeMode(nextMode: AuthMode) {
    if (signIn.isPending) return;
    setMode(nextMode);
    signIn.reset();
    // Clears the other mode's validation errors and keeps the typed values.
    form.reset(form.state.values, { keepDefaultValues: true });
  }

  return (
    <AuthLayout title={t(`${mode}.title`)} subtitle={t(`${mode}.subtitle`, { days: TRIAL_DAYS })}>
      <ModeTabs value={mode} onChange={changeMode} />
      <Column gap="md">
        {isSignUp && (
          <form.AppField name="name">
            {(field) => (
              <field.Text
                label={t('common:fields.name')}
                autoComplete="name"
                autoCapitalize="words"
                leading={<Icon name="account-outline" size={20} color="muted" />}
              />
            )}
          </form.AppField>
        )}
        <form.AppField name="email">{(field) => <field.Text {...emailProps} />}</form.AppField>
        <form.AppField name="password">
          {(field) => (
            <field.Text
              {...passwordProps}
              enterKeyHint="go"
              onSubmitEditing={() => void form.handleSubmit()}
            />
          )}
        </form.AppField>
        {signIn.message && <Notice tone="danger">{signIn.message}</Notice>}
        <Button
          label={t(`${mode}.submit`)}
          busy={pendingMethod === 'email'}
          disabled={signIn.isPending}
          onPress={() => form.handleSubmit()}
        />
        {!isSignUp && (
          <Button
            kind="link"
            label={t('forgotPassword')}
            onPress={() => navigation.navigate('ResetPassword', { email: form.state.values.email })}
          />
        )}
      </Column>
      <ProviderButtons pendingMethod={pendingMethod} onSignIn={signIn.mutate} />
      <Column>
        <Text variant="caption" color="muted" centered>
          {t('legal.agreement')}
        </Text>
        <Row wrap gap="xs" style={styles.legalLinks}>
          <Button
            kind="link"
            label={t('legal.terms')}
            onPress={() => navigation.navigate('Terms')}
          />
          <Button
            kind="link"
            label={t('legal.privacy')}
            onPress={() => navigation.navigate('Privacy')}
          />
        </Row>
      </Column>
    </AuthLayout>
  );
}

const styles = StyleSheet.create({ legalLinks: { justifyContent: 'center' } });
