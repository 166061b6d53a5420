import type { Layer } from '@toran/design';
import { placeArtwork } from '../composition/artworkLayers';
import { createBackground, createFloor } from '../composition/background';
import { createCallToActionItem } from '../composition/badges';
import type { Layout, LayoutInput } from '../composition/layout';
import { createCheckListItem } from '../composition/listItems';
import { createNiche } from '../composition/niche';
import { CONTENT_WIDTH, getLeftBox, MARGIN } from '../composition/page';
import { createStack } from '../composition/stack';
import {
  createBodyItem,
  createEyebrowItem,
  createHeadlineItem,
  listOfferItems,
} from '../composition/textItems';

const ARRANGEMENTS = {
  '1:1': { heroWidth: 500, heroTop: 90, headingHeight: 0 },
  '4:5': { heroWidth: 540, heroTop: 170, headingHeight: 0 },
  '9:16': { heroWidth: 540, heroTop: 700, headingHeight: 420 },
};

/** A niche is wider and lower than a set's own hero. */
const NICHE_ARRANGEMENTS = {
  '1:1': { heroWidth: 530, heroTop: 120, headingHeight: 0 },
  '4:5': { heroWidth: 610, heroTop: 490, headingHeight: 380 },
  '9:16': { heroWidth: 610, heroTop: 740, headingHeight: 430 },
};

function createLayers(input: LayoutInput): Layer[] {
  const { page, options } = input;
  const arrangements = options.backingShape ? NICHE_ARRANGEMENTS : ARRANGEMENTS;
  const { heroWidth, heroTop, headingHeight } = arrangements[page.aspect];
  const heroX = page.width - 16 - heroWidth;
  const heroArea = { x: heroX, y: heroTop, width: heroWidth, height: page.groundY - heroTop };
  const hero = options.backingShape
    ? createNiche(input, heroArea)
    : [placeArtwork(input, 'hero', heroArea, { x: 1, y: 1 }).layer];
  const heading = [createEyebrowItem(input), createHeadlineItem(input, { fontSize: 180 })];
  const details = [
    createBodyItem(input, { fontSize: 40, maxLineCount: 4 }),
    createCheckListItem(input, 40),
    ...listOfferItems(input, { fontSize: 150, labelSize: 38 }),
    createCallToActionItem(input),
  ];
  // Where the hero starts lower, the heading spans the canvas above it.
  const headingBottom = page.textTop + headingHeight;
  const headingZone = getLeftBox(CONTENT_WIDTH, page.textTop, headingBottom);
  const columnZone = getLeftBox(heroX - MARGIN - 12, headingBottom + 12, page.textBottom);
  const alignment = 'left';
  const text =
    headingHeight > 0
      ? [
          ...createStack(heading, headingZone, { alignment }),
          ...createStack(details, columnZone, { alignment, anchorY: 0.45 }),
        ]
      : createStack([...heading, ...details], columnZone, { alignment, anchorY: 0.6 });
  return [...createBackground(input), ...hero, ...createFloor(input, page.groundY), ...text];
}

/** A column of services and an offer beside a tall hero, or beside any hero in a niche. */
export const splitLayout: Layout = {
  brandStyle: 'bar',
  requiredFields: [],
  optionalFields: ['eyebrow', 'body', 'items', 'offer', 'callToAction'],
  createLayers,
};
