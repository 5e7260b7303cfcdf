import { paidTier, planSource, trialDaysLeft } from '@alcorte/domain/plans';
import { useTranslation } from 'react-i18next';
import { useTier, useUser } from '../../hooks/useUser';
import { useAppSelector } from '../../store';

/** `tier` is the effective tier; `purchasedTier` ignores the trial and the family. */
export function usePlanStatus() {
  const { t } = useTranslation('plans');
  const user = useUser();
  const tier = useTier();
  const now = useAppSelector((state) => state.clock.now);
  const source = tier === 'guest' ? tier : planSource(user, now);
  return {
    tier,
    source,
    purchasedTier: paidTier(user, now),
    trialDaysRemaining: trialDaysLeft(user, now),
    label: source === 'trial' ? t('trial') : t(`tiers.${tier}`),
  };
}
