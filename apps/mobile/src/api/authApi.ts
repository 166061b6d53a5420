import type { SendRequest } from './transport';
import type { CodeDelivery, CodeRecipient, CodeVerification, Credentials, Session } from './types';

export type AuthApi = {
  requestCode: (recipient: CodeRecipient) => Promise<CodeDelivery>;
  verifyCode: (verification: CodeVerification) => Promise<Session>;
  logIn: (credentials: Credentials) => Promise<Session>;
  signOut: (refreshToken: string) => Promise<void>;
};

export function createAuthApi(send: SendRequest): AuthApi {
  return {
    requestCode: (data) => send({ method: 'post', url: '/auth/code', data }),
    verifyCode: (data) => send({ method: 'post', url: '/auth/verify', data }),
    logIn: (data) => send({ method: 'post', url: '/auth/login', data }),
    signOut: (refreshToken) =>
      send({ method: 'post', url: '/auth/sign-out', data: { refreshToken } }),
  };
}
