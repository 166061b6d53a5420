import type { Box, Layer } from '@toran/design';
import {
  getBoxBelowHeader,
  placeArtwork,
  placeHeader,
  placeOnGround,
} from '../composition/artworkLayers';
import { createBackground } from '../composition/background';
import { createBacking } from '../composition/backings';
import { listGreetingItems } from '../composition/greetingItems';
import type { Layout, LayoutInput } from '../composition/layout';
import { expandBox, getCenteredBox, getSquare } from '../composition/page';
import { placeStack } from '../composition/stack';

const ARRANGEMENTS = {
  '1:1': { heroTop: 36, textTop: 490, textBottom: 720, skylineY: 1080, headlineSize: 130 },
  '4:5': { heroTop: 60, textTop: 610, textBottom: 890, skylineY: 1240, headlineSize: 160 },
  '9:16': { heroTop: 170, textTop: 850, textBottom: 1190, skylineY: 1550, headlineSize: 180 },
};

const MAX_EMBLEM_SIZE = 720;

function createEmblem(input: LayoutInput, square: Box): Layer[] {
  const heroArea = expandBox(square, -square.width * 0.05);
  return [
    ...createBacking(input, square),
    placeArtwork(input, 'hero', heroArea, { x: 0.5, y: 0.3 }).layer,
  ];
}

function createLayers(input: LayoutInput): Layer[] {
  const { page } = input;
  const { heroTop, textTop, textBottom, skylineY, headlineSize } = ARRANGEMENTS[page.aspect];
  const items = listGreetingItems(input, { fontSize: headlineSize });
  const textWidth = page.aspect === '1:1' ? getBoxBelowHeader(input, textBottom).width : 880;
  const text = placeStack(items, getCenteredBox(textWidth, textTop, textBottom), {
    alignment: 'center',
    anchorY: 1,
    extraHeight: 170,
  });
  const skyHeight = text.top - 30 - heroTop;
  const size = Math.min(skyHeight, MAX_EMBLEM_SIZE);
  return [
    ...createBackground(input, heroTop + skyHeight / 2),
    ...placeOnGround(input, 'ground', skylineY),
    ...placeHeader(input),
    ...createEmblem(input, getSquare(page.width / 2, heroTop + skyHeight / 2, size)),
    ...text.layers,
  ];
}

/** An emblem in the sky, a greeting, and silhouettes along the ground. */
export const skylineLayout: Layout = {
  brandStyle: 'crest',
  requiredFields: [],
  optionalFields: ['eyebrow', 'subheadline', 'body'],
  createLayers,
};
