import { getContrastRatio, type Color } from '@toran/design';
import { mixColors } from '../../catalog/composition/surfaceColors';
import type { Palette } from '../../catalog/content/schemas';
import { darken, lighten, setLightness } from './shades';

/** The background: the colour itself, nearly black, nearly white, or a pastel. Best first. */
export const TONES = ['solid', 'deep', 'pale', 'soft'] as const;
export type Tone = (typeof TONES)[number];

const WHITE = '#FFFFFF';
const BLACK = '#000000';
const GOLD = '#FFD866';
const CHARCOAL = '#17130F';
/** A colour with more contrast than this against black turns muddy when darkened. */
const MIN_BRIGHT_CONTRAST = 7;

function isBrightColor(color: Color): boolean {
  return getContrastRatio(color, BLACK) >= MIN_BRIGHT_CONTRAST;
}

function createDarkPalette(top: Color, backingColor: Color, accentColor: Color): Palette {
  const depth = mixColors(top, BLACK, 0.62);
  const accent = lighten(accentColor, top, 5.6);
  const backing = mixColors(top, backingColor, 0.8);
  return {
    id: 'derived',
    background: [top, mixColors(top, BLACK, 0.28)],
    depth,
    backing: [mixColors(backing, WHITE, 0.2), mixColors(top, backing, 0.55)],
    shade: depth,
    trim: accent,
    headline: WHITE,
    highlight: accent,
    eyebrow: accent,
    body: WHITE,
    accent,
    accentText: depth,
    rayOpacity: 0.05,
    brand: {
      backgroundColor: WHITE,
      textColor: depth,
      accentColor: top,
      accentTextColor: WHITE,
    },
  };
}

function createLightPalette(background: [Color, Color], color: Color, accentColor: Color): Palette {
  const [, bottom] = background;
  const depth = darken(color, WHITE, 12);
  const ink = darken(depth, bottom, 7);
  const accent = darken(accentColor, bottom, 5.2);
  return {
    id: 'derived',
    background,
    depth,
    backing: [mixColors(bottom, WHITE, 0.6), mixColors(bottom, color, 0.3)],
    shade: darken(color, WHITE, 4),
    trim: darken(color, WHITE, 3),
    headline: ink,
    highlight: accent,
    eyebrow: accent,
    body: ink,
    accent,
    accentText: WHITE,
    rayOpacity: 0.2,
    brand: {
      backgroundColor: depth,
      textColor: WHITE,
      accentColor: lighten(color, depth, 7),
      accentTextColor: depth,
    },
  };
}

/** Returns a palette in which `color` dominates and all text is readable. */
export function derivePalette(tone: Tone, color: Color, secondColor: Color | null): Palette {
  const isBright = isBrightColor(color);
  const darkSecondColor = secondColor && !isBrightColor(secondColor) ? secondColor : CHARCOAL;
  const getTint = (minContrast: number): Color => lighten(color, BLACK, minContrast);
  const createTintedPalette = (top: Color, bottom: Color): Palette =>
    createLightPalette([top, bottom], color, secondColor ?? color);
  switch (tone) {
    case 'solid':
      return isBright
        ? createTintedPalette(mixColors(getTint(9), WHITE, 0.25), getTint(9))
        : createDarkPalette(darken(color, WHITE, 7.2), color, secondColor ?? GOLD);
    case 'deep':
      return isBright
        ? createDarkPalette(darken(darkSecondColor, WHITE, 11), color, color)
        : createDarkPalette(darken(color, WHITE, 13), color, secondColor ?? getTint(12));
    case 'pale':
      return createTintedPalette(setLightness(color, 0.97), getTint(16.5));
    case 'soft':
      return createTintedPalette(mixColors(getTint(15), WHITE, 0.3), getTint(12.5));
  }
}
