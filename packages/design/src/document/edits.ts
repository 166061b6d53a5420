import {
  MIN_LAYER_SIDE,
  resizeFrame,
  rotateVector,
  scaleFrame,
  type Frame,
  type Vector,
} from '../geometry/frames';
import { layoutText } from '../text/layoutText';
import type { MeasureText } from '../text/paragraphs';
import { DEFAULT_CROP } from './createLayer';
import { CANVAS_WIDTH, type DesignDocument } from './document';
import type { ImageLayer, Layer, TextAlignment, TextLayer } from './layers';

const MAX_STRETCHED_WIDTH = 2 * CANVAS_WIDTH;
const MAX_STRETCHED_HEIGHT = 4000;
const DUPLICATE_OFFSET = 32;

const ALIGNMENT_ANCHORS: Record<TextAlignment, number> = { left: -1, center: 0, right: 1 };

export function updateSceneLayers(
  document: DesignDocument,
  sceneIndex: number,
  updateLayers: (layers: Layer[]) => Layer[],
): DesignDocument {
  const scenes = document.scenes.map((scene, index) =>
    index === sceneIndex ? { ...scene, layers: updateLayers(scene.layers) } : scene,
  );
  return { ...document, scenes: scenes as DesignDocument['scenes'] };
}

export function replaceLayer(layers: Layer[], replacement: Layer): Layer[] {
  return layers.map((layer) => (layer.id === replacement.id ? replacement : layer));
}

export function duplicateLayer(layer: Layer, id: string): Layer {
  return { ...layer, id, x: layer.x + DUPLICATE_OFFSET, y: layer.y + DUPLICATE_OFFSET };
}

/** Moves, rotates or uniformly scales `layer` to `frame`. Text scales with its box. */
export function applyFrame<TLayer extends Layer>(layer: TLayer, frame: Frame): TLayer {
  return layer.kind === 'text'
    ? { ...layer, ...frame, fontSize: layer.fontSize * (frame.width / layer.width) }
    : { ...layer, ...frame };
}

/** Scales `layer` about its aligned edge until its text is drawn at `fontSize`. */
export function setDrawnFontSize(
  layer: TextLayer,
  fontSize: number,
  measureText: MeasureText,
): TextLayer {
  const factor = fontSize / layoutText(layer, measureText).fontSize;
  const anchor = { x: ALIGNMENT_ANCHORS[layer.alignment], y: 0 };
  return applyFrame(layer, scaleFrame(layer, factor, anchor));
}

/**
 * Drags the left (-1) or right (1) `side` of `layer` by `offset`. Text keeps its size and wraps
 * again, so its box cannot become narrower than its widest word.
 */
export function dragLayerSide(
  layer: Layer,
  side: number,
  offset: Vector,
  measureText: MeasureText,
): Layer {
  const draggedWidth = layer.width + side * rotateVector(offset, -layer.rotation).x;
  const width = Math.min(Math.max(draggedWidth, MIN_LAYER_SIDE), MAX_STRETCHED_WIDTH);
  const anchor = { x: -side, y: -1 };
  if (layer.kind !== 'text') {
    return { ...layer, ...resizeFrame(layer, { width, height: layer.height }, anchor) };
  }

  const { fontSize } = layoutText(layer, measureText);
  const wrapped = layoutText(
    { ...layer, fontSize, width, height: MAX_STRETCHED_HEIGHT },
    measureText,
  );
  if (wrapped.fontSize < fontSize) {
    return layer;
  }
  return { ...layer, fontSize, ...resizeFrame(layer, { width, height: wrapped.height }, anchor) };
}

/** Puts the user's photo in place of the image. Artwork is a cut-out, so the photo gets a mask. */
export function replaceImage(layer: ImageLayer, mediaId: string): ImageLayer {
  const needsMask = layer.role === 'hero' && layer.mask === 'none';
  return {
    ...layer,
    role: 'photo',
    source: { kind: 'media', mediaId },
    crop: DEFAULT_CROP,
    mask: needsMask ? 'rounded' : layer.mask,
    isMirrored: false,
  };
}
