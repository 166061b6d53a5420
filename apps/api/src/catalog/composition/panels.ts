import {
  buildRectanglePath,
  type Box,
  type Color,
  type Layer,
  type ShapeLayer,
} from '@toran/design';
import type { LayoutInput } from './layout';
import { expandBox, getSquare } from './page';
import { createGradientFill, createPath, createSolidFill, convertToOutline } from './shapes';

export const RING_DISTANCE = 18;
const SHADOW_OFFSET = 12;

/** Returns a shadow of `shape`, and `shape` above it. */
export function addDropShadow({ palette }: LayoutInput, shape: ShapeLayer): Layer[] {
  const fill = createSolidFill(palette.depth);
  const id = `${shape.id}-shadow`;
  return [{ ...shape, id, y: shape.y + SHADOW_OFFSET, fill, stroke: null, opacity: 0.28 }, shape];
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

/** Fills `box` below a curve that starts at its top corners and is `depth` lower in the middle. */
export function createCurvedPanel(id: string, box: Box, color: Color, depth: number): ShapeLayer {
  const { width, height } = box;
  return createPath(id, box, `M0 0Q${width / 2} ${2 * depth} ${width} 0V${height}H0Z`, color);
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
    convertToOutline(ring, palette.trim),
    { ...createShape('backing', box, colors[0]), fill: createGradientFill(colors) },
  ];
}
