import type { Layer } from '@toran/design';
import {
  BOTTOM_CENTER,
  createBackground,
  createFloor,
  placeArtwork,
  placeHeader,
  placeOptional,
} from '../composition/artworkLayers';
import { createCallToActionItem, createPillItem } from '../composition/badges';
import type { Layout, LayoutInput } from '../composition/layout';
import { createCheckListItem } from '../composition/listItems';
import { getLeftBox, getSquare, MARGIN } from '../composition/page';
import { createStack } from '../composition/stack';
import { createBodyItem, createHeadlineItem } from '../composition/textItems';

const ARRANGEMENTS = {
  '1:1': { discSize: 560, headingHeight: 304, headingWidth: 680, headlineSize: 150 },
  '4:5': { discSize: 680, headingHeight: 424, headingWidth: 900, headlineSize: 190 },
  '9:16': { discSize: 720, headingHeight: 528, headingWidth: 952, headlineSize: 220 },
};

function createLayers(input: LayoutInput): Layer[] {
  const { page, copy } = input;
  const { discSize, headingHeight, headingWidth, headlineSize } = ARRANGEMENTS[page.aspect];
  const headingBottom = page.textTop + headingHeight;
  const centerX = page.width - discSize * 0.3;
  const disc = getSquare(centerX, page.groundY - discSize * 0.46, discSize);
  const heroSize = discSize * 0.78;
  const heroArea = getSquare(centerX - discSize * 0.12, page.groundY + 6 - heroSize / 2, heroSize);
  const heading = [
    createPillItem(input, copy.eyebrow, { role: 'eyebrow' }),
    createHeadlineItem(input, { fontSize: headlineSize, gap: 30 }),
  ];
  const details = [
    createBodyItem(input),
    createCheckListItem(input, 42),
    createCallToActionItem(input),
  ];
  const headingZone = getLeftBox(headingWidth, page.textTop, headingBottom);
  const detailWidth = heroArea.x - MARGIN - 20;
  const detailZone = getLeftBox(detailWidth, headingBottom + 36, page.textBottom);
  return [
    ...createBackground(input),
    ...placeHeader(input),
    ...placeOptional(input, 'halo', disc),
    ...createFloor(input, page.groundY - 24),
    placeArtwork(input, 'hero', heroArea, BOTTOM_CENTER).layer,
    ...createStack(heading, headingZone, { alignment: 'left', anchorY: 0.7 }),
    ...createStack(details, detailZone, { alignment: 'left', anchorY: 0.2 }),
  ];
}

/** A wide heading, then a check list beside a hero on a disc. */
export const spotlightLayout: Layout = {
  brandStyle: 'split',
  requiredFields: [],
  optionalFields: ['eyebrow', 'body', 'items', 'callToAction'],
  createLayers,
};
