import { includesPro } from '@alcorte/domain/plans';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useTier } from '../hooks/useUser';
import type { IconName } from './Icon';
import { EmptyState } from './States';

interface GateProps {
  needs: 'account' | 'pro';
  icon: IconName;
  /** What the feature would do for them. */
  pitch: string;
  children: ReactNode;
}

/** Explains what a feature needs, in its place. The server makes the real decision. */
export function Gate({ needs, icon, pitch, children }: GateProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const tier = useTier();
  if (tier === 'guest') {
    const action = { label: t('createAccount'), onPress: () => navigation.navigate('Auth') };
    return (
      <EmptyState icon={icon} title={t('refusals.needs-account')} message={pitch} action={action} />
    );
  }
  if (needs === 'pro' && !includesPro(tier)) {
    const action = { label: t('seePlans'), onPress: () => navigation.navigate('Plans') };
    return (
      <EmptyState icon={icon} title={t('refusals.needs-pro')} message={pitch} action={action} />
    );
  }
  return children;
}
