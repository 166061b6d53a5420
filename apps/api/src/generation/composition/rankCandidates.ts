import type { Candidate } from './candidates';
import { getHueDistance } from './shades';

/** The penalty for each earlier result that shares a trait. */
const PENALTIES = {
  similarLayout: 2,
  palette: 4,
  paletteAndHero: 100,
  hero: 1.2,
  header: 1.2,
  backdrop: 0.6,
  lightness: 0.5,
  shade: 1.5,
};
const MAX_SHADE_HUE_DISTANCE = 20;
/** The second result takes the brand colour if the first has not. */
const FIRST_BRAND_SCORE = 20;
const THIRD_BRAND_PENALTY = 5;

const SIMILAR_LAYOUT_IDS = [
  ['arch', 'flow-archway'],
  ['cameo', 'curved-split', 'invitation', 'flow-banner'],
  ['rising-hero', 'landscape', 'flow-tower'],
  ['flow-showcase', 'flow-side-card'],
];

function getSimilarity({ look, palette }: Candidate, other: Candidate): number {
  const sharesSlot = (slot: 'hero' | 'header' | 'backdrop'): boolean =>
    look.slots[slot] !== undefined && look.slots[slot] === other.look.slots[slot];
  const sharesPalette = palette.key === other.palette.key;
  const sharesLightness = palette.isDark === other.palette.isDark;
  const sharesHue = getHueDistance(palette.hue, other.palette.hue) <= MAX_SHADE_HUE_DISTANCE;
  const hasSimilarLayout = SIMILAR_LAYOUT_IDS.some(
    (ids) => ids.includes(look.layoutId) && ids.includes(other.look.layoutId),
  );
  return (
    (hasSimilarLayout ? PENALTIES.similarLayout : 0) +
    (sharesPalette ? PENALTIES.palette : 0) +
    (sharesPalette && sharesSlot('hero') ? PENALTIES.paletteAndHero : 0) +
    (sharesSlot('hero') ? PENALTIES.hero : 0) +
    (sharesSlot('header') ? PENALTIES.header : 0) +
    (sharesSlot('backdrop') ? PENALTIES.backdrop : 0) +
    (sharesLightness ? PENALTIES.lightness : 0) +
    (sharesLightness && sharesHue ? PENALTIES.shade : 0)
  );
}

function getBrandScore(selected: Candidate[]): number {
  const brandCount = selected.filter(({ palette }) => palette.source === 'brand').length;
  if (brandCount === 0) {
    return selected.length > 0 ? FIRST_BRAND_SCORE : 0;
  }
  return brandCount > 1 ? -THIRD_BRAND_PENALTY : 0;
}

/** Returns the candidates for the result after `selected`: those of other layouts, best first. */
export function rankCandidates(candidates: Candidate[], selected: Candidate[]): Candidate[] {
  const brandScore = getBrandScore(selected);
  return candidates
    .filter(({ look }) => selected.every((other) => other.look.layoutId !== look.layoutId))
    .map((candidate) => ({
      ...candidate,
      score: selected.reduce(
        (score, other) => score - getSimilarity(candidate, other),
        candidate.score + (candidate.palette.source === 'brand' ? brandScore : 0),
      ),
    }))
    .sort((first, second) => second.score - first.score);
}
