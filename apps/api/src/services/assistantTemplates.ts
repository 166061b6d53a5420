import type { LanguageCode } from '@toran/design';
import type { Dependencies } from '../dependencies';
import type { ReplyTemplateFilter } from '../generation/assistant/writeReply';
import { listTemplates } from './templateLists';

const MAX_TEMPLATE_COUNT = 6;
const LEADING_MATCH_COUNT = 3;

/** The leading matches of each filter come first; further matches fill the remaining positions. */
export async function selectTemplateIds(
  dependencies: Pick<Dependencies, 'database' | 'catalog'>,
  filters: ReplyTemplateFilter[],
  language: LanguageCode,
): Promise<string[]> {
  const pages = await Promise.all(
    filters.map((filter) => listTemplates(dependencies, { language, ...filter })),
  );
  const templates = [
    ...pages.flatMap(({ items }) => items.slice(0, LEADING_MATCH_COUNT)),
    ...pages.flatMap(({ items }) => items.slice(LEADING_MATCH_COUNT)),
  ];
  return [...new Set(templates.map(({ id }) => id))].slice(0, MAX_TEMPLATE_COUNT);
}
