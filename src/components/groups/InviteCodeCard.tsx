import { formatCode } from '@alcorte/domain/groups/inviteCode';
import { setStringAsync } from 'expo-clipboard';
import { useTranslation } from 'react-i18next';
import { Share } from 'react-native';
import { asErrand } from '../../services/errands';
import { radius, space, themedStyles } from '../../theme';
import { Button, type Action } from '../Button';
import { Card } from '../Card';
import { IconButton } from '../IconButton';
import { Row } from '../Layout';
import { useToast } from '../overlays/ToastProvider';
import { Text } from '../Text';

interface InviteCodeCardProps {
  code: string;
  hint: string;
  /** The text that the share sheet sends. */
  invitation: string;
  action?: Action;
}

export function InviteCodeCard({ code, hint, invitation, action }: InviteCodeCardProps) {
  const { t } = useTranslation('groups');
  const styles = useStyles();
  const showToast = useToast();

  async function copyCode() {
    await setStringAsync(code);
    showToast(t('code.copied'));
  }

  const shareInvitation = () =>
    asErrand(() => Share.share({ message: invitation })).catch(copyCode);

  return (
    <Card title={t('code.title')} action={action}>
      <Row style={styles.codeBox}>
        <Text
          selectable
          variant="headline"
          accessibilityLabel={[...code].join(' ')}
          style={styles.code}
        >
          {formatCode(code)}
        </Text>
        <IconButton
          icon="content-copy"
          color="brandText"
          label={t('code.copy')}
          onPress={copyCode}
        />
      </Row>
      <Text variant="caption" color="muted">
        {hint}
      </Text>
      <Button
        kind="secondary"
        icon="share-variant-outline"
        label={t('code.share')}
        onPress={shareInvitation}
      />
    </Card>
  );
}

const useStyles = themedStyles((colors) => ({
  codeBox: {
    padding: space.xs,
    paddingLeft: space.lg,
    borderRadius: radius.md,
    backgroundColor: colors.brandTint,
  },
  code: { flex: 1, letterSpacing: 2 },
}));
