import { createCanvas, type Canvas, type SKRSContext2D } from '@napi-rs/canvas';
import { rotateVector, type Box, type Color, type Layer } from '@toran/design';

import { drawLayer } from '../drawLayer';
import { decodeLayerImage, type GetImagePath } from './imageFiles';
import { createBox } from './pixelBoxes';

/** A picture that is prepared once and drawn in many frames. Lengths are in output pixels. */
export type Sprite = {
  /** Encloses everything that `draw` paints. */
  box: Box;
  /** So does the circle of this radius about the centre of `box`. */
  radius: number;
  draw: (context: SKRSContext2D) => void;
};

export type SpriteOptions = {
  /** Output pixels per canvas unit. */
  scale: number;
  /** Bitmap pixels per output pixel, at most 1. */
  resolution: number;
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

/** Returns the extent of the pixels of `bitmap` that are not transparent, with a 1-pixel border. */
function measureContent(bitmap: Canvas): Pick<Sprite, 'box' | 'radius'> {
  const { width, height } = bitmap;
  const rgba = bitmap.data();
  const rows: { y: number; left: number; right: number }[] = [];
  for (let y = 0; y < height; y += 1) {
    let [left, right] = [0, width];
    while (left < right && rgba[(y * width + left) * 4 + 3] === 0) {
      left += 1;
    }
    while (left < right && rgba[(y * width + right) * 4 - 1] === 0) {
      right -= 1;
    }
    if (left < right) {
      rows.push({ y, left, right });
    }
  }
  if (rows.length === 0) {
    return { box: createBox(0, 0, 1, 1), radius: 1 };
  }
  const box = createBox(
    Math.max(0, Math.min(...rows.map((row) => row.left)) - 1),
    Math.max(0, rows[0]!.y - 1),
    Math.min(width, Math.max(...rows.map((row) => row.right)) + 1),
    Math.min(height, rows.at(-1)!.y + 2),
  );
  const [centerX, centerY] = [box.x + box.width / 2, box.y + box.height / 2];
  const distances = rows.map(({ y, left, right }) =>
    Math.hypot(Math.max(centerX - left, right - centerX), Math.abs(y - centerY)),
  );
  return { box, radius: Math.max(...distances) + 2 };
}

/** Draws the part of `layers` inside `area` into a bitmap, and crops that to what was painted. */
export async function rasterizeLayers(
  layers: Layer[],
  area: Box,
  { scale, resolution, getImagePath, backgroundColor }: SpriteOptions,
): Promise<Sprite> {
  const bitmap = createCanvas(
    Math.max(1, Math.ceil(area.width * resolution)),
    Math.max(1, Math.ceil(area.height * resolution)),
  );
  const bitmapContext = bitmap.getContext('2d');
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
  }

  const { box: source, radius } = measureContent(bitmap);
  const box = {
    x: area.x + source.x / resolution,
    y: area.y + source.y / resolution,
    width: source.width / resolution,
    height: source.height / resolution,
  };
  return {
    box,
    radius: radius / resolution,
    draw: (context) => {
      const { x, y, width, height } = source;
      context.drawImage(bitmap, x, y, width, height, box.x, box.y, box.width, box.height);
    },
  };
}

/** Redraws the shapes of `sprite` from their paths, which is faster than rotating its bitmap. */
export function replaceBitmap(sprite: Sprite, shapes: Layer[], scale: number): Sprite {
  return {
    box: sprite.box,
    radius: sprite.radius,
    draw: (context) => {
      context.scale(scale, scale);
      for (const shape of shapes) {
        drawLayer(context, { ...shape, opacity: shape.opacity * context.globalAlpha }, NO_IMAGES);
      }
    },
  };
}
