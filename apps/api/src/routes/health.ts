import { z } from 'zod';
import { assertReady } from '../services/readiness';
import { defineRoute } from './defineRoute';

const statusSchema = z.object({ status: z.literal('ok') });
const OK_STATUS = { status: 'ok' } as const;

export const healthRoutes = [
  defineRoute({
    operationId: 'getHealth',
    summary: 'Report that the process is running',
    method: 'get',
    path: '/health',
    isPublic: true,
    responseSchema: statusSchema,
    handleRequest: async () => OK_STATUS,
  }),
  defineRoute({
    operationId: 'getReadiness',
    summary: 'Report that the database is reachable, migrated and seeded',
    method: 'get',
    path: '/ready',
    isPublic: true,
    responseSchema: statusSchema,
    handleRequest: async (_request, dependencies) => {
      await assertReady(dependencies);
      return OK_STATUS;
    },
  }),
];
