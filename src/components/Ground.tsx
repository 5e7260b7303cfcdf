import type { ReactNode } from 'react';
import { View } from 'react-native';
import { themedStyles } from '../theme';

/** Fills the window with the app's background, for what shows outside the navigator. */
export function Ground({ children }: { children?: ReactNode }) {
  return <View style={useStyles().ground}>{children}</View>;
}

const useStyles = themedStyles((colors) => ({
  ground: { flex: 1, backgroundColor: colors.ground },
}));
