import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import type { Look } from '../../constants/looks';
import { Icon } from '../Icon';
import { Column } from '../Layout';
import { Sheet } from '../overlays/Sheet';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { FieldFrame, useFieldStyles, type FieldProps } from './FieldFrame';

interface PickerFieldProps extends FieldProps {
  /** The chosen value in words. */
  shown?: string;
  look?: Look;
  children: (close: () => void) => ReactNode;
}

/** A field whose value is chosen in a sheet. */
export function PickerField({ shown, look, children, ...field }: PickerFieldProps) {
  const { t } = useTranslation();
  const styles = useFieldStyles();
  const [open, setOpen] = useState(false);
  const close = () => setOpen(false);
  const text = shown ?? t('choose');

  function openSheet() {
    Keyboard.dismiss();
    setOpen(true);
  }

  return (
    <FieldFrame {...field}>
      <Touchable
        aria-label={`${field.label}: ${text}`}
        onPress={openSheet}
        style={[styles.box, !!field.error && styles.invalid]}
      >
        {look && <Icon name={look.icon} hue={look.hue} size={20} />}
        <Column fill style={styles.pickerValue}>
          <Text color={shown ? 'text' : 'muted'} numberOfLines={2}>
            {text}
          </Text>
        </Column>
        <Icon name="chevron-down" color="muted" />
      </Touchable>
      {open && (
        <Sheet title={field.label} onClose={close}>
          {children(close)}
        </Sheet>
      )}
    </FieldFrame>
  );
}
