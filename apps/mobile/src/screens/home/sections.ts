import type { Category, TemplateFilter } from '../../api/types';
import { GENERAL_CATEGORY_ID } from '../../hooks/useCategories';
import { i18n } from '../../i18n';

export type HomeSection = { id: string } & (
  | { kind: 'festivals' }
  | { kind: 'businesses'; categories: Category[] }
  | { kind: 'templates'; title: string; filter: TemplateFilter }
);

export function getCategoryTitle({ id, name }: Category): string {
  return i18n.t(`home.categoryRows.${id}`, { defaultValue: name.en });
}

function createCategoryRow(category: Category): HomeSection {
  const { id } = category;
  return { id, kind: 'templates', title: getCategoryTitle(category), filter: { categoryId: id } };
}

/** Omits categories without templates. Returns no section if there is no template at all. */
export function listSections(
  allCategories: Category[],
  ownCategoryId: string | null,
): HomeSection[] {
  const categories = allCategories.filter(({ templateCount }) => templateCount > 0);
  const firstCategory =
    categories.find(({ id }) => id === ownCategoryId) ??
    categories.find(({ id }) => id === GENERAL_CATEGORY_ID) ??
    categories[0];
  if (!firstCategory) {
    return [];
  }
  return [
    { id: 'festivals', kind: 'festivals' },
    createCategoryRow(firstCategory),
    { id: 'businesses', kind: 'businesses', categories },
    {
      id: 'greetings',
      kind: 'templates',
      title: i18n.t('home.greetings'),
      filter: { contentType: 'festival-greeting' },
    },
    ...categories.filter((category) => category !== firstCategory).map(createCategoryRow),
  ];
}
