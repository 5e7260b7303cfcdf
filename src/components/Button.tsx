import { LinearGradient } from 'expo-linear-gradient';
import { ActivityIndicator, StyleSheet } from 'react-native';
import {
  gradients,
  radius,
  space,
  TARGET,
  themedStyles,
  useColors,
  type ColorName,
} from '../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const INKS = {
  primary: 'onDark',
  secondary: 'brandText',
  neutral: 'text',
  danger: 'danger',
  link: 'brandText',
} satisfies Record<string, ColorName>;

export interface Action {
  label: string;
  onPress: () => unknown;
}

interface ButtonProps extends Action {
  kind?: keyof typeof INKS;
  icon?: IconName;
  busy?: boolean;
  disabled?: boolean;
  /** Takes the room left in its row. */
  fill?: boolean;
}

export function Button({
  label,
  onPress,
  kind = 'primary',
  icon,
  busy,
  disabled,
  fill,
}: ButtonProps) {
  const styles = useStyles();
  const colors = useColors();
  const ink = INKS[kind];
  return (
    <Touchable
      aria-label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={() => onPress()}
      style={[styles.button, styles[kind], fill && styles.fill]}
    >
      {kind === 'primary' && <BrandFill />}
      {busy && <ActivityIndicator aria-hidden color={colors[ink]} />}
      {icon && !busy && <Icon name={icon} size={20} color={ink} />}
      <Text variant="strong" color={ink} centered style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

export function BrandFill() {
  return (
    <LinearGradient
      colors={gradients.brand}
      start={[0, 0]}
      end={[1, 0]}
      style={StyleSheet.absoluteFill}
    />
  );
}

const useStyles = themedStyles((colors) => ({
  button: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radius.md,
    overflow: 'hidden',
  },
  primary: { backgroundColor: gradients.brand[0] },
  secondary: { backgroundColor: colors.card, borderWidth: 1, borderColor: colors.border },
  neutral: { backgroundColor: colors.card, borderWidth: 1, borderColor: colors.outline },
  danger: { backgroundColor: colors.dangerTint },
  link: { minHeight: TARGET, minWidth: TARGET, paddingHorizontal: space.sm },
  fill: { flexGrow: 1, flexShrink: 1 },
  label: { flexShrink: 1 },
}));
