import type { Layer } from '@toran/design';
import { placeOptionalArtwork } from '../composition/artworkLayers';
import { createBackground, createFloor } from '../composition/background';
import { createCallToActionItem } from '../composition/badges';
import { getHeroHeight, placeStandingHero } from '../composition/heroLayers';
import type { Layout, LayoutInput } from '../composition/layout';
import { createListItem } from '../composition/listItems';
import { CONTENT_WIDTH, getCenteredBox, getLeftBox, getSquare } from '../composition/page';
import { createArchShape, createRingedShape, createSparkles } from '../composition/panels';
import { createRectangle } from '../composition/shapes';
import { createStack, type StackItem } from '../composition/stack';
import { getPastelColors } from '../composition/surfaceColors';
import {
  createBodyItem,
  createEyebrowItem,
  createHeadlineItem,
  listOfferItems,
} from '../composition/textItems';

const ARRANGEMENTS = {
  '1:1': { minMastheadBottom: 300, headlineSize: 130 },
  '4:5': { minMastheadBottom: 430, headlineSize: 200 },
  '9:16': { minMastheadBottom: 680, headlineSize: 220 },
};

const ARCH_WIDTH = 490;
const MIN_ARCH_HEIGHT = 504;
const ARCH_TOP_GAP = 76;
const HERO_OVERHANG = 44;

function createRuledListItem(input: LayoutInput): StackItem | null {
  return createListItem(input, {
    fontSize: 38,
    rowPadding: 20,
    isStrong: true,
    gap: 24,
    insets: [0, 0],
    decorateRow: (row, index) => {
      const rule = createRectangle(
        `rule-${index + 1}`,
        { ...row, height: 2 },
        input.palette.accent,
      );
      return index === 0 ? [] : [{ ...rule, opacity: 0.6 }];
    },
  });
}

function createLayers(input: LayoutInput): Layer[] {
  const { page, palette, copy } = input;
  const { minMastheadBottom, headlineSize } = ARRANGEMENTS[page.aspect];
  const body = createBodyItem(input, { fontSize: 42 });
  const hasItems = copy.items.length > 0;
  const masthead = [
    createEyebrowItem(input),
    createHeadlineItem(input, { fontSize: headlineSize }),
    hasItems ? body : null,
  ];
  const details = [
    ...listOfferItems(input, { fontSize: 190, labelSize: 44 }),
    hasItems ? createRuledListItem(input) : body,
    createCallToActionItem(input),
  ];
  const floorY = page.groundY - 50;
  const getAlignedBox = details.some((item) => item !== null) ? getLeftBox : getCenteredBox;
  const archBounds = getAlignedBox(ARCH_WIDTH, minMastheadBottom + ARCH_TOP_GAP, floorY);
  const heroArea = {
    x: archBounds.x - HERO_OVERHANG,
    y: archBounds.y + 50,
    width: ARCH_WIDTH + 2 * HERO_OVERHANG,
    height: archBounds.height - 24,
  };
  // The arch is lower around a wide hero, and the masthead takes the spare height.
  const archHeight = Math.max(MIN_ARCH_HEIGHT, getHeroHeight(input, heroArea) + 24);
  const archBox = getAlignedBox(ARCH_WIDTH, floorY - archHeight, floorY);
  const mastheadBottom = archBox.y - ARCH_TOP_GAP;
  const haloBox = getSquare(
    archBox.x + ARCH_WIDTH / 2,
    archBox.y + ARCH_WIDTH / 2,
    ARCH_WIDTH - 100,
  );
  const mastheadZone = getCenteredBox(CONTENT_WIDTH, page.textTop, mastheadBottom);
  const ruleBox = getCenteredBox(CONTENT_WIDTH, mastheadBottom + 26, mastheadBottom + 29);
  const detailZone = { ...getLeftBox(400, mastheadBottom + 56, page.textBottom), x: 630 };
  return [
    ...createBackground(input),
    createRectangle('masthead-rule', ruleBox, palette.accent),
    ...createRingedShape(input, createArchShape, archBox, getPastelColors(palette)),
    ...placeOptionalArtwork(input, 'halo', haloBox),
    createSparkles(
      'sparkles',
      getSquare(archBox.x + ARCH_WIDTH - 10, archBox.y + 20, 68),
      palette.accent,
    ),
    ...createFloor(input, floorY),
    placeStandingHero(input, heroArea),
    ...createStack(masthead, mastheadZone, { alignment: 'center' }),
    ...createStack(details, detailZone, { alignment: 'left' }),
  ];
}

/** A magazine page: a masthead over a rule, then the hero in an arch beside a column of details. */
export const editorialLayout: Layout = {
  brandStyle: 'bar',
  requiredFields: [],
  optionalFields: ['eyebrow', 'body', 'offer', 'items', 'callToAction'],
  createLayers,
};
