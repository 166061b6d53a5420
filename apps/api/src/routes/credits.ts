import { cursorQuerySchema } from '../schemas/common';
import { creditPageSchema } from '../schemas/credits';
import { getCredits } from '../services/credits';
import { defineRoute } from './defineRoute';

export const creditRoutes = [
  defineRoute({
    operationId: 'getCredits',
    summary: 'Get the balance and the ledger, newest first',
    method: 'get',
    path: '/credits',
    querySchema: cursorQuerySchema,
    responseSchema: creditPageSchema,
    handleRequest: ({ userId, query }, { database }) => getCredits(database, userId, query.cursor),
  }),
];
