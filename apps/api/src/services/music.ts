import { ApiError } from '../errors';
import type { LibraryTrack, MusicLibrary } from '../providers/musicLibrary';
import type { StoredFile } from '../providers/storedFile';
import type { MusicTrack } from '../schemas/music';
import type { Page } from '../schemas/paging';

function toMusicTrack({ path, contentHash, ...track }: LibraryTrack): MusicTrack {
  return { ...track, url: `/music/${track.id}/${contentHash}.m4a` };
}

export function listMusicTracks(musicLibrary: MusicLibrary): Page<MusicTrack> {
  return { items: [...musicLibrary.values()].map(toMusicTrack), nextCursor: null };
}

export function getMusicFile(
  musicLibrary: MusicLibrary,
  trackId: string,
  contentHash: string,
): StoredFile {
  const track = musicLibrary.get(trackId);
  if (track?.contentHash !== contentHash) {
    throw new ApiError('not_found', `Track ${trackId} has no file with hash ${contentHash}`);
  }
  return { path: track.path, contentType: 'audio/mp4' };
}
