import { placeHeader } from '../../../catalog/composition/artworkLayers';
import { createBackground } from '../../../catalog/composition/background';
import { MARGIN } from '../../../catalog/composition/page';
import { offsetLayers } from '../../../catalog/composition/stack';
import { omitFields } from '../copyFields';
import { stackBlocks } from './cells';
import { createDetailCard } from './detailCard';
import {
  defineFlowLayout,
  FLAT_HEADER_HEIGHT,
  type Arrangement,
  type FlowInput,
} from './flowLayout';
import { createHeading } from './heading';
import { getHeadingZone, HEADLINE_SIZES } from './headingZone';
import { getMinHeroHeight, stageFlowHero } from './heroArea';
import { createOffer } from './offers';
import { scaleGap } from './sizes';

const MAX_HERO_WIDTH = 470;
/** A fraction of the card's height. */
const MAX_CARD_GROWTH = 0.15;

function arrangeLayers(input: FlowInput): Arrangement {
  const { page, copy, heroScale } = input;
  const { top } = getHeadingZone(input);
  const heroWidth = MAX_HERO_WIDTH * Math.min(1, Math.sqrt(heroScale) * 1.05);
  const heroX = page.width - 36 - heroWidth;
  const column = { x: MARGIN, width: heroX - MARGIN - 24, alignment: 'left' } as const;
  const heading = stackBlocks(
    [createHeading(input, column, HEADLINE_SIZES[page.aspect]), createOffer(input, column)],
    scaleGap(input, 34),
  );
  const card = createDetailCard(
    { ...input, copy: omitFields(copy, ['offer']) },
    { x: 44, width: page.width - 88, alignment: 'center' },
  );
  const gap = scaleGap(input, 40);
  const minTopHeight = Math.max(heading.height + gap, Math.min(getMinHeroHeight(input), heroWidth));
  const bottom = card.height > 0 ? card.maxBottom : page.textBottom;
  const spareHeight = bottom - card.height - top - minTopHeight;
  return {
    spareHeight,
    createLayers: () => {
      const growth = Math.min(card.height * MAX_CARD_GROWTH, Math.max(0, spareHeight) / 3);
      const cardTop = bottom - card.height - growth;
      const heroArea = { x: heroX, y: top - 10, width: heroWidth, height: cardTop - top + 24 };
      const stage = stageFlowHero(input, heroArea, { hasPlatform: card.height === 0 });
      return [
        ...createBackground(input, (top + cardTop) / 2),
        ...stage.backing,
        ...placeHeader(input),
        ...card.createLayers(cardTop, bottom - cardTop),
        ...stage.hero,
        ...offsetLayers(heading.layers, top + (cardTop - gap - top - heading.height) * 0.55),
      ];
    },
  };
}

/** The heading beside a hero that stands on a wide card of details. */
export const cardLayout = defineFlowLayout({
  brandStyle: 'bar',
  maxHeaderHeight: FLAT_HEADER_HEIGHT,
  arrangeLayers,
});
