import type { SendRequest } from './transport';
import type { CodeDelivery, Session } from './types';

export type AuthApi = {
  requestCode: (phone: string) => Promise<CodeDelivery>;
  verifyCode: (phone: string, code: string) => Promise<Session>;
  signOut: (refreshToken: string) => Promise<void>;
};

export function createAuthApi(send: SendRequest): AuthApi {
  return {
    requestCode: (phone) => send({ method: 'post', url: '/auth/code', data: { phone } }),
    verifyCode: (phone, code) =>
      send({ method: 'post', url: '/auth/verify', data: { phone, code } }),
    signOut: (refreshToken) =>
      send({ method: 'post', url: '/auth/sign-out', data: { refreshToken } }),
  };
}
