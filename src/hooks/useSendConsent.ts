import type { Allowance } from '@alcorte/domain/plans';
import { useTranslation } from 'react-i18next';
import { useConfirm } from '../components/overlays/ConfirmProvider';
import { useFlag } from './useFlag';
import { useTier } from './useUser';

/** Mexican law asks for express consent before financial data is sent. A yes is remembered. */
export function useSendConsent(): (kind: Allowance) => Promise<boolean> {
  const { t } = useTranslation('plans');
  const confirm = useConfirm();
  const sender = useTier() === 'guest' ? 'guest' : 'member';
  const consents = {
    statements: useFlag('consent-statements'),
    receipts: useFlag('consent-receipts'),
  };
  return async (kind) => {
    const [given, remember] = consents[kind];
    if (given) return true;
    const agreed = await confirm({
      title: t(`consent.${kind}.title`),
      message: [t(`consent.${kind}.sent`), t(`consent.${sender}`), t('consent.promise')].join(
        '\n\n',
      ),
      confirmLabel: t('consent.agree'),
    });
    return agreed && remember(true);
  };
}
