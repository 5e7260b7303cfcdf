import { useState, type ReactNode } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { MAX_FONT_SCALE, space, themedStyles, typeScale, useColors } from '../../theme';
import { Text } from '../Text';
import { FieldFrame, useFieldStyles, type FieldProps } from './FieldFrame';

export interface TextFieldProps extends FieldProps, Omit<TextInputProps, 'onChange' | 'style'> {
  value: string;
  onChange: (value: string) => void;
  leading?: ReactNode;
  trailing?: ReactNode;
}

/** An input without a visible label. */
export function TextBox({ label, error, onChange, leading, trailing, ...input }: TextFieldProps) {
  const frame = useFieldStyles();
  const styles = useStyles();
  const colors = useColors();
  const [focused, setFocused] = useState(false);
  return (
    <View style={[frame.box, focused && frame.focused, !!error && frame.invalid]}>
      {leading}
      <TextInput
        aria-label={label}
        accessibilityHint={error}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        placeholderTextColor={colors.muted}
        {...input}
        onChangeText={onChange}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        style={styles.input}
      />
      {trailing}
    </View>
  );
}

export function TextField({ hint, ...props }: TextFieldProps) {
  return (
    <FieldFrame label={props.label} hint={hint} error={props.error}>
      <TextBox {...props} />
    </FieldFrame>
  );
}

/** Holds the amount as typed. `typed.money` in the form's schema reads it. */
export function MoneyField(props: TextFieldProps) {
  return (
    <TextField
      inputMode="decimal"
      placeholder="0.00"
      leading={
        <Text color="muted" aria-hidden>
          $
        </Text>
      }
      {...props}
    />
  );
}

const useStyles = themedStyles((colors) => ({
  input: {
    flex: 1,
    minWidth: 0,
    paddingVertical: space.md,
    fontFamily: typeScale.body.fontFamily,
    fontSize: 16,
    color: colors.text,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
}));
