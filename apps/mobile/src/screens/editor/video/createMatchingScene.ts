import {
  CANVAS_WIDTH,
  ensureReadable,
  getBackgroundColor,
  getCanvasSize,
  type DesignDocument,
  type Layer,
  type Scene,
  type TextLayer,
} from '@toran/design';

import { createNewTextLayer } from '../tools/newLayers';

function isDecoration(layer: Layer): boolean {
  return layer.kind === 'image'
    ? layer.role === 'background' || layer.role === 'ornament'
    : layer.kind === 'shape' && layer.width >= CANVAS_WIDTH;
}

const NEW_HEADLINE = { role: 'headline', x: 90, width: 900, height: 260, fontSize: 150 } as const;
/** A fraction of the canvas height, which leaves the middle free for a picture. */
const NEW_HEADLINE_CENTER = 0.28;

type NewScene = { sceneId: string; layerId: string; text: string };

/** Returns a scene with the backdrop and ornaments of `source`, and one text in its style. */
export function createMatchingScene(
  document: DesignDocument,
  source: Scene,
  { sceneId, layerId, text }: NewScene,
): Scene {
  const { backgroundColor } = source;
  const scene = { id: sceneId, backgroundColor, layers: source.layers.filter(isDecoration) };
  const textLayer: TextLayer = {
    ...createNewTextLayer(document, layerId, text, scene),
    ...NEW_HEADLINE,
    y: getCanvasSize(document.aspect).height * NEW_HEADLINE_CENTER - NEW_HEADLINE.height / 2,
  };
  const headline = source.layers
    .filter((layer) => layer.kind === 'text')
    .find((layer) => layer.role === 'headline');
  const style = headline && {
    fontId: headline.fontId,
    shadow: headline.shadow,
    color: ensureReadable(headline.color, getBackgroundColor(scene, document.aspect)),
  };
  return { ...scene, layers: [...scene.layers, { ...textLayer, ...style }] };
}
