import { useTranslation } from 'react-i18next';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { TextBox, type TextFieldProps } from './TextField';

export function SearchField(props: TextFieldProps) {
  const { t } = useTranslation();
  return (
    <TextBox
      inputMode="search"
      autoCorrect={false}
      autoCapitalize="none"
      placeholder={props.label}
      leading={<Icon name="magnify" color="muted" />}
      trailing={
        props.value !== '' && (
          <IconButton
            icon="close"
            color="muted"
            label={t('clear')}
            onPress={() => props.onChange('')}
          />
        )
      }
      {...props}
    />
  );
}
