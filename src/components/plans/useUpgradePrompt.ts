import type { RefusalReason } from '@alcorte/domain/calls/refusal';
import { ALLOWANCES, includesPro, TRIAL_DAYS } from '@alcorte/domain/plans';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useTier } from '../../hooks/useUser';
import { useConfirm } from '../overlays/ConfirmProvider';

const OFFERS: Partial<Record<RefusalReason, 'guest' | 'allowance' | 'pro' | 'family'>> = {
  'needs-account': 'guest',
  'guest-allowance-used': 'guest',
  'guests-paused': 'guest',
  'allowance-used': 'allowance',
  'needs-pro': 'pro',
  'needs-family-plan': 'family',
};

/** Offers the account or the plan that would lift a refusal, and does nothing when none would. */
export function useUpgradePrompt(): (reason: RefusalReason) => Promise<void> {
  const { t } = useTranslation(['plans', 'common']);
  const navigation = useNavigation();
  const confirm = useConfirm();
  const tier = useTier();
  return async (reason) => {
    const offer = OFFERS[reason];
    if (!offer || (offer === 'allowance' && includesPro(tier))) return;
    if (offer === 'guest' && tier !== 'guest') return;
    const accepted = await confirm({
      title: t(`upgrade.${offer}Title`),
      message: t(`upgrade.${offer}`, { statements: ALLOWANCES.free.statements, days: TRIAL_DAYS }),
      confirmLabel: offer === 'guest' ? t('signUp') : t('common:seePlans'),
      cancelLabel: t('notNow'),
    });
    if (accepted) navigation.navigate(offer === 'guest' ? 'Auth' : 'Plans');
  };
}
