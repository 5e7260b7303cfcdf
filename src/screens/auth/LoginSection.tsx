import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { useConfirm } from '../../components/overlays/ConfirmProvider';
import { useToast } from '../../components/overlays/ToastProvider';
import { SyncIndicator } from '../../components/sync/SyncIndicator';
import { useSyncStatus } from '../../hooks/useSyncStatus';
import { useUser } from '../../hooks/useUser';
import { useSession } from '../../session/useSession';
import { VerificationNotice } from './VerificationNotice';

/** The member's login and sign-out, for Settings. It renders nothing for a guest. */
export function LoginSection() {
  const { t } = useTranslation(['auth', 'common']);
  const navigation = useNavigation();
  const session = useSession();
  const { email, authProvider } = useUser();
  const { pendingCount, refusedCount } = useSyncStatus();
  const confirm = useConfirm();
  const toast = useToast();
  const signOut = useMutation({
    mutationFn: session.signOut,
    onError: () => toast(t('common:somethingFailed')),
    networkMode: 'always',
  });

  async function confirmSignOut() {
    const count = pendingCount + refusedCount;
    const isConfirmed = await confirm({
      title: count > 0 ? t('signOut.unsentTitle', { count }) : t('signOut.title'),
      message: t(count > 0 ? 'signOut.unsentMessage' : 'signOut.message'),
      confirmLabel: t('signOut.label'),
      destructive: count > 0,
    });
    if (isConfirmed) signOut.mutate();
  }

  if (session.status !== 'member') return null;
  return (
    <>
      <SyncIndicator />
      {authProvider === 'email' && <VerificationNotice />}
      <Card list>
        <ListRow
          title={email}
          detail={t(`signedInWith.${authProvider ?? 'email'}`)}
          look={{ icon: authProvider ?? 'email', hue: 'blue' }}
        />
        {authProvider === 'email' && (
          <ListRow
            title={t('change.title')}
            look={{ icon: 'key-outline', hue: 'amber' }}
            onPress={() => navigation.navigate('ChangePassword')}
          />
        )}
        <ListRow
          title={t('signOut.label')}
          look={{ icon: 'logout', hue: 'slate' }}
          trailing={signOut.isPending ? <ActivityIndicator /> : undefined}
          onPress={confirmSignOut}
        />
      </Card>
    </>
  );
}
