import type { Layer } from '@toran/design';
import { createBackground, createFloor } from '../composition/background';
import { createHeroDisc, placeStandingHero } from '../composition/heroLayers';
import type { Layout, LayoutInput } from '../composition/layout';
import {
  CONTENT_WIDTH,
  expandBox,
  getBottom,
  getCenteredBox,
  getSquare,
} from '../composition/page';
import { addDropShadow } from '../composition/panels';
import { createQuoteItem, createQuoteLabelItem, createQuoteMark } from '../composition/quoteItems';
import { createOval, createPath, createRectangle } from '../composition/shapes';
import { createStack } from '../composition/stack';
import { adaptToSurface, getCardColor } from '../composition/surfaceColors';

const ARRANGEMENTS = {
  '1:1': { bubbleBox: getCenteredBox(CONTENT_WIDTH, 90, 510) },
  '4:5': { bubbleBox: getCenteredBox(CONTENT_WIDTH, 100, 630) },
  '9:16': { bubbleBox: getCenteredBox(CONTENT_WIDTH, 230, 860) },
};

function createLayers(input: LayoutInput): Layer[] {
  const { page, palette } = input;
  const { bubbleBox } = ARRANGEMENTS[page.aspect];
  const color = getCardColor(palette);
  const bubbleInput = adaptToSurface(input, color);
  const bubbleBottom = getBottom(bubbleBox);
  const tailBox = { x: 150, y: bubbleBottom - 56, width: 120, height: 140 };
  const tail = { ...createPath('bubble-tail', tailBox, 'M0 0H120L60 140Z', color), rotation: -28 };
  const badgeBox = getSquare(170, bubbleBox.y, 124);
  const heroArea = { ...getCenteredBox(740, bubbleBottom + 24, page.groundY - 16), x: 240 };
  const textZone = expandBox(bubbleBox, -62);
  const items = [createQuoteItem(bubbleInput, textZone), createQuoteLabelItem(bubbleInput)];
  return [
    ...createBackground(input, heroArea.y + heroArea.height / 2),
    ...createHeroDisc(input, heroArea, palette.backing),
    ...createFloor(input, page.groundY - 56),
    placeStandingHero(input, heroArea),
    ...addDropShadow(input, createRectangle('bubble', bubbleBox, color, 56)),
    tail,
    { ...createOval('badge', badgeBox, palette.accent), stroke: { color, width: 8 } },
    createQuoteMark(expandBox(badgeBox, -31), palette.accentText),
    ...createStack(items, { ...textZone, y: textZone.y + 12 }, { alignment: 'center' }),
  ];
}

/** A quote in a speech bubble above the hero. */
export const quoteBubbleLayout: Layout = {
  brandStyle: 'card',
  requiredFields: ['quote'],
  optionalFields: [],
  createLayers,
};
