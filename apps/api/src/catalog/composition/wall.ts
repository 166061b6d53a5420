import { getReadableTextColor, type Layer } from '@toran/design';
import type { Palette } from '../content/schemas';
import { createBackground } from './artworkLayers';
import type { LayoutInput } from './layout';
import { mixColors } from './surfaceColors';

export function isDarkPalette({ background }: Palette): boolean {
  return getReadableTextColor(background[0]) === '#FFFFFF';
}

/** A background that is dark in every palette, for the surround of an arch or a card. */
export function createWall(input: LayoutInput): Layer[] {
  const { palette } = input;
  const background: Palette['background'] = isDarkPalette(palette)
    ? [palette.backing[1], palette.background[1]]
    : [mixColors(palette.depth, palette.highlight, 0.1), palette.depth];
  return createBackground({ ...input, palette: { ...palette, background, rayOpacity: 0.06 } });
}
