import type { ReactElement } from 'react';
import { useOpenCameraSettings } from '../../hooks/capture/useCameraPermission';
import { CaptureStateScreen, type StateAction } from './CaptureStateScreen';

interface CameraDeniedScreenProps {
  screenTitle: string;
  /** Completes "Allow the camera in your phone's settings to…". */
  purpose: string;
  alternatives: StateAction[];
  onGranted: () => void;
}

export function CameraDeniedScreen({
  screenTitle,
  purpose,
  alternatives,
  onGranted,
}: CameraDeniedScreenProps): ReactElement {
  const openSettings = useOpenCameraSettings(onGranted);
  return (
    <CaptureStateScreen
      screenTitle={screenTitle}
      state={{
        icon: 'camera-off-outline',
        title: 'Camera access is off',
        message: `Allow the camera in your phone’s settings to ${purpose}.`,
      }}
      primaryAction={{ label: 'Open settings', onPress: openSettings }}
      secondaryActions={alternatives}
    />
  );
}
