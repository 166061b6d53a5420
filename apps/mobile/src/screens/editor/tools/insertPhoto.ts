import { replaceImage, replaceLayer, updateSceneLayers, type DesignDocument } from '@toran/design';

/** Layer ids are unique only within a scene. */
type PhotoTarget = { sceneId: string; layerId: string; mediaId: string };

/** Returns `document` with the photo in that image layer, or null if the layer was deleted. */
export function insertPhoto(
  document: DesignDocument,
  { sceneId, layerId, mediaId }: PhotoTarget,
): DesignDocument | null {
  const sceneIndex = document.scenes.findIndex(({ id }) => id === sceneId);
  const layer = document.scenes[sceneIndex]?.layers.find(({ id }) => id === layerId);
  if (layer?.kind !== 'image') {
    return null;
  }
  return updateSceneLayers(document, sceneIndex, (layers) =>
    replaceLayer(layers, replaceImage(layer, mediaId)),
  );
}
