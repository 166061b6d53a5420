import type { Size } from '@toran/design';
import { toBlob } from 'html-to-image';
import { PixelRatio, type View } from 'react-native';

import { MIME_TYPES } from '../../src/services/imageFormats';
import type { ImageFile, ImageFormat } from '../../src/services/types';

export async function captureView(view: View, size: Size, format: ImageFormat): Promise<ImageFile> {
  if (!(view instanceof HTMLElement)) {
    throw new TypeError('view must be a mounted react-native-web View');
  }
  const blob = await toBlob(view, {
    width: size.width / PixelRatio.get(),
    height: size.height / PixelRatio.get(),
    canvasWidth: size.width,
    canvasHeight: size.height,
    pixelRatio: 1,
    // Cancels the offset that keeps the view off screen.
    style: { position: 'relative', inset: '0' },
    type: MIME_TYPES[format],
    quality: 0.92,
  });
  if (!blob) {
    throw new Error(`The browser could not encode a ${size.width}x${size.height} ${format} image`);
  }
  return { uri: URL.createObjectURL(blob), width: size.width, height: size.height, format };
}
