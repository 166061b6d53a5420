import { expect, test } from 'vitest';
import { parseConfig, serverConfigSchema } from './config';

const ENVIRONMENT = {
  DATABASE_URL: 'postgres://toran:password@localhost/toran',
  MEDIA_DIRECTORY: '/var/lib/toran/media',
  AUTH_SECRET: 'a'.repeat(32),
  SMS_HOOK_URL: 'https://sms.example/hook',
  SMS_HOOK_SECRET: 'b'.repeat(32),
  SMTP_URL: 'smtps://toran:password@mail.example',
  MAIL_FROM: 'codes@toran.example',
};

function parseWith(overrides) {
  return parseConfig(serverConfigSchema, { ...ENVIRONMENT, ...overrides });
}

test.each(Object.keys(ENVIRONMENT))('the server requires %s', (name) => {
  expect(() => parseWith({ [name]: '' })).toThrow(name);
});

test('PURCHASE_VERIFY_URL requires its secret', () => {
  const overrides = { PURCHASE_VERIFY_URL: 'https://purchases.example/verify' };

  expect(() => parseWith(overrides)).toThrow('PURCHASE_VERIFY_SECRET');
});

test('a short secret is refused', () => {
  expect(() => parseWith({ AUTH_SECRET: 'password' })).toThrow('AUTH_SECRET');
});

test('by default no origin and no proxy is trusted', () => {
  expect(parseWith({})).toMatchObject({ CORS_ORIGINS: [], TRUST_PROXY_HOP_COUNT: 0 });
});

test('CORS_ORIGINS is a comma-separated list', () => {
  const config = parseWith({ CORS_ORIGINS: 'https://a.example, https://b.example' });

  expect(config.CORS_ORIGINS).toEqual(['https://a.example', 'https://b.example']);
});
