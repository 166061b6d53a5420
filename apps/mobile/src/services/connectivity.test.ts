import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';

import { configureConnectivity } from './connectivity';

beforeEach(() => configureConnectivity('https://api.toran.example'));

function getNetInfoConfiguration() {
  return jest.mocked(NetInfo.configure).mock.lastCall[0];
}

function emitAppState(status) {
  jest.mocked(AppState.addEventListener).mock.lastCall[1](status);
}

test("reachability is checked against the API's /health on both platforms", () => {
  expect(getNetInfoConfiguration()).toMatchObject({
    reachabilityUrl: 'https://api.toran.example/health',
    useNativeReachability: false,
  });
});

test.each([
  [200, true],
  [502, false],
])('a /health status of %i sets reachability to %p', async (status, isReachable) => {
  const { reachabilityTest } = getNetInfoConfiguration();

  expect(await reachabilityTest({ status, ok: status === 200 })).toBe(isReachable);
});

test.each([
  [{ isConnected: true, isInternetReachable: true }, true],
  [{ isConnected: true, isInternetReachable: null }, true],
  [{ isConnected: true, isInternetReachable: false }, false],
  [{ isConnected: false, isInternetReachable: null }, false],
])('the network state %j sets online to %p', (state, isOnline) => {
  onlineManager.setOnline(!isOnline);

  jest.mocked(NetInfo.addEventListener).mock.lastCall[0](state);

  expect(onlineManager.isOnline()).toBe(isOnline);
});

test('the app is unfocused in the background', () => {
  emitAppState('background');

  expect(focusManager.isFocused()).toBe(false);
});

test('returning to the foreground restores focus', () => {
  emitAppState('background');

  emitAppState('active');

  expect(focusManager.isFocused()).toBe(true);
});

test('returning to the foreground checks the network again', () => {
  emitAppState('active');

  expect(NetInfo.refresh).toHaveBeenCalledTimes(1);
});
