import type { DesignDocument, Layer } from '@toran/design';
import type { Content } from '../../catalog/content/loadContent';
import type { ComposedPoster } from './composeSample';
import { applyStyleEdits, getChanges } from './styleEdits';
import { findSlot, listSlotLayers } from './textSlots';

/** Returns `target` with the changes from `base` to `edited`, except texts and added layers. */
export function mergeDocument(
  content: Content,
  base: ComposedPoster,
  edited: DesignDocument,
  target: ComposedPoster,
): DesignDocument {
  const [scene] = edited.scenes;
  const { aspect, language, brandOverlay } = target.document;
  const layers = applyStyleEdits(content, base, scene.layers, target);
  return {
    ...edited,
    aspect,
    language,
    scenes: [{ ...scene, layers }],
    brandOverlay: {
      ...brandOverlay,
      ...getChanges(base.document.brandOverlay, edited.brandOverlay, ['topInset', 'bottomInset']),
    },
  };
}

/** Returns the layers that the owner added to `base`, and their texts that `copy` has no slot for. */
export function listAddedLayers(
  base: ComposedPoster,
  edited: DesignDocument,
  copy: DesignDocument,
): Layer[] {
  const baseIds = new Set(base.document.scenes[0].layers.map(({ id }) => id));
  return edited.scenes[0].layers.filter((layer) => {
    const slot = findSlot(layer);
    if (slot === null) {
      return !baseIds.has(layer.id) && !copy.scenes[0].layers.some(({ id }) => id === layer.id);
    }
    const isOwnText = Boolean(copy.origin?.ownTexts?.[slot]);
    return isOwnText && listSlotLayers(copy.scenes[0].layers, slot).length === 0;
  });
}

/** Puts each added layer on top, or else just below the layer that covers it in `editedLayers`. */
export function insertAddedLayers(
  layers: Layer[],
  addedLayers: Layer[],
  editedLayers: Layer[],
): Layer[] {
  const merged = [...layers];
  editedLayers.forEach(({ id }, index) => {
    const addedLayer = addedLayers.find((layer) => layer.id === id);
    if (addedLayer) {
      const upperIds = editedLayers.slice(index + 1).map((layer) => layer.id);
      const upperIndex = merged.findIndex((layer) => upperIds.includes(layer.id));
      merged.splice(upperIndex === -1 ? merged.length : upperIndex, 0, addedLayer);
    }
  });
  return merged;
}
