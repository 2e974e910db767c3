import { createStore, type StoreApi } from 'zustand/vanilla';

export const NETWORK_MODES = ['online', 'offline', 'timeout', 'serverError'] as const;
type NetworkMode = (typeof NETWORK_MODES)[number];

export const STORAGE_MODES = ['working', 'slow', 'full', 'unreadable'] as const;
type StorageMode = (typeof STORAGE_MODES)[number];

/** The conditions that the fakes simulate. The dev panel and the tests set them. */
export interface FakeConditions {
  networkMode: NetworkMode;
  storageMode: StorageMode;
  /** Applies to the camera, microphone, notifications and Health. */
  isPermissionDenied: boolean;
}

export type FakeControls = StoreApi<FakeConditions>;

export function createFakeControls(): FakeControls {
  return createStore<FakeConditions>(() => ({
    networkMode: 'online',
    storageMode: 'working',
    isPermissionDenied: false,
  }));
}
