import { extractReceipt, type Receipt } from '@alcorte/domain/calls/receipts';
import type { Refusal } from '@alcorte/domain/calls/refusal';
import { recordGuestRead } from '@alcorte/domain/guestUsage';
import { useTranslation } from 'react-i18next';
import { useCall } from '../../api/useCall';
import { useUpgradePrompt } from '../../components/plans/useUpgradePrompt';
import { useOnline } from '../../hooks/useOnline';
import { useSave } from '../../hooks/useSave';
import { useSendConsent } from '../../hooks/useSendConsent';
import { useToday } from '../../hooks/useToday';
import { useTier } from '../../hooks/useUser';
import { newStamp } from '../../storage/newStamp';

/** Sends `photo` to the server once the user has consented. */
export function useExtractReceipt(photo: string, onExtracted: (receipt: Receipt) => void) {
  const { t } = useTranslation(['receipts', 'common']);
  const call = useCall(extractReceipt);
  const requestConsent = useSendConsent();
  const promptUpgrade = useUpgradePrompt();
  const save = useSave();
  const today = useToday();
  const isOnline = useOnline();
  const isGuest = useTier() === 'guest';

  async function startExtraction() {
    if (!(await requestConsent('receipts'))) return;
    const result = await call
      .mutateAsync({ photo, today })
      .catch(({ reason }: Refusal) => promptUpgrade(reason));
    if (result?.status !== 'ready') return;
    if (isGuest) await save([recordGuestRead('receipts', newStamp().id)]);
    onExtracted(result);
  }

  const failureMessage = call.data?.status === 'failed' ? t(`failures.${call.data.reason}`) : null;
  return {
    startExtraction,
    // Extraction is deterministic, so a photo that failed would fail again.
    canExtract: isOnline && !failureMessage,
    isPending: call.isPending,
    errorMessage: isOnline ? (failureMessage ?? call.message) : t('common:refusals.offline'),
  };
}
