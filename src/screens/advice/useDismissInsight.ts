import { dismissInsight } from '@alcorte/domain/calls/advice';
import type { Refusal } from '@alcorte/domain/calls/refusal';
import { useTranslation } from 'react-i18next';
import { useCall } from '../../api/useCall';
import { useToast } from '../../components/overlays/ToastProvider';

export function useDismissInsight(insightId: string): () => Promise<void> {
  const { t } = useTranslation(['advice', 'common']);
  const toast = useToast();
  const { mutateAsync } = useCall(dismissInsight);

  async function setDismissed(dismissed: boolean): Promise<void> {
    try {
      await mutateAsync({ insightId, dismissed });
      if (dismissed)
        toast(t('dismissed'), { label: t('common:undo'), onPress: () => setDismissed(false) });
    } catch (error) {
      toast(t(`common:refusals.${(error as Refusal).reason}`));
    }
  }

  return () => setDismissed(true);
}
