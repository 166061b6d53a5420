import type { Color, Layer } from '@toran/design';
import { createBackground } from '../composition/background';
import { createCallToActionItem } from '../composition/badges';
import { createGridItem } from '../composition/gridItems';
import { createHeroDisc, placeStandingHero } from '../composition/heroLayers';
import { createItemPrice } from '../composition/itemPrice';
import type { Layout, LayoutInput } from '../composition/layout';
import {
  CONTENT_WIDTH,
  getBottom,
  getBoxBelow,
  getCenteredBox,
  getLeftBox,
} from '../composition/page';
import { createPath, createRectangle } from '../composition/shapes';
import { createStack, type StackItem } from '../composition/stack';
import { adaptToSurface, getCardColor, mixColors, PAPER_COLOR } from '../composition/surfaceColors';
import { listHeadingItems } from '../composition/textItems';

const ARRANGEMENTS = {
  '1:1': {
    awningHeight: 70,
    headingZone: { ...getLeftBox(480, 110, 420), x: 556 },
    alignment: 'left',
    heroArea: getLeftBox(450, 96, 470),
  },
  '4:5': {
    awningHeight: 100,
    headingZone: { ...getLeftBox(436, 150, 550), x: 600 },
    alignment: 'left',
    heroArea: { x: 44, y: 140, width: 506, height: 470 },
  },
  '9:16': {
    awningHeight: 190,
    headingZone: getCenteredBox(CONTENT_WIDTH, 262, 510),
    alignment: 'center',
    heroArea: getCenteredBox(760, 536, 1000),
  },
} as const;

const STRIPE_WIDTH = 120;
const SCALLOP_DEPTH = 44;
const PRICE_WIDTH = 136;

/** An odd number of stripes, so that the awning also suits a mirrored page. */
function createAwning({ page, palette }: LayoutInput, height: number): Layer[] {
  const box = { x: 0, y: 0, width: page.width, height };
  const scallop = `a${STRIPE_WIDTH / 2} ${SCALLOP_DEPTH} 0 0 0 ${STRIPE_WIDTH} 0`;
  const stripes = Array.from(
    { length: page.width / STRIPE_WIDTH },
    (_, index) => `M${index * STRIPE_WIDTH} 0V${height - SCALLOP_DEPTH}${scallop}V0Z`,
  );
  const evenStripes = stripes.filter((_, index) => index % 2 === 0);
  const awning = createPath('awning', box, stripes.join(''), PAPER_COLOR);
  return [
    {
      ...createPath('awning-shadow', { ...box, y: 10 }, stripes.join(''), palette.depth),
      opacity: 0.25,
    },
    awning,
    createPath('awning-stripes', box, evenStripes.join(''), palette.brand.accentColor),
  ];
}

function createTilesItem(input: LayoutInput, counterColor: Color): StackItem | null {
  const tileColor = mixColors(counterColor, input.palette.trim, 0.16);
  const tileInput = adaptToSurface(input, tileColor);
  return createGridItem(tileInput, {
    columnCount: 2,
    fontSize: 36,
    cellHeight: 108,
    insets: [22, PRICE_WIDTH + 24],
    decorateCell: (cell, index, fontSize) => {
      const box = { ...cell, x: cell.x + cell.width - PRICE_WIDTH - 18, width: PRICE_WIDTH };
      return [
        createRectangle(`tile-${index + 1}`, cell, tileColor, 18),
        ...createItemPrice(tileInput, index, {
          box,
          fontSize: Math.min(fontSize * 1.15, 38),
          alignment: 'right',
        }),
      ];
    },
  });
}

function createLayers(input: LayoutInput): Layer[] {
  const { page, palette } = input;
  const { awningHeight, headingZone, alignment, heroArea } = ARRANGEMENTS[page.aspect];
  const counterColor = getCardColor(palette);
  const counterInput = adaptToSurface(input, counterColor);
  const counterTop = getBottom(heroArea) - 16;
  const counterBox = getBoxBelow(page, counterTop);
  const items = [createTilesItem(counterInput, counterColor), createCallToActionItem(counterInput)];
  return [
    ...createBackground(input, counterTop),
    ...createHeroDisc(input, heroArea, palette.backing),
    ...createAwning(input, awningHeight),
    createRectangle('counter', counterBox, counterColor),
    createRectangle('counter-top', { ...counterBox, height: 20 }, palette.accent),
    placeStandingHero(input, heroArea),
    ...createStack(listHeadingItems(input, { fontSize: 140 }), headingZone, { alignment }),
    ...createStack(items, getCenteredBox(984, counterTop + 50, page.textBottom), {
      alignment: 'center',
    }),
  ];
}

/** A stall: the hero stands under an awning, on a counter that has a tile for each price. */
export const rateCardLayout: Layout = {
  brandStyle: 'bar',
  requiredFields: ['items', 'itemPrices'],
  optionalFields: ['eyebrow', 'callToAction'],
  createLayers,
};
