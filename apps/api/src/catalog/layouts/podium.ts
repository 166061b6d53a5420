import type { Box, Layer, Size } from '@toran/design';
import { createBackground, createFloor } from '../composition/background';
import { createCallToActionItem } from '../composition/badges';
import { createGridItem } from '../composition/gridItems';
import { createHeroDisc, placeStandingHero } from '../composition/heroLayers';
import type { Layout, LayoutInput } from '../composition/layout';
import { createCheckListItem } from '../composition/listItems';
import { getBottom, getCenteredBox, getSquare } from '../composition/page';
import { createSparkles } from '../composition/panels';
import { createGradientFill, createOval, createPath, createRectangle } from '../composition/shapes';
import { createStack, type StackItem } from '../composition/stack';
import {
  adaptToSurface,
  getCardColor,
  getPastelColors,
  mixColors,
} from '../composition/surfaceColors';
import {
  createBodyItem,
  createEyebrowItem,
  createHeadlineItem,
  listOfferItems,
} from '../composition/textItems';

const ARRANGEMENTS = {
  '1:1': {
    textZone: { x: 590, y: 60, width: 446, height: 780 },
    heroArea: { x: 40, y: 160, width: 520, height: 570 },
    podiumSize: { width: 540, height: 150 },
  },
  '4:5': {
    textZone: getCenteredBox(940, 60, 630),
    heroArea: getCenteredBox(720, 664, 1130),
    podiumSize: { width: 800, height: 60 },
  },
  '9:16': {
    textZone: getCenteredBox(940, 262, 890),
    heroArea: getCenteredBox(780, 928, 1430),
    podiumSize: { width: 860, height: 60 },
  },
};

const TOP_HEIGHT = 100;

/** A cylinder whose top is centred on the bottom edge of `heroArea`. */
function createPodium({ palette }: LayoutInput, heroArea: Box, { width, height }: Size): Layer[] {
  const x = heroArea.x + (heroArea.width - width) / 2;
  const centerY = getBottom(heroArea) - 20;
  const sideBox = { x, y: centerY, width, height: height + TOP_HEIGHT / 2 };
  const sideData = `M0 0V${height}A${width / 2} ${TOP_HEIGHT / 2} 0 0 0 ${width} ${height}V0Z`;
  const shade = mixColors(palette.trim, palette.depth, 0.4);
  const side = createPath('podium-side', sideBox, sideData, palette.trim);
  const topBox = { x, y: centerY - TOP_HEIGHT / 2, width, height: TOP_HEIGHT };
  return [
    {
      ...side,
      fill: createGradientFill([shade, palette.trim, palette.trim, shade], 'horizontal'),
    },
    createOval('podium-top', topBox, getPastelColors(palette)[0]),
  ];
}

function createChipsItem(input: LayoutInput): StackItem | null {
  const color = getCardColor(input.palette);
  const chipInput = adaptToSurface(input, color);
  return createGridItem(chipInput, {
    columnCount: 2,
    fontSize: 38,
    cellHeight: 76,
    insets: [72, 20],
    decorateCell: (cell, index) => [
      createRectangle(`chip-${index + 1}`, cell, color, 40),
      createSparkles(
        `bullet-${index + 1}`,
        getSquare(cell.x + 42, cell.y + cell.height / 2, 32),
        chipInput.palette.accent,
      ),
    ],
  });
}

function createLayers(input: LayoutInput): Layer[] {
  const { page, copy } = input;
  const { textZone, heroArea, podiumSize } = ARRANGEMENTS[page.aspect];
  const isSquare = page.aspect === '1:1';
  const hasDetails = copy.offer !== undefined || copy.items.length > 0;
  const items = [
    createEyebrowItem(input),
    createHeadlineItem(input, { fontSize: hasDetails ? 108 : 160 }),
    ...listOfferItems(input, { fontSize: 240, labelSize: 46, gap: 30 }),
    createBodyItem(input, { gap: 26 }),
    isSquare ? createCheckListItem(input, 38) : createChipsItem(input),
    createCallToActionItem(input),
  ];
  return [
    ...createBackground(input, heroArea.y + heroArea.height / 2),
    ...createHeroDisc(input, heroArea, input.palette.backing),
    ...createFloor(input, isSquare ? getBottom(textZone) + 20 : getBottom(heroArea) - 20),
    ...createPodium(input, heroArea, podiumSize),
    placeStandingHero(input, heroArea),
    ...createStack(items, textZone, { alignment: isSquare ? 'left' : 'center' }),
  ];
}

/** A product on a podium, under a heading with a large figure or with chips. */
export const podiumLayout: Layout = {
  brandStyle: 'bar',
  requiredFields: [],
  optionalFields: ['eyebrow', 'body', 'offer', 'items', 'callToAction'],
  createLayers,
};
