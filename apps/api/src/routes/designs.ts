import { idParamsSchema } from '../schemas/common';
import { designInputSchema, designPageSchema, designSchema } from '../schemas/designs';
import { syncedWriteHeadersSchema } from '../schemas/headers';
import { cursorQuerySchema } from '../schemas/paging';
import { deleteDesign, listDesignChanges, saveDesign } from '../services/designs';
import { defineRoute, noContentSchema } from './defineRoute';

export const designRoutes = [
  defineRoute({
    operationId: 'listDesigns',
    summary: 'List designs and tombstones in the order of their last change',
    method: 'get',
    path: '/designs',
    querySchema: cursorQuerySchema,
    responseSchema: designPageSchema,
    handleRequest: ({ userId, query }, { database }) =>
      listDesignChanges(database, userId, query.cursor),
  }),
  defineRoute({
    operationId: 'saveDesign',
    summary: 'Create or replace a design, and return the stored version',
    method: 'put',
    path: '/designs',
    headersSchema: syncedWriteHeadersSchema,
    bodySchema: designInputSchema,
    responseSchema: designSchema,
    handleRequest: ({ userId, body, headers }, { database }) =>
      saveDesign(database, userId, body, headers['idempotency-key'], headers['base-updated-at']),
  }),
  defineRoute({
    operationId: 'deleteDesign',
    summary: 'Replace a design with a tombstone',
    method: 'delete',
    path: '/designs/:id',
    paramsSchema: idParamsSchema,
    responseSchema: noContentSchema,
    handleRequest: ({ userId, params }, { database }) => deleteDesign(database, userId, params.id),
  }),
];
