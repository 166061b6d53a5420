import type { Box, Layer } from '@toran/design';
import { BOTTOM_CENTER, placeArtwork } from '../composition/artworkLayers';
import { createBackground, createFloor } from '../composition/background';
import { createCallToActionItem } from '../composition/badges';
import { createFittedLayer, fitText, type TextStyle } from '../composition/fitText';
import type { Layout, LayoutInput } from '../composition/layout';
import { createListItem } from '../composition/listItems';
import { createNiche } from '../composition/niche';
import { expandBox, getLeftBox } from '../composition/page';
import { createRectangle, rotateLayers } from '../composition/shapes';
import { createStack, type StackItem } from '../composition/stack';
import { adaptToSurface, PAPER_COLOR } from '../composition/surfaceColors';
import { createBodyItem, createEyebrowItem, createHeadlineItem } from '../composition/textItems';

const ARRANGEMENTS = {
  '1:1': { headingWidth: 480, headingBottom: 376, heroTop: 130, headlineSize: 150 },
  '4:5': { headingWidth: 900, headingBottom: 470, heroTop: 510, headlineSize: 190 },
  '9:16': { headingWidth: 952, headingBottom: 680, heroTop: 730, headlineSize: 220 },
};

/** A set's own hero is tall and narrow, so in 4:5 it also stands beside the heading. */
const TALL_HERO_ARRANGEMENTS = {
  ...ARRANGEMENTS,
  '4:5': { ...ARRANGEMENTS['4:5'], headingWidth: 490, heroTop: 240 },
};

const COLUMN_WIDTH = 440;
const HERO_X = 520;
const SHADOW_OFFSET = 10;
const STICKER_PADDING = 32;
const STICKER_ROTATION = -3;

function createCard({ palette }: LayoutInput, id: string, box: Box): Layer[] {
  const shadowBox = { ...box, x: box.x + SHADOW_OFFSET / 2, y: box.y + SHADOW_OFFSET };
  return [
    createRectangle(`${id}-shadow`, shadowBox, palette.depth, 20),
    { ...createRectangle(id, box, PAPER_COLOR, 20), stroke: { color: palette.depth, width: 5 } },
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
  const { page, copy, options } = input;
  const arrangements = options.backingShape ? ARRANGEMENTS : TALL_HERO_ARRANGEMENTS;
  const { headingWidth, headingBottom, heroTop, headlineSize } = arrangements[page.aspect];
  const cardInput = adaptToSurface(input, PAPER_COLOR);
  const [headline = '', stickerText] = copy.headline.split('\n');
  const heading = [
    createEyebrowItem(input),
    createHeadlineItem({ ...input, copy: { ...copy, headline } }, { fontSize: headlineSize }),
    stickerText ? createStickerItem(cardInput, stickerText, headlineSize) : null,
  ];
  const cards = createListItem(cardInput, {
    fontSize: 42,
    rowPadding: 24,
    rowGap: 26,
    gap: 0,
    insets: [28, 20],
    isStrong: true,
    decorateRow: (row, index) => createCard(input, `card-${index + 1}`, row),
  });
  const details = [cards, createBodyItem(input, { gap: 40 }), createCallToActionItem(input)];
  const heroArea = {
    x: HERO_X,
    y: heroTop,
    width: page.width - 16 - HERO_X,
    height: page.groundY - heroTop,
  };
  const hero = options.backingShape
    ? createNiche(input, heroArea)
    : [placeArtwork(input, 'hero', expandBox(heroArea, -36), BOTTOM_CENTER).layer];
  const headingZone = getLeftBox(headingWidth, page.textTop, headingBottom);
  const listZone = getLeftBox(COLUMN_WIDTH, headingBottom + 36, page.textBottom);
  return [
    ...createBackground(input),
    ...hero,
    ...createFloor(input, page.groundY),
    ...createStack(heading, headingZone, { alignment: 'left' }),
    ...createStack(details, listZone, { alignment: 'left' }),
  ];
}

/** A headline with a sticker, and one card for each item, beside a tall hero. */
export const roleCardsLayout: Layout = {
  brandStyle: 'bar',
  requiredFields: ['items'],
  optionalFields: ['eyebrow', 'body', 'callToAction'],
  createLayers,
};
