import type { FontId } from '../text/fonts';

/** `#RRGGBB`. */
export type Color = string;

export type Size = { width: number; height: number };

/** A rectangle in the 1080-wide canvas space, before rotation. */
export type Box = Size & { x: number; y: number };

export const LAYER_ENTRANCES = ['none', 'fade', 'rise', 'pop', 'wipe'] as const;
export const LAYER_MOTIONS = ['none', 'float', 'pulse', 'spin', 'zoom'] as const;

export type LayerAnimation = {
  entrance: (typeof LAYER_ENTRANCES)[number];
  motion: (typeof LAYER_MOTIONS)[number];
};

type LayerBase = Box & {
  /** Unique within its scene. */
  id: string;
  /** Degrees, clockwise, about the centre of the box. */
  rotation: number;
  opacity: number;
  /** A tap on the canvas never selects a locked layer. */
  isLocked: boolean;
  /** Used by videos only. When absent, the layer animates according to its kind and role. */
  animation?: LayerAnimation;
};

export const IMAGE_ROLES = ['background', 'hero', 'photo', 'ornament', 'logo'] as const;
export const IMAGE_MASKS = ['none', 'rounded', 'circle', 'arch'] as const;

type ImageRole = (typeof IMAGE_ROLES)[number];
type ImageMask = (typeof IMAGE_MASKS)[number];

export type ImageSource =
  { kind: 'artwork'; artworkId: string } | { kind: 'media'; mediaId: string };

/**
 * The image is scaled to the box by `fit` and then enlarged by `zoom` (at least 1). `focusX` and
 * `focusY` (0 to 1) position it, as the percentages of CSS `object-position` do.
 */
export type ImageCrop = { fit: 'cover' | 'contain'; zoom: number; focusX: number; focusY: number };

export type ImageLayer = LayerBase & {
  kind: 'image';
  role: ImageRole;
  source: ImageSource;
  crop: ImageCrop;
  mask: ImageMask;
  isMirrored: boolean;
};

export type ShapeGeometry =
  | { kind: 'rectangle'; cornerRadius: number }
  | { kind: 'ellipse' }
  /** SVG path `data` in a `width` × `height` space, stretched to the layer's box. */
  | { kind: 'path'; data: string; width: number; height: number };

type GradientStop = { offset: number; color: Color; opacity: number };

export type ShapeFill =
  | { kind: 'solid'; color: Color }
  | { kind: 'gradient'; direction: 'horizontal' | 'vertical'; stops: GradientStop[] };

type ShapeStroke = { color: Color; width: number };

export type ShapeLayer = LayerBase & {
  kind: 'shape';
  geometry: ShapeGeometry;
  fill: ShapeFill | null;
  /** Centred on the outline, with round joins and caps. A path's stroke is stretched with it. */
  stroke: ShapeStroke | null;
};

export const TEXT_ROLES = [
  'eyebrow',
  'headline',
  'subheadline',
  'body',
  'listItem',
  'price',
  'discount',
  'date',
  'personName',
  'callToAction',
  'note',
  'brand',
] as const;
export const TEXT_ALIGNMENTS = ['left', 'center', 'right'] as const;

export type TextRole = (typeof TEXT_ROLES)[number];
export type TextAlignment = (typeof TEXT_ALIGNMENTS)[number];

/** The fraction of the spare width that lies to the left of aligned content. */
export const ALIGNMENT_FRACTIONS: Record<TextAlignment, number> = {
  left: 0,
  center: 0.5,
  right: 1,
};

/** Offsets and blur are in em, so that the shadow follows the fitted font size. */
export type TextShadow = {
  color: Color;
  opacity: number;
  offsetX: number;
  offsetY: number;
  blur: number;
};

/** The lines are centred vertically in the box. */
export type TextLayer = LayerBase & {
  kind: 'text';
  role: TextRole;
  /** `\n` forces a line break; longer lines also wrap at spaces. */
  text: string;
  fontId: FontId;
  /** The maximum size: `layoutText` shrinks text that does not fit the box. */
  fontSize: number;
  color: Color;
  alignment: TextAlignment;
  /** In em. Ignored when the text contains a script other than Latin. */
  letterSpacing: number;
  shadow: TextShadow | null;
};

export const QR_TARGETS = ['whatsApp', 'upi', 'website'] as const;

export type QrTarget = (typeof QR_TARGETS)[number];

/** Holds no link: `resolveQrCodeLayers` builds it from the design's brand kit. */
export type QrCodeLayer = LayerBase & {
  kind: 'qrCode';
  target: QrTarget;
  /** Of the card around the code, which itself is always black on white. */
  color: Color;
};

export type Layer = ImageLayer | QrCodeLayer | ShapeLayer | TextLayer;
