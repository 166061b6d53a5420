import type { Layer } from '@toran/design';
import { createBackground, createFloor, placeArtwork } from '../composition/artworkLayers';
import { createCallToActionItem } from '../composition/badges';
import type { Layout, LayoutInput } from '../composition/layout';
import { createCheckListItem } from '../composition/listItems';
import { CONTENT_WIDTH, getLeftBox, MARGIN } from '../composition/page';
import { createStack } from '../composition/stack';
import { createEyebrowItem, createHeadlineItem, listOfferItems } from '../composition/textItems';

const ARRANGEMENTS = {
  '1:1': { heroWidth: 480, heroTop: 50, headingHeight: 0 },
  '4:5': { heroWidth: 540, heroTop: 130, headingHeight: 0 },
  '9:16': { heroWidth: 520, heroTop: 580, headingHeight: 340 },
};

function createLayers(input: LayoutInput): Layer[] {
  const { page } = input;
  const { heroWidth, heroTop, headingHeight } = ARRANGEMENTS[page.aspect];
  const heroX = page.width - 16 - heroWidth;
  const heroArea = { x: heroX, y: heroTop, width: heroWidth, height: page.groundY - heroTop };
  const hero = placeArtwork(input, 'hero', heroArea, { x: 1, y: 1 });
  const columnWidth = hero.subjectBox.x - MARGIN - 16;
  const heading = [createEyebrowItem(input), createHeadlineItem(input, { fontSize: 160 })];
  const details = [
    createCheckListItem(input, 36),
    ...listOfferItems(input, { fontSize: 130, labelSize: 32 }),
    createCallToActionItem(input),
  ];
  // Where the hero starts lower, the heading spans the canvas above it.
  const headingBottom = page.textTop + headingHeight;
  const headingZone = getLeftBox(CONTENT_WIDTH, page.textTop, headingBottom);
  const columnZone = getLeftBox(columnWidth, headingBottom + 12, page.textBottom);
  const options = { alignment: 'left' } as const;
  const text =
    headingHeight > 0
      ? [
          ...createStack(heading, headingZone, options),
          ...createStack(details, columnZone, options),
        ]
      : createStack([...heading, ...details], columnZone, { ...options, anchorY: 0.7 });
  return [...createBackground(input), hero.layer, ...createFloor(input, page.groundY), ...text];
}

/** A column of services and an offer beside a tall hero. */
export const splitLayout: Layout = {
  brandStyle: 'bar',
  requiredFields: [],
  optionalFields: ['eyebrow', 'items', 'offer', 'callToAction'],
  createLayers,
};
