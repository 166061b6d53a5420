import type { Size } from '@toran/design';
import { File } from 'expo-file-system';
import type { View } from 'react-native';
import { captureRef, releaseCapture } from 'react-native-view-shot';

import { transformImage } from './transformImage';
import type { ImageFile, ImageFormat, ViewCapture } from './types';

async function captureView(view: View, size: Size, format: ImageFormat): Promise<ImageFile> {
  // view-shot's `width` and `height` only rescale, in points on iOS and pixels on Android.
  const capturePath = await captureRef(view, { format: 'png', result: 'tmpfile' });
  // iOS returns a path, and Android a URI.
  const captureUri = capturePath.startsWith('/') ? `file://${capturePath}` : capturePath;
  try {
    // Layout rounding at a fractional density can leave the capture one pixel off.
    return await transformImage(captureUri, { format, getOutputSize: () => size });
  } finally {
    releaseCapture(capturePath);
  }
}

function releaseImage({ uri }: ImageFile): void {
  const file = new File(uri);
  // The system may have emptied the cache directory.
  if (file.exists) {
    file.delete();
  }
}

export const viewCapture: ViewCapture = { captureView, releaseImage };
