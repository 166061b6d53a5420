import { crc32 } from 'node:zlib';
import type { Artwork } from '../../catalog/content/artworkManifest';
import type { Content } from '../../catalog/content/loadContent';
import type { ArtworkSet } from '../../catalog/content/schemas';
import { LAYOUTS } from '../../catalog/layouts';
import { acceptsHero, insertHero } from '../../catalog/openSets';
import type { CompositionTask } from './compositionTask';
import { createLook, parseCombinationKey, type Look } from './look';
import { listPaletteOptions, type PaletteOption } from './paletteOptions';
import { isDarkPalette } from './palettes';
import { selectTheme, type Theme } from './theme';
import { listThemedSets } from './themedSets';

/** A look, and how well it suits the brief before any text is set. */
export type Candidate = { look: Look; palette: PaletteOption; score: number };

const SCORES = {
  /** A catalog layout was drawn for its fields, so it looks better where they fit. */
  catalogLayout: 1,
  subjectMood: 1.2,
  ownSet: 2.4,
  ornament: 1,
  backingShape: 0.4,
  namedHero: 1.5,
  laterHero: -0.6,
  /** A layout or a palette that the user has already received for the prompt. */
  repetition: -1.5,
  /** A palette that the hero does not list, although it lists one of the same lightness. */
  unlistedPalette: -1.3,
  /** A light palette for a hero or a set that lists only dark ones, or the reverse. */
  otherLightness: -5,
};

/** From 0 to 1, and the same for the same arguments. */
function getJitter(seed: string, trait: string): number {
  return (Math.imul(crc32(`${seed} ${trait}`), 0x9e3779b1) >>> 0) / 2 ** 32;
}

function scoreOrnaments({ slots, hasRays }: ArtworkSet, { profile }: Theme): number {
  switch (profile.ornaments) {
    case 'rich':
      return slots.header ? SCORES.ornament : 0;
    case 'rays':
      return hasRays ? SCORES.ornament : 0;
    case 'restrained':
    case 'none':
      return hasRays ? -SCORES.ornament : 0;
  }
}

function scoreSet(artworkSet: ArtworkSet, theme: Theme): number {
  const { openTo, backingShape } = artworkSet;
  const hasSubjectMood = openTo?.moods.some((mood) => theme.subjectMoods.includes(mood));
  const hasStyleBacking = backingShape && theme.profile.backingShapes.includes(backingShape);
  return (
    (artworkSet.layoutId in LAYOUTS ? SCORES.catalogLayout : 0) +
    (openTo ? 0 : SCORES.ownSet) +
    (hasSubjectMood ? SCORES.subjectMood : 0) +
    (hasStyleBacking ? SCORES.backingShape : 0) +
    scoreOrnaments(artworkSet, theme)
  );
}

function scoreHero(hero: Artwork | undefined, { heroes, namedHeroCount }: Theme): number {
  const index = hero ? Math.max(0, heroes.indexOf(hero)) : 0;
  return (index < namedHeroCount ? SCORES.namedHero : 0) + index * SCORES.laterHero;
}

/** Scores `option` against the palettes that a set or a hero lists. */
function scorePaletteMatch(content: Content, paletteIds: string[], option: PaletteOption): number {
  if (paletteIds.includes(option.key)) {
    return 0;
  }
  const hasLightness = paletteIds
    .flatMap((paletteId) => content.palettes[paletteId] ?? [])
    .some((palette) => isDarkPalette(palette) === option.isDark);
  if (!hasLightness) {
    return SCORES.otherLightness;
  }
  return option.source === 'catalog' ? SCORES.unlistedPalette : 0;
}

function acceptsPalette(
  content: Content,
  { openTo, paletteIds, slots }: ArtworkSet,
  option: PaletteOption,
): boolean {
  // A frame has colours of its own, which would dominate the requested one.
  if (slots.frame && option.source !== 'catalog') {
    return false;
  }
  return openTo && option.source === 'catalog'
    ? paletteIds.includes(option.key)
    : scorePaletteMatch(content, paletteIds, option) > SCORES.otherLightness;
}

/** Returns every combination of a set, a hero and a palette that the brief permits. */
export function listCandidates(content: Content, task: CompositionTask): Candidate[] {
  const { seed, excludedCombinationKeys } = task.input;
  const received = excludedCombinationKeys.map(parseCombinationKey);
  const scoreRepetition = (trait: keyof (typeof received)[number], value: string): number =>
    SCORES.repetition * Math.sqrt(received.filter((other) => other[trait] === value).length);
  const theme = selectTheme(content, task);
  const palettes = listPaletteOptions(content, task, theme).map((option) => ({
    ...option,
    score: option.score + getJitter(seed, option.key) + scoreRepetition('paletteKey', option.key),
  }));

  return listThemedSets(content, theme).flatMap((artworkSet) => {
    const { id, layoutId, openTo, paletteIds, slots } = artworkSet;
    const setScore =
      scoreSet(artworkSet, theme) +
      getJitter(seed, id) +
      getJitter(seed, layoutId) +
      scoreRepetition('layoutId', layoutId);
    const heroes = openTo
      ? theme.heroes.filter((hero) => acceptsHero(artworkSet, hero))
      : [content.artwork[slots.hero ?? '']];
    const setPalettes = palettes.filter((palette) => acceptsPalette(content, artworkSet, palette));
    return heroes.flatMap((hero) => {
      const heroSet = insertHero(artworkSet, hero?.id ?? null);
      const heroScore = setScore + scoreHero(hero, theme);
      return setPalettes.map((palette) => ({
        look: createLook(heroSet, palette.choice),
        palette,
        score:
          heroScore +
          palette.score +
          scorePaletteMatch(content, hero?.paletteIds ?? paletteIds, palette),
      }));
    });
  });
}
