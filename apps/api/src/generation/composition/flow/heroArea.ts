import type { Aspect, Box, Layer } from '@toran/design';
import { getSubjectBox } from '../../../catalog/composition/artworkLayers';
import { createSeal } from '../../../catalog/composition/badges';
import { getSquare } from '../../../catalog/composition/page';
import { stageHero, type Stage } from '../../../catalog/composition/stage';
import type { Artwork } from '../../../catalog/content/artworkManifest';
import { measureCopyWidth } from '../../../catalog/content/copyLimits';
import { omitFields } from '../copyFields';
import type { FlowInput } from './flowLayout';

/** The height of a full-width hero beside little text. */
const HERO_HEIGHTS: Record<Aspect, number> = { '1:1': 380, '4:5': 490, '9:16': 600 };
/** A smaller hero is not recognizable. */
const MIN_HERO_SIZE = 130;
const SEAL_SIZE = 290;
/** In em. */
const MAX_SEAL_FIGURE_WIDTH = 3.4;
const MAX_SEAL_LABEL_WIDTH = 6;

/** The width per height of the heroes that flow layouts can show. */
export const HERO_RATIO_RANGE: [number, number] = [0.7, 2.4];

export function isStageable(hero: Artwork): boolean {
  const { width, height } = getSubjectBox(hero);
  return width / height >= HERO_RATIO_RANGE[0] && width / height <= HERO_RATIO_RANGE[1];
}

export function getMinHeroHeight({ page, heroScale }: FlowInput): number {
  return HERO_HEIGHTS[page.aspect] * heroScale;
}

/** Like `stageHero`, but without a hero if `area` is too small for one. */
export function stageFlowHero(
  input: FlowInput,
  area: Box,
  options?: Parameters<typeof stageHero>[2],
): Stage {
  return Math.min(area.width, area.height) >= MIN_HERO_SIZE
    ? stageHero(input, area, options)
    : { backing: [], hero: [], horizonY: input.page.groundY };
}

/** Returns true if the offer is short enough for a seal, and the hero's area tall enough. */
function hasSeal(input: FlowInput): boolean {
  const { offer, offerPrefix = '', offerSuffix = '' } = input.copy;
  return (
    offer !== undefined &&
    getMinHeroHeight(input) >= SEAL_SIZE &&
    measureCopyWidth(offer.text) <= MAX_SEAL_FIGURE_WIDTH &&
    [offerPrefix, offerSuffix].every((label) => measureCopyWidth(label) <= MAX_SEAL_LABEL_WIDTH)
  );
}

/** Returns `input` without an offer that `createOfferSeal` shows. */
export function omitSealedOffer(input: FlowInput): FlowInput {
  return hasSeal(input) ? { ...input, copy: omitFields(input.copy, ['offer']) } : input;
}

/** Returns the area of a centred hero, which moves left to make room for a seal. */
export function getCenteredHeroArea(input: FlowInput, top: number, bottom: number): Box {
  const area = { x: 110, y: top, width: 860, height: bottom - top };
  return hasSeal(input) && area.height < 560 ? { ...area, x: 90, width: 720 } : area;
}

/** The offer on a seal at the right of the hero in `area`, if it suits one. */
export function createOfferSeal(input: FlowInput, area: Box): Layer[] {
  const centerY = area.y + Math.max(SEAL_SIZE / 2, area.height * 0.4);
  const centerX = input.page.width - 64 - SEAL_SIZE / 2;
  return hasSeal(input) ? createSeal(input, getSquare(centerX, centerY, SEAL_SIZE)) : [];
}
