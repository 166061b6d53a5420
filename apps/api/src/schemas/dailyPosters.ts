import { z } from 'zod';
import { calendarDateSchema, occasionSchema, templateSummarySchema } from './catalog';
import { languageSchema, slugSchema } from './common';

export const dailyPosterQuerySchema = z.object({
  from: calendarDateSchema,
  language: languageSchema,
  categoryId: slugSchema.optional(),
});

export const dailyPosterSchema = z
  .object({
    date: z.iso.date(),
    occasion: occasionSchema.optional().meta({ description: 'Absent on an ordinary day.' }),
    template: templateSummarySchema,
  })
  .meta({ id: 'DailyPoster' });

export type DailyPosterQuery = z.output<typeof dailyPosterQuerySchema>;
export type DailyPoster = z.output<typeof dailyPosterSchema>;
