import type { TextRole } from '@toran/design';
import { measureCopyWidth } from '../../../catalog/content/copyLimits';
import { createRectangle } from '../../../catalog/composition/shapes';
import type { Block, Column } from '../../../catalog/composition/stack';
import { selectShadow } from '../../../catalog/composition/textItems';
import { createTextCell, flowCells, moveLayers, type Cell } from './cells';
import type { FlowInput } from './flowLayout';
import { scaleGap, scaleSmallText } from './sizes';
import { shrinkToOneLine } from './wrapText';

type PillOptions = { id: string; role: TextRole; fontSize: number; isOutlined?: boolean };

const FIGURE_SIZE = 150;
/** In em: a wider figure, such as "Buy 1 Get 1", is set smaller. */
const SHORT_FIGURE_WIDTH = 3.2;
/** The figure shrinks to this fraction of its size to share a line with its labels. */
const MIN_INLINE_SCALE = 0.78;
const LABEL_GAP = 8;
const MAX_PILL_RADIUS = 44;

/** The main offer between its prefix and its suffix, on one line if they fit. */
export function createOffer(input: FlowInput, column: Column): Block | null {
  const { copy, fonts, palette, scale } = input;
  if (!copy.offer) {
    return null;
  }
  const { role, text } = copy.offer;
  const createLabel = (id: string, label: string | undefined): Cell[] => {
    const fontSize = scaleSmallText(input, 44);
    const style = {
      id,
      role: 'note',
      fontId: fonts.strong,
      fontSize,
      color: palette.body,
    } as const;
    return label ? [createTextCell(label, style, column.width, column.alignment)] : [];
  };
  const lengthFactor = Math.min(1, (SHORT_FIGURE_WIDTH / measureCopyWidth(text)) ** 0.6);
  const figureStyle = {
    id: 'offer',
    role,
    fontId: fonts.figure,
    fontSize: FIGURE_SIZE * scale ** 0.7 * lengthFactor,
    color: palette.highlight,
    shadow: selectShadow(palette),
  };
  const prefix = createLabel('offer-prefix', copy.offerPrefix);
  const suffix = createLabel('offer-suffix', copy.offerSuffix);
  const createFigure = (fontSize: number): Cell =>
    createTextCell(text, { ...figureStyle, fontSize }, column.width, column.alignment);
  const figure = createFigure(figureStyle.fontSize);
  const labelWidth = [...prefix, ...suffix].reduce((sum, { width }) => sum + width + LABEL_GAP, 0);
  const inlineScale = Math.min(1, (0.98 * (column.width - labelWidth)) / figure.width);
  const gap = scaleGap(input, 16);
  if (inlineScale < MIN_INLINE_SCALE) {
    return flowCells([...prefix, figure, ...suffix], column, { x: column.width, y: gap });
  }
  const inlineFigure = createFigure(figureStyle.fontSize * inlineScale);
  return flowCells([...prefix, inlineFigure, ...suffix], column, { x: LABEL_GAP, y: gap });
}

export function createPillCell(
  input: FlowInput,
  text: string,
  maxWidth: number,
  { id, role, fontSize, isOutlined = false }: PillOptions,
): Cell {
  const { fonts, palette } = input;
  const size = scaleSmallText(input, fontSize);
  const [paddingX, paddingY] = [Math.max(18, size * 0.6), Math.max(12, size * 0.42)];
  const color = isOutlined ? palette.highlight : palette.accentText;
  const style = { id, role, fontId: fonts.label, fontSize: size, color };
  const labelWidth = maxWidth - 2 * paddingX;
  const label = createTextCell(
    text,
    shrinkToOneLine(text, style, labelWidth),
    labelWidth,
    'center',
  );
  const height = Math.max(size * 1.9, label.height + 2 * paddingY);
  const box = { x: 0, y: 0, width: label.width + 2 * paddingX, height };
  const radius = isOutlined || height > 2 * MAX_PILL_RADIUS ? 18 : MAX_PILL_RADIUS;
  const pill = { ...createRectangle(`${id}-pill`, box, palette.accent, radius), isLocked: false };
  return {
    width: box.width,
    height,
    layers: [
      isOutlined ? { ...pill, fill: null, stroke: { color, width: 3 } } : pill,
      ...moveLayers(label.layers, paddingX, (height - label.height) / 2),
    ],
  };
}

/** Each further price or discount, in an outlined box. */
export function createExtraOffers(input: FlowInput, column: Column): Block {
  const cells = input.copy.extraOffers.map(({ role, text }, index) => {
    const options = { id: `offer-${index + 2}`, role, fontSize: 44, isOutlined: true };
    return createPillCell(input, text, column.width, options);
  });
  return flowCells(cells, column, { x: 16, y: scaleGap(input, 16) });
}
