import type { ContentType } from '../catalog/content/schemas';
import type { Dependencies } from '../dependencies';
import type { Database } from '../persistence/database';
import {
  countTemplates,
  listEverydayMessages,
  type MessageSummary,
} from '../persistence/templateCounts';
import type { TemplateFilters } from '../persistence/templateFilters';
import {
  sampleTemplatePerMessage,
  type ListedTemplateRow,
  type SortKeyRange,
} from '../persistence/templates';
import type { DailyPoster, DailyPosterQuery } from '../schemas/dailyPosters';
import type { Page } from '../schemas/paging';
import { DAY_MS } from '../time';
import { GENERAL_CATEGORY_ID } from './categories';
import { listOccasions } from './occasions';
import { toTemplateSummary } from './templates';

/** `from` and the seven days after it. */
const DAY_COUNT = 8;

/** Events, notices and vacancies are omitted, because their sample details are never true. */
const CATEGORY_CONTENT_TYPES: ContentType[] = ['offer', 'launch', 'daily-update'];
const GENERAL_CONTENT_TYPES: ContentType[] = ['good-morning', 'quote'];

/** Takes `items` in turn, so that consecutive dates differ. */
function selectForDate<TItem>(items: TItem[], date: string): TItem | undefined {
  return items[(Date.parse(date) / DAY_MS) % items.length];
}

/** Returns the category's own messages or, if it has none, those that suit any business. */
async function listRotationMessages(
  { database, catalog }: Dependencies,
  categoryId: string,
  filters: TemplateFilters,
): Promise<MessageSummary[]> {
  const categoryIds = [categoryId, GENERAL_CATEGORY_ID];
  const messages = (await listEverydayMessages(database, categoryIds, filters))
    // The rotation can select a message on any weekday.
    .filter(({ messageId }) => !catalog.findWeekdays(messageId))
    .sort((first, second) => first.messageId.localeCompare(second.messageId));
  const ownMessages = messages.filter(
    (message) =>
      message.categoryId !== GENERAL_CATEGORY_ID &&
      CATEGORY_CONTENT_TYPES.includes(message.contentType),
  );
  return ownMessages.length > 0
    ? ownMessages
    : messages.filter(({ contentType }) => GENERAL_CONTENT_TYPES.includes(contentType));
}

async function findTemplateForDate(
  database: Database,
  filters: TemplateFilters,
  { minSortKey, maxSortKey }: SortKeyRange,
  date: string,
): Promise<ListedTemplateRow | undefined> {
  const range = { minSortKey, maxSortKey };
  return selectForDate(await sampleTemplatePerMessage(database, filters, range, date, []), date);
}

/** Returns one free poster a day. An observed occasion gets a greeting, never an offer. */
export async function listDailyPosters(
  dependencies: Dependencies,
  { from, language, categoryId = GENERAL_CATEGORY_ID }: DailyPosterQuery,
): Promise<Page<DailyPoster>> {
  const { database } = dependencies;
  const filters: TemplateFilters = { language, aspect: '4:5', type: 'poster', tier: 'free' };
  const occasions = (await listOccasions(dependencies, { from, language })).items;
  const messages = await listRotationMessages(dependencies, categoryId, filters);

  async function findPoster(date: string): Promise<DailyPoster | null> {
    for (const occasion of occasions.filter((item) => item.isObserved && item.date === date)) {
      const greetingFilters: TemplateFilters = {
        ...filters,
        occasionId: occasion.id,
        contentType: 'festival-greeting',
      };
      const range = await countTemplates(database, greetingFilters);
      const greeting = await findTemplateForDate(database, greetingFilters, range, date);
      if (greeting) {
        return { date, occasion, template: toTemplateSummary(greeting) };
      }
    }
    const message = selectForDate(messages, date);
    if (!message) {
      return null;
    }
    const messageFilters = { ...filters, messageIds: [message.messageId] };
    const row = await findTemplateForDate(database, messageFilters, message, date);
    return row ? { date, template: toTemplateSummary(row) } : null;
  }

  const dates = Array.from({ length: DAY_COUNT }, (_value, index) =>
    new Date(Date.parse(from) + index * DAY_MS).toISOString().slice(0, 10),
  );
  const posters = await Promise.all(dates.map(findPoster));
  return { items: posters.filter((poster) => poster !== null), nextCursor: null };
}
