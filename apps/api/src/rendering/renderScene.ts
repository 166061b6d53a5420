import { createCanvas, type Canvas, type Image } from '@napi-rs/canvas';
import {
  getCanvasSize,
  resolveSceneLayers,
  type BrandDetails,
  type DesignDocument,
  type ImageSource,
  type Layer,
  type Size,
} from '@toran/design';

import { drawLayer, type LayerImages } from './drawLayer';
import { encodeQrCode } from './encodeQrCode';
import { measureText } from './measureText';

/** Returns the decoded image of `source`, at any resolution. */
export type LoadImage = (source: ImageSource) => Promise<Image>;

type RenderOptions = {
  /** In pixels. */
  outputWidth: number;
  brand: BrandDetails | null;
  loadImage: LoadImage;
};

/** `size` is in canvas units. */
type ResolvedScene = { layers: Layer[]; size: Size; backgroundColor: string };

export async function loadLayerImages(layers: Layer[], loadImage: LoadImage): Promise<LayerImages> {
  const entries = layers
    .filter((layer) => layer.kind === 'image')
    .map(async ({ id, source }): Promise<[string, Image]> => [id, await loadImage(source)]);
  return new Map(await Promise.all(entries));
}

export async function renderLayers(
  { layers, size, backgroundColor }: ResolvedScene,
  outputWidth: number,
  loadImage: LoadImage,
): Promise<Canvas> {
  const images = await loadLayerImages(layers, loadImage);
  const scale = outputWidth / size.width;
  const canvas = createCanvas(outputWidth, Math.round(size.height * scale));
  const context = canvas.getContext('2d');
  context.fillStyle = backgroundColor;
  context.fillRect(0, 0, canvas.width, canvas.height);
  context.scale(scale, scale);
  context.imageSmoothingQuality = 'medium';
  for (const layer of layers) {
    drawLayer(context, layer, images);
  }
  return canvas;
}

/** Draws the first scene of `document`. */
export async function renderScene(
  document: DesignDocument,
  { outputWidth, brand, loadImage }: RenderOptions,
): Promise<Canvas> {
  const [scene] = document.scenes;
  const layers = resolveSceneLayers(document, scene, brand, measureText, encodeQrCode);
  const size = getCanvasSize(document.aspect);
  return renderLayers({ ...scene, layers, size }, outputWidth, loadImage);
}
