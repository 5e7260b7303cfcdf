import {
  createContext,
  useEffect,
  useMemo,
  useState,
  type Dispatch,
  type ReactNode,
  type SetStateAction,
} from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { Portal } from 'react-native-paper';
import { useProvided } from '../../hooks/useProvided';

interface OverlayStack {
  /** The ids of the visible overlays. A later overlay has a greater id. */
  ids: readonly number[];
  setIds: Dispatch<SetStateAction<readonly number[]>>;
}

const OverlayStackContext = createContext<OverlayStack | null>(null);

let lastOverlayId = 0;
const createOverlayId = () => ++lastOverlayId;

/** Keeps the calling overlay in the stack unless `isHidden`, and returns whether it is the topmost. */
export function useIsTopmostOverlay(isHidden: boolean): boolean {
  const { ids, setIds } = useProvided(OverlayStackContext);
  const [id] = useState(createOverlayId);
  useEffect(() => {
    if (isHidden) return;
    setIds((current) => [...current, id]);
    return () => setIds((current) => current.filter((other) => other !== id));
  }, [id, isHidden, setIds]);
  return !isHidden && ids.every((other) => other <= id);
}

/** Screen readers skip it while `isCovered`. `aria-modal` does not reach outside a portal on a phone. */
export function Layer({ isCovered, style, ...props }: ViewProps & { isCovered: boolean }) {
  return (
    <View
      {...props}
      collapsable={false}
      accessibilityElementsHidden={isCovered}
      importantForAccessibility={isCovered ? 'no-hide-descendants' : 'auto'}
      style={[styles.layer, style]}
    />
  );
}

/** Renders sheets and dialogs above `children`. */
export function OverlayHost({ children }: { children: ReactNode }) {
  const [ids, setIds] = useState<readonly number[]>([]);
  const stack = useMemo(() => ({ ids, setIds }), [ids]);
  return (
    <OverlayStackContext value={stack}>
      <Portal.Host>
        <Layer isCovered={ids.length > 0}>{children}</Layer>
      </Portal.Host>
    </OverlayStackContext>
  );
}

const styles = StyleSheet.create({ layer: { flex: 1 } });
