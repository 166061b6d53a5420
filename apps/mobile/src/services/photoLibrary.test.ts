import * as ImagePicker from 'expo-image-picker';
import { Asset, getPermissionsAsync, requestPermissionsAsync } from 'expo-media-library';
import { Platform } from 'react-native';

import { photoLibrary } from './photoLibrary';

jest.mock('expo-media-library', () => ({
  Asset: { create: jest.fn() },
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
}));
jest.mock('expo-image-picker', () => ({
  ...jest.requireActual('expo-image-picker'),
  launchImageLibraryAsync: jest.fn(),
  requestMediaLibraryPermissionsAsync: jest.fn(),
}));

const POSTER = { uri: 'file:///cache/poster.png', width: 1080, height: 1350, format: 'png' };

function setUpPhone({ isGranted, canAskAgain = true, androidApiLevel = 29 }) {
  jest.mocked(getPermissionsAsync).mockResolvedValue({ granted: isGranted, canAskAgain });
  jest.mocked(requestPermissionsAsync).mockResolvedValue({ granted: isGranted });
  jest
    .spyOn(Platform, 'Version', 'get')
    .mockReturnValue(Platform.OS === 'android' ? androidApiLevel : '18.0');
}

function setUpPickedPhoto(uri) {
  jest
    .mocked(ImagePicker.launchImageLibraryAsync)
    .mockResolvedValue({ canceled: uri === null, assets: uri === null ? null : [{ uri }] });
}

beforeEach(() => setUpPhone({ isGranted: false }));

test('picking returns the chosen file', async () => {
  setUpPickedPhoto('file:///cache/logo.heic');

  expect(await photoLibrary.pickImage()).toEqual({
    status: 'picked',
    uri: 'file:///cache/logo.heic',
  });
});

test('picking requests no permission', async () => {
  setUpPickedPhoto('file:///cache/logo.heic');

  await photoLibrary.pickImage();

  expect(ImagePicker.requestMediaLibraryPermissionsAsync).not.toHaveBeenCalled();
  expect(requestPermissionsAsync).not.toHaveBeenCalled();
});

test('closing the picker is a cancellation', async () => {
  setUpPickedPhoto(null);

  expect(await photoLibrary.pickImage()).toEqual({ status: 'cancelled' });
});

test('the picker stays closed after a refusal that only Settings can undo', async () => {
  setUpPhone({ isGranted: false, canAskAgain: false });

  expect(await photoLibrary.pickImage()).toEqual({ status: 'denied' });
  expect(ImagePicker.launchImageLibraryAsync).not.toHaveBeenCalled();
});

test('a current phone can deny picking on iOS but not on Android', async () => {
  setUpPhone({ isGranted: false, canAskAgain: false, androidApiLevel: 30 });
  setUpPickedPhoto('file:///cache/logo.heic');

  const { status } = await photoLibrary.pickImage();

  expect(status).toBe(Platform.OS === 'ios' ? 'denied' : 'picked');
});

test('saving adds the file to the library', async () => {
  setUpPhone({ isGranted: true });

  expect(await photoLibrary.saveFile(POSTER)).toBe('saved');
  expect(Asset.create).toHaveBeenCalledWith(POSTER.uri);
});

test('saving requests write-only access', async () => {
  setUpPhone({ isGranted: true });

  await photoLibrary.saveFile(POSTER);

  expect(requestPermissionsAsync).toHaveBeenCalledWith(true, []);
});

test('nothing is saved when the permission is denied', async () => {
  setUpPhone({ isGranted: false });

  expect(await photoLibrary.saveFile(POSTER)).toBe('denied');
  expect(Asset.create).not.toHaveBeenCalled();
});

test('a current phone needs the permission on iOS but not on Android', async () => {
  setUpPhone({ isGranted: false, androidApiLevel: 30 });

  expect(await photoLibrary.saveFile(POSTER)).toBe(Platform.OS === 'ios' ? 'denied' : 'saved');
});
