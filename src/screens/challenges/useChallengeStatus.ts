import type { ChallengeMembership } from '@alcorte/domain/entities/challenge';
import { countRemainingDays } from '@alcorte/domain/groups/challenge';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat';
import { useAppSelector } from '../../store';

export function useChallengeStatus(challenge: ChallengeMembership) {
  const { t } = useTranslation('challenges');
  const format = useFormat();
  const now = useAppSelector((state) => state.clock.now);
  const remainingDays = countRemainingDays(challenge, now);
  const hasEnded = remainingDays === 0;
  const statusText = hasEnded
    ? t('ended', { day: format.day(challenge.endDate, 'medium') })
    : t('remainingDays', { count: remainingDays });
  return { hasEnded, statusText };
}
