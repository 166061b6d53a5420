import type { Layer } from '@toran/design';
import { createBackground, placeArtwork, placeOptional } from '../composition/artworkLayers';
import { createSeal } from '../composition/badges';
import type { Layout, LayoutInput } from '../composition/layout';
import { getCenteredBox, getLeftBox, getSquare, MARGIN } from '../composition/page';
import { createStack } from '../composition/stack';
import { listHeadingItems } from '../composition/textItems';

const ARRANGEMENTS = {
  '1:1': { textHeight: 324, heroHeight: 620, headlineSize: 150, sealSize: 270 },
  '4:5': { textHeight: 424, heroHeight: 740, headlineSize: 190, sealSize: 300 },
  '9:16': { textHeight: 528, heroHeight: 860, headlineSize: 220, sealSize: 300 },
};

function createLayers(input: LayoutInput): Layer[] {
  const { page } = input;
  const { textHeight, heroHeight, headlineSize, sealSize } = ARRANGEMENTS[page.aspect];
  const textBottom = page.textTop + textHeight;
  const heroTop = textBottom + 20;
  const heroArea = getCenteredBox(1120, heroTop, heroTop + heroHeight);
  const hero = placeArtwork(input, 'hero', heroArea, { x: input.artwork.side ? 0.72 : 0.5, y: 0 });
  const sealBox = getSquare(page.width - 44 - sealSize / 2, heroTop - sealSize * 0.16, sealSize);
  const textZone = getLeftBox(sealBox.x - MARGIN - 16, page.textTop, textBottom);
  const items = listHeadingItems(input, { fontSize: headlineSize, maxSizeRatio: 1.45 });
  const sideSize = heroHeight * 0.6;
  const sideX = hero.subjectBox.x - sideSize * 0.36;
  const sideArea = getSquare(sideX, heroTop + heroHeight * 0.66, sideSize);
  return [
    ...createBackground(input, heroTop + heroHeight / 2),
    ...placeOptional(input, 'side', sideArea),
    hero.layer,
    ...createSeal(input, sealBox),
    ...createStack(items, textZone, { alignment: 'left', anchorY: 0.4 }),
  ];
}

/** A dish seen from above, below a left-aligned heading and a price seal. */
export const flatLayLayout: Layout = {
  brandStyle: 'split',
  requiredFields: [],
  optionalFields: ['eyebrow', 'body', 'offer'],
  createLayers,
};
