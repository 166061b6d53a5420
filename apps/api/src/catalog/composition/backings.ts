import type { Box, Color, Layer, ShapeLayer } from '@toran/design';
import type { BackingShape, Palette } from '../content/schemas';
import { placeOptionalArtwork } from './artworkLayers';
import type { LayoutInput } from './layout';
import { expandBox } from './page';
import {
  createGradientFill,
  createOval,
  createPath,
  createSolidFill,
  formatPolarPoint,
  convertToOutline,
} from './shapes';
import { mixColors } from './surfaceColors';

/** Formats the point at `radius` (0 to 1) and `step` (0 to 1) within one segment of a pattern. */
type FormatPoint = (radius: number, step: number) => string;

type RadialPattern = { count: number; buildSegment: (formatPoint: FormatPoint) => string };

const TRICOLOUR = ['#FF8F1F', '#FFFFFF', '#138808'];

const PETALS: RadialPattern = {
  count: 20,
  buildSegment: (formatPoint) =>
    [
      `L${formatPoint(0.84, 0)}`,
      `C${formatPoint(0.95, 0)} ${formatPoint(0.94, 0.36)} ${formatPoint(1, 0.5)}`,
      `C${formatPoint(0.94, 0.64)} ${formatPoint(0.95, 1)} ${formatPoint(0.84, 1)}`,
    ].join(''),
};
const SCALLOPS: RadialPattern = {
  count: 28,
  buildSegment: (formatPoint) =>
    `L${formatPoint(0.93, 0)}` +
    `C${formatPoint(1.02, 0.1)} ${formatPoint(1.02, 0.9)} ${formatPoint(0.93, 1)}`,
};
const STAR: RadialPattern = {
  count: 8,
  buildSegment: (formatPoint) => `L${formatPoint(1, 0)}L${formatPoint(0.765, 0.5)}`,
};
const SPIKES: RadialPattern = {
  count: 28,
  buildSegment: (formatPoint) => `L${formatPoint(1, 0)}L${formatPoint(0.9, 0.5)}`,
};
const RAYS: RadialPattern = {
  count: 14,
  buildSegment: (formatPoint) =>
    `L${formatPoint(0, 0)}L${formatPoint(1, -0.25)}L${formatPoint(1, 0.25)}`,
};
/** Strokes of almost no length, which round caps turn into dots. */
const BEADS: RadialPattern = {
  count: 60,
  buildSegment: (formatPoint) => `M${formatPoint(1, 0)}h.1`,
};

/** Repeats a segment around the square `box`, from `phase` segments past its top. */
function createRadialShape(
  id: string,
  box: Box,
  { count, buildSegment }: RadialPattern,
  phase = 0,
): ShapeLayer {
  const center = { x: box.width / 2, y: box.width / 2 };
  const segments = Array.from({ length: count }, (_, index) =>
    buildSegment((radius, step) =>
      formatPolarPoint(center, radius * center.x, (index + phase + step) / count - 0.25),
    ),
  );
  return createPath(id, box, `M${segments.join('').slice(1)}Z`, '#FFFFFF');
}

function scaleSquare(box: Box, scale: number): Box {
  return expandBox(box, (box.width * (scale - 1)) / 2);
}

/** Returns one colour for each of `fractions`, from the backing (0) to the palette's shade (1). */
export function listShades({ backing, shade }: Palette, fractions: number[]): Color[] {
  return fractions.map((fraction) => mixColors(backing[1], shade, fraction));
}

/** Returns `shape` in the backing gradient, outlined in the trim colour. */
export function paintBacking(shape: ShapeLayer, { backing, trim }: Palette): ShapeLayer {
  return { ...shape, fill: createGradientFill(backing), stroke: { color: trim, width: 3 } };
}

function createDisc(box: Box, palette: Palette): ShapeLayer {
  return paintBacking(createOval('backing-disc', box, palette.trim), palette);
}

function createBeads(box: Box, { trim }: Palette): ShapeLayer {
  return convertToOutline(createRadialShape('backing-beads', box, BEADS), trim, box.width / 70);
}

/** Two copies of `pattern`, half a segment apart, the rear one in the trim colour. */
function createRosette(box: Box, palette: Palette, pattern: RadialPattern): Layer[] {
  const front = paintBacking(createRadialShape('backing-front', box, pattern), palette);
  return [
    {
      ...createRadialShape('backing-rear', box, pattern, 0.5),
      fill: createSolidFill(palette.trim),
    },
    { ...front, fill: createSolidFill(palette.backing[1]) },
  ];
}

const BACKING_BUILDERS: Record<BackingShape, (box: Box, palette: Palette) => Layer[]> = {
  disc: (box, palette) => [
    convertToOutline(createOval('backing-ring', box, palette.trim), palette.trim, 2),
    { ...createDisc(scaleSquare(box, 0.95), palette), stroke: null },
  ],
  rings: (box, palette) =>
    [0.22, 0.4, 1].map((opacity, index) => ({
      ...createDisc(scaleSquare(box, 1 - index * 0.11), palette),
      id: `backing-ring-${index + 1}`,
      stroke: null,
      opacity,
    })),
  petals: (box, palette) => [
    ...createRosette(box, palette, PETALS),
    createDisc(scaleSquare(box, 0.81), palette),
    createBeads(scaleSquare(box, 0.765), palette),
  ],
  star: (box, palette) => [
    ...createRosette(box, palette, STAR),
    paintBacking(createRadialShape('backing-star', scaleSquare(box, 0.91), STAR), palette),
  ],
  scallops: (box, palette) => [
    paintBacking(createRadialShape('backing-front', box, SCALLOPS), palette),
    createBeads(scaleSquare(box, 0.87), palette),
  ],
  burst: (box, palette) => [
    ...createRosette(box, palette, SPIKES),
    createDisc(scaleSquare(box, 0.84), palette),
    { ...createRadialShape('backing-rays', scaleSquare(box, 0.83), RAYS), opacity: 0.14 },
  ],
  tricolour: (box, palette) => [
    ...TRICOLOUR.map((color, index) =>
      createOval(`backing-band-${index + 1}`, scaleSquare(box, 1 - index * 0.065), color),
    ),
    { ...createDisc(scaleSquare(box, 0.805), palette), stroke: null },
  ],
};

/** The set's halo and its backing shape, each of which fills the square `box` if the set has it. */
export function createBacking(input: LayoutInput, box: Box): Layer[] {
  const { backingShape } = input.options;
  return [
    ...placeOptionalArtwork(input, 'halo', box),
    ...(backingShape ? BACKING_BUILDERS[backingShape](box, input.palette) : []),
  ];
}
