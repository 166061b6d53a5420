import type { Layer } from '@toran/design';
import { placeHeader } from '../composition/artworkLayers';
import { createBackground } from '../composition/background';
import { listGreetingItems } from '../composition/greetingItems';
import { adaptToPanel } from '../composition/greetingSurfaces';
import type { Layout, LayoutInput } from '../composition/layout';
import { CONTENT_WIDTH, getBoxBelow, getLeftBox, MARGIN } from '../composition/page';
import { createRectangle } from '../composition/shapes';
import { createStack, offsetLayers, placeStack, type StackItem } from '../composition/stack';
import { stageHero } from '../composition/stage';
import { getCardColor } from '../composition/surfaceColors';
import { createBodyItem, listOfferItems } from '../composition/textItems';

const ARRANGEMENTS = {
  '1:1': { sceneTop: 50, headingHeight: 220, headlineSize: 170 },
  '4:5': { sceneTop: 90, headingHeight: 310, headlineSize: 220 },
  '9:16': { sceneTop: 340, headingHeight: 400, headlineSize: 240 },
};

const COLUMN_WIDTH = 290;
const HERO_X = 380;
const HEADER_CLEARANCE = 76;
const BAND_PADDING = 64;
const WISH_HEIGHT = 70;
/** The hero is limited by its width, so a short heading gets a taller band instead. */
const MAX_SCENE_HEIGHT = 700;

function createDashItem({ palette }: LayoutInput): StackItem {
  return {
    gap: 30,
    createBlock: ({ x }) => {
      const box = { x, y: 0, width: 84, height: 6 };
      return { height: box.height, layers: [createRectangle('dash', box, palette.trim)] };
    },
  };
}

function listColumnItems(input: LayoutInput): (StackItem | null)[] {
  if (!input.copy.offer) {
    return [];
  }
  const wish = createBodyItem(input, { fontSize: 40, maxLineCount: 6, gap: 26 });
  return [...listOfferItems(input, { fontSize: 150 }), wish && createDashItem(input), wish];
}

function createLayers(input: LayoutInput): Layer[] {
  const { page, palette, copy, artwork } = input;
  const { sceneTop, headingHeight, headlineSize } = ARRANGEMENTS[page.aspect];
  // A greeting's wish can complete the headline's sentence, so it must come after the headline.
  const bandCopy = copy.offer ? { ...copy, body: undefined } : copy;
  const headingTop = page.textBottom - headingHeight - (bandCopy.body ? WISH_HEIGHT : 0);
  const bandColor = getCardColor(palette);
  const bandInput = { ...adaptToPanel(input, bandColor), copy: bandCopy };
  const heading = placeStack(
    listGreetingItems(bandInput, { fontSize: headlineSize, bodyWidth: CONTENT_WIDTH }),
    getLeftBox(CONTENT_WIDTH, headingTop, page.textBottom),
    { alignment: 'left', anchorY: 0.9, extraHeight: 130 },
  );
  const top = artwork.header ? Math.max(sceneTop, 120) : sceneTop;
  const bandY = Math.min(heading.top - BAND_PADDING, top + MAX_SCENE_HEIGHT);
  const band = getBoxBelow(page, bandY);
  const heroX = copy.offer ? HERO_X : MARGIN * 3;
  const stage = stageHero(input, {
    x: heroX,
    y: top,
    width: page.width - heroX - (copy.offer ? 20 : heroX),
    height: bandY + 36 - top,
  });
  const columnZone = getLeftBox(
    COLUMN_WIDTH,
    Math.max(page.textTop, top + (artwork.header ? HEADER_CLEARANCE : 20)),
    bandY - 44,
  );
  return [
    ...createBackground(input, (top + bandY) / 2),
    ...stage.backing,
    createRectangle('band', band, bandColor),
    createRectangle('band-edge', { ...band, height: 8 }, palette.trim),
    ...placeHeader(input),
    ...stage.hero,
    ...createStack(listColumnItems(input), columnZone, { alignment: 'left', anchorY: 0.65 }),
    ...offsetLayers(heading.layers, (bandY + BAND_PADDING - heading.top) / 2),
  ];
}

/** The hero beside a narrow column with the offer, above a band with a large left-aligned heading. */
export const coverStoryLayout: Layout = {
  brandStyle: 'bar',
  requiredFields: [],
  optionalFields: ['eyebrow', 'subheadline', 'body', 'offer'],
  createLayers,
};
