import type { Look } from '../../constants/looks';
import { ChipChoice, type ChipChoiceProps } from '../Chip';
import { Icon } from '../Icon';
import { Column } from '../Layout';
import { ListRow } from '../ListRow';
import { Touchable } from '../Touchable';
import { FieldFrame, type FieldProps } from './FieldFrame';
import { PickerField } from './PickerField';

export interface Option<Value> {
  value: Value;
  label: string;
  detail?: string;
  look?: Look;
}

interface Choice<Value> {
  options: readonly Option<Value>[];
  value: Value | null;
  onChange: (value: Value) => unknown;
}

export function OptionList<Value>({ options, value, onChange }: Choice<Value>) {
  return (
    <Column role="radiogroup">
      {options.map((option) => (
        <Touchable
          key={String(option.value)}
          role="radio"
          aria-checked={option.value === value}
          onPress={() => onChange(option.value)}
        >
          <ListRow
            title={option.label}
            detail={option.detail}
            look={option.look}
            trailing={option.value === value && <Icon name="check" color="brand" />}
          />
        </Touchable>
      ))}
    </Column>
  );
}

/** One choice among many, in a sheet. */
export function SelectField<Value>({
  options,
  value,
  onChange,
  ...field
}: FieldProps & Choice<Value>) {
  const chosen = options.find((option) => option.value === value);
  return (
    <PickerField {...field} shown={chosen?.label} look={chosen?.look}>
      {(close) => (
        <OptionList
          options={options}
          value={value}
          onChange={(next) => {
            onChange(next);
            close();
          }}
        />
      )}
    </PickerField>
  );
}

/** One choice among a few, all in view. */
export function ChipsField<Value>({ hint, error, ...choice }: FieldProps & ChipChoiceProps<Value>) {
  return (
    <FieldFrame label={choice.label} hint={hint} error={error}>
      <ChipChoice {...choice} />
    </FieldFrame>
  );
}
