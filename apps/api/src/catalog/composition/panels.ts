import {
  buildRectanglePath,
  type Box,
  type Color,
  type ImageLayer,
  type Layer,
  type ShapeLayer,
} from '@toran/design';
import { BOTTOM_CENTER, placeArtwork } from './artworkLayers';
import type { LayoutInput } from './layout';
import { expandBox, getBottom, getSquare } from './page';
import { createGradientFill, createPath, createRectangle, createSolidFill } from './shapes';

const RING_DISTANCE = 18;
const SHADOW_OFFSET = 12;
const MAX_HERO_OVERFLOW = 24;

/** Returns the stroke of `shape`, without its fill. */
export function toOutline(shape: ShapeLayer, color: Color, width = 3): ShapeLayer {
  return { ...shape, fill: null, stroke: { color, width } };
}

/** Returns a shadow of `shape`, and `shape` above it. */
export function addDropShadow({ palette }: LayoutInput, shape: ShapeLayer): Layer[] {
  const fill = createSolidFill(palette.depth);
  const id = `${shape.id}-shadow`;
  return [{ ...shape, id, y: shape.y + SHADOW_OFFSET, fill, stroke: null, opacity: 0.28 }, shape];
}

export function createOval(id: string, box: Box, color: Color): ShapeLayer {
  return { ...createRectangle(id, box, color), geometry: { kind: 'ellipse' } };
}

export function createArchShape(id: string, box: Box, color: Color): ShapeLayer {
  return createPath(id, box, buildRectanglePath(box, { top: box.width / 2, bottom: 0 }), color);
}

/** A rectangle with a quarter circle of `radius` cut out of each corner. */
export function createNotchedCard(id: string, box: Box, color: Color, radius: number): ShapeLayer {
  const { width, height } = box;
  const arc = `A${radius} ${radius} 0 0 0`;
  const data = [
    `M${radius} 0H${width - radius}${arc} ${width} ${radius}`,
    `V${height - radius}${arc} ${width - radius} ${height}`,
    `H${radius}${arc} 0 ${height - radius}`,
    `V${radius}${arc} ${radius} 0Z`,
  ];
  return createPath(id, box, data.join(''), color);
}

/** A large and a small four-pointed star in the square `box`. */
export function createSparkles(id: string, box: Box, color: Color): Layer {
  const data = [
    'M36 28Q41 59 72 64Q41 69 36 100Q31 69 0 64Q31 59 36 28Z',
    'M80 0Q83 17 100 20Q83 23 80 40Q77 23 60 20Q77 17 80 0Z',
  ];
  const unitBox = getSquare(0, 0, 100);
  return { ...createPath(id, unitBox, data.join(''), color), ...box };
}

/** A gradient shape inside a thin ring of the trim colour: the backing of a hero. */
export function createRingedShape(
  { palette }: LayoutInput,
  createShape: (id: string, box: Box, color: Color) => ShapeLayer,
  box: Box,
  colors: [Color, Color],
): Layer[] {
  const ring = createShape('backing-ring', expandBox(box, RING_DISTANCE), palette.accent);
  return [
    toOutline(ring, palette.trim),
    { ...createShape('backing', box, colors[0]), fill: createGradientFill(colors) },
  ];
}

/** Stands the hero on the bottom edge of `area`. */
export function placeStandingHero(input: LayoutInput, area: Box): ImageLayer {
  return placeArtwork(input, 'hero', area, BOTTOM_CENTER).layer;
}

/** Returns the height of the hero's subject when it is scaled to fit `area`. */
export function getHeroHeight(input: LayoutInput, area: Box): number {
  return placeArtwork(input, 'hero', area).subjectBox.height;
}

/** Like `placeStandingHero`, but raises a hero whose shadow or reflection would reach the text. */
export function placeHeroAboveText(input: LayoutInput, area: Box): ImageLayer {
  const overflow = getBottom(placeStandingHero(input, area)) - getBottom(area);
  const height = area.height - Math.max(0, overflow - MAX_HERO_OVERFLOW);
  return placeStandingHero(input, { ...area, height });
}

/** A disc behind a hero that stands in `area`. The layout covers the disc's lower part. */
export function createHeroDisc(input: LayoutInput, area: Box, colors: [Color, Color]): Layer[] {
  const size = Math.min(area.width, area.height * 1.3);
  const top = area.y + Math.max(RING_DISTANCE, area.height - size * 0.9);
  const disc = getSquare(area.x + area.width / 2, top + size / 2, size);
  const sparkleX = disc.x + size * 0.92;
  return [
    ...createRingedShape(input, createOval, disc, colors),
    createSparkles(
      'sparkles',
      getSquare(sparkleX, top + size * 0.04, size * 0.13),
      input.palette.accent,
    ),
  ];
}
