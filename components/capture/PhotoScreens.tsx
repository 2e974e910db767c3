import type { ReactElement } from 'react';
import { LoadingView, Screen, useGoBack } from '../../design-system';
import { useCaptureNavigation } from '../../hooks/capture/useCaptureNavigation';
import { usePhotoCapture } from '../../hooks/capture/usePhotoCapture';
import type { PhotoOrigin } from '../../services/camera/photo-source';
import { CameraDeniedScreen } from './CameraDeniedScreen';
import {
  addQueueExplanation,
  canQueueAfter,
  describeFailure,
  EMPTY_RESULT_MESSAGES,
  OFFLINE_MESSAGE,
  PROGRESS_MESSAGES,
} from './capture-messages';
import { CaptureStateScreen } from './CaptureStateScreen';
import { PhotoNoticeScreen } from './PhotoNoticeScreen';

const MESSAGES_BY_ORIGIN = {
  camera: {
    screenTitle: 'Camera',
    queueLabel: 'Take a photo for later',
    reselectLabel: 'Take another photo',
    pickerFailure: { title: 'Could not take a photo', message: 'The camera did not return a picture.' },
  },
  library: {
    screenTitle: 'Photo library',
    queueLabel: 'Choose a photo for later',
    reselectLabel: 'Choose another photo',
    pickerFailure: { title: 'Could not open that photo', message: 'It may not be downloaded to this phone.' },
  },
};

function PhotoScreen({ origin }: { origin: PhotoOrigin }): ReactElement {
  const goBack = useGoBack();
  const { openManualSearch } = useCaptureNavigation();
  const { step, photoUri, recognition, startCapture, selectPhoto, queuePhoto } = usePhotoCapture(
    origin,
    goBack,
  );
  const { screenTitle, queueLabel, reselectLabel, pickerFailure } = MESSAGES_BY_ORIGIN[origin];
  const manualAction = { label: 'Add manually', onPress: () => openManualSearch() };
  const restartAction = { label: 'Try again', onPress: startCapture };

  if (step === 'offline') {
    return (
      <CaptureStateScreen
        screenTitle={screenTitle}
        state={addQueueExplanation(OFFLINE_MESSAGE, 'photo')}
        primaryAction={{ label: queueLabel, onPress: () => selectPhoto('queue') }}
        secondaryActions={[restartAction, manualAction]}
      />
    );
  }
  if (step === 'notice') {
    return (
      <PhotoNoticeScreen
        screenTitle={screenTitle}
        alternative={manualAction}
        onAccept={() => selectPhoto('upload')}
      />
    );
  }
  if (step === 'denied') {
    return (
      <CameraDeniedScreen
        screenTitle={screenTitle}
        purpose="photograph a meal"
        alternatives={[manualAction]}
        onGranted={startCapture}
      />
    );
  }
  if (step === 'pickerFailed') {
    return (
      <CaptureStateScreen
        screenTitle={screenTitle}
        state={{ icon: 'image-off-outline', ...pickerFailure }}
        primaryAction={restartAction}
        secondaryActions={[manualAction]}
      />
    );
  }
  if (step === 'selecting' || photoUri === null) {
    return (
      <Screen title={screenTitle}>
        <LoadingView />
      </Screen>
    );
  }

  const { error, result } = recognition;
  const screenProps = { screenTitle, photoUri };
  if (error && canQueueAfter(error)) {
    return (
      <CaptureStateScreen
        {...screenProps}
        state={addQueueExplanation(describeFailure(error, 'photo'), 'photo')}
        primaryAction={{ label: 'Save for later', onPress: () => queuePhoto(photoUri) }}
        secondaryActions={[{ label: 'Try again', onPress: () => recognition.start(photoUri) }, manualAction]}
      />
    );
  }
  if (error || result?.length === 0) {
    return (
      <CaptureStateScreen
        {...screenProps}
        state={error ? describeFailure(error, 'photo') : EMPTY_RESULT_MESSAGES.photo}
        primaryAction={{ label: reselectLabel, onPress: () => selectPhoto('upload') }}
        secondaryActions={[manualAction]}
      />
    );
  }
  return (
    <CaptureStateScreen
      {...screenProps}
      state={PROGRESS_MESSAGES.photo}
      secondaryActions={[
        {
          label: 'Cancel',
          onPress: () => {
            recognition.reset();
            goBack();
          },
        },
      ]}
    />
  );
}

export function CameraScreen(): ReactElement {
  return <PhotoScreen origin="camera" />;
}

export function PhotoLibraryScreen(): ReactElement {
  return <PhotoScreen origin="library" />;
}
