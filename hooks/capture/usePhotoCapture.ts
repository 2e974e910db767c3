import { useEffect, useEffectEvent, useRef, useState } from 'react';
import type { DraftItemInput } from '../../domain/meals/draft';
import { useServices } from '../../providers/services';
import type { PhotoOrigin } from '../../services/camera/photo-source';
import { useSettings } from '../useSettings';
import { useCancellableRequest, type CancellableRequest } from './useCancellableRequest';
import { useCaptureNavigation } from './useCaptureNavigation';
import { useMealAnalyzer } from './useMealAnalyzer';
import { useTemporaryPhoto } from './useTemporaryPhoto';

type PhotoStep = 'selecting' | 'offline' | 'notice' | 'denied' | 'pickerFailed' | 'selected';

interface PhotoCapture {
  step: PhotoStep;
  photoUri: string | null;
  recognition: CancellableRequest<string, DraftItemInput[]>;
  /** Checks the connection and the upload notice, then selects a photo and uploads it. */
  startCapture(): void;
  /** Selects a photo. `queue` saves it for later and uploads nothing. */
  selectPhoto(purpose: 'upload' | 'queue'): void;
  queuePhoto(uri: string): void;
}

/** Starts on mount. `onCancel` is called when the user closes the picker with no photo selected. */
export function usePhotoCapture(origin: PhotoOrigin, onCancel: () => void): PhotoCapture {
  const { network, cameraPermission, photoSource, photoStore } = useServices();
  const { photoUploadAcceptedAt } = useSettings();
  const { analyzePhoto } = useMealAnalyzer();
  const { reviewMeal, reviewQueuedMeal } = useCaptureNavigation();
  const { photoUri, setPhotoUri, releasePhoto } = useTemporaryPhoto();
  const [step, setStep] = useState<PhotoStep>('selecting');
  const isMountedRef = useRef(true);

  const recognition = useCancellableRequest({
    runRequest: async (uri: string, signal) => analyzePhoto(await photoSource.readBytes(uri), signal),
    onSuccess(items, uri) {
      if (items.length === 0) return;
      releasePhoto();
      reviewMeal({ method: origin, items, photo: { location: 'temporary', uri, isKept: false } });
    },
  });

  function queuePhoto(uri: string): void {
    releasePhoto();
    reviewQueuedMeal(
      { kind: 'photo' },
      { method: origin, photo: { location: 'temporary', uri, isKept: true } },
    );
  }

  async function runPicker(purpose: 'upload' | 'queue'): Promise<void> {
    setStep('selecting');
    if (origin === 'camera' && !(await cameraPermission.request())) return setStep('denied');

    const uri = await photoSource.selectPhoto(origin);
    if (!isMountedRef.current) return uri === null ? undefined : photoStore.deleteTemporaryFile(uri);
    if (uri === null) return photoUri === null ? onCancel() : setStep('selected');
    if (purpose === 'queue') return queuePhoto(uri);
    setPhotoUri(uri);
    setStep('selected');
    recognition.start(uri);
  }

  function selectPhoto(purpose: 'upload' | 'queue'): void {
    runPicker(purpose).catch(() => setStep('pickerFailed'));
  }

  function startCapture(): void {
    void network.checkIsOnline().then((isOnline) => {
      if (!isOnline) setStep('offline');
      else if (photoUploadAcceptedAt === null) setStep('notice');
      else selectPhoto('upload');
    });
  }

  const startOnMount = useEffectEvent(startCapture);
  useEffect(() => {
    isMountedRef.current = true;
    startOnMount();
    return () => {
      isMountedRef.current = false;
    };
  }, []);

  return { step, photoUri, recognition, startCapture, selectPhoto, queuePhoto };
}
