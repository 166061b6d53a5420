import Constants from 'expo-constants';

import { photoLibrary } from '../src/services/photoLibrary';
import { createDevServices } from './createDevServices';

jest.mock('expo-constants', () => ({ __esModule: true, default: {} }));
jest.mock('expo-audio', () => ({}));
jest.mock('expo-media-library', () => ({}));
jest.mock('expo-notifications', () => ({ setNotificationHandler: jest.fn() }));

beforeEach(() => {
  Constants.expoConfig = { hostUri: '192.168.1.20:8081' };
  delete process.env.EXPO_PUBLIC_API_PORT;
});

test("a phone reaches the API on Metro's host", () => {
  expect(createDevServices().http.defaults.baseURL).toBe('http://192.168.1.20:4000');
});

test('EXPO_PUBLIC_API_PORT sets the port', () => {
  process.env.EXPO_PUBLIC_API_PORT = '4110';

  expect(createDevServices().http.defaults.baseURL).toBe('http://192.168.1.20:4110');
});

test('a phone gets the device services', () => {
  expect(createDevServices().photoLibrary).toBe(photoLibrary);
});
