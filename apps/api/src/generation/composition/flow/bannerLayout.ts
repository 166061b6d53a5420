import type { Layer } from '@toran/design';
import { placeHeader } from '../../../catalog/composition/artworkLayers';

import { createBackground } from '../../../catalog/composition/background';
import { CONTENT_WIDTH, MARGIN } from '../../../catalog/composition/page';
import { createPath } from '../../../catalog/composition/shapes';
import { offsetLayers } from '../../../catalog/composition/stack';
import { adaptToSurface, getCardColor } from '../../../catalog/composition/surfaceColors';
import { stackBlocks } from './cells';
import { createDetails } from './details';
import { defineFlowLayout, type Arrangement, type FlowInput } from './flowLayout';
import { createHeading } from './heading';
import { HEADLINE_SIZES } from './headingZone';
import {
  createOfferSeal,
  getCenteredHeroArea,
  getMinHeroHeight,
  omitSealedOffer,
  stageFlowHero,
} from './heroArea';
import { scaleGap } from './sizes';

const CURVE_DEPTH = 56;

/** A panel down to the bottom edge, whose top edge dips to `top` at the centre. */
function createPanel({ page, palette }: FlowInput, top: number): Layer[] {
  const { width } = page;
  const y = top - CURVE_DEPTH;
  const box = { x: 0, y, width, height: Math.round(page.height - y) };
  const data = `M0 0Q${width / 2} ${2 * CURVE_DEPTH} ${width} 0V${box.height}H0Z`;
  return [
    createPath('panel-edge', { ...box, y: y - 10 }, data, palette.trim),
    createPath('panel', box, data, getCardColor(palette)),
  ];
}

function arrangeLayers(input: FlowInput): Arrangement {
  const { page, palette, artwork } = input;
  const panelPalette = adaptToSurface(input, getCardColor(palette)).palette;
  const panelInput = { ...omitSealedOffer(input), palette: panelPalette };
  const column = { x: MARGIN, width: CONTENT_WIDTH, alignment: 'center' } as const;
  const text = stackBlocks(
    [
      createHeading(panelInput, column, HEADLINE_SIZES[page.aspect] * 0.9),
      createDetails(panelInput, column),
    ],
    scaleGap(input, 32),
  );
  const textTop = page.textBottom - text.height;
  const panelTop = textTop - scaleGap(input, 58);
  const heroTop = page.textTop + (artwork.header ? 20 : -24);
  return {
    spareHeight: Math.min(
      textTop - page.textTop,
      input.heroScale > 0 ? panelTop - heroTop - getMinHeroHeight(input) : 0,
    ),
    createLayers: () => {
      const heroArea = getCenteredHeroArea(input, heroTop, panelTop + 12);
      const stage = stageFlowHero(input, heroArea);
      return [
        ...createBackground(input, (heroTop + panelTop) / 2),
        ...stage.backing,
        ...placeHeader(input),
        ...createPanel(input, panelTop),
        ...stage.hero,
        ...createOfferSeal(input, heroArea),
        ...offsetLayers(text.layers, textTop),
      ];
    },
  };
}

/** The hero above a curved panel that grows upwards with its text. */
export const bannerLayout = defineFlowLayout({
  brandStyle: 'bar',
  maxHeaderHeight: Infinity,
  arrangeLayers,
});
