import type { Layer } from '@toran/design';
import { placeHeader } from '../composition/artworkLayers';
import { createBackground } from '../composition/background';
import { createCallToActionItem, createPillItem } from '../composition/badges';
import type { Layout, LayoutInput } from '../composition/layout';
import { createCheckListItem } from '../composition/listItems';
import { getLeftBox, MARGIN } from '../composition/page';
import { createStack, placeStack } from '../composition/stack';
import { createGround, stageHero } from '../composition/stage';
import { createBodyItem, createHeadlineItem } from '../composition/textItems';

const ARRANGEMENTS = {
  '1:1': { headingHeight: 290, headingWidth: 860, headlineSize: 150 },
  '4:5': { headingHeight: 450, headingWidth: 900, headlineSize: 190 },
  '9:16': { headingHeight: 560, headingWidth: 952, headlineSize: 220 },
};

const STAGE_X = 436;
const STAGE_WIDTH = 624;

function createLayers(input: LayoutInput): Layer[] {
  const { page, copy } = input;
  const { headingHeight, headingWidth, headlineSize } = ARRANGEMENTS[page.aspect];
  const body = createBodyItem(input, { fontSize: 40, maxLineCount: 4 });
  const hasItems = copy.items.length > 0;
  const heading = placeStack(
    [
      createPillItem(input, copy.eyebrow, { role: 'eyebrow' }),
      createHeadlineItem(input, { fontSize: headlineSize, gap: 30 }),
      hasItems ? body : null,
    ],
    getLeftBox(headingWidth, page.textTop, page.textTop + headingHeight),
    { alignment: 'left', anchorY: 0.4, extraHeight: 90 },
  );
  const top = heading.bottom + 30;
  const area = { x: STAGE_X, y: top, width: STAGE_WIDTH, height: page.groundY - 16 - top };
  const stage = stageHero(input, area);
  const floorY = Math.max(stage.horizonY, page.groundY - 84);
  const details = [hasItems ? createCheckListItem(input, 40) : body, createCallToActionItem(input)];
  const detailZone = getLeftBox(STAGE_X - MARGIN - 8, top, Math.min(page.textBottom, floorY - 24));
  return [
    ...createBackground(input),
    ...placeHeader(input),
    ...stage.backing,
    ...createGround(input, floorY),
    ...stage.hero,
    ...heading.layers,
    ...createStack(details, detailZone, { alignment: 'left', anchorY: 0.45 }),
  ];
}

/** A wide heading, then a check list beside a hero on a disc. */
export const spotlightLayout: Layout = {
  brandStyle: 'split',
  requiredFields: [],
  optionalFields: ['eyebrow', 'body', 'items', 'callToAction'],
  createLayers,
};
