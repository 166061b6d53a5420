import type { Box, Layer } from '@toran/design';
import {
  BOTTOM_CENTER,
  placeArtwork,
  placeFlanks,
  placeHeader,
  placeOptionalArtwork,
} from '../composition/artworkLayers';
import { createBackground } from '../composition/background';
import { createRibbon } from '../composition/badges';
import type { Layout, LayoutInput } from '../composition/layout';
import { getBottom, getCenteredBox, getLeftBox, getSquare, MARGIN } from '../composition/page';
import { createRectangle } from '../composition/shapes';
import { createStack } from '../composition/stack';
import { createGround, stageHero } from '../composition/stage';
import {
  createBodyItem,
  createEyebrowItem,
  createHeadlineItem,
  listOfferItems,
} from '../composition/textItems';

/** A set with flanks centres the plaque above a row of props. */
const CENTERED_ARRANGEMENTS = {
  '1:1': { frameTop: 44, frameWidth: 690, flankWidth: 270, heroSize: 120 },
  '4:5': { frameTop: 150, frameWidth: 748, flankWidth: 370, heroSize: 170 },
  '9:16': { frameTop: 330, frameWidth: 800, flankWidth: 380, heroSize: 190 },
};

/** Any other set has the plaque at the left, and a large hero at its lower right corner. */
const STAGGERED_ARRANGEMENTS = {
  '1:1': { frameTop: 50, frameWidth: 620, heroX: 570, heroTop: 440 },
  '4:5': { frameTop: 80, frameWidth: 740, heroX: 430, heroTop: 650 },
  '9:16': { frameTop: 230, frameWidth: 840, heroX: 410, heroTop: 890 },
};

type Plaque = { layers: Layer[]; bottom: number };

/** The frame from the top of `area`, with its text and its ribbon. */
function createPlaque(input: LayoutInput, area: Box): Plaque {
  const { page, copy, fonts, framePalette } = input;
  const frame = placeArtwork(input, 'frame', area, { x: 0.5, y: 0 });
  const frameInput = {
    copy,
    palette: { ...framePalette, eyebrow: framePalette.body },
    fonts: { ...fonts, headline: fonts.highlight, figure: 'anton' as const },
  };
  const items = [
    createEyebrowItem(frameInput),
    createHeadlineItem(frameInput, { fontSize: 100, maxWidth: area.width * 0.76, gap: 20 }),
    ...listOfferItems(frameInput, { fontSize: 230, labelSize: 54, gap: 28 }),
  ];
  const frameBottom = getBottom(frame.subjectBox);
  const ribbonBox = { width: area.width - 20, top: frameBottom - 40 };
  const ribbon = copy.subheadline ? createRibbon(input, copy.subheadline, ribbonBox) : [];
  const offsetX = area.x + (area.width - page.width) / 2;
  return {
    layers: [
      frame.layer,
      ...createStack(items, frame.textZone, { alignment: 'center' }),
      ...ribbon.map((layer) => ({ ...layer, x: layer.x + offsetX })),
    ],
    bottom: frameBottom + (copy.subheadline ? 80 : 16),
  };
}

function createCenteredLayers(input: LayoutInput): Layer[] {
  const { page, palette } = input;
  const { frameTop, frameWidth, flankWidth, heroSize } = CENTERED_ARRANGEMENTS[page.aspect];
  const plaque = createPlaque(input, getCenteredBox(frameWidth, frameTop, page.height));
  const propBottom = page.groundY - 24;
  const heroArea = getSquare(page.width / 2, propBottom - heroSize / 2, heroSize);
  const bodyWidth = page.width - 2 * flankWidth * 0.7 - 48;
  const bodyZone = getCenteredBox(
    bodyWidth,
    plaque.bottom,
    Math.min(heroArea.y - 12, page.textBottom),
  );
  const floor = getCenteredBox(page.width, page.groundY - 90, page.height);
  return [
    ...createBackground(input, (frameTop + plaque.bottom) / 2),
    { ...createRectangle('floor', floor, palette.depth), opacity: 0.75 },
    ...placeHeader(input),
    ...plaque.layers,
    ...placeFlanks(input, { x: 0, y: 0, width: flankWidth, height: propBottom }),
    ...placeOptionalArtwork(input, 'hero', heroArea, BOTTOM_CENTER),
    ...createStack([createBodyItem(input, { fontSize: 34 })], bodyZone, { alignment: 'center' }),
  ];
}

function createStaggeredLayers(input: LayoutInput): Layer[] {
  const { page, copy } = input;
  const { frameTop, frameWidth, heroX, heroTop } = STAGGERED_ARRANGEMENTS[page.aspect];
  const plaque = createPlaque(input, getLeftBox(frameWidth, frameTop, page.height));
  const top = copy.subheadline ? plaque.bottom - 30 : heroTop;
  const stage = stageHero(input, {
    x: heroX,
    y: top,
    width: page.width - 20 - heroX,
    height: page.groundY - 16 - top,
  });
  const floorY = Math.max(stage.horizonY, page.groundY - 84);
  const bodyZone = getLeftBox(
    heroX - MARGIN - 12,
    plaque.bottom + 8,
    Math.min(page.textBottom, floorY - 16),
  );
  return [
    ...createBackground(input, (frameTop + plaque.bottom) / 2),
    ...stage.backing,
    ...createGround(input, floorY),
    ...placeHeader(input),
    ...plaque.layers,
    ...stage.hero,
    ...createStack([createBodyItem(input, { fontSize: 42, maxLineCount: 5 })], bodyZone, {
      alignment: 'left',
    }),
  ];
}

/** A large discount on a plaque with a ribbon, above a row of props or beside a hero. */
export const plaqueLayout: Layout = {
  brandStyle: 'tab',
  requiredFields: ['offer'],
  optionalFields: ['eyebrow', 'subheadline', 'body'],
  createLayers: (input) =>
    input.artwork.flank ? createCenteredLayers(input) : createStaggeredLayers(input),
};
