import { MAX_PARTICIPANTS, type ChallengeMembership } from '@alcorte/domain/entities/challenge';
import { sum } from '@alcorte/domain/money';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AmountRow } from '../../components/AmountRow';
import { Button } from '../../components/Button';
import { InviteCodeCard } from '../../components/groups/InviteCodeCard';
import { Screen } from '../../components/Screen';
import { EmptyState } from '../../components/States';
import { SummaryCard } from '../../components/SummaryCard';
import { Text } from '../../components/Text';
import { useFormat } from '../../hooks/useFormat';
import { useRecords } from '../../hooks/useLedger';
import type { ScreenProps } from '../../navigation/types';
import { LeaveChallengeButton } from './LeaveChallengeButton';
import { ParticipantList } from './ParticipantList';
import { SavingsSheet } from './SavingsSheet';
import { useChallengeStatus } from './useChallengeStatus';

export function ChallengeScreen({ route, navigation }: ScreenProps<'Challenge'>) {
  const { t } = useTranslation('challenges');
  const challenge = useRecords('challengeMemberships').find(
    ({ id }) => id === route.params.challengeId,
  );
  if (challenge) return <ChallengeDetails challenge={challenge} />;
  return (
    <Screen title={t('title')}>
      <EmptyState
        icon="trophy-outline"
        title={t('notFound')}
        message={t('notFoundMessage')}
        action={{ label: t('seeAll'), onPress: () => navigation.popTo('Challenges') }}
      />
    </Screen>
  );
}

function ChallengeDetails({ challenge }: { challenge: ChallengeMembership }) {
  const { t } = useTranslation('challenges');
  const format = useFormat();
  const { hasEnded, statusText } = useChallengeStatus(challenge);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { name, code, endDate, participants } = challenge;

  return (
    <Screen
      title={name}
      footer={
        !hasEnded && (
          <Button
            fill
            icon="piggy-bank-outline"
            label={t('savings.title')}
            onPress={() => setIsSheetOpen(true)}
          />
        )
      }
    >
      <SummaryCard label={t('ownSavings')} amount={challenge.saved}>
        <AmountRow onDark label={t('target')} amount={challenge.targetPerPerson} />
        <AmountRow
          onDark
          label={t('groupSavings')}
          amount={sum(participants.map(({ saved }) => saved))}
        />
        <Text variant="label" color="onDarkBrand">
          {hasEnded
            ? statusText
            : t('deadline', { status: statusText, day: format.day(endDate, 'medium') })}
        </Text>
      </SummaryCard>
      <ParticipantList challenge={challenge} />
      {!hasEnded && (
        <InviteCodeCard
          code={code}
          hint={t('invite.hint', { max: MAX_PARTICIPANTS })}
          invitation={t('invite.message', { name, code })}
        />
      )}
      <LeaveChallengeButton challengeId={challenge.id} />
      {isSheetOpen && <SavingsSheet challenge={challenge} onClose={() => setIsSheetOpen(false)} />}
    </Screen>
  );
}
