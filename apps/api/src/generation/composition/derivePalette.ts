import { getContrastRatio, type Color } from '@toran/design';
import { mixColors } from '../../catalog/composition/surfaceColors';
import type { Palette } from '../../catalog/content/schemas';
import { darkenColor, getHue, isNeutralColor, lightenColor, setLightness } from './shades';

/** The background: the colour itself, nearly black, nearly white, or a pastel. Best first. */
export const TONES = ['solid', 'deep', 'pale', 'soft'] as const;
export type Tone = (typeof TONES)[number];

const WHITE = '#FFFFFF';
const BLACK = '#000000';
const GOLD = '#FFD866';
const CHARCOAL = '#17130F';
const BROWN = '#A8400A';
const YELLOW_HUE = 52;
const MAX_YELLOW_DISTANCE = 14;
/** White, grey and black have no hue, so their tones differ in the accent. */
const NEUTRAL_ACCENTS: Record<Tone, Color> = {
  solid: '#F5B81E',
  deep: '#FF5A4D',
  pale: '#1746B8',
  soft: '#0A7378',
};
/** A colour with more contrast than this against black turns muddy when darkened. */
const MIN_BRIGHT_CONTRAST = 7;

function isBrightColor(color: Color): boolean {
  return getContrastRatio(color, BLACK) >= MIN_BRIGHT_CONTRAST;
}

function createDarkPalette(top: Color, backingColor: Color, accentColor: Color): Palette {
  const depth = mixColors(top, BLACK, 0.62);
  const accent = lightenColor(accentColor, top, 5.6);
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

/** Yellow darkens to olive, so its shades are brown. */
function getShadeBase(color: Color): Color {
  return Math.abs(getHue(color) - YELLOW_HUE) <= MAX_YELLOW_DISTANCE ? BROWN : color;
}

function createLightPalette(background: [Color, Color], color: Color, accentColor: Color): Palette {
  const [, bottom] = background;
  const shadeBase = getShadeBase(color);
  const depth = darkenColor(shadeBase, WHITE, 13);
  const textColor = darkenColor(depth, bottom, 7);
  const accent = darkenColor(getShadeBase(accentColor), bottom, 5.2);
  return {
    id: 'derived',
    background,
    depth,
    backing: [mixColors(bottom, WHITE, 0.6), mixColors(bottom, color, 0.3)],
    shade: darkenColor(shadeBase, WHITE, 4),
    trim: darkenColor(color, WHITE, 3),
    headline: textColor,
    highlight: accent,
    eyebrow: accent,
    body: textColor,
    accent,
    accentText: WHITE,
    rayOpacity: 0.2,
    brand: {
      backgroundColor: depth,
      textColor: WHITE,
      accentColor: lightenColor(color, depth, 7),
      accentTextColor: depth,
    },
  };
}

function deriveNeutralPalette(tone: Tone, color: Color, secondColor: Color | null): Palette {
  const accentColor = secondColor ?? NEUTRAL_ACCENTS[tone];
  if (!isBrightColor(color)) {
    const top = lightenColor(darkenColor(color, WHITE, 8), BLACK, 1.15);
    return createDarkPalette(
      top,
      tone === 'solid' ? top : darkenColor(accentColor, WHITE, 5),
      accentColor,
    );
  }
  const bottom = lightenColor(
    mixColors(color, accentColor, tone === 'soft' ? 0.1 : 0.03),
    BLACK,
    12,
  );
  return createLightPalette([lightenColor(color, BLACK, 14), bottom], accentColor, accentColor);
}

/** Returns a palette in which `color` dominates and all text is readable. */
export function derivePalette(tone: Tone, color: Color, secondColor: Color | null): Palette {
  if (isNeutralColor(color)) {
    return deriveNeutralPalette(tone, color, secondColor);
  }
  const darkSecondColor = secondColor && !isBrightColor(secondColor) ? secondColor : CHARCOAL;
  const getTint = (minContrast: number): Color => lightenColor(color, BLACK, minContrast);
  const createTintedPalette = (top: Color, bottom: Color): Palette =>
    createLightPalette([top, bottom], color, secondColor ?? color);
  switch (tone) {
    case 'solid':
      return isBrightColor(color)
        ? createTintedPalette(mixColors(getTint(9), WHITE, 0.25), getTint(9))
        : createDarkPalette(darkenColor(color, WHITE, 7.2), color, secondColor ?? GOLD);
    case 'deep':
      return isBrightColor(color)
        ? createDarkPalette(darkenColor(darkSecondColor, WHITE, 11), color, color)
        : createDarkPalette(darkenColor(color, WHITE, 13), color, secondColor ?? getTint(12));
    case 'pale':
      return createTintedPalette(setLightness(color, 0.97), getTint(16.5));
    case 'soft':
      return createTintedPalette(mixColors(getTint(15), WHITE, 0.3), getTint(12.5));
  }
}
