import type { Layer } from '@toran/design';
import { createBackground, createFloor } from '../composition/background';
import { placeStandingHero } from '../composition/heroLayers';
import type { Layout, LayoutInput } from '../composition/layout';
import { getCenteredBox, getSquare } from '../composition/page';
import {
  createQuoteItem,
  createQuoteLabelItem,
  createQuoteMarkItem,
} from '../composition/quoteItems';
import { createOval } from '../composition/shapes';
import { createStack } from '../composition/stack';
import { adaptToSurface, getPastelColors } from '../composition/surfaceColors';

const ARRANGEMENTS = {
  '1:1': { heroTop: 44, horizonY: 390 },
  '4:5': { heroTop: 70, horizonY: 520 },
  '9:16': { heroTop: 210, horizonY: 790 },
};

/** Diameters per hero height, from the outside in. */
const SUN_RINGS = [
  { scale: 2.9, opacity: 0.1 },
  { scale: 2.3, opacity: 0.18 },
  { scale: 1.7, opacity: 1 },
];

function createLayers(input: LayoutInput): Layer[] {
  const { page, palette } = input;
  const { heroTop, horizonY } = ARRANGEMENTS[page.aspect];
  const [, sunColor] = getPastelColors(palette);
  const sun = SUN_RINGS.map(({ scale, opacity }, index) => {
    const box = getSquare(page.width / 2, horizonY - 50, scale * (horizonY - heroTop));
    return { ...createOval(`sun-${index + 1}`, box, sunColor), opacity };
  });
  const floorInput = adaptToSurface(input, palette.depth);
  const textZone = getCenteredBox(920, horizonY + 56, page.textBottom);
  const items = [
    page.aspect === '1:1' ? null : createQuoteMarkItem(floorInput, 68),
    createQuoteItem(floorInput, textZone),
    createQuoteLabelItem(floorInput),
  ];
  return [
    ...createBackground(input, horizonY),
    ...sun,
    ...createFloor(input, horizonY),
    placeStandingHero(input, getCenteredBox(800, heroTop, horizonY + 24)),
    ...createStack(items, textZone, { alignment: 'center' }),
  ];
}

/** The hero before a rising sun, with the quote on the dark ground below the horizon. */
export const quoteHorizonLayout: Layout = {
  brandStyle: 'crest',
  requiredFields: ['quote'],
  optionalFields: [],
  createLayers,
};
