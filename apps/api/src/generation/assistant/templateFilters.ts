import type { Content } from '../../catalog/content/loadContent';
import { tokenize } from '../../catalog/search/tokenize';
import type { Interpretation } from '../interpretation/interpretPrompt';
import type { Need } from './phrasebook';
import type { ReplyTemplateFilter } from './writeReply';

/** Words of the English headlines of the templates that suit a need or a topic best. */
const QUERIES: Partial<Record<string, string>> = {
  clearance: 'sale',
  loyalty: 'friend',
  delivery: 'delivery',
  priceChange: 'important notice',
  closed: 'closed',
  opening: 'grand opening',
  moved: 'moved',
  timings: 'timings',
  milestone: 'shop anniversary',
};

function hasTemplates(content: Content, filter: ReplyTemplateFilter): boolean {
  const { categoryId, occasionId, contentType, query = '' } = filter;
  const queryWords = tokenize(query);
  return Object.values(content.messages)
    .filter((message) => !categoryId || message.categoryId === categoryId)
    .filter((message) => !occasionId || message.occasionId === occasionId)
    .filter((message) => !contentType || message.contentType === contentType)
    .some(({ id }) => {
      const headlineWords = tokenize(content.languageFiles.en.messages[id]?.headline ?? '');
      return queryWords.every((word) => headlineWords.includes(word));
    });
}

function listCandidates(
  need: Need,
  { topic, contentType, occasionId, productIds }: Interpretation,
  categoryId: string,
): ReplyTemplateFilter[] {
  const query = QUERIES[need] ?? QUERIES[topic];
  const productFilters = productIds.slice(0, 1).map((id) => ({ categoryId, query: id }));
  const queryFilters = query
    ? [
        { categoryId, query },
        {
          categoryId: 'general',
          query,
          contentType: need === 'clearance' ? contentType : undefined,
        },
      ]
    : [];
  if (occasionId !== null && contentType === 'festival-greeting') {
    return [{ occasionId, contentType }];
  }
  if (occasionId !== null && contentType === 'offer') {
    return [{ occasionId, contentType }, ...productFilters, { occasionId }];
  }
  if (need === 'reviews') {
    return [{ categoryId: 'general', contentType: 'quote' }];
  }
  const isPromotion = contentType === 'offer' || contentType === 'launch';
  const typeFilters = [
    { categoryId, contentType },
    { categoryId: 'general', contentType },
  ];
  return isPromotion
    ? [...queryFilters, ...productFilters, ...typeFilters]
    : [...queryFilters, ...typeFilters.slice(query ? 1 : 0)];
}

/** Returns only filters that the catalog has templates for, best first. */
export function listTemplateFilters(
  content: Content,
  need: Need,
  interpretation: Interpretation,
  categoryId: string,
): ReplyTemplateFilter[] {
  const filters = listCandidates(need, interpretation, categoryId).filter((filter) =>
    hasTemplates(content, filter),
  );
  return filters.length > 0 ? filters : [{ categoryId: 'general' }];
}
