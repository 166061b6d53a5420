import type { Layer } from '@toran/design';
import { createBackground, createFloor } from '../composition/background';
import { placeStandingHero } from '../composition/heroLayers';
import type { Layout, LayoutInput } from '../composition/layout';
import { getBottom, getLeftBox, getSquare, MARGIN } from '../composition/page';
import { createRingedShape } from '../composition/panels';
import {
  createQuoteItem,
  createQuoteLabelItem,
  createQuoteMarkItem,
} from '../composition/quoteItems';
import { createRuleItem } from '../composition/ruleItem';
import { createOval } from '../composition/shapes';
import { createStack } from '../composition/stack';
import { getPastelColors } from '../composition/surfaceColors';

const ARRANGEMENTS = {
  '1:1': { quoteBottom: 510, discSize: 620, markWidth: 72 },
  '4:5': { quoteBottom: 620, discSize: 720, markWidth: 104 },
  '9:16': { quoteBottom: 860, discSize: 760, markWidth: 130 },
};

function createLayers(input: LayoutInput): Layer[] {
  const { page } = input;
  const { quoteBottom, discSize, markWidth } = ARRANGEMENTS[page.aspect];
  const quoteZone = getLeftBox(920, page.textTop, quoteBottom);
  const discTop = getBottom(quoteZone) + 52;
  const discBox = getSquare(790, discTop + discSize / 2, discSize);
  const heroArea = { x: 450, y: discTop + 20, width: 600, height: page.groundY - discTop - 36 };
  const labelZone = getLeftBox(discBox.x - MARGIN - 44, discTop + 10, discTop + 220);
  const quoteItems = [createQuoteMarkItem(input, markWidth), createQuoteItem(input, quoteZone)];
  return [
    ...createBackground(input, discTop + discSize / 2),
    ...createRingedShape(input, createOval, discBox, getPastelColors(input.palette)),
    ...createFloor(input, page.groundY - 56),
    placeStandingHero(input, heroArea),
    ...createStack(quoteItems, quoteZone, { alignment: 'left', anchorY: 1 }),
    ...createStack([createRuleItem(input), createQuoteLabelItem(input)], labelZone, {
      alignment: 'left',
      anchorY: 0,
    }),
  ];
}

/** A large left-aligned quote, with the hero on a disc that leaves the page. */
export const quoteStatementLayout: Layout = {
  brandStyle: 'bar',
  requiredFields: ['quote'],
  optionalFields: [],
  createLayers,
};
