import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { TextFieldProps } from '../../components/fields/TextField';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { space } from '../../theme';
import { MIN_PASSWORD_LENGTH } from './fieldSchemas';

type InputProps = Omit<TextFieldProps, 'value' | 'onChange' | 'error'>;

export function useEmailProps(): InputProps {
  const { t } = useTranslation('auth');
  return {
    label: t('email'),
    inputMode: 'email',
    autoComplete: 'email',
    textContentType: 'username',
    autoCapitalize: 'none',
    autoCorrect: false,
    leading: <Icon name="email-outline" size={20} color="muted" />,
  };
}

export function usePasswordProps(kind: 'current' | 'new'): InputProps {
  const { t } = useTranslation('auth');
  const [isVisible, setVisible] = useState(false);
  return {
    label: t('password'),
    hint: kind === 'new' ? t('passwordHint', { min: MIN_PASSWORD_LENGTH }) : undefined,
    secureTextEntry: !isVisible,
    autoComplete: `${kind}-password`,
    autoCapitalize: 'none',
    autoCorrect: false,
    leading: <Icon name="lock-outline" size={20} color="muted" />,
    trailing: (
      <View style={styles.toggle}>
        <IconButton
          icon={isVisible ? 'eye-off-outline' : 'eye-outline'}
          color="muted"
          label={t(isVisible ? 'hidePassword' : 'showPassword')}
          onPress={() => setVisible(!isVisible)}
        />
      </View>
    ),
  };
}

const styles = StyleSheet.create({ toggle: { marginRight: -space.sm } });
