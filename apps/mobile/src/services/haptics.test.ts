import { notificationAsync, performAndroidHapticsAsync, selectionAsync } from 'expo-haptics';
import { Platform } from 'react-native';

import { playSelectionHaptic, playSuccessHaptic } from './haptics';

jest.unmock('./haptics');
jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  notificationAsync: jest.fn(),
  performAndroidHapticsAsync: jest.fn(),
  selectionAsync: jest.fn(),
}));

afterEach(() => jest.restoreAllMocks());

test("Android plays the system's touch feedback, not the vibration motor", () => {
  jest.replaceProperty(Platform, 'OS', 'android');

  playSelectionHaptic();
  playSuccessHaptic();

  expect(performAndroidHapticsAsync.mock.calls).toEqual([['clock-tick'], ['virtual-key']]);
  expect(selectionAsync).not.toHaveBeenCalled();
  expect(notificationAsync).not.toHaveBeenCalled();
});

test("iOS plays the Taptic Engine's patterns", () => {
  jest.replaceProperty(Platform, 'OS', 'ios');

  playSelectionHaptic();
  playSuccessHaptic();

  expect(selectionAsync).toHaveBeenCalledTimes(1);
  expect(notificationAsync).toHaveBeenCalledWith('success');
});
