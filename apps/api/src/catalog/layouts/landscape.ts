import type { Layer } from '@toran/design';
import {
  createBackground,
  placeArtwork,
  placeOnGround,
  placeOptional,
} from '../composition/artworkLayers';
import { listGreetingItems } from '../composition/greetingItems';
import type { Layout, LayoutInput } from '../composition/layout';
import { getCenteredBox } from '../composition/page';
import { createStack } from '../composition/stack';

const ARRANGEMENTS = {
  '1:1': { textTop: 64, shoreY: 1120, headlineSize: 150 },
  '4:5': { textTop: 110, shoreY: 1340, headlineSize: 190 },
  '9:16': { textTop: 320, shoreY: 1680, headlineSize: 220 },
};

/** Distances above the near shore. */
const HALO_TOP = 700;
const HERO_TOP = 600;
const HERO_BOTTOM = 200;

function createLayers(input: LayoutInput): Layer[] {
  const { page } = input;
  const { textTop, shoreY, headlineSize } = ARRANGEMENTS[page.aspect];
  const haloArea = getCenteredBox(420, shoreY - HALO_TOP, shoreY - HALO_TOP + 420);
  const heroArea = getCenteredBox(600, shoreY - HERO_TOP, shoreY - HERO_BOTTOM);
  const items = listGreetingItems(input, { fontSize: headlineSize, bodyWidth: 600 });
  const textZone = getCenteredBox(820, textTop, haloArea.y - 90);
  return [
    ...createBackground(input, haloArea.y + haloArea.height / 2),
    ...placeOptional(input, 'halo', haloArea),
    ...placeOnGround(input, 'ground', shoreY),
    placeArtwork(input, 'hero', heroArea).layer,
    ...placeOnGround(input, 'foreground', shoreY),
    ...createStack(items, textZone, { alignment: 'center' }),
  ];
}

/** A wish in the sky above a scene in three depth planes. */
export const landscapeLayout: Layout = {
  brandStyle: 'crest',
  requiredFields: [],
  optionalFields: ['eyebrow', 'subheadline', 'body'],
  createLayers,
};
