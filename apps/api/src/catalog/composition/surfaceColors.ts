import {
  getContrastRatio,
  getReadableTextColor,
  isDarkColor,
  parseChannels,
  type Color,
} from '@toran/design';
import type { Palette } from '../content/schemas';
import type { LayoutInput } from './layout';

export const PAPER_COLOR = '#FFFBF2';

const MIN_TEXT_CONTRAST = 4.6;

/** Returns `first` for a `fraction` of 0, and `second` for 1. Larger values extrapolate. */
export function mixColors(first: Color, second: Color, fraction: number): Color {
  const secondChannels = parseChannels(second);
  const digits = parseChannels(first).map((channel, index) => {
    const mixed = channel + ((secondChannels[index] ?? 0) - channel) * fraction;
    return Math.min(Math.max(Math.round(mixed), 0), 255)
      .toString(16)
      .padStart(2, '0');
  });
  return `#${digits.join('').toUpperCase()}`;
}

/** A surface that stands out from the background: paper on a dark one, `depth` on a light one. */
export function getCardColor({ background, depth }: Palette): Color {
  return isDarkColor(background[0]) ? PAPER_COLOR : depth;
}

/** A light gradient: of the accent colour on a dark background, and a deeper background on a light one. */
export function getPastelColors(palette: Palette): [Color, Color] {
  const { background, accent } = palette;
  return isDarkColor(background[0])
    ? [mixColors(accent, '#FFFFFF', 0.74), mixColors(accent, '#FFFFFF', 0.36)]
    : [mixColors('#FFFFFF', background[1], 1.4), mixColors('#FFFFFF', background[1], 2.2)];
}

/** Returns `input` with the colours of its palette that are readable on `surface`. */
export function adaptToSurface(input: LayoutInput, surface: Color): LayoutInput {
  const { palette } = input;
  const { background, brand, depth } = palette;

  function selectReadable(candidates: Color[]): Color {
    const isReadable = (color: Color): boolean =>
      getContrastRatio(color, surface) >= MIN_TEXT_CONTRAST;
    return [...candidates, depth, PAPER_COLOR].find(isReadable) ?? getReadableTextColor(surface);
  }

  const accent = selectReadable([
    palette.highlight,
    palette.accent,
    brand.accentColor,
    background[1],
  ]);
  const colors = {
    headline: selectReadable([palette.headline]),
    highlight: accent,
    eyebrow: accent,
    body: selectReadable([palette.body]),
    accent,
    accentText: surface,
  };
  return { ...input, palette: { ...palette, ...colors } };
}
