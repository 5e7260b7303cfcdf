import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/Notice';
import { useSession } from '../../session/useSession';

/** Explains a return to Welcome that was not a sign-out. */
export function SessionEndNotice() {
  const { t } = useTranslation('auth');
  const { endReason } = useSession();
  return endReason && <Notice tone="info">{t(`ended.${endReason}`)}</Notice>;
}
