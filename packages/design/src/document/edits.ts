import {
  dragFrameSide,
  getFrame,
  resizeFrame,
  scaleFrame,
  type Frame,
  type Vector,
} from '../geometry/frames';
import { layoutText } from '../text/layoutText';
import type { MeasureText } from '../text/paragraphs';
import { DEFAULT_CROP } from './createLayer';
import type { DesignDocument } from './document';
import type { ImageLayer, Layer, TextAlignment, TextLayer } from './layers';

const MAX_STRETCHED_HEIGHT = 4000;
/** The largest that the server accepts. */
const MAX_FONT_SIZE = 4000;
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
  const resized = { ...layer, ...getFrame(frame) };
  if (layer.kind !== 'text') {
    return resized;
  }
  const fontSize = Math.min(layer.fontSize * (frame.width / layer.width), MAX_FONT_SIZE);
  return { ...resized, fontSize };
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
 * again, so its box stops at the width of its widest word.
 */
export function dragLayerSide(
  layer: Layer,
  side: number,
  offset: Vector,
  measureText: MeasureText,
): Layer {
  const frame = dragFrameSide(layer, side, offset);
  if (layer.kind !== 'text') {
    return { ...layer, ...frame };
  }

  const { fontSize } = layoutText(layer, measureText);
  const unboundedLayer = { ...layer, fontSize, height: MAX_STRETCHED_HEIGHT };
  const shrunk = layoutText({ ...unboundedLayer, width: frame.width }, measureText);
  const width = frame.width * (fontSize / shrunk.fontSize);
  const { height } = layoutText({ ...unboundedLayer, width }, measureText);
  return { ...layer, fontSize, ...resizeFrame(layer, { width, height }, { x: -side, y: -1 }) };
}

/** Moves the layer `offset` steps towards the top of the drawing order. */
export function reorderLayer(layers: Layer[], layerId: string, offset: number): Layer[] {
  const index = layers.findIndex((layer) => layer.id === layerId);
  const reordered = [...layers];
  const movedLayers = index === -1 ? [] : reordered.splice(index, 1);
  reordered.splice(Math.max(index + offset, 0), 0, ...movedLayers);
  return reordered;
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
