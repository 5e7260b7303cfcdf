import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Sheet } from '../../components/overlays/Sheet';
import { Text } from '../../components/Text';
import { AccountGroups } from '../accounts/AccountGroups';

/** The assets and debts behind a total balance. */
export function BalanceSheet({ currency, onClose }: { currency: string; onClose: () => void }) {
  const { t } = useTranslation('dashboard');
  const navigation = useNavigation();

  function openAccount(accountId: string) {
    onClose();
    navigation.navigate('Account', { accountId });
  }

  return (
    <Sheet title={t('balance')} onClose={onClose}>
      <Text variant="caption" color="muted">
        {t('balanceMeaning')}
      </Text>
      <AccountGroups currency={currency} onOpen={openAccount} />
    </Sheet>
  );
}
