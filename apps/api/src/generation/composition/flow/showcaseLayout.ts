import { placeHeader } from '../../../catalog/composition/artworkLayers';
import { createBackground, createFloor } from '../../../catalog/composition/background';
import { CONTENT_WIDTH, MARGIN } from '../../../catalog/composition/page';
import { offsetLayers } from '../../../catalog/composition/stack';
import { createDetails } from './details';
import {
  defineFlowLayout,
  FLAT_HEADER_HEIGHT,
  type Arrangement,
  type FlowInput,
} from './flowLayout';
import { createHeading } from './heading';
import { getHeadingZone, HEADLINE_SIZES } from './headingZone';
import { getMinHeroHeight, stageFlowHero } from './heroArea';
import { scaleGap } from './sizes';

const MAX_HERO_WIDTH = 540;
const HERO_WIDTH_WITHOUT_DETAILS = 820;

function arrangeLayers(input: FlowInput): Arrangement {
  const { page, heroScale } = input;
  const { top } = getHeadingZone(input);
  const column = { x: MARGIN, width: CONTENT_WIDTH, alignment: 'left' } as const;
  const heading = createHeading(input, column, HEADLINE_SIZES[page.aspect]);
  const heroWidth = MAX_HERO_WIDTH * Math.min(1, Math.sqrt(heroScale));
  const detailWidth = Math.min(CONTENT_WIDTH, page.width - 44 - heroWidth - MARGIN);
  const details = createDetails(input, { ...column, width: detailWidth });
  const detailTop = top + heading.height + scaleGap(input, 44);
  const freeHeight = page.textBottom - detailTop - details.height;
  return {
    spareHeight: Math.min(freeHeight, page.groundY - detailTop - getMinHeroHeight(input)),
    createLayers: () => {
      const width = details.height > 0 ? heroWidth : HERO_WIDTH_WITHOUT_DETAILS;
      const height = page.groundY - 14 - detailTop;
      const stage = stageFlowHero(input, {
        x: page.width - 24 - width,
        y: detailTop,
        width,
        height,
      });
      const headingOffset = details.height > 0 ? Math.max(0, freeHeight) * 0.2 : 0;
      return [
        ...createBackground(input, page.groundY - width / 2),
        ...stage.backing,
        ...createFloor(input, Math.max(stage.horizonY, page.textBottom + 10)),
        ...stage.hero,
        ...placeHeader(input),
        ...offsetLayers(heading.layers, top + headingOffset),
        ...offsetLayers(details.layers, detailTop + Math.max(0, freeHeight) * 0.45),
      ];
    },
  };
}

/** A heading across the top, then a column of details beside a hero on the floor. */
export const showcaseLayout = defineFlowLayout({
  brandStyle: 'bar',
  maxHeaderHeight: FLAT_HEADER_HEIGHT,
  arrangeLayers,
});
