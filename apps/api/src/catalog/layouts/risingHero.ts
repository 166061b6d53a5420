import type { Layer } from '@toran/design';
import {
  BOTTOM_CENTER,
  createBackground,
  placeArtwork,
  placeFlanks,
  placeHeader,
  placeOnGround,
  placeOptional,
} from '../composition/artworkLayers';
import { createSeal } from '../composition/badges';
import { listGreetingItems } from '../composition/greetingItems';
import type { Layout, LayoutInput } from '../composition/layout';
import { getCenteredBox, getSquare } from '../composition/page';
import { createStack } from '../composition/stack';

const ARRANGEMENTS = {
  '1:1': { textTop: 132, textBottom: 414, headlineSize: 160, sealSize: 240 },
  '4:5': { textTop: 140, textBottom: 510, headlineSize: 200, sealSize: 280 },
  '9:16': { textTop: 262, textBottom: 720, headlineSize: 220, sealSize: 300 },
};

/** The hero leaves this fraction of the scene's height to its halo. */
const HALO_RISE = 0.2;

function createLayers(input: LayoutInput): Layer[] {
  const { page, artwork, options } = input;
  const { textTop, textBottom, headlineSize, sealSize } = ARRANGEMENTS[page.aspect];
  const sceneTop = textBottom + 28;
  const sceneHeight = page.groundY - sceneTop;
  const heroTop = sceneTop + (artwork.halo ? sceneHeight * HALO_RISE : 0);
  const heroHeight = (page.groundY - 30 - heroTop) / (1 - options.heroOverflow);
  const heroArea = getCenteredBox(artwork.flank ? 720 : 1040, heroTop, heroTop + heroHeight);
  const hero = placeArtwork(input, 'hero', heroArea, BOTTOM_CENTER);
  const haloArea = getSquare(page.width / 2, sceneTop + sceneHeight / 2, sceneHeight);
  const flankTop = textBottom - 70;
  const flankArea = { x: -10, y: flankTop, width: 400, height: page.groundY - 50 - flankTop };
  const sealBox = getSquare(page.width - 40 - sealSize / 2, sceneTop + sealSize / 2, sealSize);
  const items = listGreetingItems(input, { fontSize: headlineSize });
  return [
    ...createBackground(input, sceneTop + sceneHeight / 2),
    ...placeOptional(input, 'halo', haloArea),
    ...placeOnGround(input, 'ground', page.groundY),
    ...placeFlanks(input, flankArea),
    hero.layer,
    ...placeHeader(input),
    ...createSeal(input, sealBox),
    ...createStack(items, getCenteredBox(860, textTop, textBottom), { alignment: 'center' }),
  ];
}

/** Centred text above a hero that rises from the bottom edge. */
export const risingHeroLayout: Layout = {
  brandStyle: 'bar',
  requiredFields: [],
  optionalFields: ['eyebrow', 'subheadline', 'body', 'offer'],
  createLayers,
};
