import { isDarkColor, type Color } from '@toran/design';
import { getRecord, type Content } from '../../catalog/content/loadContent';
import type { Palette } from '../../catalog/content/schemas';
import { derivePalette, type Tone } from './derivePalette';
import { getChroma, getHue, getHueDistance, isNeutralColor } from './shades';

/** A palette of the catalog, or one that is derived from a main colour and an optional second. */
export type PaletteChoice =
  | { kind: 'catalog'; paletteId: string }
  | { kind: 'derived'; tone: Tone; color: Color; secondColor: Color | null };

const MAX_HUE_DISTANCE = 14;
/** A paler background reads as white or cream, whatever its hue. */
const MIN_LIGHT_BACKGROUND_CHROMA = 90;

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

/** Returns true if the background of `palette` reads as a shade of `color`. */
export function matchesColor(palette: Palette, color: Color): boolean {
  const [, background] = palette.background;
  if (isNeutralColor(color) || isNeutralColor(background)) {
    return [color, background].every((other) => isNeutralColor(other) && isDarkColor(other));
  }

  return (
    (isDarkPalette(palette) || getChroma(background) >= MIN_LIGHT_BACKGROUND_CHROMA) &&
    getHueDistance(getHue(background), getHue(color)) <= MAX_HUE_DISTANCE
  );
}
