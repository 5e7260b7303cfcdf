import { includesPro, type Allowance } from '@alcorte/domain/plans';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Notice } from '../Notice';
import { useAllowance } from './useAllowance';

const FEW_LEFT = 5;

/** Says how many readings are left: always to a guest, and to a member once there are few. */
export function AllowanceNotice({ kind }: { kind: Allowance }) {
  const { t } = useTranslation(['plans', 'common']);
  const navigation = useNavigation();
  const { tier, left } = useAllowance(kind);
  if (tier === 'guest') {
    const signUp = { label: t('signUp'), onPress: () => navigation.navigate('Auth') };
    return (
      <Notice icon="gauge" action={signUp}>
        {t(`guestLeft.${kind}`, { count: left })}
      </Notice>
    );
  }
  if (left > FEW_LEFT) return null;
  const seePlans = { label: t('common:seePlans'), onPress: () => navigation.navigate('Plans') };
  return (
    <Notice icon="gauge" action={includesPro(tier) ? undefined : seePlans}>
      {t(`left.${kind}`, { count: left })}
    </Notice>
  );
}
