import type { ChallengeMembership } from '@alcorte/domain/entities/challenge';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { Touchable } from '../../components/Touchable';
import { space } from '../../theme';
import { SavingsProgress } from './SavingsProgress';
import { useChallengeStatus } from './useChallengeStatus';

interface ChallengeCardProps {
  challenge: ChallengeMembership;
  onPress: () => void;
}

export function ChallengeCard({ challenge, onPress }: ChallengeCardProps) {
  const { t } = useTranslation('challenges');
  const { hasEnded, statusText } = useChallengeStatus(challenge);
  return (
    <Touchable onPress={onPress}>
      <Card list style={styles.card}>
        <ListRow
          look={{ icon: 'trophy-outline', hue: hasEnded ? 'slate' : 'amber' }}
          title={challenge.name}
          detail={`${t('participants', { count: challenge.participants.length })} · ${statusText}`}
          trailing={<Icon name="chevron-right" color="muted" />}
        />
        <SavingsProgress saved={challenge.saved} target={challenge.targetPerPerson} />
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({ card: { paddingBottom: space.lg } });
