import type { Box, Color, ShapeLayer } from '@toran/design';
import type { BackingShape } from '../content/schemas';
import { createPath } from './shapes';

const LOBES_PER_SIDE = 5;
/** The lobes of a cusped arch follow an ellipse up to this angle, where its point starts. */
const LOBE_SWEEP = Math.PI * 0.43;
const POINT_HEIGHT = 56;

function buildRoundCrown(width: number, height: number): string {
  return `A${width / 2} ${height} 0 0 1 ${width} ${height}`;
}

function buildPointedCrown(width: number, height: number): string {
  const formatPoint = (x: number, y: number): string =>
    `${Math.round(x * width)} ${Math.round(y * height)}`;
  return [
    `C${formatPoint(0, 0.2)} ${formatPoint(0.37, 0.36)} ${formatPoint(0.5, -0.08)}`,
    `C${formatPoint(0.63, 0.36)} ${formatPoint(1, 0.2)} ${formatPoint(1, 1)}`,
  ].join('');
}

function buildCuspedCrown(width: number, height: number): string {
  const cusps = Array.from({ length: LOBES_PER_SIDE + 1 }, (_, index) => {
    const angle = (LOBE_SWEEP * index) / LOBES_PER_SIDE;
    return {
      x: Math.round((width / 2) * (1 - Math.cos(angle))),
      y: Math.round(height - (height - POINT_HEIGHT) * Math.sin(angle)),
    };
  });
  const radius = Math.round(width / 14);
  const buildLobe = (x: number, y: number): string => `A${radius} ${radius} 0 0 1 ${x} ${y}`;
  const { x, y } = cusps[LOBES_PER_SIDE] ?? { x: 0, y: 0 };
  return [
    ...cusps.slice(1).map((cusp) => buildLobe(cusp.x, cusp.y)),
    `C${x + 10} 10 ${width / 2 - 24} 30 ${width / 2} -14`,
    `C${width / 2 + 24} 30 ${width - x - 10} 10 ${width - x} ${y}`,
    ...cusps
      .toReversed()
      .slice(1)
      .map((cusp) => buildLobe(width - cusp.x, cusp.y)),
  ].join('');
}

const CROWN_BUILDERS: Partial<Record<BackingShape, typeof buildRoundCrown>> = {
  petals: buildCuspedCrown,
  star: buildPointedCrown,
};

type ArchStyle = { color: Color; crownHeight: number; backingShape?: BackingShape };

/** An arch that matches `backingShape`: cusped for petals, pointed for a star, and else round. */
export function createArch(
  id: string,
  box: Box,
  { color, crownHeight, backingShape = 'disc' }: ArchStyle,
): ShapeLayer {
  const crown = (CROWN_BUILDERS[backingShape] ?? buildRoundCrown)(box.width, crownHeight);
  return createPath(id, box, `M0 ${box.height}V${crownHeight}${crown}V${box.height}Z`, color);
}
