import { z } from 'zod';
import { slugSchema } from './common';
import { searchQuerySchema } from './text';

export const artworkQuerySchema = z.object({
  query: searchQuerySchema.optional().meta({ description: 'Words in any supported language.' }),
  subjectId: slugSchema.optional().meta({ description: 'The id of a category or an occasion.' }),
});

export const artworkSummarySchema = z
  .object({
    id: slugSchema,
    description: z.string().meta({ description: 'In English, for screen readers.' }),
    width: z.int(),
    height: z.int(),
    thumbnailUrl: z.string(),
  })
  .meta({ id: 'ArtworkSummary' });

export type ArtworkQuery = z.output<typeof artworkQuerySchema>;
export type ArtworkSummary = z.output<typeof artworkSummarySchema>;
