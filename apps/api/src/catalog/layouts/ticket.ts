import type { Box, Layer } from '@toran/design';
import { createBackground, createFloor } from '../composition/background';
import { listEventItems } from '../composition/eventItems';
import { createHeroDisc, placeStandingHero } from '../composition/heroLayers';
import type { Layout, LayoutInput } from '../composition/layout';
import { CONTENT_WIDTH, expandBox, getCenteredBox, getLeftBox } from '../composition/page';
import { addDropShadow, createNotchedCard } from '../composition/panels';
import { createPath, rotateLayers, convertToOutline } from '../composition/shapes';
import { createStack } from '../composition/stack';
import { adaptToSurface, getCardColor, getPastelColors } from '../composition/surfaceColors';
import { createTextItem, listHeadingItems } from '../composition/textItems';

const ARRANGEMENTS = {
  '1:1': {
    headingZone: getLeftBox(470, 64, 560),
    alignment: 'left',
    heroArea: { x: 550, y: 110, width: 490, height: 500 },
    ticketBox: getCenteredBox(CONTENT_WIDTH, 604, 834),
  },
  '4:5': {
    headingZone: getCenteredBox(CONTENT_WIDTH, 64, 370),
    alignment: 'center',
    heroArea: getCenteredBox(740, 404, 890),
    ticketBox: getCenteredBox(CONTENT_WIDTH, 874, 1104),
  },
  '9:16': {
    headingZone: getCenteredBox(CONTENT_WIDTH, 262, 610),
    alignment: 'center',
    heroArea: getCenteredBox(860, 644, 1220),
    ticketBox: getCenteredBox(CONTENT_WIDTH, 1204, 1454),
  },
} as const;

const STUB_WIDTH = 290;
const NOTCH_RADIUS = 24;
const TICKET_ROTATION = -2;

/** The perforated end of the ticket, which holds the call to action. */
function createStub(input: LayoutInput, box: Box): Layer[] {
  const { copy, fonts, palette } = input;
  const color = palette.trim;
  const textColor = adaptToSurface(input, color).palette.body;
  const label = createTextItem(copy.callToAction, {
    id: 'callToAction',
    role: 'callToAction',
    fontId: fonts.label,
    fontSize: 44,
    color: textColor,
    maxLineCount: 3,
    gap: 0,
  });
  const dashes = 'v10m0 12'.repeat(Math.floor((box.height - 2 * NOTCH_RADIUS) / 22));
  const edgeBox = { ...box, x: box.x - 2, width: 4 };
  const edge = createPath('perforation', edgeBox, `M2 ${NOTCH_RADIUS + 8}${dashes}`, color);
  const textZone = {
    ...box,
    x: box.x + 24,
    y: box.y + 40,
    width: box.width - 48,
    height: box.height - 80,
  };
  return [
    ...addDropShadow(input, createNotchedCard('stub', box, color, NOTCH_RADIUS)),
    convertToOutline(edge, palette.background[0], 5),
    ...createStack([label], textZone, { alignment: 'center' }),
  ];
}

function createTicket(input: LayoutInput, box: Box): Layer[] {
  const color = getCardColor(input.palette);
  const cardInput = adaptToSurface(input, color);
  const stubWidth = input.copy.callToAction ? STUB_WIDTH : 0;
  const cardBox = { ...box, width: box.width - stubWidth };
  const border = createNotchedCard('ticket-border', expandBox(cardBox, -14), color, NOTCH_RADIUS);
  const layers = [
    ...addDropShadow(input, createNotchedCard('ticket', cardBox, color, NOTCH_RADIUS)),
    { ...convertToOutline(border, cardInput.palette.accent, 2), opacity: 0.5 },
    ...(stubWidth ? createStub(input, { ...box, x: box.x + cardBox.width, width: stubWidth }) : []),
    ...createStack(listEventItems(cardInput, 44), expandBox(cardBox, -42), {
      alignment: stubWidth ? 'left' : 'center',
    }),
  ];
  return rotateLayers(layers, TICKET_ROTATION, box);
}

function createLayers(input: LayoutInput): Layer[] {
  const { headingZone, alignment, heroArea, ticketBox } = ARRANGEMENTS[input.page.aspect];
  return [
    ...createBackground(input, heroArea.y + heroArea.height / 2),
    ...createHeroDisc(input, heroArea, getPastelColors(input.palette)),
    ...createFloor(input, ticketBox.y + ticketBox.height + 40),
    placeStandingHero(input, heroArea),
    ...createTicket(input, ticketBox),
    ...createStack(listHeadingItems(input, { fontSize: 150 }), headingZone, { alignment }),
  ];
}

/** A hero that stands on a tilted ticket, which holds the date and the venue. */
export const ticketLayout: Layout = {
  brandStyle: 'card',
  requiredFields: ['date', 'venue'],
  optionalFields: ['eyebrow', 'callToAction'],
  createLayers,
};
