import { placeHeader } from '../../../catalog/composition/artworkLayers';
import { createBackground } from '../../../catalog/composition/background';
import { offsetLayers } from '../../../catalog/composition/stack';
import { createDetailCard } from './detailCard';
import { defineFlowLayout, type Arrangement, type FlowInput } from './flowLayout';
import { createHeading } from './heading';
import { getHeadingZone, HEADLINE_SIZES } from './headingZone';
import {
  createOfferSeal,
  getCenteredHeroArea,
  getMinHeroHeight,
  omitSealedOffer,
  stageFlowHero,
} from './heroArea';
import { scaleGap } from './sizes';

function arrangeLayers(input: FlowInput): Arrangement {
  const { page } = input;
  const { top, column } = getHeadingZone(input);
  const heading = createHeading(input, column, HEADLINE_SIZES[page.aspect]);
  const card = createDetailCard(omitSealedOffer(input), {
    x: 56,
    width: page.width - 112,
    alignment: 'center',
  });
  const heroTop = top + heading.height + scaleGap(input, 32);
  const cardTop = card.maxBottom - card.height;
  return {
    spareHeight: cardTop - heroTop - getMinHeroHeight(input),
    createLayers: () => {
      const heroArea = getCenteredHeroArea(input, heroTop, cardTop + 12);
      const stage = stageFlowHero(input, heroArea, { hasPlatform: card.height === 0 });
      const shownCardTop = stage.hero.length > 0 ? cardTop : heroTop;
      return [
        ...createBackground(input, (heroTop + cardTop) / 2),
        ...stage.backing,
        ...placeHeader(input),
        ...card.createLayers(shownCardTop, card.maxBottom - shownCardTop),
        ...stage.hero,
        ...createOfferSeal(input, heroArea),
        ...offsetLayers(heading.layers, top),
      ];
    },
  };
}

/** A centred heading, the hero and a card of details, one below the other. */
export const towerLayout = defineFlowLayout({
  brandStyle: 'bar',
  maxHeaderHeight: 620,
  arrangeLayers,
});
