import type { BrandDetails } from './brand/brandDetails';
import { resolveBrandLayers } from './brand/resolveBrandLayers';
import type { DesignDocument, Scene } from './document/document';
import type { Layer } from './document/layers';
import { resolveQrCodeLayers, type EncodeQrCode } from './qrCode/resolveQrCodeLayers';
import type { MeasureText } from './text/paragraphs';

/** Returns everything that a renderer draws for `scene`, in drawing order. */
export function resolveSceneLayers(
  document: DesignDocument,
  scene: Scene,
  brand: BrandDetails | null,
  measureText: MeasureText,
  encodeQrCode: EncodeQrCode,
): Layer[] {
  const brandLayers = resolveBrandLayers(
    document.brandOverlay,
    brand,
    document.aspect,
    measureText,
  );
  const qrCodeLayers = resolveQrCodeLayers(scene.layers, document, brand, encodeQrCode);
  return [...scene.layers, ...brandLayers, ...qrCodeLayers];
}
