import {
  createBlankDocument,
  createImageLayer,
  createShapeLayer,
  createTextLayer,
  type DesignDocument,
  type Layer,
  type VideoSettings,
} from '../src';

const TEXT_STYLE = { fontId: 'poppins-bold', fontSize: 60, color: '#000000' } as const;
const RECTANGLE = { kind: 'rectangle', cornerRadius: 0 } as const;
const ARTWORK = { kind: 'artwork', artworkId: 'diya' } as const;

function createBox(x: number, y: number, width: number, height: number) {
  return { x, y, width, height };
}

/** A 4:5 offer whose drawing order differs from its reading order. */
export const SAMPLE_LAYERS: Layer[] = [
  createShapeLayer({ id: 'rays', geometry: RECTANGLE, ...createBox(0, 0, 1080, 1350) }),
  createShapeLayer({ id: 'floor', geometry: RECTANGLE, ...createBox(0, 1000, 1080, 350) }),
  createImageLayer({
    id: 'header',
    role: 'ornament',
    source: ARTWORK,
    ...createBox(0, 0, 1080, 90),
  }),
  createImageLayer({ id: 'hero', role: 'hero', source: ARTWORK, ...createBox(100, 550, 500, 500) }),
  createShapeLayer({
    id: 'badge',
    geometry: { kind: 'ellipse' },
    ...createBox(700, 600, 300, 300),
  }),
  createTextLayer({
    id: 'price',
    role: 'price',
    text: '₹99',
    ...TEXT_STYLE,
    ...createBox(740, 660, 220, 100),
  }),
  createTextLayer({
    id: 'headline',
    role: 'headline',
    text: 'Fresh dosas',
    ...TEXT_STYLE,
    ...createBox(64, 220, 952, 200),
  }),
  createTextLayer({
    id: 'eyebrow',
    role: 'eyebrow',
    text: 'Today',
    ...TEXT_STYLE,
    ...createBox(64, 120, 600, 70),
  }),
];

export function buildVideo(
  durationsSec: number[],
  settings: Partial<VideoSettings> = {},
  layers = SAMPLE_LAYERS,
): DesignDocument {
  const scenes = durationsSec.map((durationSec, index) => ({
    id: `scene-${index + 1}`,
    backgroundColor: '#FFFFFF',
    layers,
    durationSec,
  }));
  return {
    ...createBlankDocument('4:5', 'en'),
    scenes: scenes as DesignDocument['scenes'],
    video: { transition: 'fade', music: null, ...settings },
  };
}
