import { findVideoFault, listImageSources, type DesignDocument } from '@toran/design';
import type { Catalog } from '../../catalog';
import { ApiError } from '../../errors';
import type { LibraryTrack, MusicLibrary } from '../../providers/musicLibrary';
import type { User } from '../../schemas/users';

export function assertValidVideo(document: DesignDocument): void {
  const fault = findVideoFault(document);
  if (fault) {
    throw new ApiError('video_invalid', fault);
  }
}

export function assertArtworkExists(catalog: Catalog, { scenes }: DesignDocument): void {
  for (const source of listImageSources(scenes.flatMap((scene) => scene.layers))) {
    if (source.kind === 'artwork' && !catalog.findArtworkPath(source.artworkId)) {
      throw new ApiError('video_invalid', `Artwork ${source.artworkId} does not exist`);
    }
  }
}

export function getTrack(musicLibrary: MusicLibrary, trackId: string): LibraryTrack {
  const track = musicLibrary.get(trackId);
  if (!track) {
    throw new ApiError('music_track_not_found', `Track ${trackId} does not exist`);
  }
  return track;
}

export function assertMusicUsable(
  musicLibrary: MusicLibrary,
  user: User,
  { video }: DesignDocument,
): void {
  if (!video?.music) {
    return;
  }
  const { trackId, startSec } = video.music;
  const track = getTrack(musicLibrary, trackId);
  if (startSec >= track.durationSec) {
    throw new ApiError(
      'video_invalid',
      `Expected a startSec below ${track.durationSec}, received ${startSec}`,
    );
  }
  if (track.tier === 'premium' && !user.isPremium) {
    throw new ApiError('premium_required', `Track ${trackId} requires Premium`);
  }
}
