import { z } from 'zod';
import { separateLookalikes, type Appearance } from '../catalog/lookalikes';
import { getEditionIndex } from '../catalog/templates';
import type { Dependencies } from '../dependencies';
import type { Database } from '../persistence/database';
import { countTemplates } from '../persistence/templateCounts';
import type { TemplateFilters } from '../persistence/templateFilters';
import {
  listTemplatesInRange,
  type ListedTemplateRow,
  type SortKeyRange,
} from '../persistence/templates';
import type { TemplatePage, TemplateQuery } from '../schemas/catalog';
import { listDailyPicks } from './dailyPicks';
import { decodeCursor, encodeCursor } from './paging';
import { toTemplateSummary } from './templates';

const positionSchema = z.object({
  /** For each relevance group, the highest sort key that has been listed. */
  sortKeys: z.array(z.int32().lt(2 ** 31 - 1)),
  /** The last template of the previous page. */
  previous: z.object({ layoutId: z.string(), mainArtworkId: z.string().nullable() }).optional(),
});

type Position = z.output<typeof positionSchema>;

/** A section is the templates of one relevance group in one language and aspect. */
type RankedRow = ListedTemplateRow & { groupIndex: number; sectionIndex: number };

const PAGE_SIZE = 30;
const INITIAL_SORT_KEY = -1;

/** Merges the groups, so that every match is listed once before any recurs in another edition. */
async function listRankedRows(
  database: Database,
  groups: TemplateFilters[],
  { minSortKey, maxSortKey }: SortKeyRange,
  sortKeys: number[],
): Promise<RankedRow[]> {
  const firstEditionIndex = getEditionIndex(groups[0] ?? {});
  const rankedRows: RankedRow[] = [];
  let limit = PAGE_SIZE + 1;
  for (const [groupIndex, filters] of groups.entries()) {
    const nextSortKey = (sortKeys[groupIndex] ?? INITIAL_SORT_KEY) + 1;
    const range = { minSortKey: Math.max(minSortKey, nextSortKey), maxSortKey };
    const rows = limit > 0 ? await listTemplatesInRange(database, filters, range, limit) : [];
    for (const row of rows) {
      const sectionIndex = getEditionIndex(row) * groups.length + groupIndex;
      rankedRows.push({ ...row, groupIndex, sectionIndex });
    }
    // Rows of the first edition precede all rows of later groups, so they reduce `limit`.
    limit -= rows.filter((row) => getEditionIndex(row) === firstEditionIndex).length;
  }
  return rankedRows.sort((first, second) => first.sectionIndex - second.sectionIndex);
}

/** Rearranges each section, because a filter can make similar templates adjacent. */
function arrangePage(rows: RankedRow[], previous: Appearance | undefined): RankedRow[] {
  const arranged: RankedRow[] = [];
  for (const sectionIndex of new Set(rows.map((row) => row.sectionIndex))) {
    const section = rows.filter((row) => row.sectionIndex === sectionIndex);
    arranged.push(...separateLookalikes(section, arranged.at(-1) ?? previous));
  }
  return arranged;
}

function getNextPosition(page: RankedRow[], groupCount: number, position: Position): Position {
  const sortKeys = Array.from({ length: groupCount }, (_value, groupIndex) =>
    Math.max(
      position.sortKeys[groupIndex] ?? INITIAL_SORT_KEY,
      ...page.filter((row) => row.groupIndex === groupIndex).map((row) => row.sortKey),
    ),
  );
  // Parsing keeps only the appearance of the last row.
  return positionSchema.parse({ sortKeys, previous: page.at(-1) });
}

export async function listTemplates(
  { database, catalog }: Pick<Dependencies, 'database' | 'catalog'>,
  { cursor, query = '', pickDate, ...columnFilters }: TemplateQuery,
): Promise<TemplatePage> {
  const position = cursor ? decodeCursor(cursor, positionSchema) : { sortKeys: [] };
  const messageGroups = catalog.searchMessages(query);
  const filters = { ...columnFilters, messageIds: messageGroups?.flat() };
  if (pickDate) {
    const picks = await listDailyPicks({ database, catalog }, pickDate, filters);
    return { items: picks.map(toTemplateSummary), nextCursor: null, totalCount: picks.length };
  }

  const { totalCount, ...range } = await countTemplates(database, filters);
  const groups = messageGroups?.map((messageIds) => ({ ...filters, messageIds })) ?? [filters];
  const rows = await listRankedRows(database, groups, range, position.sortKeys);
  const page = arrangePage(rows.slice(0, PAGE_SIZE), position.previous);
  const hasNextPage = rows.length > page.length;
  return {
    items: page.map(toTemplateSummary),
    nextCursor: hasNextPage ? encodeCursor(getNextPosition(page, groups.length, position)) : null,
    totalCount,
  };
}
