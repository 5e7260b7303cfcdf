import { forgetGuest } from '@alcorte/domain/calls/membership';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { callServer } from '../../api/callServer';
import type { Firebase } from '../../api/firebase';
import { Button } from '../../components/Button';
import { useConfirm } from '../../components/overlays/ConfirmProvider';
import { useToast } from '../../components/overlays/ToastProvider';
import { useServices } from '../../services/ServicesProvider';
import { useSession } from '../../session/useSession';

/** Makes no request for a guest who never uploaded a file, since they have no login. */
async function deleteAnonymousLogin(firebase: Firebase): Promise<void> {
  await firebase.auth.authStateReady();
  if (!firebase.auth.currentUser?.isAnonymous) return;
  // A failed call does not block the erase: the server has only counts and digests, which expire.
  await callServer(firebase, forgetGuest, {}).catch(() => undefined);
  await firebase.auth.signOut();
}

export function EraseGuestButton() {
  const { t } = useTranslation('settings');
  const { firebase } = useServices();
  const { eraseLocalData } = useSession();
  const confirm = useConfirm();
  const showToast = useToast();

  const { mutate, isPending } = useMutation({
    async mutationFn() {
      await deleteAnonymousLogin(firebase);
      await eraseLocalData();
    },
    onError: () => showToast(t('erase.failed')),
    networkMode: 'always',
  });

  async function confirmErase() {
    const isConfirmed = await confirm({
      title: t('erase.title'),
      message: t('erase.message'),
      confirmLabel: t('erase.confirm'),
      destructive: true,
    });
    if (isConfirmed) mutate();
  }

  return (
    <Button
      kind="danger"
      icon="trash-can-outline"
      label={t('erase.label')}
      busy={isPending}
      onPress={confirmErase}
    />
  );
}
