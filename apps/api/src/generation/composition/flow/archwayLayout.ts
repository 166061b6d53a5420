import type { Layer } from '@toran/design';
import { createArch } from '../../../catalog/composition/arches';
import { placeHeader } from '../../../catalog/composition/artworkLayers';
import { createFloor } from '../../../catalog/composition/background';
import { createWall } from '../../../catalog/composition/greetingSurfaces';
import { expandBox, getCenteredBox } from '../../../catalog/composition/page';
import { createGradientFill, convertToOutline } from '../../../catalog/composition/shapes';
import { offsetLayers } from '../../../catalog/composition/stack';
import { isDarkPalette } from '../palettes';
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

type ArchSize = { top: number; width: number; crownHeight: number };

/** The arch is wider and flatter around more text. */
function getArchSize({ page, artwork, heroScale }: FlowInput): ArchSize {
  const cappedHeroScale = Math.min(1, heroScale);
  return {
    top: page.textTop - 30 + (artwork.header ? 50 : cappedHeroScale * 16),
    width: Math.round(1016 - cappedHeroScale * 110),
    crownHeight: Math.round(40 + cappedHeroScale * 170),
  };
}

function createArchway(input: FlowInput, { top, width, crownHeight }: ArchSize): Layer[] {
  const { page, palette, options } = input;
  const box = getCenteredBox(width, top, page.height);
  const backingShape = crownHeight > 150 ? options.backingShape : 'disc';
  const style = { color: palette.trim, crownHeight, backingShape };
  const outlineStyle = { ...style, crownHeight: crownHeight + 16 };
  const colors = isDarkPalette(palette)
    ? [palette.depth, palette.background[1]]
    : palette.background;
  return [
    convertToOutline(createArch('arch-outline', expandBox(box, 16), outlineStyle), palette.trim, 2),
    {
      ...createArch('arch', box, style),
      fill: createGradientFill(colors),
      stroke: { color: palette.trim, width: 7 },
    },
  ];
}

function arrangeLayers(input: FlowInput): Arrangement {
  const { page, copy } = input;
  const arch = getArchSize(input);
  const textWidth = arch.width - 60 - arch.crownHeight * 0.3;
  const column = { ...getCenteredBox(textWidth, 0, 0), alignment: 'center' } as const;
  const headingColumn = { ...column, ...getCenteredBox(textWidth - arch.crownHeight * 0.3, 0, 0) };
  const text = stackBlocks(
    [
      createHeading(input, headingColumn, HEADLINE_SIZES[page.aspect]),
      createDetails(omitSealedOffer(input), column),
    ],
    scaleGap(input, 32),
  );
  const textTop = arch.top + 16 + arch.crownHeight * (copy.eyebrow ? 0.5 : 0.7);
  const textBottom = textTop + text.height;
  const heroTop = textBottom + scaleGap(input, 32);
  return {
    spareHeight: Math.min(
      page.textBottom - textBottom,
      page.groundY - heroTop - getMinHeroHeight(input),
    ),
    createLayers: () => {
      const heroArea = getCenteredHeroArea(input, heroTop, page.groundY - 14);
      const stage = stageFlowHero(input, heroArea, { maxBackingSize: arch.width - 110 });
      return [
        ...createWall(input),
        ...createArchway(input, arch),
        ...stage.backing,
        ...createFloor(input, stage.horizonY),
        ...stage.hero,
        ...placeHeader(input),
        ...createOfferSeal(input, heroArea),
        ...offsetLayers(text.layers, textTop),
      ];
    },
  };
}

/** Centred text inside an arch, above a hero that takes the rest. */
export const archwayLayout = defineFlowLayout({
  brandStyle: 'bar',
  maxHeaderHeight: 300,
  arrangeLayers,
});
