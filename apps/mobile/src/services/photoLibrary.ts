import { Asset, getPermissionsAsync, requestPermissionsAsync } from 'expo-media-library';
import { Platform } from 'react-native';

import { pickImage as openSystemPicker } from './imagePicker';
import type { ExportFile, PhotoLibrary, PickImageResult } from './types';

/** From Android 11, adding to MediaStore needs no permission. */
const ANDROID_11_API_LEVEL = 30;
/** Adding photos is the only access that the app requests, and that Settings lists for it. */
const IS_WRITE_ONLY = true;

function hasPermissionSetting(): boolean {
  return Platform.OS !== 'android' || Platform.Version < ANDROID_11_API_LEVEL;
}

async function requestSavePermission(): Promise<boolean> {
  return !hasPermissionSetting() || (await requestPermissionsAsync(IS_WRITE_ONLY, [])).granted;
}

/** Returns true for a refusal that only Settings can undo. Shows no system prompt. */
async function isPermissionBlocked(): Promise<boolean> {
  if (!hasPermissionSetting()) {
    return false;
  }
  const { granted, canAskAgain } = await getPermissionsAsync(IS_WRITE_ONLY, []);
  return !granted && !canAskAgain;
}

/** The system picker checks no permission itself, so the user's refusal is applied here. */
async function pickImage(): Promise<PickImageResult> {
  return (await isPermissionBlocked()) ? { status: 'denied' } : openSystemPicker();
}

async function saveFile(file: ExportFile): Promise<'saved' | 'denied'> {
  if (!(await requestSavePermission())) {
    return 'denied';
  }
  await Asset.create(file.uri);
  return 'saved';
}

export const photoLibrary: PhotoLibrary = { pickImage, saveFile };
