import { includesPro } from '@alcorte/domain/plans';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../../components/Badge';
import { BrandFill, Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Column, Row } from '../../components/Layout';
import { useSignUpPitch } from '../../components/plans/SignUpPrompt';
import { usePlanStatus } from '../../components/plans/usePlanStatus';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useTier, useUser } from '../../hooks/useUser';
import { gradients, radius } from '../../theme';

export function ProfileHeader() {
  return useTier() === 'guest' ? <GuestHeader /> : <MemberHeader />;
}

function GuestHeader() {
  const { t } = useTranslation(['plans', 'common']);
  const navigation = useNavigation();
  const pitch = useSignUpPitch();
  return (
    <Card>
      <Row gap="md">
        <Avatar name="" />
        <Column fill gap="xs">
          <Text variant="title">{t('keep.title')}</Text>
          <Row>
            <Badge tone="muted" label={t('tiers.guest')} />
          </Row>
        </Column>
      </Row>
      <Text variant="caption" color="muted">
        {pitch}
      </Text>
      <Button label={t('common:createAccount')} onPress={() => navigation.navigate('Auth')} />
    </Card>
  );
}

function MemberHeader() {
  const { t } = useTranslation('plans');
  const navigation = useNavigation();
  const { displayName, email } = useUser();
  const { tier, source, label, trialDaysRemaining } = usePlanStatus();
  return (
    <Touchable onPress={() => navigation.navigate('Settings')}>
      <Card>
        <Row gap="md">
          <Avatar name={displayName} />
          <Column fill gap="xs">
            <Column>
              <Text variant="title" numberOfLines={2}>
                {displayName || t('profile.unnamed')}
              </Text>
              <Text variant="caption" color="muted" numberOfLines={1}>
                {email}
              </Text>
            </Column>
            <Row wrap>
              <Badge tone={includesPro(tier) ? 'brand' : 'muted'} label={label} />
              {source === 'trial' && (
                <Text variant="small" color="muted">
                  {t('daysLeft', { count: trialDaysRemaining })}
                </Text>
              )}
            </Row>
          </Column>
          <Icon name="chevron-right" color="muted" />
        </Row>
      </Card>
    </Touchable>
  );
}

function Avatar({ name }: { name: string }) {
  const [initial] = name.toUpperCase();
  return (
    <View aria-hidden style={styles.avatar}>
      <BrandFill />
      {initial ? (
        <Text variant="headline" color="onDark" allowFontScaling={false}>
          {initial}
        </Text>
      ) : (
        <Icon name="account-outline" color="onDark" size={28} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: {
    width: 56,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.round,
    backgroundColor: gradients.brand[0],
  },
});
