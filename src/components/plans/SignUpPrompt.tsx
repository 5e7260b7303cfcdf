import { TRIAL_DAYS } from '@alcorte/domain/plans';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFlag } from '../../hooks/useFlag';
import { useTier } from '../../hooks/useUser';
import { useAppSelector, type AppState } from '../../store';
import { selectRowGroups } from '../../store/selectors';
import { space } from '../../theme';
import { Button } from '../Button';
import { Card } from '../Card';
import { IconButton } from '../IconButton';
import { IconTile } from '../IconTile';
import { Column, Row } from '../Layout';
import { Text } from '../Text';

const selectRowCount = (state: AppState) =>
  selectRowGroups(state).reduce((total, rows) => total + rows.length, 0);

/** What a guest would keep by signing up. */
export function useSignUpPitch(): string {
  const { t } = useTranslation('plans');
  return t('keep.rows', { count: useAppSelector(selectRowCount), days: TRIAL_DAYS });
}

/** Shows to a guest who has something to lose, until they dismiss it. */
export function SignUpPrompt() {
  const { t } = useTranslation('plans');
  const navigation = useNavigation();
  const isGuest = useTier() === 'guest';
  const hasRows = useAppSelector(selectRowCount) > 0;
  const pitch = useSignUpPitch();
  const [dismissed, setDismissed] = useFlag('sign-up-prompt-dismissed');
  if (!isGuest || !hasRows || dismissed) return null;
  return (
    <Card>
      <Row gap="md">
        <IconTile icon="cloud-lock-outline" hue="amber" />
        <Column fill>
          <Text role="heading" aria-level={2} variant="strong">
            {t('keep.title')}
          </Text>
        </Column>
        <View style={styles.close}>
          <IconButton
            icon="close"
            color="muted"
            label={t('keep.dismiss')}
            onPress={() => setDismissed(true)}
          />
        </View>
      </Row>
      <Text variant="caption" color="muted">
        {pitch}
      </Text>
      <Button kind="secondary" label={t('signUp')} onPress={() => navigation.navigate('Auth')} />
    </Card>
  );
}

const styles = StyleSheet.create({ close: { marginRight: -space.md } });
