import { createShapeLayer, createTextLayer } from '../document/createLayer';
import type { BrandOverlay } from '../document/document';
import type { Box, Color, ShapeLayer, Size, TextLayer } from '../document/layers';
import type { FontId } from '../text/fonts';
import { measureTextWidth } from '../text/layoutText';
import type { MeasureText } from '../text/paragraphs';
import type { BrandDetails } from './brandDetails';

export type OverlayContext = {
  overlay: BrandOverlay;
  brand: BrandDetails;
  canvas: Size;
  measureText: MeasureText;
};

export type TextSpecification = { field: string; text: string; fontId: FontId; fontSize: number };

export const SIDE_MARGIN = 56;
export const DETAIL_FONT_SIZE = 26;

export function measureField(context: OverlayContext, field: TextSpecification): number {
  return measureTextWidth(field.text, field.fontId, context.measureText) * field.fontSize;
}

export function createFieldLayer(
  { field, ...textStyle }: TextSpecification,
  box: Box,
  style: Pick<TextLayer, 'color' | 'alignment'>,
): TextLayer {
  return createTextLayer({ id: `brand-${field}`, role: 'brand', ...textStyle, ...box, ...style });
}

export function createPanelLayer(
  name: string,
  box: Box,
  color: Color,
  cornerRadius = 0,
): ShapeLayer {
  return createShapeLayer({
    id: `brand-${name}`,
    ...box,
    geometry: { kind: 'rectangle', cornerRadius },
    fill: { kind: 'solid', color },
  });
}

/** Returns the full-width box that holds `contentHeight` above the overlay's bottom inset. */
export function getFooterBox({ canvas, overlay }: OverlayContext, contentHeight: number): Box {
  const height = contentHeight + overlay.bottomInset;
  return { x: 0, y: canvas.height - height, width: canvas.width, height };
}
