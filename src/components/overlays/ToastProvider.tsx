import { createContext, useCallback, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Snackbar } from 'react-native-paper';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useProvided } from '../../hooks/useProvided';
import type { Action } from '../Button';

const ToastContext = createContext<((message: string, action?: Action) => void) | null>(null);

/** Shows a short message, with an optional action such as Undo. */
export const useToast = () => useProvided(ToastContext);

export function ToastProvider({ children }: { children: ReactNode }) {
  const [toast, setToast] = useState<{ message: string; action?: Action; serial: number } | null>(
    null,
  );
  const showToast = useCallback(
    (message: string, action?: Action) =>
      setToast((last) => ({ message, action, serial: (last?.serial ?? 0) + 1 })),
    [],
  );
  useAnnouncement(toast?.message);
  return (
    <ToastContext value={showToast}>
      {children}
      {toast && (
        <Snackbar
          key={toast.serial}
          visible
          duration={toast.action ? 8000 : 4000}
          action={toast.action}
          onDismiss={() => setToast(null)}
          wrapperStyle={styles.aboveBars}
        >
          {toast.message}
        </Snackbar>
      )}
    </ToastContext>
  );
}

// The offset clears the tab bar and the floating button.
const styles = StyleSheet.create({ aboveBars: { bottom: 132 } });
