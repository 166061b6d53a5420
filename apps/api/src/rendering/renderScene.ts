import { createCanvas, type Canvas, type Image } from '@napi-rs/canvas';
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

/** Returns the decoded image of `source`, at any resolution. */
export type LoadImage = (source: ImageSource) => Promise<Image>;

export type RenderOptions = {
  /** In pixels. */
  outputWidth: number;
  brand: BrandDetails | null;
  loadImage: LoadImage;
};

export const PREVIEW_WIDTH = 480;
const PREVIEW_QUALITY = 80;

export async function loadLayerImages(layers: Layer[], loadImage: LoadImage): Promise<LayerImages> {
  const entries = layers
    .filter((layer) => layer.kind === 'image')
    .map(async ({ id, source }): Promise<[string, Image]> => [id, await loadImage(source)]);
  return new Map(await Promise.all(entries));
}

/** Draws the first scene of `document`. */
export async function renderScene(
  document: DesignDocument,
  { outputWidth, brand, loadImage }: RenderOptions,
): Promise<Canvas> {
  const [scene] = document.scenes;
  const layers = resolveSceneLayers(document, scene, brand, measureText);
  const images = await loadLayerImages(layers, loadImage);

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
  loadImage: LoadImage,
): Promise<Buffer> {
  const canvas = await renderScene(document, {
    outputWidth: PREVIEW_WIDTH,
    brand: null,
    loadImage,
  });
  return canvas.encode('webp', PREVIEW_QUALITY);
}
