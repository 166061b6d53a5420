import type { Box, Layer } from '@toran/design';
import { createBackground } from '../composition/background';
import {
  createFittedLayer,
  createLabelLayer,
  fitTextsUniformly,
  type TextStyle,
} from '../composition/fitText';
import { placeStandingHero } from '../composition/heroLayers';
import type { LayoutInput } from '../composition/layout';
import { getCenteredBox, getSquare } from '../composition/page';
import { createSparkles } from '../composition/panels';
import { createRectangle } from '../composition/shapes';
import { createGround } from '../composition/stage';
import { adaptToSurface, getCardColor } from '../composition/surfaceColors';

export const MAX_ROW_COUNT = 4;

const ROW_HEIGHTS = { '1:1': 124, '4:5': 156, '9:16': 172 };
const ROW_WIDTH = 920;
const ROW_GAP = 20;
const ROW_PADDING = 40;
const BULLET_SIZE = 56;
const PRICE_WIDTH = 270;

/** The part of `row` beside its bullet, or beside its price. */
function getLabelBox(row: Box, hasPrice: boolean): Box {
  const inset = hasPrice ? ROW_PADDING : ROW_PADDING + BULLET_SIZE + 24;
  const width = row.width - inset - ROW_PADDING - (hasPrice ? PRICE_WIDTH : 0);
  return { ...row, x: row.x + inset, width };
}

function createRows(input: LayoutInput, firstRow: Box): Layer[] {
  const color = getCardColor(input.palette);
  const { copy, fonts, palette } = adaptToSurface(input, color);
  const hasPrices = copy.itemPrices.length > 0;
  const fontSize = firstRow.height * 0.46;
  const style: TextStyle = {
    id: 'item',
    role: 'listItem',
    fontId: fonts.label,
    fontSize,
    color: palette.body,
  };
  const labels = fitTextsUniformly(copy.items, style, getLabelBox(firstRow, hasPrices).width);
  return labels.flatMap((label, index) => {
    const number = index + 1;
    const row = { ...firstRow, y: firstRow.y + index * (firstRow.height + ROW_GAP) };
    const price = copy.itemPrices[index];
    const priceStyle: TextStyle = {
      id: `price-${number}`,
      role: 'price',
      fontId: 'poppins-bold',
      fontSize: Math.min(fontSize, 64),
      color: palette.highlight,
    };
    const priceBox = {
      ...row,
      x: row.x + row.width - ROW_PADDING - PRICE_WIDTH,
      width: PRICE_WIDTH,
    };
    const bulletX = row.x + ROW_PADDING + BULLET_SIZE / 2;
    const bulletBox = getSquare(bulletX, row.y + row.height / 2, BULLET_SIZE);
    const labelStyle = { ...style, id: `item-${number}` };
    return [
      createRectangle(`row-${number}`, row, color, 32),
      createFittedLayer(label, labelStyle, getLabelBox(row, hasPrices), 'left'),
      price
        ? createLabelLayer(price, priceStyle, priceBox, 'right')
        : createSparkles(`bullet-${number}`, bulletBox, palette.accent),
    ];
  });
}

/** One card for each item, which enter in turn, above the hero. */
export function createListLayers(input: LayoutInput): Layer[] {
  const { page, copy, options } = input;
  const rowHeight = ROW_HEIGHTS[page.aspect];
  const top = page.textTop + 10;
  const heroTop = top + copy.items.length * (rowHeight + ROW_GAP) + 16;
  return [
    ...createBackground({ ...input, options: { ...options, hasRays: true } }, page.groundY - 160),
    ...createGround(input, page.groundY - 70),
    placeStandingHero(input, getCenteredBox(800, heroTop, page.groundY - 14)),
    ...createRows(input, getCenteredBox(ROW_WIDTH, top, top + rowHeight)),
  ];
}
