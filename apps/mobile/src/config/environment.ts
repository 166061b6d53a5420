/**
 * Validates the API's address, and returns it without a trailing slash. A release build blocks
 * plain http, so with such an address the app would only ever say that it is offline.
 */
export function parseApiBaseUrl(value: string | undefined, isRelease: boolean): string {
  const baseUrl = (value ?? '').trim().replace(/\/+$/, '');
  const scheme = /^(https?):\/\/[^\s/?#]+[^\s?#]*$/.exec(baseUrl)?.[1];
  if (scheme === undefined || (isRelease && scheme !== 'https')) {
    throw new Error(
      `EXPO_PUBLIC_API_URL must be the API's https address at build time, but is "${value ?? ''}". See apps/mobile/.env.example.`,
    );
  }
  return baseUrl;
}

export function readApiBaseUrl(): string {
  return parseApiBaseUrl(process.env.EXPO_PUBLIC_API_URL, !__DEV__);
}

export function readSentryDsn(): string | undefined {
  return process.env.EXPO_PUBLIC_SENTRY_DSN?.trim() || undefined;
}

export function readSupportEmail(): string | undefined {
  return process.env.EXPO_PUBLIC_SUPPORT_EMAIL?.trim() || undefined;
}
