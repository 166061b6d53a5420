import type { Box, Layer } from '@toran/design';
import {
  BOTTOM_CENTER,
  getBoxBelowHeader,
  placeArtwork,
  placeFlanks,
  placeHeader,
} from '../composition/artworkLayers';
import { createBackground } from '../composition/background';
import { createSeal } from '../composition/badges';
import { listGreetingItems } from '../composition/greetingItems';
import type { Layout, LayoutInput } from '../composition/layout';
import { getCenteredBox, getSquare } from '../composition/page';
import { placeStack } from '../composition/stack';
import { createGround, stageHero } from '../composition/stage';

const ARRANGEMENTS = {
  '1:1': { textBottom: 400, headlineSize: 160, sealSize: 260 },
  '4:5': { textBottom: 490, headlineSize: 200, sealSize: 280 },
  '9:16': { textBottom: 700, headlineSize: 220, sealSize: 300 },
};

/** The hero alone, so large that `heroOverflow` of its height lies below `area`. */
function createCroppedHero(input: LayoutInput, area: Box): Layer[] {
  const height = area.height / (1 - input.options.heroOverflow);
  return [placeArtwork(input, 'hero', { ...area, height }, BOTTOM_CENTER).layer];
}

function createStagedHero(input: LayoutInput, area: Box): Layer[] {
  const { page, artwork, options } = input;
  const stage = stageHero(input, area, {
    hasPlatform: options.backingShape !== undefined && !artwork.ground,
  });
  const flankTop = area.y - 100;
  const flankArea = { x: -10, y: flankTop, width: 400, height: page.groundY - 50 - flankTop };
  return [
    ...stage.backing,
    ...createGround(input, stage.horizonY),
    ...placeFlanks(input, flankArea),
    ...stage.hero,
  ];
}

function createLayers(input: LayoutInput): Layer[] {
  const { page, artwork, options } = input;
  const { textBottom, headlineSize, sealSize } = ARRANGEMENTS[page.aspect];
  const items = listGreetingItems(input, { fontSize: headlineSize });
  const text = placeStack(items, getBoxBelowHeader(input, textBottom), {
    alignment: 'center',
    anchorY: 0.15,
    extraHeight: 170,
  });
  const sceneTop = text.bottom + 36;
  const area = getCenteredBox(artwork.flank ? 760 : 1000, sceneTop, page.groundY - 18);
  const sealBox = getSquare(page.width - 36 - sealSize / 2, sceneTop + 10 + sealSize / 2, sealSize);
  return [
    ...createBackground(input, sceneTop + area.height / 2),
    ...(options.heroOverflow > 0 ? createCroppedHero(input, area) : createStagedHero(input, area)),
    ...placeHeader(input),
    ...createSeal(input, sealBox),
    ...text.layers,
  ];
}

/** Centred text above a hero that rises from the bottom edge. */
export const risingHeroLayout: Layout = {
  brandStyle: 'bar',
  requiredFields: [],
  optionalFields: ['eyebrow', 'subheadline', 'body', 'offer'],
  createLayers,
};
