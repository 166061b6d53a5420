import { getVideoDuration, type DesignDocument, type VideoSettings } from '@toran/design';

import type { MusicTrack } from '../../../api/types';

export function changeSettings(
  document: DesignDocument,
  changes: Partial<VideoSettings>,
): DesignDocument {
  return document.video ? { ...document, video: { ...document.video, ...changes } } : document;
}

/** Returns the latest start, in whole seconds, from which `track` lasts for `durationSec`. */
export function getMaxStartSec(track: MusicTrack, durationSec: number): number {
  return Math.max(0, Math.floor(track.durationSec - durationSec));
}

/** Moves the music's start back if the video would otherwise outlast its track. */
export function fitMusic(document: DesignDocument, tracks: MusicTrack[]): DesignDocument {
  const music = document.video?.music;
  const track = tracks.find(({ id }) => id === music?.trackId);
  if (!music || !track) {
    return document;
  }
  const startSec = Math.min(music.startSec, getMaxStartSec(track, getVideoDuration(document)));
  return changeSettings(document, { music: { ...music, startSec } });
}
