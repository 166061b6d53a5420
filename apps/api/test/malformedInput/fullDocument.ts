import { createQrCodeLayer } from '@toran/design';
import { buildPathLayer, buildPhotoLayer, buildTextLayer } from '../fixtures';
import { buildVideoDocument, FREE_TRACK } from '../videoFixtures';

/** One layer of each kind, with each kind of image source, geometry and fill. */
export function buildLayersOfEveryKind(mediaId) {
  const shadow = { color: '#000000', opacity: 0.5, offsetX: 0, offsetY: 0.1, blur: 0.1 };
  const stops = [{ offset: 0, color: '#FFCF5C', opacity: 1 }];
  return [
    buildTextLayer({ shadow, animation: { entrance: 'fade', motion: 'none' } }),
    buildPhotoLayer(mediaId),
    { ...buildPhotoLayer(mediaId), source: { kind: 'artwork', artworkId: 'gift-pair' } },
    { ...buildPathLayer('M0 0L24 24H0Z'), stroke: { color: '#231A20', width: 2 } },
    {
      ...buildPathLayer(''),
      geometry: { kind: 'rectangle', cornerRadius: 8 },
      fill: { kind: 'gradient', direction: 'vertical', stops },
    },
    createQrCodeLayer({
      id: 'qr',
      x: 40,
      y: 40,
      width: 240,
      height: 240,
      target: 'whatsApp',
      color: '#231A20',
    }),
  ];
}

/** A video that has every field of the document schema. */
export function buildFullDocument({ media, aiJob }) {
  const document = buildVideoDocument({
    layers: buildLayersOfEveryKind(media.id),
    music: { trackId: FREE_TRACK.id, startSec: 0 },
  });
  const sceneOrigin = { sceneIndex: 0, layoutId: 'split', ownTexts: { headline: 'Sale' } };
  return {
    ...document,
    palette: ['#8E0F35'],
    scenes: [{ ...document.scenes[0], origin: sceneOrigin }],
    origin: { aiResult: { jobId: aiJob.id, resultIndex: 0 } },
  };
}
