import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Alerts, ConfirmationRequest } from '../../services/alerts/alerts';

interface OpenAlert extends ConfirmationRequest {
  submitAnswer(isConfirmed: boolean): void;
}

export interface FakeAlerts extends Alerts {
  /** The alert that is waiting for an answer. The preview draws it, and tests answer it. */
  openAlertStore: StoreApi<OpenAlert | null>;
}

export function createFakeAlerts(): FakeAlerts {
  const openAlertStore = createStore<OpenAlert | null>(() => null);
  return {
    openAlertStore,
    requestConfirmation: (request) =>
      new Promise((resolve) => {
        function submitAnswer(isConfirmed: boolean): void {
          openAlertStore.setState(null, true);
          resolve(isConfirmed);
        }
        openAlertStore.setState({ cancelLabel: 'Cancel', ...request, submitAnswer }, true);
      }),
  };
}
