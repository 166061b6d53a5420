import type { BackingShape, Mood, TypefaceId } from '../../catalog/content/schemas';
import type { PosterRequest } from '../posterBrief';

export type StyleProfile = {
  /** A set keeps its own typeface if it is listed, and else takes the first. */
  typefaceIds: [TypefaceId, ...TypefaceId[]];
  moods: Mood[];
  paletteIds: string[];
  backingShapes: BackingShape[];
  /** `rich` prefers garlands and lights, `rays` a sunburst, and `none` removes every ornament. */
  ornaments: 'rich' | 'rays' | 'restrained' | 'none';
};

export const STYLE_PROFILES: Record<PosterRequest['style'], StyleProfile> = {
  festive: {
    typefaceIds: ['festive', 'warm', 'script'],
    moods: ['traditional', 'party'],
    paletteIds: ['maroon', 'retail', 'peacock', 'harvest', 'spice', 'cranberry', 'nightfall'],
    backingShapes: ['petals', 'scallops', 'burst'],
    ornaments: 'rich',
  },
  bold: {
    typefaceIds: ['athletic', 'modern'],
    moods: ['bold'],
    paletteIds: ['tomato', 'cobalt', 'volt', 'pop', 'retail', 'spice'],
    backingShapes: ['burst'],
    ornaments: 'rays',
  },
  elegant: {
    typefaceIds: ['elegant', 'script'],
    moods: ['elegant'],
    paletteIds: ['midnight', 'blush', 'maroon', 'nightfall', 'peacock', 'dusk'],
    backingShapes: ['disc', 'scallops'],
    ornaments: 'restrained',
  },
  classic: {
    typefaceIds: ['warm'],
    moods: ['professional', 'elegant'],
    paletteIds: ['parchment', 'kasavu', 'leaf', 'chutney', 'cranberry', 'holly'],
    backingShapes: ['disc', 'petals'],
    ornaments: 'restrained',
  },
  playful: {
    typefaceIds: ['rounded'],
    moods: ['party'],
    paletteIds: ['pop', 'retail', 'daylight', 'blush', 'harvest', 'cobalt', 'gulal'],
    backingShapes: ['scallops', 'burst'],
    ornaments: 'rich',
  },
  minimal: {
    typefaceIds: ['plain'],
    moods: ['professional', 'calm'],
    paletteIds: ['daylight', 'parchment', 'blush', 'holly', 'kasavu', 'chutney'],
    backingShapes: ['disc', 'rings'],
    ornaments: 'none',
  },
};

/** Replaces every style on a day of mourning or remembrance. */
export const SOLEMN_PROFILE: StyleProfile = {
  typefaceIds: ['elegant'],
  moods: [],
  paletteIds: [],
  backingShapes: [],
  ornaments: 'restrained',
};
