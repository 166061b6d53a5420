import type { Layer } from '@toran/design';
import {
  BOTTOM_CENTER,
  createBackground,
  placeArtwork,
  placeFlanks,
  placeHeader,
  placeOptional,
} from '../composition/artworkLayers';
import { createRibbon } from '../composition/badges';
import type { Layout, LayoutInput } from '../composition/layout';
import { getBottom, getCenteredBox, getSquare } from '../composition/page';
import { createRectangle } from '../composition/shapes';
import { createStack } from '../composition/stack';
import { createBodyItem, createHeadlineItem, listOfferItems } from '../composition/textItems';

const ARRANGEMENTS = {
  '1:1': { frameTop: 44, frameWidth: 690, flankWidth: 270, heroSize: 120 },
  '4:5': { frameTop: 150, frameWidth: 748, flankWidth: 370, heroSize: 170 },
  '9:16': { frameTop: 330, frameWidth: 800, flankWidth: 380, heroSize: 190 },
};

function createLayers(input: LayoutInput): Layer[] {
  const { page, copy, fonts, palette, framePalette } = input;
  const { frameTop, frameWidth, flankWidth, heroSize } = ARRANGEMENTS[page.aspect];
  const frameArea = getCenteredBox(frameWidth, frameTop, page.height);
  const frame = placeArtwork(input, 'frame', frameArea, { x: 0.5, y: 0 });
  const frameInput = {
    copy,
    palette: framePalette,
    fonts: { ...fonts, headline: fonts.highlight, figure: 'anton' as const },
  };
  const frameItems = [
    createHeadlineItem(frameInput, { fontSize: 100, maxWidth: frameWidth * 0.76 }),
    ...listOfferItems(frameInput, { fontSize: 230, labelSize: 54, gap: 28 }),
  ];
  const ribbon = { width: frameWidth - 20, top: getBottom(frame.subjectBox) - 40 };
  const propBottom = page.groundY - 24;
  const heroArea = getSquare(page.width / 2, propBottom - heroSize / 2, heroSize);
  const bodyWidth = page.width - 2 * flankWidth * 0.7 - 48;
  const bodyBottom = Math.min(heroArea.y - 12, page.textBottom);
  const bodyZone = getCenteredBox(bodyWidth, ribbon.top + 120, bodyBottom);
  const floorTop = page.groundY - 90;
  const floor = { x: 0, y: floorTop, width: page.width, height: page.height - floorTop };
  return [
    ...createBackground(input, frame.subjectBox.y + frame.subjectBox.height / 2),
    { ...createRectangle('floor', floor, palette.depth), opacity: 0.75 },
    ...placeHeader(input),
    frame.layer,
    ...placeFlanks(input, { x: 0, y: 0, width: flankWidth, height: propBottom }),
    ...placeOptional(input, 'hero', heroArea, BOTTOM_CENTER),
    ...createStack(frameItems, frame.textZone, { alignment: 'center' }),
    ...(copy.subheadline ? createRibbon(input, copy.subheadline, ribbon) : []),
    ...createStack([createBodyItem(input, { fontSize: 34 })], bodyZone, { alignment: 'center' }),
  ];
}

/** A large discount on a plaque, above a ribbon and a row of props. */
export const plaqueLayout: Layout = {
  brandStyle: 'tab',
  requiredFields: ['offer'],
  optionalFields: ['subheadline', 'body'],
  createLayers,
};
