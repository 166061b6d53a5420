import {
  createShapeLayer,
  type Box,
  type Color,
  type Layer,
  type ShapeFill,
  type ShapeLayer,
  type Size,
} from '@toran/design';

export type Point = { x: number; y: number };

const RAY_COUNT = 26;
const RAY_LENGTH = 2400;

export function createSolidFill(color: Color): ShapeFill {
  return { kind: 'solid', color };
}

export function createGradientFill(
  colors: Color[],
  direction: 'horizontal' | 'vertical' = 'vertical',
): ShapeFill {
  const stops = colors.map((color, index) => ({
    offset: index / (colors.length - 1),
    color,
    opacity: 1,
  }));
  return { kind: 'gradient', direction, stops };
}

export function createRectangle(id: string, box: Box, color: Color, cornerRadius = 0): ShapeLayer {
  const geometry = { kind: 'rectangle', cornerRadius } as const;
  return createShapeLayer({ id, ...box, geometry, fill: createSolidFill(color), isLocked: true });
}

/** `data` is SVG path data in the units of `box`, from its top left corner. */
export function createPath(id: string, box: Box, data: string, color: Color): ShapeLayer {
  const geometry = { kind: 'path', data, width: box.width, height: box.height } as const;
  return createShapeLayer({ id, ...box, geometry, fill: createSolidFill(color), isLocked: true });
}

/** Returns the path coordinates of the point at `radius` from `center`, `turns` around it. */
export function formatPolarPoint(center: Point, radius: number, turns: number): string {
  const angle = 2 * Math.PI * turns;
  const x = center.x + radius * Math.cos(angle);
  const y = center.y + radius * Math.sin(angle);
  return `${x.toFixed(1)} ${y.toFixed(1)}`;
}

/** Rays from the vertical centre line at `centerY` to the edges of the canvas. */
export function createRays({ width, height }: Size, centerY: number, opacity: number): ShapeLayer {
  const center = { x: width / 2, y: Math.round(centerY) };
  const rays = Array.from({ length: RAY_COUNT }, (_, index) => {
    const start = formatPolarPoint(center, RAY_LENGTH, (index - 0.25) / RAY_COUNT);
    const end = formatPolarPoint(center, RAY_LENGTH, (index + 0.25) / RAY_COUNT);
    return `M${center.x} ${center.y}L${start}L${end}Z`;
  });
  return {
    ...createPath('rays', { x: 0, y: 0, width, height }, rays.join(''), '#FFFFFF'),
    opacity,
  };
}

/** Rotates `layers` as one group about the centre of `box`. */
export function rotateLayers(layers: Layer[], degrees: number, box: Box): Layer[] {
  const angle = (degrees * Math.PI) / 180;
  const [cosine, sine] = [Math.cos(angle), Math.sin(angle)];
  return layers.map((layer) => {
    const offsetX = layer.x + layer.width / 2 - box.x - box.width / 2;
    const offsetY = layer.y + layer.height / 2 - box.y - box.height / 2;
    return {
      ...layer,
      x: layer.x + offsetX * (cosine - 1) - offsetY * sine,
      y: layer.y + offsetX * sine + offsetY * (cosine - 1),
      rotation: layer.rotation + degrees,
    };
  });
}

export function createOval(id: string, box: Box, color: Color): ShapeLayer {
  return { ...createRectangle(id, box, color), geometry: { kind: 'ellipse' } };
}

/** Returns the stroke of `shape`, without its fill. */
export function convertToOutline(shape: ShapeLayer, color: Color, width = 3): ShapeLayer {
  return { ...shape, fill: null, stroke: { color, width } };
}
