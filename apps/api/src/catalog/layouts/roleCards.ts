import type { Box, Layer } from '@toran/design';
import { BOTTOM_CENTER, createBackground, placeArtwork } from '../composition/artworkLayers';
import { createFittedLayer, fitText, type TextStyle } from '../composition/fitText';
import type { Layout, LayoutInput } from '../composition/layout';
import { createListItem } from '../composition/listItems';
import { getLeftBox } from '../composition/page';
import { createRectangle, rotateLayers } from '../composition/shapes';
import { createStack, type StackItem } from '../composition/stack';
import { createBodyItem, createHeadlineItem } from '../composition/textItems';

const ARRANGEMENTS = {
  '1:1': { headingWidth: 560, headingBottom: 380, heroTop: 90, headlineSize: 150 },
  '4:5': { headingWidth: 580, headingBottom: 500, heroTop: 300, headlineSize: 190 },
  '9:16': { headingWidth: 952, headingBottom: 680, heroTop: 720, headlineSize: 220 },
};

const COLUMN_WIDTH = 540;
const CARD_COLOR = '#FFFBEE';
const SHADOW_OFFSET = 10;
const STICKER_PADDING = 32;
const STICKER_ROTATION = -3;

function createCard({ palette }: LayoutInput, id: string, box: Box): Layer[] {
  const shadowBox = { ...box, x: box.x + SHADOW_OFFSET / 2, y: box.y + SHADOW_OFFSET };
  return [
    createRectangle(`${id}-shadow`, shadowBox, palette.depth, 20),
    { ...createRectangle(id, box, CARD_COLOR, 20), stroke: { color: palette.depth, width: 5 } },
  ];
}

function createStickerItem(input: LayoutInput, text: string, fontSize: number): StackItem {
  const { fonts, palette } = input;
  return {
    gap: 28,
    createBlock: (column, scale) => {
      const style: TextStyle = {
        id: 'headline-sticker',
        role: 'headline',
        fontId: fonts.highlight,
        fontSize: fontSize * scale,
        color: palette.highlight,
      };
      const fitted = fitText(text, style, column.width - 2 * STICKER_PADDING);
      const width = fitted.width + 2 * STICKER_PADDING;
      const height = fitted.glyphBox.height + 1.6 * STICKER_PADDING;
      const box = { x: column.x, y: 0, width, height };
      const textBox = {
        ...box,
        y: 0.8 * STICKER_PADDING - fitted.glyphBox.y,
        height: fitted.height,
      };
      const label = createFittedLayer(fitted, style, textBox, 'center');
      const layers = [...createCard(input, 'sticker', box), label];
      return {
        height: height + SHADOW_OFFSET,
        layers: rotateLayers(layers, STICKER_ROTATION, box),
      };
    },
  };
}

function createLayers(input: LayoutInput): Layer[] {
  const { page, copy } = input;
  const { headingWidth, headingBottom, heroTop, headlineSize } = ARRANGEMENTS[page.aspect];
  const [headline = '', stickerText] = copy.headline.split('\n');
  const heading = [
    createHeadlineItem({ ...input, copy: { ...copy, headline } }, { fontSize: headlineSize }),
    stickerText ? createStickerItem(input, stickerText, headlineSize) : null,
  ];
  const cards = createListItem(input, {
    fontSize: 42,
    rowPadding: 28,
    rowGap: 26,
    gap: 0,
    insets: [28, 20],
    isStrong: true,
    decorateRow: (row, index) => createCard(input, `card-${index + 1}`, row),
  });
  const heroArea = { x: 650, y: heroTop, width: 394, height: page.groundY - 36 - heroTop };
  const headingZone = getLeftBox(headingWidth, page.textTop, headingBottom);
  const listZone = getLeftBox(COLUMN_WIDTH, headingBottom + 40, page.textBottom);
  return [
    ...createBackground(input),
    placeArtwork(input, 'hero', heroArea, BOTTOM_CENTER).layer,
    ...createStack(heading, headingZone, { alignment: 'left' }),
    ...createStack([cards, createBodyItem(input, { gap: 40 })], listZone, { alignment: 'left' }),
  ];
}

/** A headline with a sticker, and one card for each item, beside a tall hero. */
export const roleCardsLayout: Layout = {
  brandStyle: 'bar',
  requiredFields: ['items'],
  optionalFields: ['body'],
  createLayers,
};
