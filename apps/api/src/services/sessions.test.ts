import { eq } from 'drizzle-orm';
import { afterEach, expect, test, vi } from 'vitest';
import { getOutcome } from '../../test/fixtures';
import { createTestContext } from '../../test/testContext';
import { sessions, users } from '../persistence/tables/accounts';

const { database, anonymousClient, createClient, signIn } = await createTestContext();

afterEach(() => vi.useRealTimers());

function postRefresh({ refreshToken }) {
  return anonymousClient.post('/auth/refresh').send({ refreshToken });
}

async function refreshTokens(session) {
  return (await postRefresh(session).expect(200)).body;
}

function getProfile({ accessToken }, client = anonymousClient) {
  return client.get('/profile').auth(accessToken, { type: 'bearer' });
}

test('a refresh returns a new refresh token and a working access token', async () => {
  const session = await signIn();

  const refreshedSession = await refreshTokens(session);

  expect(refreshedSession.refreshToken).not.toBe(session.refreshToken);
  expect((await getProfile(refreshedSession)).body.id).toBe(session.user.id);
});

test('a refresh whose response was lost can be retried', async () => {
  const session = await signIn();
  await refreshTokens(session);

  const retriedSession = await refreshTokens(session);

  expect(getOutcome(await postRefresh(retriedSession))).toBe('200');
});

test.each([0, 1])('response %i of two concurrent refreshes is usable', async (responseIndex) => {
  const session = await signIn();

  const responses = await Promise.all([refreshTokens(session), refreshTokens(session)]);

  expect(getOutcome(await postRefresh(responses[responseIndex]))).toBe('200');
});

test('reusing a token whose successor was used revokes the session', async () => {
  const session = await signIn();
  const latestSession = await refreshTokens(await refreshTokens(session));

  expect(getOutcome(await postRefresh(session))).toBe('401 unauthorized');
  expect(getOutcome(await postRefresh(latestSession))).toBe('401 unauthorized');
});

test('using both successors of one token revokes the session', async () => {
  const session = await signIn();
  const firstSuccessor = await refreshTokens(session);
  const secondSuccessor = await refreshTokens(session);
  const latestSession = await refreshTokens(firstSuccessor);

  await postRefresh(secondSuccessor).expect(401);

  expect(getOutcome(await getProfile(latestSession))).toBe('401 unauthorized');
});

test('an expired session cannot be refreshed', async () => {
  const session = await signIn();
  await database
    .update(sessions)
    .set({ expiresAt: '2020-01-01T00:00:00Z' })
    .where(eq(sessions.userId, session.user.id));

  expect(getOutcome(await postRefresh(session))).toBe('401 unauthorized');
});

test('an access token expires after 15 minutes', async () => {
  const session = await signIn();

  vi.setSystemTime(Date.now() + 901_000);

  expect(getOutcome(await getProfile(session))).toBe('401 unauthorized');
});

test('an access token signed with another secret is refused', async () => {
  const client = createClient({ config: { AUTH_SECRET: 'x'.repeat(32) } });

  expect(getOutcome(await getProfile(await signIn(), client))).toBe('401 unauthorized');
});

test('signing out revokes both tokens at once', async () => {
  const session = await signIn();

  await anonymousClient
    .post('/auth/sign-out')
    .send({ refreshToken: session.refreshToken })
    .expect(204);

  expect(getOutcome(await getProfile(session))).toBe('401 unauthorized');
  expect(getOutcome(await postRefresh(session))).toBe('401 unauthorized');
});

test('signing out leaves the other devices signed in', async () => {
  const { user, refreshToken } = await signIn();
  const otherSession = await signIn(user.phone);

  await anonymousClient.post('/auth/sign-out').send({ refreshToken });

  expect(getOutcome(await getProfile(otherSession))).toBe('200');
});

test('signing out with an unknown token succeeds', async () => {
  const response = await anonymousClient.post('/auth/sign-out').send({ refreshToken: 'unknown' });

  expect(response.status).toBe(204);
});

test('the access token of a deleted user is refused', async () => {
  const session = await signIn();
  await database.delete(users).where(eq(users.id, session.user.id));

  expect(getOutcome(await getProfile(session))).toBe('401 unauthorized');
});
