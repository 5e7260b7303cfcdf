import { dissolveFamily, leaveFamily } from '@alcorte/domain/calls/groups';
import type { FamilyMembership } from '@alcorte/domain/entities/family';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { useGroupCall } from '../../components/groups/useGroupCall';
import { Notice } from '../../components/Notice';
import { useConfirm } from '../../components/overlays/ConfirmProvider';
import { findFamily } from './useFamily';

const EXIT_BY_ROLE = {
  owner: { call: dissolveFamily, textKey: 'dissolve' },
  member: { call: leaveFamily, textKey: 'leave' },
} as const;

export function ExitFamilyButton({ role }: Pick<FamilyMembership, 'role'>) {
  const { t } = useTranslation('family');
  const confirm = useConfirm();
  const { call, textKey } = EXIT_BY_ROLE[role];
  const { sendRequest, isPending, errorMessage } = useGroupCall(
    call,
    (records) => !findFamily(records),
  );

  async function confirmAndExit() {
    const isConfirmed = await confirm({
      title: t(`${textKey}.title`),
      message: t(`${textKey}.message`),
      confirmLabel: t(`${textKey}.confirm`),
      destructive: true,
    });
    if (isConfirmed) await sendRequest({});
  }

  return (
    <>
      {errorMessage && <Notice tone="danger">{errorMessage}</Notice>}
      <Button
        kind="danger"
        label={t(`${textKey}.label`)}
        busy={isPending}
        onPress={confirmAndExit}
      />
    </>
  );
}
