import { buildRectanglePath, getMaskRadii, type Layer } from '@toran/design';
import { createArtworkLayer } from '../composition/artworkLayers';
import { createBackground } from '../composition/background';
import { createCallToActionItem, createSeal } from '../composition/badges';
import { requireArtwork, type Layout, type LayoutInput } from '../composition/layout';
import {
  CONTENT_WIDTH,
  expandBox,
  getCenteredBox,
  getLeftBox,
  getSquare,
} from '../composition/page';
import { convertToOutline, createPath } from '../composition/shapes';
import { createStack } from '../composition/stack';
import { listHeadingItems } from '../composition/textItems';

const ARRANGEMENTS = {
  '1:1': {
    photoBox: { x: 530, y: 70, width: 496, height: 780 },
    mask: 'arch',
    sealBox: getSquare(890, 710, 270),
    textZone: getLeftBox(430, 70, 810),
  },
  '4:5': {
    photoBox: getCenteredBox(960, 60, 720),
    mask: 'rounded',
    sealBox: getSquare(890, 710, 280),
    textZone: getLeftBox(670, 770, 1112),
  },
  '9:16': {
    photoBox: getCenteredBox(960, 130, 980),
    mask: 'arch',
    sealBox: getSquare(890, 960, 290),
    textZone: getLeftBox(670, 1030, 1424),
  },
} as const;

const OUTLINE_DISTANCE = 14;

function createLayers(input: LayoutInput): Layer[] {
  const { page, copy } = input;
  const { photoBox, mask, sealBox, textZone } = ARRANGEMENTS[page.aspect];
  // Text below the photo takes the full width when there is no seal beside it.
  const textWidth = page.aspect === '1:1' || copy.offer ? textZone.width : CONTENT_WIDTH;
  const { accent } = input.palette;
  const photo = { ...createArtworkLayer('photo', requireArtwork(input, 'photo'), photoBox), mask };
  const { top, bottom } = getMaskRadii(photo);
  const outlineBox = expandBox(photoBox, OUTLINE_DISTANCE);
  const radii = { top: top + OUTLINE_DISTANCE, bottom: bottom + OUTLINE_DISTANCE };
  const outline = createPath('outline', outlineBox, buildRectanglePath(outlineBox, radii), accent);
  const items = [...listHeadingItems(input, { fontSize: 150 }), createCallToActionItem(input)];
  return [
    ...createBackground(input),
    convertToOutline(outline, accent),
    photo,
    ...createSeal(input, sealBox),
    ...createStack(items, { ...textZone, width: textWidth }, { alignment: 'left' }),
  ];
}

/** A large masked slot for the owner's photograph, with a heading and a seal. */
export const photoSlotLayout: Layout = {
  brandStyle: 'bar',
  requiredFields: [],
  optionalFields: ['eyebrow', 'body', 'offer', 'callToAction'],
  createLayers,
};
