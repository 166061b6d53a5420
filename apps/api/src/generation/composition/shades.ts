import { getContrastRatio, parseChannels, type Color } from '@toran/design';

const LIGHTNESS_STEP = 0.015;
/** A colour of less chroma is white, grey or black. */
const MIN_CHROMA = 24;

/** From 0 to 255. */
export function getChroma(color: Color): number {
  const channels = parseChannels(color);
  return Math.max(...channels) - Math.min(...channels);
}

export function isNeutralColor(color: Color): boolean {
  return getChroma(color) < MIN_CHROMA;
}

/** In degrees, from -180 to 180: 0 is red and 60 is yellow. */
export function getHue(color: Color): number {
  const [red, green, blue] = parseChannels(color);
  return (Math.atan2(Math.sqrt(3) * (green - blue), 2 * red - green - blue) * 180) / Math.PI;
}

export function getHueDistance(first: number, second: number): number {
  const distance = Math.abs(first - second);
  return Math.min(distance, 360 - distance);
}

/** The lightness of HSL, from 0 to 1. */
function getLightness(color: Color): number {
  const channels = parseChannels(color);
  return (Math.max(...channels) + Math.min(...channels)) / 2 / 255;
}

/** Keeps the hue and the saturation, so that a shade stays as vivid as `color`. */
export function setLightness(color: Color, lightness: number): Color {
  const getMaxChroma = (value: number): number => 1 - Math.abs(2 * value - 1);
  const oldLightness = getLightness(color);
  const chromaRatio = getMaxChroma(lightness) / (getMaxChroma(oldLightness) || 1);
  const digits = parseChannels(color).map((channel) => {
    const value = lightness + (channel / 255 - oldLightness) * chromaRatio;
    return Math.round(Math.max(0, value) * 255)
      .toString(16)
      .padStart(2, '0');
  });
  return `#${digits.join('').toUpperCase()}`;
}

function shiftLightness(color: Color, step: number, other: Color, minContrast: number): Color {
  for (let lightness = getLightness(color); lightness >= 0 && lightness <= 1; lightness += step) {
    const shade = setLightness(color, lightness);
    const luminanceChange = getContrastRatio(shade, '#000000') - getContrastRatio(other, '#000000');
    if (
      Math.sign(luminanceChange) === Math.sign(step) &&
      getContrastRatio(shade, other) >= minContrast
    ) {
      return shade;
    }
  }
  return step < 0 ? '#000000' : '#FFFFFF';
}

/** Returns the lightest shade of `color` that is darker than `other` by `minContrast`. */
export function darkenColor(color: Color, other: Color, minContrast: number): Color {
  return shiftLightness(color, -LIGHTNESS_STEP, other, minContrast);
}

/** Returns the darkest tint of `color` that is lighter than `other` by `minContrast`. */
export function lightenColor(color: Color, other: Color, minContrast: number): Color {
  return shiftLightness(color, LIGHTNESS_STEP, other, minContrast);
}
