import { View } from 'react-native';
import { radius, space, TARGET, themedStyles } from '../theme';
import type { Action } from './Button';
import { Icon, type IconName } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps extends Action {
  selected?: boolean;
  /** Follows the label. */
  icon?: IconName;
  role?: 'button' | 'radio' | 'checkbox';
}

export function Chip({ label, onPress, selected = false, icon, role = 'button' }: ChipProps) {
  const styles = useStyles();
  const ink = selected ? 'card' : 'text';
  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={role === 'button' ? undefined : selected}
      onPress={() => onPress()}
      style={styles.target}
    >
      <View style={[styles.chip, selected && styles.selected]}>
        <Text variant="caption" color={ink} style={styles.label}>
          {label}
        </Text>
        {icon && <Icon name={icon} size={16} color={ink} />}
      </View>
    </Touchable>
  );
}

export interface ChipChoiceProps<Value> {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => unknown;
}

/** One choice among a few. */
export function ChipChoice<Value>({ label, options, value, onChange }: ChipChoiceProps<Value>) {
  const styles = useStyles();
  return (
    <Row wrap role="radiogroup" aria-label={label} style={styles.group}>
      {options.map((option) => (
        <Chip
          key={String(option.value)}
          role="radio"
          label={option.label}
          selected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </Row>
  );
}

const useStyles = themedStyles((colors) => ({
  group: { rowGap: 0 },
  target: {
    minHeight: TARGET,
    minWidth: TARGET,
    maxWidth: '100%',
    justifyContent: 'center',
    paddingVertical: space.xs,
  },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    paddingHorizontal: space.md,
    paddingVertical: 6,
    borderRadius: radius.lg,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.text, backgroundColor: colors.text },
  label: { flexShrink: 1 },
}));
