import { profileInputSchema, userSchema } from '../schemas/users';
import { deleteAccount } from '../services/accountDeletion';
import { getProfile, updateProfile } from '../services/profile';
import { defineRoute, noContentSchema } from './defineRoute';

export const profileRoutes = [
  defineRoute({
    operationId: 'getProfile',
    summary: 'Get the signed-in user',
    method: 'get',
    path: '/profile',
    responseSchema: userSchema,
    handleRequest: ({ userId }, { database }) => getProfile(database, userId),
  }),
  defineRoute({
    operationId: 'updateProfile',
    summary: 'Change the language, category or default brand kit',
    method: 'patch',
    path: '/profile',
    bodySchema: profileInputSchema,
    responseSchema: userSchema,
    handleRequest: ({ userId, body }, { database }) => updateProfile(database, userId, body),
  }),
  defineRoute({
    operationId: 'deleteAccount',
    summary: 'End every session at once, and queue the removal of all data',
    method: 'delete',
    path: '/account',
    responseSchema: noContentSchema,
    handleRequest: ({ userId }, { database }) => deleteAccount(database, userId),
  }),
];
