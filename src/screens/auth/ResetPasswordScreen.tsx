import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Button } from '../../components/Button';
import { useForm } from '../../components/fields/useForm';
import { Notice } from '../../components/Notice';
import type { ScreenProps } from '../../navigation/types';
import { useServices } from '../../services/ServicesProvider';
import { sendResetEmail } from '../../session/emailLogin';
import { AuthLayout } from './AuthLayout';
import { useEmailProps } from './fieldProps';
import { emailSchema } from './fieldSchemas';
import { useAuthAction } from './useAuthAction';

const schema = z.object({ email: emailSchema });

export function ResetPasswordScreen({ navigation, route }: ScreenProps<'ResetPassword'>) {
  const { t } = useTranslation('auth');
  const { auth } = useServices().firebase;
  const emailProps = useEmailProps();
  const sendReset = useAuthAction((email: string) => sendResetEmail(auth, email));
  const form = useForm(schema, { email: route.params?.email ?? '' }, ({ email }) =>
    sendReset.mutate(email),
  );

  if (sendReset.isSuccess) {
    return (
      <AuthLayout
        title={t('reset.sentTitle')}
        subtitle={t('reset.sent', { email: sendReset.variables })}
      >
        <Button label={t('reset.back')} onPress={() => navigation.goBack()} />
        <Button kind="link" label={t('reset.notReceived')} onPress={sendReset.reset} />
      </AuthLayout>
    );
  }
  return (
    <AuthLayout title={t('reset.title')} subtitle={t('reset.subtitle')}>
      <form.AppField name="email">
        {(field) => (
          <field.Text
            {...emailProps}
            enterKeyHint="send"
            onSubmitEditing={() => void form.handleSubmit()}
          />
        )}
      </form.AppField>
      {sendReset.message && <Notice tone="danger">{sendReset.message}</Notice>}
      <Button
        label={t('reset.submit')}
        busy={sendReset.isPending}
        onPress={() => form.handleSubmit()}
      />
    </AuthLayout>
  );
}
