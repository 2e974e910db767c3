import { getCameraPermissionsAsync, requestCameraPermissionsAsync } from 'expo-image-picker';
import type { CameraPermission } from './camera-permission';

/** The picker and the scanner share one system permission. */
export const expoCameraPermission: CameraPermission = {
  request: async () => (await requestCameraPermissionsAsync()).granted,
  isGranted: async () => (await getCameraPermissionsAsync()).granted,
};
