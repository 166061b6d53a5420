import { reportInputSchema } from '../schemas/reports';
import { createReport } from '../services/reports';
import { defineRoute, noContentSchema } from './defineRoute';

export const reportRoutes = [
  defineRoute({
    operationId: 'createReport',
    summary: 'Report an own AI result or Assistant reply; a repeat changes nothing',
    method: 'post',
    path: '/reports',
    bodySchema: reportInputSchema,
    responseSchema: noContentSchema,
    handleRequest: ({ userId, body }, { database }) => createReport(database, userId, body),
  }),
];
