import type { Layer } from '@toran/design';
import { createArtworkLayer } from '../composition/artworkLayers';
import { createBackground, createFloor } from '../composition/background';
import { placeStandingHero } from '../composition/heroLayers';
import { requireArtwork, type Layout, type LayoutInput } from '../composition/layout';
import { CONTENT_WIDTH, expandBox, getBottom, getLeftBox, getSquare } from '../composition/page';
import { createArchShape, createRingedShape, createSparkles } from '../composition/panels';
import { createPersonNameItem } from '../composition/personItems';
import { createRuleItem } from '../composition/ruleItem';
import { createStack } from '../composition/stack';
import { getPastelColors } from '../composition/surfaceColors';
import { createBodyItem, createEyebrowItem, createHeadlineItem } from '../composition/textItems';

const ARRANGEMENTS = {
  '1:1': {
    headingZone: getLeftBox(500, 64, 300),
    nameZone: getLeftBox(450, 330, 590),
    photoBox: { x: 580, y: 220, width: 430, height: 660 },
  },
  '4:5': {
    headingZone: getLeftBox(900, 64, 360),
    nameZone: getLeftBox(410, 400, 770),
    photoBox: { x: 530, y: 420, width: 480, height: 730 },
  },
  '9:16': {
    headingZone: getLeftBox(CONTENT_WIDTH, 262, 620),
    nameZone: getLeftBox(410, 660, 1070),
    photoBox: { x: 530, y: 690, width: 480, height: 770 },
  },
};

function createLayers(input: LayoutInput): Layer[] {
  const { page, palette, fonts } = input;
  const { headingZone, nameZone, photoBox } = ARRANGEMENTS[page.aspect];
  const photo = createArtworkLayer('photo', requireArtwork(input, 'photo'), photoBox);
  const floorY = getBottom(photoBox);
  const heroTop = getBottom(nameZone) + 26;
  const heroArea = { x: 90, y: heroTop, width: 520, height: floorY + 30 - heroTop };
  const heading = [createEyebrowItem(input), createHeadlineItem(input, { fontSize: 150 })];
  const name = createPersonNameItem(input, {
    fontId: fonts.highlight,
    fontSize: 88,
    color: palette.eyebrow,
    maxLineCount: 2,
  });
  const details = [createRuleItem(input), name, createBodyItem(input, { fontSize: 34, gap: 24 })];
  return [
    ...createBackground(input, photoBox.y + photoBox.width / 2),
    ...createRingedShape(input, createArchShape, expandBox(photoBox, 10), getPastelColors(palette)),
    { ...photo, mask: 'arch' },
    createSparkles('sparkles', getSquare(1010, photoBox.y + 10, 76), palette.accent),
    ...createFloor(input, floorY),
    placeStandingHero(input, heroArea),
    ...createStack(heading, headingZone, { alignment: 'left' }),
    ...createStack(details, nameZone, { alignment: 'left', anchorY: 0.2 }),
  ];
}

/** A tall arched photo, with the name beside it and the hero at its foot. */
export const archPortraitLayout: Layout = {
  brandStyle: 'tab',
  requiredFields: ['personName'],
  optionalFields: ['eyebrow', 'body'],
  createLayers,
};
