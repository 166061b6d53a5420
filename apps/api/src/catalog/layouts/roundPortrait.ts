import type { Box, Layer } from '@toran/design';
import { createArtworkLayer } from '../composition/artworkLayers';
import { createBackground, createFloor } from '../composition/background';
import { placeStandingHero } from '../composition/heroLayers';
import { requireArtwork, type Layout, type LayoutInput } from '../composition/layout';
import {
  CONTENT_WIDTH,
  expandBox,
  getBottom,
  getCenteredBox,
  getSquare,
} from '../composition/page';
import { addDropShadow, createNotchedCard, createSparkles } from '../composition/panels';
import { createPersonNameItem } from '../composition/personItems';
import { createOval, createPath, formatPolarPoint } from '../composition/shapes';
import { createStack } from '../composition/stack';
import { adaptToSurface, PAPER_COLOR } from '../composition/surfaceColors';
import { createBodyItem, createEyebrowItem, createHeadlineItem } from '../composition/textItems';

const ARRANGEMENTS = {
  '1:1': { headingBottom: 290, photoBox: getSquare(380, 540, 390), heroWidth: 370, nameTop: 680 },
  '4:5': { headingBottom: 340, photoBox: getSquare(390, 680, 560), heroWidth: 420, nameTop: 920 },
  '9:16': { headingBottom: 570, photoBox: getSquare(410, 930, 600), heroWidth: 430, nameTop: 1190 },
};

const NAME_HEIGHT = 104;
const SCALLOP_COUNT = 32;

function createRosette({ palette }: LayoutInput, box: Box): Layer {
  const radius = box.width / 2;
  const center = { x: radius, y: radius };
  const scallops = Array.from({ length: SCALLOP_COUNT }, (_, index) => {
    const tip = formatPolarPoint(center, radius * 1.04, (index + 0.5) / SCALLOP_COUNT);
    return `Q${tip} ${formatPolarPoint(center, radius * 0.95, (index + 1) / SCALLOP_COUNT)}`;
  });
  const data = `M${formatPolarPoint(center, radius * 0.95, 0)}${scallops.join('')}Z`;
  return createPath('rosette', box, data, palette.accent);
}

function createNamePlate(input: LayoutInput, box: Box): Layer[] {
  const name = createPersonNameItem(input, {
    fontId: input.fonts.headline,
    fontSize: 72,
    color: adaptToSurface(input, PAPER_COLOR).palette.headline,
  });
  const textZone = { ...expandBox(box, -14), x: box.x + 40, width: box.width - 80 };
  return [
    ...addDropShadow(input, createNotchedCard('name-plate', box, PAPER_COLOR, 18)),
    ...createStack([name], textZone, { alignment: 'center' }),
  ];
}

function createLayers(input: LayoutInput): Layer[] {
  const { page, palette } = input;
  const { headingBottom, photoBox, heroWidth, nameTop } = ARRANGEMENTS[page.aspect];
  const photo = createArtworkLayer('photo', requireArtwork(input, 'photo'), photoBox);
  const heroX = photoBox.x + photoBox.width * 0.86;
  const heroArea = { x: heroX, y: nameTop + 10 - heroWidth, width: heroWidth, height: heroWidth };
  const nameBox = getCenteredBox(900, nameTop, nameTop + NAME_HEIGHT);
  const heading = [createEyebrowItem(input), createHeadlineItem(input, { fontSize: 130, gap: 20 })];
  const bodyZone = getCenteredBox(CONTENT_WIDTH, getBottom(nameBox) + 22, page.textBottom);
  return [
    ...createBackground(input, photoBox.y + photoBox.height / 2),
    createRosette(input, expandBox(photoBox, 38)),
    createOval('photo-border', expandBox(photoBox, 10), PAPER_COLOR),
    { ...photo, mask: 'circle' },
    ...createFloor(input, nameTop + NAME_HEIGHT / 2),
    createSparkles('sparkles', getSquare(heroX + 170, photoBox.y + 40, 84), palette.accent),
    placeStandingHero(input, heroArea),
    ...createNamePlate(input, nameBox),
    ...createStack(heading, getCenteredBox(CONTENT_WIDTH, page.textTop, headingBottom), {
      alignment: 'center',
    }),
    ...createStack([createBodyItem(adaptToSurface(input, palette.depth))], bodyZone, {
      alignment: 'center',
    }),
  ];
}

/** A round photo in a rosette, beside the hero and above a name plate. */
export const roundPortraitLayout: Layout = {
  brandStyle: 'bar',
  requiredFields: ['personName'],
  optionalFields: ['eyebrow', 'body'],
  createLayers,
};
