import { randomUUID } from 'expo-crypto';

import type { ChatMessage, User } from '../../src/api/types';
import { getPage, listOwned, type Handlers } from './handler';
import type { Records } from './records';
import { SAMPLE_TEMPLATES } from './sampleCatalog';

type ChatMessageRecord = Records['chatMessages'][number];

const CHAT_PAGE_SIZE = 30;

/** The answer to every message. */
export const SAMPLE_REPLY = {
  text: 'Here are some lines you can put on your poster.',
  suggestions: [
    { kind: 'headline', text: 'A sweet start to the week', language: 'en' },
    { kind: 'offer', text: 'Breakfast combo every weekday', language: 'en' },
    { kind: 'callToAction', text: 'Order now', language: 'en' },
  ],
  templates: SAMPLE_TEMPLATES.slice(0, 2).map(({ layersJson, ...summary }) => summary),
  followUps: ['Make it shorter', 'More ideas'],
} satisfies Partial<ChatMessage>;

export function insertChatMessage(
  records: Records,
  user: User,
  fields: Pick<ChatMessage, 'role' | 'text'> & Partial<ChatMessageRecord>,
): ChatMessageRecord {
  const message = {
    id: randomUUID(),
    userId: user.id,
    idempotencyKey: null,
    suggestions: [],
    templates: [],
    followUps: [],
    createdAt: new Date().toISOString(),
    ...fields,
  };
  records.chatMessages.unshift(message);
  return message;
}

function toChatMessage({ idempotencyKey, ...message }: ChatMessageRecord): ChatMessage {
  return message;
}

export const assistantHandlers: Handlers = {
  listChatMessages: {
    route: 'get /assistant/messages',
    handleRequest: ({ records, requireUser, query: { cursor } }) => {
      const page = getPage(listOwned(records.chatMessages, requireUser()), cursor, CHAT_PAGE_SIZE);
      return { ...page, items: page.items.map(toChatMessage) };
    },
  },
  sendChatMessage: {
    route: 'post /assistant/messages',
    handleRequest: ({ records, requireUser, body: { text }, idempotencyKey }) => {
      const user = requireUser();
      const [firstReply, firstMessage] = listOwned(records.chatMessages, user).filter(
        (stored) => idempotencyKey !== null && stored.idempotencyKey === idempotencyKey,
      );
      const message =
        firstMessage ?? insertChatMessage(records, user, { role: 'user', text, idempotencyKey });
      const reply =
        firstReply ??
        insertChatMessage(records, user, { role: 'assistant', ...SAMPLE_REPLY, idempotencyKey });
      return { message: toChatMessage(message), reply: toChatMessage(reply) };
    },
  },
  clearChat: {
    route: 'delete /assistant/messages',
    handleRequest: ({ records, requireUser }) => {
      const user = requireUser();
      records.chatMessages = records.chatMessages.filter(({ userId }) => userId !== user.id);
    },
  },
  createReport: {
    route: 'post /reports',
    handleRequest: ({ records, requireUser, body }) => {
      records.reports.push({ ...body, userId: requireUser().id });
    },
  },
};
