import { z } from 'zod';
import { artworkQuerySchema, artworkSummarySchema } from '../schemas/artwork';
import { hashedFileParamsSchema, slugSchema } from '../schemas/common';
import { createPageSchema } from '../schemas/paging';
import { listArtwork } from '../services/artwork';
import { getArtworkFile, getArtworkThumbnailFile } from '../services/catalogImages';
import { defineRoute, fileResponseSchema } from './defineRoute';

export const artworkRoutes = [
  defineRoute({
    operationId: 'downloadArtwork',
    summary: 'Download catalog artwork',
    method: 'get',
    path: '/artwork/:artworkId.webp',
    isPublic: true,
    paramsSchema: z.object({ artworkId: slugSchema }),
    responseSchema: fileResponseSchema,
    handleRequest: async ({ params }, { catalog }) => getArtworkFile(catalog, params.artworkId),
  }),
  defineRoute({
    operationId: 'listArtwork',
    summary: 'List all artwork that can be added to a design and matches the filters',
    method: 'get',
    path: '/artwork',
    querySchema: artworkQuerySchema,
    responseSchema: createPageSchema(artworkSummarySchema),
    handleRequest: async ({ query }, { catalog }) => listArtwork(catalog, query),
  }),
  defineRoute({
    operationId: 'downloadArtworkThumbnail',
    summary: 'Download the thumbnail of catalog artwork',
    method: 'get',
    path: '/artwork/:id/thumbnails/:contentHash.webp',
    isPublic: true,
    paramsSchema: hashedFileParamsSchema,
    responseSchema: fileResponseSchema,
    handleRequest: ({ params }, dependencies) =>
      getArtworkThumbnailFile(dependencies, params.id, params.contentHash),
  }),
];
