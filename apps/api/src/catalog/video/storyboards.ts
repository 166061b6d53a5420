import type { Transition } from '@toran/design';
import { createArchwaySurface } from './surfaces/archway';
import { createBandSurface } from './surfaces/band';
import { createCloseUpSurface } from './surfaces/closeUp';
import { createCornerSurface } from './surfaces/corner';
import { createRosetteSurface } from './surfaces/rosette';
import type { CreateSurface } from './surfaces/surface';

/** How the scenes after the opening look. No surface occurs twice in one storyboard. */
export type Storyboard = {
  transition: Transition;
  /** For the figure of an offer, or the date of an event. */
  highlight: CreateSurface;
  sentence: CreateSurface;
  closing: CreateSurface;
};

export const STORYBOARDS = {
  burst: {
    transition: 'zoom',
    highlight: createRosetteSurface,
    sentence: createCornerSurface,
    closing: createBandSurface,
  },
  sweep: {
    transition: 'wipe',
    highlight: createBandSurface,
    sentence: createCornerSurface,
    closing: createCloseUpSurface,
  },
  showcase: {
    transition: 'slide',
    highlight: createCornerSurface,
    sentence: createCloseUpSurface,
    closing: createRosetteSurface,
  },
  impact: {
    transition: 'slide',
    highlight: createBandSurface,
    sentence: createCornerSurface,
    closing: createRosetteSurface,
  },
  procession: {
    transition: 'slide',
    highlight: createRosetteSurface,
    sentence: createArchwaySurface,
    closing: createCloseUpSurface,
  },
  blossom: {
    transition: 'zoom',
    highlight: createArchwaySurface,
    sentence: createCornerSurface,
    closing: createRosetteSurface,
  },
  threshold: {
    transition: 'wipe',
    highlight: createBandSurface,
    sentence: createArchwaySurface,
    closing: createRosetteSurface,
  },
  remembrance: {
    transition: 'fade',
    highlight: createRosetteSurface,
    sentence: createArchwaySurface,
    closing: createCornerSurface,
  },
  tribute: {
    transition: 'fade',
    highlight: createRosetteSurface,
    sentence: createCloseUpSurface,
    closing: createCornerSurface,
  },
} satisfies Record<string, Storyboard>;

export type StoryboardId = keyof typeof STORYBOARDS;

const SIMILAR_SURFACES_BY_LAYOUT: Record<string, CreateSurface> = {
  arch: createArchwaySurface,
  cameo: createCloseUpSurface,
  'cover-story': createCloseUpSurface,
};

/** Returns true if a scene of the storyboard would repeat the composition of the opening. */
export function resemblesOpening(storyboardId: StoryboardId, layoutId: string): boolean {
  const { sentence, closing }: Storyboard = STORYBOARDS[storyboardId];
  return [sentence, closing].some((surface) => surface === SIMILAR_SURFACES_BY_LAYOUT[layoutId]);
}
