import { placeHeader } from '../../../catalog/composition/artworkLayers';
import { createBackground } from '../../../catalog/composition/background';
import { offsetLayers } from '../../../catalog/composition/stack';
import { createGround } from '../../../catalog/composition/stage';
import { createDetailCard } from './detailCard';
import { defineFlowLayout, type Arrangement, type FlowInput } from './flowLayout';
import { createHeading } from './heading';
import { getHeadingZone, HEADLINE_SIZES } from './headingZone';
import { getMinHeroHeight, stageFlowHero } from './heroArea';
import { scaleGap } from './sizes';

const MAX_HERO_WIDTH = 520;
/** A fraction of the card's height. */
const MAX_CARD_GROWTH = 0.2;
const EDGE_MARGIN = 40;

function arrangeLayers(input: FlowInput): Arrangement {
  const { page, heroScale } = input;
  const { top, column } = getHeadingZone(input);
  const heading = createHeading(input, column, HEADLINE_SIZES[page.aspect]);
  const heroWidth = MAX_HERO_WIDTH * Math.min(1, Math.sqrt(heroScale));
  const cardX = Math.max(EDGE_MARGIN, heroWidth + 10);
  const cardWidth = page.width - EDGE_MARGIN - cardX;
  const card = createDetailCard(input, { x: cardX, width: cardWidth, alignment: 'left' });
  const contentTop = top + heading.height + scaleGap(input, 44);
  const freeHeight = card.maxBottom - contentTop - card.height;
  return {
    spareHeight: Math.min(freeHeight, card.maxBottom - contentTop - getMinHeroHeight(input)),
    createLayers: () => {
      const cardHeight =
        card.height + Math.min(card.height * MAX_CARD_GROWTH, Math.max(0, freeHeight));
      const width = card.height > 0 ? heroWidth : page.width - 32;
      const heroArea = { x: 16, y: contentTop, width, height: page.groundY - 14 - contentTop };
      const stage = stageFlowHero(input, heroArea);
      const usedHeight = Math.max(cardHeight, width * 1.1);
      const headingOffset = Math.max(0, card.maxBottom - contentTop - usedHeight) / 2;
      return [
        ...createBackground(input, page.groundY - width / 2),
        ...stage.backing,
        ...createGround(input, Math.max(stage.horizonY, page.groundY - 90)),
        ...placeHeader(input),
        ...card.createLayers(card.maxBottom - cardHeight, cardHeight),
        ...stage.hero,
        ...offsetLayers(heading.layers, top + headingOffset),
      ];
    },
  };
}

/** A centred heading, then the hero beside a tall card of details. */
export const sideCardLayout = defineFlowLayout({
  brandStyle: 'bar',
  maxHeaderHeight: 460,
  arrangeLayers,
});
