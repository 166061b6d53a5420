import type { Size } from '@toran/design';
import { toBlob } from 'html-to-image';
import { PixelRatio, type View } from 'react-native';

import { MIME_TYPES } from '../../src/services/mimeTypes';
import type { ImageFile, ImageFormat } from '../../src/services/types';
import { getEmbeddedFontCss } from './embeddedFonts';
import { POSTER_STYLE_PROPERTIES } from './posterStyleProperties';

export async function captureView(view: View, size: Size, format: ImageFormat): Promise<ImageFile> {
  if (!(view instanceof HTMLElement)) {
    throw new TypeError('view must be a mounted react-native-web View');
  }
  const blob = await toBlob(view, {
    ...size,
    pixelRatio: 1,
    includeStyleProperties: POSTER_STYLE_PROPERTIES,
    fontEmbedCSS: await getEmbeddedFontCss(view),
    // The zoom lays the copy out in device pixels, as a phone does, and not in whole points.
    style: { zoom: String(PixelRatio.get()), width: view.style.width, height: view.style.height },
    type: MIME_TYPES[format],
    quality: 0.92,
  });
  if (!blob) {
    throw new Error(`The browser could not encode a ${size.width}x${size.height} ${format} image`);
  }
  return { uri: URL.createObjectURL(blob), width: size.width, height: size.height, format };
}
