import { holdsDebt } from '@alcorte/domain/entities/account';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/Notice';
import { useRecords } from '../../hooks/useLedger';

/** Explains the negative total and the zero income of a user who has added only cards or loans. */
export function DebtOnlyNotice() {
  const { t } = useTranslation('dashboard');
  const navigation = useNavigation();
  const accounts = useRecords('accounts').filter(({ archived }) => !archived);
  if (accounts.length === 0 || !accounts.every(holdsDebt)) return null;
  return (
    <Notice
      tone="info"
      icon="bank-outline"
      action={{ label: t('uploadDebit'), onPress: () => navigation.navigate('Upload') }}
    >
      {t('debtOnly')}
    </Notice>
  );
}
