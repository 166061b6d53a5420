import type { Layer } from '@toran/design';
import { createBackground, placeArtwork, placeOptional } from '../composition/artworkLayers';
import { createSeal } from '../composition/badges';
import type { Layout, LayoutInput } from '../composition/layout';
import { createChipRow } from '../composition/listItems';
import { CONTENT_WIDTH, getLeftBox, getSquare } from '../composition/page';
import { createStack } from '../composition/stack';
import { createHeadlineItem, listOfferItems } from '../composition/textItems';

const ARRANGEMENTS = {
  '1:1': { headingWidth: 640, headingHeight: 274, sweepOffset: 134, heroHeight: 440, heroX: 540 },
  '4:5': { headingWidth: 952, headingHeight: 324, sweepOffset: 264, heroHeight: 560, heroX: 420 },
  '9:16': { headingWidth: 952, headingHeight: 428, sweepOffset: 378, heroHeight: 600, heroX: 450 },
};

const SWEEP_HEIGHT = 770;
const CHIP_HEIGHT = 62;

function createLayers(input: LayoutInput): Layer[] {
  const { page } = input;
  const { headingWidth, headingHeight, sweepOffset, heroHeight, heroX } = ARRANGEMENTS[page.aspect];
  const sweepTop = page.textTop + sweepOffset;
  const headingBottom = page.textTop + headingHeight;
  const sweepArea = { x: 0, y: sweepTop, width: page.width, height: SWEEP_HEIGHT };
  const heroArea = { x: heroX - 400, y: headingBottom + 24, width: 800, height: heroHeight };
  const headingZone = getLeftBox(headingWidth, page.textTop, headingBottom);
  const heading = [createHeadlineItem(input, { fontSize: 210, maxSizeRatio: 1.15 })];
  const chipTop = page.textBottom - CHIP_HEIGHT;
  const offerTop = sweepTop + 520;
  const offerZone = { x: 676, y: offerTop, width: 340, height: chipTop - 24 - offerTop };
  const offerItems = listOfferItems(input, { fontSize: 140 });
  // A square has no room below the sweep: its offer goes on a seal, and its items are left out.
  const details =
    page.aspect === '1:1'
      ? createSeal(input, getSquare(890, sweepTop, 290))
      : [
          ...createStack(offerItems, offerZone, { alignment: 'right', anchorY: 1 }),
          ...createChipRow(input, getLeftBox(CONTENT_WIDTH, chipTop, page.textBottom)),
        ];
  return [
    ...createBackground(input),
    ...placeOptional(input, 'halo', sweepArea),
    placeArtwork(input, 'hero', heroArea).layer,
    ...createStack(heading, headingZone, { alignment: 'left' }),
    ...details,
  ];
}

/** A stacked headline above one object on a diagonal sweep. */
export const diagonalLayout: Layout = {
  brandStyle: 'split',
  requiredFields: [],
  optionalFields: ['offer'],
  createLayers,
};
