import type { Box, Layer } from '@toran/design';
import { createArtworkLayer, placeHeader } from '../composition/artworkLayers';
import { listShades } from '../composition/backings';
import { createSeal } from '../composition/badges';
import { listGreetingItems } from '../composition/greetingItems';
import { adaptToPanel, createWall } from '../composition/greetingSurfaces';
import type { Layout, LayoutInput } from '../composition/layout';
import { expandBox, getBottom, getCenteredBox, getSquare } from '../composition/page';
import { addDropShadow, createNotchedCard } from '../composition/panels';
import { createGradientFill, createRectangle, convertToOutline } from '../composition/shapes';
import { createStack, placeStack } from '../composition/stack';
import { stageHero } from '../composition/stage';
import { mixColors, PAPER_COLOR } from '../composition/surfaceColors';
import { createBodyItem, listOfferItems } from '../composition/textItems';
import type { Artwork } from '../content/artworkManifest';

const ARRANGEMENTS = {
  '1:1': { cardTop: 44, headingHeight: 210, headlineSize: 140 },
  '4:5': { cardTop: 76, headingHeight: 260, headlineSize: 180 },
  '9:16': { cardTop: 204, headingHeight: 350, headlineSize: 210 },
};

const CARD_WIDTH = 920;
const TEXT_WIDTH = 780;
const COLUMN_WIDTH = 280;
const PADDING = 48;
const NOTCH_RADIUS = 40;
const BORDER_INSET = 18;
const SEAL_SIZE = 260;

function createCard(input: LayoutInput, box: Box): Layer[] {
  const { trim } = input.palette;
  const border = createNotchedCard(
    'card-border',
    expandBox(box, -BORDER_INSET),
    trim,
    NOTCH_RADIUS,
  );
  return [
    ...addDropShadow(input, createNotchedCard('card', box, PAPER_COLOR, NOTCH_RADIUS)),
    convertToOutline(border, trim),
  ];
}

function createPattern(backdrop: Artwork, box: Box): Layer {
  return {
    ...createArtworkLayer('backdrop', backdrop, box),
    id: 'picture-pattern',
    role: 'ornament',
  };
}

/** The hero on a floor, in a picture of the palette's background. */
function createPicture(input: LayoutInput, box: Box): Layer[] {
  const { palette, artwork } = input;
  const area = expandBox(box, -14);
  const stage = stageHero(input, area, { backingRise: 1 });
  const picture = createRectangle('picture', box, palette.depth);
  const floorBox = { ...box, y: stage.horizonY, height: getBottom(box) - stage.horizonY };
  const colors = [palette.background[0], mixColors(palette.background[1], palette.backing[1], 0.5)];
  return [
    { ...picture, fill: createGradientFill(colors) },
    ...(artwork.backdrop ? [createPattern(artwork.backdrop, box)] : []),
    ...stage.backing,
    {
      ...createRectangle('floor', floorBox, palette.shade),
      fill: createGradientFill(listShades(palette, [0.35, 0.7])),
    },
    convertToOutline({ ...picture, id: 'picture-border' }, palette.trim, 4),
    ...stage.hero,
  ];
}

/** The picture spans `box`, with the wish below it and the offer on a seal. */
function createRows(input: LayoutInput, box: Box): Layer[] {
  const { page, copy } = input;
  const wishBottom = Math.min(page.textBottom, getBottom(box));
  const wish = placeStack(
    [createBodyItem(adaptToPanel(input, PAPER_COLOR), { fontSize: 34 })],
    getCenteredBox(TEXT_WIDTH, wishBottom - 100, wishBottom),
    { alignment: 'center', anchorY: 1, extraHeight: 40 },
  );
  const picture = copy.body ? { ...box, height: wish.top - 26 - box.y } : box;
  return [
    ...createPicture(input, picture),
    ...createSeal(input, getSquare(page.width - 166, picture.y + 170, SEAL_SIZE)),
    ...wish.layers,
  ];
}

/** The picture takes the left of `box`, beside a column with the offer and the wish. */
function createColumns(input: LayoutInput, box: Box): Layer[] {
  const paperInput = adaptToPanel(input, PAPER_COLOR);
  const picture = { ...box, width: box.width - COLUMN_WIDTH - 20 };
  const height = Math.min(input.page.textBottom, getBottom(box)) - box.y;
  const column = { x: box.x + box.width - COLUMN_WIDTH, y: box.y, width: COLUMN_WIDTH, height };
  const items = [
    ...listOfferItems(paperInput, { fontSize: 130 }),
    createBodyItem(paperInput, { fontSize: 36, maxLineCount: 6 }),
  ];
  return [...createPicture(input, picture), ...createStack(items, column, { alignment: 'center' })];
}

function createLayers(input: LayoutInput): Layer[] {
  const { page, copy, artwork } = input;
  const { cardTop, headingHeight, headlineSize } = ARRANGEMENTS[page.aspect];
  const card = getCenteredBox(CARD_WIDTH, cardTop, page.groundY - 26);
  const headingInput = {
    ...adaptToPanel(input, PAPER_COLOR),
    copy: { ...copy, body: undefined },
  };
  const headingTop = Math.max(card.y + 60, artwork.header ? 150 : 0);
  const heading = placeStack(
    listGreetingItems(headingInput, { fontSize: headlineSize }),
    getCenteredBox(TEXT_WIDTH, headingTop, headingTop + headingHeight),
    { alignment: 'center', anchorY: 0, extraHeight: 140 },
  );
  const contentBox = getCenteredBox(
    CARD_WIDTH - 2 * PADDING,
    heading.bottom + 32,
    getBottom(card) - PADDING,
  );
  const hasColumns = page.aspect === '1:1' && Boolean(copy.body ?? copy.offer);
  return [
    ...createWall(input),
    ...createCard(input, card),
    ...(hasColumns ? createColumns(input, contentBox) : createRows(input, contentBox)),
    ...placeHeader(input),
    ...heading.layers,
  ];
}

/** A bordered paper card on a patterned wall: a greeting, a picture of the hero, and a wish. */
export const greetingCardLayout: Layout = {
  brandStyle: 'card',
  requiredFields: [],
  optionalFields: ['eyebrow', 'subheadline', 'body', 'offer'],
  createLayers,
};
