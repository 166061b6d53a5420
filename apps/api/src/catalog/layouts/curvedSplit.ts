import type { Color, Layer } from '@toran/design';
import { createBackground } from '../composition/background';
import { createCallToActionItem, createSeal } from '../composition/badges';
import { createHeroDisc, placeHeroAboveText } from '../composition/heroLayers';
import type { Layout, LayoutInput } from '../composition/layout';
import { createCheckListItem } from '../composition/listItems';
import {
  CONTENT_WIDTH,
  getBoxBelow,
  getCenteredBox,
  getLeftBox,
  getSquare,
} from '../composition/page';
import { createCurvedPanel } from '../composition/panels';
import { createStack } from '../composition/stack';
import { adaptToSurface, getCardColor } from '../composition/surfaceColors';
import { listHeadingItems } from '../composition/textItems';

const ARRANGEMENTS = {
  '1:1': { blockHeight: 416, sealSize: 270 },
  '4:5': { blockHeight: 526, sealSize: 310 },
  '9:16': { blockHeight: 568, sealSize: 320 },
};

/** How far the ends of the curve rise above its lowest point. */
const CURVE_RISE = 130;

/** A block from a bowl-shaped curve, whose lowest point is at `curveY`, to the bottom edge. */
function createBlock(
  { page }: LayoutInput,
  id: string,
  curveY: number,
  rise: number,
  color: Color,
): Layer {
  return createCurvedPanel(id, getBoxBelow(page, curveY - rise), color, rise);
}

function createText(input: LayoutInput, top: number): Layer[] {
  const { page, copy } = input;
  const heading = listHeadingItems(input, { fontSize: 150 });
  const action = createCallToActionItem(input);
  if (copy.items.length === 0) {
    const zone = getCenteredBox(CONTENT_WIDTH, top, page.textBottom);
    return createStack([...heading, action], zone, { alignment: 'center' });
  }
  const listZone = { ...getLeftBox(430, top, page.textBottom), x: 600 };
  return [
    ...createStack(heading, getLeftBox(500, top, page.textBottom), { alignment: 'left' }),
    ...createStack([createCheckListItem(input, 40), action], listZone, { alignment: 'left' }),
  ];
}

function createLayers(input: LayoutInput): Layer[] {
  const { page, palette, copy } = input;
  const { blockHeight, sealSize } = ARRANGEMENTS[page.aspect];
  const heroTop = page.textTop - 16;
  const curveY = page.textBottom - blockHeight;
  const color = getCardColor(palette);
  const centeredArea = getCenteredBox(copy.offer ? 700 : 820, heroTop, curveY + 12);
  const heroArea = { ...centeredArea, x: centeredArea.x - (copy.offer ? 100 : 0) };
  const sealBox = getSquare(1036 - sealSize / 2, curveY + 10 - sealSize / 2, sealSize);
  return [
    ...createBackground(input, (heroTop + curveY) / 2),
    ...createHeroDisc(input, heroArea, palette.backing),
    createBlock(input, 'block-edge', curveY - 22, CURVE_RISE + 50, palette.trim),
    createBlock(input, 'block', curveY - 10, CURVE_RISE, color),
    placeHeroAboveText(input, heroArea),
    ...createSeal(input, sealBox),
    ...createText(adaptToSurface(input, color), curveY + 64),
  ];
}

/** The hero above a curved edge, and the text on a block of the opposite tone below it. */
export const curvedSplitLayout: Layout = {
  brandStyle: 'split',
  requiredFields: [],
  optionalFields: ['eyebrow', 'body', 'offer', 'items', 'callToAction'],
  createLayers,
};
