import type { BrandDetails } from '../brand/brandDetails';
import { getReadableTextColor } from '../color';
import { createShapeLayer, createTextLayer } from '../document/createLayer';
import { getCanvasSize, type DesignDocument } from '../document/document';
import type { Box, Color, Layer, QrCodeLayer, ShapeGeometry } from '../document/layers';
import { LANGUAGES } from '../languages';
import { SCRIPT_FONTS } from '../text/scriptFonts';
import { QR_CAPTIONS } from './qrCaptions';
import { fitQrCodeFrame, MIN_QR_CARD_WIDTH } from './qrCodeFrame';
import { buildQrPayload } from './qrPayload';
import { traceModules, type QrModules } from './traceModules';

export type EncodeQrCode = (payload: string) => QrModules;

export type QrCodeContext = Pick<DesignDocument, 'aspect' | 'language' | 'brandOverlay'>;

const DARK_COLOR = '#000000';
const LIGHT_COLOR = '#FFFFFF';
/** On each side, as the QR standard requires. */
const QUIET_ZONE_MODULE_COUNT = 4;
/** In canvas units: 3 pixels of a 720 px video. */
const MIN_MODULE_SIDE = 4.5;
/** Fractions of the card's width. */
const BORDER_RATIO = 0.03;
const PLATE_RATIO = 1 - 2 * BORDER_RATIO;
const CORNER_RATIO = 0.08;
const CAPTION_MARGIN_RATIO = 0.06;
const CAPTION_BOTTOM_RATIO = 0.02;
const CAPTION_FONT_RATIO = 0.115;

function createSquare(card: Box, inset: number): Box {
  const side = card.width - 2 * inset;
  return { x: card.x + inset, y: card.y + inset, width: side, height: side };
}

function createCardLayers(
  layer: QrCodeLayer,
  modules: QrModules,
  { aspect, language }: QrCodeContext,
): Layer[] {
  const moduleCount = modules.length;
  const plateModuleCount = moduleCount + 2 * QUIET_ZONE_MODULE_COUNT;
  // A long link has more modules, so its card can be larger than the layer.
  const minWidth = Math.max(MIN_QR_CARD_WIDTH, (plateModuleCount * MIN_MODULE_SIDE) / PLATE_RATIO);
  const card = fitQrCodeFrame(layer, getCanvasSize(aspect), minWidth);
  const border = card.width * BORDER_RATIO;
  const cornerRadius = card.width * CORNER_RATIO;
  const plate = createSquare(card, border);
  const quietZone = (plate.width / plateModuleCount) * QUIET_ZONE_MODULE_COUNT;
  const captionMargin = card.width * CAPTION_MARGIN_RATIO;

  function createPart(name: string, box: Box, color: Color, geometry: ShapeGeometry): Layer {
    const fill = { kind: 'solid', color } as const;
    return createShapeLayer({ id: `${layer.id}-${name}`, ...box, geometry, fill });
  }

  return [
    createPart('card', card, layer.color, { kind: 'rectangle', cornerRadius }),
    createPart('plate', plate, LIGHT_COLOR, {
      kind: 'rectangle',
      cornerRadius: cornerRadius - border,
    }),
    createPart('modules', createSquare(plate, quietZone), DARK_COLOR, {
      kind: 'path',
      data: traceModules(modules),
      width: moduleCount,
      height: moduleCount,
    }),
    createTextLayer({
      id: `${layer.id}-caption`,
      role: 'brand',
      text: QR_CAPTIONS[language][layer.target],
      fontId: SCRIPT_FONTS[LANGUAGES[language].script].strong,
      fontSize: card.width * CAPTION_FONT_RATIO,
      color: getReadableTextColor(layer.color),
      x: card.x + captionMargin,
      y: plate.y + plate.height,
      width: card.width - 2 * captionMargin,
      height: card.height - plate.height - border - card.width * CAPTION_BOTTOM_RATIO,
    }),
  ];
}

/**
 * Returns the shapes and captions that draw the QR codes among `layers`. Renderers draw them above
 * everything else. A code is omitted if its field of `brand` is empty, or the brand is hidden.
 */
export function resolveQrCodeLayers(
  layers: Layer[],
  context: QrCodeContext,
  brand: BrandDetails | null,
  encodeQrCode: EncodeQrCode,
): Layer[] {
  if (!brand || !context.brandOverlay.isVisible) {
    return [];
  }
  return layers
    .filter((layer) => layer.kind === 'qrCode')
    .flatMap((layer) => {
      const payload = buildQrPayload(layer.target, brand);
      return payload === null ? [] : createCardLayers(layer, encodeQrCode(payload), context);
    });
}
