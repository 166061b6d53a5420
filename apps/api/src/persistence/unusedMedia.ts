import { getMediaPath } from '@toran/design';
import { and, eq, lt, sql } from 'drizzle-orm';
import type { Executor } from './database';
import { designExports } from './tables/exports';
import { brandKits, designs, media } from './tables/userContent';

export async function listUserIdsWithMediaBefore(
  executor: Executor,
  createdBefore: string,
): Promise<string[]> {
  const rows = await executor
    .selectDistinct({ userId: media.userId })
    .from(media)
    .where(lt(media.createdAt, createdBefore));
  return rows.map(({ userId }) => userId);
}

/** Lists the media that no design, brand kit, export or render in progress refers to. */
export async function listUnusedMediaIds(
  executor: Executor,
  userId: string,
  createdBefore: string,
): Promise<string[]> {
  const referencedIds = sql`
    select jsonb_path_query(${designs.layersJson}, 'strict $.**.mediaId') #>> '{}'
      from ${designs} where ${designs.userId} = ${userId}
    union select replace(${brandKits.logoPath}, ${getMediaPath('')}, '')
      from ${brandKits} where ${brandKits.userId} = ${userId}
    union select unnest(array[${designExports.mediaId}, ${designExports.thumbnailMediaId}])::text
      from ${designExports} where ${designExports.userId} = ${userId}
    union select jsonb_array_elements_text(${designExports.renderInput} -> 'mediaIds')
      from ${designExports} where ${designExports.userId} = ${userId}`;
  const rows = await executor
    .select({ id: media.id })
    .from(media)
    .where(
      and(
        eq(media.userId, userId),
        lt(media.createdAt, createdBefore),
        sql`not exists (select from (${referencedIds}) referenced (id) where referenced.id = ${media.id}::text)`,
      ),
    );
  return rows.map(({ id }) => id);
}
