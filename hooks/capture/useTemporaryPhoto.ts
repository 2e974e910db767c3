import { useEffect, useRef, useState } from 'react';
import { useServices } from '../../providers/services';

interface TemporaryPhoto {
  photoUri: string | null;
  /** Takes ownership of a temporary file, and deletes the previous one. */
  setPhotoUri(uri: string): void;
  /** Passes ownership of the file to a meal draft. */
  releasePhoto(): void;
}

/** Holds a temporary photo, and deletes its file when the screen closes unless it was released. */
export function useTemporaryPhoto(): TemporaryPhoto {
  const { photoStore } = useServices();
  const [photoUri, setPhotoUri] = useState<string | null>(null);
  const isReleasedRef = useRef(false);

  useEffect(() => {
    if (photoUri === null) return undefined;
    return () => {
      if (!isReleasedRef.current) void photoStore.deleteTemporaryFile(photoUri);
    };
  }, [photoStore, photoUri]);

  return {
    photoUri,
    setPhotoUri,
    releasePhoto() {
      isReleasedRef.current = true;
    },
  };
}
