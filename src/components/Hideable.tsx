import { createContext, useContext, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

const IsHiddenContext = createContext(false);

export const useIsHidden = (): boolean => useContext(IsHiddenContext);

/** Fills its parent. While `isHidden`, `children` stay mounted, so form state is preserved. */
export function Hideable({ isHidden, children }: { isHidden: boolean; children: ReactNode }) {
  return (
    <IsHiddenContext value={isHidden}>
      <View
        collapsable={false}
        aria-hidden={isHidden}
        style={[styles.container, isHidden && styles.hidden]}
      >
        {children}
      </View>
    </IsHiddenContext>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  hidden: { opacity: 0, pointerEvents: 'none' },
});
