import type { FamilyMembership } from '@alcorte/domain/entities/family';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { useShownMonth } from '../../hooks/useShownMonth';
import { ExitFamilyButton } from './ExitFamilyButton';
import { FamilyInvite } from './FamilyInvite';
import { HouseholdSummary } from './HouseholdSummary';
import { MemberList } from './MemberList';
import { useActiveFamily } from './useFamily';
import { useHousehold } from './useHousehold';

export function FamilyOverview({ family }: { family: FamilyMembership }) {
  const { t } = useTranslation(['family', 'common']);
  const navigation = useNavigation();
  const isActive = useActiveFamily() !== undefined;
  const [dashboardMonth] = useShownMonth();
  const [month, setMonth] = useState(dashboardMonth);
  const householdQuery = useHousehold(month);
  const plansAction = { label: t('common:seePlans'), onPress: () => navigation.navigate('Plans') };
  const openBudgets = () =>
    navigation.navigate('Tabs', { screen: 'Budgets', params: { month } }, { pop: true });
  const hasOtherMembers = family.members.length > 1;
  const invite = family.inviteCode !== null && (
    <FamilyInvite code={family.inviteCode} memberCount={family.members.length} />
  );

  return (
    <>
      {!hasOtherMembers && invite}
      {isActive ? (
        <>
          <HouseholdSummary query={householdQuery} month={month} onMonthChange={setMonth} />
          <Card list>
            <ListRow
              look={{ icon: 'chart-donut', hue: 'amber' }}
              title={t('features.budgets.title')}
              detail={t('features.budgets.detail')}
              onPress={openBudgets}
            />
          </Card>
        </>
      ) : (
        <Notice
          icon="pause-circle-outline"
          action={family.role === 'owner' ? plansAction : undefined}
        >
          {t(`paused.${family.role}`)}
        </Notice>
      )}
      <MemberList family={family} household={isActive ? householdQuery.data : undefined} />
      {hasOtherMembers && invite}
      <ExitFamilyButton role={family.role} />
    </>
  );
}
