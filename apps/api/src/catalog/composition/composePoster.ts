import {
  CANVAS_WIDTH,
  DOCUMENT_VERSION,
  isRightToLeftLanguage,
  type Aspect,
  type BrandOverlay,
  type BrandOverlayStyle,
  type DesignDocument,
  type LanguageCode,
  type Layer,
  type TextAlignment,
} from '@toran/design';
import { getRecord, type Content } from '../content/loadContent';
import type { ArtworkSet, Copy, Palette } from '../content/schemas';
import { LAYOUTS } from '../layouts';
import type { BaseLayout, LayoutInput } from './layout';
import { createPage, type Page } from './page';
import { selectFonts } from './typefaces';

/** How a poster looks, apart from what it says. */
export type PosterStyle = {
  artworkSet: ArtworkSet;
  palette: Palette;
  language: LanguageCode;
  aspect: Aspect;
};

const MIRRORED_ALIGNMENTS: Record<TextAlignment, TextAlignment> = {
  left: 'right',
  center: 'center',
  right: 'left',
};

/** Path shapes and photos move without flipping, so layouts use symmetric paths. */
function mirrorLayer(layer: Layer): Layer {
  const placement = { x: CANVAS_WIDTH - layer.x - layer.width, rotation: -layer.rotation };
  switch (layer.kind) {
    case 'text':
      return { ...layer, ...placement, alignment: MIRRORED_ALIGNMENTS[layer.alignment] };
    case 'image':
      return { ...layer, ...placement, isMirrored: layer.role !== 'photo' && !layer.isMirrored };
    case 'qrCode':
    case 'shape':
      return { ...layer, ...placement };
  }
}

/** Sizes round up, so that text still fits. Adding 0 turns -0 into 0. */
function roundLayer(layer: Layer): Layer {
  return {
    ...layer,
    x: Math.round(layer.x) + 0,
    y: Math.round(layer.y) + 0,
    width: Math.ceil(layer.width),
    height: Math.ceil(layer.height),
    rotation: layer.rotation + 0,
  };
}

/** Text goes on top, the smallest last, so that a tap reaches small text beside a tall line box. */
function orderLayers(layers: Layer[]): Layer[] {
  const textLayers = layers.filter((layer) => layer.kind === 'text');
  return [
    ...layers.filter((layer) => layer.kind !== 'text'),
    ...textLayers.toSorted((first, second) => second.fontSize - first.fontSize),
  ];
}

/** The header of the split style stays at the left, where a mirrored page has its artwork. */
function createPosterPage({ language, aspect }: PosterStyle, brandStyle: BrandOverlayStyle): Page {
  return createPage(
    aspect,
    brandStyle === 'split' && isRightToLeftLanguage(language) ? 'bar' : brandStyle,
  );
}

function getLayout({ artworkSet }: PosterStyle): BaseLayout {
  return getRecord(LAYOUTS, artworkSet.layoutId, 'layout');
}

export function createBrandOverlay(
  style: PosterStyle,
  brandStyle = getLayout(style).brandStyle,
): BrandOverlay {
  const { artworkSet, palette, language } = style;
  return {
    isVisible: true,
    ...createPosterPage(style, brandStyle).overlay,
    nameFontId: selectFonts(artworkSet.typefaceId, language).brandName,
    ...palette.brand,
    headerTextColor: palette.body,
  };
}

function createLayers<TCopy extends Copy>(
  content: Content,
  style: PosterStyle,
  layout: BaseLayout<TCopy>,
  copy: TCopy,
): Layer[] {
  const { artworkSet, palette, language } = style;
  const artwork: LayoutInput['artwork'] = Object.fromEntries(
    Object.entries(artworkSet.slots).map(([slot, artworkId]) => [
      slot,
      getRecord(content.artwork, artworkId, 'artwork'),
    ]),
  );
  const framePaletteId = artwork.frame?.textPaletteId;
  const layers = layout.createLayers({
    page: createPosterPage(style, layout.brandStyle),
    artwork,
    options: artworkSet,
    palette,
    framePalette: framePaletteId ? getRecord(content.palettes, framePaletteId, 'palette') : palette,
    fonts: selectFonts(artworkSet.typefaceId, language),
    copy,
  });
  return orderLayers(isRightToLeftLanguage(language) ? layers.map(mirrorLayer) : layers).map(
    roundLayer,
  );
}

/** Like `composePoster`, for a `layout` that need not be the catalog's. */
export function composeWithLayout<TCopy extends Copy>(
  content: Content,
  style: PosterStyle,
  layout: BaseLayout<TCopy>,
  copy: TCopy,
): DesignDocument {
  const { palette, language, aspect } = style;
  const { headline, highlight, eyebrow, body, accent, depth, background } = palette;
  const layers = createLayers(content, style, layout, copy);
  return {
    version: DOCUMENT_VERSION,
    aspect,
    language,
    palette: [...new Set([headline, highlight, eyebrow, body, accent, depth])],
    scenes: [{ id: 'scene-1', backgroundColor: background[0], layers }],
    brandOverlay: createBrandOverlay(style, layout.brandStyle),
  };
}

/** Lays out any `copy` in `style`. The same arguments always give the same document. */
export function composePoster(content: Content, style: PosterStyle, copy: Copy): DesignDocument {
  return composeWithLayout(content, style, getLayout(style), copy);
}
