import { createCanvas, type Canvas, type SKRSContext2D } from '@napi-rs/canvas';
import { rotateVector, type Box, type Color, type Layer } from '@toran/design';

import { drawLayer } from '../drawLayer';
import { measureCoverage, type Coverage } from './coverage';
import { decodeLayerImage, type GetImagePath } from './imageFiles';
import { createBox } from './pixelBoxes';
import { releaseCanvas } from './releaseCanvas';

/** A picture that is prepared once and drawn in many frames. Lengths are in output pixels. */
export type Sprite = Coverage & { draw: (context: SKRSContext2D) => void; bitmap?: Canvas };

export type SpriteOptions = {
  /** Output pixels per canvas unit. */
  scale: number;
  /** Bitmap pixels per output pixel, at most 1. */
  resolution: number;
  frameBox: Box;
  getImagePath: GetImagePath;
  backgroundColor?: Color;
};

const NO_IMAGES = new Map<string, Canvas>();
/** Curves may overshoot the box of a path. In canvas units. */
const SHAPE_MARGIN = 16;

/** How far `layer` can paint beyond its box, in canvas units. */
function getPaintMargin(layer: Layer): number {
  switch (layer.kind) {
    case 'image':
    case 'qrCode':
      return 1;
    case 'shape':
      return SHAPE_MARGIN + (layer.stroke?.width ?? 0);
    case 'text': {
      const { offsetX = 0, offsetY = 0, blur = 0 } = layer.shadow ?? {};
      const marginEm = 0.6 + Math.hypot(offsetX, offsetY) + 1.5 * blur;
      return marginEm * Math.min(layer.fontSize, layer.height);
    }
  }
}

/** Returns the whole output pixels that `layer` can paint at `scale` pixels per unit. */
export function getPaintBox(layer: Layer, scale: number): Box {
  const margin = getPaintMargin(layer);
  const across = rotateVector({ x: layer.width / 2 + margin, y: 0 }, layer.rotation);
  const down = rotateVector({ x: 0, y: layer.height / 2 + margin }, layer.rotation);
  const halfWidth = Math.abs(across.x) + Math.abs(down.x);
  const halfHeight = Math.abs(across.y) + Math.abs(down.y);
  const [centerX, centerY] = [layer.x + layer.width / 2, layer.y + layer.height / 2];
  return createBox(
    Math.floor((centerX - halfWidth) * scale),
    Math.floor((centerY - halfHeight) * scale),
    Math.ceil((centerX + halfWidth) * scale),
    Math.ceil((centerY + halfHeight) * scale),
  );
}

/** Draws the part of `layers` inside `area` into a bitmap. */
export async function rasterizeLayers(
  layers: Layer[],
  area: Box,
  { scale, resolution, frameBox, getImagePath, backgroundColor }: SpriteOptions,
): Promise<Sprite> {
  const bitmap = createCanvas(
    Math.max(1, Math.ceil(area.width * resolution)),
    Math.max(1, Math.ceil(area.height * resolution)),
  );
  const bitmapContext = bitmap.getContext('2d', { alpha: !backgroundColor });
  if (backgroundColor) {
    bitmapContext.fillStyle = backgroundColor;
    bitmapContext.fillRect(0, 0, bitmap.width, bitmap.height);
  }
  bitmapContext.scale(resolution, resolution);
  bitmapContext.translate(-area.x, -area.y);
  bitmapContext.scale(scale, scale);
  for (const layer of layers) {
    const images = new Map<string, Canvas>();
    if (layer.kind === 'image') {
      images.set(layer.id, await decodeLayerImage(layer, scale * resolution, getImagePath));
    }
    drawLayer(bitmapContext, layer, images);
    images.forEach(releaseCanvas);
  }

  function convertToFrame({ x, y, width, height }: Box): Box {
    return {
      x: area.x + x / resolution,
      y: area.y + y / resolution,
      width: width / resolution,
      height: height / resolution,
    };
  }

  const { box, radius, parts, opaqueTop } = measureCoverage(bitmap);
  const { x, y, width, height } = convertToFrame(createBox(0, 0, bitmap.width, bitmap.height));
  const spansFrameBottom =
    resolution === 1 &&
    area.x <= 0 &&
    area.x + area.width >= frameBox.width &&
    area.y + area.height >= frameBox.height;
  return {
    box: convertToFrame(box),
    radius: radius / resolution,
    parts: parts.map(convertToFrame),
    opaqueTop: spansFrameBottom ? area.y + opaqueTop : Infinity,
    bitmap,
    draw: (context) => context.drawImage(bitmap, x, y, width, height),
  };
}

/** Replaces the bitmap of `shapes` with their paths, which are faster to fill than it is to rotate. */
export function convertToVectorSprite(
  { bitmap, ...coverage }: Sprite,
  shapes: Layer[],
  scale: number,
): Sprite {
  if (bitmap) {
    releaseCanvas(bitmap);
  }
  return {
    ...coverage,
    draw: (context) => {
      context.scale(scale, scale);
      for (const shape of shapes) {
        drawLayer(context, { ...shape, opacity: shape.opacity * context.globalAlpha }, NO_IMAGES);
      }
    },
  };
}
