import { Asset, requestPermissionsAsync } from 'expo-media-library';
import { Platform } from 'react-native';

import { pickImage } from './imagePicker';
import type { ExportFile, PhotoLibrary } from './types';

/** From Android 11, adding to MediaStore needs no permission. */
const ANDROID_11_API_LEVEL = 30;

async function requestSavePermission(): Promise<boolean> {
  if (Platform.OS === 'android' && Platform.Version >= ANDROID_11_API_LEVEL) {
    return true;
  }
  const isWriteOnly = true;
  const { granted } = await requestPermissionsAsync(isWriteOnly, []);
  return granted;
}

async function saveFile(file: ExportFile): Promise<'saved' | 'denied'> {
  if (!(await requestSavePermission())) {
    return 'denied';
  }
  await Asset.create(file.uri);
  return 'saved';
}

export const photoLibrary: PhotoLibrary = { pickImage, saveFile };
