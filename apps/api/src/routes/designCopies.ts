import { designCopyInputSchema, designCopySchema } from '../schemas/designCopies';
import { composeDesignCopy } from '../services/designCopies';
import { defineRoute } from './defineRoute';

export const designCopyRoutes = [
  defineRoute({
    operationId: 'composeDesignCopy',
    summary: 'Lay a design out again in another aspect or language, without storing it',
    method: 'post',
    path: '/design-copies',
    bodySchema: designCopyInputSchema,
    responseSchema: designCopySchema,
    handleRequest: ({ userId, body }, dependencies) =>
      composeDesignCopy(dependencies, userId, body),
  }),
];
