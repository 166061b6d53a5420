import type { Layer } from '@toran/design';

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
