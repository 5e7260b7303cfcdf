import { MAX_QUESTION_LENGTH } from '@alcorte/domain/calls/chat';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';
import { TextBox } from '../../components/fields/TextField';
import { Icon } from '../../components/Icon';
import { Column, Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { gradients, radius } from '../../theme';

interface ComposerProps {
  value: string;
  onChange: (value: string) => void;
  onSubmit: (question: string) => void;
  canSend: boolean;
}

export function Composer({ value, onChange, onSubmit, canSend }: ComposerProps) {
  const { t } = useTranslation(['chat', 'common']);
  const question = value.trim();
  const error =
    question.length > MAX_QUESTION_LENGTH
      ? t('common:problems.too-long', { max: MAX_QUESTION_LENGTH })
      : undefined;
  const isDisabled = !canSend || question === '' || error !== undefined;
  useAnnouncement(error);

  function submitQuestion() {
    if (isDisabled) return;
    // An answer with details is taller than the space above the keyboard.
    Keyboard.dismiss();
    onSubmit(question);
  }

  return (
    <Column gap="xs">
      {error !== undefined && (
        <Column role="alert" aria-live="assertive" collapsable={false}>
          <Text variant="caption" color="danger">
            {error}
          </Text>
        </Column>
      )}
      <Row>
        <Column fill>
          <TextBox
            label={t('question')}
            placeholder={t('placeholder')}
            value={value}
            error={error}
            onChange={onChange}
            onSubmitEditing={submitQuestion}
            submitBehavior="submit"
            enterKeyHint="send"
            autoComplete="off"
          />
        </Column>
        <Touchable
          aria-label={t('send')}
          disabled={isDisabled}
          onPress={submitQuestion}
          style={styles.sendButton}
        >
          <Icon name="send" color="onDark" />
        </Touchable>
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  sendButton: {
    width: 48,
    height: 48,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.md,
    backgroundColor: gradients.brand[0],
  },
});
