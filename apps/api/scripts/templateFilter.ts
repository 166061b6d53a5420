import type { CatalogTemplate } from '../src/catalog';
import { createShortHash } from '../src/catalog/hashing';

const FILTERED_VALUES = {
  id: (template) => template.id,
  type: (template) => template.type,
  storyboard: (template) => template.composition.storyboardId ?? null,
  language: (template) => template.language,
  aspect: (template) => template.aspect,
  category: (template) => template.categoryId,
  occasion: (template) => template.occasionId,
  'content-type': (template) => template.contentType,
  tier: (template) => template.tier,
  message: (template) => template.composition.messageId,
  layout: (template) => template.layoutId,
  'artwork-set': (template) => template.composition.artworkSetId,
  hero: (template) => template.composition.heroId,
  palette: (template) => template.composition.paletteId,
} satisfies Record<string, (template: CatalogTemplate) => string | null>;

type FilterName = keyof typeof FILTERED_VALUES;

type OptionName = FilterName | 'seed' | 'count';

const FILTER_NAMES = Object.keys(FILTERED_VALUES) as FilterName[];

/** For `parseArgs`. A filter is a comma-separated list of values, or `all`. */
export const FILTER_OPTIONS = Object.fromEntries(
  [...FILTER_NAMES, 'seed', 'count'].map((name) => [name, { type: 'string' }]),
) as Record<OptionName, { type: 'string' }>;

function shuffleTemplates(templates: CatalogTemplate[], seed: string): CatalogTemplate[] {
  return templates
    .map((template) => ({ template, key: createShortHash([seed, template.id]) }))
    .sort((first, second) => (first.key < second.key ? -1 : 1))
    .map(({ template }) => template);
}

/**
 * Applies the filters, shuffles the result if `seed` is given, and keeps the first `count`.
 *
 * @throws if no template matches.
 */
export function filterTemplates(
  templates: CatalogTemplate[],
  options: Partial<Record<OptionName, string>>,
): CatalogTemplate[] {
  const matches = templates.filter((template) =>
    FILTER_NAMES.every((name) => {
      const filter = options[name] ?? 'all';
      return filter === 'all' || filter.split(',').includes(FILTERED_VALUES[name](template) ?? '');
    }),
  );
  if (matches.length === 0) {
    throw new Error('No template matches the filters');
  }
  const ordered = options.seed === undefined ? matches : shuffleTemplates(matches, options.seed);
  return ordered.slice(0, Number(options.count ?? Infinity));
}
