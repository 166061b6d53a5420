import { buildQrPayload, type QrCodeLayer } from '@toran/design';

import { useDesignBrandKit } from '../brand/useDesignBrandKit';
import { useEditor } from '../useEditor';

export type HiddenReason = 'missingBrand' | 'hiddenBrand' | 'missingField';

/** Returns why exports omit `layer`, or null if they show it. */
export function useHiddenReason(layer: QrCodeLayer): HiddenReason | null {
  const brandKit = useDesignBrandKit();
  const isBrandVisible = useEditor((state) => state.design.layersJson.brandOverlay.isVisible);
  if (!brandKit) {
    return 'missingBrand';
  }
  if (!isBrandVisible) {
    return 'hiddenBrand';
  }
  return buildQrPayload(layer.target, brandKit) === null ? 'missingField' : null;
}
