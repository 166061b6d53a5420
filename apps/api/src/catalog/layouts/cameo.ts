import type { Color, Layer } from '@toran/design';
import { placeHeader } from '../composition/artworkLayers';
import { createBackground } from '../composition/background';
import { createSeal } from '../composition/badges';
import { listGreetingItems } from '../composition/greetingItems';
import { adaptToPanel } from '../composition/greetingSurfaces';
import type { Layout, LayoutInput } from '../composition/layout';
import { getBoxBelow, getCenteredBox, getSquare } from '../composition/page';
import { createCurvedPanel } from '../composition/panels';
import { placeStack } from '../composition/stack';
import { stageHero } from '../composition/stage';
import { getCardColor } from '../composition/surfaceColors';

const ARRANGEMENTS = {
  '1:1': { sceneTop: 44, textHeight: 230, headlineSize: 150, sealSize: 260 },
  '4:5': { sceneTop: 70, textHeight: 310, headlineSize: 180, sealSize: 290 },
  '9:16': { sceneTop: 190, textHeight: 400, headlineSize: 210, sealSize: 300 },
};

/** The panel's edge is this much higher at the sides than in the middle. */
const CURVE_DEPTH = 150;
const RIM_WIDTH = 14;

function createPanel({ page }: LayoutInput, id: string, middleY: number, color: Color): Layer {
  const box = getBoxBelow(page, Math.round(middleY - CURVE_DEPTH));
  return createCurvedPanel(id, box, color, CURVE_DEPTH);
}

function createLayers(input: LayoutInput): Layer[] {
  const { page, palette, artwork } = input;
  const { sceneTop, textHeight, headlineSize, sealSize } = ARRANGEMENTS[page.aspect];
  const panelColor = getCardColor(palette);
  const items = listGreetingItems(adaptToPanel(input, panelColor), {
    fontSize: headlineSize,
    bodyWidth: 820,
  });
  const textZone = getCenteredBox(920, page.textBottom - textHeight, page.textBottom);
  const text = placeStack(items, textZone, { alignment: 'center', anchorY: 0.9, extraHeight: 170 });
  const panelY = text.top - 66;
  const top = artwork.header ? Math.max(sceneTop, 100) : sceneTop;
  const area = getCenteredBox(900, top, panelY + 22);
  const sealY = Math.max(page.textTop + sealSize / 2, panelY - sealSize * 0.8);
  const stage = stageHero(input, area);
  return [
    ...createBackground(input, top + area.height / 2),
    ...stage.backing,
    createPanel(input, 'panel-rim', panelY - RIM_WIDTH, palette.trim),
    createPanel(input, 'panel', panelY, panelColor),
    ...placeHeader(input),
    ...stage.hero,
    ...createSeal(input, getSquare(page.width - 36 - sealSize / 2, sealY, sealSize)),
    ...text.layers,
  ];
}

/** The hero in a large medallion, above a greeting on a curved panel. */
export const cameoLayout: Layout = {
  brandStyle: 'bar',
  requiredFields: [],
  optionalFields: ['eyebrow', 'subheadline', 'body', 'offer'],
  createLayers,
};
