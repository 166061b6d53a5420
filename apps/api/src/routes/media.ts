import { idParamsSchema } from '../schemas/common';
import { mediaSchema, mediaUploadSchema } from '../schemas/media';
import { getMediaFile, MAX_EXPORT_BYTE_LENGTH, uploadMedia } from '../services/media';
import { defineRoute, fileResponseSchema } from './defineRoute';

export const mediaRoutes = [
  defineRoute({
    operationId: 'uploadMedia',
    summary: 'Upload a logo, a photo or an exported poster',
    method: 'post',
    path: '/media',
    maxUploadByteLength: MAX_EXPORT_BYTE_LENGTH,
    bodySchema: mediaUploadSchema,
    responseSchema: mediaSchema,
    handleRequest: ({ userId, body }, dependencies) => uploadMedia(dependencies, userId, body),
  }),
  defineRoute({
    operationId: 'downloadMedia',
    summary: 'Download an own upload, or the file or thumbnail of an own export',
    method: 'get',
    path: '/media/:id',
    paramsSchema: idParamsSchema,
    responseSchema: fileResponseSchema,
    handleRequest: ({ userId, params }, dependencies) =>
      getMediaFile(dependencies, userId, params.id),
  }),
];
