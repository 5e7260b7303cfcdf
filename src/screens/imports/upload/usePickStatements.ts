import { getDocumentAsync, type DocumentPickerAsset } from 'expo-document-picker';
import { useTranslation } from 'react-i18next';
import { useToast } from '../../../components/overlays/ToastProvider';
import { useSendConsent } from '../../../hooks/useSendConsent';
import { useTier } from '../../../hooks/useUser';
import { asErrand } from '../../../services/errands';
import { useServices } from '../../../services/ServicesProvider';

/** Opens the file picker. Resolves to no files if the user cancels or declines to send them. */
export function usePickStatements(): () => Promise<DocumentPickerAsset[]> {
  const { t } = useTranslation('imports');
  const { files } = useServices();
  const requestConsent = useSendConsent();
  const toast = useToast();
  const multiple = useTier() !== 'guest';

  return async () => {
    const result = await asErrand(() =>
      getDocumentAsync({
        type: 'application/pdf',
        multiple,
        base64: false,
        copyToCacheDirectory: true,
      }),
    ).catch(() => null);
    if (!result) toast(t('pick.failed'));
    if (!result?.assets) return [];
    if (await requestConsent('statements')) return result.assets;
    result.assets.forEach(({ uri }) => files.discard(uri));
    return [];
  };
}
