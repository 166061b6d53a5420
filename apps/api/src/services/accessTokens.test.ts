import { expect, onTestFinished, test, vi } from 'vitest';
import { signAccessToken, verifyAccessToken } from './accessTokens';

const SECRET = 'a'.repeat(32);
const UNAUTHORIZED = { code: 'unauthorized' };

async function createVerifiedToken() {
  const accessToken = await signAccessToken(SECRET, 'session-1');
  await verifyAccessToken(SECRET, accessToken);
  return accessToken;
}

test('a token that was verified before gives the same session', async () => {
  expect(await verifyAccessToken(SECRET, await createVerifiedToken())).toBe('session-1');
});

test('a token that was verified before still expires after 15 minutes', async () => {
  const accessToken = await createVerifiedToken();
  vi.setSystemTime(Date.now() + 15 * 60 * 1000);
  onTestFinished(() => void vi.useRealTimers());

  await expect(verifyAccessToken(SECRET, accessToken)).rejects.toMatchObject(UNAUTHORIZED);
});

test('a token that was verified before is refused under another secret', async () => {
  const accessToken = await createVerifiedToken();

  await expect(verifyAccessToken('b'.repeat(32), accessToken)).rejects.toMatchObject(UNAUTHORIZED);
});
