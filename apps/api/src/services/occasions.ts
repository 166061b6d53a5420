import type { Database } from '../persistence/database';
import { listOccasions } from '../persistence/occasions';
import { listFirstTemplatePerOccasion } from '../persistence/templates';
import type { Occasion, OccasionQuery } from '../schemas/catalog';
import type { Page } from '../schemas/common';
import { getPreviewUrl } from './templates';

const INDIA_UTC_OFFSET_MS = 5.5 * 3600 * 1000;

function getCurrentDateInIndia(): string {
  return new Date(Date.now() + INDIA_UTC_OFFSET_MS).toISOString().slice(0, 10);
}

function getNextFixedDate(fixedDate: string, fromDate: string): string {
  const year = Number(fromDate.slice(0, 4));
  return `${fixedDate >= fromDate.slice(5) ? year : year + 1}-${fixedDate}`;
}

/** Omits an occasion whose listed dates are all before `from`. */
export async function listUpcomingOccasions(
  database: Database,
  { from = getCurrentDateInIndia(), language }: OccasionQuery,
): Promise<Page<Occasion>> {
  const rows = await listOccasions(database, from, language);
  const templates = await listFirstTemplatePerOccasion(database, language);
  const thumbnailUrls = new Map(
    templates.map((template) => [template.occasionId, getPreviewUrl(template)]),
  );

  const items = rows.flatMap(({ id, name, recurring, fixedDate, nextListedDate }) => {
    const date = fixedDate ? getNextFixedDate(fixedDate, from) : nextListedDate;
    return date ? { id, name, date, recurring, thumbnailUrl: thumbnailUrls.get(id) ?? null } : [];
  });
  items.sort((first, second) => first.date.localeCompare(second.date));
  return { items, nextCursor: null };
}
