import type { Canvas } from '@napi-rs/canvas';
import type { DesignDocument } from '@toran/design';
import sharp from 'sharp';
import { renderScene, type LoadImage } from './renderScene';

export const PREVIEW_WIDTH = 480;

/** The default effort, 4, takes about twice as long for a file that is a tenth smaller. */
const PREVIEW_ENCODING = { quality: 80, effort: 1 };

/** Encodes an opaque canvas as WebP. */
export function encodePreview(canvas: Canvas): Promise<Buffer> {
  const raw = { width: canvas.width, height: canvas.height, channels: 4 } as const;
  return sharp(canvas.data(), { raw }).removeAlpha().webp(PREVIEW_ENCODING).toBuffer();
}

/** Returns the WebP that template cards show. The app draws the brand over it. */
export async function renderTemplatePreview(
  document: DesignDocument,
  loadImage: LoadImage,
): Promise<Buffer> {
  const canvas = await renderScene(document, {
    outputWidth: PREVIEW_WIDTH,
    brand: null,
    loadImage,
  });
  return encodePreview(canvas);
}
