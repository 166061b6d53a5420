import { createCanvas, loadImage, type Canvas, type Image } from '@napi-rs/canvas';
import {
  getCanvasSize,
  resolveSceneLayers,
  type BrandDetails,
  type DesignDocument,
  type ImageSource,
  type Layer,
} from '@toran/design';

import { drawLayer, type LayerImages } from './drawLayer';
import { measureText } from './measureText';

/** Returns the path or the bytes of the image file of `source`. */
export type ReadImage = (source: ImageSource) => string | Buffer | Promise<string | Buffer>;

export type RenderOptions = {
  /** In pixels. */
  outputWidth: number;
  brand: BrandDetails | null;
  readImage: ReadImage;
};

const PREVIEW_WIDTH = 480;
const PREVIEW_QUALITY = 80;

async function loadLayerImages(layers: Layer[], readImage: ReadImage): Promise<LayerImages> {
  const entries = layers
    .filter((layer) => layer.kind === 'image')
    .map(async ({ id, source }): Promise<[string, Image]> => [
      id,
      await loadImage(await readImage(source)),
    ]);
  return new Map(await Promise.all(entries));
}

/** Draws the first scene of `document`. */
export async function renderScene(
  document: DesignDocument,
  { outputWidth, brand, readImage }: RenderOptions,
): Promise<Canvas> {
  const [scene] = document.scenes;
  const layers = resolveSceneLayers(document, scene, brand, measureText);
  const images = await loadLayerImages(layers, readImage);

  const size = getCanvasSize(document.aspect);
  const scale = outputWidth / size.width;
  const canvas = createCanvas(outputWidth, Math.round(size.height * scale));
  const context = canvas.getContext('2d');
  context.fillStyle = scene.backgroundColor;
  context.fillRect(0, 0, canvas.width, canvas.height);
  context.scale(scale, scale);
  context.imageSmoothingQuality = 'medium';
  for (const layer of layers) {
    drawLayer(context, layer, images);
  }
  return canvas;
}

/** Returns the WebP that template cards show. The app draws the brand over it. */
export async function renderTemplatePreview(
  document: DesignDocument,
  readImage: ReadImage,
): Promise<Buffer> {
  const canvas = await renderScene(document, {
    outputWidth: PREVIEW_WIDTH,
    brand: null,
    readImage,
  });
  return canvas.encode('webp', PREVIEW_QUALITY);
}
