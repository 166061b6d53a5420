import { isDeepStrictEqual } from 'node:util';
import {
  detectScript,
  getFontForScript,
  type Box,
  type ImageLayer,
  type Layer,
  type TextLayer,
} from '@toran/design';
import { getSubjectBox } from '../../catalog/composition/artworkLayers';
import type { Content } from '../../catalog/content/loadContent';
import type { ComposedPoster } from './composeSample';
import { refitText } from './refitText';
import { findSlot, listHighlightIds } from './textSlots';

/** The layout decides these again, and `applyMoves` then repeats the owner's moves. */
const GEOMETRY_KEYS = ['id', 'x', 'y', 'width', 'height', 'rotation', 'fontSize', 'geometry'];

/** Returns the properties of `edited` that differ from those of `base`, except `ignoredKeys`. */
export function getChanges<TValue extends object>(
  base: TValue,
  edited: TValue,
  ignoredKeys: string[] = [],
): Partial<TValue> {
  const entries = Object.entries(edited).filter(
    ([key, value]) =>
      !ignoredKeys.includes(key) && !isDeepStrictEqual(value, base[key as keyof TValue]),
  );
  return Object.fromEntries(entries) as Partial<TValue>;
}

/** Returns a function that gives the same key to the layers of any poster that play the same part. */
export function createKeyGetter({ document, wording }: ComposedPoster): (layer: Layer) => string {
  const highlightIds = listHighlightIds(document.scenes[0].layers, wording.copy.headline);
  return (layer) =>
    highlightIds.includes(layer.id)
      ? 'text highlight'
      : `${layer.kind} ${findSlot(layer) ?? layer.id.replace('callToAction', 'call-to-action')}`;
}

/** The layout's font stays if the owner's lacks the script of the text. */
function restyleText(layer: TextLayer, { fontId, ...changes }: Partial<TextLayer>): TextLayer {
  const restyled = { ...layer, ...changes };
  const hasScript = fontId && getFontForScript(fontId, detectScript(restyled.text)) === fontId;
  if (hasScript) {
    return refitText({ ...restyled, fontId });
  }
  return changes.letterSpacing === undefined ? restyled : refitText(restyled);
}

/** Returns the part of the layer's box that its artwork fills. Text may cover the rest. */
export function getVisibleBox(content: Content, layer: ImageLayer): Box {
  const { x, y, width, height, source, role, isMirrored } = layer;
  const artwork = source.kind === 'artwork' ? content.artwork[source.artworkId] : undefined;
  if (!artwork || role !== 'hero') {
    return { x, y, width, height };
  }
  const subject = getSubjectBox(artwork);
  const left = isMirrored ? artwork.width - subject.x - subject.width : subject.x;
  const [scaleX, scaleY] = [width / artwork.width, height / artwork.height];
  return {
    x: x + left * scaleX,
    y: y + subject.y * scaleY,
    width: subject.width * scaleX,
    height: subject.height * scaleY,
  };
}

function applyEdit(content: Content, layer: Layer, base: Layer, edited: Layer): Layer {
  if (layer.kind === 'text' && base.kind === 'text' && edited.kind === 'text') {
    const ignoredKeys = findSlot(layer) ? [...GEOMETRY_KEYS, 'text'] : GEOMETRY_KEYS;
    return restyleText(layer, getChanges(base, edited, ignoredKeys));
  }
  if (layer.kind === 'image' && base.kind === 'image' && edited.kind === 'image') {
    const changes = getChanges(base, edited, GEOMETRY_KEYS);
    // A right-to-left layout mirrors its artwork, but must not mirror the owner's picture.
    return changes.source
      ? { ...layer, ...changes, ...getVisibleBox(content, layer), isMirrored: edited.isMirrored }
      : { ...layer, ...changes };
  }
  if (layer.kind === 'shape' && base.kind === 'shape' && edited.kind === 'shape') {
    return { ...layer, ...getChanges(base, edited, GEOMETRY_KEYS) };
  }
  return layer;
}

/**
 * Returns the layers of `target` with the fonts, colours, pictures and deletions by which
 * `editedLayers` differ from those of `base`.
 */
export function applyStyleEdits(
  content: Content,
  base: ComposedPoster,
  editedLayers: Layer[],
  target: ComposedPoster,
): Layer[] {
  const getBaseKey = createKeyGetter(base);
  const getTargetKey = createKeyGetter(target);
  const pairs = base.document.scenes[0].layers.map((baseLayer) => ({
    key: getBaseKey(baseLayer),
    baseLayer,
    editedLayer: editedLayers.find(({ id }) => id === baseLayer.id),
  }));
  return target.document.scenes[0].layers.flatMap((layer) => {
    const matches = pairs.filter(({ key }) => key === getTargetKey(layer));
    const match = matches.find(({ editedLayer }) => editedLayer);
    if (match?.editedLayer) {
      return applyEdit(content, layer, match.baseLayer, match.editedLayer);
    }
    // `composeSample` has already removed the deleted texts.
    return matches.length > 0 && !findSlot(layer) ? [] : layer;
  });
}
