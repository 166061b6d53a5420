import {
  launchImageLibraryAsync,
  UIImagePickerPreferredAssetRepresentationMode,
} from 'expo-image-picker';

import type { PickImageResult } from './types';

/** Opens the system picker, which needs no permission, and returns a copy of the original file. */
export async function pickImage(): Promise<PickImageResult> {
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: 'images',
    // Any other quality or mode re-encodes the image before `preparePhoto` sees it.
    quality: 1,
    preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Current,
  });
  const asset = assets?.[0];
  return asset ? { status: 'picked', uri: asset.uri } : { status: 'cancelled' };
}
