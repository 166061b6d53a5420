import { createImageLayer, DEFAULT_CROP } from '../document/createLayer';
import { parseMediaPath } from '../document/imageSources';
import type { Box, Color, Layer } from '../document/layers';
import { getMaskRadii } from '../geometry/outlines';
import { normalizeField } from './brandDetails';
import {
  createFieldLayer,
  createPanelLayer,
  DETAIL_FONT_SIZE,
  measureField,
  type OverlayContext,
  type TextSpecification,
} from './overlayParts';

type IdentityStyle = { color: Color; alignment: 'left' | 'center' };

export const LOGO_SIZE = 88;
export const NAME_HEIGHT = 58;
export const SUBTITLE_HEIGHT = 40;

const LOGO_GAP = 22;
const NAME_FONT_SIZE = 40;
const NAME_ONLY_FONT_SIZE = 46;

/** The white tile keeps a dark logo with a transparent background visible on a dark panel. */
export function createLogoLayers({ brand }: OverlayContext, x: number, y: number): Layer[] {
  if (!brand.logoPath) {
    return [];
  }
  const box = { x, y, width: LOGO_SIZE, height: LOGO_SIZE };
  const logo = createImageLayer({
    id: 'brand-logo',
    ...box,
    role: 'logo',
    source: parseMediaPath(brand.logoPath),
    crop: { ...DEFAULT_CROP, fit: 'contain' },
    mask: 'rounded',
  });
  return [createPanelLayer('logo-tile', box, '#FFFFFF', getMaskRadii(logo).top), logo];
}

export function getSubtitleSpecification(
  { brand }: OverlayContext,
  field: 'tagline' | 'address',
): TextSpecification | null {
  const text = normalizeField(brand[field]);
  return text ? { field, text, fontId: 'poppins-medium', fontSize: DETAIL_FONT_SIZE } : null;
}

function getNameSpecification(
  { brand, overlay }: OverlayContext,
  isNameOnly: boolean,
): TextSpecification {
  return {
    field: 'name',
    text: normalizeField(brand.name) ?? '',
    fontId: overlay.nameFontId,
    fontSize: isNameOnly ? NAME_ONLY_FONT_SIZE : NAME_FONT_SIZE,
  };
}

/** Returns the width that the logo and its gap take from the identity box. */
export function getLogoWidth({ brand }: OverlayContext): number {
  return brand.logoPath ? LOGO_SIZE + LOGO_GAP : 0;
}

/** Draws the name, above `subtitle` if there is one, centred vertically in `box`. */
export function createNameLayers(
  context: OverlayContext,
  subtitle: TextSpecification | null,
  box: Box,
  style: IdentityStyle,
): Layer[] {
  const name = getNameSpecification(context, subtitle === null);
  if (!subtitle) {
    return [createFieldLayer(name, box, style)];
  }
  const y = box.y + (box.height - NAME_HEIGHT - SUBTITLE_HEIGHT) / 2;
  return [
    createFieldLayer(name, { ...box, y, height: NAME_HEIGHT }, style),
    createFieldLayer(subtitle, { ...box, y: y + NAME_HEIGHT, height: SUBTITLE_HEIGHT }, style),
  ];
}

/** Draws the logo with the name and `subtitle` beside it, as one group aligned within `box`. */
export function createIdentityLayers(
  context: OverlayContext,
  subtitle: TextSpecification | null,
  box: Box,
  { color, alignment }: IdentityStyle,
): Layer[] {
  const logoWidth = getLogoWidth(context);
  const naturalWidth = Math.max(
    measureField(context, getNameSpecification(context, subtitle === null)),
    subtitle ? measureField(context, subtitle) : 0,
  );
  const width = Math.min(naturalWidth, box.width - logoWidth);
  const x = box.x + (alignment === 'center' ? (box.width - logoWidth - width) / 2 : 0);
  return [
    ...createLogoLayers(context, x, box.y + (box.height - LOGO_SIZE) / 2),
    ...createNameLayers(
      context,
      subtitle,
      { ...box, x: x + logoWidth, width },
      { color, alignment: logoWidth > 0 ? 'left' : alignment },
    ),
  ];
}
