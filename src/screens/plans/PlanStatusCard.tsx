import { dayAt } from '@alcorte/domain/day';
import { paidTier } from '@alcorte/domain/plans';
import { useTranslation } from 'react-i18next';
import { HeadlineCard } from '../../components/Card';
import { Column, Row } from '../../components/Layout';
import { usePlanStatus } from '../../components/plans/usePlanStatus';
import { Text } from '../../components/Text';
import { useFormat } from '../../hooks/useFormat';
import { useUser } from '../../hooks/useUser';

export function PlanStatusCard() {
  const { t } = useTranslation('plans');
  const format = useFormat();
  const user = useUser();
  const { source, label, trialDaysRemaining } = usePlanStatus();

  function describeStatus(): string | null {
    if (source !== 'trial' && source !== 'paid') return t(`status.${source}`);
    const endsAt = source === 'trial' ? user.trialEndsAt : user.planEndsAt;
    if (endsAt === null) return null;
    return t(`status.${source}`, {
      date: format.day(dayAt(endsAt, user.timeZone), 'long'),
      tier: t(`tiers.${paidTier(user, endsAt)}`),
    });
  }

  const description = describeStatus();
  return (
    <HeadlineCard>
      <Column>
        <Text variant="caption" color="onDarkMuted">
          {t('current')}
        </Text>
        <Row spread wrap>
          <Text role="heading" aria-level={2} variant="headline" color="onDark">
            {label}
          </Text>
          {source === 'trial' && (
            <Text variant="strong" color="onDarkBrand">
              {t('daysLeft', { count: trialDaysRemaining })}
            </Text>
          )}
        </Row>
      </Column>
      {description !== null && (
        <Text variant="caption" color="onDarkMuted">
          {description}
        </Text>
      )}
    </HeadlineCard>
  );
}
