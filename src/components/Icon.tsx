import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { hues, useColors, useScheme, type ColorName, type Hue } from '../theme';

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
  hue?: Hue;
}

/** Decoration only: the control or the text beside it carries the label. */
export function Icon({ name, size = 22, color = 'text', hue }: IconProps) {
  const colors = useColors();
  const scheme = useScheme();
  return (
    <MaterialCommunityIcons
      aria-hidden
      name={name}
      size={size}
      color={hue ? hues[hue][scheme] : colors[color]}
    />
  );
}
