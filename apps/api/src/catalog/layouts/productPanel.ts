import { DEFAULT_CROP, type Box, type Layer } from '@toran/design';
import { createArtworkLayer } from '../composition/artworkLayers';
import { createBackground } from '../composition/background';
import { createCallToActionItem } from '../composition/badges';
import { listEventItems } from '../composition/eventItems';
import { requireArtwork, type Layout, type LayoutInput } from '../composition/layout';
import {
  CONTENT_WIDTH,
  expandBox,
  getBottom,
  getCenteredBox,
  getLeftBox,
  getSquare,
  MARGIN,
} from '../composition/page';
import { addDropShadow } from '../composition/panels';
import {
  createGradientFill,
  createOval,
  createPath,
  createRectangle,
  rotateLayers,
} from '../composition/shapes';
import { createStack } from '../composition/stack';
import { adaptToSurface, getPastelColors, PAPER_COLOR } from '../composition/surfaceColors';
import { listHeadingItems, listOfferItems } from '../composition/textItems';

const ARRANGEMENTS = {
  '1:1': { panelBox: { x: 520, y: 56, width: 516, height: 760 }, tagX: 744, tagY: 572 },
  '4:5': { panelBox: getCenteredBox(984, 48, 660), tagX: 740, tagY: 540 },
  '9:16': { panelBox: getCenteredBox(984, 150, 900), tagX: 740, tagY: 780 },
};

/** The border of the panel that stays visible around the owner's photo. */
const MAT_WIDTH = 20;
const TAG_SIZE = { width: 280, height: 290 };
const TAG_PATH = 'M76 0H204L280 70V270Q280 290 260 290H20Q0 290 0 270V70Z';
const TAG_ROTATION = 7;

/** The hero layer has the size of the panel, so that a photo that replaces it fills the panel. */
function createPanel(input: LayoutInput, box: Box): Layer[] {
  const colors = getPastelColors(input.palette);
  const panel = createRectangle('panel', box, colors[0], 40 + MAT_WIDTH);
  const hero = createArtworkLayer(
    'hero',
    requireArtwork(input, 'hero'),
    expandBox(box, -MAT_WIDTH),
  );
  const size = Math.min(box.width, box.height) - 2 * MAT_WIDTH;
  const discBox = getSquare(box.x + box.width / 2, box.y + box.height / 2, size);
  return [
    ...addDropShadow(input, { ...panel, fill: createGradientFill(colors) }),
    { ...createOval('panel-disc', discBox, '#FFFFFF'), opacity: 0.45 },
    { ...hero, mask: 'rounded', crop: { ...DEFAULT_CROP, fit: 'contain' } },
  ];
}

function createPriceTag(input: LayoutInput, box: Box): Layer[] {
  const { accentColor } = input.palette.brand;
  const items = listOfferItems(adaptToSurface(input, accentColor), {
    fontSize: 110,
    labelSize: 32,
  });
  const holeBox = { x: box.x + box.width / 2 - 13, y: box.y + 20, width: 26, height: 26 };
  const textZone = { x: box.x + 20, y: box.y + 66, width: box.width - 40, height: box.height - 90 };
  const tag = {
    ...createPath('tag', box, TAG_PATH, accentColor),
    stroke: { color: PAPER_COLOR, width: 6 },
  };
  const layers = [
    ...addDropShadow(input, tag),
    createOval('tag-hole', holeBox, PAPER_COLOR),
    ...createStack(items, textZone, { alignment: 'center' }),
  ];
  return rotateLayers(layers, TAG_ROTATION, box);
}

function createText(input: LayoutInput, panelBox: Box, tagBox: Box): Layer[] {
  const { page, copy } = input;
  const heading = listHeadingItems(input, { fontSize: 150 });
  const details = [...listEventItems(input, 36), createCallToActionItem(input)];
  if (page.aspect === '1:1') {
    const zone = getLeftBox(panelBox.x - MARGIN - 30, page.textTop, page.textBottom);
    return createStack([...heading, ...details], zone, { alignment: 'left' });
  }
  const top = getBottom(panelBox) + 44;
  if (!copy.offer && !copy.date) {
    const zone = getCenteredBox(CONTENT_WIDTH, top, page.textBottom);
    return createStack([...heading, ...details], zone, { alignment: 'center' });
  }
  const headingWidth = copy.date || copy.callToAction ? 520 : tagBox.x - MARGIN - 40;
  const detailTop = copy.offer ? getBottom(tagBox) + 36 : top;
  const detailZone = { ...getLeftBox(420, detailTop, page.textBottom), x: 616 };
  return [
    ...createStack(heading, getLeftBox(headingWidth, top, page.textBottom), { alignment: 'left' }),
    ...createStack(details, detailZone, { alignment: 'left' }),
  ];
}

function createLayers(input: LayoutInput): Layer[] {
  const { panelBox, tagX, tagY } = ARRANGEMENTS[input.page.aspect];
  const tagBox = { x: tagX, y: tagY, ...TAG_SIZE };
  return [
    ...createBackground(input),
    ...createPanel(input, panelBox),
    ...(input.copy.offer ? createPriceTag(input, tagBox) : []),
    ...createText(input, panelBox, tagBox),
  ];
}

/** A large panel for the owner's product photo, with a price tag, or with a date and a venue. */
export const productPanelLayout: Layout = {
  brandStyle: 'bar',
  requiredFields: [],
  optionalFields: ['eyebrow', 'body', 'offer', 'date', 'venue', 'callToAction'],
  createLayers,
};
