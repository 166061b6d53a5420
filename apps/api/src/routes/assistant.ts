import { randomUUID } from 'node:crypto';
import {
  chatExchangeSchema,
  chatMessageInputSchema,
  chatMessagePageSchema,
} from '../schemas/assistant';
import { idempotencyHeadersSchema } from '../schemas/headers';
import { cursorQuerySchema } from '../schemas/paging';
import { clearChat, listChatMessages, sendChatMessage } from '../services/assistant';
import { defineRoute, noContentSchema } from './defineRoute';

export const assistantRoutes = [
  defineRoute({
    operationId: 'listChatMessages',
    summary: 'List the chat with the Assistant, newest first, 30 a page',
    method: 'get',
    path: '/assistant/messages',
    querySchema: cursorQuerySchema,
    responseSchema: chatMessagePageSchema,
    handleRequest: ({ userId, query }, { database }) =>
      listChatMessages(database, userId, query.cursor),
  }),
  defineRoute({
    operationId: 'sendChatMessage',
    summary: "Store a message and the Assistant's reply, once",
    method: 'post',
    path: '/assistant/messages',
    headersSchema: idempotencyHeadersSchema,
    bodySchema: chatMessageInputSchema,
    responseSchema: chatExchangeSchema,
    handleRequest: ({ userId, headers, body }, dependencies) =>
      sendChatMessage(dependencies, userId, {
        ...body,
        idempotencyKey: headers['idempotency-key'] ?? randomUUID(),
      }),
  }),
  defineRoute({
    operationId: 'clearChat',
    summary: 'Delete the chat with the Assistant',
    method: 'delete',
    path: '/assistant/messages',
    responseSchema: noContentSchema,
    handleRequest: ({ userId }, { database }) => clearChat(database, userId),
  }),
];
