import { createCanvas, ImageData, type Canvas } from '@napi-rs/canvas';
import { getImageBox, type ImageLayer, type ImageSource } from '@toran/design';
import sharp from 'sharp';

export type GetImagePath = (source: ImageSource) => string;

/** Decodes the image of `layer` at the size at which it is drawn, at `scale` pixels per unit. */
export async function decodeLayerImage(
  layer: ImageLayer,
  scale: number,
  getImagePath: GetImagePath,
): Promise<Canvas> {
  const file = sharp(getImagePath(layer.source));
  const box = getImageBox(layer, await file.metadata());
  const { data, info } = await file
    .resize({ width: Math.max(1, Math.round(box.width * scale)), withoutEnlargement: true })
    .toColourspace('srgb')
    .ensureAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  const pixels = new Uint8ClampedArray(data.buffer, data.byteOffset, data.length);
  const image = createCanvas(info.width, info.height);
  image.getContext('2d').putImageData(new ImageData(pixels, info.width, info.height), 0, 0);
  return image;
}
