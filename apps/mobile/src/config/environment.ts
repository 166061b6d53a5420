/** Validates the API's address, and returns it without a trailing slash. */
export function parseApiBaseUrl(value: string | undefined): string {
  const baseUrl = (value ?? '').trim().replace(/\/+$/, '');
  if (!/^https?:\/\/[^\s/?#]+[^\s?#]*$/.test(baseUrl)) {
    throw new Error(
      `EXPO_PUBLIC_API_URL must be the API's http(s) address at build time, but is "${value ?? ''}". See apps/mobile/.env.example.`,
    );
  }
  return baseUrl;
}

export function readApiBaseUrl(): string {
  return parseApiBaseUrl(process.env.EXPO_PUBLIC_API_URL);
}

export function readSentryDsn(): string | undefined {
  return process.env.EXPO_PUBLIC_SENTRY_DSN?.trim() || undefined;
}

export function readSupportEmail(): string | undefined {
  return process.env.EXPO_PUBLIC_SUPPORT_EMAIL?.trim() || undefined;
}
