import type {
  Box,
  ImageCrop,
  ImageLayer,
  Layer,
  QrCodeLayer,
  ShapeLayer,
  TextLayer,
} from './layers';

type LayerInput<TLayer extends Layer, TRequired extends keyof TLayer> = Box &
  Pick<TLayer, 'id' | TRequired> &
  Partial<Omit<TLayer, 'kind'>>;

const BASE_DEFAULTS = { rotation: 0, opacity: 1, isLocked: false };

export const DEFAULT_CROP: ImageCrop = { fit: 'cover', zoom: 1, focusX: 0.5, focusY: 0.5 };

export function createTextLayer(
  input: LayerInput<TextLayer, 'role' | 'text' | 'fontId' | 'fontSize' | 'color'>,
): TextLayer {
  return {
    kind: 'text',
    ...BASE_DEFAULTS,
    alignment: 'center',
    letterSpacing: 0,
    shadow: null,
    ...input,
  };
}

export function createImageLayer(input: LayerInput<ImageLayer, 'role' | 'source'>): ImageLayer {
  return {
    kind: 'image',
    ...BASE_DEFAULTS,
    crop: DEFAULT_CROP,
    mask: 'none',
    isMirrored: false,
    ...input,
  };
}

export function createShapeLayer(input: LayerInput<ShapeLayer, 'geometry'>): ShapeLayer {
  return { kind: 'shape', ...BASE_DEFAULTS, fill: null, stroke: null, ...input };
}

export function createQrCodeLayer(input: LayerInput<QrCodeLayer, 'target' | 'color'>): QrCodeLayer {
  return { kind: 'qrCode', ...BASE_DEFAULTS, ...input };
}
