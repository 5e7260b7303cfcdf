import { openAccount } from '@alcorte/domain/calls/membership';
import type { IdentityProvider } from '@alcorte/domain/calls/signIn';
import { profileSchema } from '@alcorte/domain/entities/user';
import { signOut, type UserCredential } from 'firebase/auth';
import { useTranslation } from 'react-i18next';
import { callServer } from '../../api/callServer';
import { useConfirm } from '../../components/overlays/ConfirmProvider';
import { useUser } from '../../hooks/useUser';
import { languageOf } from '../../i18n/language';
import { useServices } from '../../services/ServicesProvider';
import { hasGuestData } from '../../session/activateMember';
import { sendVerificationEmail } from '../../session/emailLogin';
import { useSession } from '../../session/useSession';
import { useAuthAction } from './useAuthAction';

export interface SignInAttempt {
  method: 'email' | IdentityProvider;
  /** Resolves to null when the user cancels. */
  authenticate: () => Promise<UserCredential | null>;
  displayName?: string;
}

/** Authenticates, opens the account and migrates the guest. A failure leaves the guest as it was. */
export function useSignIn() {
  const { t } = useTranslation('auth');
  const { database, firebase } = useServices();
  const { enterAccount } = useSession();
  const confirm = useConfirm();
  const guest = useUser();

  async function shouldMigrateGuest(isNewAccount: boolean): Promise<boolean> {
    if (isNewAccount) return true;
    if (!(await database.transaction(hasGuestData))) return false;
    return confirm({
      title: t('merge.title'),
      message: t('merge.message'),
      confirmLabel: t('merge.confirm'),
      cancelLabel: t('merge.cancel'),
    });
  }

  return useAuthAction(async ({ authenticate, displayName = guest.displayName }: SignInAttempt) => {
    const login = (await authenticate())?.user;
    if (!login) return;
    try {
      const profile = profileSchema.parse({ ...guest, displayName, language: languageOf(guest) });
      const { user, created } = await callServer(firebase, openAccount, { profile });
      // Settings offers to send the e-mail again if this request fails.
      if (created && !login.emailVerified) sendVerificationEmail(firebase.auth).catch(() => {});
      const migrateGuest = await shouldMigrateGuest(created);
      await enterAccount({ uid: login.uid, user, created }, { migrateGuest });
    } catch (error) {
      await signOut(firebase.auth);
      throw error;
    }
  });
}
