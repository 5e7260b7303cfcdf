import { forgetGuest } from '@alcorte/domain/calls/membership';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { callServer } from '../../api/callServer';
import { Button } from '../../components/Button';
import { useConfirm } from '../../components/overlays/ConfirmProvider';
import { useToast } from '../../components/overlays/ToastProvider';
import { useServices } from '../../services/ServicesProvider';
import { useSession } from '../../session/useSession';

export function EraseGuestButton() {
  const { t } = useTranslation('settings');
  const { firebase } = useServices();
  const { eraseLocalData } = useSession();
  const confirm = useConfirm();
  const showToast = useToast();

  const { mutate, isPending } = useMutation({
    async mutationFn() {
      await firebase.auth.authStateReady();
      // Only a guest who has uploaded a file has a login. The server stores none of their content,
      // so a failed call must not block the local erase.
      if (firebase.auth.currentUser?.isAnonymous) {
        await callServer(firebase, forgetGuest, {}).catch(() => undefined);
      }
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

  return <Button kind="danger" icon="trash-can-outline" label={t('erase.label')} busy={isPending} onPress={confirmErase} />;
}
