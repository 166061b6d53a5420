// Runs the real SDK, and reads what it passes to `fetch`.
import * as Sentry from '@sentry/react-native';

import { reportError, startCrashReporting } from './crashReporting';

jest.mock('@sentry/react-native', () => {
  // The SDK never clears its intervals, which would keep the Jest worker running.
  const startInterval = setInterval;
  globalThis.setInterval = (callback, delayMs) => startInterval(callback, delayMs).unref();
  return jest.requireActual('@sentry/react-native');
});

const DSN = 'https://publickey@sentry.toran.example/1';

globalThis.fetch = jest.fn(async () => ({ status: 200, headers: new Map() }));

afterEach(() => Sentry.getCurrentScope().setClient(undefined));

async function reportAndFlush(error) {
  reportError(error);
  await Sentry.flush();
  return jest.mocked(fetch).mock.calls.map(([, request]) => request.body);
}

async function getSentEvent(error) {
  startCrashReporting(DSN);
  const [envelope] = await reportAndFlush(error);
  return JSON.parse(envelope.split('\n').at(-1));
}

test('nothing is sent when the DSN is unset', async () => {
  startCrashReporting(undefined);

  expect(await reportAndFlush(new Error('Failed'))).toEqual([]);
});

test("an event has the error's type, code and stack", async () => {
  const event = await getSentEvent(Object.assign(new TypeError('Failed'), { code: 'ERR_NETWORK' }));

  const [exception] = event.exception.values;
  expect(exception.type).toBe('TypeError');
  expect(exception.stacktrace.frames.length).toBeGreaterThan(0);
  expect(event.tags.errorCode).toBe('ERR_NETWORK');
});

test.each([
  ['a message', new Error('Cannot save "Sample Cafe", +919000000012')],
  ['a multi-line message', new Error('Invalid address:\n  at Sample Cafe (Main Road)')],
  ['a cause', new Error('Failed', { cause: new Error('Sample Cafe') })],
  ['a request body', Object.assign(new Error('Failed'), { config: { data: 'Sample Cafe' } })],
  ['a code', Object.assign(new Error('Failed'), { code: 'Sample Cafe' })],
  ['a thrown string', 'Sample Cafe'],
  ['a thrown object', { prompt: 'Sample Cafe' }],
])('user text in %s is not sent', async (_source, error) => {
  expect(JSON.stringify(await getSentEvent(error))).not.toMatch(/Sample|9000000012/);
});

test('breadcrumbs, the user and extra data are not sent', async () => {
  startCrashReporting(DSN);
  Sentry.addBreadcrumb({ category: 'xhr', data: { url: '/templates?query=Sample' } });
  Sentry.setUser({ email: 'Sample@example.com' });
  Sentry.setExtra('accessToken', 'Sample');

  const envelopes = await reportAndFlush(new Error('Failed'));

  expect(envelopes).toEqual([expect.not.stringContaining('Sample')]);
});

test('an event that cannot be delivered is dropped, not sent later', async () => {
  startCrashReporting(DSN);
  jest.mocked(fetch).mockRejectedValueOnce(new TypeError('Network request failed'));
  await reportAndFlush(new RangeError('Offline'));
  jest.mocked(fetch).mockClear();

  const envelopes = await reportAndFlush(new SyntaxError('Online'));

  expect(envelopes).toEqual([expect.stringContaining('SyntaxError')]);
});
