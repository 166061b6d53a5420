import type { Dependencies } from '../dependencies';
import { listAllOccasions } from '../persistence/occasions';
import type { Occasion, OccasionQuery } from '../schemas/catalog';
import type { Page } from '../schemas/paging';
import { getCurrentDateInIndia } from '../time';

type RankedOccasion = Occasion & { languageCount: number };

function getNextFixedDate(fixedDate: string, fromDate: string): string {
  const year = Number(fromDate.slice(0, 4));
  return `${fixedDate >= fromDate.slice(5) ? year : year + 1}-${fixedDate}`;
}

/**
 * Orders by date, with undated occasions last. On one day, an observed occasion comes first, and
 * among those the most regional: Pongal precedes Makar Sankranti for Tamil speakers.
 */
function compareOccasions(first: RankedOccasion, second: RankedOccasion): number {
  return (
    Number(first.date === null) - Number(second.date === null) ||
    (first.date ?? '').localeCompare(second.date ?? '') ||
    Number(second.isObserved) - Number(first.isObserved) ||
    first.languageCount - second.languageCount
  );
}

export async function listOccasions(
  { database, catalog }: Dependencies,
  { from = getCurrentDateInIndia(), language }: OccasionQuery,
): Promise<Page<Occasion>> {
  const rows = await listAllOccasions(database, from);
  const items = rows
    .map(({ id, name, recurring, languages, fixedDate, nextListedDate }) => ({
      id,
      name,
      date: fixedDate ? getNextFixedDate(fixedDate, from) : (nextListedDate?.date ?? null),
      isDateApproximate: nextListedDate?.isApproximate ?? false,
      isObserved: !language || languages.includes(language),
      recurring,
      thumbnailUrl: catalog.thumbnails.has(id)
        ? `/occasions/${id}/thumbnails/${catalog.version}.webp`
        : null,
      languageCount: languages.length,
    }))
    .sort(compareOccasions)
    .map(({ languageCount, ...occasion }) => occasion);
  return { items, nextCursor: null };
}
