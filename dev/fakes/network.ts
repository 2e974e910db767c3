import type { Network } from '../../services/network/network';
import type { FakeControls } from './controls';

export function createFakeNetwork(controls: FakeControls): Network {
  return {
    checkIsOnline: async () => controls.getState().networkMode !== 'offline',
    addChangeListener: (listener) =>
      controls.subscribe(({ networkMode }) => listener(networkMode !== 'offline')),
  };
}
