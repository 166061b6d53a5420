import {
  categoryQuerySchema,
  categorySchema,
  occasionQuerySchema,
  occasionSchema,
  templatePageSchema,
  templateQuerySchema,
  templateSchema,
  unlockInputSchema,
  unlockResultSchema,
} from '../schemas/catalog';
import { hashedFileParamsSchema, idParamsSchema, slugSchema } from '../schemas/common';
import { dailyPosterQuerySchema, dailyPosterSchema } from '../schemas/dailyPosters';
import { idempotencyHeadersSchema } from '../schemas/headers';
import { createPageSchema } from '../schemas/paging';
import { getTemplatePreviewFile, getOccasionThumbnailFile } from '../services/catalogImages';
import { listCategories } from '../services/categories';
import { listDailyPosters } from '../services/dailyPosters';
import { listOccasions } from '../services/occasions';
import { listTemplates } from '../services/templateLists';
import { getTemplate } from '../services/templates';
import { unlockTemplate } from '../services/templateUnlocks';
import { defineRoute, fileResponseSchema } from './defineRoute';

export const catalogRoutes = [
  defineRoute({
    operationId: 'listCategories',
    summary: 'List all business categories',
    method: 'get',
    path: '/categories',
    isCached: true,
    querySchema: categoryQuerySchema,
    responseSchema: createPageSchema(categorySchema),
    handleRequest: ({ query }, { database }) => listCategories(database, query),
  }),
  defineRoute({
    operationId: 'listOccasions',
    summary: 'List all occasions: upcoming first, undated last',
    method: 'get',
    path: '/occasions',
    isCached: true,
    querySchema: occasionQuerySchema,
    responseSchema: createPageSchema(occasionSchema),
    handleRequest: ({ query }, dependencies) => listOccasions(dependencies, query),
  }),
  defineRoute({
    operationId: 'listTemplates',
    summary: 'List the templates that match every filter, 30 a page',
    method: 'get',
    path: '/templates',
    isCached: true,
    querySchema: templateQuerySchema,
    responseSchema: templatePageSchema,
    handleRequest: ({ query }, dependencies) => listTemplates(dependencies, query),
  }),
  defineRoute({
    operationId: 'listDailyPosters',
    summary: 'List one free poster for a date and for each of the next seven days',
    method: 'get',
    path: '/daily-posters',
    isCached: true,
    querySchema: dailyPosterQuerySchema,
    responseSchema: createPageSchema(dailyPosterSchema),
    handleRequest: ({ query }, dependencies) => listDailyPosters(dependencies, query),
  }),
  defineRoute({
    operationId: 'getTemplate',
    summary: 'Get a template with its document',
    method: 'get',
    path: '/templates/:id',
    paramsSchema: idParamsSchema,
    responseSchema: templateSchema,
    handleRequest: ({ userId, params }, dependencies) =>
      getTemplate(dependencies, userId, params.id),
  }),
  defineRoute({
    operationId: 'unlockTemplate',
    summary: 'Create a design from a template, charging its cost once',
    method: 'post',
    path: '/templates/:id/unlock',
    paramsSchema: idParamsSchema,
    headersSchema: idempotencyHeadersSchema,
    bodySchema: unlockInputSchema,
    responseSchema: unlockResultSchema,
    handleRequest: ({ userId, params, headers, body }, dependencies) =>
      unlockTemplate(dependencies, userId, {
        ...body,
        templateId: params.id,
        idempotencyKey: headers['idempotency-key'] ?? body.designId,
      }),
  }),
  defineRoute({
    operationId: 'downloadTemplatePreview',
    summary: 'Download the preview of a template',
    method: 'get',
    path: '/templates/:id/previews/:contentHash.webp',
    isPublic: true,
    paramsSchema: idParamsSchema.extend({ contentHash: slugSchema }),
    responseSchema: fileResponseSchema,
    handleRequest: ({ params }, dependencies) =>
      getTemplatePreviewFile(dependencies, params.id, params.contentHash),
  }),
  defineRoute({
    operationId: 'downloadOccasionThumbnail',
    summary: 'Download the thumbnail of an occasion',
    method: 'get',
    path: '/occasions/:id/thumbnails/:contentHash.webp',
    isPublic: true,
    paramsSchema: hashedFileParamsSchema,
    responseSchema: fileResponseSchema,
    handleRequest: ({ params }, dependencies) =>
      getOccasionThumbnailFile(dependencies, params.id, params.contentHash),
  }),
];
