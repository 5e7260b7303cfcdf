import { Icon } from '../Icon';
import { Column } from '../Layout';
import { ListRow } from '../ListRow';
import { Touchable } from '../Touchable';
import type { Option } from './SelectField';

interface CheckboxListProps {
  options: readonly Option<string>[];
  values: readonly string[];
  onChange: (values: string[]) => void;
}

export function CheckboxList({ options, values, onChange }: CheckboxListProps) {
  return (
    <Column>
      {options.map(({ value, label, detail, look }) => {
        const isChecked = values.includes(value);
        const toggledValues = isChecked
          ? values.filter((other) => other !== value)
          : [...values, value];
        return (
          <Touchable
            key={value}
            role="checkbox"
            aria-checked={isChecked}
            onPress={() => onChange(toggledValues)}
          >
            <ListRow
              title={label}
              detail={detail}
              look={look}
              trailing={
                <Icon
                  name={isChecked ? 'checkbox-marked' : 'checkbox-blank-outline'}
                  color={isChecked ? 'brand' : 'muted'}
                />
              }
            />
          </Touchable>
        );
      })}
    </Column>
  );
}
