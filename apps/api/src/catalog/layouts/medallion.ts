import type { Layer } from '@toran/design';
import {
  BOTTOM_CENTER,
  placeArtwork,
  placeHeader,
  placeOptionalArtwork,
} from '../composition/artworkLayers';
import { createBackground } from '../composition/background';
import { createPillItem } from '../composition/badges';
import { createSalutationItem } from '../composition/greetingItems';
import type { Layout, LayoutInput } from '../composition/layout';
import { getCenteredBox } from '../composition/page';
import { rotateLayers } from '../composition/shapes';
import { createStack } from '../composition/stack';
import { createBodyItem, createHeadlineItem } from '../composition/textItems';

const ARRANGEMENTS = {
  '1:1': { frameTop: 16, heroWidth: 720 },
  '4:5': { frameTop: 60, heroWidth: 930 },
  '9:16': { frameTop: 260, heroWidth: 980 },
};

/** The top of a round frame is narrower than its text zone. */
const SALUTATION_WIDTH = 380;

function createLayers(input: LayoutInput): Layer[] {
  const { page, artwork, copy, options, framePalette } = input;
  const { frameTop, heroWidth } = ARRANGEMENTS[page.aspect];
  // A frame above a hero bleeds off the canvas; a frame alone keeps a margin.
  const frameArea = artwork.hero
    ? getCenteredBox(page.width, frameTop - 80, page.groundY - heroWidth * 0.08)
    : getCenteredBox(1000, frameTop, page.groundY + 30);
  const frame = placeArtwork(input, 'frame', frameArea, { x: 0.5, y: artwork.hero ? 0.2 : 0.6 });
  const { textZone } = frame;
  const frameInput = { ...input, palette: framePalette };
  const fontSize = textZone.width * 0.36;
  const items = [
    createSalutationItem(frameInput, fontSize, SALUTATION_WIDTH),
    createHeadlineItem(frameInput, { fontSize, gap: 18 }),
    createPillItem(frameInput, copy.subheadline, {
      role: 'subheadline',
      fontSize: textZone.width * 0.07,
      gap: 24,
    }),
    createBodyItem(frameInput, { gap: 24 }),
  ];
  const text = createStack(items, textZone, { alignment: 'center' });
  const heroArea = getCenteredBox(heroWidth, page.groundY - 260, page.groundY - 10);
  return [
    ...createBackground(input),
    ...placeHeader(input),
    frame.layer,
    ...placeOptionalArtwork(input, 'hero', heroArea, BOTTOM_CENTER),
    ...rotateLayers(text, options.textRotation, textZone),
  ];
}

/** Text inside one large frame: a wreath, a cloud of colour or a sign. */
export const medallionLayout: Layout = {
  brandStyle: 'card',
  requiredFields: [],
  optionalFields: ['eyebrow', 'subheadline', 'body'],
  createLayers,
};
