import type { Layer } from '@toran/design';
import {
  BOTTOM_CENTER,
  createBackground,
  createFloor,
  placeArtwork,
  placeHeader,
} from '../composition/artworkLayers';
import { listGreetingItems } from '../composition/greetingItems';
import type { Layout, LayoutInput } from '../composition/layout';
import { getCenteredBox } from '../composition/page';
import { createStack } from '../composition/stack';

const ARRANGEMENTS = {
  '1:1': { frameTop: 96, heroWidth: 640, headlineSize: 170 },
  '4:5': { frameTop: 130, heroWidth: 968, headlineSize: 210 },
  '9:16': { frameTop: 300, heroWidth: 1020, headlineSize: 230 },
};

const FRAME_WIDTH = 840;
const CROWN_HEIGHT = 100;

function createLayers(input: LayoutInput): Layer[] {
  const { page, copy, framePalette } = input;
  const { frameTop, heroWidth, headlineSize } = ARRANGEMENTS[page.aspect];
  const frameArea = getCenteredBox(FRAME_WIDTH, frameTop, 2 * page.height);
  const frame = placeArtwork(input, 'frame', frameArea, { x: 0.5, y: 0 });
  const heroBottom = page.groundY - 16;
  const heroArea = getCenteredBox(heroWidth, heroBottom - heroWidth * 0.44, heroBottom);
  const hero = placeArtwork(input, 'hero', heroArea, BOTTOM_CENTER);
  // Only a salutation is narrow enough for the crown of the arch.
  const textTop = frame.textZone.y + (copy.eyebrow ? 0 : CROWN_HEIGHT);
  const textZone = getCenteredBox(frame.textZone.width, textTop, hero.subjectBox.y - 24);
  const items = listGreetingItems(
    { ...input, palette: framePalette },
    { fontSize: headlineSize, salutationWidth: 400 },
  );
  return [
    ...createBackground(input),
    frame.layer,
    ...createFloor(input, heroBottom - heroWidth * 0.215),
    hero.layer,
    ...placeHeader(input),
    ...createStack(items, textZone, { alignment: 'center' }),
  ];
}

/** A greeting inside an arch, above a scene on the floor. */
export const archLayout: Layout = {
  brandStyle: 'bar',
  requiredFields: [],
  optionalFields: ['eyebrow', 'subheadline', 'body'],
  createLayers,
};
