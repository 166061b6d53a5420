import type { Category, Occasion, TemplateFilter } from '../../api/types';
import { GENERAL_CATEGORY_ID } from '../../hooks/useCategories';
import { i18n } from '../../i18n';
import type { CalendarDate } from '../../i18n/dates';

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

function createCategoryRow({ id, name }: Category): HomeSection {
  const title = i18n.t(`home.categoryRows.${id}`, { defaultValue: name.en });
  return createRow(id, title, { categoryId: id });
}

function createGreetingRow({ id, name }: Occasion): HomeSection {
  const title = i18n.t('home.greetings', { name: name.en });
  return createRow(id, title, { occasionId: id, contentType: 'festival-greeting' });
}

function createContentRow(contentType: (typeof ROW_CONTENT_TYPES)[number]): HomeSection {
  return createRow(contentType, i18n.t(`home.contentRows.${contentType}`), { contentType });
}

/** Omits categories without templates. Returns no section if there is no template at all. */
export function listSections(content: HomeContent): HomeSection[] {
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
    createRow('picks', i18n.t('home.picks'), picksFilter),
    ...businesses.filter(({ id }) => id === ownCategoryId).map(createCategoryRow),
    {
      id: 'videos',
      kind: 'videos',
      categoryId: businesses.find(({ id }) => id === ownCategoryId)?.id,
      festivalIds: festivals.map(({ id }) => id),
    },
    { id: 'businesses', kind: 'businesses', categories },
    ...festivals.slice(0, GREETING_ROW_COUNT).map(createGreetingRow),
    ...ROW_CONTENT_TYPES.map(createContentRow),
    ...businesses.filter(({ id }) => id !== ownCategoryId).map(createCategoryRow),
  ];
}
