import type { Box, Layer, TextRole } from '@toran/design';
import {
  createFittedLayer,
  createLabelLayer,
  fitText,
  type FittedText,
  type TextStyle,
} from './fitText';
import { expandBox, getBottom, getCenteredBox } from './page';
import {
  createGradientFill,
  createPath,
  createRectangle,
  createSolidFill,
  formatPolarPoint,
  rotateLayers,
  convertToOutline,
} from './shapes';
import { alignInColumn, createStack, type StackItem } from './stack';
import { listOfferItems, type TextInput } from './textItems';

type PillOptions = { role: TextRole; fontSize?: number; gap?: number; maxPadding?: number };

const PILL_PADDING = 34;
const MAX_PILL_PADDING_RATIO = 0.06;
const MIN_GLYPH_CLEARANCE = 4;
/** The smallest seal that holds both a prefix and a suffix at the minimum font size. */
const MIN_TWO_LABEL_SEAL_SIZE = 290;
const SEAL_POINT_COUNT = 24;
const SEAL_ROTATION = 8;
const RIBBON_HEIGHT = 96;
const RIBBON_TAIL_WIDTH = 72;
const RIBBON_COLORS = ['#E9B44A', '#FFE596', '#E9B44A'];

/** A pill is taller where stacked consonants, as in Telugu, would reach its edge. */
function getPillHeight({ fontSize, height, glyphBox }: FittedText): number {
  const glyphExtent = Math.max(height / 2 - glyphBox.y, getBottom(glyphBox) - height / 2);
  return Math.max(fontSize * 2.1, 2 * (glyphExtent + MIN_GLYPH_CLEARANCE));
}

/** Text on a rounded backing in the accent colour. Returns null if there is no `text`. */
export function createPillItem(
  { fonts, palette }: TextInput,
  text: string | undefined,
  { role, fontSize = 34, gap = 36, maxPadding = PILL_PADDING }: PillOptions,
): StackItem | null {
  if (!text) {
    return null;
  }
  return {
    gap,
    createBlock: (column, scale) => {
      const style: TextStyle = {
        id: role,
        role,
        fontId: fonts.label,
        fontSize: fontSize * Math.sqrt(scale),
        color: palette.accentText,
        extraLineCount: 1,
      };
      const padding = Math.min(maxPadding, column.width * MAX_PILL_PADDING_RATIO);
      const fitted = fitText(text, style, column.width - 2 * padding);
      const width = fitted.width + 2 * padding;
      const box = { x: alignInColumn(column, width), y: 0, width, height: getPillHeight(fitted) };
      const pill = createRectangle(`${role}-pill`, box, palette.accent, box.height / 2);
      const label = createFittedLayer(fitted, style, expandBox(box, -padding / 3), 'center');
      return { height: box.height, layers: [{ ...pill, isLocked: false }, label] };
    },
  };
}

export function createCallToActionItem(input: TextInput): StackItem | null {
  return createPillItem(input, input.copy.callToAction, { role: 'callToAction' });
}

/** The offer on a tilted, serrated disc that fills the square `area`, or more for two labels. */
export function createSeal(input: TextInput, area: Box): Layer[] {
  const { copy, palette } = input;
  if (!copy.offer) {
    return [];
  }
  const hasTwoLabels = Boolean(copy.offerPrefix && copy.offerSuffix);
  const minSize = hasTwoLabels ? MIN_TWO_LABEL_SEAL_SIZE : 0;
  const box = expandBox(area, Math.max(0, minSize - area.width) / 2);
  const radius = box.width / 2;
  const points = Array.from({ length: 2 * SEAL_POINT_COUNT }, (_, index) =>
    formatPolarPoint(
      { x: radius, y: radius },
      index % 2 === 0 ? radius : radius * 0.92,
      index / (2 * SEAL_POINT_COUNT),
    ),
  );
  const seal = createPath('seal', box, `M${points.join('L')}Z`, palette.accent);
  const ring = createRectangle('seal-ring', expandBox(box, -radius * 0.17), palette.accent, radius);
  const textColors = { highlight: palette.accentText, body: palette.accentText };
  const items = listOfferItems(
    { ...input, palette: { ...palette, ...textColors, headline: palette.accentText } },
    { fontSize: radius * 0.72, labelSize: 32 },
  );
  const textZone = {
    ...expandBox(box, -radius * 0.26),
    y: box.y + radius * 0.4,
    height: radius * 1.2,
  };
  const layers = [
    {
      ...seal,
      id: 'seal-shadow',
      y: box.y + 8,
      fill: createSolidFill(palette.depth),
      opacity: 0.35,
    },
    seal,
    ...(hasTwoLabels ? [] : [{ ...convertToOutline(ring, palette.accentText, 2), opacity: 0.45 }]),
    ...createStack(items, textZone, { alignment: 'center', extraHeight: radius * 0.2 }),
  ];
  return rotateLayers(layers, SEAL_ROTATION, box);
}

/** A gold ribbon with folded tails, centred on the canvas. */
export function createRibbon(
  { fonts, palette }: TextInput,
  text: string,
  { width, top }: { width: number; top: number },
): Layer[] {
  const box = getCenteredBox(width, top, top + RIBBON_HEIGHT);
  const tailsBox = getCenteredBox(
    width + 2 * RIBBON_TAIL_WIDTH,
    top + 26,
    top + RIBBON_HEIGHT + 22,
  );
  const { width: right, height: bottom } = tailsBox;
  const tails = [
    `M0 0H130V${bottom}H0L34 ${bottom / 2}Z`,
    `M${right} 0H${right - 130}V${bottom}H${right}L${right - 34} ${bottom / 2}Z`,
  ];
  const style: TextStyle = {
    id: 'subheadline',
    role: 'subheadline',
    fontId: fonts.label,
    fontSize: 46,
    color: palette.depth,
  };
  return [
    createPath('ribbon-tails', tailsBox, tails.join(''), '#C98B2B'),
    {
      ...createRectangle('ribbon', box, palette.accent),
      fill: createGradientFill(RIBBON_COLORS, 'horizontal'),
    },
    createLabelLayer(text, style, expandBox(box, -14)),
  ];
}
