import { randomInt, randomUUID } from 'node:crypto';

import { expect, request, type APIRequestContext, type Page } from '@playwright/test';

import type {
  BrandKit,
  BrandKitInput,
  ProfileInput,
  Session,
} from '../../apps/mobile/src/api/types';
import { API_URL } from './addresses';

export const FIXED_CODE = '123456';

export type TestAccount = {
  /** The ten digits that the user types. */
  mobileNumber: string;
  brandKit: BrandKit;
  /** Calls the API as this account, and returns the response body: JSON, or a file's bytes. */
  callApi: <TResponse>(
    method: string,
    path: string,
    data?: unknown,
    headers?: Record<string, string>,
  ) => Promise<TResponse>;
};

type AccountOptions = { profile?: ProfileInput; brandKit?: Partial<BrandKitInput> };

export function createMobileNumber(): string {
  return `98${randomInt(10_000_000, 100_000_000)}`;
}

function createApiCaller(context: APIRequestContext, accessToken?: string): TestAccount['callApi'] {
  const authorization = accessToken ? { Authorization: `Bearer ${accessToken}` } : undefined;
  return async (method, path, data, extraHeaders) => {
    const headers = { ...authorization, ...extraHeaders };
    const response = await context.fetch(path, { method, data, headers, failOnStatusCode: true });
    if (response.status() === 204) {
      return undefined;
    }
    return response.headers()['content-type']?.includes('json') ? response.json() : response.body();
  };
}

async function createSession(context: APIRequestContext, mobileNumber: string): Promise<Session> {
  const phone = `+91${mobileNumber}`;
  const callPublicApi = createApiCaller(context);
  await callPublicApi('POST', '/auth/code', { phone });
  return callPublicApi<Session>('POST', '/auth/verify', { phone, code: FIXED_CODE });
}

export async function signInToApi(mobileNumber: string): Promise<TestAccount['callApi']> {
  const context = await request.newContext({ baseURL: API_URL });
  const { accessToken } = await createSession(context, mobileNumber);
  return createApiCaller(context, accessToken);
}

/** Creates a restaurant's account with one brand kit, through the API. */
export async function createAccount(options: AccountOptions = {}): Promise<TestAccount> {
  const mobileNumber = createMobileNumber();
  const callApi = await signInToApi(mobileNumber);
  await callApi('PATCH', '/profile', { categoryId: 'restaurant', ...options.profile });
  const brandKit = await callApi<BrandKit>('PUT', '/brand-kits', {
    id: randomUUID(),
    name: 'Sample Cafe',
    logoPath: null,
    phone: '+919000000042',
    email: null,
    website: null,
    address: '12, Market Road, Madurai',
    tagline: null,
    primaryColor: '#B5122B',
    ...options.brandKit,
  } satisfies BrandKitInput);
  return { mobileNumber, brandKit, callApi };
}

/** Launches the app with a stored session, as on a phone that has signed in before. */
export async function signIn(page: Page, mobileNumber: string): Promise<void> {
  const context = await request.newContext({ baseURL: API_URL });
  const { user, accessToken, refreshToken } = await createSession(context, mobileNumber);
  const storedValues = {
    'toran.sessionTokens': { accessToken, refreshToken },
    session: { version: 1, state: { user, needsOnboarding: false } },
  };
  const initScript = await page.addInitScript((values) => {
    for (const [key, value] of Object.entries(values)) {
      localStorage.setItem(key, JSON.stringify(value));
    }
  }, storedValues);
  await page.goto('/');
  // A reload must keep the session as the app has left it.
  await initScript.dispose();
}

export async function signInWithCode(page: Page, mobileNumber: string): Promise<void> {
  await page.goto('/');
  await page.getByRole('textbox', { name: 'Mobile number' }).fill(mobileNumber);
  await page.getByRole('button', { name: 'Send code' }).click();
  await page.getByLabel('6-digit code').fill(FIXED_CODE);
  await expect(page.getByLabel('6-digit code')).toBeHidden();
}

/** Adds a kit with the details of the account's first kit, except for `fields`. */
export function addBrandKit(
  account: TestAccount,
  fields: Partial<BrandKitInput>,
): Promise<BrandKit> {
  return account.callApi<BrandKit>('PUT', '/brand-kits', {
    ...account.brandKit,
    id: randomUUID(),
    ...fields,
  });
}

/** Buys a product that the sandbox verifier accepts, through the API. */
export async function buyProduct(account: TestAccount, productId: string): Promise<void> {
  const storeTransactionId = `sandbox-${productId}-${randomUUID()}`;
  await account.callApi('POST', '/purchases/verify', { productId, storeTransactionId });
}
