import type { MusicTrack } from '../../src/api/types';
import { createFileBytes, requireRecord, type Handlers } from './handler';

const DURATION_SEC = 48;

function buildTrack(fields: Pick<MusicTrack, 'id' | 'title' | 'mood' | 'tier'>): MusicTrack {
  const waveform = Array.from({ length: DURATION_SEC * 2 }, (_, index) => (1 + (index % 4)) / 4);
  return { ...fields, url: `/music/${fields.id}/0a1b.m4a`, durationSec: DURATION_SEC, waveform };
}

export const SAMPLE_MUSIC_TRACKS = [
  buildTrack({ id: 'dhol-dhamaka', title: 'Dhol Dhamaka', mood: 'festive', tier: 'free' }),
  buildTrack({ id: 'temple-dawn', title: 'Temple Dawn', mood: 'devotional', tier: 'free' }),
  buildTrack({ id: 'shubh-vivah', title: 'Shubh Vivah', mood: 'wedding', tier: 'premium' }),
];

export const musicHandlers: Handlers = {
  listMusicTracks: {
    route: 'get /music',
    handleRequest: ({ records, requireUser }) => {
      requireUser();
      return { items: records.musicTracks, nextCursor: null };
    },
  },
  downloadMusicTrack: {
    route: 'get /music/{id}/{contentHash}.m4a',
    handleRequest: ({ records, path }) => {
      requireRecord(records.musicTracks.find(({ id }) => id === path.id));
      return createFileBytes();
    },
  },
};
