import type { FamilyMember } from '@alcorte/domain/entities/family';
import { useTranslation } from 'react-i18next';
import { useSession } from '../../session/useSession';

/** Returns a function that formats a member's or participant's name, and marks the user's own. */
export function useMemberName(): (member: FamilyMember) => string {
  const { t } = useTranslation('groups');
  const { uid } = useSession();
  return ({ userId, displayName }) => {
    const name = displayName.trim() || t('unnamed');
    return userId === uid ? t('ownName', { name }) : name;
  };
}
