import type { Box, Layer } from '@toran/design';
import { placeArtwork, placeOptionalArtwork } from '../composition/artworkLayers';
import { createBackground } from '../composition/background';
import { createCallToActionItem, createSeal } from '../composition/badges';
import type { Layout, LayoutInput } from '../composition/layout';
import { CONTENT_WIDTH, getCenteredBox, getLeftBox, getSquare, MARGIN } from '../composition/page';
import { placeStack } from '../composition/stack';
import { createStagedScene } from '../composition/stage';
import { listHeadingItems } from '../composition/textItems';

const ARRANGEMENTS = {
  '1:1': { textHeight: 310, heroHeight: 620, headlineSize: 150, sealSize: 280 },
  '4:5': { textHeight: 410, heroHeight: 740, headlineSize: 190, sealSize: 300 },
  '9:16': { textHeight: 528, heroHeight: 860, headlineSize: 220, sealSize: 300 },
};

/** The hero leaves the bottom edge, with the set's side dish behind it. */
function createTable(input: LayoutInput, area: Box): Layer[] {
  const hero = placeArtwork(input, 'hero', area, { x: input.artwork.side ? 0.72 : 0.5, y: 0 });
  const sideSize = area.height * 0.6;
  const sideX = hero.subjectBox.x - sideSize * 0.36;
  const sideArea = getSquare(sideX, area.y + area.height * 0.66, sideSize);
  return [...placeOptionalArtwork(input, 'side', sideArea), hero.layer];
}

function createLayers(input: LayoutInput): Layer[] {
  const { page, copy, options } = input;
  const { textHeight, heroHeight, headlineSize, sealSize } = ARRANGEMENTS[page.aspect];
  const sealX = page.width - 44 - sealSize / 2;
  const textWidth = copy.offer ? sealX - sealSize / 2 - MARGIN - 16 : CONTENT_WIDTH;
  const items = [
    ...listHeadingItems(input, { fontSize: headlineSize, maxSizeRatio: 1.45 }),
    createCallToActionItem(input),
  ];
  const text = placeStack(items, getLeftBox(textWidth, page.textTop, page.textTop + textHeight), {
    alignment: 'left',
    anchorY: 0.15,
    extraHeight: 170,
  });
  const heroTop = text.bottom + 30;
  const scene = options.backingShape
    ? createStagedScene(input, getCenteredBox(940, heroTop, page.groundY - 18))
    : createTable(input, getCenteredBox(1120, heroTop, heroTop + heroHeight));
  return [
    ...createBackground(input, heroTop + heroHeight / 2),
    ...scene,
    ...createSeal(input, getSquare(sealX, heroTop - sealSize * 0.08, sealSize)),
    ...text.layers,
  ];
}

/** A dish or a product, below a left-aligned heading and a price seal. */
export const flatLayLayout: Layout = {
  brandStyle: 'split',
  requiredFields: [],
  optionalFields: ['eyebrow', 'body', 'offer', 'callToAction'],
  createLayers,
};
