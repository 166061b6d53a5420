import { ensureReadable, getContrastRatio } from '../color';
import type { BrandOverlay } from '../document/document';
import type { Color } from '../document/layers';

/** The WCAG minimum for icons. */
const MIN_ACCENT_CONTRAST = 3;

/** Fills the overlay with `brandColor`, and replaces each colour that would not stand out on it. */
export function applyBrandColor(overlay: BrandOverlay, brandColor: Color): BrandOverlay {
  const textColor = ensureReadable(overlay.textColor, brandColor);
  const isAccentVisible = getContrastRatio(overlay.accentColor, brandColor) >= MIN_ACCENT_CONTRAST;
  return {
    ...overlay,
    backgroundColor: brandColor,
    textColor,
    accentColor: isAccentVisible ? overlay.accentColor : textColor,
    accentTextColor: isAccentVisible
      ? ensureReadable(overlay.accentTextColor, overlay.accentColor)
      : brandColor,
  };
}
