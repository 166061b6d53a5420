import type { Layer } from '@toran/design';
import { getSubjectBox, placeArtwork, placeOnGround } from '../composition/artworkLayers';
import { createBackground } from '../composition/background';
import { requireArtwork, type Layout, type LayoutInput } from '../composition/layout';
import { CHIP_HEIGHT, createChipListItem } from '../composition/listItems';
import { CONTENT_WIDTH, getLeftBox } from '../composition/page';
import { createStack } from '../composition/stack';
import { listHeadingItems, listOfferItems } from '../composition/textItems';

const ARRANGEMENTS = {
  '1:1': { heroScale: 0.8, sweepDrop: 130, skyClearance: 400, chipRise: 0 },
  '4:5': { heroScale: 1, sweepDrop: -70, skyClearance: 490, chipRise: 110 },
  '9:16': { heroScale: 1.1, sweepDrop: -70, skyClearance: 520, chipRise: 160 },
};

/** The hero's base lies this far behind the ground line. */
const HERO_SETBACK = 30;
/** A tower rises beside the text and may leave the canvas; any other hero stays below the text. */
const TOWER_CENTER_X = 830;

function placeHero(input: LayoutInput, baseY: number, textBottom: number): Layer {
  const { page, artwork } = input;
  if (!artwork.foreground) {
    const y = textBottom + 16;
    return placeArtwork(
      input,
      'hero',
      { x: 380, y, width: 660, height: baseY - y },
      { x: 0.9, y: 1 },
    ).layer;
  }
  const { heroScale } = ARRANGEMENTS[page.aspect];
  const subject = getSubjectBox(requireArtwork(input, 'hero'));
  const [width, height] = [subject.width * heroScale, subject.height * heroScale];
  return placeArtwork(input, 'hero', {
    x: TOWER_CENTER_X - width / 2,
    y: baseY - height,
    width,
    height,
  }).layer;
}

function createLayers(input: LayoutInput): Layer[] {
  const { page, copy } = input;
  const { sweepDrop, skyClearance, chipRise } = ARRANGEMENTS[page.aspect];
  const groundY = page.groundY - (copy.items.length > 0 ? chipRise : 0);
  const items = [
    ...listHeadingItems(input, { fontSize: 136 }),
    ...listOfferItems(input, { fontSize: 104, labelSize: 30, gap: 30 }),
  ];
  const textBottom = groundY - skyClearance;
  const textZone = getLeftBox(580, page.textTop + 8, textBottom);
  const chipZone = getLeftBox(CONTENT_WIDTH, page.textBottom - CHIP_HEIGHT, page.textBottom);
  return [
    ...createBackground(input),
    ...placeOnGround(input, 'halo', groundY + sweepDrop),
    ...placeOnGround(input, 'ground', groundY),
    placeHero(input, groundY - HERO_SETBACK, textBottom),
    ...placeOnGround(input, 'foreground', groundY),
    ...createStack(items, textZone, { alignment: 'left', anchorY: 0.3 }),
    ...createStack([createChipListItem(input)], chipZone, { alignment: 'left', anchorY: 1 }),
  ];
}

/** A heading in the sky beside a building. */
export const landmarkLayout: Layout = {
  brandStyle: 'split',
  requiredFields: [],
  optionalFields: ['eyebrow', 'body', 'offer', 'items'],
  createLayers,
};
