import { pickImage as openSystemPicker } from '../../src/services/imagePicker';
import type { PickImageResult } from '../../src/services/types';

const PHOTO_PERMISSION_KEY = 'photoPermission';

/** A browser has no such permission, so a value in `localStorage` denies it. */
export function isPhotoAccessDenied(): boolean {
  return localStorage.getItem(PHOTO_PERMISSION_KEY) === 'denied';
}

export async function pickImage(): Promise<PickImageResult> {
  return isPhotoAccessDenied() ? { status: 'denied' } : openSystemPicker();
}
