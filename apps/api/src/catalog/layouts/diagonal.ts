import type { Box, Layer } from '@toran/design';
import { placeArtwork, placeOptionalArtwork } from '../composition/artworkLayers';
import { createBackground } from '../composition/background';
import { createSeal } from '../composition/badges';
import type { Layout, LayoutInput } from '../composition/layout';
import { CHIP_HEIGHT, createChipListItem } from '../composition/listItems';
import {
  CONTENT_WIDTH,
  getBottom,
  getCenteredBox,
  getLeftBox,
  getSquare,
} from '../composition/page';
import { createGradientFill, createRectangle, rotateLayers } from '../composition/shapes';
import { placeStack } from '../composition/stack';
import { stageHero } from '../composition/stage';
import { PAPER_COLOR } from '../composition/surfaceColors';
import { listHeadingItems } from '../composition/textItems';

const ARRANGEMENTS = {
  '1:1': { headingHeight: 270, sealSize: 280 },
  '4:5': { headingHeight: 370, sealSize: 310 },
  '9:16': { headingHeight: 480, sealSize: 320 },
};

const SWEEP_ROTATION = -12;
/** The rotation lifts the end of the sweep by about this much. */
const SWEEP_RISE = 120;
const BRUSH_HEIGHT = 770;

/** A band between two stripes, and the hero on a platform before it. */
function createBandScene(input: LayoutInput, area: Box): Layer[] {
  const { palette } = input;
  const band = getCenteredBox(1500, area.y + SWEEP_RISE + 40, getBottom(area) - 70);
  const sweep = [
    createRectangle('sweep-stripe-top', { ...band, y: band.y - 40, height: 22 }, palette.trim),
    { ...createRectangle('sweep', band, palette.depth), fill: createGradientFill(palette.backing) },
    createRectangle(
      'sweep-stripe-bottom',
      { ...band, y: getBottom(band) + 16, height: 8 },
      palette.trim,
    ),
  ];
  return [...rotateLayers(sweep, SWEEP_ROTATION, band), ...stageHero(input, area).hero];
}

/** The set's brush stroke, and the hero on it. */
function createBrushScene(input: LayoutInput, area: Box): Layer[] {
  const brushArea = { x: 0, y: area.y - 60, width: input.page.width, height: BRUSH_HEIGHT };
  return [
    ...placeOptionalArtwork(input, 'halo', brushArea),
    placeArtwork(input, 'hero', area).layer,
  ];
}

function createLayers(input: LayoutInput): Layer[] {
  const { page, copy, artwork, palette } = input;
  const { headingHeight, sealSize } = ARRANGEMENTS[page.aspect];
  const heading = placeStack(
    listHeadingItems(input, { fontSize: 210, maxSizeRatio: 1.15 }),
    getLeftBox(CONTENT_WIDTH, page.textTop, page.textTop + headingHeight),
    { alignment: 'left', anchorY: 0, extraHeight: 90 },
  );
  const chipZone = getLeftBox(CONTENT_WIDTH, page.textBottom - CHIP_HEIGHT, page.textBottom);
  const chips = placeStack([createChipListItem(input)], chipZone, {
    alignment: 'left',
    anchorY: 1,
  });
  const bottom = copy.items.length > 0 ? chips.top - 16 : page.groundY - 20;
  const area = {
    ...getCenteredBox(820, heading.bottom + 28, bottom),
    ...(copy.offer && { x: 20 }),
  };
  const sealY = Math.min(area.y + area.height * 0.62, page.textBottom - sealSize / 2);
  // A brush stroke has the accent colour, so the seal on it is paper.
  const paperInput = {
    ...input,
    palette: { ...palette, accent: PAPER_COLOR, accentText: palette.depth },
  };
  return [
    ...createBackground(input),
    ...(artwork.halo ? createBrushScene(input, area) : createBandScene(input, area)),
    ...createSeal(
      artwork.halo ? paperInput : input,
      getSquare(page.width - 36 - sealSize / 2, sealY, sealSize),
    ),
    ...heading.layers,
    ...chips.layers,
  ];
}

/** A stacked headline above one object on a diagonal sweep. */
export const diagonalLayout: Layout = {
  brandStyle: 'split',
  requiredFields: [],
  optionalFields: ['eyebrow', 'body', 'offer', 'items'],
  createLayers,
};
