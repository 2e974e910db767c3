import { addNetworkStateListener } from 'expo-network';
import { expoNetwork } from './expo-network';

jest.mock('expo-network', () => ({ addNetworkStateListener: jest.fn() }));

test.each([
  [{ isConnected: false, isInternetReachable: false }, false],
  [{ isConnected: true, isInternetReachable: false }, false],
  [{ isConnected: true, isInternetReachable: true }, true],
  [{}, true],
])('a change to %j is reported with isOnline %s', (state, isOnline) => {
  const listener = jest.fn();
  expoNetwork.addChangeListener(listener);
  jest.mocked(addNetworkStateListener).mock.lastCall?.[0](state);

  expect(listener).toHaveBeenCalledWith(isOnline);
});
