import type { TFunction } from 'i18next';

import type { Category, Occasion, TemplateFilter } from '../../api/types';
import { GENERAL_CATEGORY_ID } from '../../hooks/useCategories';
import type { CalendarDate } from '../../i18n/dates';
import { getLocalName } from '../../i18n/names';

export type HomeSection = { id: string } & (
  | { kind: 'festivals' }
  | { kind: 'businesses'; categories: Category[] }
  | { kind: 'videos'; categoryId: string | undefined; festivalIds: string[] }
  | { kind: 'templates'; title: string; filter: TemplateFilter }
);

type HomeContent = {
  categories: Category[];
  /** Upcoming, earliest first. */
  festivals: Occasion[];
  ownCategoryId: string | null;
  today: CalendarDate;
};

const GREETING_ROW_COUNT = 2;
const ROW_CONTENT_TYPES = ['good-morning', 'quote', 'hiring', 'birthday'] as const;

function createRow(id: string, title: string, filter: TemplateFilter): HomeSection {
  return { id, kind: 'templates', title, filter };
}

function createCategoryRow({ id, name }: Category, t: TFunction): HomeSection {
  const title = t(`home.categoryRows.${id}`, { defaultValue: getLocalName({ name }) });
  return createRow(id, title, { categoryId: id });
}

function createGreetingRow({ id, name }: Occasion, t: TFunction): HomeSection {
  const title = t('home.greetings', { name: getLocalName({ name }) });
  return createRow(id, title, { occasionId: id, contentType: 'festival-greeting' });
}

function createContentRow(
  contentType: (typeof ROW_CONTENT_TYPES)[number],
  t: TFunction,
): HomeSection {
  return createRow(contentType, t(`home.contentRows.${contentType}`), { contentType });
}

/** Omits categories without templates. Returns no section if there is no template at all. */
export function listSections(content: HomeContent, t: TFunction): HomeSection[] {
  const { festivals, ownCategoryId, today } = content;
  const categories = content.categories.filter(({ templateCount }) => templateCount > 0);
  if (categories.length === 0) {
    return [];
  }
  // The general category has no row, because it holds the festivals of the whole year.
  const businesses = categories.filter(({ id }) => id !== GENERAL_CATEGORY_ID);
  const picksFilter = { pickDate: today, categoryId: ownCategoryId ?? undefined };
  return [
    { id: 'festivals', kind: 'festivals' },
    createRow('picks', t('home.picks'), picksFilter),
    ...businesses
      .filter(({ id }) => id === ownCategoryId)
      .map((category) => createCategoryRow(category, t)),
    {
      id: 'videos',
      kind: 'videos',
      categoryId: businesses.find(({ id }) => id === ownCategoryId)?.id,
      festivalIds: festivals.map(({ id }) => id),
    },
    { id: 'businesses', kind: 'businesses', categories },
    ...festivals.slice(0, GREETING_ROW_COUNT).map((festival) => createGreetingRow(festival, t)),
    ...ROW_CONTENT_TYPES.map((contentType) => createContentRow(contentType, t)),
    ...businesses
      .filter(({ id }) => id !== ownCategoryId)
      .map((category) => createCategoryRow(category, t)),
  ];
}
