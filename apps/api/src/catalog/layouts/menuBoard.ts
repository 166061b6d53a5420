import type { Box, Color, Layer } from '@toran/design';
import { createBackground, createFloor } from '../composition/background';
import { createCallToActionItem } from '../composition/badges';
import { createGridItem } from '../composition/gridItems';
import { placeStandingHero } from '../composition/heroLayers';
import { createItemPrice } from '../composition/itemPrice';
import type { Layout, LayoutInput } from '../composition/layout';
import { expandBox, getBottom, getCenteredBox, getLeftBox } from '../composition/page';
import { addDropShadow } from '../composition/panels';
import {
  createGradientFill,
  createPath,
  createRectangle,
  convertToOutline,
} from '../composition/shapes';
import { createStack, type StackItem } from '../composition/stack';
import { adaptToSurface, mixColors } from '../composition/surfaceColors';
import { createEyebrowItem, createHeadlineItem } from '../composition/textItems';

const ARRANGEMENTS = {
  '1:1': {
    boardBox: { x: 44, y: 60, width: 620, height: 770 },
    heroArea: { x: 672, y: 420, width: 400, height: 500 },
    actionZone: { x: 690, y: 200, width: 350, height: 200 },
  },
  '4:5': {
    boardBox: getCenteredBox(900, 60, 830),
    heroArea: { x: 520, y: 796, width: 530, height: 396 },
    actionZone: getLeftBox(440, 880, 1080),
  },
  '9:16': {
    boardBox: getCenteredBox(920, 220, 1110),
    heroArea: { x: 500, y: 1076, width: 560, height: 430 },
    actionZone: getLeftBox(420, 1160, 1420),
  },
};

const WOOD_COLORS = ['#D9A15E', '#A9692F'];
const FRAME_WIDTH = 20;
const PRICE_WIDTH = 160;
const MAX_TEXT_WIDTH = 720;

/** A framed board that hangs from the top edge on two cords. */
function createBoard(input: LayoutInput, box: Box, color: Color): Layer[] {
  const cordsBox = { x: box.x + 110, y: 0, width: box.width - 220, height: box.y + 4 };
  const cordsData = `M0 0V${cordsBox.height}M${cordsBox.width} 0V${cordsBox.height}`;
  const frame = createRectangle('board-frame', box, color, 26);
  return [
    convertToOutline(createPath('cords', cordsBox, cordsData, color), '#A9692F', 8),
    ...addDropShadow(input, { ...frame, fill: createGradientFill(WOOD_COLORS) }),
    createRectangle('board', expandBox(box, -FRAME_WIDTH), color, 10),
  ];
}

function createMenuItem(input: LayoutInput): StackItem | null {
  const { body } = input.palette;
  return createGridItem(input, {
    columnCount: 1,
    fontSize: 42,
    cellHeight: 52,
    insets: [0, PRICE_WIDTH],
    decorateCell: (cell, index, fontSize) => {
      const ruleBox = { ...cell, y: getBottom(cell) + 4, height: 4 };
      const dashes = `M0 2${'h6m10 0'.repeat(Math.ceil(cell.width / 16))}`;
      const rule = convertToOutline(
        createPath(`rule-${index + 1}`, ruleBox, dashes, body),
        body,
        2,
      );
      const box = { ...cell, x: cell.x + cell.width - PRICE_WIDTH, width: PRICE_WIDTH };
      const isLast = index === input.copy.items.length - 1;
      return [
        ...(isLast ? [] : [{ ...rule, opacity: 0.35 }]),
        ...createItemPrice(input, index, { box, fontSize, alignment: 'right' }),
      ];
    },
  });
}

function createLayers(input: LayoutInput): Layer[] {
  const { page, palette } = input;
  const { boardBox, heroArea, actionZone } = ARRANGEMENTS[page.aspect];
  const boardColor = mixColors(palette.depth, '#14181A', 0.5);
  const boardInput = adaptToSurface(input, boardColor);
  const innerBox = expandBox(boardBox, -52);
  const textWidth = Math.min(innerBox.width, MAX_TEXT_WIDTH);
  const textZone = {
    ...innerBox,
    x: innerBox.x + (innerBox.width - textWidth) / 2,
    width: textWidth,
  };
  const items = [
    createEyebrowItem(boardInput),
    createHeadlineItem(boardInput, { fontSize: page.aspect === '9:16' ? 140 : 96, gap: 20 }),
    createMenuItem(boardInput),
  ];
  return [
    ...createBackground(input, heroArea.y + heroArea.height / 2),
    ...createFloor(input, page.groundY - 60),
    ...createBoard(input, boardBox, boardColor),
    placeStandingHero(input, heroArea),
    ...createStack(items, textZone, { alignment: 'center' }),
    ...createStack([createCallToActionItem(input)], actionZone, { alignment: 'center' }),
  ];
}

/** Items with prices on a hanging chalkboard, with the hero in front of its corner. */
export const menuBoardLayout: Layout = {
  brandStyle: 'bar',
  requiredFields: ['items', 'itemPrices'],
  optionalFields: ['eyebrow', 'callToAction'],
  createLayers,
};
