import { isDarkColor, type Color } from '@toran/design';
import type { Content } from '../../catalog/content/loadContent';
import type { CompositionTask } from './compositionTask';
import { TONES } from './derivePalette';
import {
  getPaletteKey,
  isDarkPalette,
  matchesColor,
  resolvePalette,
  type PaletteChoice,
} from './palettes';
import { getHue, isNeutralColor } from './shades';
import type { Theme } from './theme';

export type PaletteOption = {
  choice: PaletteChoice;
  key: string;
  isDark: boolean;
  /** Of the background, in degrees. */
  hue: number;
  /** `hint` if the prompt names its colour, and `brand` if it derives from the brand's. */
  source: 'catalog' | 'hint' | 'brand';
  score: number;
};

const STYLE_PALETTE_SCORE = 2.2;
const TONE_SCORES = { solid: 2.2, deep: 1.2, pale: 1.2, soft: 0.4 };

function createOption(
  content: Content,
  choice: PaletteChoice,
  source: PaletteOption['source'],
  score: number,
): PaletteOption {
  const palette = resolvePalette(content, choice);
  const hue = getHue(palette.background[1]);
  return { choice, key: getPaletteKey(choice), isDark: isDarkPalette(palette), hue, source, score };
}

function listDerivedOptions(
  content: Content,
  { profile }: Theme,
  [color, secondColor]: [Color, Color | null],
  source: PaletteOption['source'],
): PaletteOption[] {
  return TONES.map((tone) => {
    const choice = { kind: 'derived', tone, color, secondColor } as const;
    const isPreferred = tone === 'pale' && profile.ornaments === 'none';
    const score = TONE_SCORES[tone] + (isPreferred ? STYLE_PALETTE_SCORE : 0);
    return createOption(content, choice, source, score);
  });
}

/** An exclusive occasion takes the brand colour only if one of its own palettes has that hue. */
function isUsableBrandColor(content: Content, theme: Theme, color: Color): boolean {
  if (isNeutralColor(color) && !isDarkColor(color)) {
    return false;
  }
  const heroPalettes = theme.heroes
    .flatMap(({ paletteIds }) => paletteIds)
    .flatMap((paletteId) => content.palettes[paletteId] ?? []);
  return !theme.isExclusive || heroPalettes.some((palette) => matchesColor(palette, color));
}

/** If the prompt names a colour, every option shows it. */
export function listPaletteOptions(
  content: Content,
  { input: { brandColor }, brief }: CompositionTask,
  theme: Theme,
): PaletteOption[] {
  const [color, secondColor = null] = brief.designHints.colors;
  const catalogOptions = Object.values(content.palettes)
    .filter((palette) => !color || (!secondColor && matchesColor(palette, color)))
    .map(({ id }) => {
      const score = theme.profile.paletteIds.includes(id) ? STYLE_PALETTE_SCORE : 0;
      return createOption(
        content,
        { kind: 'catalog', paletteId: id },
        color ? 'hint' : 'catalog',
        score,
      );
    });
  if (color) {
    return [...catalogOptions, ...listDerivedOptions(content, theme, [color, secondColor], 'hint')];
  }
  return brandColor && isUsableBrandColor(content, theme, brandColor)
    ? [...catalogOptions, ...listDerivedOptions(content, theme, [brandColor, null], 'brand')]
    : catalogOptions;
}
