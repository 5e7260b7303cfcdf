import { joinChallenge } from '@alcorte/domain/calls/groups';
import { CHALLENGE_CODE_LENGTH } from '@alcorte/domain/groups/inviteCode';
import { useTranslation } from 'react-i18next';
import { JoinSheet } from '../../components/groups/JoinSheet';
import { useGroupCall } from '../../components/groups/useGroupCall';

interface JoinChallengeSheetProps {
  onJoined: (challengeId: string) => void;
  onClose: () => void;
}

export function JoinChallengeSheet({ onJoined, onClose }: JoinChallengeSheetProps) {
  const { t } = useTranslation('challenges');
  const { sendRequest, errorMessage } = useGroupCall(joinChallenge, (records, { challengeId }) =>
    records.challengeMemberships.some(({ id }) => id === challengeId),
  );

  async function submitCode(code: string) {
    const response = await sendRequest({ code });
    if (response) onJoined(response.challengeId);
  }

  return (
    <JoinSheet
      title={t('join')}
      codeLength={CHALLENGE_CODE_LENGTH}
      disclosure={t('disclosure')}
      errorMessage={errorMessage}
      onJoin={submitCode}
      onClose={onClose}
    />
  );
}
