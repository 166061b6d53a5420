import { createInMemoryBackend, createSession, insertUser } from '../../dev/inMemoryBackend';
import { createAccountApi } from './accountApi';
import { createSessionTransport } from './transport';

function createSignedInApi() {
  const backend = createInMemoryBackend();
  const session = createSession(backend.records, insertUser(backend.records, {}));
  const listener = { onTokensRefreshed: jest.fn(async () => {}), onSessionExpired: jest.fn() };
  const api = createAccountApi(createSessionTransport(backend.http, session, listener));
  return { backend, api, listener, user: session.user };
}

test('an expired access token is refreshed and the request is repeated', async () => {
  const { backend, api, user } = createSignedInApi();
  backend.expireAccessTokens();

  expect(await api.getProfile()).toEqual(user);
});

test('concurrent 401 responses share one refresh', async () => {
  const { backend, api } = createSignedInApi();
  backend.expireAccessTokens();

  await Promise.all([api.getProfile(), api.listBrandKits(), api.getCredits()]);

  expect(backend.listRequests('refreshSession')).toHaveLength(1);
});

test('a 401 that arrives after the refresh reuses the new token', async () => {
  const { backend, api } = createSignedInApi();
  backend.expireAccessTokens();
  const releaseResponse = backend.holdNextResponse('getCredits');
  const slowRequest = api.getCredits();

  await api.getProfile();
  releaseResponse();
  await slowRequest;

  expect(backend.listRequests('refreshSession')).toHaveLength(1);
});

test('a 401 that arrives after the new token has also expired keeps the session', async () => {
  const { backend, api } = createSignedInApi();
  backend.expireAccessTokens();
  const releaseResponse = backend.holdNextResponse('getCredits');
  const slowRequest = api.getCredits();
  await api.getProfile();

  backend.expireAccessTokens();
  releaseResponse();

  await expect(slowRequest).resolves.toMatchObject({ balance: 0 });
});

test('refreshed tokens are not used until they are stored', async () => {
  const { backend, api, listener } = createSignedInApi();
  backend.expireAccessTokens();
  listener.onTokensRefreshed.mockRejectedValueOnce(new Error('The keychain is locked'));

  await expect(api.getProfile()).rejects.toThrow('The keychain is locked');
  await api.getProfile();

  const [first, second] = backend.listRequests('refreshSession');
  expect(second.body).toEqual(first.body);
});

test('a refused refresh expires the session', async () => {
  const { backend, api, listener } = createSignedInApi();
  backend.revokeSessions();

  await expect(api.getProfile()).rejects.toMatchObject({ code: 'unauthorized' });

  expect(listener.onSessionExpired).toHaveBeenCalledTimes(1);
});

test('a 401 for a freshly refreshed token expires the session', async () => {
  const { backend, api, listener } = createSignedInApi();
  backend.failNextCall('getProfile', { status: 401, code: 'unauthorized' });
  backend.failNextCall('getProfile', { status: 401, code: 'unauthorized' });

  await expect(api.getProfile()).rejects.toMatchObject({ code: 'unauthorized' });

  expect(listener.onSessionExpired).toHaveBeenCalledTimes(1);
});

test.each([
  ['is unreachable', 'unreachable', (backend) => backend.setReachable(false)],
  ['drops the refresh', 'unreachable', (backend) => backend.dropNextResponse('refreshSession')],
  ['fails the refresh', 'internal_error', (backend) => backend.failNextCall('refreshSession')],
])('a server that %s does not expire the session', async (_, code, breakBackend) => {
  const { backend, api, listener } = createSignedInApi();
  backend.expireAccessTokens();
  breakBackend(backend);

  await expect(api.getProfile()).rejects.toMatchObject({ code });

  expect(listener.onSessionExpired).not.toHaveBeenCalled();
});

test('the next request repeats a refresh whose response was lost', async () => {
  const { backend, api, user } = createSignedInApi();
  backend.expireAccessTokens();
  backend.dropNextResponse('refreshSession');
  await expect(api.getProfile()).rejects.toMatchObject({ code: 'unreachable' });

  expect(await api.getProfile()).toEqual(user);
});

test('a refusal carries its code, status and Retry-After', async () => {
  const { backend, api } = createSignedInApi();
  const failure = { status: 429, code: 'rate_limited', retryAfterSec: 90 };
  backend.failNextCall('getProfile', failure);

  await expect(api.getProfile()).rejects.toMatchObject(failure);
});
