import type { Recurring } from '@alcorte/domain/entities/recurring';
import { answerCharge, type RecurringCharge } from '@alcorte/domain/recurring/charges';
import { useTranslation } from 'react-i18next';
import { useToast } from '../../components/overlays/ToastProvider';
import { useSave } from '../../hooks/useSave';

/** Saves a confirmation or a dismissal and offers Undo. Resolves to false if the save fails. */
export function useSetChargeStatus() {
  const { t } = useTranslation(['recurring', 'common']);
  const save = useSave();
  const toast = useToast();
  return async (charge: RecurringCharge, status: Exclude<Recurring['status'], 'suggested'>) => {
    if (!(await save([answerCharge(charge, status)]))) return false;
    toast(t(`saved.${status}`), {
      label: t('common:undo'),
      onPress: () => save([answerCharge(charge, charge.status)]),
    });
    return true;
  };
}
