import { View } from 'react-native';
import { Bar } from 'react-native-progress';
import { useColors, type ColorName } from '../theme';

interface ProgressBarProps {
  /** From 0 to 1. More than 1 shows as full. */
  progress: number;
  label: string;
  color?: ColorName;
}

export function ProgressBar({ progress, label, color = 'warning' }: ProgressBarProps) {
  const colors = useColors();
  const shown = Math.min(1, Math.max(0, progress));
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(shown * 100)}
    >
      <Bar
        progress={shown}
        width={null}
        height={8}
        borderWidth={0}
        animated={false}
        color={colors[color]}
        unfilledColor={colors.border}
      />
    </View>
  );
}
