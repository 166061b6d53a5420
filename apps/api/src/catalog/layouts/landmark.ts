import type { Layer } from '@toran/design';
import {
  createBackground,
  getSubjectBox,
  placeArtwork,
  placeOnGround,
} from '../composition/artworkLayers';
import { requireArtwork, type Layout, type LayoutInput } from '../composition/layout';
import { createChipRow } from '../composition/listItems';
import { CONTENT_WIDTH, getLeftBox } from '../composition/page';
import { createStack } from '../composition/stack';
import { listHeadingItems, listOfferItems } from '../composition/textItems';

const ARRANGEMENTS = {
  '1:1': { heroScale: 0.8, heroCenterX: 850, sweepDrop: 130, skyClearance: 400, hasItems: false },
  '4:5': { heroScale: 1, heroCenterX: 810, sweepDrop: -70, skyClearance: 490, hasItems: true },
  '9:16': { heroScale: 1.1, heroCenterX: 830, sweepDrop: -70, skyClearance: 520, hasItems: true },
};

const CHIP_HEIGHT = 62;
/** The hero's base lies this far behind the ground line. */
const HERO_SETBACK = 40;

function createLayers(input: LayoutInput): Layer[] {
  const { page, copy } = input;
  const { heroScale, heroCenterX, sweepDrop, skyClearance, hasItems } = ARRANGEMENTS[page.aspect];
  const hasChips = hasItems && copy.items.length > 0;
  const chipBox = getLeftBox(CONTENT_WIDTH, page.textBottom - CHIP_HEIGHT, page.textBottom);
  const groundY = hasChips ? chipBox.y - 10 : page.groundY;
  const subject = getSubjectBox(requireArtwork(input, 'hero'));
  const [width, height] = [subject.width * heroScale, subject.height * heroScale];
  const heroArea = {
    x: heroCenterX - width / 2,
    y: groundY - HERO_SETBACK - height,
    width,
    height,
  };
  const items = [
    ...listHeadingItems(input, { fontSize: 136 }),
    ...listOfferItems(input, { fontSize: 84, labelSize: 30, gap: 30 }),
  ];
  const textZone = getLeftBox(580, page.textTop + 8, groundY - skyClearance);
  return [
    ...createBackground(input),
    ...placeOnGround(input, 'halo', groundY + sweepDrop),
    ...placeOnGround(input, 'ground', groundY),
    placeArtwork(input, 'hero', heroArea).layer,
    ...placeOnGround(input, 'foreground', groundY),
    ...createStack(items, textZone, { alignment: 'left', anchorY: 0.3 }),
    ...(hasChips ? createChipRow(input, chipBox) : []),
  ];
}

/** A heading in the sky beside a building. */
export const landmarkLayout: Layout = {
  brandStyle: 'split',
  requiredFields: [],
  optionalFields: ['eyebrow', 'body', 'offer'],
  createLayers,
};
