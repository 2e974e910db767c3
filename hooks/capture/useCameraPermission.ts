import { useQuery } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';
import { useServices } from '../../providers/services';
import { queryKeys } from '../query-keys';

interface CameraPermissionState {
  /** Undefined until the user has answered. */
  isGranted: boolean | undefined;
  requestAgain(): void;
}

/** Requests the camera permission on mount. */
export function useCameraPermission(): CameraPermissionState {
  const { cameraPermission } = useServices();
  const { data, isError, refetch } = useQuery({
    queryKey: queryKeys.capture('cameraPermission'),
    queryFn: () => cameraPermission.request(),
    gcTime: 0,
  });
  return { isGranted: isError ? false : data, requestAgain: () => void refetch() };
}

/** Returns a function that opens system settings. `onGranted` is called once the camera is allowed there. */
export function useOpenCameraSettings(onGranted: () => void): () => void {
  const { cameraPermission, openSystemSettings } = useServices();

  async function checkPermission(): Promise<void> {
    if (await cameraPermission.isGranted()) onGranted();
  }

  const checkOnResume = useEffectEvent(checkPermission);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') void checkOnResume();
    });
    return () => subscription.remove();
  }, []);

  return () => void openSystemSettings().then(checkPermission);
}
