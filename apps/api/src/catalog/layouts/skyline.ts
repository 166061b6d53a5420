import type { Layer } from '@toran/design';
import {
  createBackground,
  placeArtwork,
  placeHeader,
  placeOnGround,
} from '../composition/artworkLayers';
import { listGreetingItems } from '../composition/greetingItems';
import type { Layout, LayoutInput } from '../composition/layout';
import { getCenteredBox } from '../composition/page';
import { createStack } from '../composition/stack';

const ARRANGEMENTS = {
  '1:1': {
    heroTop: 44,
    heroBottom: 370,
    textBottom: 690,
    textWidth: 660,
    skylineY: 1040,
    headlineSize: 130,
  },
  '4:5': {
    heroTop: 84,
    heroBottom: 530,
    textBottom: 870,
    textWidth: 880,
    skylineY: 1215,
    headlineSize: 160,
  },
  '9:16': {
    heroTop: 200,
    heroBottom: 760,
    textBottom: 1180,
    textWidth: 900,
    skylineY: 1540,
    headlineSize: 180,
  },
};

function createLayers(input: LayoutInput): Layer[] {
  const { heroTop, heroBottom, textBottom, textWidth, skylineY, headlineSize } =
    ARRANGEMENTS[input.page.aspect];
  const items = listGreetingItems(input, { fontSize: headlineSize });
  const textZone = getCenteredBox(textWidth, heroBottom + 28, textBottom);
  return [
    ...createBackground(input),
    ...placeOnGround(input, 'ground', skylineY),
    ...placeHeader(input),
    placeArtwork(input, 'hero', getCenteredBox(600, heroTop, heroBottom)).layer,
    ...createStack(items, textZone, { alignment: 'center' }),
  ];
}

/** An emblem in the sky, a greeting, and silhouettes along the ground. */
export const skylineLayout: Layout = {
  brandStyle: 'crest',
  requiredFields: [],
  optionalFields: ['eyebrow', 'subheadline', 'body'],
  createLayers,
};
