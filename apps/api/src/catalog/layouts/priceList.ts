import type { Layer } from '@toran/design';
import {
  createArtworkLayer,
  placeArtwork,
  placeOptionalArtwork,
} from '../composition/artworkLayers';
import { createBackground } from '../composition/background';
import { createBacking } from '../composition/backings';
import { createCallToActionItem } from '../composition/badges';
import { requireArtwork, type Layout, type LayoutInput } from '../composition/layout';
import { createPriceListItem } from '../composition/listItems';
import { getBottom, getLeftBox, getSquare, MARGIN } from '../composition/page';
import { createPath } from '../composition/shapes';
import { createStack } from '../composition/stack';
import { createEyebrowItem, createHeadlineItem } from '../composition/textItems';

const ARRANGEMENTS = {
  '1:1': { heroSize: 600, heroCenterY: 350 },
  '4:5': { heroSize: 696, heroCenterY: 440 },
  '9:16': { heroSize: 760, heroCenterY: 620 },
};

const PANEL_X = 700;
const HERO_X = 650;
const MEDALLION_X = 560;
const MEDALLION_SIZE = 720;
const SCALLOP_RADIUS = 22;

/** Both edges are scalloped, so that the panel also suits a mirrored page. */
function createPanel({ page, palette }: LayoutInput): Layer {
  const width = page.width - PANEL_X + 2 * SCALLOP_RADIUS;
  const count = Math.ceil(page.height / (2 * SCALLOP_RADIUS));
  const arc = `a${SCALLOP_RADIUS} ${SCALLOP_RADIUS} 0 0 0 0`;
  const leftEdge = `${arc} ${2 * SCALLOP_RADIUS}`.repeat(count);
  const rightEdge = `${arc} ${-2 * SCALLOP_RADIUS}`.repeat(count);
  const data = `M${SCALLOP_RADIUS} 0${leftEdge}H${width - SCALLOP_RADIUS}${rightEdge}Z`;
  return createPath('panel', { x: PANEL_X, y: 0, width, height: page.height }, data, palette.depth);
}

/** A round dish, and any side dish, that leave the right edge. */
function createDishes(input: LayoutInput): Layer[] {
  const { page, artwork } = input;
  const { heroSize, heroCenterY } = ARRANGEMENTS[page.aspect];
  const centerY = artwork.side ? heroCenterY : (page.textTop + page.groundY) / 2;
  const heroArea = getSquare(HERO_X + heroSize / 2, centerY, heroSize);
  const sideSize = heroSize * 0.62;
  const sideArea = getSquare(770 + sideSize / 2, getBottom(heroArea) + 30 + sideSize / 2, sideSize);
  return [
    ...placeOptionalArtwork(input, 'side', sideArea),
    placeArtwork(input, 'hero', heroArea).layer,
  ];
}

/** The whole hero in a medallion that leaves the right edge. */
function createMedallion(input: LayoutInput): Layer[] {
  const { width, textTop, groundY } = input.page;
  const square = getSquare(
    MEDALLION_X + MEDALLION_SIZE / 2,
    (textTop + groundY) / 2,
    MEDALLION_SIZE,
  );
  const heroWidth = width - MEDALLION_X - 24;
  const heroArea = { x: MEDALLION_X + 12, y: square.y + 90, width: heroWidth, height: 540 };
  return [...createBacking(input, square), placeArtwork(input, 'hero', heroArea).layer];
}

function createLayers(input: LayoutInput): Layer[] {
  const { page, artwork, options } = input;
  const patternBox = { x: PANEL_X + 30, y: 0, width: page.width - PANEL_X, height: page.height };
  const pattern = artwork.backdrop && createArtworkLayer('backdrop', artwork.backdrop, patternBox);
  const items = [
    createEyebrowItem(input),
    createHeadlineItem(input, { fontSize: 124 }),
    createPriceListItem(input),
    createCallToActionItem(input),
  ];
  const hasMedallion = options.backingShape && requireArtwork(input, 'hero').view !== 'top';
  const textRight = hasMedallion ? MEDALLION_X - 28 : HERO_X - 34;
  const textZone = getLeftBox(textRight - MARGIN, page.textTop, page.textBottom);
  return [
    ...createBackground({ ...input, artwork: {} }),
    createPanel(input),
    ...(pattern ? [pattern] : []),
    ...(hasMedallion ? createMedallion(input) : createDishes(input)),
    ...createStack(items, textZone, { alignment: 'left', anchorY: 0.6 }),
  ];
}

/** Items with prices, beside a hero on a scalloped panel. */
export const priceListLayout: Layout = {
  brandStyle: 'tab',
  requiredFields: ['items', 'itemPrices'],
  optionalFields: ['eyebrow', 'callToAction'],
  createLayers,
};
