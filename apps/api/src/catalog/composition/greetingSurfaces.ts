import { getContrastRatio, isDarkColor, type Color, type Layer } from '@toran/design';
import type { Palette } from '../content/schemas';
import { createBackground } from './background';
import type { LayoutInput } from './layout';
import { adaptToSurface, mixColors } from './surfaceColors';

const MIN_HEADLINE_CONTRAST = 4.5;

/** A background that is dark in every palette, for the surround of an arch or a card. */
export function createWall(input: LayoutInput): Layer[] {
  const { palette } = input;
  const background: Palette['background'] = isDarkColor(palette.background[0])
    ? [palette.backing[1], palette.background[1]]
    : [mixColors(palette.depth, palette.highlight, 0.1), palette.depth];
  return createBackground({ ...input, palette: { ...palette, background, rayOpacity: 0.06 } });
}

/** Like `adaptToSurface`, but the headline takes the backing's colour where that is readable. */
export function adaptToPanel(input: LayoutInput, surface: Color): LayoutInput {
  const { palette } = adaptToSurface(input, surface);
  const isReadable = getContrastRatio(palette.backing[1], surface) >= MIN_HEADLINE_CONTRAST;
  const headline = isReadable ? palette.backing[1] : palette.headline;
  return { ...input, palette: { ...palette, headline } };
}
