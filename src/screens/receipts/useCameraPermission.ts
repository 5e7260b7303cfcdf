import { PermissionStatus, useCameraPermissions } from 'expo-camera';
import { useCallback, useEffect } from 'react';
import { AppState } from 'react-native';
import { asErrand } from '../../services/errands';

/** Requests a missing permission. `status` is undefined until the permission has been queried. */
export function useCameraPermission() {
  const [permission, promptForPermission, refreshPermission] = useCameraPermissions();
  const status = permission?.status;
  const requestPermission = useCallback(() => asErrand(promptForPermission), [promptForPermission]);

  // Android reports an expired one-time grant as denied, but still shows its prompt.
  const isPermissionMissing = status !== undefined && status !== PermissionStatus.GRANTED;
  useEffect(() => {
    if (isPermissionMissing) void requestPermission();
  }, [isPermissionMissing, requestPermission]);

  // The user may have changed the permission in the system settings.
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') void refreshPermission();
    });
    return () => subscription.remove();
  }, [refreshPermission]);

  return { status, requestPermission };
}
