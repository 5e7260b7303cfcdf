import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { useForm } from '../../components/fields/useForm';
import { Notice } from '../../components/Notice';
import { useToast } from '../../components/overlays/ToastProvider';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useUser } from '../../hooks/useUser';
import type { ScreenProps } from '../../navigation/types';
import { useServices } from '../../services/ServicesProvider';
import { classifyAuthError } from '../../session/authErrors';
import { changePassword } from '../../session/emailLogin';
import { usePasswordProps } from './fieldProps';
import { currentPasswordSchema, newPasswordSchema } from './fieldSchemas';
import { useAuthAction } from './useAuthAction';

const schema = z.object({ currentPassword: currentPasswordSchema, newPassword: newPasswordSchema });

export function ChangePasswordScreen({ navigation }: ScreenProps<'ChangePassword'>) {
  const { t } = useTranslation(['auth', 'common']);
  const { auth } = useServices().firebase;
  const { email } = useUser();
  const toast = useToast();
  const currentProps = usePasswordProps('current');
  const newProps = usePasswordProps('new');
  const change = useAuthAction(async ({ currentPassword, newPassword }: z.infer<typeof schema>) => {
    await changePassword(auth, currentPassword, newPassword);
    toast(t('change.done'));
  });
  const form = useForm(schema, { currentPassword: '', newPassword: '' }, (values) =>
    change.mutate(values, { onSuccess: () => navigation.goBack() }),
  );
  const isPasswordWrong = classifyAuthError(change.error) === 'wrongCredentials';

  return (
    <Screen
      title={t('change.title')}
      footer={
        <Button
          fill
          label={t('common:save')}
          busy={change.isPending}
          onPress={() => form.handleSubmit()}
        />
      }
    >
      <Card>
        <form.AppField name="currentPassword">
          {(field) => <field.Text {...currentProps} label={t('change.current')} />}
        </form.AppField>
        <form.AppField name="newPassword">
          {(field) => <field.Text {...newProps} label={t('change.new')} />}
        </form.AppField>
        {change.message && (
          <Notice tone="danger">
            {isPasswordWrong ? t('change.wrongPassword') : change.message}
          </Notice>
        )}
      </Card>
      <Text variant="caption" color="muted" centered>
        {t('change.otherDevices')}
      </Text>
      <Button
        kind="link"
        label={t('forgotPassword')}
        onPress={() => navigation.navigate('ResetPassword', { email })}
      />
    </Screen>
  );
}
