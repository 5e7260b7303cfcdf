import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';
import { Notice } from '../../components/Notice';
import { useToast } from '../../components/overlays/ToastProvider';
import { useServices } from '../../services/ServicesProvider';
import { describeAuthError } from '../../session/authErrors';
import { sendVerificationEmail } from '../../session/emailLogin';
import { useAuthAction } from './useAuthAction';

/** Renders only while the login's e-mail address is known to be unverified. */
export function VerificationNotice() {
  const { t } = useTranslation('auth');
  const { auth } = useServices().firebase;
  const toast = useToast();
  const resend = useAuthAction(() => sendVerificationEmail(auth));
  const { data: isVerified, refetch } = useQuery({
    queryKey: ['emailVerified'],
    async queryFn() {
      await auth.authStateReady();
      await auth.currentUser?.reload();
      return auth.currentUser?.emailVerified ?? true;
    },
  });

  // The user opens the link in their mail app and then returns.
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') void refetch();
    });
    return () => subscription.remove();
  }, [refetch]);

  function resendEmail() {
    if (resend.isPending) return;
    resend.mutate(undefined, {
      onSuccess: () => toast(t('verify.sent')),
      onError: (error) => toast(describeAuthError(error)),
    });
  }

  if (isVerified !== false) return null;
  return (
    <Notice icon="email-alert-outline" action={{ label: t('verify.resend'), onPress: resendEmail }}>
      {t('verify.message')}
    </Notice>
  );
}
