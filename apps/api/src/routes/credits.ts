import { creditPageSchema } from '../schemas/credits';
import { cursorQuerySchema } from '../schemas/paging';
import { purchaseInputSchema, purchaseResultSchema } from '../schemas/purchases';
import { getCredits } from '../services/credits';
import { redeemPurchase } from '../services/purchases';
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
  defineRoute({
    operationId: 'verifyPurchase',
    summary: 'Verify a store transaction, and grant its credits or Premium once',
    method: 'post',
    path: '/purchases/verify',
    bodySchema: purchaseInputSchema,
    responseSchema: purchaseResultSchema,
    handleRequest: ({ userId, body }, dependencies) => redeemPurchase(dependencies, userId, body),
  }),
];
