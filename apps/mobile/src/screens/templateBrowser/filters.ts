import { type Aspect } from '@toran/design';

import type { Category, Occasion, TemplateFilter } from '../../api/types';
import { i18n } from '../../i18n';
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

/** A colon cannot be part of a translation key. */
export const ASPECT_KEYS = {
  '1:1': 'square',
  '4:5': 'portrait',
  '9:16': 'story',
} as const satisfies Record<Aspect, string>;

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
