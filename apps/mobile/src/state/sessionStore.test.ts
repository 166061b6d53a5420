import AsyncStorage from '@react-native-async-storage/async-storage';

import { createInMemoryBackend } from '../../dev/inMemoryBackend';
import { buildBrandKit, buildDesign } from '../../test/fixtures';
import {
  listDraftTitles,
  restoreAccount,
  restoreSession,
  signIn,
  signInOnNewDevice,
} from '../../test/openSession';
import { selectFlow } from '../navigation/selectFlow';
import { createSessionStore } from './sessionStore';

const OTHER_PHONE = '+916000000012';

let backend, services, session, account;

beforeEach(async () => {
  backend = createInMemoryBackend();
  ({ services, session, account } = await signInOnNewDevice(backend));
});

async function getFlowAfterRelaunch() {
  return selectFlow((await restoreSession(services)).getState());
}

async function expireSession() {
  backend.revokeSessions();
  await expect(account.api.getProfile()).rejects.toMatchObject({ code: 'unauthorized' });
}

test('no flow is chosen until the session is restored', () => {
  expect(selectFlow(createSessionStore(services).getState())).toBeNull();
});

test('unfinished onboarding resumes after a relaunch', async () => {
  expect(await getFlowAfterRelaunch()).toBe('onboarding');
});

test('finished onboarding is not repeated after a relaunch', async () => {
  session.getState().finishOnboarding();

  expect(await getFlowAfterRelaunch()).toBe('main');
});

test('an account with a brand kit skips onboarding', async () => {
  await account.api.saveBrandKit(buildBrandKit(), { idempotencyKey: 'key' });

  const secondDevice = await signInOnNewDevice(backend);

  expect(selectFlow(secondDevice.session.getState())).toBe('main');
});

test('tokens that survive a reinstall do not sign in', async () => {
  await AsyncStorage.clear();

  expect(await getFlowAfterRelaunch()).toBe('signIn');
});

test('a backup that is restored without its tokens does not sign in', async () => {
  services.device.tokens = null;

  expect(await getFlowAfterRelaunch()).toBe('signIn');
});

test('refreshed tokens are stored for the next launch', async () => {
  backend.expireAccessTokens();

  await account.api.getProfile();

  expect([...backend.records.userIdsByAccessToken.keys()]).toEqual([
    services.device.tokens.accessToken,
  ]);
});

test('a refused refresh returns to Sign-in and clears the tokens', async () => {
  await expireSession();

  expect(selectFlow(session.getState())).toBe('signIn');
  expect(services.device.tokens).toBeNull();
});

test('an unsynced draft is back when its account signs in again', async () => {
  await account.drafts.getState().saveDraft(buildDesign({ title: 'Unsynced' }));
  await expireSession();

  expect(listDraftTitles(await signIn(session))).toEqual(['Unsynced']);
});

test("the next account neither sees nor sends another account's draft", async () => {
  await account.drafts.getState().saveDraft(buildDesign());
  await expireSession();

  const otherAccount = await signIn(session, OTHER_PHONE);
  await otherAccount.sync.syncNow();

  expect(listDraftTitles(otherAccount)).toEqual([]);
  expect(backend.records.designs).toEqual([]);
});

test("a sync that outlives its session never uses the next account's token", async () => {
  await account.drafts.getState().saveDraft(buildDesign());
  await session.getState().endSession();
  await signIn(session, OTHER_PHONE);

  await account.sync.syncNow();

  expect(backend.listRequests('saveDesign')).toMatchObject([{ userId: account.initialUser.id }]);
});

test("a late refresh does not overwrite the next account's tokens", async () => {
  backend.expireAccessTokens();
  await session.getState().endSession();
  await signIn(session, OTHER_PHONE);
  const otherTokens = services.device.tokens;

  await account.api.getProfile();

  expect(services.device.tokens).toEqual(otherTokens);
});

test('a late refusal does not sign the next account out', async () => {
  await session.getState().endSession();
  const otherAccount = await signIn(session, OTHER_PHONE);

  await expireSession();

  expect(session.getState().account).toBe(otherAccount);
});

test("an interrupted sign-in does not pair its tokens with the previous account's drafts", async () => {
  services.device.tokens = null;
  const restoredSession = await restoreSession(services);
  jest.mocked(AsyncStorage.getAllKeys).mockRejectedValueOnce(new Error('Storage is busy'));

  await expect(signIn(restoredSession, OTHER_PHONE)).rejects.toThrow('Storage is busy');

  expect(await getFlowAfterRelaunch()).toBe('signIn');
});

test('a response that outlives its session does not overwrite a later edit', async () => {
  await account.drafts.getState().saveDraft(buildDesign({ id: 'design', title: 'Earlier' }));
  const releaseResponse = backend.holdNextResponse('saveDesign');
  const sync = account.sync.syncNow();
  await new Promise(setImmediate);
  await expireSession();
  const { drafts } = await signIn(session);
  await drafts.getState().saveDraft(buildDesign({ id: 'design', title: 'Later' }));

  releaseResponse();
  await sync;

  expect(listDraftTitles(await restoreAccount(services))).toEqual(['Later']);
});
