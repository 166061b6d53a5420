import { hashedFileParamsSchema } from '../schemas/common';
import { musicTrackSchema } from '../schemas/music';
import { createPageSchema } from '../schemas/paging';
import { getMusicFile, listMusicTracks } from '../services/music';
import { defineRoute, fileResponseSchema } from './defineRoute';

export const musicRoutes = [
  defineRoute({
    operationId: 'listMusicTracks',
    summary: 'List all music tracks',
    method: 'get',
    path: '/music',
    responseSchema: createPageSchema(musicTrackSchema),
    handleRequest: async (_request, { musicLibrary }) => listMusicTracks(musicLibrary),
  }),
  defineRoute({
    operationId: 'downloadMusicTrack',
    summary: 'Download the audio of a track of either tier',
    method: 'get',
    path: '/music/:id/:contentHash.m4a',
    isPublic: true,
    paramsSchema: hashedFileParamsSchema,
    responseSchema: fileResponseSchema,
    handleRequest: async ({ params }, { musicLibrary }) =>
      getMusicFile(musicLibrary, params.id, params.contentHash),
  }),
];
