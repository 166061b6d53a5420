import type { MusicTrack } from '../../../api/types';

const GROUP_NAMES = ['festivals', 'business', 'celebrations', 'peaceful', 'other'] as const;

export type MusicGroup = { name: (typeof GROUP_NAMES)[number]; tracks: MusicTrack[] };

const GROUPS_BY_MOOD = {
  festive: 'festivals',
  harvest: 'festivals',
  eid: 'festivals',
  christmas: 'festivals',
  patriotic: 'festivals',
  upbeat: 'business',
  corporate: 'business',
  workout: 'business',
  birthday: 'celebrations',
  wedding: 'celebrations',
  calm: 'peaceful',
  devotional: 'peaceful',
  solemn: 'peaceful',
} satisfies Record<string, MusicGroup['name']>;

/** A newer server can send a mood that this version has no name for. */
export function isKnownMood(mood: string): mood is keyof typeof GROUPS_BY_MOOD {
  return mood in GROUPS_BY_MOOD;
}

export function groupTracks(tracks: MusicTrack[]): MusicGroup[] {
  return GROUP_NAMES.map((name) => ({
    name,
    tracks: tracks.filter(
      ({ mood }) => (isKnownMood(mood) ? GROUPS_BY_MOOD[mood] : 'other') === name,
    ),
  })).filter((group) => group.tracks.length > 0);
}
