import type { Box, Layer } from '@toran/design';
import { createBackground } from '../composition/background';
import { createCallToActionItem } from '../composition/badges';
import { listEventItems } from '../composition/eventItems';
import { getHeroHeight, placeHeroAboveText } from '../composition/heroLayers';
import type { Layout, LayoutInput } from '../composition/layout';
import { expandBox, getBottom, getBoxBelow, getCenteredBox } from '../composition/page';
import { addDropShadow, createArchShape, createNotchedCard } from '../composition/panels';
import { createRuleItem } from '../composition/ruleItem';
import {
  createGradientFill,
  createPath,
  createRectangle,
  convertToOutline,
} from '../composition/shapes';
import { createStack } from '../composition/stack';
import {
  adaptToSurface,
  getPastelColors,
  mixColors,
  PAPER_COLOR,
} from '../composition/surfaceColors';
import { createBodyItem, createEyebrowItem, createHeadlineItem } from '../composition/textItems';

const ARRANGEMENTS = {
  '1:1': {
    cardBox: getCenteredBox(968, 50, 960),
    archBounds: { x: 114, y: 130, width: 380, height: 490 },
    heroArea: { x: 84, y: 170, width: 440, height: 460 },
    textZone: { x: 536, y: 110, width: 444, height: 640 },
    envelopeTop: 740,
  },
  '4:5': {
    cardBox: getCenteredBox(880, 50, 1230),
    archBounds: getCenteredBox(600, 100, 510),
    heroArea: getCenteredBox(700, 92, 524),
    textZone: getCenteredBox(760, 560, 1040),
    envelopeTop: 990,
  },
  '9:16': {
    cardBox: getCenteredBox(900, 150, 1600),
    archBounds: getCenteredBox(700, 220, 740),
    heroArea: getCenteredBox(740, 240, 756),
    textZone: getCenteredBox(760, 800, 1380),
    envelopeTop: 1340,
  },
};

const OPENING_DEPTH = 150;
const ARCH_HEADROOM = 70;

function createCard(input: LayoutInput, box: Box): Layer[] {
  const border = createNotchedCard('card-border', expandBox(box, -24), PAPER_COLOR, 30);
  return [
    ...addDropShadow(input, createRectangle('card', box, PAPER_COLOR, 14)),
    convertToOutline(border, input.palette.trim),
  ];
}

/** The front of an open envelope, from `top` to the bottom edge. */
function createEnvelope({ page, palette }: LayoutInput, top: number): Layer[] {
  const { width } = page;
  const box = getBoxBelow(page, top);
  const opening = `M0 0L${width / 2} ${OPENING_DEPTH}L${width} 0`;
  const colors = [mixColors(palette.depth, palette.background[1], 0.1), palette.depth];
  const front = createPath('envelope', box, `${opening}V${box.height}H0Z`, palette.depth);
  return [
    { ...front, fill: createGradientFill(colors) },
    convertToOutline(createPath('envelope-edge', box, opening, palette.accent), palette.trim, 8),
  ];
}

function createLayers(input: LayoutInput): Layer[] {
  const { cardBox, archBounds, heroArea, textZone, envelopeTop } = ARRANGEMENTS[input.page.aspect];
  const cardInput = adaptToSurface(input, PAPER_COLOR);
  const archHeight = Math.min(archBounds.height, getHeroHeight(input, heroArea) + ARCH_HEADROOM);
  const archBox = { ...archBounds, y: getBottom(archBounds) - archHeight, height: archHeight };
  const arch = createArchShape('backing', archBox, PAPER_COLOR);
  const items = [
    createEyebrowItem(cardInput),
    createHeadlineItem(cardInput, { fontSize: 112 }),
    createRuleItem(cardInput),
    createBodyItem(cardInput),
    ...listEventItems(cardInput, 40),
    createCallToActionItem(cardInput),
  ];
  return [
    ...createBackground(input),
    ...createCard(input, cardBox),
    { ...arch, fill: createGradientFill(getPastelColors(input.palette)) },
    placeHeroAboveText(input, heroArea),
    ...createEnvelope(input, envelopeTop),
    ...createStack(items, textZone, { alignment: 'center' }),
  ];
}

/** A bordered card in an open envelope, for an event or an announcement. */
export const invitationLayout: Layout = {
  brandStyle: 'crest',
  requiredFields: ['callToAction'],
  optionalFields: ['eyebrow', 'body', 'date', 'venue'],
  createLayers,
};
