import type { Layer } from '@toran/design';
import {
  getBoxBelowHeader,
  placeArtwork,
  placeHeader,
  placeOnGround,
  placeOptionalArtwork,
} from '../composition/artworkLayers';
import { createBackground } from '../composition/background';
import { listShades } from '../composition/backings';
import { listGreetingItems } from '../composition/greetingItems';
import type { Layout, LayoutInput } from '../composition/layout';
import { getBoxBelow, getCenteredBox } from '../composition/page';
import { createGradientFill, createPath } from '../composition/shapes';
import { placeStack } from '../composition/stack';
import { stageHero } from '../composition/stage';

const ARRANGEMENTS = {
  '1:1': { textBottom: 340, shoreY: 1120, headlineSize: 150 },
  '4:5': { textBottom: 490, shoreY: 1340, headlineSize: 190 },
  '9:16': { textBottom: 760, shoreY: 1680, headlineSize: 220 },
};

/** Distances above the near shore. */
const HALO_TOP = 700;
const HERO_TOP = 600;
const HERO_BOTTOM = 200;

/** From far to near. `rise` is the height above the horizon, and `shade` is the darkness. */
const HILLS = [
  { rise: 190, shade: 0.12, ridge: 'M0 30C110 -20 200 20 330 120S640 190 790 90S1000 0 1080 40' },
  { rise: 100, shade: 0.35, ridge: 'M0 70C130 0 260 30 420 100S760 70 880 24S1030 20 1080 44' },
  { rise: 24, shade: 0.6, ridge: 'M0 80C220 10 380 0 540 0S860 10 1080 80' },
];

function createHills({ page, palette }: LayoutInput, horizonY: number): Layer[] {
  return HILLS.map(({ rise, shade, ridge }, index) => {
    const box = getBoxBelow(page, Math.round(horizonY - rise));
    const colors = listShades(palette, [shade, shade + 0.4]);
    const hill = createPath(`hill-${index + 1}`, box, `${ridge}V${box.height}H0Z`, palette.depth);
    return { ...hill, fill: createGradientFill(colors) };
  });
}

/** The hero stands on the nearest hill, with its backing as the sun or the moon. */
function createHillScene(input: LayoutInput, top: number): Layer[] {
  const area = getCenteredBox(780, top, input.page.groundY - 76);
  const stage = stageHero(input, area, { hasPlatform: false, maxBackingSize: 940 });
  return [...stage.backing, ...createHills(input, stage.horizonY), ...stage.hero];
}

/** The hero floats on the set's ground artwork. */
function createRiverScene(input: LayoutInput, shoreY: number): Layer[] {
  const haloArea = getCenteredBox(420, shoreY - HALO_TOP, shoreY - HALO_TOP + 420);
  const heroArea = getCenteredBox(600, shoreY - HERO_TOP, shoreY - HERO_BOTTOM);
  return [
    ...placeOptionalArtwork(input, 'halo', haloArea),
    ...placeOnGround(input, 'ground', shoreY),
    placeArtwork(input, 'hero', heroArea).layer,
  ];
}

function createLayers(input: LayoutInput): Layer[] {
  const { page, artwork } = input;
  const { textBottom, shoreY: minShoreY, headlineSize } = ARRANGEMENTS[page.aspect];
  const items = listGreetingItems(input, { fontSize: headlineSize, bodyWidth: 600 });
  const text = placeStack(items, getBoxBelowHeader(input, textBottom), {
    alignment: 'center',
    anchorY: 0.15,
    extraHeight: artwork.ground ? 100 : 170,
  });
  const shoreY = minShoreY + Math.max(0, text.bottom - textBottom);
  return [
    ...createBackground(input, shoreY - HALO_TOP + 210),
    ...(artwork.ground
      ? createRiverScene(input, shoreY)
      : createHillScene(input, text.bottom + 40)),
    ...placeOnGround(input, 'foreground', shoreY),
    ...placeHeader(input),
    ...text.layers,
  ];
}

/** A wish in the sky above a scene in three depth planes. */
export const landscapeLayout: Layout = {
  brandStyle: 'crest',
  requiredFields: [],
  optionalFields: ['eyebrow', 'subheadline', 'body'],
  createLayers,
};
