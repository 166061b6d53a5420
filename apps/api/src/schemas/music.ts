import { z } from 'zod';
import { slugSchema } from './common';

export const musicTrackSchema = z
  .object({
    id: slugSchema,
    title: z.string(),
    mood: z.string(),
    url: z.string().meta({ description: 'Relative, public and immutable.' }),
    durationSec: z.int().positive(),
    tier: z.enum(['free', 'premium']),
    waveform: z
      .array(z.number().min(0).max(1))
      .meta({ description: 'Loudness from 0 to 1, two values a second.' }),
  })
  .meta({ id: 'MusicTrack' });

export type MusicTrack = z.output<typeof musicTrackSchema>;
