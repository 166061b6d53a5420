import {
  layoutText,
  resolveSceneLayers,
  type BrandDetails,
  type DesignDocument,
  type Layer,
} from '@toran/design';

import { computeWithMeasurements } from '../../state/textMeasurements';
import { encodeQrCode } from './encodeQrCode';

/**
 * Loads every font and measures every word of the first scene, so that a canvas is complete on its
 * first render. Resolves with the layers that the canvas draws.
 */
export function prepareLayers(
  document: DesignDocument,
  brand: BrandDetails | null,
): Promise<Layer[]> {
  return computeWithMeasurements((measureText) => {
    const layers = resolveSceneLayers(
      document,
      document.scenes[0],
      brand,
      measureText,
      encodeQrCode,
    );
    for (const layer of layers) {
      if (layer.kind === 'text') {
        layoutText(layer, measureText);
      }
    }
    return layers;
  });
}
