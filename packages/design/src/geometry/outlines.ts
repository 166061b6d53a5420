import type { ImageLayer, ShapeLayer, Size } from '../document/layers';

/** SVG path `data` in a `width` × `height` space. */
export type Outline = Size & { data: string };

export type CornerRadii = { top: number; bottom: number };

const ROUNDED_MASK_RADIUS_RATIO = 0.22;
const MAX_ROUNDED_MASK_RADIUS = 40;

export function buildRectanglePath({ width, height }: Size, { top, bottom }: CornerRadii): string {
  return [
    `M${top} 0H${width - top}`,
    `A${top} ${top} 0 0 1 ${width} ${top}V${height - bottom}`,
    `A${bottom} ${bottom} 0 0 1 ${width - bottom} ${height}H${bottom}`,
    `A${bottom} ${bottom} 0 0 1 0 ${height - bottom}V${top}`,
    `A${top} ${top} 0 0 1 ${top} 0Z`,
  ].join('');
}

function buildEllipsePath({ width, height }: Size): string {
  const arc = `A${width / 2} ${height / 2} 0 1 1`;
  return `M0 ${height / 2}${arc} ${width} ${height / 2}${arc} 0 ${height / 2}Z`;
}

export function getShapeOutline({ geometry, width, height }: ShapeLayer): Outline {
  switch (geometry.kind) {
    case 'rectangle': {
      const radius = Math.min(geometry.cornerRadius, width / 2, height / 2);
      const data = buildRectanglePath({ width, height }, { top: radius, bottom: radius });
      return { width, height, data };
    }
    case 'ellipse':
      return { width, height, data: buildEllipsePath({ width, height }) };
    case 'path':
      // Stroking a path that is scaled up from a box of almost no size takes many seconds.
      return {
        width: Math.max(1, geometry.width),
        height: Math.max(1, geometry.height),
        data: geometry.data,
      };
  }
}

export function getMaskRadii({ mask, width, height }: ImageLayer): CornerRadii {
  const shortSide = Math.min(width, height);
  switch (mask) {
    case 'none':
      return { top: 0, bottom: 0 };
    case 'rounded': {
      const radius = Math.min(shortSide * ROUNDED_MASK_RADIUS_RATIO, MAX_ROUNDED_MASK_RADIUS);
      return { top: radius, bottom: radius };
    }
    case 'circle':
      return { top: shortSide / 2, bottom: shortSide / 2 };
    case 'arch':
      return { top: shortSide / 2, bottom: 0 };
  }
}
