import { compareText } from '@alcorte/domain/lists';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Gate } from '../../components/Gate';
import { Screen } from '../../components/Screen';
import { EmptyState } from '../../components/States';
import { useRecords } from '../../hooks/useLedger';
import type { ScreenProps } from '../../navigation/types';
import { ChallengeCard } from './ChallengeCard';
import { CreateChallengeSheet } from './CreateChallengeSheet';
import { JoinChallengeSheet } from './JoinChallengeSheet';

export function ChallengesScreen({ navigation }: ScreenProps<'Challenges'>) {
  const { t } = useTranslation(['challenges', 'groups']);
  const challenges = [...useRecords('challengeMemberships')].sort((a, b) =>
    compareText(b.endDate, a.endDate),
  );
  const [openSheet, setOpenSheet] = useState<'create' | 'join' | null>(null);
  const closeSheet = () => setOpenSheet(null);
  const createAction = { label: t('create'), onPress: () => setOpenSheet('create') };
  const joinAction = { label: t('groups:haveCode'), onPress: () => setOpenSheet('join') };

  function openChallenge(challengeId: string) {
    closeSheet();
    navigation.navigate('Challenge', { challengeId });
  }

  return (
    <Screen
      title={t('title')}
      footer={
        challenges.length > 0 && (
          <>
            <Button fill kind="secondary" {...joinAction} />
            <Button fill {...createAction} />
          </>
        )
      }
    >
      <Gate needs="account" icon="trophy-outline" pitch={t('pitch')}>
        {challenges.length === 0 && (
          <EmptyState
            icon="trophy-outline"
            title={t('emptyTitle')}
            message={t('pitch')}
            action={createAction}
            otherAction={joinAction}
          />
        )}
        {challenges.map((challenge) => (
          <ChallengeCard
            key={challenge.id}
            challenge={challenge}
            onPress={() => openChallenge(challenge.id)}
          />
        ))}
      </Gate>
      {openSheet === 'create' && (
        <CreateChallengeSheet onCreated={openChallenge} onClose={closeSheet} />
      )}
      {openSheet === 'join' && <JoinChallengeSheet onJoined={openChallenge} onClose={closeSheet} />}
    </Screen>
  );
}
