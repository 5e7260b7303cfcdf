import { TIERS } from '@alcorte/domain/entities/user';
import { ALLOWANCES, TRIAL_DAYS } from '@alcorte/domain/plans';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Notice } from '../../components/Notice';
import { usePlanStatus } from '../../components/plans/usePlanStatus';
import { Screen } from '../../components/Screen';
import { SectionTitle } from '../../components/SectionTitle';
import { Text } from '../../components/Text';
import { useOnline } from '../../hooks/useOnline';
import { useServices } from '../../services/ServicesProvider';
import { LegalRows } from '../legal/LegalRows';
import { PlanStatusCard } from './PlanStatusCard';
import { TierCard } from './TierCard';
import { UsageCard } from './UsageCard';
import { usePurchases } from './usePurchases';

export function PlansScreen() {
  const { t } = useTranslation(['plans', 'common']);
  const navigation = useNavigation();
  const { billing } = useServices();
  const { source, purchasedTier } = usePlanStatus();
  const purchases = usePurchases();
  const isOnline = useOnline();
  const isGuest = source === 'guest';
  const isBillingDisabled = !isOnline || !!purchases?.pendingRequest;

  return (
    <Screen
      title={t('title')}
      footer={
        isGuest && <Button fill label={t('signUp')} onPress={() => navigation.navigate('Auth')} />
      }
    >
      <PlanStatusCard />
      {isGuest && (
        <Notice icon="gift-outline">
          {t('upgrade.guest', { statements: ALLOWANCES.free.statements, days: TRIAL_DAYS })}
        </Notice>
      )}
      {purchases && purchases.storeTier !== 'free' && purchases.storeTier !== purchasedTier && (
        <Notice tone="info" icon="clock-outline">
          {t('billing.confirming', { tier: t(`tiers.${purchases.storeTier}`) })}
        </Notice>
      )}
      <UsageCard />

      <SectionTitle>{t('compare')}</SectionTitle>
      {!billing && <Notice tone="info">{t('billing.unavailable')}</Notice>}
      {purchases && !isOnline && <Notice icon="wifi-off">{t('common:refusals.offline')}</Notice>}
      {TIERS.map((tier) => (
        <TierCard key={tier} tier={tier}>
          {purchases && tier !== 'free' && tier !== purchasedTier && (
            <Button
              kind={tier === 'pro' && purchasedTier !== 'family' ? 'primary' : 'secondary'}
              label={t('billing.choose', { tier: t(`tiers.${tier}`) })}
              busy={purchases.pendingRequest === tier}
              disabled={isBillingDisabled}
              onPress={() => purchases.sendRequest(tier)}
            />
          )}
        </TierCard>
      ))}

      {purchases && (
        <>
          <Text variant="caption" color="muted" centered>
            {t('billing.terms')}
          </Text>
          <Button
            kind="link"
            label={t('billing.restore')}
            busy={purchases.pendingRequest === 'restore'}
            disabled={isBillingDisabled}
            onPress={() => purchases.sendRequest('restore')}
          />
        </>
      )}
      <Card list>
        <LegalRows />
      </Card>
    </Screen>
  );
}
