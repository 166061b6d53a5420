import type { DesignDocument } from '@toran/design';
import { ApiError } from '../../errors';
import type { LibraryTrack, MusicLibrary } from '../../providers/musicLibrary';
import type { User } from '../../schemas/users';

const MIN_DURATION_SEC = 5;
const MAX_DURATION_SEC = 30;

/** Throws unless `document` is a video of a permitted duration. */
export function getValidDurationSec({ video, scenes }: DesignDocument): number {
  if (!video || scenes.some((scene) => scene.durationSec === undefined)) {
    throw new ApiError('video_invalid', 'Expected video settings and a durationSec in each scene');
  }
  const totalSec = scenes.reduce((sum, scene) => sum + (scene.durationSec ?? 0), 0);
  // Rounding removes the floating-point error of the sum.
  const durationSec = Math.round(totalSec * 100) / 100;
  if (durationSec < MIN_DURATION_SEC || durationSec > MAX_DURATION_SEC) {
    throw new ApiError(
      'video_invalid',
      `Expected a duration of ${MIN_DURATION_SEC} to ${MAX_DURATION_SEC} s, received ${durationSec} s`,
    );
  }
  return durationSec;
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
