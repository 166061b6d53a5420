import {
  createBlankDocument,
  createImageLayer,
  createShapeLayer,
  createTextLayer,
  type DesignDocument,
  type Layer,
  type VideoSettings,
} from '@toran/design';
import type { FrameSource } from '../src/rendering/video/frameDrawer';

const HEADLINE_BOX = { x: 60, y: 120, width: 960, height: 300 };
export const BACKGROUND_COLORS = ['#8E0F35', '#138808'] as const;

function createLayers(headline: string): Layer[] {
  const shape = { fill: { kind: 'solid', color: '#FFCF5C' } } as const;
  const textStyle = { fontId: 'poppins-bold', color: '#FFFFFF' } as const;
  return [
    createShapeLayer({
      ...shape,
      id: 'backing-star',
      x: 240,
      y: 560,
      width: 600,
      height: 600,
      geometry: { kind: 'path', data: 'M5 0L10 5L5 10L0 5Z', width: 10, height: 10 },
    }),
    createShapeLayer({
      id: 'floor',
      x: 0,
      y: 1000,
      width: 1080,
      height: 350,
      geometry: { kind: 'rectangle', cornerRadius: 0 },
      fill: { kind: 'solid', color: '#1D4ED8' },
    }),
    createImageLayer({
      id: 'hero',
      role: 'hero',
      x: 320,
      y: 740,
      width: 440,
      height: 292,
      source: { kind: 'artwork', artworkId: 'gift-pair' },
    }),
    createTextLayer({
      ...textStyle,
      id: 'headline',
      role: 'headline',
      text: headline,
      fontSize: 150,
      ...HEADLINE_BOX,
    }),
    createTextLayer({
      ...textStyle,
      id: 'eyebrow',
      role: 'eyebrow',
      text: '$(touch x); %{pts} <b>"\'',
      fontSize: 60,
      x: 60,
      y: 440,
      width: 960,
      height: 90,
    }),
  ];
}

/** A 5 s video in 4:5: a scene in Hindi, and from frame 75 one in Tamil. */
export function buildFrameSource(settings: Partial<VideoSettings> = {}): FrameSource {
  const scenes = ['शिक्षा की नई किरण', 'கொண்டாட்டம்'].map((headline, index) => ({
    id: `scene-${index + 1}`,
    backgroundColor: BACKGROUND_COLORS[index]!,
    layers: createLayers(headline),
    durationSec: 2.5,
  }));
  return {
    document: {
      ...createBlankDocument('4:5', 'hi'),
      scenes: scenes as DesignDocument['scenes'],
      video: { transition: 'slide', music: null, ...settings },
    },
    brand: {
      name: 'Sample Store',
      logoPath: null,
      phone: '+919000000021',
      address: null,
      email: null,
      website: null,
      tagline: null,
    },
    outputWidth: 360,
  };
}
