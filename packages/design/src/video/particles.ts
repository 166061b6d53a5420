import { isDarkColor } from '../color';
import { createShapeLayer } from '../document/createLayer';
import type { ParticleKind, Scene } from '../document/document';
import type { Color, ShapeGeometry, Size } from '../document/layers';
import { convertToFrames, type Particle } from './timeline';

type Range = [min: number, max: number];

type ParticleStyle = {
  count: number;
  geometry: ShapeGeometry;
  /** The height as a fraction of the width. */
  heightRatio: number;
  colorsOnDark: Color[];
  colorsOnLight: Color[];
  width: Range;
  opacity: Range;
  periodSec: Range;
  /** The vertical distance of one period; null to fall through the whole canvas. */
  travel: number | null;
  swayWidth: number;
  spin: number;
};

const STAR_PATH = 'M10 0Q11.2 8.8 20 10Q11.2 11.2 10 20Q8.8 11.2 0 10Q8.8 8.8 10 0Z';
const PETAL_PATH = 'M0 6C4 0 15-2 20 6C15 14 4 12 0 6Z';
const CONFETTI_COLORS = ['#FF4D8D', '#FFC531', '#22C7E6', '#8B5CF6', '#3DDC84', '#FF7A29'];
const PETAL_COLORS = ['#FF9F1C', '#FFC531', '#F76B15', '#F0527D'];

const PARTICLE_STYLES: Record<Exclude<ParticleKind, 'none'>, ParticleStyle> = {
  bokeh: {
    count: 14,
    geometry: { kind: 'ellipse' },
    heightRatio: 1,
    colorsOnDark: ['#FFFFFF', '#FFE9B0'],
    colorsOnLight: ['#FFFFFF', '#F5B942'],
    width: [10, 36],
    opacity: [0.22, 0.45],
    periodSec: [4, 7],
    travel: -240,
    swayWidth: 12,
    spin: 0,
  },
  sparkles: {
    count: 20,
    geometry: { kind: 'path', data: STAR_PATH, width: 20, height: 20 },
    heightRatio: 1,
    colorsOnDark: ['#FFE9A8', '#FFFFFF', '#FFD166'],
    colorsOnLight: ['#E9A319', '#FFFFFF', '#F5B942'],
    width: [26, 62],
    opacity: [0.85, 1],
    periodSec: [1.6, 3],
    travel: -36,
    swayWidth: 0,
    spin: 50,
  },
  confetti: {
    count: 24,
    geometry: { kind: 'rectangle', cornerRadius: 3 },
    heightRatio: 0.45,
    colorsOnDark: CONFETTI_COLORS,
    colorsOnLight: CONFETTI_COLORS,
    width: [18, 34],
    opacity: [0.9, 1],
    periodSec: [4.5, 7.5],
    travel: null,
    swayWidth: 34,
    spin: 900,
  },
  petals: {
    count: 20,
    geometry: { kind: 'path', data: PETAL_PATH, width: 20, height: 12 },
    heightRatio: 0.6,
    colorsOnDark: PETAL_COLORS,
    colorsOnLight: PETAL_COLORS,
    width: [26, 46],
    opacity: [0.85, 1],
    periodSec: [6.5, 10],
    travel: null,
    swayWidth: 48,
    spin: 480,
  },
  snow: {
    count: 24,
    geometry: { kind: 'ellipse' },
    heightRatio: 1,
    colorsOnDark: ['#FFFFFF'],
    colorsOnLight: ['#FFFFFF', '#BFDDF5'],
    width: [8, 22],
    opacity: [0.55, 0.95],
    periodSec: [7, 12],
    travel: null,
    swayWidth: 26,
    spin: 0,
  },
};

/** The fractional parts of an irrational number's multiples spread evenly, without clusters. */
function sampleRange([min, max]: Range, sampleIndex: number, step: number): number {
  return min + (max - min) * ((sampleIndex * step) % 1);
}

/** The same arguments always give the same particles. `seed` is a non-negative integer. */
export function createParticles(
  kind: ParticleKind,
  scene: Scene,
  canvas: Size,
  seed: number,
): Particle[] {
  if (kind === 'none') {
    return [];
  }
  const style = PARTICLE_STYLES[kind];
  const colors = isDarkColor(scene.backgroundColor) ? style.colorsOnDark : style.colorsOnLight;
  const textBoxes = scene.layers
    .filter((layer) => layer.kind === 'text')
    .map(({ x, y, width, height }) => ({ x, y, width, height }));

  return Array.from({ length: style.count }, (_, index) => {
    const sampleIndex = seed * style.count + index + 1;
    const width = Math.round(sampleRange(style.width, sampleIndex, Math.SQRT2));
    const height = Math.round(width * style.heightRatio);
    const x = sampleRange([20, canvas.width - 20], sampleIndex, 0.7548777);
    const y = sampleRange([60, canvas.height - 120], sampleIndex, 0.5698403);
    const color = colors[index % colors.length]!;
    return {
      layer: createShapeLayer({
        id: `particle-${index + 1}`,
        x: -width / 2,
        y: -height / 2,
        width,
        height,
        opacity: sampleRange(style.opacity, sampleIndex, Math.PI),
        isLocked: true,
        geometry: style.geometry,
        fill: { kind: 'solid', color },
      }),
      color,
      start: { x, y: style.travel === null ? -width : y },
      end: { x, y: style.travel === null ? canvas.height : y + style.travel },
      periodFrames: convertToFrames(sampleRange(style.periodSec, sampleIndex, Math.E)),
      phase: sampleRange([0, 1], sampleIndex, Math.sqrt(7)),
      swayWidth: style.swayWidth,
      spin: index % 2 === 0 ? style.spin : -style.spin,
      isTwinkling: kind === 'sparkles',
      textBoxes,
    };
  });
}
