import {
  CANVAS_WIDTH,
  DOCUMENT_VERSION,
  LANGUAGES,
  type Aspect,
  type BrandOverlay,
  type DesignDocument,
  type LanguageCode,
  type Layer,
  type TextAlignment,
} from '@toran/design';
import { getRecord, type Content } from '../content/loadContent';
import type { ArtworkSet, Copy, Palette } from '../content/schemas';
import { LAYOUTS } from '../layouts';
import type { LayoutInput } from './layout';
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

function isRightToLeft(language: LanguageCode): boolean {
  return LANGUAGES[language].script === 'arabic';
}

/** The header of the split style stays at the left, where a mirrored page has its artwork. */
function createPosterPage({ artworkSet, language, aspect }: PosterStyle): Page {
  const { brandStyle } = getRecord(LAYOUTS, artworkSet.layoutId, 'layout');
  return createPage(aspect, brandStyle === 'split' && isRightToLeft(language) ? 'bar' : brandStyle);
}

export function createBrandOverlay(style: PosterStyle): BrandOverlay {
  const { artworkSet, palette, language } = style;
  return {
    isVisible: true,
    ...createPosterPage(style).overlay,
    nameFontId: selectFonts(artworkSet.typefaceId, language).brandName,
    ...palette.brand,
    headerTextColor: palette.body,
  };
}

function createLayers(content: Content, style: PosterStyle, copy: Copy): Layer[] {
  const { artworkSet, palette, language } = style;
  const layout = getRecord(LAYOUTS, artworkSet.layoutId, 'layout');
  const artwork: LayoutInput['artwork'] = Object.fromEntries(
    Object.entries(artworkSet.slots).map(([slot, artworkId]) => [
      slot,
      getRecord(content.artwork, artworkId, 'artwork'),
    ]),
  );
  const framePaletteId = artwork.frame?.textPaletteId;
  const layers = layout.createLayers({
    page: createPosterPage(style),
    artwork,
    options: artworkSet,
    palette,
    framePalette: framePaletteId ? getRecord(content.palettes, framePaletteId, 'palette') : palette,
    fonts: selectFonts(artworkSet.typefaceId, language),
    copy,
  });
  return orderLayers(isRightToLeft(language) ? layers.map(mirrorLayer) : layers).map(roundLayer);
}

/** Lays out any `copy` in `style`. The same arguments always give the same document. */
export function composePoster(content: Content, style: PosterStyle, copy: Copy): DesignDocument {
  const { palette, language, aspect } = style;
  const { headline, highlight, eyebrow, body, accent, depth, background } = palette;
  const layers = createLayers(content, style, copy);
  return {
    version: DOCUMENT_VERSION,
    aspect,
    language,
    palette: [...new Set([headline, highlight, eyebrow, body, accent, depth])],
    scenes: [{ id: 'scene-1', backgroundColor: background[0], layers }],
    brandOverlay: createBrandOverlay(style),
  };
}
