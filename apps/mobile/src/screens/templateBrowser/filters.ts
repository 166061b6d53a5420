import type { Category, Occasion, TemplateFilter } from '../../api/types';
import { i18n } from '../../i18n';
import { ASPECT_KEYS } from '../../i18n/aspectKeys';
import { findLocalName, getLanguageName } from '../../i18n/names';

/** In the order of the chips. */
export const FILTER_KEYS = [
  'type',
  'occasionId',
  'categoryId',
  'language',
  'tier',
  'contentType',
  'aspect',
] as const;

export type FilterKey = (typeof FILTER_KEYS)[number];

type NameSources = { occasions: Occasion[] | undefined; categories: Category[] | undefined };

/** Returns the name of each value of `filter`. A name is undefined while its list has not loaded. */
export function getValueNames(
  { type, occasionId, categoryId, language, tier, contentType, aspect }: TemplateFilter,
  { occasions, categories }: NameSources,
): Record<FilterKey, string | undefined> {
  return {
    type: type && i18n.t(`templates.types.${type}.name`),
    occasionId: findLocalName(occasions, occasionId),
    categoryId: findLocalName(categories, categoryId),
    language: language && getLanguageName(language),
    tier: tier && i18n.t(`templates.tiers.${tier}.name`),
    contentType: contentType && i18n.t(`templates.contentTypes.${contentType}`),
    aspect: aspect && i18n.t(`templates.aspects.${ASPECT_KEYS[aspect]}.name`),
  };
}
