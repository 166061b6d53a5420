import { brandKitInputSchema, brandKitSchema } from '../schemas/brandKits';
import { idParamsSchema } from '../schemas/common';
import { syncedWriteHeadersSchema } from '../schemas/headers';
import { createPageSchema } from '../schemas/paging';
import { deleteBrandKit, listBrandKits, saveBrandKit } from '../services/brandKits';
import { defineRoute, noContentSchema } from './defineRoute';

export const brandKitRoutes = [
  defineRoute({
    operationId: 'listBrandKits',
    summary: 'List all brand kits, oldest first',
    method: 'get',
    path: '/brand-kits',
    responseSchema: createPageSchema(brandKitSchema),
    handleRequest: ({ userId }, { database }) => listBrandKits(database, userId),
  }),
  defineRoute({
    operationId: 'saveBrandKit',
    summary: 'Create or replace a brand kit, and return the stored version',
    method: 'put',
    path: '/brand-kits',
    headersSchema: syncedWriteHeadersSchema,
    bodySchema: brandKitInputSchema,
    responseSchema: brandKitSchema,
    handleRequest: ({ userId, body, headers }, { database }) =>
      saveBrandKit(database, userId, body, headers['idempotency-key'], headers['base-updated-at']),
  }),
  defineRoute({
    operationId: 'deleteBrandKit',
    summary: 'Delete a brand kit, leaving its designs unbranded',
    method: 'delete',
    path: '/brand-kits/:id',
    paramsSchema: idParamsSchema,
    responseSchema: noContentSchema,
    handleRequest: ({ userId, params }, { database }) =>
      deleteBrandKit(database, userId, params.id),
  }),
];
