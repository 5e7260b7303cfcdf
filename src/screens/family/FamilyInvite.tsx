import { renewFamilyCode } from '@alcorte/domain/calls/groups';
import { MAX_FAMILY_MEMBERS } from '@alcorte/domain/entities/family';
import { useTranslation } from 'react-i18next';
import { InviteCodeCard } from '../../components/groups/InviteCodeCard';
import { useGroupCall } from '../../components/groups/useGroupCall';
import { Notice } from '../../components/Notice';
import { useConfirm } from '../../components/overlays/ConfirmProvider';
import { LoadingState } from '../../components/States';
import { findFamily } from './useFamily';

export function FamilyInvite({ code, memberCount }: { code: string; memberCount: number }) {
  const { t } = useTranslation('family');
  const confirm = useConfirm();
  const { sendRequest, isPending, errorMessage } = useGroupCall(
    renewFamilyCode,
    (records, response) => findFamily(records)?.inviteCode === response.code,
  );

  async function confirmAndRenew() {
    const isConfirmed = await confirm({
      title: t('renew.title'),
      message: t('renew.message'),
      confirmLabel: t('renew.confirm'),
    });
    if (isConfirmed) await sendRequest({});
  }

  // Hides the old code, which no longer works, until the new one has synced.
  if (isPending) return <LoadingState />;
  const isFull = memberCount >= MAX_FAMILY_MEMBERS;
  return (
    <>
      <InviteCodeCard
        code={code}
        hint={isFull ? t('invite.full', { max: MAX_FAMILY_MEMBERS }) : t('invite.hint')}
        invitation={t('invite.message', { code })}
        action={{ label: t('renew.label'), onPress: confirmAndRenew }}
      />
      {errorMessage && <Notice tone="danger">{errorMessage}</Notice>}
    </>
  );
}
