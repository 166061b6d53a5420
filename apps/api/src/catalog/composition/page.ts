import {
  getBrandZones,
  getCanvasSize,
  type Aspect,
  type Box,
  type BrandOverlay,
  type BrandOverlayStyle,
  type Size,
} from '@toran/design';

type OverlayPlacement = Pick<BrandOverlay, 'style' | 'topInset' | 'bottomInset'>;

/** The canvas, with the lines that layouts arrange against. */
export type Page = Size & {
  aspect: Aspect;
  overlay: OverlayPlacement;
  /** Text stays between these, clear of the fullest brand overlay and of story controls. */
  textTop: number;
  textBottom: number;
  /** Artwork stands on this line: the top of an overlay with a name, a phone and an address. */
  groundY: number;
};

export const MARGIN = 64;
export const CONTENT_WIDTH = 952;
/** Story viewers cover this much of the top and of the bottom of a 9:16 canvas. */
export const STORY_SAFE_MARGIN = 250;

const STORY_BOTTOM_INSET = 220;
const BRAND_CLEARANCE = 12;
const TYPICAL_FOOTER_HEIGHTS: Record<BrandOverlayStyle, number> = {
  bar: 150,
  card: 180,
  crest: 150,
  split: 92,
  tab: 140,
};

/** A story always takes the floating card: a full-width panel would fill its safe margin. */
export function createPage(aspect: Aspect, style: BrandOverlayStyle): Page {
  const isStory = aspect === '9:16';
  const overlay: OverlayPlacement = isStory
    ? { style: 'card', topInset: 0, bottomInset: STORY_BOTTOM_INSET }
    : { style, topInset: 0, bottomInset: 0 };
  const size = getCanvasSize(aspect);
  const [footerZone, headerZone] = getBrandZones(overlay, aspect);
  const topMargin = isStory ? STORY_SAFE_MARGIN + BRAND_CLEARANCE : MARGIN;
  return {
    ...size,
    aspect,
    overlay,
    textTop: headerZone ? getBottom(headerZone) + 2 * BRAND_CLEARANCE : topMargin,
    textBottom: (footerZone?.y ?? size.height) - BRAND_CLEARANCE,
    groundY: size.height - overlay.bottomInset - TYPICAL_FOOTER_HEIGHTS[overlay.style],
  };
}

export function getBottom(box: Box): number {
  return box.y + box.height;
}

/** Returns the box from `top` to `bottom` that starts at the left margin. */
export function getLeftBox(width: number, top: number, bottom: number): Box {
  return { x: MARGIN, y: top, width, height: bottom - top };
}

/** Returns the box from `top` to `bottom` that is centred on the canvas. */
export function getCenteredBox(width: number, top: number, bottom: number): Box {
  return { ...getLeftBox(width, top, bottom), x: MARGIN + (CONTENT_WIDTH - width) / 2 };
}

export function getSquare(centerX: number, centerY: number, size: number): Box {
  return { x: centerX - size / 2, y: centerY - size / 2, width: size, height: size };
}

export function expandBox({ x, y, width, height }: Box, distance: number): Box {
  return {
    x: x - distance,
    y: y - distance,
    width: width + 2 * distance,
    height: height + 2 * distance,
  };
}

/** Returns the full-width box from `top` to the bottom edge. */
export function getBoxBelow({ width, height }: Page, top: number): Box {
  return { x: 0, y: top, width, height: height - top };
}
