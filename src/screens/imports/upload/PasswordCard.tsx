import { MAX_PASSWORD_LENGTH } from '@alcorte/domain/calls/imports';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { TextField } from '../../../components/fields/TextField';
import { IconButton } from '../../../components/IconButton';
import { FailureMessage } from './FailureCard';

interface PasswordCardProps {
  fileCount: number;
  /** The previous password did not open the file. */
  wasRejected: boolean;
  onSubmit: (password: string) => unknown;
}

export function PasswordCard({ fileCount, wasRejected, onSubmit }: PasswordCardProps) {
  const { t } = useTranslation('imports');
  const [password, setPassword] = useState('');
  const [isVisible, setIsVisible] = useState(false);
  const submitPassword = () => password !== '' && onSubmit(password);

  return (
    <Card>
      <FailureMessage
        cause={
          wasRejected ? t('failures.wrong-password') : t('password.required', { count: fileCount })
        }
      />
      <TextField
        label={t('password.label')}
        hint={t('password.hint')}
        value={password}
        onChange={setPassword}
        onSubmitEditing={submitPassword}
        secureTextEntry={!isVisible}
        maxLength={MAX_PASSWORD_LENGTH}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="go"
        trailing={
          <IconButton
            icon={isVisible ? 'eye-off-outline' : 'eye-outline'}
            color="muted"
            label={t(isVisible ? 'password.hide' : 'password.show')}
            onPress={() => setIsVisible(!isVisible)}
          />
        }
      />
      <Button
        label={t('password.open', { count: fileCount })}
        disabled={password === ''}
        onPress={submitPassword}
      />
    </Card>
  );
}
