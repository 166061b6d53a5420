import {
  getCanvasSize,
  type Aspect,
  type BrandOverlay,
  type BrandOverlayStyle,
} from '../document/document';
import type { Box, Layer } from '../document/layers';
import type { MeasureText } from '../text/paragraphs';
import { applyBrandColor } from './applyBrandColor';
import type { BrandDetails } from './brandDetails';
import { barStyle } from './styles/bar';
import { cardStyle } from './styles/card';
import { crestStyle } from './styles/crest';
import type { OverlayStyle } from './styles/overlayStyle';
import { splitStyle } from './styles/split';
import { tabStyle } from './styles/tab';

const OVERLAY_STYLES: Record<BrandOverlayStyle, OverlayStyle> = {
  bar: barStyle,
  card: cardStyle,
  crest: crestStyle,
  split: splitStyle,
  tab: tabStyle,
};

/** Lays out the fields of `brand` that are not empty, as locked layers. */
export function resolveBrandLayers(
  overlay: BrandOverlay,
  brand: BrandDetails | null,
  aspect: Aspect,
  measureText: MeasureText,
): Layer[] {
  if (!overlay.isVisible || !brand) {
    return [];
  }
  const coloredOverlay =
    overlay.usesBrandColor && brand.primaryColor
      ? applyBrandColor(overlay, brand.primaryColor)
      : overlay;
  return OVERLAY_STYLES[overlay.style]
    .createLayers({ overlay: coloredOverlay, brand, canvas: getCanvasSize(aspect), measureText })
    .map((layer) => ({ ...layer, isLocked: true }));
}

/** Returns the boxes that `overlay` can occupy when every field of the brand kit is filled. */
export function getBrandZones(
  overlay: Pick<BrandOverlay, 'style' | 'topInset' | 'bottomInset'>,
  aspect: Aspect,
): Box[] {
  const canvas = getCanvasSize(aspect);
  const { maxFooterHeight, headerBox } = OVERLAY_STYLES[overlay.style];
  const height = maxFooterHeight + overlay.bottomInset;
  const footerZone = { x: 0, y: canvas.height - height, width: canvas.width, height };
  return headerBox
    ? [footerZone, { ...headerBox, y: headerBox.y + overlay.topInset }]
    : [footerZone];
}
