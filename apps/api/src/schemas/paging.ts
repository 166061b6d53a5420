import { z } from 'zod';

export const cursorQuerySchema = z.object({ cursor: z.string().optional() });

type PageShape<Item extends z.ZodType> = {
  items: z.ZodArray<Item>;
  nextCursor: z.ZodNullable<z.ZodString>;
};

export function createPageSchema<Item extends z.ZodType>(
  itemSchema: Item,
): z.ZodObject<PageShape<Item>> {
  return z.object({ items: z.array(itemSchema), nextCursor: z.string().nullable() });
}

export type Page<Item> = { items: Item[]; nextCursor: string | null };

/** A page of records and tombstones, in the order of their last change. */
export function createChangePageSchema<Item extends z.ZodType>(
  itemSchema: Item,
): z.ZodObject<PageShape<Item> & { syncCursor: z.ZodString }> {
  const syncCursor = z
    .string()
    .meta({ description: 'Pass as `cursor` later to receive only subsequent changes.' });
  return createPageSchema(itemSchema).extend({ syncCursor });
}

export type ChangePosition = [changeSequence: number, recordId: string];
