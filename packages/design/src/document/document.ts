import type { LanguageCode } from '../languages';
import type { FontId } from '../text/fonts';
import type { Color, Layer, Size } from './layers';

export const DOCUMENT_VERSION = 1;

export const DOCUMENT_LIMITS = {
  byteLength: 256 * 1024,
  sceneCount: 10,
  layersPerScene: 100,
  textLength: 1000,
} as const;

export const CANVAS_WIDTH = 1080;

export const ASPECTS = ['1:1', '4:5', '9:16'] as const;
export type Aspect = (typeof ASPECTS)[number];

const CANVAS_HEIGHTS: Record<Aspect, number> = { '1:1': 1080, '4:5': 1350, '9:16': 1920 };

export function getCanvasSize(aspect: Aspect): Size {
  return { width: CANVAS_WIDTH, height: CANVAS_HEIGHTS[aspect] };
}

export const BRAND_OVERLAY_STYLES = ['bar', 'card', 'crest', 'split', 'tab'] as const;
export type BrandOverlayStyle = (typeof BRAND_OVERLAY_STYLES)[number];

/** How the brand is drawn. The values come from the design's brand kit when it is rendered. */
export type BrandOverlay = {
  isVisible: boolean;
  style: BrandOverlayStyle;
  nameFontId: FontId;
  backgroundColor: Color;
  /** Drawn on `backgroundColor`. */
  textColor: Color;
  /** The phone pill, icons and rules. */
  accentColor: Color;
  /** Drawn on `accentColor`. */
  accentTextColor: Color;
  /** The name and tagline of the `split` style, which are drawn directly on the artwork. */
  headerTextColor: Color;
  /** If true, the kit's colour replaces `backgroundColor`, and the other colours adapt to it. */
  usesBrandColor?: boolean;
  /** Extra distance from the top and bottom edges, which story viewers cover with controls. */
  topInset: number;
  bottomInset: number;
};

/** What a scene of a resized or translated copy was composed from. */
export type SceneOrigin = {
  /** The index of the scene in the template. */
  sceneIndex: number;
  layoutId: string;
  /** The owner's texts, by slot. A deleted text is empty. */
  ownTexts: Record<string, string>;
};

export type Scene = {
  id: string;
  backgroundColor: Color;
  /** In drawing order: the last layer is on top. */
  layers: Layer[];
  /** Present in every scene of a video, and absent in a poster. */
  durationSec?: number;
  origin?: SceneOrigin;
};

export const TRANSITIONS = ['none', 'fade', 'slide', 'zoom', 'wipe'] as const;
export type Transition = (typeof TRANSITIONS)[number];

export const PARTICLE_KINDS = ['none', 'bokeh', 'sparkles', 'confetti', 'petals', 'snow'] as const;
export type ParticleKind = (typeof PARTICLE_KINDS)[number];

export type VideoSettings = {
  transition: Transition;
  /** Absent means `none`. */
  particles?: ParticleKind;
  music: { trackId: string; startSec: number } | null;
};

/** What the server needs, besides the design's template id, to lay a document out again. */
export type DocumentOrigin = {
  aiResult?: { jobId: string; resultIndex: number };
  /** In a copy: the overlay style that the owner chose. */
  brandStyle?: BrandOverlayStyle;
};

/** The `layersJson` of templates and designs. A poster has one scene and no `video`. */
export type DesignDocument = {
  version: typeof DOCUMENT_VERSION;
  aspect: Aspect;
  language: LanguageCode;
  /** The swatches that the editor offers first. */
  palette: Color[];
  scenes: [Scene, ...Scene[]];
  brandOverlay: BrandOverlay;
  video?: VideoSettings;
  origin?: DocumentOrigin;
};
