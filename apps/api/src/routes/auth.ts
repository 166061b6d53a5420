import {
  codeDeliverySchema,
  codeVerificationSchema,
  credentialsSchema,
  recipientSchema,
  refreshTokenInputSchema,
  sessionSchema,
} from '../schemas/auth';
import { sendCode } from '../services/codes';
import { refreshSession, revokeSession } from '../services/sessions';
import { signInWithCode, signInWithPassword } from '../services/signIn';
import { defineRoute, noContentSchema } from './defineRoute';

export const authRoutes = [
  defineRoute({
    operationId: 'requestCode',
    summary: 'Send a sign-in code',
    method: 'post',
    path: '/auth/code',
    isPublic: true,
    bodySchema: recipientSchema,
    responseSchema: codeDeliverySchema,
    handleRequest: ({ body, ipAddress }, dependencies) =>
      sendCode(dependencies, body, 'sign-in', ipAddress),
  }),
  defineRoute({
    operationId: 'verifyCode',
    summary: 'Sign in with a code, creating the account on first use and setting its password',
    method: 'post',
    path: '/auth/verify',
    isPublic: true,
    bodySchema: codeVerificationSchema,
    responseSchema: sessionSchema,
    handleRequest: ({ body, ipAddress }, dependencies) =>
      signInWithCode(dependencies, body, ipAddress),
  }),
  defineRoute({
    operationId: 'logIn',
    summary: 'Sign in with an e-mail address and a password',
    method: 'post',
    path: '/auth/login',
    isPublic: true,
    bodySchema: credentialsSchema,
    responseSchema: sessionSchema,
    handleRequest: ({ body, ipAddress }, dependencies) =>
      signInWithPassword(dependencies, body, ipAddress),
  }),
  defineRoute({
    operationId: 'refreshSession',
    summary: 'Exchange a refresh token for new tokens',
    method: 'post',
    path: '/auth/refresh',
    isPublic: true,
    bodySchema: refreshTokenInputSchema,
    responseSchema: sessionSchema,
    handleRequest: ({ body }, dependencies) => refreshSession(dependencies, body.refreshToken),
  }),
  defineRoute({
    operationId: 'signOut',
    summary: 'Revoke the session of a refresh token',
    method: 'post',
    path: '/auth/sign-out',
    isPublic: true,
    bodySchema: refreshTokenInputSchema,
    responseSchema: noContentSchema,
    handleRequest: ({ body }, { database }) => revokeSession(database, body.refreshToken),
  }),
];
