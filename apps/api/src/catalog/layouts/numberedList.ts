import type { Layer } from '@toran/design';
import { placeArtwork } from '../composition/artworkLayers';
import { createBackground } from '../composition/background';
import { createCallToActionItem } from '../composition/badges';
import { createLabelLayer } from '../composition/fitText';
import { createGridItem } from '../composition/gridItems';
import type { Layout, LayoutInput } from '../composition/layout';
import {
  CONTENT_WIDTH,
  expandBox,
  getCenteredBox,
  getLeftBox,
  getSquare,
} from '../composition/page';
import { createRingedShape } from '../composition/panels';
import { createOval, createRectangle } from '../composition/shapes';
import { createStack, type StackItem } from '../composition/stack';
import { adaptToSurface, getCardColor, getPastelColors } from '../composition/surfaceColors';
import { listHeadingItems } from '../composition/textItems';

const ARRANGEMENTS = {
  '1:1': {
    headingZone: getLeftBox(460, 64, 500),
    discBox: getSquare(860, 200, 600),
    heroArea: { x: 556, y: 60, width: 490, height: 450 },
    listTop: 550,
    columnCount: 2,
  },
  '4:5': {
    headingZone: getLeftBox(450, 64, 570),
    discBox: getSquare(880, 240, 660),
    heroArea: { x: 530, y: 90, width: 524, height: 490 },
    listTop: 620,
    columnCount: 1,
  },
  '9:16': {
    headingZone: getLeftBox(450, 262, 830),
    discBox: getSquare(940, 440, 780),
    heroArea: { x: 530, y: 270, width: 530, height: 540 },
    listTop: 890,
    columnCount: 1,
  },
};

const NUMBER_WIDTH = 84;

function createCardsItem(input: LayoutInput, columnCount: number): StackItem | null {
  const color = getCardColor(input.palette);
  const cardInput = adaptToSurface(input, color);
  const { accent, accentText } = cardInput.palette;
  return createGridItem(cardInput, {
    columnCount,
    fontSize: columnCount === 1 ? 46 : 36,
    cellHeight: 120,
    insets: [NUMBER_WIDTH + 28, 20],
    decorateCell: (cell, index) => {
      const number = String(index + 1);
      const badgeSize = Math.min(NUMBER_WIDTH, cell.height - 22);
      const badgeBox = getSquare(
        cell.x + 12 + NUMBER_WIDTH / 2,
        cell.y + cell.height / 2,
        badgeSize,
      );
      const style = { id: `number-${number}`, role: 'note', fontId: 'poppins-bold' } as const;
      return [
        createRectangle(`card-${number}`, cell, color, 24),
        createRectangle(`badge-${number}`, badgeBox, accent, 16),
        createLabelLayer(
          number,
          { ...style, fontSize: badgeSize * 0.56, color: accentText },
          expandBox(badgeBox, -4),
        ),
      ];
    },
  });
}

function createLayers(input: LayoutInput): Layer[] {
  const { page } = input;
  const { headingZone, discBox, heroArea, listTop, columnCount } = ARRANGEMENTS[page.aspect];
  const heading = [
    ...listHeadingItems(input, { fontSize: 150, maxSizeRatio: 1.4 }),
    createCallToActionItem(input),
  ];
  const listZone = getCenteredBox(CONTENT_WIDTH, listTop, page.textBottom + 8);
  return [
    ...createBackground(input, listTop),
    ...createRingedShape(input, createOval, discBox, getPastelColors(input.palette)),
    placeArtwork(input, 'hero', heroArea).layer,
    ...createStack(heading, headingZone, { alignment: 'left' }),
    ...createStack([createCardsItem(input, columnCount)], listZone, { alignment: 'left' }),
  ];
}

/** A heading beside the hero, above a numbered card for each course, service or role. */
export const numberedListLayout: Layout = {
  brandStyle: 'bar',
  requiredFields: ['items'],
  optionalFields: ['eyebrow', 'body', 'callToAction'],
  createLayers,
};
