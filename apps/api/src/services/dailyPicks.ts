import type { ContentType } from '../catalog/content/schemas';
import { createShortHash } from '../catalog/hashing';
import { interleave } from '../catalog/lists';
import { separateLookalikes } from '../catalog/lookalikes';
import type { Dependencies } from '../dependencies';
import { listEverydayMessages, type MessageSummary } from '../persistence/templateCounts';
import type { TemplateFilters } from '../persistence/templateFilters';
import { sampleTemplatePerMessage, type ListedTemplateRow } from '../persistence/templates';
import { GENERAL_CATEGORY_ID } from './categories';

const MAX_PICK_COUNT = 20;
/** Only every fourth pick may be premium. */
const PREMIUM_INTERVAL = 4;

/** What any business can post on any day. */
const EVERYDAY_CONTENT_TYPES: ContentType[] = [
  'good-morning',
  'good-night',
  'quote',
  'offer',
  'daily-update',
];

function shuffleMessageIds(messages: MessageSummary[], pickDate: string): string[] {
  return messages
    .map(({ messageId }) => ({ messageId, key: createShortHash([pickDate, messageId]) }))
    .sort((first, second) => (first.key < second.key ? -1 : 1))
    .map(({ messageId }) => messageId);
}

/** Up to half are the category's own messages, starting with the first. */
function selectMessageIds(messages: MessageSummary[], pickDate: string): string[] {
  const ownMessages = messages.filter(({ categoryId }) => categoryId !== GENERAL_CATEGORY_ID);
  const generalMessages = messages.filter(
    ({ categoryId, contentType }) =>
      categoryId === GENERAL_CATEGORY_ID && EVERYDAY_CONTENT_TYPES.includes(contentType),
  );
  const ownIds = shuffleMessageIds(ownMessages, pickDate).slice(0, MAX_PICK_COUNT / 2);
  const generalIds = shuffleMessageIds(generalMessages, pickDate);
  return interleave([ownIds, generalIds.slice(0, MAX_PICK_COUNT - ownIds.length)]);
}

/** Returns one poster each of several messages that have no occasion. `pickDate` is the seed. */
export async function listDailyPicks(
  { database, catalog }: Pick<Dependencies, 'database' | 'catalog'>,
  pickDate: string,
  { categoryId = GENERAL_CATEGORY_ID, language = 'en', aspect = '4:5', ...rest }: TemplateFilters,
): Promise<ListedTemplateRow[]> {
  const filters: TemplateFilters = { ...rest, language, aspect, type: 'poster' };
  const categoryIds = [categoryId, GENERAL_CATEGORY_ID];
  const weekday = new Date(pickDate).getUTCDay();
  const messages = (await listEverydayMessages(database, categoryIds, filters)).filter(
    ({ messageId }) => catalog.findWeekdays(messageId)?.includes(weekday) ?? true,
  );
  if (messages.length === 0) {
    return [];
  }
  const messageIds = selectMessageIds(messages, pickDate);
  const rows = await sampleTemplatePerMessage(
    database,
    { ...filters, messageIds },
    {
      minSortKey: Math.min(...messages.map(({ minSortKey }) => minSortKey)),
      maxSortKey: Math.max(...messages.map(({ maxSortKey }) => maxSortKey)),
    },
    pickDate,
    messageIds.filter((_messageId, index) => (index + 1) % PREMIUM_INTERVAL === 0),
  );
  const getIndex = (row: ListedTemplateRow): number => messageIds.indexOf(row.messageId);
  return separateLookalikes(rows.sort((first, second) => getIndex(first) - getIndex(second)));
}
