import { leaveChallenge } from '@alcorte/domain/calls/groups';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { useGroupCall } from '../../components/groups/useGroupCall';
import { Notice } from '../../components/Notice';
import { useConfirm } from '../../components/overlays/ConfirmProvider';

export function LeaveChallengeButton({ challengeId }: { challengeId: string }) {
  const { t } = useTranslation('challenges');
  const navigation = useNavigation();
  const confirm = useConfirm();
  const { sendRequest, isPending, errorMessage } = useGroupCall(leaveChallenge);

  async function confirmAndLeave() {
    const isConfirmed = await confirm({
      title: t('leave.title'),
      message: t('leave.message'),
      confirmLabel: t('leave.confirm'),
      destructive: true,
    });
    if (!isConfirmed) return;
    const response = await sendRequest({ challengeId });
    if (response && navigation.isFocused()) navigation.goBack();
  }

  return (
    <>
      {errorMessage && <Notice tone="danger">{errorMessage}</Notice>}
      <Button kind="danger" label={t('leave.label')} busy={isPending} onPress={confirmAndLeave} />
    </>
  );
}
