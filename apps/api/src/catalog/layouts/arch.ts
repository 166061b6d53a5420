import { isDarkColor, type Box, type Layer } from '@toran/design';
import { createArch } from '../composition/arches';
import { BOTTOM_CENTER, placeArtwork, placeHeader } from '../composition/artworkLayers';
import { createBackground, createFloor } from '../composition/background';
import { createSeal } from '../composition/badges';
import { listGreetingItems } from '../composition/greetingItems';
import { createWall } from '../composition/greetingSurfaces';
import type { Layout, LayoutInput } from '../composition/layout';
import { expandBox, getCenteredBox, getSquare } from '../composition/page';
import { createGradientFill, convertToOutline } from '../composition/shapes';
import { placeStack, type PlacedStack } from '../composition/stack';
import { createGround, stageHero } from '../composition/stage';

const ARRANGEMENTS = {
  '1:1': { top: 84, width: 900, crownHeight: 240, sceneHeight: 430, headlineSize: 160 },
  '4:5': { top: 120, width: 860, crownHeight: 300, sceneHeight: 580, headlineSize: 200 },
  '9:16': { top: 220, width: 880, crownHeight: 340, sceneHeight: 700, headlineSize: 230 },
};

const DRAWN_CROWN_HEIGHT = 420;
const SEAL_SIZE = 260;

/** Only a salutation is narrow enough for the top of the crown. */
function placeText(input: LayoutInput, width: number, bottom: number): PlacedStack {
  const { page, artwork, copy, framePalette } = input;
  const { top, crownHeight, headlineSize } = ARRANGEMENTS[page.aspect];
  const items = listGreetingItems(
    { ...input, palette: framePalette },
    { fontSize: headlineSize, salutationWidth: 400 },
  );
  const crownDepth = artwork.frame ? DRAWN_CROWN_HEIGHT : crownHeight;
  const zone = getCenteredBox(width, top + crownDepth * (copy.eyebrow ? 0.42 : 0.62), bottom);
  return placeStack(items, zone, { alignment: 'center', anchorY: 0.2, extraHeight: 170 });
}

function getSceneArea({ page }: LayoutInput, width: number, text: PlacedStack): Box {
  return getCenteredBox(width, text.bottom + 30, page.groundY - 16);
}

/** The arch is the set's frame artwork, and a wide hero stands before it. */
function createDrawnArch(input: LayoutInput, text: PlacedStack): Layer[] {
  const { page } = input;
  const frameArea = getCenteredBox(840, ARRANGEMENTS[page.aspect].top, 2 * page.height);
  const hero = placeArtwork(input, 'hero', getSceneArea(input, 968, text), BOTTOM_CENTER);
  return [
    ...createBackground(input),
    placeArtwork(input, 'frame', frameArea, { x: 0.5, y: 0 }).layer,
    ...createFloor(input, page.groundY - hero.subjectBox.width * 0.23),
    hero.layer,
  ];
}

/** The arch is an opening in a wall, in the palette's colours. */
function createShapedArch(input: LayoutInput, text: PlacedStack): Layer[] {
  const { page, palette, options } = input;
  const { top, width, crownHeight } = ARRANGEMENTS[page.aspect];
  const box = getCenteredBox(width, top, page.height);
  const style = { color: palette.trim, crownHeight, backingShape: options.backingShape };
  const colors = isDarkColor(palette.background[0])
    ? [palette.depth, palette.background[1], palette.backing[0]]
    : palette.background;
  const stage = stageHero(input, getSceneArea(input, width - 20, text), {
    maxBackingSize: width - 110,
  });
  return [
    ...createWall(input),
    convertToOutline(
      createArch('arch-outline', expandBox(box, 20), { ...style, crownHeight: crownHeight + 20 }),
      palette.trim,
      2,
    ),
    {
      ...createArch('arch', box, style),
      fill: createGradientFill(colors),
      stroke: { color: palette.trim, width: 8 },
    },
    ...stage.backing,
    ...createGround(input, stage.horizonY),
    ...stage.hero,
  ];
}

function createLayers(input: LayoutInput): Layer[] {
  const { page, artwork } = input;
  const { width, sceneHeight } = ARRANGEMENTS[page.aspect];
  const textWidth = artwork.frame?.textZone?.width ?? width - 180;
  const text = placeText(input, textWidth, page.groundY - sceneHeight * (artwork.frame ? 0.85 : 1));
  const sealY = Math.min(text.bottom + 50, page.textBottom - SEAL_SIZE) + SEAL_SIZE / 2;
  return [
    ...(artwork.frame ? createDrawnArch(input, text) : createShapedArch(input, text)),
    ...placeHeader(input),
    ...createSeal(input, getSquare(page.width - 170, sealY, SEAL_SIZE)),
    ...text.layers,
  ];
}

/** A greeting inside an arch, above a scene on the floor. */
export const archLayout: Layout = {
  brandStyle: 'bar',
  requiredFields: [],
  optionalFields: ['eyebrow', 'subheadline', 'body', 'offer'],
  createLayers,
};
