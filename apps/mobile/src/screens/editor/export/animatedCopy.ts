import { animatePoster, listImageSources, type DesignDocument, type Layer } from '@toran/design';

import type { MusicTrack } from '../../../api/types';

/** Matched against the words of artwork ids, in this order. */
const MOOD_KEYWORDS: [string, string[]][] = [
  ['solemn', ['thorns', 'charkha']],
  ['eid', ['crescent', 'crescents', 'mosque', 'minaret', 'khurma', 'iftar']],
  ['christmas', ['christmas', 'baubles', 'snowfall', 'plum']],
  ['patriotic', ['tricolour', 'india', 'fort']],
  ['harvest', ['pongal', 'sugarcane', 'bonfire', 'kites', 'wheat', 'harvest', 'pookalam', 'onam']],
  ['birthday', ['birthday']],
  ['workout', ['dumbbell', 'kettlebell', 'exercise', 'bench']],
  ['devotional', ['shrine', 'bells', 'trishul', 'flute', 'padukas', 'stupa', 'jain', 'puja']],
  ['festive', ['diya', 'diyas', 'fireworks', 'gulal', 'rangoli', 'dhol', 'dhak', 'garba', 'rakhi']],
];

/** Suits any subject, also a solemn one. */
const FALLBACK_MOOD = 'calm';

/** Returns the moods that suit `layers`, the most fitting first. */
function listMoods(layers: Layer[]): string[] {
  const words = listImageSources(layers).flatMap((source) =>
    source.kind === 'artwork' ? source.artworkId.split('-') : [],
  );
  const artworkMoods = MOOD_KEYWORDS.filter(([, keywords]) =>
    keywords.some((keyword) => words.includes(keyword)),
  ).map(([mood]) => mood);
  const hasOffer = layers.some(
    (layer) => layer.kind === 'text' && ['discount', 'price'].includes(layer.role),
  );
  return [...artworkMoods, ...(hasOffer ? ['upbeat'] : []), FALLBACK_MOOD];
}

/** Returns `poster` as a video with the free track that suits it best, if `tracks` has one. */
export function createAnimatedCopy(poster: DesignDocument, tracks: MusicTrack[]): DesignDocument {
  const document = animatePoster(poster);
  const freeTracks = tracks.filter(({ tier }) => tier === 'free');
  const fittingTracks = listMoods(poster.scenes[0].layers).flatMap((mood) =>
    freeTracks.filter((track) => track.mood === mood),
  );
  const track = fittingTracks[0] ?? freeTracks[0];
  if (!track || !document.video) {
    return document;
  }
  return { ...document, video: { ...document.video, music: { trackId: track.id, startSec: 0 } } };
}
