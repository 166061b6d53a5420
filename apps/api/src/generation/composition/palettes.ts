import { parseChannels, type Color } from '@toran/design';
import { isDarkColor } from '../../catalog/composition/surfaceColors';
import { getRecord, type Content } from '../../catalog/content/loadContent';
import type { Palette } from '../../catalog/content/schemas';
import { derivePalette, type Tone } from './derivePalette';

/** A palette of the catalog, or one that is derived from a main colour and an optional second. */
export type PaletteChoice =
  | { kind: 'catalog'; paletteId: string }
  | { kind: 'derived'; tone: Tone; color: Color; secondColor: Color | null };

const MAX_HUE_DISTANCE = 14;
/** The difference between a colour's largest and smallest channel, below which it has no hue. */
const MIN_CHROMA = 24;
/** A paler background reads as white, whatever its hue. */
const MIN_BACKGROUND_CHROMA = 30;

export function getPaletteKey(choice: PaletteChoice): string {
  return choice.kind === 'catalog'
    ? choice.paletteId
    : [choice.tone, choice.color, choice.secondColor].join(' ');
}

export function resolvePalette(content: Content, choice: PaletteChoice): Palette {
  return choice.kind === 'catalog'
    ? getRecord(content.palettes, choice.paletteId, 'palette')
    : derivePalette(choice.tone, choice.color, choice.secondColor);
}

export function isDarkPalette({ background }: Palette): boolean {
  return isDarkColor(background[0]);
}

function getChroma(color: Color): number {
  const channels = parseChannels(color);
  return Math.max(...channels) - Math.min(...channels);
}

export function isNeutralColor(color: Color): boolean {
  return getChroma(color) < MIN_CHROMA;
}

/** In degrees. */
function getHue(color: Color): number {
  const [red, green, blue] = parseChannels(color);
  return (Math.atan2(Math.sqrt(3) * (green - blue), 2 * red - green - blue) * 180) / Math.PI;
}

/** Returns true if the background of `palette` reads as a shade of `color`. */
export function matchesColor(palette: Palette, color: Color): boolean {
  const [top, background] = palette.background;
  if (isNeutralColor(color)) {
    return isNeutralColor(top) && isDarkColor(top) === isDarkColor(color);
  }
  const distance = Math.abs(getHue(background) - getHue(color));
  return (
    getChroma(background) >= MIN_BACKGROUND_CHROMA &&
    Math.min(distance, 360 - distance) <= MAX_HUE_DISTANCE
  );
}
