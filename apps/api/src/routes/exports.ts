import { idParamsSchema } from '../schemas/common';
import {
  createdExportSchema,
  exportInputSchema,
  exportPageSchema,
  exportQuerySchema,
  exportSchema,
} from '../schemas/exports';
import { idempotencyHeadersSchema } from '../schemas/headers';
import { deleteExport, getExport, listExportChanges } from '../services/exports/exports';
import { recordPosterExport } from '../services/exports/posterExports';
import { requestRender } from '../services/exports/renderRequests';
import { defineRoute, noContentSchema } from './defineRoute';

export const exportRoutes = [
  defineRoute({
    operationId: 'createExport',
    summary: 'Record an uploaded poster, or queue the render of a video and charge its cost once',
    method: 'post',
    path: '/exports',
    headersSchema: idempotencyHeadersSchema,
    bodySchema: exportInputSchema,
    responseSchema: createdExportSchema,
    handleRequest: ({ userId, headers, body }, dependencies) =>
      body.format === 'mp4'
        ? requestRender(dependencies, userId, body, headers['idempotency-key'])
        : recordPosterExport(dependencies, userId, body),
  }),
  defineRoute({
    operationId: 'listExports',
    summary: 'List exports and tombstones in the order of their last change',
    method: 'get',
    path: '/exports',
    querySchema: exportQuerySchema,
    responseSchema: exportPageSchema,
    handleRequest: ({ userId, query }, { database }) => listExportChanges(database, userId, query),
  }),
  defineRoute({
    operationId: 'getExport',
    summary: 'Get an export with its progress',
    method: 'get',
    path: '/exports/:id',
    paramsSchema: idParamsSchema,
    responseSchema: exportSchema,
    handleRequest: ({ userId, params }, { database }) => getExport(database, userId, params.id),
  }),
  defineRoute({
    operationId: 'deleteExport',
    summary: 'Replace an export with a tombstone, cancelling and refunding a render in progress',
    method: 'delete',
    path: '/exports/:id',
    paramsSchema: idParamsSchema,
    responseSchema: noContentSchema,
    handleRequest: ({ userId, params }, { database }) => deleteExport(database, userId, params.id),
  }),
];
