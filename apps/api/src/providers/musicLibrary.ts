import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { z } from 'zod';
import { resolvePackagePath } from '../packagePaths';
import { musicTrackSchema, type MusicTrack } from '../schemas/music';

const CONTENT_HASH_LENGTH = 16;

const manifestSchema = z.array(
  musicTrackSchema
    .omit({ url: true })
    .extend({ durationSec: z.number().min(1).transform(Math.floor) }),
);

export type LibraryTrack = Omit<MusicTrack, 'url'> & { path: string; contentHash: string };

/** The tracks by id, in the order in which the app lists them. */
export type MusicLibrary = ReadonlyMap<string, LibraryTrack>;

/** Reads `tracks.json` and the `<id>.m4a` of each of its entries from `directory`. */
export function loadMusicLibrary(directory = resolvePackagePath('assets/music')): MusicLibrary {
  const manifest = JSON.parse(readFileSync(join(directory, 'tracks.json'), 'utf8'));
  return new Map(
    manifestSchema.parse(manifest).map((track) => {
      const path = join(directory, `${track.id}.m4a`);
      const digest = createHash('sha256').update(readFileSync(path)).digest('hex');
      return [track.id, { ...track, path, contentHash: digest.slice(0, CONTENT_HASH_LENGTH) }];
    }),
  );
}
