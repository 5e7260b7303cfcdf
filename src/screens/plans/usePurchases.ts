import type { PaidTier } from '@alcorte/domain/plans';
import { skipToken, useMutation, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useToast } from '../../components/overlays/ToastProvider';
import { asErrand } from '../../services/errands';
import { useServices } from '../../services/ServicesProvider';
import { useSession } from '../../session/useSession';

/** The tier to purchase, or `restore`. */
type BillingRequest = PaidTier | 'restore';

/** Returns null for a guest, and in a build with no BillingService. */
export function usePurchases() {
  const { t } = useTranslation('plans');
  const showToast = useToast();
  const services = useServices();
  const billing = useSession().status === 'member' ? services.billing : null;

  const { data: storeTier = 'free', refetch } = useQuery({
    queryKey: ['store-plan'],
    queryFn: billing ? () => billing.getPlan() : skipToken,
    networkMode: 'always',
  });
  useEffect(() => billing?.onChange(() => void refetch()), [billing, refetch]);

  async function callBilling(request: BillingRequest) {
    if (!billing) return;
    if (request === 'restore') {
      const tier = await asErrand(() => billing.restore());
      showToast(
        tier === 'free'
          ? t('billing.nothingToRestore')
          : t('billing.restored', { tier: t(`tiers.${tier}`) }),
      );
    } else {
      const tier = await asErrand(() => billing.purchase(request));
      if (tier === request) showToast(t('billing.bought', { tier: t(`tiers.${tier}`) }));
    }
  }

  const { mutate, variables, isPending } = useMutation({
    mutationFn: callBilling,
    onError: () => showToast(t('billing.failed')),
    networkMode: 'always',
  });

  return (
    billing && { storeTier, pendingRequest: isPending ? variables : null, sendRequest: mutate }
  );
}
