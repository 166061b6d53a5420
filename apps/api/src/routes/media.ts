import { idParamsSchema } from '../schemas/common';
import { mediaSchema, mediaUploadSchema } from '../schemas/media';
import { getMediaFile, uploadMedia } from '../services/media';
import { defineRoute, fileResponseSchema } from './defineRoute';

export const mediaRoutes = [
  defineRoute({
    operationId: 'uploadMedia',
    summary: 'Upload a logo or a photo',
    method: 'post',
    path: '/media',
    maxUploadByteLength: 15 * 1024 * 1024,
    bodySchema: mediaUploadSchema,
    responseSchema: mediaSchema,
    handleRequest: ({ userId, body }, dependencies) => uploadMedia(dependencies, userId, body),
  }),
  defineRoute({
    operationId: 'downloadMedia',
    summary: 'Download an own upload',
    method: 'get',
    path: '/media/:id',
    paramsSchema: idParamsSchema,
    responseSchema: fileResponseSchema,
    handleRequest: ({ userId, params }, dependencies) =>
      getMediaFile(dependencies, userId, params.id),
  }),
];
