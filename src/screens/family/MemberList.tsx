import { removeFamilyMember, type Household } from '@alcorte/domain/calls/groups';
import {
  MAX_FAMILY_MEMBERS,
  type FamilyMember,
  type FamilyMembership,
} from '@alcorte/domain/entities/family';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { useGroupCall } from '../../components/groups/useGroupCall';
import { useMemberName } from '../../components/groups/useMemberName';
import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { useConfirm } from '../../components/overlays/ConfirmProvider';
import { useFormat } from '../../hooks/useFormat';

interface MemberListProps {
  family: FamilyMembership;
  household: Household | undefined;
}

export function MemberList({ family, household }: MemberListProps) {
  const { t } = useTranslation('family');
  const format = useFormat();
  const formatName = useMemberName();
  const confirm = useConfirm();
  const { sendRequest, isPending, errorMessage } = useGroupCall(removeFamilyMember);

  async function confirmAndRemove(member: FamilyMember) {
    const isConfirmed = await confirm({
      title: t('remove.title', { name: formatName(member) }),
      message: t('remove.message'),
      confirmLabel: t('remove.confirm'),
      destructive: true,
    });
    if (isConfirmed) await sendRequest({ userId: member.userId });
  }

  function describeCoverage(member: FamilyMember) {
    const coverage = household?.members.find(({ userId }) => userId === member.userId);
    if (!coverage) return undefined;
    return coverage.asOf
      ? t('members.asOf', { day: format.day(coverage.asOf, 'medium') })
      : t('members.noData');
  }

  function renderTrailing(member: FamilyMember) {
    if (member.userId === family.ownerId) return <Badge tone="muted" label={t('members.owner')} />;
    if (family.role !== 'owner') return null;
    return (
      <IconButton
        icon="account-remove-outline"
        color="muted"
        label={t('remove.label', { name: formatName(member) })}
        disabled={isPending}
        onPress={() => confirmAndRemove(member)}
      />
    );
  }

  return (
    <>
      <Card
        list
        title={t('members.title', { total: family.members.length, max: MAX_FAMILY_MEMBERS })}
      >
        {family.members.map((member) => (
          <ListRow
            key={member.userId}
            look={{ icon: 'account-outline', hue: 'plum' }}
            title={formatName(member)}
            detail={describeCoverage(member)}
            trailing={renderTrailing(member)}
          />
        ))}
      </Card>
      {errorMessage && <Notice tone="danger">{errorMessage}</Notice>}
    </>
  );
}
